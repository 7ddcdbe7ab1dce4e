import type * as readers from '../reading/readPaper';

/** Metro runs a module when it is first required, so the launch does not build the list of chains. */
export function loadReaders(): Promise<typeof readers> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports, no-restricted-globals
  return Promise.resolve(require('../reading/readPaper') as typeof readers);
}
