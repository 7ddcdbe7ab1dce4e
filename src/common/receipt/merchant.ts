import { amountsIn } from './amounts';
import { best, sum } from './evidence';
import { isAddress, isGreeting, nameIn } from './merchantNames';
import { hasLegalForm, isOnlyTrade, namesPlace, namesTrade } from './merchantWords';
import type { Row } from './rows';
import { wordsOf } from './text';

interface Candidate {
  name: string;
  score: number;
}

type Clue = readonly [holds: boolean, weight: number];

const HEADER_ROWS = 18;
const LEAST_SCORE = 1;
const MOST_MENTIONS = 3;
const WEB_ADDRESS = /([a-z][a-z0-9-]{2,30}) ?\. ?(?:com|net|ca|co)\b/gi;
const OTHERS_SITE =
  /FACEBOOK|INSTAGRAM|TWITTER|YELP|GOOGLE|MAIL|YAHOO|TOASTTAB|SQUAREUP|CLOVER|REWARDS|SURVEY|FEEDBACK/;
// A slogan: lower-case words after the first, or a full stop after a whole word.
const SENTENCE =
  /^[A-Za-z][a-z]* (?:[a-z]+ )+[a-z]{3,}$| (?!Corp|Bros|Intl)(?:[A-Z]?[a-z]{4,}|[a-z]{2,}|It)\.(?: |$)/;

const OPEN_END = /(?:&|\b(?:and|of|the)|\([^)]*)$/i;
const OPEN_START = /^(?:&|of |\(|[^(]*\)|.*\([^)]*$)/;

function keyOf(text: string): string {
  return wordsOf(text).replace(/^THE /, '').replace(/ /g, '');
}

function weigh(clues: readonly Clue[]): number {
  return sum(clues.map(([holds, weight]) => (holds ? weight : 0)));
}

function nameInRow(row: Row | undefined): string | undefined {
  return row?.cells.map(nameIn).find(Boolean);
}

/** Whether a name runs on from one row into the next. */
function continues(name: string, next: string, sizeRatio: number): boolean {
  if (hasLegalForm(name) || keyOf(next).includes(keyOf(name))) return false;
  if (OPEN_END.test(name) || OPEN_START.test(next) || isOnlyTrade(next)) return true;
  const areSingleWords = !name.includes(' ') && !next.includes(' ');
  return areSingleWords && Math.abs(Math.log(sizeRatio)) < 0.2;
}

/** The items start here. An offer above the name may have a price, too. */
function isPriced({ text }: Row): boolean {
  if (/sub ?total/i.test(text)) return true;
  return amountsIn(text).length > 0 && /[a-z]/i.test(text) && !/\bwin\b|\boff\b/i.test(text);
}

function headerCandidates(rows: readonly Row[]): Candidate[] {
  const top = rows.slice(0, HEADER_ROWS);
  const firstPrice = top.findIndex(isPriced);
  const header = firstPrice >= 0 ? top.slice(0, firstPrice) : top;
  const names = header.map(nameInRow);
  const address = header.findIndex((row) => row.cells.some(isAddress));
  const candidates: Candidate[] = [];
  for (let at = 0; at < header.length; at++) {
    const [start, row] = [at, header[at]];
    let name = names[at];
    if (!name || !row) continue;
    for (let next = names[at + 1]; next && at < start + 2; next = names[at + 1]) {
      if (!continues(name, next, row.size / (header[at + 1]?.size ?? 1))) break;
      name = `${name} ${next}`;
      at++;
    }
    const isGreeted =
      isGreeting(row.text) || (isGreeting(header[start - 1]?.text ?? '') && !names[start - 1]);
    const score = weigh([
      [true, 2 - 0.1 * start + 0.7 * Math.min(row.size - 1, 1)],
      [candidates.length === 0, 1],
      [at + 1 === address, 1],
      [address >= 0 && start > address, -3],
      [isGreeted, 1.5],
      [hasLegalForm(name), 7],
      [namesTrade(name), 1],
      [namesPlace(name), -1.5],
      [isOnlyTrade(name) || name.toUpperCase() === 'THE', -3],
      [keyOf(name).length < 4, -1.5],
      [name.split(' ').length > 6, -2],
      [/^[a-z]| [a-z]{4,}$/.test(name), -1],
      [keyOf(name).length < 3, -1],
      [SENTENCE.test(name), -3],
    ]);
    candidates.push({ name, score });
  }
  // A logo gives a piece of the name, and the plain line below it the whole.
  return candidates.map(({ name, score }, at) => {
    const fuller = candidates
      .slice(at + 1, at + 3)
      .find((next) => next.score > 2 && keyOf(next.name).includes(keyOf(name)));
    return { name, score: fuller ? Math.min(score, fuller.score - 1.5) : score };
  });
}

/** Spells a web address's name as the receipt prints it elsewhere: `acmetool` as `Acme Tool`. */
function spelledOut(site: string, rows: readonly Row[]): string | undefined {
  const letters = Array.from(site).join("[ '&-]{0,3}");
  const pattern = new RegExp(
    `(?:^|[^a-z.@])((?:the )?${letters})(?![a-z]| ?\\. ?(?:com|net|ca|co))`,
    'i',
  );
  return rows.map((row) => pattern.exec(row.text)?.[1]).find(Boolean);
}

/** A logo is often unreadable, but the small print thanks the buyer or gives a web address. */
function smallPrintCandidates(rows: readonly Row[], sites: readonly string[]): Candidate[] {
  const greeted = rows
    .flatMap((row, at) => (isGreeting(row.text) ? [at] : []))
    .slice(0, MOST_MENTIONS);
  return [
    ...greeted
      .map((at) => nameInRow(rows[at]) ?? nameInRow(rows[at + 1]))
      .flatMap((name) => (name && !SENTENCE.test(name) ? { name, score: 1.2 } : [])),
    ...sites.map((site) => {
      const name = spelledOut(site, rows);
      return name ? { name, score: 0 } : { name: site, score: -1.5 };
    }),
  ];
}

export function findMerchant(rows: readonly Row[]): string | undefined {
  const addresses = rows.flatMap((row) =>
    Array.from(row.text.matchAll(WEB_ADDRESS), ([, site = '']) => keyOf(site)),
  );
  const sites = Array.from(new Set(addresses))
    .filter((site) => !OTHERS_SITE.test(site))
    .slice(0, MOST_MENTIONS);
  const keys = rows.map((row) => keyOf(row.text));
  const scored = [...headerCandidates(rows), ...smallPrintCandidates(rows, sites)].map(
    ({ name, score }) => {
      const key = keyOf(name);
      const echoes = weigh([
        [key.length > 3 && keys.filter((row) => row.includes(key)).length > 1, 0.7],
        [sites.some((site) => key.startsWith(site)), 1.5],
      ]);
      return { name, score: score + echoes };
    },
  );
  const winner = best(scored, (candidate) => candidate.score);
  return winner && winner.score >= LEAST_SCORE ? winner.name : undefined;
}
