import { CATALOG } from './catalog';
import { RECOVERY } from './recovery';
import { UNSENT_COUNTS } from './unsentCounts';

export const VERSION_3 = [UNSENT_COUNTS, CATALOG, RECOVERY].join('');
