import type { Pausable } from '../../utils/pausable';
import type { Row } from '../rows';
import { listedValue } from '../trade/vendorList';
import type { ReadingContext } from '../types';
import { choose } from './chances';
import { listMerchants } from './merchantOptions';

/** The company's own list bears a name out, so less else is asked of it. */
const LEAST_VENDOR_CHANCE = 0.1;

/** The company's entry for the name as it is printed, or else the name as it was likely meant. */
export function* findMerchant(
  rows: readonly Row[],
  { vendors = [] }: ReadingContext,
): Pausable<string | undefined> {
  const options = yield* listMerchants(rows);
  const likeliest = choose('merchant', options, LEAST_VENDOR_CHANCE);
  for (const name of new Set(likeliest ? [likeliest.printed, likeliest.name] : [])) {
    const listed = yield* listedValue(name, vendors);
    if (listed) return listed;
  }
  return choose('merchant', options)?.name;
}
