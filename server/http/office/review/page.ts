import type { FastifyReply } from 'fastify';
import type { Core } from '../../../core';
import { findPostingBatch } from '../../../office/batches/postings';
import type { ListedDocument } from '../../../office/catalog/catalog';
import { findFields } from '../../../office/catalog/facts';
import { buildDocumentView, formatMoney, type DocumentView } from '../../../office/documentView';
import { readPageTexts } from '../../../store/documentRows';
import { formatMoment } from '../../../utils/time';
import { sendView } from '../render';
import { listDifferences } from './changes';
import { buildFormView } from './formView';
import { buildRetakeView } from './retakeView';
import { listSheets } from './sheets';
import { buildStandingView } from './standingView';
import { buildStepsView } from './stepsView';
import { buildTimeline, describeVersion } from './timeline';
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

/** The document's pages, beside its fields and all that can be decided about it. */
export async function sendDocumentPage(
  core: Core,
  reply: FastifyReply,
  document: ListedDocument,
  refused: Refused = {},
): Promise<FastifyReply> {
  const { catalog, reviews, statements, pageChecks, context } = core;
  const { db } = context;
  const settings = context.settings.current;
  const { record, sequence } = document;
  const view = (one: ListedDocument): DocumentView => buildDocumentView(one, settings);
  const fields = findFields(record, settings.docTypes);

  const twins = catalog.findDuplicates(document);
  const [steps, sheets, [twinSheet]] = await Promise.all([
    buildStepsView(core, reply.request, document),
    listSheets(pageChecks, document),
    twins[0] ? listSheets(pageChecks, twins[0]) : [],
  ]);
  const review = reviews.read(record.serverDocId);
  const standing = buildStandingView(document, review, settings);
  const isOpen = !!standing.revision && !standing.voided;
  const versions = review ? catalog.read(review.versions.map((one) => one.sequence)) : [document];
  const charge = statements.reports.findTiedCharge(record.serverDocId);

  return sendView(reply, 'document', {
    ...steps,
    ...standing,
    ...buildFormView(record, {
      ...refused,
      settings,
      pageTexts: readPageTexts(db, sequence),
      isConfirmed: (key) => !isOpen || !!review?.isConfirmed(key),
    }),
    isOpen,
    document: view(document),
    captured: record.capturedAt && formatMoment(record.capturedAt),
    undelivered: document.undelivered,
    postedIn: findPostingBatch(db, record.serverDocId),
    sheets,
    twins: twins.map(view),
    twinSheet,
    tickets: record.kind === 'ap_invoice' && catalog.findTickets(document).map(view),
    charge: charge && { ...charge, amount: formatMoney(charge.cents) },
    retake: buildRetakeView(core, document),
    timeline: buildTimeline(db, versions, review?.entries ?? [], fields),
    maxReasonLength: MAX_REASON_LENGTH,
    dialog: refused.dialog,
    failure: refused.failure,
    stale: refused.stale && {
      correction: refused.stale.sequence !== sequence && describeVersion(record),
      changes: listDifferences([refused.stale.record, record], fields),
    },
  });
}
