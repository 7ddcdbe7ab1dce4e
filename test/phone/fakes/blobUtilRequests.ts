import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';
import type { ClientRequest, IncomingMessage } from 'node:http';
import { request } from 'node:https';
import { buffer } from 'node:stream/consumers';
import { Semaphore } from 'async-mutex';
import { DeviceEventEmitter, Platform } from 'react-native';
import type { ReactNativeBlobUtilConfig } from 'react-native-blob-util';
import { changes, phone } from '../phone';
import { nativeSource } from './nativeSource';

// blob-util's native requests, made over real TLS.

interface Task {
  options: ReactNativeBlobUtilConfig;
  method: string;
  headers: Record<string, string>;
  body: Buffer;
  cancelled: boolean;
  crossing?: boolean;
  request?: ClientRequest;
}

const FILE_PREFIX = 'ReactNativeBlobUtil-file://';
const DEFAULT_TIMEOUT_MS = 60_000;
const CHUNK_BYTES = 32 * 1024;
const isIos = Platform.OS === 'ios';
const tasks = new Map<string, Task>();
/** OkHttp queues further calls. On iOS each request has a session of its own. */
const calls = new Semaphore(isIos ? 1000 : nativeSource.callsPerHost);
const IOS_CERTIFICATE_MESSAGE = {
  en: 'The certificate for this server is invalid.',
  es: 'El certificado de este servidor no es válido.',
};

changes.on('network', () => {
  if (phone.network !== 'none') return;
  for (const task of tasks.values()) task.request?.destroy(new Error('Connection lost'));
});

export const openRequests = (): number => tasks.size;

/** Whether there are open requests, and all wait for the link rather than for the server. */
export function allRequestsCrossing(): boolean {
  return tasks.size > 0 && [...tasks.values()].every(({ crossing }) => crossing);
}

/** A missing file goes as an empty body. */
function bytesOf(body = ''): Buffer {
  if (!body.startsWith(FILE_PREFIX)) return Buffer.from(body);
  const path = body.slice(FILE_PREFIX.length);
  return existsSync(path) ? readFileSync(path) : Buffer.alloc(0);
}

/** The systems' wording. Android's is never translated. */
function messageOf({ code = '', message }: NodeJS.ErrnoException): string {
  if (!/CERT|SIGNATURE/.test(code)) return message;
  if (isIos) {
    const number = code === 'CERT_HAS_EXPIRED' ? -1201 : -1202;
    const suffix = nativeSource.givesIosErrorCodes ? ` (NSURLErrorDomain ${number})` : '';
    return IOS_CERTIFICATE_MESSAGE[phone.language] + suffix;
  }
  if (code === 'ERR_TLS_CERT_ALTNAME_INVALID') return 'Hostname localhost not verified:';
  if (code === 'CERT_HAS_EXPIRED') return 'Chain validation failed';
  return 'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.';
}

/** The library hears nothing while a body crosses, so its timeout is for the whole of it. */
async function cross(task: Task, bytes: number): Promise<void> {
  const { body, options } = task;
  task.crossing = true;
  await phone.cross(bytes, (options.timeout || DEFAULT_TIMEOUT_MS) * (bytes / body.length || 1));
  task.crossing = false;
}

async function send(task: Task, url: string): Promise<IncomingMessage> {
  const { method, body, options } = task;
  // OkHttp tries one address at a time, and iOS races them.
  const connectMs = Math.min(options.timeout || DEFAULT_TIMEOUT_MS, nativeSource.longestConnectMs);
  if (!isIos) await phone.waitForDeadAddress(connectMs);
  await cross(task, 0);
  if (task.cancelled) throw new Error('Canceled');
  if (phone.network === 'none') throw new Error('The Internet connection appears to be offline.');
  const headers = { ...task.headers, ...(body.length > 0 && { 'Content-Length': body.length }) };
  const outgoing = request(url, { method, headers, ca: phone.authorities, agent: false });
  task.request = outgoing;
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    outgoing.on('response', resolve).on('error', reject);
    const write = async () => {
      for (let at = 0; at < body.length && !outgoing.destroyed; at += CHUNK_BYTES) {
        const chunk = body.subarray(at, at + CHUNK_BYTES);
        await cross(task, chunk.length);
        await new Promise((written) => outgoing.write(chunk, written));
      }
      outgoing.end();
    };
    write().catch((error: Error) => outgoing.destroy(error));
  });
  const { location } = response.headers;
  return location && options.followRedirect !== false ? send(task, location) : response;
}

export function fetchBlob(
  options: ReactNativeBlobUtilConfig,
  taskId: string,
  method: string,
  url: string,
  headers: Record<string, string>,
  body: string | undefined,
  callback: (error: string | null, encoding?: string, data?: string, info?: object) => void,
): void {
  const task: Task = { options, method, headers, body: bytesOf(body), cancelled: false };
  // A queued call waits for the link too.
  task.crossing = calls.isLocked();
  tasks.set(taskId, task);
  calls
    .runExclusive(async () => {
      const response = await send(task, url);
      const status = response.statusCode;
      // Header names keep the server's own spelling.
      const raw = response.rawHeaders;
      const pairs = raw.flatMap((name, at) => (at % 2 ? [] : [[name, raw[at + 1]]]));
      const info = { taskId, status, headers: Object.fromEntries(pairs) };
      DeviceEventEmitter.emit('ReactNativeBlobUtilState', info);
      const bytes = await buffer(response);
      const encoding = isUtf8(bytes) ? 'utf8' : 'base64';
      callback(null, encoding, bytes.toString(encoding), isIos ? { status } : info);
    })
    .catch((error: Error) => callback(messageOf(error)))
    .finally(() => tasks.delete(taskId));
}

export function cancelRequest(taskId: string, callback: () => void): void {
  const task = tasks.get(taskId);
  if (task) task.cancelled = true;
  if (task?.request) task.request.destroy(new Error('Canceled'));
  else tasks.delete(taskId);
  callback();
}
