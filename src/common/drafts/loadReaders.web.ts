import type * as readers from '../reading/readPaper';

/** The readers are a script of their own, which the first screen does not wait for. */
export function loadReaders(): Promise<typeof readers> {
  return import('../reading/readPaper');
}
