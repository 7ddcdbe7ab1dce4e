import { isSlogan, toNameKey, findBusinessName } from '../businessNames';
import { endsInTrade, withTradeApart } from '../businessWords';
import { loosely, oneEditApart, toPlainWords } from '../text';
import { labelWordAt } from './labels';
import { TITLE } from './title';

const LEGAL_ENDING =
  /(?:[ ,]+(?:INC|P?LLC|L\.L\.C|LTD|LLP|LP|P\.[AC]|GMBH|CO|CORP|COMPANY|CORPORATION|INCORPORATED|LIMITED)\.?)+$/i;
const NOT_A_NAME = loosely(
  /^(?:AN? )?(?:DIVISION|SUBSIDIARY|MEMBER|PART) OF|^AN?\b.* COMPANY$|SINCE \d|SERVING|LICEN[CS]E|ACCOUNTS (?:PAYABLE|RECEIVABLE)|^BRANCH|^PLANT \d|^C [LI]?O\b/,
  /^(?:INV|SALES|TAX|SERVICE|RENTAL|PAGE.?|ORIGINAL|LOGO|PAID|RECEIVED|PAST DUE|REMIT[A-Z ]*|NOTES?|COMMENTS?|CAUTION|WARNING|SIGNATURE|USA|UNITED STATES|DELIVERY|BILL|CREDIT|CHARGE|DISPATCH|DO NOT PAY|MEMO(?:RANDUM)?)$|INSTRUCTIONS|RECEIVED BY|BILLING$/,
  /AT LAW$|^A (?:PARTNERSHIP|PROFESSIONAL)|LOCKBOX|PERIOD$|^LAW OFFICES?(?: OF)?$|^OFFICE OF|(?:DEPARTMENT|OFFICE|\d[A-Z]{2} FLOOR)$|SERVICES RENDERED|^(?:FAX|TELEX|TELEPHONE|DEAR|CONFIDENTIAL)\b/,
);
const BEFORE_NAME = /^(?:©|\(c\)) ?(?:\d{4} )?|^.* d\/?b\/?a |^(?:invoice|credit memo) (?=\D)/i;
const AFTER_NAME =
  /[·•|]|,? (?=\d{2,} ?[A-Za-z]|P\.? ?[O0]\.? ?B[Oo]|Dep(?:t|artment)\.? \d)| (?:and|at) (?=[a-z])/;
/** The title or label of the next column, which the engine took for part of the line. */
const FORM_WORD_AT_END =
  / (?:(?:sales |tax )?invoice|credit memo|packing (?:list|slip)|delivery ticket|advertiser|customer)$/i;

/** What two printings of a company's name share, with or without its legal form. */
export function companyKey(name: string): string {
  return toNameKey(name.replace(LEGAL_ENDING, '').replace(/ and /gi, ' '));
}

/** Whether two keys are one company's: the same, one a part of the other, or a misread apart. */
export function isSameCompany(a: string, b: string): boolean {
  const [short, long] = a.length < b.length ? [a, b] : [b, a];
  if (short.length >= 8) return long.includes(short) || oneEditApart(a, b);
  return a === b || (short.length >= 4 && long.startsWith(short));
}

export const hasLegalEnding = (name: string): boolean => LEGAL_ENDING.test(name);
export const endsAsCompany = (name: string): boolean => endsInTrade(name) || hasLegalEnding(name);

/** Restores a lost space before a legal form and an `rn` read as `m`, and drops what follows. */
function mendName(text: string): string {
  return withTradeApart(text)
    .replace(/([a-z])\.?(Inc|LLC|Co|Corp)\b|([A-Z]{3})\.?(INC\.?|LLC|CO\.)$/, '$1$3 $2$4')
    .replace(/([ ,](?:Inc|LLC|LLP|Ltd)\.?)[ ,].*/i, '$1')
    .replace(/(Inte|Weste|Easte|Southe|Northe)m(?=ational|\b)/, '$1rn');
}

/** The company's name with which a printed line starts. */
export function findCompanyName(text: string): string | undefined {
  if (!/[a-z].*[a-z]/i.test(text) || /\d\.\d\d$|:$|^\d+[/:]\d/.test(text)) return undefined;
  const [first = ''] = text.replace(BEFORE_NAME, '').split(AFTER_NAME);
  const isTown = /^[^,]*[,.][^,]*\d{5}(?:-\d{4})?$/.test(text) && !endsAsCompany(first);
  if (isTown || /^\S*\d{2}\S*$/.test(first)) return undefined;
  const name = findBusinessName(mendName(first.replace(FORM_WORD_AT_END, '')));
  // A size, a rate, a part number or a web address is no company.
  if (!name || /%|\d[/x-]\d|\d.* .*\d|@|www|\.com/i.test(name)) return undefined;
  const words = toPlainWords(name);
  // A label starts or ends with its word, where a name may have one in the middle.
  const isLabel = labelWordAt(name) === 0 || labelWordAt(words.replace(/.* /, '')) === 0;
  if ((isLabel || /\bBANK\b/.test(words)) && !endsInTrade(name)) return undefined;
  const isFormText = TITLE.test(words) || NOT_A_NAME.test(words);
  return isFormText || (isSlogan(name) && !hasLegalEnding(name)) ? undefined : name;
}
