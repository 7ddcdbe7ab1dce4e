import {
  pickVersion,
  type Capture,
  type Draft,
  type Owner,
  type Page,
  type Version,
} from './capture';
import { addsNothingTo, describeContent } from './content';
import type { FieldValues } from './docTypes';
import { REFUND_KEY } from './earlierReading';
import { holdsPdf } from './page';
import type { PresentVersion } from './presentVersion';
import type { RetakeRequest } from './request';
import { newDraft } from './transitions';

/** What a new draft needs from the device. */
export interface DraftSource {
  newId(): string;
  now: number;
}

const BLANK: Version = { pages: [], fieldValues: {}, suggestedKeys: [], touchedKeys: [] };

/** The version that this one follows on this phone, with a clerk's fix between them or not. */
export function findOriginalId({ corrects, correctsIfLost }: Capture): string | undefined {
  return correctsIfLost ?? corrects;
}

/** The document with this id, or the last of the corrections that followed it, sent or not. */
export function latestVersion(own: readonly Capture[], serverDocId: string): Capture | undefined {
  const correction = own.find((capture) => findOriginalId(capture) === serverDocId);
  if (!correction) return own.find((capture) => capture.serverDocId === serverDocId);
  const others = own.filter((capture) => capture !== correction);
  return (correction.serverDocId && latestVersion(others, correction.serverDocId)) || correction;
}

/** For showing and for correcting. The stored capture stays what was sent, which may have to go again. */
export function withPresentValues<T extends Version>(version: T, present?: PresentVersion): T {
  if (!present) return version;
  const { fieldValues, listLabels = {}, suggestedKeys } = present;
  const entries = Object.entries(listLabels).map(([key, label]) => [
    key,
    { value: fieldValues[key] ?? '', label },
  ]);
  return {
    ...version,
    fieldValues,
    suggestedKeys: suggestedKeys.filter((key) => key !== REFUND_KEY),
    touchedKeys: version.touchedKeys.filter((key) => !suggestedKeys.includes(key)),
    // Off is not the same as never touched: a new reading may turn only the latter on.
    refund: present.refund ?? (version.refund === undefined ? undefined : false),
    refundSuggested: suggestedKeys.includes(REFUND_KEY) || undefined,
    listEntries: Object.fromEntries(entries),
  };
}

function pickUnconfirmedValues(version: Version): FieldValues {
  const { fieldValues, suggestedKeys, refundSuggested } = version;
  const values = Object.entries(fieldValues).filter(([key]) => suggestedKeys.includes(key));
  return { ...Object.fromEntries(values), ...(refundSuggested && { [REFUND_KEY]: 'true' }) };
}

/** A draft that starts as `version`, where the office has `basis`. A new reading replaces only unconfirmed values. */
export function buildPrefilledDraft(
  owner: Owner & Pick<Capture, 'kind'>,
  { version, basis }: Record<'version' | 'basis', Version>,
  { newId, now }: DraftSource,
): Draft {
  const { fieldValues, suggestedKeys, touchedKeys, pages, keptPages } = version;
  const own = Object.keys(fieldValues).filter((key) => !suggestedKeys.includes(key));
  const lacksPaper = pages.length === 0 || keptPages !== undefined;
  return {
    ...newDraft({ id: newId(), clientRequestId: newId() }, owner.kind, owner, now),
    ...pickVersion(version),
    touchedKeys: Array.from(new Set([...touchedKeys, ...own])),
    carriedValues: lacksPaper ? pickUnconfirmedValues(version) : undefined,
    // Part of a paper cannot be compared with what was read from all of it.
    readValues: keptPages ? undefined : version.readValues,
    correctionBasis: describeContent(basis),
    // The first document has claimed the old page ids.
    pages: pages.map((page) => ({
      ...page,
      id: newId(),
      uploadedRef: undefined,
      awaitsSuggestions: undefined,
    })),
  };
}

/** The ids that a correction names, when it starts from `presentId` and follows `earlierId`. */
function nameOriginal(
  presentId: string | undefined,
  earlierId: string | undefined,
): Pick<Capture, 'corrects' | 'correctsIfLost'> {
  const corrects = presentId ?? earlierId;
  return { corrects, correctsIfLost: earlierId === corrects ? undefined : earlierId };
}

const listRefs = (pages: Page[]): string[] => pages.flatMap(({ uploadedRef }) => uploadedRef ?? []);

/** The phone's own pages if they are all that the office has. Otherwise the office keeps its own. */
function choosePages(sent: Capture): Pick<Version, 'pages' | 'keptPages'> {
  const { pages, keptPages, present, lost } = sent;
  const areSame = !present || present.pageRefs.join() === listRefs(pages).join();
  if (pages.length > 0 && !keptPages && areSame) return { pages, keptPages: undefined };
  return { pages: [], keptPages: lost || present?.pagesRemoved ? undefined : { except: [] } };
}

/** Edits that came too late were made before any fix of the office's, and name the version that they knew. */
export function buildFix(sent: Capture, source: DraftSource): Draft {
  const { lateEdits, present, serverDocId, letterhead } = sent;
  const basis = lateEdits ? sent : withPresentValues(sent, present);
  const version = lateEdits
    ? { ...lateEdits, keptPages: lateEdits.keptPages && { except: listRefs(sent.pages) } }
    : { ...basis, ...choosePages(sent) };
  return {
    ...buildPrefilledDraft(sent, { version, basis }, source),
    ...nameOriginal(lateEdits ? undefined : present?.serverDocId, serverDocId),
    letterhead,
  };
}

/** A correction's pages that the office does not have. */
export function listNewPages({ pages, correctionBasis }: Capture): Page[] {
  return pages.filter(({ fileName }) => !correctionBasis?.pageFiles.includes(fileName));
}

/** Whether its pages go among those of the office. A PDF is the whole document. */
export function holdsOnlyPart({ keptPages, pages }: Version): boolean {
  return keptPages !== undefined && !holdsPdf(pages);
}

/** Has a correction answer the request, unless it has new photos: those may be of other pages. */
export function makeRetake(draft: Draft, request: RetakeRequest): Draft {
  if (listNewPages(draft).length > 0) return draft;
  const { touchedKeys, readValues } = draft;
  const { page } = request;
  const earlierValues = page ? undefined : readValues;
  return {
    ...draft,
    request,
    pages: [],
    keptPages: page && { except: page.refs },
    carriedValues: pickUnconfirmedValues(draft),
    readValues: earlierValues,
    earlierReading: earlierValues
      ? draft.earlierReading
      : { keys: touchedKeys, values: {}, differences: {} },
  };
}

/** Makes a plain fix of a retake that has no photo, as when the paper is gone. */
export function undoRetake(capture: Capture): Capture | undefined {
  const { state, request, pages } = capture;
  if (state !== 'draft' || request?.type !== 'retake' || pages.length > 0) return undefined;
  const keptPages = request.document.pagesRemoved ? undefined : { except: [] };
  return { ...capture, request: undefined, keptPages };
}

/** `sent` is the latest version that this phone has, if any. */
export function buildRetake(
  request: RetakeRequest,
  sent: Capture | undefined,
  owner: Owner,
  source: DraftSource,
): Draft {
  const { document, versionIds, kind } = request;
  if (sent) {
    const isKnownToRequest = versionIds.includes(sent.serverDocId ?? '');
    const present = isKnownToRequest ? document : sent.present;
    return makeRetake(buildFix({ ...sent, present }, source), request);
  }
  const version = withPresentValues(BLANK, document);
  const draft = buildPrefilledDraft({ ...owner, kind }, { version, basis: version }, source);
  return makeRetake({ ...draft, ...nameOriginal(document.serverDocId, versionIds[0]) }, request);
}

/** Whether this is an unsaved correction or answer that would tell the office nothing new. */
export function changesNothing(draft: Capture): boolean {
  return draft.correctionBasis !== undefined && addsNothingTo(draft.correctionBasis, draft);
}

/** A correction needs no page of its own if it keeps the office's, unless a photo was asked for. */
export function lacksPages({ pages, keptPages, request }: Capture): boolean {
  return pages.length === 0 && (!keptPages || request !== undefined);
}
