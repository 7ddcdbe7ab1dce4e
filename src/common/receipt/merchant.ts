import { amountsIn } from './amounts';
import { best } from './evidence';
import {
  hasLegalForm,
  isAddress,
  isGreeting,
  isOnlyTrade,
  nameIn,
  namesTrade,
} from './merchantNames';
import type { Row } from './rows';
import { wordsOf } from './text';

interface Candidate {
  name: string;
  score: number;
}

const HEADER_ROWS = 12;
const LEAST_SCORE = 1;
const WEB_ADDRESS = /([a-z][a-z0-9-]{2,30}) ?\. ?(?:com|net|ca|co)\b/gi;

function keyOf(text: string): string {
  return wordsOf(text).replace(/^THE /, '').replace(/ /g, '');
}

function nameInRow(row: Row | undefined): string | undefined {
  return row && (nameIn(row.text) ?? row.cells.map(nameIn).find(Boolean));
}

/** Whether a name runs on from one row into the next. */
function continues(name: string, next: string, sizeRatio: number): boolean {
  if (hasLegalForm(name)) return false;
  if (/(?:&|\b(?:and|of|the))$/i.test(name) || isOnlyTrade(next)) return true;
  const areSingleWords = !name.includes(' ') && !next.includes(' ');
  return areSingleWords && keyOf(name) !== keyOf(next) && Math.abs(Math.log(sizeRatio)) < 0.2;
}

function headerCandidates(rows: readonly Row[]): Candidate[] {
  const firstPrice = rows.findIndex((row) => amountsIn(row.text).length > 0);
  const header = rows.slice(0, Math.min(HEADER_ROWS, firstPrice > 0 ? firstPrice : HEADER_ROWS));
  const names = header.map(nameInRow);
  const address = header.findIndex((row) => row.cells.some(isAddress));
  const candidates: Candidate[] = [];
  header.forEach((row, at) => {
    const first = names[at];
    if (!first) return;
    const [next, nextSize = 1] = [names[at + 1], header[at + 1]?.size];
    const isJoined = next !== undefined && continues(first, next, row.size / nextSize);
    const name = isJoined ? `${first} ${next}` : first;
    const above = header[at - 1]?.text ?? '';
    const clues: [boolean, number][] = [
      [candidates.length === 0, 1],
      [at + (isJoined ? 2 : 1) === address, 1],
      [address >= 0 && at > address, -2.5],
      [isGreeting(row.text) || (isGreeting(above) && !names[at - 1]), 1.5],
      [hasLegalForm(name), 6],
      [namesTrade(name), 1],
      [isOnlyTrade(name), -3],
      [keyOf(name).length < 4, -1.5],
      [/^[a-z]/.test(name), -1],
      [/^[A-Za-z][a-z]* [a-z]+(?: [a-z]+)*[.!]?$/.test(name), -2],
    ];
    const score = clues.reduce((points, [holds, weight]) => points + (holds ? weight : 0), 2);
    candidates.push({ name, score: score + Math.min(row.size, 2) - 1 - 0.25 * at });
  });
  return candidates;
}

/** Spells a web address's name as the receipt prints it elsewhere: `acmetool` as `Acme Tool`. */
function spelledOut(site: string, rows: readonly Row[]): string | undefined {
  const pattern = new RegExp(
    `(?:^|[^a-z.@])((?:the )?${Array.from(site).join("[ '&-]{0,3}")})(?![a-z]| ?\\. ?(?:com|net|ca|co))`,
    'i',
  );
  for (const row of rows) {
    const name = pattern.exec(row.text)?.[1];
    if (name) return name;
  }
  return undefined;
}

/** A logo is often unreadable, but the small print thanks the buyer or gives a web address. */
function smallPrintCandidates(rows: readonly Row[], sites: readonly string[]): Candidate[] {
  const thanked = rows
    .filter((row) => isGreeting(row.text))
    .slice(0, 3)
    .map(nameInRow);
  return [
    ...thanked.flatMap((name) => (name ? [{ name, score: 2 }] : [])),
    ...sites.map((site) => {
      const name = spelledOut(site, rows);
      return { name: name ?? site, score: name ? 2 : -1 };
    }),
  ];
}

export function findMerchant(rows: readonly Row[]): string | undefined {
  const addresses = rows.flatMap((row) =>
    Array.from(row.text.matchAll(WEB_ADDRESS), (match) => match[1] ?? ''),
  );
  const sites = Array.from(new Set(addresses.map(keyOf))).slice(0, 3);
  const keys = rows.map((row) => keyOf(row.text));
  const scored = [...headerCandidates(rows), ...smallPrintCandidates(rows, sites)].map(
    ({ name, score }) => {
      const key = keyOf(name);
      const isRepeated = key.length > 3 && keys.filter((row) => row.includes(key)).length > 1;
      return { name, score: score + (isRepeated ? 1 : 0) + (sites.includes(key) ? 2 : 0) };
    },
  );
  const winner = best(scored, (candidate) => candidate.score);
  return winner && winner.score >= LEAST_SCORE ? winner.name : undefined;
}
