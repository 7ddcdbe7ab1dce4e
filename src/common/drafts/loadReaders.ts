import { readPaper } from '../reading/readPaper';

/** A phone's bundle is one file, so only the browser's twin has anything to fetch. */
export function loadReaders(): Promise<{ readPaper: typeof readPaper }> {
  return Promise.resolve({ readPaper });
}
