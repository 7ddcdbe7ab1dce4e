import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { fs, toPath, temporaryPicture } from '../storage/disk';
import type { Jpeg, JpegSize } from '../../interfaces/pictures';
import type { Images, QuarterTurns } from '../../interfaces/platform';

type Edits = ReturnType<typeof ImageManipulator.manipulate>;

export async function renderAndRelease(edits: Edits): Promise<ImageRef> {
  try {
    return await edits.renderAsync();
  } finally {
    edits.release();
  }
}

/** Bounds given here shrink while decoding and apply EXIF rotation; `resize()` would enlarge. */
function decode(
  source: string | ImageRef,
  { longEdgePx }: JpegSize,
  turns: QuarterTurns,
): Promise<ImageRef> {
  const bounds = { maxWidth: longEdgePx, maxHeight: longEdgePx };
  const edits = ImageManipulator.manipulate(source, bounds);
  if (turns > 0) edits.rotate(turns * 90);
  return renderAndRelease(edits);
}

/** Only pixels are written, so the source's EXIF and GPS stay behind. */
export async function saveJpeg(
  image: ImageRef,
  { quality }: Pick<JpegSize, 'quality'>,
): Promise<Jpeg> {
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  const path = toPath(saved.uri);
  const { size } = await fs.stat(path);
  return { ...temporaryPicture(path), widthPx: saved.width, heightPx: saved.height, bytes: size };
}

export async function toJpeg(
  source: string | ImageRef,
  size: JpegSize,
  turns: QuarterTurns,
): Promise<Jpeg> {
  const image = await decode(source, size, turns);
  try {
    return await saveJpeg(image, size);
  } finally {
    image.release();
  }
}

export function createImages(): Images {
  return {
    async encode(source, options) {
      const image = await decode(source.uri, options.page, options.turns);
      let page: Jpeg | undefined;
      try {
        page = await saveJpeg(image, options.page);
        return { page, thumbnail: await toJpeg(image, options.thumbnail, 0) };
      } catch (error) {
        page?.release();
        throw error;
      } finally {
        image.release();
      }
    },
  };
}
