import * as z from 'zod/mini';
import {
  credentialsSchema,
  documentReceiptSchema,
  grantSchema,
  infoSchema,
  pageReceiptSchema,
  problemSchema,
  profileSchema,
  STATUS_OF_REASON,
  submissionSchema,
  type Reason,
} from '../../src/common/api/protocol';
import { PROBLEM_TYPE } from './problems';

// What each route takes and gives. Fastify checks requests against these, and the OpenAPI file is
// generated from them.

function problems(...reasons: Reason[]): Record<number, object> {
  const content = { [PROBLEM_TYPE]: { schema: problemSchema } };
  return Object.fromEntries(
    reasons.map((reason) => {
      const status = STATUS_OF_REASON[reason];
      const alike = reasons.filter((other) => STATUS_OF_REASON[other] === status);
      return [status, { description: alike.join(', '), content }];
    }),
  );
}

const security = [{ bearer: [] }];

export const getInfo = {
  operationId: 'getInfo',
  summary: 'Identify the server',
  security: [],
  response: { 200: infoSchema },
};

export const signIn = {
  operationId: 'signIn',
  summary: 'Exchange a username and password for a token',
  security: [],
  body: credentialsSchema,
  response: {
    200: grantSchema,
    ...problems('bad_request', 'invalid_credentials', 'unlicensed', 'rate_limited'),
  },
};

export const signOut = {
  operationId: 'signOut',
  summary: 'End this session',
  security,
  response: { 204: z.undefined(), ...problems('session_expired') },
};

export const getProfile = {
  operationId: 'getProfile',
  summary: "Get the user's kinds, the document types and the pick lists",
  security,
  headers: z.looseObject({ 'if-none-match': z.optional(z.string()) }),
  response: {
    200: profileSchema,
    304: z.undefined(),
    ...problems('session_expired', 'unlicensed'),
  },
};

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

export const createDocument = {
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

export const findDocument = {
  operationId: 'findDocument',
  summary: 'Find out whether a request made a document',
  security,
  params: z.object({ clientRequestId: z.guid() }),
  response: {
    200: documentReceiptSchema,
    ...problems('bad_request', 'session_expired', 'not_found'),
  },
};
