import * as readers from '../reading/readPaper';

/** A phone's bundle is one file, so only the browser's twin has anything to fetch. */
export function loadReaders(): Promise<typeof readers> {
  return Promise.resolve(readers);
}
