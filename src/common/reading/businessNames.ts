import { fold } from '../utils/fold';
import { hasAmount } from './amounts';
import { LEGAL_FORM, endsInTrade, isOnlyTrade, respelled } from './businessWords';
import { findDates } from './printedDates';
import type { Row } from './rows';
import { loosely, toPlainWords } from './text';

const GREETING =
  /(?:wel ?come ?to|thank(?:s| ?you)? ?f ?or ?(?:(?:shopp?|din|stopp|eat|fuel) ?i ?ng ?(?:at\b|with\b)?|visiting|choosing)|receipt from|come back to|(?:own(?:ed)?|managed) ?by|dimiliki(?: oleh)?)[ :]*/i;
const UP_TO_NAME = new RegExp(`^.*?${GREETING.source}`, 'i');
const BRANCH_NUMBER =
  /\s*(?:\b(?:store|unit|no\.?) ?#? ?\d+.*|#.*| - .*|\([^)]*\d{3}.*|\d{4,}(?:-?[A-Z])?)$/i;
// In `The Bolt Store #12`, the word is part of the name.
const NAMED_STORE = /^(the \w+ store) ?#? ?\d.*/i;
const CONTACT_OR_TIME = / (?:(?:phone|tel|ph)\b.*|\(?\d{3}[ ).-]+\d{3}[ .-]\d{4}.*|\d\d?:\d\d.*)$/i;
const LONGEST_NAME = 60;

const STREET = [
  /\d.*\b(?:ST|STREET|AVE?|AVENUE|RD|ROAD|BLVD|BOULEVARD|DR|DRIVE|HWY|HIGHWAY|PKWY|PARKWAY)\b/,
  /\d .*(?:\b(?:LN|LANE|WAY|PIKE|TPKE|TURNPIKE|BROADWAY|PLAZA|CT|COURT|PL|SQUARE)|AVE|BLVD|STREET)\b/,
  /. (?:STREET|AVE|AVENUE|RD|ROAD|BLVD|DRIVE|HWY|PKWY)$/,
  /^\d{3,5} ?[A-Z]|\b(?:JALAN|JLN)\b|STRA(?:SS| )E \d|^\d+ RUE /,
  /^(?:NO|LOT|UNIT|SUITE|STE|LEVEL|ROUTE|HWY|P ?O BOX) ?[A-Z]? ?\d/,
];
// With an American, Canadian or British postcode.
const TOWN =
  /[A-Z] [A-Z][A-Z0] ?\d{5}(?: \d{4})?$|\b[A-Z]\d[A-Z] ?\d[A-Z]\d$|\b[A-Z]{1,2}\d\d? \d[A-Z]{2}$/;
const STATE_AND_ZIP = /, ?[A-Z][a-z]+(?: [A-Z][a-z]+)?,? \d{5}(?:-\d{4})?$/;
const STATE = /(?:, ?|[a-z]{4}\. )(?!CO\.)[A-Z]{2}\.?$/;
export const PHONE =
  /\d{3}[ ).-]+\d{3}[ .-]+\d{4}|\b0\d{2,4} \d{3,4} ?\d{3,4}\b|^(?:TEL|PHONE|PH|FAX)\b/i;
const ADDRESSES_BUYER = loosely(
  /WELCOME|THANK|SURVEY(?!ING|OR)|REBATE|FEEDBACK|CHANCE|PLEASE/,
  /\b(?:YOUR?|OUR|WE|WWW|COM|WIN|BUY ONE|TELL US|VISIT|WITHIN|EXPIRES|VALID)\b/,
);
const FORM_WORDS = loosely(
  /RECEIPT|SALES RECE|INVOICE|NUMBER$|REPRINT|DUPLICATE|CUSTOMER|CASHIER|SERVER|MANAGER|TOTAL|REFUND|\bCOPY\b|\bCODE\b/,
  /^(?:GUESTS?|ORDER|TABLE|CHECK|CHK|TBL|TICKET|DATE|TIME|REG|GST|TAX|QTY|PAID|PUMP|HOST|AUTH|TERM)\b/,
  /DINE IN|^DINING|TAKE OUT|CARRY OUT|^TO GO|DESCRIPTION|AMOUNT|ACCOUNT|HOURS|X{4}|\bGIFT$|^LANE \d/,
  /^(?:STORE|SHOPPING|PURCHASE|APPROVED|CASH|TAXABLE|RETURNED ITEMS?|US|US TODAY|SALE|RETURN|CASH SALE|CREDIT CARD|CREDIT MEMO|VISA|DEBIT|OPERATED BY)$/,
);

// A slogan: lower-case words after the first, or a full stop after a whole word.
const SENTENCE =
  /^[A-Za-z][a-z]* (?:[a-z]+ )+[a-z]{3,}$| (?!Corp|Bros|Intl)(?:[A-Z]?[a-z]{4,}|[a-z]{2,})\.(?: |$)/;

/** What two printings of one name have in common. */
export function toNameKey(text: string): string {
  return toPlainWords(text).replace(/^THE /, '').replace(/ /g, '');
}

/** In many a till's print `I`, `l` and `1` are one shape. */
export function withoutLookalikes(capitals: string): string {
  return capitals.replace(/[L1]/g, 'I').replace(/0/g, 'O');
}

/** A name's key without accents or look-alikes. */
export const toLooseKey = (name: string): string => withoutLookalikes(toNameKey(fold(name)));

export const isSlogan = (name: string): boolean => SENTENCE.test(name);

const hasPostcode = (text: string): boolean =>
  TOWN.test(toPlainWords(text)) || STATE_AND_ZIP.test(text);

export function isAddress(text: string): boolean {
  const words = toPlainWords(text);
  if (endsInTrade(text) && !/^\d{3}/.test(words) && !STATE.test(text)) return false;
  return (
    STREET.some((street) => street.test(words)) ||
    STATE.test(text) ||
    hasPostcode(text) ||
    PHONE.test(text)
  );
}

function isBoilerplate(name: string): boolean {
  const words = toPlainWords(name);
  // `Total Tool Supply` is a name, and `Visit our store` is not.
  return ADDRESSES_BUYER.test(words) || (FORM_WORDS.test(words) && !endsInTrade(name));
}

/** Whether the words are those that a business puts beside its own name. */
export const isGreeting = (text: string): boolean => GREETING.test(text);

/** The business name in a printed line, without greeting, branch number or ornament. */
export function findBusinessName(text: string): string | undefined {
  const unwrapped = text
    .replace(UP_TO_NAME, '')
    .replace(CONTACT_OR_TIME, '')
    .replace(/ ?' ?s\b/gi, (end) => end.replace(/ /g, ''))
    .replace(/^#\d*/, '');
  const legal = LEGAL_FORM.exec(unwrapped);
  const name = (legal ? unwrapped.slice(0, legal.index + legal[0].length) : unwrapped)
    .replace(NAMED_STORE, '$1')
    .replace(BRANCH_NUMBER, '')
    .replace(/^[^A-Za-z0-9À-ÿ&(]+|[^A-Za-z0-9À-ÿ.&)]+$/g, '')
    .replace(/ +/g, ' ')
    .replace(/[^ .,-]+/g, respelled);
  const letters = name.replace(/[^A-Za-zÀ-ÿ]/g, '').length;
  if (letters < 2 || letters < name.replace(/ /g, '').length * 0.55 || name.length > LONGEST_NAME)
    return undefined;
  if (legal) return name;
  const isOther = isAddress(name) || hasPostcode(text) || isBoilerplate(name) || hasAmount(text);
  const isLabel = /: |:\d|:\W*$/.test(unwrapped);
  return isOther || isLabel || findDates(unwrapped).length > 0 ? undefined : name;
}

export function nameInRow(row: Row | undefined): string | undefined {
  const [first, ...rest] = row?.cells.map(findBusinessName).flatMap((name) => name ?? []) ?? [];
  // Wide print leaves a gap before the name's last word.
  return first && rest[0] && !first.includes(' ') && isOnlyTrade(rest[0])
    ? `${first} ${rest[0]}`
    : first;
}
