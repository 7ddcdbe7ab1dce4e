import { formatCents } from '../../model/money';
import { billOf, unsigned } from './bill';
import { isRefund, movesMoney } from './charge';
import { findDate } from './date';
import { findLast4 } from './last4';
import { findMerchant } from './merchant';
import { marksIn } from '../marks';
import { type Row, rowsOf } from '../rows';
import { findTax } from './tax';
import { findTotal } from './total';
import type { Findings, PaperPage, PaperReading, ReadingContext } from '../types';

function findMoney(rows: readonly Row[]): Findings {
  const bill = billOf(rows);
  const total = findTotal(bill);
  if (!movesMoney(bill, total)) return { suggestions: {}, credit: false };
  const credit = isRefund(bill, total);
  const tax = findTax(credit ? unsigned(bill) : bill, total);
  const suggestions = {
    total: total === undefined ? undefined : formatCents(total),
    tax: tax === undefined ? undefined : formatCents(tax),
  };
  return { suggestions, credit };
}

export function readTillReceipt(
  pages: readonly PaperPage[],
  context: ReadingContext,
): PaperReading {
  const rows = pages.flatMap(rowsOf);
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
