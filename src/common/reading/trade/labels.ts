import { flatMapWithPauses, type Pausable } from '../../utils/pausable';
import { best } from '../evidence';
import { loosely, toPlainWords } from '../text';
import {
  above,
  below,
  type Cell,
  findCellToLeft,
  findCellToRight,
  findRowMates,
  sharedWidth,
  sliceCell,
} from './cells';
import { TITLE } from './title';

/**
 * A label is matched on capitals, digits, `#` and `:` alone, so lost spaces and dots do not matter.
 * The colon keeps it from running on into its value, as `PO NO` would in `PO: NORTH-12`.
 */
export interface LabelRule {
  pattern: RegExp;
  weight: number;
  /** Where a vague label is this field's. */
  holdsAt?: (cell: Cell) => boolean;
}

export interface Labelled<T> {
  value: T;
  weight: number;
  label: Cell;
  place: Place;
}

export type Place = 'inline' | 'beside' | 'below';

export interface FieldRules<T> {
  /** The first rule that matches a stretch of text takes it. */
  labels: readonly LabelRule[];
  /** Words before a label that give it to something else, as in `Original invoice`. */
  notAfter: RegExp;
  parse(text: string, place: Place): T | undefined;
}

const NUMBER_WORDS = '(?:(?:NUMBER|NUM|NBR|N[O0]|NR|ID)#?|#)';
const LABEL_END = loosely(/(?:NUMBER|\bNO|DATE|TERMS|VIA|\bID|\bBY|PAGE|\bREP|SALESPERSON)$/);
const LABEL_WORDS = loosely(
  /\b(?:INVOICE|CUSTOMER|ACCOUNT|DATE|TERMS|SALES(?:PERSON|MAN| REP| ORDER)|ORDER(?:ED)?\b|TICKET|SHIP(?:PED|PING|MENT| VIA| TO|\b)|DELIVER|PROJECT|RELEASE|CONTRACT\b)/,
  /\b(?:DESCRIPTION|QUANTITY|AMOUNT|TOTAL|NUMBER|REFERENCE|WRITER|BUYER|CARRIER|HAULER|BRANCH|STATION|CASHIER|DRIVER|TRUCK|WAREHOUSE|REQUISITION|PAYMENT|PERIOD|RECEIVED|ADVERTISER|LOCATION|TRACKING|PRODUCT|MATERIAL\b)/,
  /\b(?:CUST|ACCT|JOB|DUE|PAGE|QTY|ITEM|REP|REF|VIA|F O B|TIME|UNIT|PRICE|CLERK|PHONE|(?:BILL|SOLD) TO|P O|NO)\b/,
);
const ITEM_HEADING = loosely(/DESCRIPTION|QUANTITY|\bQTY|PRICE|\bRATE\b|HOURS/);
const SECOND_LINE = new RegExp(`^(?:ORDER ?)?${NUMBER_WORDS}?\\.?:?$`, 'i');

/** In `pattern`, `(NO)` stands for any way to write "number". */
export function label(weight: number, pattern: RegExp, holdsAt?: LabelRule['holdsAt']): LabelRule {
  const withNumber = new RegExp(pattern.source.replace(/\(NO\)/g, NUMBER_WORDS));
  return { weight, pattern: new RegExp(loosely(withNumber).source, 'g'), holdsAt };
}

/** Where the first word of any form's label stands in the text, or -1. */
export function labelWordAt(text: string): number {
  const words = text.toUpperCase().replace(/[^A-Z0-9]/g, ' ');
  return words.search(LABEL_WORDS);
}

/** Whether the cell is a label with no value in it. */
export function isHeading({ text }: Pick<Cell, 'text'> = { text: '' }): boolean {
  const isLabel = text.endsWith(':') || labelWordAt(text) >= 0;
  return isLabel && !/\d/.test(text) && !TITLE.test(toPlainWords(text));
}

/** Whether the cell is the value of a label on its left. */
export function followsLabel(cell: Cell): boolean {
  const left = findCellToLeft(cell);
  return !!left && cell.left - left.right < 12 * left.height && isHeading(left);
}

/** The word close above a heading that is set in two lines, as `Due` is above `Date`. */
export function findWordAbove(cell: Cell): string {
  const { text = '', y = 0 } = above(cell) ?? {};
  return /^[a-z.]+$/i.test(text) && cell.y - y < 1.4 * cell.height ? text : '';
}

/** Whether the cell heads a column of the table of items. */
export function headsItems(cell: Cell): boolean {
  return findRowMates(cell).some(
    ({ text }) => text.length < 40 && !/\d/.test(text) && ITEM_HEADING.test(toPlainWords(text)),
  );
}

/** The value under a heading. A number need not touch the heading's column if it is in no other's. */
function cellUnder(heading: Cell): Cell | undefined {
  const next = below(heading);
  if (next && SECOND_LINE.test(next.text)) return below(next);
  const slack = 3 * heading.height;
  const wider = below({ ...heading, left: heading.left - slack, right: heading.right + 2 * slack });
  if (!wider || !/\d/.test(wider.text) || (next && next.y < wider.y + wider.height)) return next;
  const nearest = best([...findRowMates(heading), heading], (one) => sharedWidth(one, wider));
  return nearest === heading ? wider : next;
}

/** Engines run the values of narrow columns together. Each word belongs to its nearest heading. */
function textUnder(heading: Cell, sharesCell: boolean): string {
  const cell = cellUnder(heading);
  if (!cell) return '';
  const rivals = findRowMates(heading).filter((other) => sharedWidth(other, cell) > 0);
  return Array.from(cell.text.matchAll(/\S+/g))
    .map(({ 0: word, index }) => sliceCell(cell, index, index + word.length))
    .filter((word) => !sharesCell || sharedWidth(word, heading) > (word.right - word.left) / 3)
    .filter((word) => best([heading, ...rivals], (one) => sharedWidth(one, word)) === heading)
    .map((word) => word.text)
    .join(' ');
}

/** The texts that may be the value of the label from `start` to `end`, likeliest first. */
function findValueTexts(cell: Cell, start: number, end: number): [string, Place][] {
  // A label may name a second thing, as in `PO / Job name`.
  const rest = cell.text
    .slice(end)
    .replace(/^[ .#]*\/ ?[a-z][a-z .]*#?(?=:|$|\d)|^ ?\/$/i, '')
    .replace(/^[\s.:#=)_°º-]+/, '');
  if (rest && (labelWordAt(rest) !== 0 || /\d/.test(cell.text))) return [[rest, 'inline']];
  const sharesCell = !!rest || LABEL_END.test(toPlainWords(cell.text.slice(0, start)));
  const under = textUnder(sharesCell ? sliceCell(cell, start, end) : cell, sharesCell);
  const next = rest ? undefined : findCellToRight(cell);
  const beside = next && /^[:#]$/.test(next.text) ? findCellToRight(next) : next;
  // In a list of labels, the words below one are the next.
  const isListed = cell.text.endsWith(':') || /^:/.test(next?.text ?? '');
  const lower: [string, Place] = [isListed && !/\d/.test(under) ? '' : under, 'below'];
  if (!beside) return [lower];
  const level: [string, Place] = [beside.text, 'beside'];
  const isBelowLikelier = /\d/.test(under) && !/\d/.test(beside.text);
  return isBelowLikelier ? [lower, level] : [level, lower];
}

/** Every value that stands after, beside or below one of a field's labels. */
export function findLabelledValues<T>(
  cells: readonly Cell[],
  { labels, notAfter, parse }: FieldRules<T>,
): Pausable<Labelled<T>[]> {
  function readValue(cell: Cell, start: number, end: number, weight: number): Labelled<T>[] {
    const before = cell.text.slice(0, start);
    // `ORDER NO. DATE` is two headings, where `Order No./Date` is one.
    const qualifier = before.replace(/^.*(?:[\d·•|]|(?:no\.?|number|#) +$)/i, '');
    // In `PO NORTH-12` and `NOV 30`, the `NO` is part of the value.
    const endsInValue = /^ (?:(?:NO|NR|ID)[A-Z]{2}|NOV)/.test(` ${cell.text}`.slice(end - 2));
    if (endsInValue || notAfter.test(toPlainWords(qualifier))) return [];
    const isInSentence = /[a-z][ .']*$/i.test(before) && !LABEL_END.test(toPlainWords(before));
    for (const [text, place] of findValueTexts(cell, start, end)) {
      if (place === 'below' && !before && notAfter.test(findWordAbove(cell).toUpperCase())) break;
      const value = text ? parse(text.replace(/^[\s.:#]+/, ''), place) : undefined;
      if (value === undefined || (isInSentence && start > 24 && place !== 'inline')) continue;
      return [{ value, place, label: cell, weight: isInSentence ? weight - 2 : weight }];
    }
    return [];
  }

  return flatMapWithPauses(cells, (cell) => {
    const letters = cell.text.replace(/[^a-z0-9#:]/gi, '').toUpperCase();
    if (labels.every(({ pattern }) => letters.search(pattern) < 0)) return [];
    const places = Array.from(cell.text.matchAll(/[a-z0-9#:]/gi), ({ index }) => index);
    const taken: boolean[] = places.map(() => false);
    return labels.flatMap(({ pattern, weight, holdsAt }) =>
      Array.from(letters.matchAll(pattern)).flatMap(({ 0: match, index }) => {
        const last = index + match.length - 1;
        if (taken[index] || taken[last] || holdsAt?.(cell) === false) return [];
        taken.fill(true, index, last + 1);
        return readValue(cell, places[index] ?? 0, (places[last] ?? 0) + 1, weight);
      }),
    );
  });
}
