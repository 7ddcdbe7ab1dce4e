import { hasCardNumber } from '../model/cardNumbers';
import { flatMapWithPauses, type Pausable } from '../utils/pausable';
import { findMatches, toPlainWords } from './text';

type Texts = readonly { text: string }[];

const PHONE =
  /(?:^|[^\d-])(?:1[ .-])?\(?([2-9]\d\d)(?:\) ?-?|[ ./-]{1,2})(\d{3})[ .-]{1,2}(\d{4})(?![\d-])/g;
const WEB_ADDRESS = /([A-Za-z][A-Za-z0-9-]{2,30}) ?\. ?(?:[Cc][Oo][Mm]|net|NET|ca|co)\b/g;
/** Social networks, mail and payment services, and survey sites, whose names are not the business's. */
const OTHERS_SITE =
  /FACEBOOK|INSTAGRAM|TWITTER|YELP|GOOGLE|MAIL|YAHOO|OUTLOOK|ICLOUD|^AOL$|COMCAST|TOASTTAB|SQUAREUP|CLOVER|INTUIT|PAYPAL|STRIPE|BILLTRUST|^BILL$|REWARDS|SURVEY|FEEDBACK|^TELL|^TALKTO|LISTENS/;
const TAX_ID =
  /\b(?:F?EIN|TAX ?ID|FED(?:ERAL)? ?ID|ABN|GST|HST|VAT)(?: ?(?:REG|ID|NO|NUMBER))*[ .:#]*([A-Z]{0,2}\d[\d -]{7,14}\d)/gi;
const MOST_OF_A_KIND = 3;

/** The first few values that a pattern's matches give. */
function* listDistinct(
  rows: Texts,
  pattern: RegExp,
  read: (parts: string[]) => string | false,
): Pausable<string[]> {
  const all = yield* flatMapWithPauses(rows, ({ text }) =>
    findMatches(text, pattern).flatMap((parts) => read(parts) || []),
  );
  return Array.from(new Set(all)).slice(0, MOST_OF_A_KIND);
}

/** The names in the business's own web and mail addresses, in capitals. */
export function findWebsites(rows: Texts): Pausable<string[]> {
  return listDistinct(rows, WEB_ADDRESS, ([, printed = '']) => {
    const site = toPlainWords(printed).replace(/^WWW| /g, '');
    return !OTHERS_SITE.test(site) && site;
  });
}

/** What tells the business whose rows these are from any other. */
export function* findMarks(rows: Texts): Pausable<string[]> {
  const taxIds = yield* listDistinct(rows, TAX_ID, ([, id = '']) => id.replace(/\D/g, ''));
  const phones = yield* listDistinct(rows, PHONE, (parts) => parts.slice(1).join(''));
  const sites = yield* findWebsites(rows);
  return [
    ...taxIds.filter((id) => !hasCardNumber(id)).map((id) => `tax:${id}`),
    ...phones.map((phone) => `phone:${phone}`),
    ...sites.map((site) => `site:${site.toLowerCase()}`),
  ];
}
