import type { Database } from './database';
import type { PageFiles } from './pageFiles';

/** Both halves of what is stored. */
export interface Store {
  db: Database;
  pageFiles: PageFiles;
}
