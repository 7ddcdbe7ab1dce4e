/** A picture as the image worker is given it. Calls with the same key share one decoding. */
export interface Source {
  key: string;
  blob: Blob;
}

/** The type and brand of a HEIF file's first box, at bytes 4 to 12. */
const HEIF_SIGNATURE = /^ftyp(hei[cx]|hev[cx]|m[is]f1)$/;
/** Long enough for the next step of a scan, after which the memory is worth more. */
const KEEP_MS = 1000;

let latest: { key: string; bitmap: ImageBitmap } | undefined;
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

function forget(): void {
  latest?.bitmap.close();
  latest = undefined;
}

/** Draw the bitmap before awaiting anything else: it is closed soon after. */
export async function decoded({ key, blob }: Source): Promise<ImageBitmap> {
  clearTimeout(expiry);
  if (latest?.key !== key) {
    forget();
    latest = { key, bitmap: await decode(blob) };
  }
  expiry = setTimeout(forget, KEEP_MS);
  return latest.bitmap;
}
