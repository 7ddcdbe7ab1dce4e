import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import { credentialsSchema, grantSchema, infoSchema } from '../../../src/common/api/protocol';
import { problems, security, tokenOf, type Routes } from './route';

const getInfo = {
  operationId: 'getInfo',
  summary: 'Identify the server',
  security: [],
  response: { 200: infoSchema },
};

const signIn = {
  operationId: 'signIn',
  summary: 'Exchange a username and password for a token',
  security: [],
  body: credentialsSchema,
  response: {
    200: grantSchema,
    ...problems('bad_request', 'invalid_credentials', 'unlicensed', 'rate_limited', 'busy'),
  },
};

const signOut = {
  operationId: 'signOut',
  summary: 'End this session',
  security,
  response: { 204: z.undefined(), ...problems('session_expired') },
};

export const signInRoutes: Routes = (scope, core) => {
  const routes = scope.withTypeProvider<ZodTypeProvider>();
  routes.get('/info', { schema: getInfo }, () => core.info());
  routes.post('/sessions', { schema: signIn }, (request) =>
    core.sessions.signIn(request.body, request.ip, () => request.socket.destroyed),
  );
};

export const sessionRoutes: Routes = (scope, core) => {
  const routes = scope.withTypeProvider<ZodTypeProvider>();
  routes.delete('/sessions/current', { schema: signOut }, async (request, reply) => {
    await core.sessions.signOut(tokenOf(request));
    return reply.code(204).send();
  });
};
