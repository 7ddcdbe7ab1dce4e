import type { readPaper } from '../reading/readPaper';

/** The readers are a script of their own, which the first screen does not wait for. */
export function loadReaders(): Promise<{ readPaper: typeof readPaper }> {
  return import('../reading/readPaper');
}
