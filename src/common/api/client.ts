import type * as z from 'zod/mini';
import type { Platform } from '../platform/types';
import {
  documentReceiptSchema,
  grantSchema,
  infoSchema,
  pageReceiptSchema,
  profileSchema,
  type Credentials,
  type DocumentReceipt,
  type Grant,
  type Info,
  type PageReceipt,
  type Profile,
  type Submission,
} from './protocol';
import { createRequest, type Call, type Endpoint } from './request';

export interface TaggedProfile {
  profile: Profile;
  etag: string | undefined;
}

/** The protocol's calls. Each rejects with an `ApiError`. */
export interface Api {
  info(signal?: AbortSignal): Promise<Info>;
  signIn(credentials: Credentials): Promise<Grant>;
  signOut(): Promise<true>;
  profile(etag?: string, signal?: AbortSignal): Promise<TaggedProfile | 'unchanged'>;
  uploadPage(
    page: { id: string; localUri: string; bytes: number },
    signal: AbortSignal,
  ): Promise<PageReceipt>;
  createDocument(submission: Submission, signal?: AbortSignal): Promise<DocumentReceipt>;
  findDocument(clientRequestId: string): Promise<DocumentReceipt>;
}

function bodyOf<T>(schema: z.ZodMiniType<T>): Call<T>['read'] {
  return ({ body }) => schema.safeParse(body).data;
}

export function createApi(platform: Pick<Platform, 'clock' | 'http'>, endpoint: Endpoint): Api {
  const request = createRequest(platform, endpoint);
  return {
    info: (signal) => request({ method: 'get', path: '/info', signal, read: bodyOf(infoSchema) }),
    signIn: (json) =>
      request({ method: 'post', path: '/sessions', json, read: bodyOf(grantSchema) }),
    signOut: () =>
      request({
        method: 'delete',
        path: '/sessions/current',
        read: ({ status }) => status === 204 || undefined,
      }),
    profile: (ifNoneMatch, signal) =>
      request<TaggedProfile | 'unchanged'>({
        method: 'get',
        path: '/profile',
        ifNoneMatch,
        signal,
        read({ status, body, etag }) {
          if (status === 304) return 'unchanged';
          const profile = profileSchema.safeParse(body).data;
          return profile && { profile, etag };
        },
      }),
    uploadPage: (page, signal) =>
      request({
        method: 'put',
        path: `/pages/${page.id}`,
        jpeg: { fileName: page.localUri, bytes: page.bytes },
        signal,
        read: bodyOf(pageReceiptSchema),
      }),
    createDocument: (json, signal) =>
      request({
        method: 'post',
        path: '/documents',
        json,
        signal,
        read: bodyOf(documentReceiptSchema),
      }),
    findDocument: (clientRequestId) =>
      request({
        method: 'get',
        path: `/documents/by-request/${clientRequestId}`,
        read: bodyOf(documentReceiptSchema),
      }),
  };
}
