import type { FastifyReply, FastifyRequest } from 'fastify';
import { notFoundRefusal } from '../problems';
import type { Routes } from '../routes/route';
import { unlessMissing } from '../../store/durable';
import { readPdfPageCount } from '../../store/pageFiles';
import { digest } from '../../utils/digest';
import { drawThumbnail } from '../../office/thumbnails';
import { findRequestedDocument } from './document';

export const pictureRoutes: Routes = (scope, { catalog, context }) => {
  async function read(file: string): Promise<Buffer> {
    const bytes = await unlessMissing(context.pageFiles.read(file));
    if (!bytes) throw notFoundRefusal();
    return bytes;
  }

  /** The browser may keep a picture, but asks each time, so that signing out ends its use. */
  async function sendPage(
    request: FastifyRequest,
    reply: FastifyReply,
    loadPicture: (file: string) => Promise<Buffer>,
  ): Promise<FastifyReply> {
    const { pageFiles, pagesRemoved } = await findRequestedDocument(catalog, request);
    const file = pageFiles[Number((request.params as { number?: string }).number ?? 1) - 1];
    if (!file || pagesRemoved || readPdfPageCount(file)) throw notFoundRefusal();
    const tag = digest(file, await context.pageFiles.readSize(file));
    reply.header('cache-control', 'private, no-cache').header('etag', `"${tag}"`);
    if (request.headers['if-none-match']?.includes(tag)) return reply.code(304).send();
    return reply.type('image/jpeg').send(await loadPicture(file));
  }

  // For web/officePdf.ts. The sandbox keeps a stranger's file out of our origin, if it is opened.
  scope.get('/documents/:id/imported', async (request, reply) => {
    const { pageFiles, pagesRemoved } = await findRequestedDocument(catalog, request);
    const file = pageFiles.find(readPdfPageCount);
    if (!file || pagesRemoved) throw notFoundRefusal();
    const pdf = await read(file);
    return reply
      .type('application/pdf')
      .header('content-security-policy', "default-src 'none'; sandbox")
      .send(pdf);
  });
  scope.get('/documents/:id/pages/:number', (request, reply) => sendPage(request, reply, read));
  scope.get('/documents/:id/thumbnail/:number?', (request, reply) =>
    sendPage(request, reply, (file) => drawThumbnail(() => read(file))),
  );
};
