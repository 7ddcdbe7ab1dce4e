import type { Capture } from './capture';
import { describeContent } from './content';
import { updateLateEdits } from './lateEdits';

/** What the server says that it holds for a request id. */
export interface OfficeVersion {
  serverDocId: string;
  receivedAt: string;
  fieldValues: Capture['fieldValues'];
  refund?: boolean;
  uploadedRefs: string[];
  contentDiffers?: boolean;
}

function filled(values: Capture['fieldValues']): [string, string][] {
  return Object.entries(values)
    .filter(([, value]) => value !== '')
    .sort(([a], [b]) => (a < b ? -1 : 1));
}

function sameValues(capture: Capture, office: OfficeVersion): boolean {
  return JSON.stringify(filled(capture.fieldValues)) === JSON.stringify(filled(office.fieldValues));
}

function sameSign(capture: Capture, office: OfficeVersion): boolean {
  return Boolean(capture.refund) === Boolean(office.refund);
}

export function isOfficeVersion(capture: Capture, office: OfficeVersion): boolean {
  const refs = capture.pages.map((page) => page.uploadedRef);
  return (
    sameValues(capture, office) &&
    sameSign(capture, office) &&
    refs.join() === office.uploadedRefs.join()
  );
}

/** The capture with the office's values, time and pages. It has no pages unless it holds them all. */
export function withOfficeVersion(capture: Capture, office: OfficeVersion): Capture {
  const onPhone = [...capture.pages, ...(capture.unsentVersion?.pages ?? [])];
  const pages = office.uploadedRefs.flatMap(
    (ref) => onPhone.find((page) => page.uploadedRef === ref) ?? [],
  );
  const known = {
    ...capture,
    serverDocId: office.serverDocId,
    receivedAt: new Date(office.receivedAt).toISOString(),
    fieldValues: sameValues(capture, office) ? capture.fieldValues : office.fieldValues,
    // The office does not know whether the user turned Refund off, or never touched it.
    ...(!sameSign(capture, office) && { refund: office.refund, refundSuggested: undefined }),
    pages: pages.length === office.uploadedRefs.length ? pages : [],
    unsentBasis: undefined,
  };
  const { state, receivedAt, unsentVersion: edits } = capture;
  // Storage format 1 kept no time of arrival, and the user's values in place of the office's.
  const basis = state === 'sent' && receivedAt ? describeContent(capture) : capture.unsentBasis;
  // A record of format 1 holds the user's values, not the office's, until it learns `receivedAt`.
  return edits && basis && capture.receivedAt
    ? { ...known, unsentVersion: updateLateEdits(edits, basis, known) }
    : known;
}
