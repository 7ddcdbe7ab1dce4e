import * as z from 'zod/mini';
import { nameForm } from './pickListSearch';

const MOST_LEARNED = 300;
const SHARED_LETTERS = 4;
/** Not toll-free. */
const LOCAL_PHONE = /^phone:(?!8(\d)\1)/;

/** What tells one business's paper from another's. */
export const letterheadSchema = z.object({
  /** The name that was read, which may be wrong or empty. */
  name: z.string(),
  /** Its tax ids, phone numbers and web addresses. */
  marks: z.array(z.string()),
});
export type Letterhead = z.infer<typeof letterheadSchema>;

/** What the user entered in the field `key` for a paper with this letterhead. */
export const learnedNameSchema = z.extend(letterheadSchema, { key: z.string(), value: z.string() });
export type LearnedName = z.infer<typeof learnedNameSchema>;

/** Whether the value only respells or shortens what was read. */
function resembles({ name, value }: LearnedName): boolean {
  const [read, entered] = [nameForm(name), nameForm(value)];
  const length = Math.min(SHARED_LETTERS, entered.length);
  const starts = Array.from({ length: entered.length - length + 1 }, (_, at) => at);
  return length > 0 && starts.some((at) => read.includes(entered.slice(at, at + length)));
}

/** Whether two names agree as far as the shorter goes, but for one misread letter in five. */
export function areNamesAlike(one: string, other: string): boolean {
  const [mine, theirs] = [nameForm(one), nameForm(other)];
  const length = Math.min(mine.length, theirs.length);
  const misread = Array.from(mine.slice(0, length)).flatMap((letter, at) =>
    letter === theirs[at] ? [] : letter + theirs[at],
  );
  // Codes of the vendor list differ in one digit.
  const isOtherCode = misread.some((pair) => /\d\d/.test(pair));
  return length >= SHARED_LETTERS && misread.length <= length / 5 && !isOtherCode;
}

/** The topmost tax id and local phone number. Any other mark may be a till maker's or a bank's. */
export function listOwnMarks(marks: readonly string[]): string[] {
  return [/^tax:/, LOCAL_PHONE].flatMap((kind) => marks.find((mark) => kind.test(mark)) ?? []);
}

export function shareOwnMark(one: readonly string[], other: readonly string[]): boolean {
  return listOwnMarks(one).some((mark) => listOwnMarks(other).includes(mark));
}

/** A web address counts only if it spells the name that the user entered. */
function showsNamedSite({ marks, value }: LearnedName, paper: Letterhead): boolean {
  const sites = marks.filter((mark) => mark.startsWith('site:') && paper.marks.includes(mark));
  return sites.some((site) => areNamesAlike(site.slice('site:'.length), value));
}

/** 0 for another business, and for any paper that prints another name. */
function likeness(learned: LearnedName, paper: Letterhead): number {
  const name = nameForm(paper.name);
  const isSameName = name !== '' && name === nameForm(learned.name);
  const isNameAlike = [learned.name, learned.value].some((known) => areNamesAlike(known, name));
  if (name !== '' && !isSameName && !isNameAlike) return 0;
  if (shareOwnMark(learned.marks, paper.marks) || showsNamedSite(learned, paper))
    return 2 + Number(isSameName);
  // A misread name, such as a greeting, may head many businesses' papers.
  return Number(isSameName && (resembles(learned) || learned.marks.join() === paper.marks.join()));
}

/** The name that the user gave this business, unless the paper fits two names equally. */
export function learnedValue(
  all: readonly LearnedName[],
  key: string,
  paper: Letterhead,
): string | undefined {
  const scores = all.map((learned) => (learned.key === key ? likeness(learned, paper) : 0));
  const best = Math.max(1, ...scores);
  const [first, ...others] = all.filter((_, at) => scores[at] === best);
  return others.every(({ value }) => value === first?.value) ? first?.value : undefined;
}

/** Newest first. It replaces what was learned from the same letterhead, and the longest unused. */
export function withLearned(all: readonly LearnedName[], latest: LearnedName): LearnedName[] {
  const isReplaced = (learned: LearnedName): boolean =>
    learned.key === latest.key &&
    likeness(learned, latest) > 0 &&
    (nameForm(learned.name) === nameForm(latest.name) ||
      learned.marks.every((mark) => latest.marks.includes(mark)));
  return [latest, ...all.filter((learned) => !isReplaced(learned))].slice(0, MOST_LEARNED);
}
