import { Axios, type AxiosResponse } from 'axios';
import type * as z from 'zod/mini';
import type { Platform } from '../platform/types';
import { createDeadlines } from './deadlines';
import { ApiError, failureOfReply, type ApiFailure } from './failure';
import { API_PATH } from './protocol';
import { FileBody, TransportError } from './transport';

export interface Endpoint {
  baseUrl: string;
  token?: string;
  /** Hears of each failure before the caller does. */
  onFailure?(failure: ApiFailure): void;
}

export interface Call<T> {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  json?: object;
  jpeg?: { fileName: string; bytes: number };
  ifNoneMatch?: string;
  signal?: AbortSignal;
  /** The value of a good reply, or undefined if the reply is not what the protocol promises. */
  read(reply: { status: number; body: unknown; etag: string | undefined }): T | undefined;
}

export type Request = <T>(call: Call<T>) => Promise<T>;

export function bodyOf<T>(schema: z.ZodMiniType<T>): Call<T>['read'] {
  return ({ body }) => schema.safeParse(body).data;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function headerOf(response: AxiosResponse, name: string): string | undefined {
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
    const endDeadline = deadlines.start(call.jpeg?.bytes ?? 0, abort);
    call.signal?.addEventListener('abort', abort);
    try {
      return await axios.request<string>({
        method: call.method,
        url: endpoint.baseUrl + API_PATH + call.path,
        data: call.jpeg ? new FileBody(call.jpeg.fileName) : JSON.stringify(call.json),
        headers: {
          Accept: 'application/json, application/problem+json',
          ...(call.json && { 'Content-Type': 'application/json' }),
          ...(call.jpeg && { 'Content-Type': 'image/jpeg' }),
          ...(endpoint.token && { Authorization: `Bearer ${endpoint.token}` }),
          ...(call.ifNoneMatch && { 'If-None-Match': call.ifNoneMatch }),
        },
        signal: controller.signal,
      });
    } catch (error) {
      if (call.signal?.aborted) fail({ kind: 'cancelled' });
      if (controller.signal.aborted) fail({ kind: 'timeout' });
      return fail({ kind: error instanceof TransportError ? error.fault : 'unreachable' }, error);
    } finally {
      endDeadline();
      call.signal?.removeEventListener('abort', abort);
    }
  }

  return async (call) => {
    const response = await exchange(call);
    const { status } = response;
    const body = parseJson(response.data);
    if (status < 300 || (status === 304 && call.ifNoneMatch)) {
      const etag = headerOf(response, 'etag');
      return call.read({ status, body, etag }) ?? fail({ kind: 'notProtocol' });
    }
    const retryAfter = headerOf(response, 'retry-after');
    return fail(failureOfReply({ status, body, retryAfter }, clock.now()));
  };
}
