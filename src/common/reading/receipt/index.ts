import { maskCardNumbers } from '../../model/cardNumbers';
import type { FieldDef } from '../../model/docTypes';
import { formatCents } from '../../model/money';
import { validate } from '../../model/validation';
import { billOf } from './bill';
import { isCharge } from './charge';
import { findDate } from './date';
import { findLast4 } from './last4';
import { findMerchant } from './merchant';
import { type Row, rowsOf } from '../rows';
import { findTax } from './tax';
import { findTotal } from './total';
import type { RecognizedPage } from '../../interfaces/recognizedText';
import type { ReceiptContext, Suggestions } from '../types';

const FIELDS = (
  [
    ['date', 'date'],
    ['merchant', 'text'],
    ['total', 'money'],
    ['tax', 'money'],
    ['last4', 'last4'],
  ] as const
).map(([key, type]): FieldDef => ({ key, label: key, type, required: false }));

function findMoney(rows: readonly Row[]): { total: string; tax: string } {
  const bill = billOf(rows);
  const total = findTotal(bill);
  if (!isCharge(bill, total)) return { total: '', tax: '' };
  const tax = findTax(bill, total);
  return {
    total: total === undefined ? '' : formatCents(total),
    tax: tax === undefined ? '' : formatCents(tax),
  };
}

/** Suggests what the pages of one receipt say. A field in doubt is left out. */
export function readReceipt(
  pages: readonly RecognizedPage[],
  context: ReceiptContext,
): Suggestions {
  const rows = pages.flatMap(rowsOf);
  const found = {
    date: findDate(rows, context) ?? '',
    merchant: maskCardNumbers(findMerchant(rows) ?? ''),
    ...findMoney(rows),
    last4: findLast4(rows) ?? '',
  };
  return validate(FIELDS, found, context.today).values;
}
