import * as z from 'zod/mini';
import { pageReplySchema } from '../../../src/common/api/protocol';
import { checkFileSize } from '../../intake/upload';
import { streamBody, streamBodies } from '../streamedBody';
import { problems, type Routes } from './route';

export const putPage = {
  operationId: 'putPage',
  summary: 'Upload one page as a JPEG, or a whole document as a PDF; a repeat gives the same ref',
  params: z.object({ pageId: z.guid() }),
  response: {
    200: pageReplySchema,
    ...problems('bad_request', 'session_expired', 'unlicensed'),
    ...problems('page_differs', 'too_large', 'not_jpeg', 'quota_exceeded', 'storage_full'),
    ...problems('pdf_damaged', 'pdf_locked', 'pdf_too_long'),
  },
};

export const pageRoutes: Routes = (scope, core) => {
  streamBodies(scope);
  scope.put('/pages/:pageId', { schema: putPage }, (request) => {
    const length = Number(request.headers['content-length'] ?? 0);
    checkFileSize(length);
    return core.uploads.put(request.user, request.params.pageId, streamBody(request.raw), length);
  });
};
