import type { Pausable } from '../../utils/pausable';
import { findMarks } from '../marks';
import { rowsOfAll } from '../rows';
import type { PaperPage, PaperReading, ReadingContext } from '../types';
import { findDate } from './date';
import { findLast4 } from './last4';
import { findMerchant } from './merchant';
import { findMoney } from './money';

export function* readTillReceipt(
  pages: readonly PaperPage[],
  context: ReadingContext,
): Pausable<PaperReading> {
  const rows = yield* rowsOfAll(pages);
  const { suggestions, credit } = yield* findMoney(rows);
  return {
    suggestions: {
      date: yield* findDate(rows, context),
      merchant: yield* findMerchant(rows, context),
      ...suggestions,
      last4: yield* findLast4(rows),
    },
    credit,
    marks: yield* findMarks(rows),
  };
}
