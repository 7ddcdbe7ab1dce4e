import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import { pageReplySchema } from '../../../src/common/api/protocol';
import { checkPageSize } from '../../intake/upload';
import { bodyOf, streamBodies } from '../streamedBody';
import { problems, security, type Routes } from './route';

export const putPage = {
  operationId: 'putPage',
  summary: 'Upload one page as a JPEG; a repeat gives the same ref',
  security,
  params: z.object({ pageId: z.guid() }),
  response: {
    200: pageReplySchema,
    ...problems('bad_request', 'session_expired', 'unlicensed'),
    ...problems('page_differs', 'too_large', 'not_jpeg', 'rate_limited', 'storage_full'),
  },
};

export const pageRoutes: Routes = (scope, core) => {
  streamBodies(scope);
  scope
    .withTypeProvider<ZodTypeProvider>()
    .put('/pages/:pageId', { schema: putPage }, (request) => {
      checkPageSize(Number(request.headers['content-length'] ?? 0));
      return core.uploads.put(request.user, request.params.pageId, bodyOf(request.raw));
    });
};
