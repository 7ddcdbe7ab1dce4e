import { PASSWORD_COST } from '../accounts/passwords';
import { buildSettings } from '../config/settings';
import { Core } from '../core';
import { consoleLog } from '../log';
import { adoptCatalogTimeZone } from '../office/catalog/timeZone';
import { openPageFiles } from '../store/pageFiles';
import { systemClock } from '../utils/time';
import type { OpenFolder } from './options';

/** The server's own logic, for a command. A server may be running on the same folder. */
export async function openCore({ db, data, loadConfig }: OpenFolder): Promise<Core> {
  adoptCatalogTimeZone(db);
  return new Core({
    db,
    pageFiles: openPageFiles(data.pages),
    settings: { current: buildSettings(await loadConfig()) },
    clock: systemClock,
    log: consoleLog,
    passwordCost: PASSWORD_COST,
  });
}
