import { isAddress, PHONE } from '../businessNames';
import { findDates } from '../printedDates';
import { toPlainWords } from '../text';
import { labelWordAt, type Place } from './labels';

const LONGEST = 26;
const NUMBER = /^(?:[A-Z]{1,4} (?=\d))?[\w./-]*\d[\w./-]*(?: (?:[A-Z]{0,3}\d[\w./-]*|[A-Z]\b))*/;
/** A page count, terms, an amount, a time, or a post office box. */
const NOT_A_NUMBER =
  /^(?:\d+ ?of ?\d+$|net ?\d|\d+(?:\.\d+)? ?%|\$|[\d,]+\.\d\d$|\d\d?:\d\d|[b8e][o0a]x|drawer)/i;
const NO_ORDER =
  /^(?:N ?A|NONE|TBD|PENDING|REQUIRED|NOT|SEE|SAME|YES|COD|CASH|NET|OUR|WILL CALL)\b/;

function isDate(text: string): boolean {
  const isShaped =
    /\/|[a-z]{3}|^\d\d?[.-]\d\d?[.-]20\d\d$|^[01]?\d-\d\d?-\d\d$|^20\d\d-\d\d-\d\d$/i.test(text);
  const [date] = isShaped ? findDates(text) : [];
  return date?.start === 0 && date.readings.some(({ repaired }) => !repaired);
}

/** The text up to whatever follows a number: a separator, the next label or a date. */
function findFirstPhrase(text: string): string {
  const [phrase = ''] = text
    .replace(/(\d)([A-Z][a-z]{2}|DATE|PAGE)/, '$1 $2')
    .split(/[·•|,;(]| \/|\/ | - (?=[a-z]{3})| \d\d?\/\d\d?\/\d\d/i);
  const next = labelWordAt(phrase.replace(/\/JOB/gi, '/   '));
  return (next > 0 ? phrase.slice(0, next) : phrase).replace(/[\s.:*_)/-]+$/, '');
}

/** Engines take the letters of the words in a number for digits, or for other letters. */
function restoreWords(text: string): string {
  return text
    .replace(/^P0(?=-)/, 'PO')
    .replace(/^[1l]NV/, 'INV')
    .replace(/(^|[/ -])(?:J[O0][B8]|[TI][O0]B)(?=[ -]?\d)/, '$1JOB');
}

export function findDocumentNumber(text: string): string | undefined {
  const phrase = findFirstPhrase(restoreWords(text.replace(/^No\. ?/i, ''))).replace(/ ?- ?/g, '-');
  const number = NUMBER.exec(phrase)?.[0] ?? '';
  const isStreet = phrase !== number && /^\d+ ?[a-z]/i.test(phrase) && isAddress(phrase);
  const isOther = isDate(phrase) || NOT_A_NUMBER.test(text) || PHONE.test(text.slice(0, 14));
  const isWord = /^(?:[a-z]{2}|[A-Z][a-z]{3})/.test(phrase);
  return !number || number.length > LONGEST || isStreet || isOther || isWord ? undefined : number;
}

/** Crews give a job's name or their own as the PO, so one that stands alone may have words. */
export function findOrderNumber(text: string, place: Place): string | undefined {
  const bare = restoreWords(
    text.replace(/^P\.? ?[O0]\.?(?: ?#| No\.?|:)? (?=\w*\d)|^P\.?O\.?#/, ''),
  );
  const number = findDocumentNumber(bare);
  const isLabel = !number && labelWordAt(bare) >= 0 && !/^JOB ?\d/i.test(bare);
  if (isLabel || bare.length < 2 || NO_ORDER.test(toPlainWords(bare))) return undefined;
  const phrase = findFirstPhrase(bare);
  const isWhole = (place !== 'inline' || !number) && phrase === bare && phrase.length <= LONGEST;
  const isOther =
    isDate(bare) ||
    NOT_A_NUMBER.test(bare) ||
    (place === 'below' && isAddress(bare)) ||
    /:|^[a-z]/.test(bare);
  return !isOther && (isWhole || /^[A-Z][A-Z\d -]{3,20}$/.test(bare)) ? phrase : number;
}
