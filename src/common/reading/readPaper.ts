import { maskCardNumbers } from '../model/cardNumbers';
import type { DocKind, FieldDef } from '../model/docTypes';
import { validate } from '../model/validation';
import { marksIn } from './marks';
import { readReceiptRows } from './receipt';
import { rowsOf } from './rows';
import type { PaperPage, PaperReading, ReadingContext, Suggestions } from './types';

const TYPES: Record<keyof Suggestions, FieldDef['type']> = {
  vendor: 'text',
  invoiceNumber: 'text',
  date: 'date',
  merchant: 'text',
  total: 'money',
  tax: 'money',
  last4: 'last4',
  amount: 'money',
  poNumber: 'text',
  receivedDate: 'date',
};
const FIELDS = Object.entries(TYPES).map(([key, type]) => ({
  key,
  label: key,
  type,
  required: false,
}));

function accepted(found: Suggestions, today: string): Suggestions {
  const masked = Object.entries(found).map(([key, value = '']) => [key, maskCardNumbers(value)]);
  return validate(FIELDS, Object.fromEntries(masked), today).values;
}

/** Suggests what the pages of one document say. A field in doubt is left out. */
export function readPaper(
  kind: DocKind,
  pages: readonly PaperPage[],
  context: ReadingContext,
): PaperReading {
  if (kind !== 'cc_receipt') return { suggestions: {}, credit: false, marks: [] };
  const rows = pages.flatMap(rowsOf);
  const { suggestions, credit } = readReceiptRows(rows, context);
  return { suggestions: accepted(suggestions, context.today), credit, marks: marksIn(rows) };
}

/** A receipt's suggestions as a charge: a refund gets no amounts. */
export function readReceipt(pages: readonly PaperPage[], context: ReadingContext): Suggestions {
  const { suggestions, credit } = readPaper('cc_receipt', pages, context);
  return credit ? accepted({ ...suggestions, total: '', tax: '' }, context.today) : suggestions;
}
