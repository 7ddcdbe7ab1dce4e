import type { Settings } from '../../../config/settings';
import type { ListedDocument } from '../../../office/catalog/catalog';
import { findFields } from '../../../office/catalog/facts';
import type { Review } from '../../../office/review/reviews';
import { formatMoment } from '../../../utils/time';
import { listDifferences, type Difference } from './changes';
import { describeAuthor, describeVersion } from './timeline';

interface CrossedView {
  /** The present one first. Against a void, it may be the only one. */
  versions: { id: string; who: string; did: string; at: string }[];
  differences: Difference[];
}

/** Where a version stands. It is empty while the catalog has not taken the version in. */
interface StandingView {
  /** Only the present version has one, and so can be decided on. */
  revision?: string;
  replacedBy?: string;
  confirmation?: string;
  voided?: { who: string; at: string; reason: string };
  crossed?: CrossedView;
}

function buildCrossedView({ present, crossed }: Review, { docTypes }: Settings): CrossedView {
  const records = [...new Set([present, ...crossed])].map(({ record }) => record);
  return {
    versions: records.map((record) => ({
      ...describeVersion(record),
      id: record.serverDocId,
      at: formatMoment(record.receivedAt),
    })),
    differences: listDifferences(records, findFields(present.record, docTypes)),
  };
}

export function buildStandingView(
  { sequence }: ListedDocument,
  review: Review | undefined,
  settings: Settings,
): StandingView {
  if (!review) return {};
  const { present, revision, checked, entries, voided, crossed } = review;
  if (present.sequence !== sequence) return { replacedBy: present.record.serverDocId };
  const check = checked ? entries.findLast(({ type }) => type === 'check') : undefined;
  return {
    revision,
    confirmation: check && `Checked by ${describeAuthor(check)}, ${formatMoment(check.at)}`,
    voided: voided && {
      who: describeAuthor(voided),
      at: formatMoment(voided.at),
      reason: voided.reason,
    },
    crossed: crossed.length > 0 ? buildCrossedView(review, settings) : undefined,
  };
}
