import type { SettingsSource } from './config/settings';
import type { Log } from './log';
import type { Database } from './store/database';
import type { PageFiles } from './store/pageFiles';
import type { Clock } from './utils/time';

/** All that the server's logic needs from outside. */
export interface CoreParts {
  db: Database;
  pageFiles: PageFiles;
  settings: SettingsSource;
  clock: Clock;
  log: Log;
  passwordCost: number;
}
