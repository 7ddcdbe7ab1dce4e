import { marksIn } from '../marks';
import { rowsOfAll } from '../rows';
import type { PaperPage, PaperReading, ReadingContext } from '../types';
import { findDate } from './date';
import { findLast4 } from './last4';
import { findMerchant } from './merchant';
import { findMoney } from './money';

export function readTillReceipt(
  pages: readonly PaperPage[],
  context: ReadingContext,
): PaperReading {
  const rows = rowsOfAll(pages);
  const { suggestions, credit } = findMoney(rows);
  return {
    suggestions: {
      date: findDate(rows, context),
      merchant: findMerchant(rows),
      ...suggestions,
      last4: findLast4(rows),
    },
    credit,
    marks: marksIn(rows),
  };
}
