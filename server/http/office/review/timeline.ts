import type { FieldDef } from '../../../../src/common/model/docTypes';
import type { PastPosting } from '../../../office/batches/postings';
import type { ListedDocument } from '../../../office/catalog/catalog';
import { describeEntry } from '../../../office/history/describeEntry';
import type { Entry } from '../../../office/history/events';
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

interface Past {
  versions: ListedDocument[];
  entries: Entry[];
  postings: PastPosting[];
}

export function describeVersion(record: DocumentRecord): Pick<Step, 'who' | 'did'> {
  if (record.correctedBy) return { who: record.correctedBy.displayName, did: 'fixed it' };
  return { who: record.displayName, did: record.corrects ? 'sent a correction' : 'sent it' };
}

export function describeAuthor({ by }: Pick<Entry, 'by'>): string {
  return by?.displayName ?? 'The server';
}

function buildVersionStep(
  version: ListedDocument,
  versions: ListedDocument[],
  fields: FieldDef[],
): Step {
  const { record, pageFiles } = version;
  const { who, did } = describeVersion(record);
  const before = versions.find((other) => other.record.serverDocId === record.corrects);
  const hasNewPages = before && before.pageFiles.join() !== pageFiles.join();
  return {
    at: record.receivedAt,
    who,
    did: hasNewPages ? `${did} with new pages` : did,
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
export function buildTimeline({ versions, entries, postings }: Past, fields: FieldDef[]): Step[] {
  const steps = [
    ...versions.map((version) => buildVersionStep(version, versions, fields)),
    ...entries.map((entry) => buildEntryStep(entry, versions)),
    ...postings.map(buildPostingStep),
  ];
  return steps
    .sort((one, other) => Date.parse(one.at) - Date.parse(other.at))
    .reverse()
    .map((step) => ({ ...step, at: formatMoment(step.at) }));
}
