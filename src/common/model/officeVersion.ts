import { pickVersion, type Capture, type Version } from './capture';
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

function sameValues(
  { fieldValues: own }: Capture,
  { fieldValues: theirs }: OfficeVersion,
): boolean {
  return Object.keys({ ...own, ...theirs }).every(
    (key) => (own[key] ?? '') === (theirs[key] ?? ''),
  );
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

/** What to lay over a capture to show the office's version. It has all of the pages, or none. */
export function adoptOfficeVersion(capture: Capture, office: OfficeVersion): KnownVersion {
  const onPhone = [...capture.pages, ...(capture.lateEdits?.pages ?? [])];
  const pages = office.uploadedRefs.flatMap(
    (ref) => onPhone.find((page) => page.uploadedRef === ref) ?? [],
  );
  const known = {
    ...pickVersion(capture),
    serverDocId: office.serverDocId,
    receivedAt: new Date(office.receivedAt).toISOString(),
    fieldValues: sameValues(capture, office) ? capture.fieldValues : office.fieldValues,
    // The office does not know whether the user turned Refund off, or never touched it.
    ...(!sameSign(capture, office) && { refund: office.refund, refundSuggested: undefined }),
    ...(pages.length === office.uploadedRefs.length
      ? { pages }
      : { pages: [], keptPages: undefined }),
  };
  return { ...known, lateEdits: capture.lateEdits && updateLateEdits(capture.lateEdits, known) };
}
