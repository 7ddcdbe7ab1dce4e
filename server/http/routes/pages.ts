import type { IncomingMessage } from 'node:http';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import { pageReceiptSchema } from '../../../src/common/api/protocol';
import { Refusal } from '../../errors';
import { checkPageSize } from '../../intake/pages';
import { problems, security, type Routes } from './route';

export const putPage = {
  operationId: 'putPage',
  summary: 'Upload one page as a JPEG; a repeat gives the same ref',
  security,
  params: z.object({ pageId: z.guid() }),
  response: {
    200: pageReceiptSchema,
    ...problems('bad_request', 'session_expired', 'unlicensed'),
    ...problems('too_large', 'not_jpeg', 'rate_limited'),
  },
};

/** A refused upload is read to its end: a client that is cut off never sees why it was refused. */
async function* bodyOf(message: IncomingMessage): AsyncIterable<Buffer> {
  try {
    yield* message.iterator({ destroyOnReturn: false });
  } catch {
    throw new Refusal('bad_request', 'The upload was broken off.');
  } finally {
    message.resume();
  }
}

export const pageRoutes: Routes = (scope, core) => {
  // The body is left as a stream, and judged by its bytes rather than by its Content-Type.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _body, done) => done(null));
  scope
    .withTypeProvider<ZodTypeProvider>()
    .put('/pages/:pageId', { schema: putPage }, (request) => {
      checkPageSize(Number(request.headers['content-length'] ?? 0));
      return core.pages.put(request.user, request.params.pageId, bodyOf(request.raw));
    });
};
