import { findCards, maskCardNumbers, type Span } from '../model/cardNumbers';
import { CARD_NAME, CARD_WORD } from './cardWords';
import { findMisreadCardNumbers } from './misreadCardNumbers';
import { outlinePrint } from './outlinePrint';
import { buildRows } from './rows';
import { loosely, toPlainWords } from './text';
import { CARD_SHAPE, findWrappedCardNumbers, type WrappedNumber } from './wrappedCardNumbers';
import type { Outline, RecognizedLine, RecognizedPage } from '../interfaces/recognizedText';

const OTHER_NAME = loosely(
  /TRANSACTION|TRANS|\b(?:REF|TRN|TXN|SEQ|RRN|ID|TC|UPC|SKU|MID|TID|SN|S N|IMEI)|REFERENCE|INVOICE|RECEIPT|ORDER/,
  /SERIAL|TRACKING|SURVEY|CODE|MERCHANT|TERMINAL|GIFT|LOYALTY|MEMBERSHIP|MEMBER|REWARDS|REWARD/,
);
const NUMBER_WORD = loosely(/NUMBER|NUM|NBR|NO|NR|ID|CODE|CARD/);
/** A label counts only if the number follows it at once: `MERCHANT ID`, but not `MERCHANT COPY`. */
const OTHER_LABEL = new RegExp(`(?:${OTHER_NAME.source})(?: ?(?:${NUMBER_WORD.source}))*$`);
const CARD_LABEL = new RegExp(
  `(?:${CARD_NAME.source}|CARD|\\bPAN)(?: ?(?:${NUMBER_WORD.source}))*$`,
);
/** The row above may be a mere heading, such as `CUSTOMER RECEIPT`, unless it ends as a label does. */
const ENDS_AS_LABEL = /(?:[#:]|(?:number|no|id|code)\.?)$/i;
/** Engines drop the space between a card number and its expiry date. */
const JOINED_EXPIRY = /(\d{4})(?:0[1-9]|1[0-2])\/\d\d(?![\d/])/;

/** A number that may be a card's, or one row's part of it. */
interface Found extends Span {
  /** Its digits before this place are masked. */
  maskedEnd: number;
  isCard: boolean;
}

/** The words before a number, or else a label on the row above. */
function readLabel(row: string, { start }: Span, above: string): string {
  const before = row.slice(0, start);
  const labelAbove = ENDS_AS_LABEL.test(above) ? above : '';
  return toPlainWords(/[a-z]{2}/i.test(before) ? before : labelAbove);
}

/**
 * One long number in ten passes the check digit. So it must also be labelled as a card, or look like
 * one and be labelled as nothing else.
 */
function isCard(row: string, number: Span, above: string, looksLikeCard: boolean): boolean {
  if (CARD_NAME.test(toPlainWords(row))) return true;
  const label = readLabel(row, number, above);
  if (OTHER_LABEL.test(label)) return false;
  return CARD_WORD.test(label) || looksLikeCard;
}

/** With no check digit to go by, a number needs a card's groups, or a card's label right before it. */
function findMisread(row: string, above: string, known: readonly Span[]): Found[] {
  return findMisreadCardNumbers(row.replace(JOINED_EXPIRY, '$1     '))
    .filter((number) => {
      if (known.some(({ start, end }) => start < number.end && number.start < end)) return false;
      const label = readLabel(row, number, above);
      return !OTHER_LABEL.test(label) && (number.isGrouped || CARD_LABEL.test(label));
    })
    .map((number) => ({ ...number, maskedEnd: number.end - 4, isCard: true }));
}

function foundWithin(row: string, above: string): Found[] {
  const exact = [row, row.replace(JOINED_EXPIRY, '$1     ')]
    .flatMap((text) => findCards(text))
    .map((span) => ({
      ...span,
      maskedEnd: span.end - 4,
      isCard: isCard(row, span, above, CARD_SHAPE.test(row.slice(span.start, span.end))),
    }));
  const cards = exact.filter((number) => number.isCard);
  return [...exact, ...findMisread(row, above, cards)];
}

function isWrappedCard({ parts: [first], printed }: WrappedNumber, rows: string[]): boolean {
  if (!first) return false;
  const [above = '', row = '', below = ''] = [-1, 0, 1].map((by) => rows[first.row + by]);
  // Numbers in a table can have a card's shape too, but are not in groups and have print beside them.
  const looksLikeCard =
    /\d[ -]\d/.test(printed) ||
    printed === row + below ||
    [CARD_NAME, CARD_WORD].some((words) => words.test(toPlainWords(above)));
  return isCard(row, first, above, looksLikeCard);
}

function findNumbersByRow(texts: string[]): Found[][] {
  const byRow = texts.map((text, at) => foundWithin(text, texts[at - 1] ?? ''));
  for (const number of findWrappedCardNumbers(texts)) {
    const isCard = isWrappedCard(number, texts);
    // Short numbers in a column pass the check digit too often to be masked on that alone.
    if (number.parts.length > 2 && !isCard) continue;
    for (const part of number.parts) {
      const maskedEnd = part.end - (part === number.parts.at(-1) ? 4 : 0);
      byRow[part.row]?.push({ ...part, isCard, maskedEnd });
    }
  }
  return byRow;
}

interface LineWithNumbers {
  line: RecognizedLine;
  /** Tidied, as the row holds it. */
  text: string;
  /** With their places counted from the start of `text`, so they may reach beyond either end. */
  numbers: Found[];
}

function findLinesWithNumbers(page: RecognizedPage): LineWithNumbers[] {
  const rows = buildRows(page);
  const byRow = findNumbersByRow(rows.map(({ text }) => text));
  return rows.flatMap((row, at) => {
    let cursor = 0;
    return row.pieces.flatMap(({ line, text }) => {
      const from = Math.max(cursor, row.text.indexOf(text, cursor));
      cursor = from + text.length;
      const held = byRow[at]!.filter(({ start, end }) => start < cursor && from < end).map(
        (number) => ({
          ...number,
          start: number.start - from,
          end: number.end - from,
          maskedEnd: number.maskedEnd - from,
        }),
      );
      return held.length > 0 ? { line, text, numbers: held } : [];
    });
  });
}

/** Where the page shows a full card number: an outline for each line that holds a part of one. */
export function outlineCardNumbers(page: RecognizedPage): Outline[] {
  return findLinesWithNumbers(page).flatMap(({ line, numbers }) => {
    const cards = numbers.filter((number) => number.isCard);
    if (cards.length === 0) return [];
    const start = Math.min(...cards.map((card) => card.start));
    const end = Math.max(...cards.map((card) => card.end));
    return [outlinePrint(line, { start, end }, page.lines)];
  });
}

export function showsCardNumber(page: RecognizedPage): boolean {
  return outlineCardNumbers(page).length > 0;
}

/** The page's lines, with every number that could be a card's masked, even if lines split it. */
export function maskedLines(page: RecognizedPage): RecognizedLine[] {
  const starred = new Map(
    findLinesWithNumbers(page).map(({ line, text, numbers }) => [
      line,
      text.replace(/\d/g, (digit, at: number) =>
        numbers.some(({ start, maskedEnd }) => start <= at && at < maskedEnd) ? '*' : digit,
      ),
    ]),
  );
  return page.lines.map((line) => ({
    ...line,
    text: maskCardNumbers(starred.get(line) ?? line.text),
  }));
}
