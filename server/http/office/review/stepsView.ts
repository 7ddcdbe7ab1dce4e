import type { FastifyRequest } from 'fastify';
import type { Core } from '../../../core';
import type { ListedDocument } from '../../../office/catalog/catalog';
import { buildDocumentView } from '../../../office/documentView';
import { buildQuery, buildReturnQuery, parseFilters } from '../filters';
import { findOutcome, type Outcome } from './outcome';

/** Counting them all would slow each step through a long list. */
const MOST_COUNTED = 99;

/** The document's place in the list that it was opened from. */
interface StepsView {
  query: string;
  returnQuery: string;
  outcome?: Outcome;
  previous?: string;
  next?: string;
  /** So that the browser can fetch it ahead. */
  nextHasPhoto: boolean;
  remaining?: string;
}

export async function buildStepsView(
  core: Core,
  request: FastifyRequest,
  document: ListedDocument,
): Promise<StepsView> {
  const { catalog, context } = core;
  const filters = parseFilters(request.query);
  const [{ previous, next }, ahead] = await Promise.all([
    catalog.findNeighbours(document, filters),
    filters.look ? catalog.search(filters).list('next', document.sequence, MOST_COUNTED + 1) : [],
  ]);
  const nextDocument = next ? catalog.findById(next) : undefined;
  const nextView = nextDocument && buildDocumentView(nextDocument, context.settings.current);
  const outcome = findOutcome(core, request);
  const count = ahead.length > MOST_COUNTED ? `Over ${MOST_COUNTED}` : ahead.length;
  return {
    query: buildQuery(filters),
    returnQuery: buildReturnQuery(filters, document),
    outcome,
    // A document that was just dealt with may have left the list.
    previous: outcome?.id ?? previous,
    next,
    nextHasPhoto: nextView?.shows === 'photos',
    remaining: count ? `${count} more` : undefined,
  };
}
