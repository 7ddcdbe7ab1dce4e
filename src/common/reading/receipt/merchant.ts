import { best, weigh } from '../evidence';
import { type Candidate, HEADER_ROWS, headerCandidates } from './merchantHeader';
import { isGreeting, isSlogan, keyOf, nameIn, nameInRow } from '../businessNames';
import { sitesIn } from '../marks';
import type { Row } from '../rows';
import { oneSlipApart } from '../text';
import type { Piece } from '../tilt';

const LEAST_SCORE = 1;
const LEAST_CONFIDENCE = 0.45;
const SHORTEST_MENDED = 6;
const MOST_MENTIONS = 3;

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
      .flatMap((name) => (name && !isSlogan(name) ? { name, score: 1.2 } : [])),
    ...sites.map((site) => {
      const name = spelledOut(site, rows);
      return name ? { name, score: 0 } : { name: site, score: -0.5 };
    }),
  ];
}

/** A logo's letter is misread more often than a web address's, so the address corrects one slip. */
function mendedBy(site: string, name: string): string | undefined {
  const letters = Array.from(name.matchAll(/[a-z0-9]/gi));
  const key = letters.join('').toUpperCase();
  const meant = site.slice(0, key.length);
  if (key.length < SHORTEST_MENDED || meant.length < key.length || !oneSlipApart(key, meant))
    return undefined;
  const at = Array.from(key).findIndex((letter, place) => letter !== meant[place]);
  const [slip, letter = ''] = [letters[at], meant[at]];
  if (!slip || at === key.length - 1 || /\d/.test(letter)) return undefined;
  return (
    name.slice(0, slip.index) +
    (/[a-z]/.test(slip[0]) ? letter.toLowerCase() : letter) +
    name.slice(slip.index + 1)
  );
}

/** False if the engine was only guessing at a line that the name comes from. */
function isLegible(name: string, rows: readonly Row[]): boolean {
  const key = keyOf(name);
  const isSource = ({ text }: Piece): boolean => {
    const part = keyOf(nameIn(text) ?? '');
    return part.length > 2 && key.includes(part);
  };
  const source = rows
    .slice(0, HEADER_ROWS)
    .flatMap(({ pieces }) => pieces)
    .find(isSource);
  return (source?.line.leastConfidence ?? 1) >= LEAST_CONFIDENCE;
}

export function findMerchant(rows: readonly Row[]): string | undefined {
  const sites = sitesIn(rows);
  const keys = rows.map((row) => keyOf(row.text));
  const scored = [...headerCandidates(rows), ...smallPrintCandidates(rows, sites)].map(
    ({ name, score }) => {
      const key = keyOf(name);
      const echoes = weigh([
        [key.length > 3 && keys.filter((row) => row.includes(key)).length > 1, 0.7],
        [sites.some((site) => key.startsWith(site)), 1.5],
      ]);
      return { name, score: score + echoes, isEchoed: echoes > 0 };
    },
  );
  const winner = best(scored, (candidate) => candidate.score);
  if (!winner || winner.score < LEAST_SCORE) return undefined;
  const mended = sites.map((site) => mendedBy(site, winner.name)).find(Boolean);
  return mended ?? (winner.isEchoed || isLegible(winner.name, rows) ? winner.name : undefined);
}
