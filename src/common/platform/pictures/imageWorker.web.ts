import { expose } from 'comlink';
import type { Images, JpegSize, QuarterTurns } from '../../interfaces/platform';

export interface Encoded {
  blob: Blob;
  widthPx: number;
  heightPx: number;
}

/** The type and brand of a HEIF file's first box, at bytes 4 to 12. */
const HEIF_SIGNATURE = /^ftyp(hei[cx]|hev[cx]|m[is]f1)$/;
/** A camera frame is encoded again as a page, so this pass should lose next to nothing. */
const FRAME_QUALITY = 0.95;
/** Shrinking by more than about half skips pixels, unless the slower filter is used. */
const LEAST_BILINEAR_SCALE = 0.45;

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

function draw(
  source: ImageBitmap | OffscreenCanvas,
  longEdgePx: number,
  turns: QuarterTurns,
): OffscreenCanvas {
  const scale = Math.min(1, longEdgePx / Math.max(source.width, source.height));
  const width = Math.max(1, Math.round(source.width * scale));
  const height = Math.max(1, Math.round(source.height * scale));
  const canvas =
    turns % 2 ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) throw new Error('The browser has no memory left for a picture.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((turns * Math.PI) / 2);
  context.imageSmoothingQuality = scale < LEAST_BILINEAR_SCALE ? 'medium' : 'low';
  context.drawImage(source, -width / 2, -height / 2, width, height);
  return canvas;
}

async function toJpeg(canvas: OffscreenCanvas, quality: JpegSize['quality']): Promise<Encoded> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { blob, widthPx: canvas.width, heightPx: canvas.height };
}

const imageWorker = {
  async encodePage(
    source: Blob,
    { page, thumbnail, turns }: Parameters<Images['encode']>[1],
  ): Promise<{ page: Encoded; thumbnail: Encoded }> {
    const bitmap = await decode(source);
    try {
      const canvas = draw(bitmap, page.longEdgePx, turns);
      return {
        page: await toJpeg(canvas, page.quality),
        thumbnail: await toJpeg(draw(canvas, thumbnail.longEdgePx, 0), thumbnail.quality),
      };
    } finally {
      bitmap.close();
    }
  },

  async encodeFrame(frame: ImageBitmap): Promise<Blob> {
    try {
      return (await toJpeg(draw(frame, Infinity, 0), FRAME_QUALITY)).blob;
    } finally {
      frame.close();
    }
  },
};

export type ImageWorker = typeof imageWorker;

expose(imageWorker);
