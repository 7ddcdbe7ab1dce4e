import { findAmounts } from '../amounts';
import { type Clue, weigh } from '../evidence';
import { isAddress, isGreeting, isSlogan, toNameKey, nameInRow } from '../businessNames';
import { endsInTrade, hasLegalForm, isOnlyTrade, namesPlace } from '../businessWords';
import type { Row } from '../rows';

export interface Candidate {
  name: string;
  score: number;
}

/** A name and the header rows that it covers. */
interface HeaderName {
  name: string;
  first: number;
  last: number;
}

export const HEADER_ROWS = 18;
const MOST_NAME_ROWS = 3;
const QUANTITY =
  /\b\d+ ?(?:PLT|EA|PCS?|PK|BX|BAGS?|LBS?|FT|GAL|OZ)\b|\bPUMP\b(?! ?[a-z&])|^W\/|[$%]/i;
const STREET_TYPE = /^(?:PKWY|BLVD|AVE|HWY|ST|RD)\.?$/i;
const OPEN_END = /(?:&|\b(?:and|of|the)|\([^)]*)$/i;
const OPEN_START = /^(?:&|of |\(|[^(]*\)|.*\([^)]*$)/;

/** Whether the row is an item or a subtotal. An offer above the name may have a price, too. */
function isPriced({ text }: Row): boolean {
  if (/sub ?total/i.test(text)) return true;
  return findAmounts(text).length > 0 && /[a-z]/i.test(text) && !/\bwin\b|\boff\b/i.test(text);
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

function findHeaderNames(header: readonly Row[]): HeaderName[] {
  const names: HeaderName[] = [];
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
  return names;
}

function wordingClues(name: string): Clue[] {
  return [
    // `PLT` is also a unit, so it only tips the balance.
    [hasLegalForm(name), /\bPLT\b/i.test(name) ? 2 : 7],
    [QUANTITY.test(name), -4],
    [STREET_TYPE.test(name), -4],
    [endsInTrade(name), 1],
    [isOnlyTrade(name) || name.toUpperCase() === 'THE', -3],
    [toNameKey(name).length < 4 && !name.includes('&'), -1.5],
    [toNameKey(name).length < 3 && !name.includes('&'), -1],
    [name.split(' ').length > 5 && !endsInTrade(name), -1.5],
    [/^[a-z]| [a-z]{4,}$/.test(name), -1],
    [/ (?!and |del |the )[a-z]{3,} [a-z]+ /.test(name) && !endsInTrade(name), -2],
    [isSlogan(name) || /^\(.*\)$/.test(name), -3],
  ];
}

function placeClues({ name, first, last }: HeaderName, header: readonly Row[]): Clue[] {
  const [above, row, below] = [header[first - 1], header[first], header[last + 1]];
  const address = header.findIndex(({ cells }) => cells.some(isAddress));
  const isGreeted =
    isGreeting(row?.text ?? '') || (isGreeting(above?.text ?? '') && !nameInRow(above));
  const startsSentence = / [a-z]+$/.test(name) && /^[a-z]+ /.test(below?.text ?? '');
  return [
    [last + 1 === address, 0.9],
    [address >= 0 && first > address, -3],
    [isGreeted, 1.5],
    [first > 0 && namesPlace(name), -1.5],
    // `General Plumbing Supply` is a whole name when nothing stands above it.
    [first === 0 && isOnlyTrade(name) && name.includes(' '), 3],
    // `Acme Restaurant #12`, below an offer or a survey.
    [/[a-z] ?# ?\d{2,}$/i.test(row?.text ?? '') && endsInTrade(name), 1.5],
    [startsSentence, -2],
  ];
}

/** The names above the items. High and large ones start ahead. */
export function headerCandidates(rows: readonly Row[]): Candidate[] {
  const top = rows.slice(0, HEADER_ROWS);
  const firstPrice = top.findIndex(isPriced);
  const header = firstPrice >= 0 ? top.slice(0, firstPrice) : top;
  const candidates = findHeaderNames(header).map((found, order) => {
    const size = Math.min(header[found.first]?.size ?? 1, 2);
    const prominence = (order === 0 ? 2.4 : 1.3) - 0.1 * found.first + 0.7 * size;
    const clues = [...wordingClues(found.name), ...placeClues(found, header)];
    return { name: found.name, score: prominence + weigh(clues) };
  });
  // A logo gives a piece of the name, and the plain line below it the whole.
  return candidates.map(({ name, score }, at) => {
    const fuller = candidates
      .slice(at + 1, at + 3)
      .find((next) => next.score > 2 && toNameKey(next.name).includes(toNameKey(name)));
    return { name, score: fuller ? Math.min(score, fuller.score - 1.5) : score };
  });
}
