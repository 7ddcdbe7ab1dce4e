import { VERSION_1 } from './version1';
import { VERSION_2 } from './version2';
import { VERSION_3 } from './version3';

/** The schema's version is the number of these that have run. Never edit a released one. */
export const MIGRATIONS: readonly string[] = [VERSION_1, VERSION_2, VERSION_3];
