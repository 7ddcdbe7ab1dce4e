import { flatMapWithPauses, runForEach, type Pausable } from '../../utils/pausable';
import type { ListEntry } from '../../model/docTypes';
import { median } from '../../utils/statistics';
import { isAddress, isGreeting, PHONE } from '../businessNames';
import { endsInTrade, isOnlyTrade } from '../businessWords';
import { best, weigh } from '../evidence';
import { findMarks, findWebsites } from '../marks';
import { oneEditApart, toPlainWords } from '../text';
import { type Cell, findCellToLeft, linesBelow, findCellToRight } from './cells';
import { hasLegalEnding, type Mention, findMentions } from './parties';
import { labelWordAt } from './labels';
import { TITLE } from './title';
import { listedValue } from './vendorList';

export interface Vendor {
  /** The list entry's value, or else the name as printed. */
  name?: string;
  marks: string[];
}

interface Finalist {
  mention: Mention;
  /** Every mention of the same company. */
  same: Mention[];
  name: string;
  score: number;
}

const LEAST_SCORE = 2.2;
const SURE_SCORE = 3.5;
const LEAST_LEAD = 0.5;
const MOST_MENTIONS = 80;
const MOST_FINALISTS = 5;
/** How many cells from the top of the page a letterhead may start in. */
const HEAD_CELLS = 12;
const BLOCK_LINES = 5;
const MOST_PHRASES = 4;
const CONTACT = /www\.|@|\.com\b|\b(?:phone|tel|fax)\b/i;

/** Whether two keys are one company's: the same, one the start of the other, or a misread apart. */
function isSameCompany(a: string, b: string): boolean {
  const shorter = Math.min(a.length, b.length);
  return (
    a === b ||
    (shorter >= 5 && (a.startsWith(b) || b.startsWith(a))) ||
    (shorter >= 8 && oneEditApart(a, b))
  );
}

/** The name and the lines that are set close under it. */
function findAddressBlock({ cell, end }: Mention): Cell[] {
  const lines = [end, ...linesBelow(end, BLOCK_LINES)];
  const gap = lines.findIndex((line, at) => {
    const previous = lines[at - 1];
    return (
      previous && line.y - previous.y > (at === 1 ? 1.6 : 1.1) * (line.height + previous.height)
    );
  });
  return [cell, ...lines.slice(1, gap < 0 ? undefined : gap)];
}

/** A footer gives the name, address and phone in one line. */
function runOn(cell: Cell, most: number): string {
  const next = most > 0 ? findCellToRight(cell) : undefined;
  return next && next.left - cell.right < 3 * cell.height
    ? `${cell.text} ${runOn(next, most - 1)}`
    : cell.text;
}

/** A name that follows some other label is that label's value. */
function isLabel(cell: Cell | undefined): boolean {
  if (!cell || /\d/.test(cell.text) || TITLE.test(toPlainWords(cell.text))) return false;
  return cell.text.endsWith(':') || labelWordAt(cell.text) === 0;
}

function isContact(text: string): boolean {
  return PHONE.test(text) || CONTACT.test(text);
}

/** The top of an address or phone that stands under no name, as it does under a logo. */
function namelessLetterheadY(page: readonly Cell[], mentions: readonly Mention[]): number {
  const head = page.slice(0, HEAD_CELLS);
  const named = new Set(
    mentions.filter(({ cell }) => head.includes(cell)).flatMap(findAddressBlock),
  );
  return head.find((cell) => !named.has(cell) && isAddress(cell.text))?.y ?? Infinity;
}

function ownScore(
  mention: Mention,
  usualHeight: number,
  isFirst: boolean,
  letterheadY: number,
): number {
  const { name, cell, party } = mention;
  const [, ...lines] = findAddressBlock(mention).map((line) => runOn(line, MOST_PHRASES));
  const own = runOn(cell, MOST_PHRASES);
  const depth = (cell.y - (cell.page[0]?.y ?? 0)) / usualHeight;
  const isPostal = (text: string): boolean =>
    isAddress(text) || /\d{2,} ?[A-Z][a-z]|\b[A-Z]{2} ?\d{5}\b/.test(text);
  const beside = findCellToRight(cell)?.text.match(/^(?:[a-z ]*:|phone|tel|www).*/i)?.[0] ?? '';
  const hasContact = [own, ...lines, beside].some(isContact);
  return weigh([
    [party === 'seller', 6],
    [party === 'payee', 2.5],
    [isGreeting(own), 3.5],
    [isFirst, 1.5],
    [depth < 6 && !party, 1.5],
    [!party, 1.5 * Math.min(1, Math.max(-0.3, cell.height / usualHeight - 1))],
    [party !== 'payee' && [own.slice(name.length), ...lines.slice(0, 3)].some(isPostal), 1.2],
    [party !== 'payee' && hasContact, 1.5],
    // Below the seller's address, a name with no label and no phone is most often the buyer's.
    [!party && !hasContact && cell.y > letterheadY + 2 * cell.height, -3.5],
    [endsInTrade(name) || hasLegalEnding(name), 1.3],
    [isOnlyTrade(name), -1.5],
    [
      [own, ...lines].every((text) => !/\d/.test(text)) && depth >= 6 && !party && !isGreeting(own),
      -1,
    ],
    [mention.key.length < 4 || /^[a-z]/.test(name), -2],
    [!party && !endsInTrade(name) && isLabel(findCellToLeft(cell)), -2],
  ]);
}

/** Of one company's printings, the fullest name that is not a lockbox's or a branch's. */
function fullestName(top: Mention, same: readonly Mention[]): string {
  const isFuller = ({ name, key }: Mention): boolean =>
    key.startsWith(top.key) && key !== top.key && endsInTrade(name);
  const fuller = endsInTrade(top.name) ? undefined : same.find(isFuller);
  const spellings = same.filter(({ key }) => key === (fuller ?? top).key);
  const spaces = ({ name }: Mention): number => name.split(' ').length;
  return best([fuller ?? top, ...spellings], spaces)?.name ?? top.name;
}

/** The seller. It is named on the first page, or in the small print that ends the last. */
export function* findVendor(
  pages: readonly Cell[][],
  vendors: readonly ListEntry[] = [],
): Pausable<Vendor> {
  const [first = [], ...later] = pages;
  const ends = [first, ...later.slice(-1)];
  const usualHeight = median(first.map(({ height }) => height)) || 1;
  const all = (yield* runForEach(ends, findMentions)).flat();
  const mentions = all.filter((_, at) => at < MOST_MENTIONS || at >= all.length - MOST_MENTIONS);
  const others = mentions.filter(({ party }) => party === 'other');
  const possible = mentions.filter(
    ({ key, party }) =>
      party === 'seller' ||
      !others.some(
        (other) => isSameCompany(key, other.key) && other.key.length >= 0.7 * key.length,
      ),
  );
  const letterheadY = namelessLetterheadY(first, mentions);
  const sites = yield* findWebsites(ends.flat());
  const scored = yield* flatMapWithPauses(possible, (mention) => {
    const { key, cell } = mention;
    const same = possible.filter((other) => isSameCompany(key, other.key));
    const repeats = weigh([
      [same.some((other) => other !== mention && other.cell.page === cell.page), 1],
      [same.some((other) => other !== mention && other.party === 'payee'), 1.5],
      [sites.some((site) => isSameCompany(site, key)), 2],
    ]);
    const isFirst = mention === possible[0] && cell.index < HEAD_CELLS;
    return { mention, same, score: ownScore(mention, usualHeight, isFirst, letterheadY) + repeats };
  });
  const finalists: Finalist[] = [];
  for (const { mention, same, score } of scored
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_FINALISTS)) {
    const name = fullestName(mention, same);
    const listed = yield* listedValue(name, vendors);
    finalists.push({ mention, same, name: listed ?? name, score: score + (listed ? 2 : 0) });
  }
  const top = best(finalists, ({ score }) => score);
  const rival = finalists.find(({ mention }) => !top?.same.includes(mention));
  // A name with little to show for it must be far ahead of any other.
  const lead = LEAST_LEAD + Math.max(0, SURE_SCORE - (top?.score ?? 0));
  const isSure = top && top.score >= LEAST_SCORE && top.score - (rival?.score ?? 0) >= lead;
  // A payee may be a lender that collects for many sellers.
  const blocks = isSure
    ? top.same.filter(({ party }) => party !== 'payee').flatMap(findAddressBlock)
    : [];
  return { name: isSure ? top.name : undefined, marks: yield* findMarks(blocks) };
}
