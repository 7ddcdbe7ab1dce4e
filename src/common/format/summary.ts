import type { Capture } from '../model/capture';
import type { FieldDef } from '../model/docTypes';
import { findNetCents, findPaperDay } from '../model/documentFacts';
import { KINDS } from '../model/kinds';
import { nameEntry } from '../model/listValues';
import { formatCents } from '../model/money';
import { strings } from '../strings';
import { isDay } from '../utils/days';
import { formatShortDay } from './time';
import { textToShow } from './translate';

const NO_BREAK = '\u00a0';
const LONGEST_NOTE = 40;

export interface Summary {
  /** The key field: what the user knows the document by. */
  title: string;
  amount?: string;
  /** Its kind, reference, date, size and note: what tells it from another with that title. */
  facts: string;
}

/** A field's value, with its label if it is an entry of a list. */
export function labelledValue(
  { fieldValues, listEntries }: Capture,
  key: string,
  word: (value: string) => string = String,
): string {
  const [value = '', entry] = [fieldValues[key], listEntries?.[key]];
  return value && nameEntry(entry?.value === value ? entry : { value }, word(value));
}

function keyFields(capture: Capture): string[] {
  return KINDS[capture.kind].summary.map(({ key, wording }) =>
    textToShow(labelledValue(capture, key, wording && strings().summary[wording])),
  );
}

/** A draft's amount may be half typed, and is then left out. */
function formatNetAmount(capture: Capture, fields: FieldDef[]): string | undefined {
  const cents = findNetCents(capture, fields);
  if (cents === undefined) return undefined;
  const amount = formatCents(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return capture.refund ? strings().refund.amount(amount) : amount;
}

function shortenNote(note: string): string {
  const letters = Array.from(note.trim().replace(/\s+/g, ' '));
  return letters.slice(0, LONGEST_NOTE).join('') + (letters.length > LONGEST_NOTE ? '…' : '');
}

/** Without its kind's `fields`, only an amount or a day under a default key is found. */
export function summarize(capture: Capture, fields: FieldDef[] = []): Summary {
  const { kind, fieldValues, pages, keptPages, corrects, refund } = capture;
  const [key, reference] = keyFields(capture).filter((text) => text.trim());
  const pdf = pages[0]?.pdf;
  // An administrator may have replaced every default field.
  const other = Object.values(fieldValues).find((text) => text.trim() && !isDay(text));
  const pageCount = pdf?.pageCount ?? pages.length;
  const day = findPaperDay(capture, fields);
  const facts = [
    corrects && strings().status.correction,
    refund && strings().refund.label,
    strings().kinds[kind],
    reference,
    day && formatShortDay(day).replace(' ', NO_BREAK),
    pageCount > 1 && !keptPages && strings().pages.count(pageCount).replace(' ', NO_BREAK),
    key && shortenNote(textToShow(fieldValues.note ?? '')),
  ];
  return {
    title:
      key ?? (other ? shortenNote(textToShow(other)) : (pdf?.name ?? strings().summary.untitled)),
    amount: formatNetAmount(capture, fields),
    facts: facts.filter(Boolean).join(' · '),
  };
}

/** For a question about one document. */
export function summaryText(capture: Capture): string {
  const { title, amount, facts } = summarize(capture);
  return `${amount ? `${title} · ${amount}` : title}\n${facts}`;
}
