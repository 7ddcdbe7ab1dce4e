import { findCards, maskCardNumbers, type Span } from '../model/cardNumbers';
import { CARD_NAME, CARD_WORD } from './cardWords';
import { type Row, rowsOf } from './rows';
import { loosely, wordsOf } from './text';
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

function isCard(row: string, { start, end }: Span, above: string): boolean {
  if (CARD_NAME.test(wordsOf(row))) return true;
  const before = row.slice(0, start);
  const labelAbove = ENDS_AS_LABEL.test(above) ? above : '';
  const label = wordsOf(/[a-z]{2}/i.test(before) ? before : labelAbove);
  if (OTHER_LABEL.test(label)) return false;
  return CARD_WORD.test(label) || CARD_SHAPE.test(row.slice(start, end));
}

function numbersIn({ text }: Row): Span[] {
  return [text, text.replace(JOINED_EXPIRY, '$1     ')].flatMap((row) => findCards(row));
}

/** The lines that hold a part of any of the numbers, with all but its last four digits starred. */
function starredLines(row: Row, numbers: readonly Span[]): [RecognizedLine, string][] {
  let cursor = 0;
  return row.pieces.flatMap(({ line, text }): [RecognizedLine, string][] => {
    const from = row.text.indexOf(text, cursor);
    const start = from < 0 ? cursor : from;
    cursor = start + text.length;
    const held = numbers.filter((number) => number.start < cursor && start < number.end);
    const starred = text.replace(/\d/g, (digit, at: number) =>
      held.some((number) => number.start <= start + at && start + at < number.end - 4)
        ? '*'
        : digit,
    );
    return held.length > 0 ? [[line, starred]] : [];
  });
}

/**
 * The boxes of the lines that show a full card number. One long number in ten passes the check
 * digit, so it must also be labelled as a card, or be shaped like one and labelled as nothing else.
 */
export function cardNumberBoxes(page: RecognizedPage): RecognizedLine['box'][] {
  return rowsOf(page).flatMap((row, at, rows) => {
    const above = rows[at - 1]?.text ?? '';
    const cards = numbersIn(row).filter((number) => isCard(row.text, number, above));
    return starredLines(row, cards).map(([line]) => line.box);
  });
}

export function showsCardNumber(page: RecognizedPage): boolean {
  return cardNumberBoxes(page).length > 0;
}

/** The page's lines, with every number that could be a card's masked, even if lines split it. */
export function maskedLines(page: RecognizedPage): RecognizedLine[] {
  const starred = new Map(rowsOf(page).flatMap((row) => starredLines(row, numbersIn(row))));
  return page.lines.map((line) => ({
    ...line,
    text: maskCardNumbers(starred.get(line) ?? line.text),
  }));
}
