import { best, weigh } from '../evidence';
import { type Candidate, headerCandidates } from './merchantHeader';
import { isGreeting, isSlogan, keyOf, nameInRow } from '../businessNames';
import { sitesIn } from '../marks';
import type { Row } from '../rows';

const LEAST_SCORE = 1;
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
      return name ? { name, score: 0 } : { name: site, score: -1.5 };
    }),
  ];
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
      return { name, score: score + echoes };
    },
  );
  const winner = best(scored, (candidate) => candidate.score);
  return winner && winner.score >= LEAST_SCORE ? winner.name : undefined;
}
