import { withKnownSetup } from '../knownSetup';
import {
  grantSchema,
  infoSchema,
  invitationStateSchema,
  outboxReplySchema,
  passwordReplySchema,
  profileSchema,
  type Credentials,
  type Grant,
  type Info,
  type InvitationState,
  type OutboxReply,
  type OutboxReport,
  type PasswordChange,
  type PasswordReply,
  type Profile,
} from '../protocol';
import { bodyOf, type Request } from '../request';

export interface TaggedProfile {
  profile: Profile;
  etag: string | undefined;
}

export interface SessionCalls {
  info(signal?: AbortSignal): Promise<Info>;
  signIn(credentials: Credentials, signal?: AbortSignal): Promise<Grant>;
  signOut(signal?: AbortSignal): Promise<true>;
  changePassword(change: PasswordChange, signal?: AbortSignal): Promise<PasswordReply>;
  reportOutbox(report: OutboxReport, signal?: AbortSignal): Promise<OutboxReply>;
  checkInvitation(code: string): Promise<InvitationState>;
  profile(etag?: string, signal?: AbortSignal): Promise<TaggedProfile | 'unchanged'>;
}

const noContent = ({ status }: { status: number }): true | undefined => status === 204 || undefined;

export function sessionCalls(request: Request): SessionCalls {
  return {
    info: (signal) => request({ method: 'get', path: '/info', signal, read: bodyOf(infoSchema) }),
    signIn: (json, signal) =>
      request({ method: 'post', path: '/sessions', json, signal, read: bodyOf(grantSchema) }),
    signOut: (signal) =>
      request({
        method: 'delete',
        path: '/sessions/current',
        signal,
        read: noContent,
      }),
    changePassword: (json, signal) =>
      request({
        method: 'put',
        path: '/password',
        json,
        signal,
        read: bodyOf(passwordReplySchema),
      }),
    reportOutbox: (json, signal) =>
      request({
        method: 'put',
        path: '/outbox-report',
        json,
        signal,
        read: (reply) =>
          noContent(reply) ? { removedUserIds: [] } : bodyOf(outboxReplySchema)(reply),
      }),
    checkInvitation: (invitation) =>
      request({
        method: 'post',
        path: '/invitations/check',
        json: { invitation },
        read: bodyOf(invitationStateSchema),
      }),
    profile: (ifNoneMatch, signal) =>
      request<TaggedProfile | 'unchanged'>({
        method: 'get',
        path: '/profile',
        ifNoneMatch,
        signal,
        read({ status, body, etag }) {
          if (status === 304) return 'unchanged';
          const profile = profileSchema.safeParse(withKnownSetup(body)).data;
          return profile && { profile, etag };
        },
      }),
  };
}
