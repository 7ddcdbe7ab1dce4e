import { CATALOG } from './catalog';
import { UNSENT_COUNTS } from './unsentCounts';

export const VERSION_3 = [UNSENT_COUNTS, CATALOG].join('');
