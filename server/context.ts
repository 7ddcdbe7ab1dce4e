import type { SettingsSource } from './config/settings';
import type { Log } from './log';
import type { Store } from './store/store';
import type { Clock } from './utils/time';

/** All that the server's logic needs from outside. */
export interface ServerContext extends Store {
  settings: SettingsSource;
  clock: Clock;
  log: Log;
  passwordCost: number;
}
