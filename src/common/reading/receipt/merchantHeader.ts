import { hasAmount } from '../amounts';
import { isAddress, isGreeting, isSlogan, toNameKey, nameInRow } from '../businessNames';
import { endsInTrade, hasLegalForm, isOnlyTrade } from '../businessWords';
import type { Row } from '../rows';
import type { Clues } from './chances';
import type { PrintedName } from './merchantSpelling';

const HEADER_ROWS = 18;
const MOST_NAME_ROWS = 3;
const QUANTITY =
  /\b\d+ ?(?:PLT|EA|PCS?|PK|BX|BAGS?|LBS?|FT|GAL|OZ)\b|\bPUMP\b(?! ?[a-z&])|^W\/|[$%]|^(?:PKWY|BLVD|AVE|HWY|ST|RD|THE)\.?$/i;
const PLACE = /\b(?:MALL|PLAZA|SQUARE|AIRPORT|TERMINAL|TOWER|FLOOR|LEVEL|SHOPPING)\b/i;
const DETAILS = /\b(?:server|table|tbl|guests|cashier|pump)\b/i;
const OPEN_END = /(?:&|\b(?:and|of|the)|\([^)]*)$/i;
const OPEN_START = /^(?:&|of |\(|[^(]*\)|.*\([^)]*$)/;

/** Whether the row is an item or a subtotal. An offer above the name may have a price, too. */
function isPriced({ text }: Row): boolean {
  if (/sub ?total/i.test(text)) return true;
  return hasAmount(text) && /[a-z]/i.test(text) && !/\bwin\b|\boff\b/i.test(text);
}

/** The rows above the items. */
export function findHeader(rows: readonly Row[]): readonly Row[] {
  const firstPrice = rows.slice(0, HEADER_ROWS).findIndex(isPriced);
  return rows.slice(0, firstPrice < 0 ? HEADER_ROWS : firstPrice);
}

/** How many rows of the header come up to the sale's details, among which a name is a person's. */
export function countHeadingRows(header: readonly Row[]): number {
  return header.findIndex(({ text }) => DETAILS.test(text)) + 1 || header.length;
}

/** Whether a name that starts in print of this size runs on into `row`, which reads `next`. */
function continues(name: string, size: number, next: string, row: Row): boolean {
  if (hasLegalForm(name) || toNameKey(next).includes(toNameKey(name))) return false;
  if (OPEN_END.test(name) || OPEN_START.test(next)) return true;
  if (/\d{3}$/.test(row.text)) return false;
  const areSingleWords = !name.includes(' ') && !next.includes(' ');
  const isSamePrint = Math.abs(Math.log(size / row.size)) < 0.2;
  return isOnlyTrade(next) || (isSamePrint && areSingleWords);
}

export function describeWording(name: string): Clues {
  return {
    legalForm: hasLegalForm(name),
    endsInTrade: endsInTrade(name),
    onlyTrade: isOnlyTrade(name),
    notAName: QUANTITY.test(name) || isSlogan(name) || /^\(.*\)$/.test(name),
    short: name.includes('&') ? 0 : Math.max(0, 5 - toNameKey(name).length) / 2,
    lowerCase: /^[a-z]| [a-z]{4,}$/.test(name),
    oddCharacters: /[a-z]\d|\d[a-z]{3}|[^\w '&+.,()À-ÿ-]|[^aeiouy\W\d]{5}/i.test(name),
  };
}

/** The names in the header, each with what its place says for it. */
export function findHeaderNames(header: readonly Row[]): PrintedName[] {
  const names: { name: string; first: number; last: number }[] = [];
  header.forEach((row, at) => {
    const name = nameInRow(row);
    if (!name) return;
    const open = names[names.length - 1];
    const canGrow = open?.last === at - 1 && at - open.first < MOST_NAME_ROWS;
    if (canGrow && continues(open.name, header[open.first]?.size ?? 1, name, row)) {
      Object.assign(open, { name: `${open.name} ${name}`, last: at });
    } else {
      names.push({ name, first: at, last: at });
    }
  });
  const address = header.findIndex(({ cells }) => cells.some(isAddress));
  return names.map(({ name, first, last }, order) => {
    const [above, row] = [header[first - 1], header[first]];
    const clues = {
      inHeader: true,
      firstName: order === 0,
      depth: Math.log(1 + first),
      aboveAddress: last + 1 === address,
      belowAddress: address >= 0 && first > address,
      greeted: isGreeting(row?.text ?? '') || (isGreeting(above?.text ?? '') && !nameInRow(above)),
      place: first > 0 && PLACE.test(name),
      belowDetails: last + 1 !== address && first >= countHeadingRows(header),
      // `General Plumbing Supply` is a whole name when nothing stands above it.
      tradeOnTop: first === 0 && isOnlyTrade(name) && name.includes(' '),
      repeatsLogo: order > 0 && toNameKey(name).includes(toNameKey(names[0]!.name)),
    };
    return { name, rows: header.slice(first, last + 1), clues };
  });
}
