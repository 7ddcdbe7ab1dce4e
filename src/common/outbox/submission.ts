import type { Submission } from '../api/protocol';
import type { Capture } from '../capture/model';

/** The body of a capture's create call, once it has been saved and every page has its ref. */
export function submissionOf(capture: Capture): Submission | undefined {
  const uploadedRefs = capture.pages.flatMap((page) => page.uploadedRef ?? []);
  const complete = uploadedRefs.length > 0 && uploadedRefs.length === capture.pages.length;
  if (!capture.routing || !complete) return undefined;
  return {
    ...capture.routing,
    fieldValues: capture.fieldValues,
    uploadedRefs,
    clientRequestId: capture.clientRequestId,
    capturedAt: capture.createdAt,
    suggestedKeys: capture.suggestedKeys,
    corrects: capture.corrects,
  };
}

export function sameContent(a: Capture, b: Capture): boolean {
  const [first, second] = [a, b].map(({ fieldValues, pages }) =>
    JSON.stringify([fieldValues, pages.map((page) => page.id)]),
  );
  return first === second;
}
