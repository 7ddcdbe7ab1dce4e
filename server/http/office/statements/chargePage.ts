import type { FastifyReply } from 'fastify';
import { listPeople } from '../../../accounts/people';
import type { Core } from '../../../core';
import { Refusal } from '../../../errors';
import { buildDocumentView } from '../../../office/documentView';
import { describeEntry, isMovedTie } from '../../../office/history/describeEntry';
import type { Entry } from '../../../office/history/events';
import { readChargeEntries } from '../../../office/history/readEntries';
import { MAX_REASON_LENGTH } from '../../../office/statements/decisions';
import { formatMoment } from '../../../utils/time';
import type { Routes } from '../../routes/route';
import { buildQuery } from '../filters';
import { findJobList } from '../listControls';
import { sendView } from '../render';
import { listSheets } from '../review/sheets';
import { describeAuthor, type Step } from '../review/timeline';
import { findNeighbourId, parseChargeAddress, parseChargeFilters } from './chargeList';
import { buildChargeView, findOutcome } from './chargeView';
import { describeObstacle } from './chase';
import { compareValues } from './comparison';

/** `describeEntry` tells these from the receipt's side. */
const CHARGE_WORDS: Partial<Record<Entry['type'], string>> = {
  tie: 'tied it to a receipt',
  untie: 'undid the tie',
  refuseTie: 'refused a receipt for it',
};

/** Why a form changed nothing, and what was typed in it. */
interface Refused {
  failure: string;
  typed: { reason: string; job: string };
}

function buildTimeline({ context }: Core, chargeId: string): Step[] {
  return readChargeEntries(context.db, chargeId)
    .map((entry) => ({
      at: formatMoment(entry.at),
      who: describeAuthor(entry),
      did: (!isMovedTie(entry) && CHARGE_WORDS[entry.type]) || describeEntry(entry),
      changes: [],
    }))
    .reverse();
}

/** A charge beside one receipt: its own, the one that `receipt` in the address names, or the proposal. */
export async function sendChargePage(
  core: Core,
  reply: FastifyReply,
  refused?: Refused,
): Promise<FastifyReply> {
  const { catalog, pageChecks, context } = core;
  const { reports } = core.statements;
  const { request } = reply;
  const { statement, chargeId } = parseChargeAddress(request);
  const charge = reports.hasCharge(statement, chargeId) && (await reports.readCharge(chargeId));
  if (!charge) throw new Refusal('not_found', 'This statement has no such charge.');

  const { tie, proposal, holder } = charge;
  const ranked = tie ? [] : await reports.listCandidates(charge.id);
  const others = ranked.filter(({ documentId }) => documentId !== proposal?.documentId);
  const candidates = proposal ? [proposal, ...others] : others;
  const chosenId = (request.query as { receipt?: unknown }).receipt;
  const receipt = tie ?? candidates.find(({ documentId }) => documentId === chosenId) ?? proposal;
  const document = receipt && catalog.findById(receipt.documentId);
  const filters = parseChargeFilters(request);

  return sendView(reply, 'statements/charge', {
    number: statement,
    charge: buildChargeView(charge),
    receipt,
    values: receipt ? compareValues(charge, receipt) : [],
    document: document && buildDocumentView(document, context.settings.current),
    sheets: document ? await listSheets(pageChecks, document) : [],
    candidates: candidates
      .filter((candidate) => candidate !== receipt)
      .map((candidate) => ({
        ...candidate,
        query: buildQuery({ ...filters, receipt: candidate.documentId }),
      })),
    obstacle: holder && describeObstacle(core, holder),
    people: listPeople(context.db),
    jobList: findJobList(context.settings.current),
    maxLength: MAX_REASON_LENGTH,
    timeline: buildTimeline(core, charge.id),
    outcome: await findOutcome(reports, request),
    previous: await findNeighbourId(reports, request, 'previous'),
    next: await findNeighbourId(reports, request, 'next'),
    query: buildQuery(filters),
    returnQuery: buildQuery({ ...filters, at: charge.id }),
    ...refused,
  });
}

export const chargePageRoutes: Routes = (scope, core) => {
  scope.get('/statements/:number/charges/:id', (_request, reply) => sendChargePage(core, reply));
};
