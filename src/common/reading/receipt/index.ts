import type { Pausable } from '../../utils/pausable';
import { findMarks } from '../marks';
import { rowsOfAll } from '../rows';
import type { PaperPage, PaperReading, ReadingContext } from '../types';
import { choose } from './chances';
import { findDate } from './date';
import { findLast4 } from './last4';
import { findMerchant } from './merchant';
import { listAmounts } from './money';

export function* readTillReceipt(
  pages: readonly PaperPage[],
  context: ReadingContext,
): Pausable<PaperReading> {
  const rows = yield* rowsOfAll(pages);
  const { total, tax, credit } = yield* listAmounts(rows);
  const likeliestTax = choose('tax', tax);
  const suggestions = {
    date: yield* findDate(rows, context),
    merchant: yield* findMerchant(rows, context),
    total: choose('total', total)?.key,
    tax: likeliestTax?.isAstray ? undefined : likeliestTax?.key,
    last4: yield* findLast4(rows),
  };
  return { suggestions, credit, marks: yield* findMarks(rows) };
}
