import { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import { makeDocumentPdf } from '../../delivery/documentPdf';
import { Refusal } from '../../errors';
import type { Catalog, ListedDocument } from '../../office/catalog/catalog';
import { findPdfProblem } from '../../office/export/zip';
import type { Routes } from '../routes/route';
import { sendDownload } from './render';
import { sendDocumentPage } from './review/page';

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
  const { catalog, pageChecks, context } = core;

  scope.get('/documents/:id', async (request, reply) =>
    sendDocumentPage(core, reply, await findRequestedDocument(catalog, request)),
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
};
