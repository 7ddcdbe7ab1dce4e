import type * as z from 'zod/mini';
import type { Platform } from '../interfaces/platform';
import type { Decline } from '../model/request';
import { withKnownRequests, withKnownSetup } from './laterServers';
import { pageCalls, type PageCalls } from './pageCalls';
import * as protocol from './protocol';
import { createRequest, type Call, type Endpoint } from './request';

export interface TaggedProfile {
  profile: protocol.Profile;
  etag: string | undefined;
}

type JsonCall<Body, Reply> = (body: Body, signal?: AbortSignal) => Promise<Reply>;

/** The protocol's calls. Each rejects with an `ApiError`. */
export interface Api extends PageCalls {
  info(signal?: AbortSignal): Promise<protocol.Info>;
  signIn: JsonCall<protocol.Credentials, protocol.Grant>;
  signOut(signal?: AbortSignal): Promise<true>;
  changePassword: JsonCall<protocol.PasswordChange, protocol.PasswordReply>;
  /** The server answers with a body only if `others` is given. */
  reportOutbox: JsonCall<Required<protocol.OutboxReport>, protocol.OutboxReply>;
  checkInvitation: JsonCall<{ invitation: string }, protocol.InvitationState>;
  profile(etag?: string, signal?: AbortSignal): Promise<TaggedProfile | 'unchanged'>;
  createDocument: JsonCall<protocol.Submission, protocol.DocumentReply>;
  /** No document is made under this id afterwards. The reply has the document, if one was made. */
  cancelRequest(id: string, pageIds: string[], signal?: AbortSignal): Promise<protocol.CancelReply>;
  documentStatus: JsonCall<{ clientRequestIds: string[] }, protocol.StatusReply>;
  /** The office's open requests, and the documents that it has worked on since the cursor. */
  updates(after?: string, signal?: AbortSignal): Promise<protocol.UpdatesReply>;
  declineRequest(
    id: string,
    decline: Decline,
    signal?: AbortSignal,
  ): Promise<protocol.DeclineReply>;
}

const readInfo: Call<protocol.Info>['read'] = ({ body }) =>
  protocol.infoSchema.safeParse(body).data;

const readNoContent: Call<true>['read'] = ({ status }) => status === 204 || undefined;

const readProfile: Call<TaggedProfile | 'unchanged'>['read'] = ({ status, body, etag }) => {
  if (status === 304) return 'unchanged';
  const profile = protocol.profileSchema.safeParse(withKnownSetup(body)).data;
  return profile && { profile, etag };
};

const readUpdates: Call<protocol.UpdatesReply>['read'] = ({ body }) =>
  protocol.updatesReplySchema.safeParse(withKnownRequests(body)).data;

export function createApi(platform: Pick<Platform, 'clock' | 'http'>, endpoint: Endpoint): Api {
  const request = createRequest(platform, endpoint);

  function defineCall<Reply>(
    method: 'post' | 'put',
    path: string,
    replySchema: z.ZodMiniType<Reply>,
  ): JsonCall<object, Reply> {
    return (json, signal) =>
      request({ method, path, json, signal, read: ({ body }) => replySchema.safeParse(body).data });
  }

  return {
    ...pageCalls(request),
    info: (signal) => request({ method: 'get', path: '/info', signal, read: readInfo }),
    signIn: defineCall('post', '/sessions', protocol.grantSchema),
    signOut: (signal) =>
      request({ method: 'delete', path: '/sessions/current', signal, read: readNoContent }),
    changePassword: defineCall('put', '/password', protocol.passwordReplySchema),
    reportOutbox: defineCall('put', '/outbox-report', protocol.outboxReplySchema),
    checkInvitation: defineCall('post', '/invitations/check', protocol.invitationStateSchema),
    profile: (ifNoneMatch, signal) =>
      request({ method: 'get', path: '/profile', ifNoneMatch, signal, read: readProfile }),
    createDocument: defineCall('post', '/documents', protocol.documentReplySchema),
    cancelRequest(id, pageIds, signal) {
      const path = `/documents/by-request/${id}/cancel`;
      return defineCall('post', path, protocol.cancelReplySchema)({ pageIds }, signal);
    },
    documentStatus: defineCall('post', '/documents/status', protocol.statusReplySchema),
    updates(after, signal) {
      const path = after ? `/updates?after=${encodeURIComponent(after)}` : '/updates';
      return request({ method: 'get', path, signal, read: readUpdates });
    },
    declineRequest(id, decline, signal) {
      const path = `/requests/${encodeURIComponent(id)}/decline`;
      return defineCall('put', path, protocol.declineReplySchema)(decline, signal);
    },
  };
}
