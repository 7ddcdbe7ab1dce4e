import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import { documentReceiptSchema, submissionSchema } from '../../../src/common/api/protocol';
import { problems, security, type Routes } from './route';

const createDocument = {
  operationId: 'createDocument',
  summary: 'Make a document of uploaded pages; a repeat gives the same id',
  security,
  body: submissionSchema,
  response: {
    200: documentReceiptSchema,
    ...problems('bad_request', 'session_expired', 'unlicensed', 'kind_disabled'),
    ...problems('too_large', 'invalid_fields', 'unknown_refs'),
  },
};

const findDocument = {
  operationId: 'findDocument',
  summary: 'Find out whether a request made a document',
  security,
  params: z.object({ clientRequestId: z.guid() }),
  response: {
    200: documentReceiptSchema,
    ...problems('bad_request', 'session_expired', 'not_found'),
  },
};

export const documentRoutes: Routes = (scope, core) => {
  const routes = scope.withTypeProvider<ZodTypeProvider>();
  routes.post(
    '/documents',
    // The body is checked only after looking for a repeat.
    { schema: createDocument, validatorCompiler: () => () => true },
    (request) => core.documents.create(request.user, request.body),
  );

  routes.get('/documents/by-request/:clientRequestId', { schema: findDocument }, (request) =>
    core.documents.byRequest(request.user, request.params.clientRequestId),
  );
};
