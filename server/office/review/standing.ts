import type { Entry } from '../history/events';
import { buildDuplicateKey } from '../catalog/facts';
import type { Family, Version } from './family';

/** What follows for a document's present version from its family's history. */
export interface Standing {
  checked: boolean;
  /** The fields whose values a clerk's check or the card statement has confirmed. */
  isConfirmed(key: string): boolean;
  /** The entry that made it void, if it still is. */
  voided?: Entry & { type: 'void' };
  /** When a clerk said that a version with these values is not a duplicate, in milliseconds. */
  notDuplicateAt?: number;
  /** The versions that a phone and a clerk made past each other, and no clerk has seen since. */
  crossed: Version[];
}

function findCrossed({ versions, present, entries }: Family, isVoid: boolean): Version[] {
  const decisions = entries.filter((entry) => entry.type === 'check' || entry.type === 'void');
  const passedOver = new Set(decisions.flatMap(({ otherIds }) => otherIds));
  const unseen = versions.filter(({ record }) => !passedOver.has(record.serverDocId));
  if (isVoid) {
    const isDecided = (id: string): boolean =>
      decisions.some(({ documentId }) => id.startsWith(documentId));
    return unseen.filter(({ record }) => !isDecided(record.serverDocId));
  }
  if (!versions.some(({ record }) => record.correctedBy)) return [];
  const corrected = new Set(versions.map(({ record }) => record.corrects));
  return unseen.filter((one) => one !== present && !corrected.has(one.record.serverDocId));
}

function findNotDuplicateTime({ versions, present, entries }: Family): number | undefined {
  const key = buildDuplicateKey(present.record);
  const alike = versions.filter(({ record }) => buildDuplicateKey(record) === key);
  const entry = entries.findLast(
    (one) =>
      one.type === 'notDuplicate' &&
      alike.some(({ record }) => record.serverDocId === one.documentId),
  );
  return entry && Date.parse(entry.at);
}

/** A void for a lost change ends once a phone has sent the correction that the books hold. */
function findVoid({ entries, lastBatch }: Family): Standing['voided'] {
  const last = entries.findLast(({ type }) => type === 'void' || type === 'unvoid');
  return last?.type === 'void' && lastBatch < (last.batch ?? Infinity) ? last : undefined;
}

export function judgeStanding(family: Family): Standing {
  const { present, entries } = family;
  const own = entries.filter(
    (entry) => 'documentId' in entry && entry.documentId === present.record.serverDocId,
  );
  const checked = own.some(({ type }) => type === 'check');
  const lastTying = own.findLast(({ type }) => type === 'tie' || type === 'untie');
  const confirmedKeys = lastTying?.type === 'tie' ? lastTying.confirmedKeys : [];
  const voided = findVoid(family);
  return {
    checked,
    isConfirmed: (key) => checked || confirmedKeys.includes(key),
    voided,
    notDuplicateAt: findNotDuplicateTime(family),
    crossed: findCrossed(family, !!voided),
  };
}
