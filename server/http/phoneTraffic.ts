import type { IncomingMessage } from 'node:http';
import { API_PATH } from '../../src/common/api/protocol';

/** Longer than the gaps between the requests of one document on a fair link. */
const RECENT_MS = 5000;

/** Knows whether a phone has lately sent anything. An open app's polling does not count. */
export class PhoneTraffic {
  private lastAt = -Infinity;

  readonly note = ({ method, url }: IncomingMessage): void => {
    if (method !== 'GET' && url?.startsWith(API_PATH)) this.lastAt = performance.now();
  };

  readonly isRecent = (): boolean => performance.now() - this.lastAt < RECENT_MS;
}
