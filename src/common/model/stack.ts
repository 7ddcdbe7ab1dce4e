import type { Capture, Captures, Draft, Page } from './capture';
import { JOB_KEY, KINDS } from './kinds';
import { continuedPages } from './page';

// A stack is several papers that were taken in as one draft. Splitting it makes a draft of each.

/** The pages by photo: the parts of long paper stay together. */
export function groupByPhoto(pages: readonly Page[]): Page[][] {
  const continued = continuedPages(pages);
  const starts = pages.flatMap((_, at) => (continued.includes(at + 1) ? [] : at));
  return starts.map((start, at) => pages.slice(start, starts[at + 1]));
}

/** Never a correction or an answer to the office, nor anything of which the server may hold a part. */
export function maySplit(capture: Capture): boolean {
  const { kind, pages, isOneDocument, corrects, request, serverDocId, mayHaveArrived } = capture;
  const isKnownToServer = corrects ?? request ?? serverDocId ?? mayHaveArrived;
  return (
    KINDS[kind].reads !== null &&
    !isOneDocument &&
    !isKnownToServer &&
    pages.every((page) => !page.uploadedRef) &&
    groupByPhoto(pages).length > 1
  );
}

/** The pages by paper, unless they have changed since they were read. */
export function groupByPaper({ pages, papers = [] }: Capture): Page[][] | undefined {
  const groups = papers.map((ids) => pages.filter(({ id }) => ids.includes(id)));
  const counts = [papers.flat().length, groups.flat().length];
  return counts.every((count) => count === pages.length) ? groups : undefined;
}

/** How many papers the user is to be asked about, or 0. */
export function countSeparatePapers(capture: Capture): number {
  const count = (maySplit(capture) && groupByPaper(capture)?.length) || 0;
  return count > 1 ? count : 0;
}

/** The other drafts of its stack: those that follow it, then any that were passed over. */
export function listRestOfStack(
  all: Captures,
  { id, stack = [] }: Pick<Capture, 'id' | 'stack'>,
): Draft[] {
  const at = stack.indexOf(id);
  return [...stack.slice(at + 1), ...stack.slice(0, at)]
    .map((other) => all.get(other))
    .filter((other) => other?.state === 'draft');
}

/** Gives a draft the job of another of its stack, unless the user has entered its own. */
export function carryJob(from: Capture, to: Draft): Draft {
  const [job, entry] = [from.fieldValues[JOB_KEY], from.listEntries?.[JOB_KEY]];
  if (!job || to.touchedKeys.includes(JOB_KEY)) return to;
  return {
    ...to,
    fieldValues: { ...to.fieldValues, [JOB_KEY]: job },
    listEntries: entry ? { ...to.listEntries, [JOB_KEY]: entry } : to.listEntries,
  };
}
