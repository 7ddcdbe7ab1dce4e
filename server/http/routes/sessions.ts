import * as z from 'zod/mini';
import {
  API_VERSION,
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
import { storeUnsentCounts } from '../../accounts/unsentCounts';
import { describeCaller, problems, readToken, type Routes } from './route';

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
  response: { 204: z.undefined(), ...problems('session_expired') },
};

const changePassword = {
  operationId: 'changePassword',
  summary: "Change the user's password, and end their other sessions",
  body: passwordChangeSchema,
  response: {
    200: passwordReplySchema,
    ...problems('bad_request', 'session_expired', 'invalid_fields', 'rate_limited', 'busy'),
  },
};

const reportOutbox = {
  operationId: 'reportOutbox',
  summary: 'Say how many documents are unsent on this device',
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
  body: invitationCheckSchema,
  response: { 200: invitationStateSchema, ...problems('bad_request', 'session_expired') },
};

export const signInRoutes: Routes = (scope, core) => {
  scope.get('/info', { schema: getInfo }, () => ({
    serverName: core.context.settings.current.config.serverName,
    apiVersion: API_VERSION,
    serverId: core.serverId,
  }));
  scope.post('/sessions', { schema: signIn }, (request) =>
    core.sessions.signIn(request.body, describeCaller(request)),
  );
};

export const sessionRoutes: Routes = (scope, core) => {
  scope.delete('/sessions/current', { schema: signOut }, async (request, reply) => {
    await core.sessions.signOut(readToken(request));
    return reply.code(204).send();
  });
  scope.put('/password', { schema: changePassword }, async (request) => {
    await core.sessions.changePassword(readToken(request), request.body, describeCaller(request));
    return { passwordChanged: true as const };
  });
  scope.put('/outbox-report', { schema: reportOutbox }, async (request, reply) => {
    const answer = await storeUnsentCounts(core.context, request.user, request.body);
    return request.body.others ? answer : reply.code(204).send();
  });
  scope.post('/invitations/check', { schema: checkInvitation }, ({ user, body }) => ({
    valid: core.passwordChecks.isInvited(user, body.invitation),
  }));
};
