import type { FastifyReply } from 'fastify';
import { KINDS } from '../../../../src/common/model/kinds';
import { english } from '../../../../src/common/strings/english';
import type { Core } from '../../../core';
import { findPostingBatch, listPostings } from '../../../office/batches/postings';
import type { ListedDocument } from '../../../office/catalog/catalog';
import { findFields } from '../../../office/catalog/facts';
import { buildDocumentView, type DocumentView } from '../../../office/documentView';
import type { Review } from '../../../office/review/reviews';
import { readPageTexts } from '../../../store/documentRows';
import { formatMoment } from '../../../utils/time';
import { buildQuery, buildReturnQuery, parseFilters } from '../filters';
import { sendView } from '../render';
import { listDifferences } from './changes';
import { buildFieldViews } from './fields';
import { findOutcome } from './outcome';
import { buildRetakeView } from './retakeView';
import { listSheets } from './sheets';
import { buildTimeline, describeAuthor, describeVersion } from './timeline';
import type { TypedEdit } from './typedEdit';

export const MAX_REASON_LENGTH = 200;

/** A form that changed nothing, with all that was typed into it. */
export interface Refused {
  edit?: TypedEdit;
  /** By field key. */
  errors?: Record<string, string>;
  dialog?: { name: 'void' | 'retake'; text: string; page?: number; error?: string };
  /** The version that the clerk's page showed, if the document has changed since. */
  stale?: ListedDocument;
  failure?: string;
}

/** The versions to choose between, the present one first. Against a void, that is all there is. */
function listCrossed(versions: ListedDocument[], { present, crossed }: Review): ListedDocument[] {
  const sequences = crossed.length > 0 ? [present, ...crossed].map((one) => one.sequence) : [];
  return [...new Set(sequences)].flatMap((sequence) =>
    versions.filter((version) => version.sequence === sequence),
  );
}

function describeConfirmation({ checked, entries }: Review): string | undefined {
  const check = checked ? entries.findLast(({ type }) => type === 'check') : undefined;
  return check && `Checked by ${describeAuthor(check)}, ${formatMoment(check.at)}`;
}

/** The document's pages, beside its fields and all that can be decided about it. */
export async function sendDocumentPage(
  core: Core,
  reply: FastifyReply,
  document: ListedDocument,
  refused: Refused = {},
): Promise<FastifyReply> {
  const { catalog, reviews, pageChecks, context } = core;
  const settings = context.settings.current;
  const { record } = document;
  const { edit } = refused;
  const view = (one: ListedDocument): DocumentView => buildDocumentView(one, settings);
  const fields = findFields(record, settings.docTypes);
  const filters = parseFilters(reply.request.query);

  // Nothing is awaited among these, so that the revision is that of what the page shows.
  const review = reviews.read(record.serverDocId);
  const isPresent = review?.present.sequence === document.sequence;
  const versions = review ? catalog.read(review.versions.map((one) => one.sequence)) : [document];
  const crossed = isPresent ? listCrossed(versions, review) : [];
  const twins = catalog.findDuplicates(document);
  const postings = listPostings(
    context.db,
    versions.map((one) => one.record.serverDocId),
  );
  const timeline = buildTimeline({ versions, entries: review?.entries ?? [], postings }, fields);
  const outcome = findOutcome(core, reply.request);

  const [{ previous, next }, sheets, twinSheets] = await Promise.all([
    catalog.findNeighbours(document, filters),
    listSheets(pageChecks, document),
    twins[0] ? listSheets(pageChecks, twins[0]) : [],
  ]);
  const nextDocument = next ? catalog.findById(next) : undefined;
  return sendView(reply, 'document', {
    ...refused,
    document: view(document),
    captured: record.capturedAt && formatMoment(record.capturedAt),
    postedIn: findPostingBatch(context.db, record.serverDocId),
    undelivered: document.undelivered,
    query: buildQuery(filters),
    returnQuery: buildReturnQuery(filters, document),
    // A document that was just dealt with may have left the list.
    previous: outcome?.id ?? previous,
    next,
    nextHasPhoto: nextDocument && view(nextDocument).shows === 'photos',
    outcome,
    sheets,
    twins: twins.map(view),
    tickets: record.kind === 'ap_invoice' && catalog.findTickets(document).map(view),
    twinSheet: twinSheets[0],
    fields: buildFieldViews(record, {
      ...refused,
      settings,
      pageTexts: readPageTexts(context.db, document.sequence),
      isConfirmed: (key) => !isPresent || !!review.voided || review.isConfirmed(key),
    }),
    hasUnsavedEdit: Object.keys(edit?.values ?? {}).length > 0 || edit?.refund !== undefined,
    formerValues: Object.entries(record.fieldValues).filter(
      ([key]) => !fields.some((field) => field.key === key),
    ),
    refund: KINDS[record.kind].refundable && {
      checked: edit?.refund ?? record.refund,
      unconfirmed: record.suggestedKeys.includes('refund') && !review?.isConfirmed('refund'),
    },
    cardWords: english.details,
    revision: isPresent && review.revision,
    replacedBy: !isPresent && review?.present.record.serverDocId,
    confirmation: isPresent && describeConfirmation(review),
    voided: review?.voided && {
      who: describeAuthor(review.voided),
      at: formatMoment(review.voided.at),
      reason: review.voided.reason,
    },
    maxReasonLength: MAX_REASON_LENGTH,
    crossed: crossed.length > 0 && {
      versions: crossed.map((one) => ({ ...view(one), ...describeVersion(one) })),
      differences: listDifferences(
        crossed.map((one) => one.record),
        fields,
      ),
    },
    stale: refused.stale && {
      step: timeline.find(({ versionId }) => versionId === record.serverDocId),
      isCorrected: refused.stale.sequence !== document.sequence,
      changes: listDifferences([refused.stale.record, record], fields),
    },
    retake: buildRetakeView(core, document),
    timeline,
  });
}
