import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { renderPixels } from '../../src/common/platform/pictures/renderPixels';
import type { Bitmap, Photo, Pixels } from '../../src/common/interfaces/pixels';
import type { Jpeg, JpegSize } from '../../src/common/interfaces/pictures';

async function toBitmap(picture: Sharp): Promise<Bitmap> {
  const { data, info } = await picture.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

function fromBitmap({ data, width, height }: Bitmap): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
}

/** Writes the picture into `folder`, shrunk to fit `longEdgePx`. */
export async function saveJpeg(picture: Sharp, size: JpegSize, folder: string): Promise<Jpeg> {
  mkdirSync(folder, { recursive: true });
  const uri = join(folder, `${randomUUID()}.jpg`);
  const saved = await picture
    .resize(size.longEdgePx, size.longEdgePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: Math.round(size.quality * 100) })
    .toFile(uri);
  const release = () => rmSync(uri, { force: true });
  return { uri, widthPx: saved.width, heightPx: saved.height, bytes: saved.size, release };
}

function photoOf(whole: Bitmap, folder: string): Photo {
  const sample: Photo['sample'] = ([left, top, width, height], ...size) =>
    toBitmap(
      fromBitmap(whole)
        .extract({ left, top, width, height })
        .resize(...size, { fit: 'fill' }),
    );
  return {
    widthPx: whole.width,
    heightPx: whole.height,
    sample,
    async render(render, thumbnail) {
      const { widthPx: width, heightPx: height, photoScale, quality } = render;
      const shrunk = (length: number) => Math.max(1, Math.round(length * photoScale));
      const source =
        photoScale < 1
          ? await sample(
              [0, 0, whole.width, whole.height],
              shrunk(whole.width),
              shrunk(whole.height),
            )
          : whole;
      const page = { data: renderPixels(source, render), width, height };
      const size = { longEdgePx: Math.max(width, height), quality };
      return {
        page: await saveJpeg(fromBitmap(page), size, folder),
        thumbnail: await saveJpeg(fromBitmap(page), thumbnail, folder),
      };
    },
    close() {},
  };
}

/** The scanner's pixel work under Node. A picture's `uri` is a path, and pages go into `folder`. */
export function createNodePixels(folder: string): Pixels {
  return {
    async open({ uri }) {
      const upright = sharp(uri, { autoOrient: true }).flatten({ background: 'white' });
      return photoOf(await toBitmap(upright.toColourspace('srgb')), folder);
    },
  };
}
