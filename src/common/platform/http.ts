import { CanceledError, type AxiosAdapter } from 'axios';
import BlobUtil from 'react-native-blob-util';
import { FileBody, TransportError } from '../api/transport';
import { pathOf } from './disk';
import type { Files } from './types';

// React Native's own XMLHttpRequest follows redirects, so JSON calls come this way too.

/** Deadlines are the caller's. The library's own is 60 s of silence, and iOS reads 0 as that. */
const NO_TIMEOUT_MS = 24 * 60 * 60 * 1000;

/** The library passes on the system's message and drops its code. */
const CERTIFICATE_MESSAGE =
  /certificate|CertPath|Chain validation failed|Hostname .+ not verified|(SSL|TLS) error/;

async function bodyOf(data: unknown, files: Files): Promise<string | undefined> {
  if (!(data instanceof FileBody)) return typeof data === 'string' ? data : undefined;
  const file = await files.open(data.name);
  // The library would send an empty body in its place.
  if (!file) throw new TransportError('missingFile');
  return BlobUtil.wrap(pathOf(file.uri));
}

export function createHttp(files: Files): AxiosAdapter {
  return async (config) => {
    const { method = 'get', url = '', signal } = config;
    const body = await bodyOf(config.data, files);
    if (signal?.aborted) throw new CanceledError();

    const task = BlobUtil.config({ followRedirect: false, timeout: NO_TIMEOUT_MS }).fetch(
      method.toUpperCase() as 'GET' | 'POST' | 'PUT' | 'DELETE',
      url,
      config.headers.toJSON(true) as Record<string, string>,
      body,
    );
    const cancel = (): void => void task.cancel();
    signal?.addEventListener?.('abort', cancel);
    try {
      const response = await task;
      const { status, headers } = response.info();
      // On Android, a failure that has no message resolves, with no status.
      if (!status) throw new Error('The connection was lost');
      const data = await response.text();
      return {
        status,
        statusText: '',
        headers: headers ?? {},
        data,
        config,
      };
    } catch (error) {
      if (signal?.aborted) throw new CanceledError();
      throw CERTIFICATE_MESSAGE.test(String(error)) ? new TransportError('certificate') : error;
    } finally {
      signal?.removeEventListener?.('abort', cancel);
    }
  };
}
