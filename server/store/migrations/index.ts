import { RECORDS } from './records';
import { DELIVERY_WAITS } from './recovery';
import { VERSION_1 } from './version1';

const VERSION_2 = [RECORDS, DELIVERY_WAITS].join(';');

/** The schema's version is the number of these that have run. Never edit a released one. */
export const MIGRATIONS: readonly string[] = [VERSION_1, VERSION_2];
