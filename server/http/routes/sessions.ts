import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import {
  credentialsSchema,
  grantSchema,
  infoSchema,
  invitationCheckSchema,
  invitationStateSchema,
  outboxReplySchema,
  outboxReportSchema,
  passwordChangeSchema,
  passwordReplySchema,
} from '../../../src/common/api/protocol';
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
    ...problems(
      'bad_request',
      'invalid_credentials',
      'invalid_fields',
      'unlicensed',
      'rate_limited',
      'busy',
    ),
  },
};

const signOut = {
  operationId: 'signOut',
  summary: 'End this session',
  security,
  response: { 204: z.undefined(), ...problems('session_expired') },
};

const changePassword = {
  operationId: 'changePassword',
  summary: "Change the user's password, and end their other sessions",
  security,
  body: passwordChangeSchema,
  response: {
    200: passwordReplySchema,
    ...problems('bad_request', 'session_expired', 'invalid_fields', 'rate_limited', 'busy'),
  },
};

const reportOutbox = {
  operationId: 'reportOutbox',
  summary: 'Say how many documents are unsent on this device',
  security,
  body: outboxReportSchema,
  response: {
    200: outboxReplySchema,
    204: z.undefined(),
    ...problems('bad_request', 'session_expired'),
  },
};

const checkInvitation = {
  operationId: 'checkInvitation',
  summary: "Ask whether an invitation can still set this user's password",
  security,
  body: invitationCheckSchema,
  response: { 200: invitationStateSchema, ...problems('bad_request', 'session_expired') },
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
  routes.put('/password', { schema: changePassword }, async (request) => {
    const caller = { address: request.ip, isAbandoned: () => request.socket.destroyed };
    await core.sessions.changePassword(tokenOf(request), request.body, caller);
    return { passwordChanged: true as const };
  });
  routes.put('/outbox-report', { schema: reportOutbox }, async (request, reply) => {
    const answer = await core.sessions.reportUnsent(request.user, request.body);
    return request.body.others ? answer : reply.code(204).send();
  });
  routes.post('/invitations/check', { schema: checkInvitation }, ({ user, body }) => ({
    valid: core.sessions.isInvited(user, body.invitation),
  }));
};
