import { flatMapWithPauses, type Pausable } from '../../utils/pausable';
import { best, LEAST_CONFIDENCE, weigh } from '../evidence';
import { type Candidate, HEADER_ROWS, headerCandidates } from './merchantHeader';
import { isGreeting, isSlogan, toNameKey, findBusinessName, nameInRow } from '../businessNames';
import { findWebsites } from '../marks';
import type { Row } from '../rows';
import { oneEditApart } from '../text';
import type { Piece } from '../tilt';

const LEAST_SCORE = 1;
const SHORTEST_MENDED = 6;
const MOST_MENTIONS = 3;
const POLICY_OF =
  /^(?!management|(?:the )?(?:store|company|seller))(.{4,30}?) ?(?:reserves ?the|is not responsible)/i;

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
function* smallPrintCandidates(
  rows: readonly Row[],
  sites: readonly string[],
): Pausable<Candidate[]> {
  const greeted = yield* flatMapWithPauses(rows, (row, at) => (isGreeting(row.text) ? at : []));
  const policies = yield* flatMapWithPauses(rows, ({ text }) => {
    const owner = POLICY_OF.exec(text)?.[1];
    return (owner && findBusinessName(owner)) || [];
  });
  return [
    ...greeted
      .slice(0, MOST_MENTIONS)
      .map((at) => nameInRow(rows[at]) ?? nameInRow(rows[at + 1]))
      .flatMap((name) => (name && !isSlogan(name) ? { name, score: 1.2 } : [])),
    ...policies.slice(0, MOST_MENTIONS).map((name) => ({ name, score: LEAST_SCORE })),
    ...sites.map((site) => {
      const name = spelledOut(site, rows);
      return name ? { name, score: 0 } : { name: site, score: -0.5 };
    }),
  ];
}

/** A logo is misread more often than plain print, so another spelling corrects one letter of it. */
function mendedBy(spelling: string, name: string): string | undefined {
  const letters = Array.from(name.matchAll(/[a-z0-9]/gi));
  const key = letters.join('').toUpperCase();
  const meant = spelling.slice(0, key.length);
  if (key.length < SHORTEST_MENDED || meant.length < key.length || !oneEditApart(key, meant))
    return undefined;
  const at = Array.from(key).findIndex((letter, place) => letter !== meant[place]);
  const [misread, letter = ''] = [letters[at], meant[at]];
  if (!misread || at === key.length - 1 || /\d/.test(letter)) return undefined;
  return (
    name.slice(0, misread.index) +
    (/[a-z]/.test(misread[0]) ? letter.toLowerCase() : letter) +
    name.slice(misread.index + 1)
  );
}

/** How sure the engine was of the line that the name comes from. */
function findNameConfidence(name: string, rows: readonly Row[]): number {
  const key = toNameKey(name);
  const isSource = ({ text }: Piece): boolean => {
    const part = toNameKey(findBusinessName(text) ?? '');
    return part.length > 2 && key.includes(part);
  };
  const source = rows
    .slice(0, HEADER_ROWS)
    .flatMap(({ pieces }) => pieces)
    .find(isSource);
  return source?.line.leastConfidence ?? 1;
}

export function* findMerchant(rows: readonly Row[]): Pausable<string | undefined> {
  const sites = yield* findWebsites(rows);
  const keys = yield* flatMapWithPauses(rows, (row) => toNameKey(row.text));
  const withRepeats = ({ name, score }: Candidate): Candidate & { isRepeated: boolean } => {
    const key = toNameKey(name);
    const repeats = weigh([
      [key.length > 3 && keys.filter((row) => row.includes(key)).length > 1, 0.7],
      [sites.some((site) => key.startsWith(site)), 1.5],
    ]);
    return { name, score: score + repeats, isRepeated: repeats > 0 };
  };
  const likeliest = (candidates: Candidate[]): ReturnType<typeof withRepeats> | undefined =>
    best(
      candidates.map(withRepeats).filter(({ score }) => score >= LEAST_SCORE),
      ({ score }) => score,
    );

  const smallPrint = yield* smallPrintCandidates(rows, sites);
  const winner = likeliest([...headerCandidates(rows), ...smallPrint]);
  if (!winner) return undefined;
  const confidence = findNameConfidence(winner.name, rows);
  const surer = yield* flatMapWithPauses(winner.isRepeated ? [] : rows, ({ pieces }) =>
    pieces.flatMap(({ line, text }) =>
      (line.leastConfidence ?? 0) > confidence ? toNameKey(text) : [],
    ),
  );
  const [mended] = yield* flatMapWithPauses(
    [...sites, ...surer],
    (spelling) => mendedBy(spelling, winner.name) ?? [],
  );
  if (mended || winner.isRepeated || confidence >= LEAST_CONFIDENCE) return mended ?? winner.name;
  return likeliest(smallPrint.filter(({ name }) => name !== winner.name))?.name;
}
