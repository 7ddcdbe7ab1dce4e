import { Mutex } from 'async-mutex';
import { ImageManipulator, type ImageLoadOptions, type ImageRef } from 'expo-image-manipulator';
import { fs, toPath, temporaryPicture } from '../storage/disk';
import { renderAndRelease, saveJpeg, toJpeg } from './images';
import type { Drawing, PageShader } from './pageShader';
import { partShown } from './partShown';
import { openSurface, type Surface } from './surface';
import type { Box, Photo, Pixels } from '../../interfaces/pixels';
import type { Jpeg } from '../../interfaces/pictures';

/** A 48-megapixel photo would take 190 MB, and no page needs that many. */
const PHOTO_BOUNDS = { maxWidth: 4096, maxHeight: 4096 };
/** A scrolling screenshot keeps its width. */
const LONG_BOUNDS = { maxWidth: 1440, maxHeight: 32_000 };
/** The copy that the shader reads is compressed again as a page. */
const TEXTURE_QUALITY = 0.95;
const UNCHANGED = { toPhoto: [1, 0, 0, 0, 1, 0, 0, 0, 1], lighting: null, blackBoxes: [] };

async function decodeUpright(uri: string): Promise<ImageRef> {
  const within = (bounds: ImageLoadOptions): Promise<ImageRef> =>
    renderAndRelease(ImageManipulator.manipulate(uri, bounds));
  const image = await within(PHOTO_BOUNDS);
  const wasNarrowed = image.height >= PHOTO_BOUNDS.maxHeight - 1;
  if (!wasNarrowed || image.width >= LONG_BOUNDS.maxWidth) return image;
  image.release();
  return within(LONG_BOUNDS);
}

/** expo-gl decodes a texture on the JavaScript thread, so it gets only the pixels that it needs. */
async function cutOut(image: ImageRef, part: Box, width: number, height: number): Promise<Jpeg> {
  const [originX, originY, partWidth, partHeight] = part;
  const steps = ImageManipulator.manipulate(image);
  steps.crop({ originX, originY, width: partWidth, height: partHeight });
  // Android's resizing skips pixels when it shrinks by more than half.
  for (let times = 2 ** Math.ceil(Math.log2(partWidth / width) - 1); times > 1; times /= 2) {
    steps.resize({ width: width * times, height: height * times });
  }
  const cut = await renderAndRelease(steps.resize({ width, height }));
  return saveJpeg(cut, { quality: TEXTURE_QUALITY }).finally(() => cut.release());
}

function createPhoto(image: ImageRef, surface: Surface): Photo {
  /** `take` runs in the same turn as the drawing. */
  const draw = <Result>(
    cut: Jpeg,
    part: Box,
    drawing: Drawing,
    take: (shader: PageShader, framebuffer: WebGLFramebuffer) => Result,
  ): Promise<Result> =>
    surface
      // expo-gl takes a file where a browser takes an element.
      .run((shader) =>
        take(
          shader,
          shader.draw({ localUri: cut.uri } as unknown as TexImageSource, part, drawing),
        ),
      )
      .finally(cut.release);

  const steps: Pick<Photo, 'sample' | 'render'> = {
    async sample(part, widthPx, heightPx) {
      const cut = await cutOut(image, part, widthPx, heightPx);
      const drawing = { ...UNCHANGED, widthPx, heightPx };
      return draw(cut, [0, 0, 1, 1], drawing, (shader) => shader.read(widthPx, heightPx));
    },

    async render(render, thumbnailSize) {
      const { widthPx, heightPx, photoScale, quality } = render;
      const part = partShown(render, image);
      const [left, top, width, height] = part;
      const shrunk = (length: number): number => Math.max(1, Math.round(length * photoScale));
      const framebuffer = await draw(
        await cutOut(image, part, shrunk(width), shrunk(height)),
        [left / image.width, top / image.height, width / image.width, height / image.height],
        render,
        (_shader, drawn) => drawn,
      );
      // iOS picks the wrong framebuffer unless it is named. `flip` means that the top row is first.
      const { localUri } = await surface.takeSnapshot({
        framebuffer,
        rect: { x: 0, y: 0, width: widthPx, height: heightPx },
        flip: true,
        format: 'jpeg',
        compress: quality,
      });
      const path = toPath(localUri);
      const picture = temporaryPicture(path);
      try {
        // iOS reports a snapshot that it could not write as done, so the file itself is read.
        const { size } = await fs.stat(path);
        const thumbnail = await toJpeg(picture.uri, thumbnailSize, 0);
        return { page: { ...picture, widthPx, heightPx, bytes: size }, thumbnail };
      } catch (error) {
        picture.release();
        throw error;
      }
    },
  };

  // Every step draws into the one framebuffer.
  const oneAtATime = new Mutex();
  return {
    widthPx: image.width,
    heightPx: image.height,
    sample: (...wanted) => oneAtATime.runExclusive(() => steps.sample(...wanted)),
    render: (...wanted) => oneAtATime.runExclusive(() => steps.render(...wanted)),
    close: () =>
      void oneAtATime.runExclusive(() => {
        image.release();
        surface.close();
      }),
  };
}

export const pixels: Pixels = {
  async open({ uri }) {
    const image = await decodeUpright(uri);
    try {
      return createPhoto(image, await openSurface());
    } catch (error) {
      image.release();
      throw error;
    }
  },
};
