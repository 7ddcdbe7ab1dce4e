import { flatMapWithPauses, runForEach, type Pausable } from '../../utils/pausable';
import type { ListEntry } from '../../model/docTypes';
import { isAddress, isGreeting, PHONE, toNameKey } from '../businessNames';
import { isOnlyTrade } from '../businessWords';
import { best, LEAST_CONFIDENCE, weigh } from '../evidence';
import { findMarks } from '../marks';
import { findDates } from '../printedDates';
import { above, type Cell, findCellToRight, findLinesBelow } from './cells';
import { companyKey, endsAsCompany, hasLegalEnding, isSameCompany } from './companyNames';
import { findMentions, LOGO_SIZE, type Mention, type Party } from './parties';
import { listedValue } from './vendorList';

const LEAST_SCORE = 3.2;
const LEAST_LEAD = 0.5;
/** A logo's letters are misread more often than the engine thinks. */
const LEAST_LOGO_CONFIDENCE = 0.85;
const MOST_MENTIONS = 80;
const MOST_FINALISTS = 5;
/** How many cells from the top of the page a letterhead may start in. */
const HEAD_CELLS = 12;
const FOOT_CELLS = 10;
/** In lines of usual print from the top. */
const [HEAD_DEPTH, FOOT_DEPTH] = [6, 20];
const CONTACT = /www\.|@|\.com\b|\b(?:phone|tel|fax|telephone)\b/i;
const DOMAIN = /(?:www\.|@|\b(?=[a-z\d-]+\.com\b))([a-z\d-]{4,})\./i;
const ADDRESSEE =
  /^(?:att(?:n|ention)?\b(?!.*receivable)|Mrs?\b|Ms\b|Dr\.|A\/P\b)|accounts ?payable/i;

/** A footer gives the name, address and phone in one line. */
function readLine(cell: Cell, most = 4): string {
  const next = most > 0 ? findCellToRight(cell) : undefined;
  const isClose = next && next.left - cell.right < 3 * cell.height;
  return isClose ? `${cell.text} ${readLine(next, most - 1)}` : cell.text;
}

/** The buyer's address comes after the seller's or the date, or is the only one under a title. */
function standsAsAddressee({ page, y, height }: Cell): boolean {
  const higher = page.slice(0, HEAD_CELLS).filter((other) => other.y < y - 1.5 * height);
  if (higher.some(({ text }) => isAddress(text) || findDates(text).length > 0)) return true;
  const isTitled = higher.some(({ text }) => /^invoice$/i.test(text));
  return isTitled && page.filter(({ text }) => /[a-z.,] \d{5}\b/i.test(text)).length === 1;
}

/** Under a name stand its motto, branch and town, but under a brand or a person stands the company. */
function isSubordinate({ name, cell }: Mention, upper: Mention): boolean {
  if (!upper.lines.includes(cell)) return false;
  const isSmaller = upper.cell.size > 1.15 * cell.size && !hasLegalEnding(name);
  return isSmaller || !endsAsCompany(name) || endsAsCompany(upper.name);
}

/** Of a PDF, the engine reads only the logo, and often in part. It has no doubt of the file's text. */
function isLogoFragment(logo: Mention, { name, key, confidence, lines, party }: Mention): boolean {
  if (logo.confidence === 1 || confidence < 1 || party === 'buyer' || party === 'other')
    return false;
  const isWhole = key.length > logo.key.length && key.includes(logo.key);
  return isWhole && (endsAsCompany(name) || lines.some(({ text }) => isAddress(text)));
}

/** What speaks for a name as the seller's, in the name itself and in the lines around it. */
function weighMention(mention: Mention, mentions: readonly Mention[]): number {
  const { name, key, cell, party } = mention;
  const [own = '', ...lines] = [cell, ...mention.lines].map((line) => readLine(line));
  const hasContact = [own, ...lines].some((text) => PHONE.test(text) || CONTACT.test(text));
  const hasAddress = [own.slice(name.length), ...lines].some(isAddress);
  const isCompany = endsAsCompany(name);
  const wording = weigh([
    [isCompany || /university|college|^city of/i.test(name), 1.6],
    [isOnlyTrade(name), -4],
    [key.length < (party ? 3 : 4) || /(?:^| )[a-z]{4}|^Department of/.test(name), -2.5],
  ]);
  // `From` also names a memo's author and a courier's first stop.
  const isSeller = party === 'seller' || (party === 'sender' && (hasAddress || isCompany));
  if (party) return wording + (isSeller ? 7 : party === 'payee' ? 4 : 2);

  const top = cell.page.find(({ text }) => text.length > 3)?.y ?? 0;
  const depth = ((cell.y - top) / cell.height) * cell.size;
  const first = mentions.find((other) => !other.party && other.key.length > 3);
  const isInFooter = depth > FOOT_DEPTH && cell.page.length - cell.index <= FOOT_CELLS;
  const knowsBuyer = mentions.some((other) => other.party === 'buyer');
  const isAddressed = [above(cell), ...findLinesBelow(cell, 4, 0.75)].some((line) =>
    ADDRESSEE.test(line?.text ?? ''),
  );
  return (
    wording +
    weigh([
      [isGreeting(own), 3.5],
      [mention === first && cell.index < HEAD_CELLS, 1.5],
      [cell.page === mentions[0]?.cell.page && depth < HEAD_DEPTH, 1.5],
      [true, 1.5 * Math.min(1, Math.max(-0.3, cell.size - 1))],
      [hasAddress, knowsBuyer ? 2 : 1.2],
      [hasContact, 1.5],
      [isInFooter && hasAddress, 0.8],
      [hasAddress && !hasContact && !knowsBuyer && !isInFooter && standsAsAddressee(cell), -3.5],
      [isAddressed, -5],
      [mentions.some((other) => isSubordinate(mention, other)), -1.5],
    ])
  );
}

/** Of one company's printings, the one that is read most surely and is not cut short. */
function chooseSpelling(top: Mention, same: readonly Mention[]): Mention {
  const isWhole = ({ name, key, cell }: Mention): boolean =>
    (endsAsCompany(name) && !endsAsCompany(top.name)) ||
    (top.party === 'payee' && cell.index < HEAD_CELLS) ||
    key === companyKey(top.cell.text);
  const rate = (one: Mention): number =>
    weigh([
      [one.key === top.key, 0.2],
      [Math.abs(one.key.length - top.key.length) > 1, -3],
      [one.key.length > top.key.length && isWhole(one), 4],
      [true, one.confidence * 1.5 + one.name.split(' ').length / 4],
    ]);
  return best([top, ...same], rate) ?? top;
}

/**
 * The seller's entry in the list, or else its name as printed. It is named on the first page, or in
 * the small print that ends the last.
 */
export function* findVendor(
  pages: readonly Cell[][],
  vendors: readonly ListEntry[] = [],
): Pausable<{ name?: string; marks: string[] }> {
  const ends = [...pages.slice(0, 1), ...pages.slice(1).slice(-1)];
  const all = (yield* runForEach(ends, findMentions)).flat();
  const mentions = all
    .filter((_, at) => at < MOST_MENTIONS || at >= all.length - MOST_MENTIONS)
    .filter((mention, _, others) => !others.some((other) => isLogoFragment(mention, other)));
  const print = yield* flatMapWithPauses(ends.flat(), (cell) => ({
    cell,
    key: companyKey(cell.text),
    site: toNameKey(DOMAIN.exec(cell.text)?.[1] ?? ''),
  }));
  const scored = yield* flatMapWithPauses(mentions, (mention) => {
    const { name, key, cell, party } = mention;
    if (party === 'buyer' || party === 'other') return [];
    const same = mentions.filter((other) => isSameCompany(key, other.key));
    const isNamed = (as: Party): boolean =>
      same.some((it) => it !== mention && it.party === as && it.key.length >= 0.7 * key.length);
    const repeats = print.filter(
      (it) => it.cell !== cell && key.length > 3 && it.key.includes(key),
    );
    const keys = [key, toNameKey(name)];
    const support = weigh([
      [repeats.some((it) => it.cell.page === cell.page), 1],
      [print.some(({ site }) => site && keys.some((one) => isSameCompany(site, one))), 2],
      [isNamed('payee'), 1.5],
      [isNamed('buyer') && party !== 'seller', -Infinity],
    ]);
    const score = weighMention(mention, mentions) + support;
    return { mention, same, score, isRepeated: repeats.length > 0 };
  });
  const leaders = scored.sort((a, b) => b.score - a.score).slice(0, MOST_FINALISTS);
  const finalists = yield* runForEach(leaders, function* (leader) {
    const spelling = chooseSpelling(leader.mention, leader.same);
    const listed = yield* listedValue(spelling.name, vendors);
    const least = spelling.cell.size > LOGO_SIZE ? LEAST_LOGO_CONFIDENCE : LEAST_CONFIDENCE;
    const isLegible = leader.isRepeated || spelling.confidence >= least;
    const name = listed ?? (isLegible ? spelling.name : undefined);
    return { ...leader, name, score: leader.score + (listed ? 2 : isLegible ? 0 : -1.5) };
  });
  const top = best(finalists, ({ score }) => score);
  if (!top || top.score < LEAST_SCORE) return { marks: [] };
  // A payee, or another line of the same letterhead, is at worst the seller's parent or brand.
  const isRival = ({ mention, score }: typeof top): boolean =>
    score > top.score - LEAST_LEAD &&
    !top.same.includes(mention) &&
    !mention.lines.includes(top.mention.cell) &&
    ![mention, top.mention].some(({ party }) => party === 'payee');
  if (finalists.some(isRival)) return { marks: [] };
  // A payee may be a lender that collects for many sellers.
  const own = top.same.filter(({ party }) => !party || party === 'seller' || party === 'sender');
  const marks = yield* findMarks(own.flatMap(({ cell, lines }) => [cell, ...lines]));
  return { name: top.name, marks };
}
