import { hasCardNumber } from '../capture/cardNumbers';
import { CARD_NAME, CARD_WORD } from './labels';
import { rowsOf } from './rows';
import { loosely, wordsOf } from './text';
import type { RecognizedPage } from './types';

const OTHER_NUMBER = loosely(
  /TRANS|\b(?:REF|TRN|TXN|SEQ|RRN|ID|TC|UPC|SKU|MID|TID|SN|IMEI)\b|REFERENCE|INVOICE|RECEIPT|ORDER|SERIAL/,
  /TRACKING|SURVEY|CODE|MERCHANT|TERMINAL|GIFT|LOYAL|MEMBER|REWARD/,
);
// In fours or as 4-6-5, with any of the gaps lost. A product's barcode has 13 digits at most.
const CARD_SHAPE =
  /(?:^|\D)(\d{4}(?:(?:[ -]{0,2}\d{4}){3}(?: ?\d{3})?|[ -]{0,2}\d{6}[ -]{0,2}\d{4,5}))(?!\d)/;

function isCardRow(text: string, above: string): boolean {
  if (!hasCardNumber(text)) return false;
  const hasOwnLabel = /[a-z]{2}/i.test(text);
  const label = wordsOf(hasOwnLabel ? text : above);
  if (hasOwnLabel && CARD_NAME.test(label)) return true;
  if (OTHER_NUMBER.test(label)) return false;
  return (hasOwnLabel && CARD_WORD.test(label)) || hasCardNumber(CARD_SHAPE.exec(text)?.[1] ?? '');
}

/**
 * Whether a full card number is printed on the page. One long number in ten passes the check
 * digit, so it must also be labelled as a card, or be shaped like one and labelled as nothing else.
 */
export function showsCardNumber(page: RecognizedPage): boolean {
  const rows = rowsOf(page);
  return rows.some((row, at) => isCardRow(row.text, rows[at - 1]?.text ?? ''));
}
