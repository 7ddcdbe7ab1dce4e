import * as z from 'zod/mini';
import { nameForm } from './pickListSearch';

const MOST_LEARNED = 300;
const SHARED_LETTERS = 4;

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

/** 0 for another business. A misread name, such as a greeting, may head many businesses' papers. */
function likeness(learned: LearnedName, paper: Letterhead): number {
  const shared = paper.marks.filter((mark) => learned.marks.includes(mark)).length;
  const sameName = nameForm(paper.name) !== '' && nameForm(paper.name) === nameForm(learned.name);
  const marksDiffer = shared === 0 && paper.marks.length + learned.marks.length > 0;
  return 2 * shared + Number(sameName && (!marksDiffer || resembles(learned)));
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
