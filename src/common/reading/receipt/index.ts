import { formatCents } from '../../model/money';
import { billOf } from './bill';
import { isRefund, movesMoney } from './charge';
import { findDate } from './date';
import { findLast4 } from './last4';
import { findMerchant } from './merchant';
import type { Row } from '../rows';
import { findTax } from './tax';
import { findTotal } from './total';
import type { Findings, ReadingContext } from '../types';

function findMoney(rows: readonly Row[]): Findings {
  const bill = billOf(rows);
  const total = findTotal(bill);
  if (!movesMoney(bill, total)) return { suggestions: {}, credit: false };
  const tax = findTax(bill, total);
  const suggestions = {
    total: total === undefined ? undefined : formatCents(total),
    tax: tax === undefined ? undefined : formatCents(tax),
  };
  return { suggestions, credit: isRefund(bill, total) };
}

export function readReceiptRows(rows: readonly Row[], context: ReadingContext): Findings {
  const { suggestions, credit } = findMoney(rows);
  return {
    suggestions: {
      date: findDate(rows, context),
      merchant: findMerchant(rows),
      ...suggestions,
      last4: findLast4(rows),
    },
    credit,
  };
}
