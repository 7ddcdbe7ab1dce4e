import {
  pickVersion,
  type Capture,
  type Draft,
  type Owner,
  type Page,
  type Version,
} from './capture';
import { addsNothingTo, describeContent } from './content';
import type { DocKind, FieldValues } from './docTypes';
import { newDraft } from './transitions';

/** A document that the office has. Its values count only once the phone has no record of it. */
export interface SentDocument {
  serverDocId: string;
  kind: DocKind;
  fieldValues?: FieldValues;
  refund?: boolean;
  /** For a retake, which has no use for the old pages. */
  withoutPages?: boolean;
}

export function versionWithoutPages({ fieldValues = {}, refund }: SentDocument): Version {
  return { pages: [], fieldValues, refund, suggestedKeys: [], touchedKeys: [] };
}

/** What a correction starts as: any edits that came too late, or else what the office has. */
export function versionToCorrect(original: SentDocument, sent: Capture | undefined): Version {
  if (!sent) return versionWithoutPages(original);
  const version = sent.lateEdits ?? sent;
  if (!original.withoutPages) return version;
  const isLate = ({ id }: Page): boolean => !sent.pages.some((page) => page.id === id);
  return { ...version, pages: version.pages.filter(isLate) };
}

/** A new draft that starts as `version`, where the office has `sent`. Reading a new page replaces only unconfirmed values. */
export function buildCorrection(
  original: Owner & Pick<Capture, 'kind' | 'serverDocId' | 'letterhead'>,
  { version, sent }: Record<'version' | 'sent', Version>,
  newId: () => string,
  now: number,
): Draft {
  const { fieldValues, suggestedKeys, touchedKeys, pages } = version;
  const own = Object.keys(fieldValues).filter((key) => !suggestedKeys.includes(key));
  return {
    ...newDraft({ id: newId(), clientRequestId: newId() }, original.kind, original, now),
    ...pickVersion(version),
    touchedKeys: Array.from(new Set([...touchedKeys, ...own])),
    corrects: original.serverDocId,
    correctionBasis: describeContent(sent),
    letterhead: original.letterhead,
    // The first document has claimed the old page ids.
    pages: pages.map((page) => ({
      ...page,
      id: newId(),
      uploadedRef: undefined,
      awaitsSuggestions: undefined,
    })),
  };
}

/** Whether this is an unsaved correction that would tell the office nothing new. */
export function changesNothing(draft: Capture): boolean {
  return draft.correctionBasis !== undefined && addsNothingTo(draft.correctionBasis, draft);
}

/** The document with this id, or the last of the corrections that followed it, sent or not. */
export function latestVersion(own: readonly Capture[], serverDocId: string): Capture | undefined {
  const correction = own.find(({ corrects }) => corrects === serverDocId);
  if (!correction) return own.find((capture) => capture.serverDocId === serverDocId);
  const others = own.filter((capture) => capture !== correction);
  return (correction.serverDocId && latestVersion(others, correction.serverDocId)) || correction;
}
