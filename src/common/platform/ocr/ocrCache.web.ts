import { OCR_FILES, OCR_ROOT } from './ocrFiles.web';

/** The SHA-256 of each file, by name. The build fills it in. */
declare const OCR_DIGESTS: Record<string, string>;

/** A slow link may take as long as it needs, but not stand still for longer than this. */
const STALL_MS = 30_000;

export interface EngineFiles {
  areKept(): Promise<boolean>;
  /** From the cache, or else from the server. */
  get(name: string): Promise<Response>;
  /** Keeps the whole ones, since the engine also fails for lack of memory. */
  forgetDamaged(): Promise<void>;
  forgetOtherVersions(): Promise<unknown>;
}

async function download(url: URL): Promise<Blob> {
  const stall = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function wait(): void {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), STALL_MS);
  }
  try {
    wait();
    const { ok, headers, body } = await fetch(url, { redirect: 'error', signal: stall.signal });
    const isWebPage = headers.get('Content-Type')?.includes('html');
    if (!ok || isWebPage || !body) throw new Error(`The server did not send ${url.pathname}`);
    const watched = new TransformStream({
      transform(chunk, next) {
        wait();
        next.enqueue(chunk);
      },
    });
    return await new Response(body.pipeThrough(watched)).blob();
  } finally {
    clearTimeout(timer);
  }
}

async function computeDigest(file: Response): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
  return btoa(String.fromCharCode(...new Uint8Array(digest)));
}

/** In the Cache API, because a browser keeps no HTTP cache under a certificate clicked through. */
export function openEngineFiles(folder: string): EngineFiles {
  const toUrl = (name: string): URL => new URL(folder + name, location.href);
  const kept = (name: string): Promise<Response | undefined> =>
    caches.match(toUrl(name), { cacheName: folder });

  return {
    areKept: async () => (await Promise.all(Object.values(OCR_FILES).map(kept))).every(Boolean),

    async get(name) {
      const cached = await kept(name);
      if (cached) return cached;
      const file = await download(toUrl(name));
      const cache = await caches.open(folder);
      // A full disk costs another download next time, not this reading.
      await cache.put(toUrl(name), new Response(file)).catch(() => undefined);
      return new Response(file);
    },

    async forgetDamaged() {
      const cache = await caches.open(folder);
      for (const name of Object.values(OCR_FILES)) {
        const file = await kept(name);
        const isDamaged = file && (await computeDigest(file)) !== OCR_DIGESTS[name];
        if (isDamaged) await cache.delete(toUrl(name));
      }
    },

    async forgetOtherVersions() {
      const others = (await caches.keys()).filter(
        (key) => key.startsWith(OCR_ROOT) && key !== folder,
      );
      return Promise.all(others.map((key) => caches.delete(key)));
    },
  };
}
