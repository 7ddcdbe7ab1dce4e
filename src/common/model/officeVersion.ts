import { versionOf, type Capture, type Version } from './capture';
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

type KnownVersion = Version &
  Pick<OfficeVersion, 'serverDocId' | 'receivedAt'> &
  Pick<Capture, 'lateEdits'>;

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

/** The office's values, time and pages, to lay over a capture. It has no pages unless the phone holds them all. */
export function adoptOfficeVersion(capture: Capture, office: OfficeVersion): KnownVersion {
  const onPhone = [...capture.pages, ...(capture.lateEdits?.pages ?? [])];
  const pages = office.uploadedRefs.flatMap(
    (ref) => onPhone.find((page) => page.uploadedRef === ref) ?? [],
  );
  const known = {
    ...versionOf(capture),
    serverDocId: office.serverDocId,
    receivedAt: new Date(office.receivedAt).toISOString(),
    fieldValues: sameValues(capture, office) ? capture.fieldValues : office.fieldValues,
    // The office does not know whether the user turned Refund off, or never touched it.
    ...(!sameSign(capture, office) && { refund: office.refund, refundSuggested: undefined }),
    pages: pages.length === office.uploadedRefs.length ? pages : [],
  };
  return { ...known, lateEdits: capture.lateEdits && updateLateEdits(capture.lateEdits, known) };
}
