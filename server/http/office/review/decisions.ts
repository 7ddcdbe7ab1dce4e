import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { maskCardNumbers } from '../../../../src/common/model/cardNumbers';
import { Refusal } from '../../../errors';
import type { ListedDocument } from '../../../office/catalog/catalog';
import { findFields } from '../../../office/catalog/facts';
import { MAX_NOTE_LENGTH } from '../../../office/requests/requests';
import { StaleReview, type Seen } from '../../../office/review/reviews';
import { plainText } from '../../../utils/plainText';
import { explainFailure } from '../../problems';
import type { Routes } from '../../routes/route';
import { formField } from '../access';
import { findRequestedDocument } from '../document';
import { buildQuery, parseFilters } from '../filters';
import { END_OF_LIST } from './endOfList';
import { MAX_REASON_LENGTH, sendDocumentPage, type Refused } from './page';
import { readTypedEdit } from './typedEdit';

/** Where the clerk goes after a decision. */
type Destination = 'next' | 'stay';

interface Decision {
  /** What goes back into the form if nothing is changed. */
  typed?: Refused;
  /** The form must be put right first. */
  isIncomplete?: boolean;
  carryOut(seen: Seen): Promise<Destination>;
}

/** A reason or a note, which is kept for good and so holds no card number. */
function readRemark(request: FastifyRequest, name: string): string {
  return maskCardNumbers(plainText(formField(request, name)).replace(/\s+/g, ' ').trim());
}

function findRemarkError(text: string, maxLength: number, demand: string): string | undefined {
  if (text && text.length <= maxLength) return undefined;
  return `${demand}, in at most ${maxLength} characters.`;
}

/** The forms of a document's page. */
export const decisionRoutes: Routes = (scope, core) => {
  const { catalog, reviews, requests, context } = core;

  function findPresent(shown: ListedDocument): ListedDocument {
    const sequence = reviews.read(shown.record.serverDocId)?.present.sequence ?? shown.sequence;
    return catalog.read([sequence])[0] ?? shown;
  }

  async function redirect(
    reply: FastifyReply,
    shown: ListedDocument,
    to: Destination,
  ): Promise<unknown> {
    const filters = parseFilters(reply.request.query);
    const present = findPresent(shown);
    const { serverDocId } = present.record;
    if (to === 'stay') return reply.redirect(`../${serverDocId}${buildQuery(filters)}`, 303);
    let { next } = await catalog.findNeighbours(shown, filters);
    // In a sorted list, a fix may come right after the version that it replaces.
    if (next === serverDocId) ({ next } = await catalog.findNeighbours(present, filters));
    const query = buildQuery({ done: shown.record.serverDocId, ...filters });
    return reply.redirect(`../${next ?? END_OF_LIST}${query}`, 303);
  }

  function addRoute(
    name: string,
    read: (request: FastifyRequest, shown: ListedDocument) => Decision,
  ): void {
    scope.post(`/documents/:id/${name}`, async (request, reply) => {
      const shown = await findRequestedDocument(catalog, request);
      const { typed, isIncomplete, carryOut } = read(request, shown);
      const revision = formField(request, 'revision');
      const seen = { documentId: shown.record.serverDocId, revision, clerk: request.clerk.user };
      // The page that comes back has the present revision, so it must show what has changed.
      const refuse = (status: number, refused?: Refused): Promise<unknown> => {
        const isStale = (reviews.read(seen.documentId)?.revision ?? '') !== revision;
        const more = { ...typed, ...refused, stale: isStale ? shown : undefined };
        return sendDocumentPage(core, reply.code(status), findPresent(shown), more);
      };
      if (isIncomplete) return refuse(400);
      return carryOut(seen).then(
        (destination) => redirect(reply, shown, destination),
        (error: FastifyError) => {
          if (error instanceof StaleReview) return refuse(409);
          const { status, message, extra } = explainFailure(error, request, context.log);
          return refuse(status, extra.fields ? { errors: extra.fields } : { failure: message });
        },
      );
    });
  }

  addRoute('check', (request, shown) => {
    const edit = readTypedEdit(request, shown.record, context.settings.current);
    return {
      typed: { edit },
      isIncomplete: Object.values(edit.isNoCard).includes(false),
      carryOut: (seen) => reviews.edit(seen, edit).then(() => 'next'),
    };
  });

  // Settles crossed changes with the values of one of the versions.
  addRoute('keep', (request, shown) => {
    const id = formField(request, 'version');
    const versions = catalog.findVersions(shown);
    const { record } = versions.find((one) => one.record.serverDocId === id) ?? shown;
    const fields = findFields(record, context.settings.current.docTypes);
    const values = fields.map(({ key }) => [key, record.fieldValues[key] ?? ''] as const);
    const edit = { values: Object.fromEntries(values), refund: !!record.refund, isNoCard: {} };
    return { typed: { edit }, carryOut: (seen) => reviews.edit(seen, edit).then(() => 'next') };
  });

  addRoute('not-duplicate', (_request, shown) => ({
    async carryOut(seen) {
      await reviews.markNotDuplicate(seen);
      return findPresent(shown).flags.length > 0 ? 'stay' : 'next';
    },
  }));

  addRoute('void', (request) => {
    const text = readRemark(request, 'reason');
    const error = findRemarkError(text, MAX_REASON_LENGTH, 'Give the reason');
    return {
      typed: { dialog: { name: 'void', text, error } },
      isIncomplete: !!error,
      async carryOut(seen) {
        // Two clerks may each take the other's document for the one that stays.
        if (reviews.read(formField(request, 'twin'))?.voided) {
          throw new Refusal('bad_request', 'Its likely duplicate has been voided meanwhile.');
        }
        await reviews.void(seen, text);
        return 'next';
      },
    };
  });

  addRoute('unvoid', () => ({ carryOut: (seen) => reviews.unvoid(seen).then(() => 'stay') }));

  addRoute('retake', (request, shown) => {
    const text = readRemark(request, 'note');
    const error = findRemarkError(text, MAX_NOTE_LENGTH, 'Say what is wrong');
    const page = Number(formField(request, 'page')) || undefined;
    return {
      typed: { dialog: { name: 'retake', text, page, error } },
      isIncomplete: !!error,
      async carryOut({ clerk }) {
        // The pages that the note is about may have been replaced.
        if (shown.replaced) throw new StaleReview();
        await requests.askForRetake(shown, { note: text, page }, clerk);
        return 'stay';
      },
    };
  });

  addRoute('withdraw', (_request, shown) => ({
    carryOut: ({ clerk }) => requests.withdrawRetake(shown, clerk).then(() => 'stay'),
  }));
};
