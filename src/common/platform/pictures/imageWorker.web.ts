import { expose, transfer } from 'comlink';
import { blankCanvas, drawPage, drawPart, smoothingFor } from './canvas.web';
import { decodeCached, type KeyedPicture } from './decoded.web';
import type { EncodedJpeg } from './pictures.web';
import type { Bitmap, Box, Render } from '../../interfaces/pixels';
import type { JpegSize } from '../../interfaces/pictures';
import type { Images, QuarterTurns } from '../../interfaces/platform';

/** A camera frame is encoded again as a page, so this pass should lose next to nothing. */
const FRAME_QUALITY = 0.95;

function draw(
  source: ImageBitmap | OffscreenCanvas,
  longEdgePx: number,
  turns: QuarterTurns,
): OffscreenCanvas {
  const scale = Math.min(1, longEdgePx / Math.max(source.width, source.height));
  const width = Math.max(1, Math.round(source.width * scale));
  const height = Math.max(1, Math.round(source.height * scale));
  const context = turns % 2 ? blankCanvas(height, width) : blankCanvas(width, height);
  const { canvas } = context;
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((turns * Math.PI) / 2);
  context.imageSmoothingQuality = smoothingFor(scale);
  context.drawImage(source, -width / 2, -height / 2, width, height);
  return canvas;
}

async function toJpeg(canvas: OffscreenCanvas, quality: JpegSize['quality']): Promise<EncodedJpeg> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { blob, widthPx: canvas.width, heightPx: canvas.height };
}

export interface EncodedPage {
  page: EncodedJpeg;
  thumbnail: EncodedJpeg;
}

async function withThumbnail(
  canvas: OffscreenCanvas,
  quality: JpegSize['quality'],
  thumbnail: JpegSize,
): Promise<EncodedPage> {
  return {
    page: await toJpeg(canvas, quality),
    thumbnail: await toJpeg(draw(canvas, thumbnail.longEdgePx, 0), thumbnail.quality),
  };
}

const imageWorker = {
  async encodePage(
    source: KeyedPicture,
    { page, thumbnail, turns }: Parameters<Images['encode']>[1],
  ): Promise<EncodedPage> {
    const canvas = draw(await decodeCached(source), page.longEdgePx, turns);
    return withThumbnail(canvas, page.quality, thumbnail);
  },

  async measure(source: KeyedPicture): Promise<{ widthPx: number; heightPx: number }> {
    const { width, height } = await decodeCached(source);
    return { widthPx: width, heightPx: height };
  },

  async sample(source: KeyedPicture, part: Box, width: number, height: number): Promise<Bitmap> {
    const { data } = drawPart(await decodeCached(source), part, width, height);
    return transfer({ data, width, height }, [data.buffer]);
  },

  async render(source: KeyedPicture, render: Render, thumbnail: JpegSize): Promise<EncodedPage> {
    return withThumbnail(drawPage(await decodeCached(source), render), render.quality, thumbnail);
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
