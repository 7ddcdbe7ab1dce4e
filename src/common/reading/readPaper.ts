import { maskCardNumbers } from '../model/cardNumbers';
import { type DocKind, FIELD_TYPES, type FieldDef } from '../model/docTypes';
import { validate } from '../model/validation';
import { runAtOnce, type Pausable } from '../utils/pausable';
import { readTillReceipt } from './receipt';
import { findPaperStarts } from './stack';
import { readInvoice, readTicket } from './trade';
import { showsTwoReceipts } from './twoReceipts';
import type { PaperPage, PaperReading, ReadingContext, Suggestions } from './types';

type Reader = (pages: readonly PaperPage[], context: ReadingContext) => Pausable<PaperReading>;

const READERS: Partial<Record<DocKind, Reader>> = {
  cc_receipt: readTillReceipt,
  ap_invoice: readInvoice,
  ap_receiver: readTicket,
};
const KEYS: Partial<Record<FieldDef['type'], (keyof Suggestions)[]>> = {
  text: ['vendor', 'merchant', 'invoiceNumber', 'poNumber'],
  date: ['date', 'receivedDate'],
  money: ['total', 'tax', 'amount'],
  last4: ['last4'],
};
const FIELDS = FIELD_TYPES.flatMap((type) =>
  (KEYS[type] ?? []).map((key) => ({ key, label: key, type, required: false })),
);

function* readFields(
  kind: DocKind,
  pages: readonly PaperPage[],
  context: ReadingContext,
): Pausable<PaperReading> {
  const read = READERS[kind];
  if (!read) return { suggestions: {}, credit: false, marks: [] };
  const reading = yield* read(pages, context);
  const found = Object.entries(reading.suggestions);
  const masked = Object.fromEntries(
    found.map(([key, value = '']) => [key, maskCardNumbers(value)]),
  );
  return { ...reading, suggestions: validate(FIELDS, masked, context.today).values };
}

/** Suggests what the pages of one document say. A field in doubt is left out. */
export function* readPaperWithPauses(
  kind: DocKind,
  pages: readonly PaperPage[],
  context: ReadingContext,
): Pausable<PaperReading> {
  for (const page of kind === 'cc_receipt' ? pages : []) {
    if (yield* showsTwoReceipts(page, (side) => readFields(kind, side, context)))
      return { suggestions: {}, credit: false, marks: [], showsTwoReceipts: true };
  }
  return yield* readFields(kind, pages, context);
}

/** The indexes of the photos at which a paper starts. */
export function findStackStarts(
  kind: DocKind,
  photos: readonly (readonly PaperPage[])[],
  context: ReadingContext,
): Pausable<number[]> {
  return findPaperStarts(kind, photos, (photo) => readFields(kind, photo, context));
}

/** For scripts and tests, where no screen waits. */
export function readPaper(...wanted: Parameters<typeof readPaperWithPauses>): PaperReading {
  return runAtOnce(readPaperWithPauses(...wanted));
}
