import { amountsIn } from './amounts';
import { datesIn } from './printedDates';
import { loosely, wordsOf } from './text';

const GREETING =
  /^.*?(?:wel ?come ?to|thank(?:s| ?you)? ?f ?or ?(?:(?:shopp?|din|stopp|eat|fuel)ing ?(?:at|with)?|visiting|choosing)|(?:owned|operated|managed) ?by|dimiliki(?: oleh)?)[ :]*/i;
const LEGAL_FORM = /\b(?:SDN\.? ?BHD|BHD|S\/B|SB$|PTE\.? ?LTD|PTY\.? ?LTD|PLT|GMBH)\b\.?/i;
const BRANCH_NUMBER =
  /\s*(?:\b(?:store|unit|no\.?) ?#? ?\d+|#.*|\([^)]*\d{3}.*|\s\d{4,}(?:-?[A-Z])?)$/i;

const TRADES =
  'RESTAURANT|RESTORAN|RISTORANTE|CAFE|COFFEE|GRILLE?|BAR|PUB|TAVERN|DINER|BISTRO|KITCHEN|CUISINE|PIZZA|PIZZERIA|BAKERY|DELI|BBQ|BUFFET|STEAKHOUSE|BREWING|HOUSE|FOODS?|MARKET|MART|SUPERMARKET|GROCERY|PHARMACY|STORES?|SHOP|HARDWARE|LUMBER|SUPPLY|SUPPLIES|TOOLS|RENTALS?|PARTS|PAINTS?|CENTER|CENTRE|WASH|STATION|WHOLESALE|TRADING|ENTERPRISES?|COMPANY|CO|INC|LLC|LTD|CORP';
const DESCRIPTIONS =
  'AND|FAMILY|SEAFOOD|FISH|SUSHI|MEXICAN|ITALIAN|CHINESE|JAPANESE|KOREAN|THAI|INDIAN|GREEK|AMERICAN|ASIAN|CAR|AUTO|BUILDING|PLUMBING|ELECTRIC(?:AL)?|GENERAL|HOME|GARDEN|SDN|BHD';
const TRADE = new RegExp(`\\b(?:${TRADES})\\b`);
const ONLY_TRADE = new RegExp(`^(?:(?:${TRADES}|${DESCRIPTIONS})(?: |$))+$`);

const STREET =
  /\d.*\b(?:ST|STREET|AVE?|AVENUE|RD|ROAD|BLVD|BOULEVARD|DR|DRIVE|HWY|HIGHWAY|PKWY|PARKWAY|LN|LANE|WAY|PIKE|TPKE|TURNPIKE|BROADWAY|PLAZA|CT|COURT|PL|SQUARE)\b|^\d{3,5} ?[A-Z]|^(?:NO|LOT|UNIT|SUITE|STE|LEVEL|ROUTE|HWY|P ?O BOX) ?[A-Z]? ?\d|\b(?:JALAN|JLN)\b/;
const TOWN = /[A-Z] [A-Z0]{2} ?\d{5}(?: \d{4})?$|\b[A-Z]\d[A-Z] ?\d[A-Z]\d$/;
const STATE = /, ?[A-Z]{2}\.?$/;
const PHONE = /\d{3}[ ).-]+\d{3}[ .-]+\d{4}|^(?:TEL|PHONE|PH|FAX)\b/i;
const BOILERPLATE = loosely(
  /WELCOME|THANK|RECEIPT|INVOICE|\bCOPY\b|REPRINT|DUPLICATE|CUSTOMER|CASHIER|SERVER|MANAGER|\bGUESTS?\b|\bORDER\b/,
  /\b(?:TABLE|CHECK|CHK|TBL|TICKET|DATE|TIME|REG|GST|TAX|QTY|PAID|SALE|PUMP|HOST|YOUR?|OUR|US|WE|WWW|COM)\b|TOTAL/,
  /DINE IN|TAKE OUT|CARRY OUT|^TO GO|SURVEY|FEEDBACK|CHANCE|PLEASE|DESCRIPTION|AMOUNT|^STORE$|^SHOPPING$|HOURS|^THE$/,
);

export function isAddress(text: string): boolean {
  const words = wordsOf(text);
  return STREET.test(words) || TOWN.test(words) || STATE.test(text) || PHONE.test(text);
}

export function isGreeting(text: string): boolean {
  return GREETING.test(text);
}

export function hasLegalForm(name: string): boolean {
  return LEGAL_FORM.test(name);
}

export function namesTrade(name: string): boolean {
  return TRADE.test(wordsOf(name));
}

/** `Family Restaurant`: the second line of a name, not a name. */
export function isOnlyTrade(name: string): boolean {
  return ONLY_TRADE.test(wordsOf(name));
}

/** Digits inside a word are misread letters: `FRISC0`, `Gri11`. */
function withLettersRestored(word: string): string {
  if (!/^[A-Za-z]{2}[A-Za-z01']*$|^[A-Za-z][01]+[A-Za-z']{2,}$/.test(word)) return word;
  const isLower = /[a-z]/.test(word);
  return word.replace(/0/g, isLower ? 'o' : 'O').replace(/1/g, isLower ? 'l' : 'I');
}

/** The business name in a printed line, without greeting, branch number or ornament. */
export function nameIn(text: string): string | undefined {
  const unwrapped = text.replace(GREETING, '').replace(/^#\d+/, '');
  const legal = LEGAL_FORM.exec(unwrapped);
  const name = (legal ? unwrapped.slice(0, legal.index + legal[0].length) : unwrapped)
    .replace(BRANCH_NUMBER, '')
    .replace(/^[^A-Za-z0-9À-ÿ]+|[^A-Za-z0-9À-ÿ.&)]+$/g, '')
    .split(/ +/)
    .map(withLettersRestored)
    .join(' ');
  const letters = name.replace(/[^A-Za-zÀ-ÿ]/g, '').length;
  if (letters < 2 || letters < name.replace(/ /g, '').length * 0.55 || name.length > 60)
    return undefined;
  if (legal) return name;
  const isOther = isAddress(name) || BOILERPLATE.test(wordsOf(name)) || /: |:\d/.test(name);
  return isOther || amountsIn(text).length > 0 || datesIn(name).length > 0 ? undefined : name;
}
