import { createApi, type Api, type TaggedProfile } from '../api/client';
import { ApiError, failedWith } from '../api/failure';
import { API_VERSION, credentialsSchema, type Credentials, type Grant } from '../api/protocol';
import { belongsTo, toInstant } from '../model/capture';
import type { Clock, Platform } from '../interfaces/platform';
import { sleep } from '../interfaces/sleep';
import {
  removeMarks,
  type Account,
  type Lists,
  type ServerConfig,
} from '../storage/sessionRecords';
import type { Credential } from '../storage/sessionSecrets';

/** How long a sign-in goes on asking a busy server. */
const LONGEST_TURN_WAIT_MS = 10 * 60_000;
const LEAST_PAUSE_MS = 1000;

type HttpPlatform = Pick<Platform, 'clock' | 'http'>;
type SignedInUser = Pick<
  Account,
  'serverId' | 'userId' | 'username' | 'expiresAt' | 'otherUserIds'
>;

export interface Setup {
  account: Account;
  /** Absent if the stored ones are still current. */
  lists?: Lists;
}

export interface SignInRequest {
  baseUrl: string;
  credentials: Credentials;
  /** The account whose setup is stored. */
  last: Account | null;
  signal: AbortSignal;
  onBusy(): void;
}

export interface SignInResult extends Setup {
  server: ServerConfig;
  credential: Credential;
}

export class OutdatedServerError extends Error {}

function parseVersion(version: string): { major: number; minor: number } {
  const [major = 0, minor = 0] = version.split('.').map(Number);
  return { major, minor };
}

export function judgeVersion({ apiVersion }: ServerConfig): 'current' | 'outdated' {
  return parseVersion(apiVersion).minor < parseVersion(API_VERSION).minor ? 'outdated' : 'current';
}

export function requireCurrent(server: ServerConfig): ServerConfig {
  if (judgeVersion(server) === 'outdated') throw new OutdatedServerError();
  return server;
}

/** Asks who answers at the address, be it an outdated server. */
export async function probeServer(
  platform: HttpPlatform,
  baseUrl: string,
  signal: AbortSignal,
): Promise<ServerConfig> {
  const incompatible = new ApiError({ kind: 'notProtocol' });
  const info = await createApi(platform, { baseUrl })
    .info(signal)
    .catch((error: unknown) => {
      // The probe needs no sign-in, so a refusal comes from some other kind of server.
      throw failedWith(error, 'unauthorized', 'unlicensed') ? incompatible : error;
    });
  if (parseVersion(info.apiVersion).major !== parseVersion(API_VERSION).major) throw incompatible;
  return { ...info, baseUrl, verifiedAt: toInstant(platform.clock.now()) };
}

export function toSetup(user: SignedInUser, { profile, etag }: TaggedProfile): Setup {
  const { lists, ...setup } = profile;
  return { account: { ...user, ...setup, profileEtag: etag }, lists };
}

async function signInWhenFree(clock: Clock, api: Api, request: SignInRequest): Promise<Grant> {
  const giveUpAt = clock.now() + LONGEST_TURN_WAIT_MS;
  for (;;) {
    try {
      return await api.signIn(request.credentials, request.signal);
    } catch (error) {
      // A 429 is a lockout, which the user is told of instead.
      if (!(error instanceof ApiError && error.failure.kind === 'busy')) throw error;
      const wait = Math.max(error.failure.retryAfterMs, LEAST_PAUSE_MS);
      if (error.failure.status === 429 || clock.now() + wait > giveUpAt) throw error;
      request.onBusy();
      await sleep(clock, wait, request.signal);
    }
  }
}

/** Signs in and fetches the user's setup, storing nothing. */
export async function requestSignIn(
  platform: HttpPlatform,
  request: SignInRequest,
): Promise<SignInResult> {
  const { baseUrl, credentials, last, signal } = request;
  if (!credentialsSchema.safeParse(credentials).success) {
    throw new ApiError({ kind: 'unauthorized' });
  }
  // The password goes only to something that has just answered as a document server.
  const server = requireCurrent(await probeServer(platform, baseUrl, signal));
  const grant = await signInWhenFree(platform.clock, createApi(platform, { baseUrl }), request);
  const { token, userId, username, expiresAt, otherUserIds } = grant;
  const { serverId } = server;
  const user = { serverId, userId, username, expiresAt, otherUserIds };
  const cached = last && belongsTo(user, last) ? last : undefined;
  const fetched = await createApi(platform, { baseUrl, token })
    .profile(cached?.profileEtag, signal)
    .catch((error: unknown) => {
      // The password has just been accepted, so this 401 must not pass for a wrong one.
      if (!failedWith(error, 'unauthorized')) throw error;
      throw new ApiError({ kind: 'serverError', status: 401, retryAfterMs: 0 });
    });
  const signedIn = { server, credential: { token, baseUrl, serverId, userId } };
  if (fetched !== 'unchanged') return { ...signedIn, ...toSetup(user, fetched) };
  if (!cached) throw new ApiError({ kind: 'notProtocol' });
  return { ...signedIn, account: { ...removeMarks(cached), ...user } };
}
