import type { Platform } from '../interfaces/platform';
import { documentCalls, type DocumentCalls } from './calls/documents';
import { pageCalls, type PageCalls } from './calls/pages';
import { retakeCalls, type RetakeCalls } from './calls/retakes';
import { sessionCalls, type SessionCalls } from './calls/sessions';
import { createRequest, type Endpoint } from './request';

/** The protocol's calls. Each rejects with an `ApiError`. */
export type Api = SessionCalls & PageCalls & DocumentCalls & RetakeCalls;

export function createApi(platform: Pick<Platform, 'clock' | 'http'>, endpoint: Endpoint): Api {
  const request = createRequest(platform, endpoint);
  return {
    ...sessionCalls(request),
    ...pageCalls(request),
    ...documentCalls(request),
    ...retakeCalls(request),
  };
}
