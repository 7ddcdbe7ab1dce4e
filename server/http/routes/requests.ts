import * as z from 'zod/mini';
import {
  declineReplySchema,
  retakesReplySchema,
  updatesQuerySchema,
  updatesReplySchema,
} from '../../../src/common/api/protocol';
import { declineSchema } from '../../../src/common/model/request';
import { problems, type Routes } from './route';

const getUpdates = {
  operationId: 'getUpdates',
  summary: "Get the office's open requests to the user, and which of their documents have changed",
  querystring: updatesQuerySchema,
  response: { 200: updatesReplySchema, ...problems('bad_request', 'session_expired') },
};

const declineRequest = {
  operationId: 'declineRequest',
  summary: 'Say that the paper cannot be sent; for a request that is not open this does nothing',
  params: z.object({ requestId: z.string() }),
  body: declineSchema,
  response: {
    200: declineReplySchema,
    ...problems('bad_request', 'session_expired', 'storage_full'),
  },
};

const getRetakes = {
  operationId: 'getRetakes',
  summary: 'Get the open requests that an app of 1.1 can answer: each retakes a whole document',
  response: { 200: retakesReplySchema, ...problems('session_expired') },
};

export const requestRoutes: Routes = (scope, { requests, phoneUpdates }) => {
  scope.get('/updates', { schema: getUpdates }, ({ user, query }) =>
    phoneUpdates.read(user, query.after),
  );

  scope.put('/requests/:requestId/decline', { schema: declineRequest }, async (request) => {
    const { requestId } = request.params;
    await requests.decline(request.user, requestId, request.body);
    return { requestId };
  });

  scope.get('/retakes', { schema: getRetakes }, async (request) => ({
    retakes: await phoneUpdates.listRetakesForOldApp(request.user),
  }));
};
