import { findCards, maskCardNumbers, type Span } from '../model/cardNumbers';
import { CARD_NAME, CARD_WORD } from './cardWords';
import { type Row, rowsOf } from './rows';
import { loosely, wordsOf } from './text';
import { wrappedCardNumbers } from './wrappedCardNumbers';
import type { RecognizedLine, RecognizedPage } from '../interfaces/recognizedText';

const OTHER_NAME = loosely(
  /TRANSACTION|TRANS|\b(?:REF|TRN|TXN|SEQ|RRN|ID|TC|UPC|SKU|MID|TID|SN|S N|IMEI)|REFERENCE|INVOICE|RECEIPT|ORDER/,
  /SERIAL|TRACKING|SURVEY|CODE|MERCHANT|TERMINAL|GIFT|LOYALTY|MEMBERSHIP|MEMBER|REWARDS|REWARD/,
);
const NUMBER_WORD = loosely(/NUMBER|NUM|NBR|NO|NR|ID|CODE|CARD/);
/** A label counts only if the number follows it at once: `MERCHANT ID`, but not `MERCHANT COPY`. */
const OTHER_LABEL = new RegExp(`(?:${OTHER_NAME.source})(?: ?(?:${NUMBER_WORD.source}))*$`);
/** The row above may be a mere heading, such as `CUSTOMER RECEIPT`, unless it ends as a label does. */
const ENDS_AS_LABEL = /(?:[#:]|(?:number|no|id|code)\.?)$/i;
// In fours or as 4-6-5, with any of the gaps lost. A product's barcode has 13 digits at most.
const CARD_SHAPE =
  /^\d{4}(?:(?:[ ./-]{0,3}\d{4}){3}(?: ?\d{3})?|[ ./-]{0,3}\d{6}[ ./-]{0,3}\d{4,5})$/;
/** Engines drop the space between a card number and its expiry date. */
const JOINED_EXPIRY = /(\d{4})(?:0[1-9]|1[0-2])\/\d\d(?![\d/])/;
/** The narrowest cell has one group of four to a row. */
const MOST_ROWS = 4;

/** A number that passes the check digit, or one row's part of it. */
interface Found extends Span {
  /** Its digits before this place are masked. */
  maskedEnd: number;
  isCard: boolean;
}

/**
 * One long number in ten passes the check digit. So it must also be labelled as a card, or look like
 * one and be labelled as nothing else.
 */
function isCard(row: string, { start }: Span, above: string, looksLikeCard: boolean): boolean {
  if (CARD_NAME.test(wordsOf(row))) return true;
  const before = row.slice(0, start);
  const labelAbove = ENDS_AS_LABEL.test(above) ? above : '';
  const label = wordsOf(/[a-z]{2}/i.test(before) ? before : labelAbove);
  if (OTHER_LABEL.test(label)) return false;
  return CARD_WORD.test(label) || looksLikeCard;
}

function foundWithin(row: string, above: string): Found[] {
  return [row, row.replace(JOINED_EXPIRY, '$1     ')]
    .flatMap((text) => findCards(text))
    .map((span) => ({
      ...span,
      maskedEnd: span.end - 4,
      isCard: isCard(row, span, above, CARD_SHAPE.test(row.slice(span.start, span.end))),
    }));
}

/** The numbers that begin in the first of these rows, each as one part for a row. */
function foundAcross([first = '', ...following]: string[], above: string): Found[][] {
  return wrappedCardNumbers(first, following).flatMap((parts) => {
    const rows = [first, ...following];
    const printed = parts.map(({ start, end }, at) => rows[at]?.slice(start, end)).join('');
    if (!parts[0] || !CARD_SHAPE.test(printed)) return [];
    // Numbers in a table can have that shape too, but are not in groups and have print beside them.
    const looksLikeCard =
      /\d[ -]\d/.test(printed) ||
      printed === first + following[0] ||
      [CARD_NAME, CARD_WORD].some((words) => words.test(wordsOf(above)));
    const verdict = { isCard: isCard(first, parts[0], above, looksLikeCard) };
    // Short numbers in a column pass the check digit too often to be masked on that alone.
    if (parts.length > 2 && !verdict.isCard) return [];
    return [
      parts.map((part) => ({
        ...part,
        ...verdict,
        maskedEnd: part.end - (part === parts.at(-1) ? 4 : 0),
      })),
    ];
  });
}

function numbersByRow(page: RecognizedPage): { row: Row; numbers: Found[] }[] {
  const rows = rowsOf(page);
  const texts = rows.map(({ text }) => text);
  const byRow = rows.map((row, at) => ({
    row,
    numbers: foundWithin(row.text, texts[at - 1] ?? ''),
  }));
  for (const at of rows.keys()) {
    for (const parts of foundAcross(texts.slice(at, at + MOST_ROWS), texts[at - 1] ?? '')) {
      parts.forEach((part, below) => byRow[at + below]?.numbers.push(part));
    }
  }
  return byRow;
}

/** The lines that hold a part of any of the numbers, with all but its last four digits starred. */
function starredLines(row: Row, numbers: readonly Found[]): [RecognizedLine, string][] {
  let cursor = 0;
  return row.pieces.flatMap(({ line, text }): [RecognizedLine, string][] => {
    const from = row.text.indexOf(text, cursor);
    const start = from < 0 ? cursor : from;
    cursor = start + text.length;
    const held = numbers.filter((number) => number.start < cursor && start < number.end);
    const starred = text.replace(/\d/g, (digit, at: number) =>
      held.some((number) => number.start <= start + at && start + at < number.maskedEnd)
        ? '*'
        : digit,
    );
    return held.length > 0 ? [[line, starred]] : [];
  });
}

/** The boxes of the lines that show a full card number, on one row or wrapped over several. */
export function cardNumberBoxes(page: RecognizedPage): RecognizedLine['box'][] {
  return numbersByRow(page).flatMap(({ row, numbers }) => {
    const cards = numbers.filter((number) => number.isCard);
    return starredLines(row, cards).map(([line]) => line.box);
  });
}

export function showsCardNumber(page: RecognizedPage): boolean {
  return cardNumberBoxes(page).length > 0;
}

/** The page's lines, with every number that could be a card's masked, even if lines split it. */
export function maskedLines(page: RecognizedPage): RecognizedLine[] {
  const starred = new Map(
    numbersByRow(page).flatMap(({ row, numbers }) => starredLines(row, numbers)),
  );
  return page.lines.map((line) => ({
    ...line,
    text: maskCardNumbers(starred.get(line) ?? line.text),
  }));
}
