import type { Submission } from '../api/protocol';
import type { Capture } from '../model/capture';
import { uncheckedPages } from '../model/page';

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
    uncheckedPages: uncheckedPages(capture),
    corrects: capture.corrects,
    serverDocId: capture.serverDocId,
  };
}
