import type { FastifyRequest } from 'fastify';
import type { Core } from '../../../core';
import { findFields } from '../../../office/catalog/facts';
import { buildDocumentView } from '../../../office/documentView';
import { listDifferences } from './changes';

/** What became of the document that the clerk has just left. */
export interface Outcome {
  id: string;
  text: string;
  /** It needs another look. */
  isOpen: boolean;
  /** Given for a void, which the next page can undo. */
  revision?: string;
}

/** `done` in the address names the version that was on screen. The rest is read, so it is true. */
export function findOutcome(core: Core, { query }: FastifyRequest): Outcome | undefined {
  const { catalog, reviews, context } = core;
  const seen = catalog.findById(String((query as { done?: unknown }).done));
  const review = seen && reviews.read(seen.record.serverDocId);
  const present = review && catalog.findById(review.present.record.serverDocId);
  if (!seen || !review || !present) return undefined;

  const settings = context.settings.current;
  const { id, title, amount } = buildDocumentView(present, settings);
  const name = `${title} ${amount}`.trim();
  if (review.voided) {
    return { id, text: `Voided ${name}`, isOpen: false, revision: review.revision };
  }
  const fields = findFields(present.record, settings.docTypes);
  const fixes = listDifferences([seen.record, present.record], fields).map(
    ({ label, values }) => `${label} ${values.join(' → ')}`,
  );
  const isOpen = present.flags.includes('duplicate');
  const start = isOpen ? 'Still a likely duplicate. ' : '';
  if (fixes.length > 0) return { id, isOpen, text: `${start}Fixed ${title}: ${fixes.join(', ')}` };
  if (review.checked) return { id, isOpen, text: `${start}Checked ${name}` };
  return review.notDuplicateAt ? { id, isOpen, text: `Not a duplicate: ${name}` } : undefined;
}
