import { Readable } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { makeDocumentPdf } from '../../delivery/documentPdf';
import { Refusal } from '../../errors';
import type { Routes } from '../routes/route';
import { plainText } from '../../utils/plainText';
import { formatMoment } from '../../utils/time';
import type { Catalog, ListedDocument } from '../../office/catalog/catalog';
import { buildFieldViews, buildDocumentView, type DocumentView } from '../../office/documentView';
import { findPdfProblem } from '../../office/export/zip';
import { parseFilters, buildQuery } from './filters';
import { sendDownload, sendView } from './render';
import { MAX_NOTE_LENGTH } from '../../office/retakes';
import { formField } from './access';

/** The document that a route's `:id` names. */
export async function findRequestedDocument(
  catalog: Catalog,
  request: FastifyRequest,
): Promise<ListedDocument> {
  await catalog.takeInRecent();
  const document = catalog.findById((request.params as { id: string }).id);
  if (!document) throw new Refusal('not_found', 'There is no document with that id.');
  return document;
}

export const documentRoutes: Routes = (scope, core) => {
  const { catalog, retakes, pageChecks, context } = core;
  const view = (document: ListedDocument): DocumentView =>
    buildDocumentView(document, context.settings.current.docTypes);

  async function show(reply: FastifyReply, document: ListedDocument, more = {}): Promise<unknown> {
    const { sequence, record, pageFiles, pagesRemoved } = document;
    const filters = parseFilters(reply.request.query);
    const search = catalog.search(filters);
    const idAt = (sequences: number[]): string | undefined =>
      catalog.read(sequences)[0]?.record.serverDocId;
    const pages = (pagesRemoved ? [] : pageFiles).map(async (file, at) => ({
      number: at + 1,
      whole: await pageChecks.seemsWhole(file),
      unreadable: record.unreadablePages?.includes(at + 1),
    }));
    const versions = catalog.findVersions(document);
    const retake = retakes.find(document);
    return sendView(reply, 'document', {
      document: view(document),
      fields: buildFieldViews(record, context.settings.current.docTypes),
      pages: await Promise.all(pages),
      captured: record.capturedAt && formatMoment(record.capturedAt),
      query: buildQuery(filters),
      previous: idAt(await search.after(sequence, 1)),
      next: idAt(await search.before(sequence, 1)),
      versions: versions.length > 1 ? versions.map(view) : [],
      replacedBy:
        document.replaced && versions.find(({ replaced }) => !replaced)?.record.serverDocId,
      duplicates: catalog.findDuplicates(document).map(view),
      retake: retake && { ...retake, askedAt: formatMoment(retake.askedAt) },
      senderRemoved: !retakes.canReachSender(document),
      maxNoteLength: MAX_NOTE_LENGTH,
      ...more,
    });
  }

  function backTo(reply: FastifyReply, { record }: ListedDocument): FastifyReply {
    const query = buildQuery(parseFilters(reply.request.query));
    return reply.redirect(`../${record.serverDocId}${query}#retake`, 303);
  }

  scope.get('/documents/:id', async (request, reply) =>
    show(reply, await findRequestedDocument(catalog, request)),
  );

  scope.get('/documents/:id/pdf', async (request, reply) => {
    const document = await findRequestedDocument(catalog, request);
    const problem = await findPdfProblem(pageChecks, document);
    if (problem) throw new Refusal('not_found', `This document has no PDF. ${problem}`);
    return sendDownload(reply, {
      name: `${document.record.serverDocId}.pdf`,
      type: 'application/pdf',
      content: Readable.from(makeDocumentPdf(context, document), { objectMode: false }),
    });
  });

  scope.post('/documents/:id/retake', async (request, reply) => {
    const document = await findRequestedDocument(catalog, request);
    const note = plainText(formField(request, 'note')).replace(/\s+/g, ' ').trim();
    if (!note || note.length > MAX_NOTE_LENGTH) {
      const noteProblem = `Say what is wrong, in at most ${MAX_NOTE_LENGTH} characters.`;
      return show(reply.code(400), document, { note, noteProblem });
    }
    await retakes.ask(document, note, request.clerk.user);
    return backTo(reply, document);
  });

  scope.post('/documents/:id/withdraw', async (request, reply) => {
    const document = await findRequestedDocument(catalog, request);
    await retakes.withdraw(document);
    return backTo(reply, document);
  });
};
