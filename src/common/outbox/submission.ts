import type { PageText, Submission } from '../api/protocol';
import { holdsAllSent, type Capture } from '../model/capture';
import { listCopiedKeys } from '../model/chargeReceipt';
import { continuedPages, isUnchecked, type Page } from '../model/page';

/** The create call cannot resume, and must get through a 64 kbit/s link well within its timeout. */
const MOST_TEXT_BYTES = 80_000;
/** A line's box and punctuation, as JSON. */
const BYTES_A_LINE = 44;

/** At least as many as it takes in JSON as UTF-8. */
function estimateJsonBytes(text: string): number {
  return JSON.stringify(text).replace(/[^ -~]/g, '...').length;
}

/** Each page keeps its first lines. What a short page leaves of its share goes to the later ones. */
function withinLimit(texts: readonly PageText[]): PageText[] {
  let left = MOST_TEXT_BYTES;
  return texts.map(({ lines }, at) => {
    let share = left / (texts.length - at);
    const fits = ({ text }: PageText['lines'][number]): boolean => {
      const bytes = BYTES_A_LINE + estimateJsonBytes(text);
      share -= bytes;
      if (share >= 0) left -= bytes;
      return share >= 0;
    };
    return { lines: lines.filter(fits) };
  });
}

const unlessEmpty = (numbers: number[]): number[] | undefined =>
  numbers.length > 0 ? numbers : undefined;

/** The body of a capture's create call, once it has been saved and every page has its ref. */
export function buildSubmission(
  capture: Capture,
  pageTexts: readonly PageText[] = [],
): Submission | undefined {
  const uploadedRefs = capture.pages.flatMap((page) => page.uploadedRef ?? []);
  const complete = holdsAllSent(capture) && uploadedRefs.length === capture.pages.length;
  if (!capture.routing || !complete) return undefined;
  const numberPages = (test: (page: Page) => unknown): number[] =>
    capture.pages.flatMap((page, at) => (test(page) ? at + 1 : []));
  return {
    ...capture.routing,
    fieldValues: capture.fieldValues,
    uploadedRefs,
    clientRequestId: capture.clientRequestId,
    capturedAt: capture.createdAt,
    suggestedKeys: [...capture.suggestedKeys, ...(capture.refundSuggested ? ['refund'] : [])],
    refund: capture.refund || undefined,
    uncheckedPages: numberPages(isUnchecked),
    unreadablePages: unlessEmpty(numberPages((page) => page.unreadable)),
    continuedPages: unlessEmpty(continuedPages(capture.pages)),
    pageTexts: pageTexts.some(({ lines }) => lines.length > 0) ? withinLimit(pageTexts) : undefined,
    corrects: capture.corrects,
    correctsIfLost: capture.correctsIfLost,
    keptPages: capture.keptPages,
    answers: capture.request && {
      requestId: capture.request.id,
      copiedKeys: listCopiedKeys(capture),
    },
    serverDocId: capture.serverDocId,
  };
}
