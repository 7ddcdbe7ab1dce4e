import type { AxiosAdapter } from 'axios';
import { FileBody, TransportError } from '../../interfaces/transport';
import { getBlob } from '../pictures/pictures.web';
import type { Files } from '../../interfaces/platform';

/** A browser hides which redirect it met, and where that leads. */
const ANY_REDIRECT = 302;

export function createHttp(files: Files): AxiosAdapter {
  async function read({ name, range }: FileBody): Promise<Blob> {
    const picture = await files.open(name);
    if (!picture) throw new TransportError('missingFile');
    const blob = await getBlob(picture).finally(picture.release);
    return range ? blob.slice(range.start, range.end) : blob;
  }

  return async (config) => {
    const data = config.data as FileBody | string | undefined;
    const response = await fetch(config.url ?? '', {
      method: config.method?.toUpperCase(),
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: data instanceof FileBody ? await read(data) : data,
      signal: config.signal as AbortSignal | undefined,
      redirect: 'manual',
      cache: 'no-store',
    });
    return {
      config,
      status: response.type === 'opaqueredirect' ? ANY_REDIRECT : response.status,
      statusText: response.statusText,
      headers: Object.fromEntries(response.headers),
      data: await response.text(),
    };
  };
}
