import { Axios, type AxiosResponse } from 'axios';
import type { Cancel, Platform } from '../interfaces/platform';
import { createDeadlines } from './deadlines';
import { ApiError, failureOfReply, type ApiFailure } from './failure';
import { API_PATH } from './protocol';
import { TransportError, type FileBody } from '../interfaces/transport';

export interface Endpoint {
  baseUrl: string;
  token?: string;
  /** Called with each failure before the call rejects. */
  onFailure?(failure: ApiFailure): void;
}

interface Reply {
  status: number;
  body: unknown;
  etag: string | undefined;
  /** `name` is in lower case. */
  header(name: string): string | undefined;
}

export interface Call<T> {
  method: 'get' | 'head' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  headers?: Record<string, string>;
  json?: object;
  file?: FileBody;
  /** Runs while the request is open, and reports each advance that the server confirms. */
  watchProgress?(onProgress: () => void): Cancel;
  ifNoneMatch?: string;
  signal?: AbortSignal;
  /** The value of a good reply, or undefined if the reply is not what the protocol promises. */
  read(reply: Reply): T | undefined;
}

export type Request = <T>(call: Call<T>) => Promise<T>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function readHeader(response: AxiosResponse, name: string): string | undefined {
  const value: unknown = Object.entries(response.headers).find(
    ([key]) => key.toLowerCase() === name,
  )?.[1];
  return typeof value === 'string' ? value : undefined;
}

/** Makes calls through axios with our own deadline and no retry. They reject with an `ApiError`. */
export function createRequest(
  { clock, http }: Pick<Platform, 'clock' | 'http'>,
  endpoint: Endpoint,
): Request {
  // A bare instance has no body transforms, so a FileBody reaches the adapter as it is.
  const axios = new Axios({ adapter: http, responseType: 'text', validateStatus: null });
  const deadlines = createDeadlines(clock);

  function fail(failure: ApiFailure, cause?: unknown): never {
    endpoint.onFailure?.(failure);
    throw new ApiError(failure, { cause });
  }

  async function exchange(call: Call<unknown>): Promise<AxiosResponse<string>> {
    if (call.signal?.aborted) fail({ kind: 'cancelled' });
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const deadline = deadlines.start(abort);
    const stopWatching = call.watchProgress?.(deadline.extend);
    call.signal?.addEventListener('abort', abort);
    try {
      const response = await axios.request<string>({
        method: call.method,
        url: endpoint.baseUrl + API_PATH + call.path,
        data: call.file ?? JSON.stringify(call.json),
        headers: {
          Accept: 'application/json, application/problem+json',
          ...(call.json && { 'Content-Type': 'application/json' }),
          ...call.headers,
          ...(endpoint.token && { Authorization: `Bearer ${endpoint.token}` }),
          ...(call.ifNoneMatch && { 'If-None-Match': call.ifNoneMatch }),
        },
        signal: controller.signal,
      });
      if (call.file) deadline.extend();
      return response;
    } catch (error) {
      if (call.signal?.aborted) fail({ kind: 'cancelled' });
      if (controller.signal.aborted) fail({ kind: 'timeout' });
      return fail({ kind: error instanceof TransportError ? error.fault : 'unreachable' }, error);
    } finally {
      deadline.end();
      stopWatching?.();
      call.signal?.removeEventListener('abort', abort);
    }
  }

  return async (call) => {
    const response = await exchange(call);
    const { status } = response;
    const body = parseJson(response.data);
    const header = (name: string): string | undefined => readHeader(response, name);
    const mayBeGood =
      status < 300 || (status === 304 && call.ifNoneMatch) || call.method === 'head';
    const value = mayBeGood ? call.read({ status, body, etag: header('etag'), header }) : undefined;
    const retryAfter = header('retry-after');
    const sentBody = Boolean(call.file ?? call.json);
    return value ?? fail(failureOfReply({ status, body, retryAfter, sentBody }, clock.now()));
  };
}
