import { flatMapWithPauses, type Pausable } from '../../utils/pausable';
import { best } from '../evidence';
import { loosely, toPlainWords } from '../text';
import {
  above,
  around,
  below,
  type Cell,
  isLevel,
  sliceCell,
  findCellToRight,
  sharedWidth,
} from './cells';

/**
 * A label is matched on capitals, digits, `#` and `:` alone, so lost spaces and dots do not matter.
 * The colon keeps it from running on into its value, as `PO NO` would in `PO: NORTH-12`.
 */
export interface LabelRule {
  pattern: RegExp;
  weight: number;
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
  /\b(?:DESCRIPTION|QUANTITY|AMOUNT|TOTAL|NUMBER|REFERENCE|WRITER|BUYER|CARRIER|HAULER|BRANCH|STATION|CASHIER|DRIVER|TRUCK|WAREHOUSE|REQUISITION|PAYMENT|LOCATION|TRACKING|PRODUCT|MATERIAL\b)/,
  /\b(?:CUST|ACCT|JOB|DUE|PAGE|QTY|ITEM|REP|REF|VIA|F O B|TIME|UNIT|PRICE|CLERK|PHONE|(?:BILL|SOLD) TO|P O|NO)\b/,
);
const ITEM_HEADING = loosely(/DESCRIPTION|QUANTITY|\bQTY|PRICE|\bRATE\b|HOURS/);
const SECOND_LINE = new RegExp(`^(?:ORDER ?)?${NUMBER_WORDS}?\\.?:?$`, 'i');

/** In `pattern`, `(NO)` stands for any way to write "number". */
export function label(weight: number, ...patterns: RegExp[]): LabelRule {
  const withNumber = patterns.map(
    ({ source }) => new RegExp(source.replace(/\(NO\)/g, NUMBER_WORDS)),
  );
  return { weight, pattern: new RegExp(loosely(...withNumber).source, 'g') };
}

/** Where the first word of any form's label stands in the text, or -1. */
export function labelWordAt(text: string): number {
  return text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, ' ')
    .search(LABEL_WORDS);
}

/** Whether the cell heads a column of the table of items. */
export function headsItems(cell: Cell): boolean {
  return around(cell).some(
    (other) =>
      isLevel(cell, other) &&
      other.text.length < 40 &&
      ITEM_HEADING.test(toPlainWords(other.text)) &&
      !/\d/.test(other.text),
  );
}

/** The value under a heading. A number need not touch the heading's column if it is in no other's. */
function cellUnder(heading: Cell): Cell | undefined {
  const next = below(heading);
  if (next && SECOND_LINE.test(next.text)) return below(next);
  const slack = 3 * heading.height;
  const wider = below({ ...heading, left: heading.left - slack, right: heading.right + 2 * slack });
  if (!wider || !/\d/.test(wider.text) || (next && next.y < wider.y + wider.height)) return next;
  const rivals = around(heading).filter((other) => isLevel(heading, other));
  const distance = (cell: Cell): number => -sharedWidth(cell, wider);
  return rivals.every((other) => distance(other) > distance(heading)) ? wider : next;
}

/** Engines run the values of narrow columns together. Each word belongs to its nearest heading. */
function textUnder(heading: Cell, sharesCell: boolean): string | undefined {
  const cell = cellUnder(heading);
  if (!cell) return undefined;
  const rivals = around(heading).filter(
    (other) => isLevel(heading, other) && sharedWidth(other, cell) > 0,
  );
  if (rivals.length === 0 && !sharesCell) return cell.text;
  return Array.from(cell.text.matchAll(/\S+/g), ({ 0: word, index }) =>
    sliceCell(cell, index, index + word.length),
  )
    .filter((word) => !sharesCell || sharedWidth(word, heading) > (word.right - word.left) / 3)
    .filter((word) => best([heading, ...rivals], (one) => sharedWidth(one, word)) === heading)
    .map((word) => word.text)
    .join(' ');
}

/** `ORDER NO. DATE` is two headings, where `Order No./Date` is one. */
function isHeadingOfItsOwn(before: string): boolean {
  return /(?:no\.?|number|#) +$/i.test(before);
}

/** In `PO NORTH-12`, the `NO` is part of the value. */
function endsInsideValue(text: string, end: number): boolean {
  return / (?:NO|NR|ID)$/.test(text.slice(0, end)) && /^[A-Z]{2}/.test(text.slice(end));
}

function isLabelOfList(cell: Cell | undefined): boolean {
  return !!cell && /^:/.test(findCellToRight(cell)?.text ?? '');
}

function findLabelledValue<T>(
  cell: Cell,
  start: number,
  end: number,
  { parse }: FieldRules<T>,
): [T, Place] | undefined {
  // A label may name a second thing, as in `PO / Job name`.
  const rest = cell.text
    .slice(end)
    .replace(/^[ .#]*\/ ?[a-z][a-z .]*#?(?=:|$|\d)|^ ?\/$/i, '')
    .replace(/^[\s.:#=)_°º-]+/, '');
  const read = (text: string | undefined, place: Place): [T, Place] | undefined => {
    const value = text ? parse(text.replace(/^[\s.:#]+/, ''), place) : undefined;
    return value === undefined ? undefined : [value, place];
  };
  const isHeadingRow = labelWordAt(rest) === 0 && !/\d/.test(cell.text);
  if (rest && !isHeadingRow) return read(rest, 'inline');
  const [next] = rest ? [] : [findCellToRight(cell)];
  const beside = next && /^[:#]$/.test(next.text) ? findCellToRight(next) : next;
  const sharesCell = isHeadingRow || LABEL_END.test(toPlainWords(cell.text.slice(0, start)));
  const textBelow = textUnder(sharesCell ? sliceCell(cell, start, end) : cell, sharesCell);
  const under = read(textBelow, 'below');
  const isFar = beside && -sharedWidth(cell, beside) > 12 * cell.height;
  // What has a heading of its own is not this label's value.
  const heading = beside && above(beside);
  const isTaken =
    heading &&
    under &&
    labelWordAt(heading.text) === 0 &&
    !/\d/.test(heading.text) &&
    heading.height < 1.3 * cell.height;
  const level = read(beside?.text, 'beside');
  // In a list of labels, the next label stands below, and words beside it are a value.
  const isWordy = !/\d/.test(beside?.text ?? '') && /\d/.test(textBelow ?? '');
  if (under && (isWordy || (/\d/.test(textBelow ?? '') && (isFar || isTaken)))) return under;
  const isListed = beside !== next || /:$/.test(cell.text) || isLabelOfList(cellUnder(cell));
  return level && !(isFar && under)
    ? level
    : isListed && !/\d/.test(textBelow ?? '')
      ? undefined
      : under;
}

/** Every value that stands after, beside or below one of a field's labels. */
export function findLabelledValues<T>(
  cells: readonly Cell[],
  rules: FieldRules<T>,
): Pausable<Labelled<T>[]> {
  return flatMapWithPauses(cells, (cell) => {
    const letters = cell.text.replace(/[^a-z0-9#:]/gi, '').toUpperCase();
    if (rules.labels.every(({ pattern }) => letters.search(pattern) < 0)) return [];
    const kept = Array.from(cell.text.matchAll(/[a-z0-9#:]/gi));
    const taken = new Set<number>();
    return rules.labels.flatMap(({ pattern, weight }) =>
      Array.from(letters.matchAll(pattern)).flatMap(({ 0: match, index }) => {
        if (taken.has(index) || taken.has(index + match.length - 1)) return [];
        for (let at = 0; at < match.length; at++) taken.add(index + at);
        const [start, end] = [
          kept[index]?.index ?? 0,
          (kept[index + match.length - 1]?.index ?? 0) + 1,
        ];
        const before = cell.text.slice(0, start);
        if (endsInsideValue(cell.text, end)) return [];
        if (
          rules.notAfter.test(toPlainWords(before.replace(/^.*[\d·•|]/, ''))) &&
          !isHeadingOfItsOwn(before)
        )
          return [];
        const isInSentence = /[a-z][ .']*$/i.test(before) && !LABEL_END.test(toPlainWords(before));
        const [value, place] = findLabelledValue(cell, start, end, rules) ?? [];
        if (
          value === undefined ||
          !place ||
          (isInSentence && before.length > 24 && place !== 'inline')
        )
          return [];
        return [{ value, place, label: cell, weight: isInSentence ? weight - 2 : weight }];
      }),
    );
  });
}
