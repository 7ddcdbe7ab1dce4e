import type { FieldDef } from '../../../../src/common/model/docTypes';
import { listPostings, type PastPosting } from '../../../office/batches/postings';
import type { ListedDocument } from '../../../office/catalog/catalog';
import { describeEntry } from '../../../office/history/describeEntry';
import type { Entry } from '../../../office/history/events';
import { hasNewPhoto } from '../../../office/requests/askedPages';
import type { Database } from '../../../store/database';
import type { DocumentRecord } from '../../../store/record';
import { formatMoment } from '../../../utils/time';
import { listDifferences, type Difference } from './changes';

/** A line of a document's history. */
export interface Step {
  at: string;
  who: string;
  did: string;
  /** The version that this step made. */
  versionId?: string;
  changes: Difference[];
}

export function describeVersion(record: DocumentRecord): Pick<Step, 'who' | 'did'> {
  if (record.correctedBy) return { who: record.correctedBy.displayName, did: 'fixed it' };
  return { who: record.displayName, did: record.corrects ? 'sent a correction' : 'sent it' };
}

export function describeAuthor({ by }: Pick<Entry, 'by'>): string {
  return by?.displayName ?? 'The server';
}

function buildVersionStep(
  db: Database,
  version: ListedDocument,
  versions: ListedDocument[],
  fields: FieldDef[],
): Step {
  const { record } = version;
  const { who, did } = describeVersion(record);
  const before = versions.find((other) => other.record.serverDocId === record.corrects);
  const isRetaken = before && hasNewPhoto(db, before, version);
  return {
    at: record.receivedAt,
    who,
    did: isRetaken ? `${did} with a new photo` : did,
    versionId: record.serverDocId,
    changes: before ? listDifferences([before.record, record], fields) : [],
  };
}

/** A fix's check is stamped a moment before the version that it checks. */
function buildEntryStep(entry: Entry, versions: ListedDocument[]): Step {
  const id = 'documentId' in entry && entry.documentId;
  const madeAt = versions.find(({ record }) => record.serverDocId === id)?.record.receivedAt ?? '';
  const at = entry.at < madeAt ? madeAt : entry.at;
  return { at, who: describeAuthor(entry), did: describeEntry(entry), changes: [] };
}

function buildPostingStep(posting: PastPosting): Step {
  const did = `${posting.reversal ? 'reversed' : 'posted'} it in batch ${posting.batch}`;
  return { at: posting.at, who: describeAuthor(posting), did, changes: [] };
}

/** Who did what to any version, newest first. */
export function buildTimeline(
  db: Database,
  versions: ListedDocument[],
  entries: Entry[],
  fields: FieldDef[],
): Step[] {
  const ids = versions.map(({ record }) => record.serverDocId);
  const steps = [
    ...versions.map((version) => buildVersionStep(db, version, versions, fields)),
    ...entries.map((entry) => buildEntryStep(entry, versions)),
    ...listPostings(db, ids).map(buildPostingStep),
  ];
  return steps
    .sort((one, other) => Date.parse(one.at) - Date.parse(other.at))
    .reverse()
    .map((step) => ({ ...step, at: formatMoment(step.at) }));
}
