import type { PresentVersion } from '../../../src/common/model/presentVersion';
import type { Database } from '../../store/database';
import { readPageRefs } from '../../store/documentRows';
import { cleanRecord } from '../../store/record';
import type { Family } from '../review/family';
import { judgeStanding } from '../review/standing';

/** What a phone is told of a document, as the sender of the version with this id. */
export function describePresentVersion(
  db: Database,
  family: Family,
  sentId: string,
): PresentVersion {
  const { versions, present } = family;
  const { serverDocId, fieldValues, refund, listLabels, suggestedKeys } = cleanRecord(
    present.record,
  );
  const standing = judgeStanding(family);
  const pageRefs = readPageRefs(db, present.sequence);
  const since = versions.slice(versions.findIndex(({ record }) => record.serverDocId === sentId));
  const isFixed =
    serverDocId !== sentId && [present, ...since].some(({ record }) => record.correctedBy);
  return {
    serverDocId,
    fieldValues,
    refund,
    listLabels,
    suggestedKeys: suggestedKeys.filter((key) => !standing.isConfirmed(key)),
    pageRefs,
    pagesRemoved: pageRefs.some((ref) => db.count('pages WHERE ref = ?', ref) === 0) || undefined,
    fixedByOffice: isFixed || undefined,
    voided: standing.voided && true,
  };
}

/** Whether it says nothing beyond what was sent under this id. */
export function isAsSent(version: PresentVersion, { present }: Family, sentId: string): boolean {
  const { serverDocId, suggestedKeys, voided, pagesRemoved } = version;
  const isUnchecked = suggestedKeys.length === present.record.suggestedKeys.length;
  return serverDocId === sentId && isUnchecked && !voided && !pagesRemoved;
}
