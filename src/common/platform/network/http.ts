import {
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import BlobUtil from 'react-native-blob-util';
import { FileBody, TransportError } from '../../interfaces/transport';
import { fs, makeFolder, toPath, temporaryPicture } from '../storage/disk';
import type { Picture } from '../../interfaces/pictures';
import type { Files } from '../../interfaces/platform';

// React Native's own XMLHttpRequest follows redirects, so JSON calls come this way too.

/** Deadlines are the caller's. The library's own is 60 s of silence, and iOS reads 0 as that. */
const NO_TIMEOUT_MS = 24 * 60 * 60 * 1000;

/** Android's messages, which are never translated, or the codes that the patch adds on iOS. */
const CERTIFICATE_MESSAGE =
  /certificate|CertPath|Chain validation failed|Hostname .+ not verified|NSURLErrorDomain -120[0-6]/;

let slices = 0;

/** The library sends only whole files, so a range is first copied to a file of its own. */
async function fileToSend({ name, range }: FileBody, files: Files): Promise<Picture> {
  const file = await files.open(name);
  // The library would send a missing file as an empty body.
  if (!file) throw new TransportError('missingFile');
  if (!range) return file;
  const folder = `${fs.dirs.CacheDir}/uploads`;
  const path = `${folder}/${++slices}-${name}`;
  const slice = temporaryPicture(path);
  try {
    await makeFolder(folder);
    await fs.slice(toPath(file.uri), path, range.start, range.end);
    // On a full disk iOS writes a short file and reports success. Only an empty one is an error.
    if ((await fs.stat(path)).size === 0) throw new Error('A part of a page could not be copied');
    return slice;
  } catch (error) {
    slice.release();
    throw error;
  } finally {
    file.release();
  }
}

export function createHttp(files: Files): AxiosAdapter {
  return async (config) => {
    const data: unknown = config.data;
    if (!(data instanceof FileBody))
      return send(config, typeof data === 'string' ? data : undefined);
    const file = await fileToSend(data, files);
    return send(config, BlobUtil.wrap(toPath(file.uri))).finally(file.release);
  };
}

async function send(config: InternalAxiosRequestConfig, body?: string): Promise<AxiosResponse> {
  const { method = 'get', url = '', signal } = config;
  if (signal?.aborted) throw new CanceledError();

  const task = BlobUtil.config({ followRedirect: false, timeout: NO_TIMEOUT_MS }).fetch(
    method.toUpperCase() as Parameters<typeof BlobUtil.fetch>[0],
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
}
