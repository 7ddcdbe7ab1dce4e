import type { Jpeg, Picture } from '../../interfaces/pictures';

/** A JPEG as a worker hands it over. */
export interface EncodedJpeg {
  blob: Blob;
  widthPx: number;
  heightPx: number;
}

// The blob behind each object URL. The browser gives it back only through a slow `fetch`.
const lent = new Map<string, Blob>();

export function lendBlob(blob: Blob): Picture {
  // A service worker has no object URLs, and reads a picture only through `getBlob`.
  const uri = URL.createObjectURL?.(blob) ?? crypto.randomUUID();
  lent.set(uri, blob);
  return {
    uri,
    release() {
      lent.delete(uri);
      URL.revokeObjectURL?.(uri);
    },
  };
}

export function lendJpeg({ blob, widthPx, heightPx }: EncodedJpeg): Jpeg {
  return { ...lendBlob(blob), widthPx, heightPx, bytes: blob.size };
}

export async function getBlob({ uri }: Picture): Promise<Blob> {
  const blob = lent.get(uri);
  if (!blob) throw new Error('The picture was already released.');
  return blob;
}
