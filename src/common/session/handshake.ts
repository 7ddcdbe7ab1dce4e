import type { TaggedProfile } from '../api/calls/sessions';
import { createApi } from '../api/client';
import { ApiError, failedWith } from '../api/failure';
import { API_VERSION, credentialsSchema, type Credentials } from '../api/protocol';
import { belongsTo, instantOf } from '../capture/model';
import type { Platform } from '../platform/types';
import type { Account, Credential, Lists, ServerConfig } from '../storage/sessionRecords';

type Link = Pick<Platform, 'clock' | 'http'>;
type Identity = Pick<Account, 'serverId' | 'userId' | 'username' | 'expiresAt'>;

export interface Setup {
  account: Account;
  /** Absent if the stored ones are still current. */
  lists?: Lists;
}

function majorOf(version: string): string | undefined {
  return version.split('.')[0];
}

export async function probeServer(link: Link, baseUrl: string): Promise<ServerConfig> {
  const incompatible = new ApiError({ kind: 'notProtocol' });
  const info = await createApi(link, { baseUrl })
    .info()
    .catch((error: unknown) => {
      // The probe needs no sign-in, so a 401 comes from some other kind of server.
      throw failedWith(error, 'unauthorized') ? incompatible : error;
    });
  if (majorOf(info.apiVersion) !== majorOf(API_VERSION)) throw incompatible;
  return { ...info, baseUrl, verifiedAt: instantOf(link.clock.now()) };
}

export function setupOf(identity: Identity, { profile, etag }: TaggedProfile): Setup {
  const { lists, ...setup } = profile;
  return { account: { ...identity, ...setup, profileEtag: etag }, lists };
}

/** Signs in and fetches the user's setup, storing nothing. */
export async function logIn(
  link: Link,
  baseUrl: string,
  credentials: Credentials,
  last: Account | null,
): Promise<Setup & { server: ServerConfig; credential: Credential }> {
  if (!credentialsSchema.safeParse(credentials).success) {
    throw new ApiError({ kind: 'unauthorized' });
  }
  // The password goes only to something that has just answered as a document server.
  const server = await probeServer(link, baseUrl);
  const { token, userId, expiresAt } = await createApi(link, { baseUrl }).signIn(credentials);
  const identity = { serverId: server.serverId, userId, username: credentials.username, expiresAt };
  const cached = last && belongsTo(identity, last) ? last : undefined;
  const fetched = await createApi(link, { baseUrl, token }).profile(cached?.profileEtag);
  const signedIn = { server, credential: { token, baseUrl, userId } };
  if (fetched !== 'unchanged') return { ...signedIn, ...setupOf(identity, fetched) };
  if (!cached) throw new ApiError({ kind: 'notProtocol' });
  return { ...signedIn, account: { ...cached, ...identity } };
}
