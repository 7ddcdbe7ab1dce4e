/** A picture as the image worker is given it. Calls with the same key share one decoding. */
export interface KeyedPicture {
  key: string;
  blob: Blob;
}

/** The type and brand of a HEIF file's first box, at bytes 4 to 12. */
const HEIF_SIGNATURE = /^ftyp(hei[cx]|hev[cx]|m[is]f1)$/;
/** Long enough for the next step of a scan, after which the memory is worth more. */
const KEEP_MS = 1000;
/** A thumbnail is no larger. It is kept apart, so that reading one does not displace its photo. */
const SMALL_BYTES = 32_000;
/** A scan that pauses for a new shot keeps its photo, unless that takes more than 52 MB. */
const MOST_EARLIER_PIXELS = 13_000_000;

/** By key, with the most recently used last. */
type Kept = Map<string, ImageBitmap>;

const photos: Kept = new Map();
const thumbnails: Kept = new Map();
let expiry: ReturnType<typeof setTimeout> | undefined;

async function decode(source: Blob): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(source);
  } catch (error) {
    // Only Safari reads HEIC by itself, and the decoder for the others is 3 MB.
    if (!HEIF_SIGNATURE.test(await source.slice(4, 12).text())) throw error;
    const { heicTo } = await import('heic-to/csp');
    return heicTo({ blob: source, type: 'bitmap' });
  }
}

function forget(kept: Kept, { spareLatest = false } = {}): void {
  for (const [key, bitmap] of kept) {
    const isSpared = spareLatest && kept.size === 1;
    if (isSpared && bitmap.width * bitmap.height <= MOST_EARLIER_PIXELS) return;
    bitmap.close();
    kept.delete(key);
  }
}

/** Draw the bitmap before awaiting anything else: it is closed soon after. */
export async function decodeCached({ key, blob }: KeyedPicture): Promise<ImageBitmap> {
  clearTimeout(expiry);
  const kept = blob.size <= SMALL_BYTES ? thumbnails : photos;
  try {
    if (!kept.has(key)) forget(kept, { spareLatest: kept === photos });
    const bitmap = kept.get(key) ?? (await decode(blob));
    kept.delete(key);
    kept.set(key, bitmap);
    return bitmap;
  } finally {
    expiry = setTimeout(() => [photos, thumbnails].forEach((all) => forget(all)), KEEP_MS);
  }
}
