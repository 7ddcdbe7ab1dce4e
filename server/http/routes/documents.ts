import * as z from 'zod/mini';
import {
  cancellationSchema,
  cancelReplySchema,
  documentReplySchema,
  statusReplySchema,
  statusRequestSchema,
  submissionSchema,
} from '../../../src/common/api/protocol';
import { problems, type Routes } from './route';

const params = z.object({ clientRequestId: z.guid() });

const createDocument = {
  operationId: 'createDocument',
  summary: 'Make a document of uploaded pages; a repeat gives the same id',
  body: submissionSchema,
  response: {
    200: documentReplySchema,
    ...problems('bad_request', 'session_expired', 'unlicensed', 'kind_disabled'),
    ...problems('request_cancelled', 'too_large', 'invalid_fields', 'unknown_refs', 'storage_full'),
  },
};

const findDocument = {
  operationId: 'findDocument',
  summary: 'Find out whether a request made a document',
  params,
  response: {
    200: documentReplySchema,
    ...problems('bad_request', 'session_expired', 'not_found'),
  },
};

const cancelRequest = {
  operationId: 'cancelRequest',
  summary: 'Make sure that a request makes no document, or get the one that it made',
  params,
  body: cancellationSchema,
  response: {
    200: cancelReplySchema,
    ...problems('bad_request', 'session_expired', 'storage_full'),
  },
};

const getStatus = {
  operationId: 'getStatus',
  summary: 'Find out which documents the server has, lacks, or holds with damaged pages',
  body: statusRequestSchema,
  response: { 200: statusReplySchema, ...problems('bad_request', 'session_expired') },
};

export const documentRoutes: Routes = (scope, core) => {
  scope.post(
    '/documents',
    // The body is checked only after looking for a repeat.
    { schema: createDocument, validatorCompiler: () => () => true },
    (request) => core.documents.create(request.user, request.body),
  );

  scope.get('/documents/by-request/:clientRequestId', { schema: findDocument }, (request) =>
    core.documents.byRequest(request.user, request.params.clientRequestId),
  );

  scope.post(
    '/documents/by-request/:clientRequestId/cancel',
    { schema: cancelRequest },
    (request) =>
      core.documents.cancel(request.user, request.params.clientRequestId, request.body.pageIds),
  );

  scope.post('/documents/status', { schema: getStatus }, async ({ user, body }) =>
    core.phoneUpdates.addPresentVersions(
      await core.documents.readStatus(user, body.clientRequestIds),
    ),
  );
};
