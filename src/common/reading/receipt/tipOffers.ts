import { forEachWithPauses, type Pausable } from '../../utils/pausable';
import { findAmounts } from '../amounts';
import type { Row } from '../rows';
import { loosely, toPlainWords } from '../text';

const RATE = /(?:^|[^\d.])(\d\d?)(?:\.00?)? ?%/;
const TIP = /\btip|grat/i;
const TOTAL = /total/i;
const ADVICE = loosely(
  /SUGGEST|GUIDE|EXAMPLE|TIP CALC|CONVENIENCE|ADD (?:A )?TIP|TIP (?:AMOUNT )?TOTAL/,
);

/** Marks the rows of a suggested-tip table, whose totals nobody has paid. */
export function* markTipOffers(rows: readonly Row[]): Pausable<boolean[]> {
  const textAt = (at: number): string => rows[at]?.text ?? '';
  const tipRateAt = (at: number): string | undefined =>
    TIP.test(textAt(at)) ? RATE.exec(textAt(at))?.[1] : undefined;
  // A tip that was charged has one rate and one amount. Offers come several at a time.
  const isOneOfSeveral = (at: number): boolean => {
    const rate = tipRateAt(at);
    if (!rate) return TIP.test(textAt(at)) && findAmounts(textAt(at)).length > 2;
    return [-2, -1, 1, 2].some((offset) => (tipRateAt(at + offset) ?? rate) !== rate);
  };

  const offers: boolean[] = [];
  yield* forEachWithPauses(rows, ({ text }, at) => {
    const isListed =
      RATE.test(text) &&
      (offers[at - 1] ||
        /(?:tip|grat|%.*\d\.\d\d).*total/i.test(text) ||
        ADVICE.test(toPlainWords(`${textAt(at - 2)} ${textAt(at - 1)}`)));
    const isTotalOfOffer =
      TOTAL.test(text) &&
      isOneOfSeveral(at - 1) &&
      !TOTAL.test(textAt(at - 1)) &&
      findAmounts(textAt(at - 1)).length !== 2;
    offers.push(isListed || isOneOfSeveral(at) || isTotalOfOffer);
  });
  return offers;
}
