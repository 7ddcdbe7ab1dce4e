import type { KeyedPicture } from './decoded.web';
import { onImageThread, startImageThread } from './imageThread.web';
import type { EncodedPage } from './imageWorker.web';
import { blobOf, lendJpeg } from './pictures.web';
import type { RenderedPage } from '../../interfaces/pixels';
import type { Images, Picture } from '../../interfaces/platform';

export function lendPage({ page, thumbnail }: EncodedPage): RenderedPage {
  return { page: lendJpeg(page), thumbnail: lendJpeg(thumbnail) };
}

export async function sourceOf(picture: Picture): Promise<KeyedPicture> {
  return { key: picture.uri, blob: await blobOf(picture) };
}

export function createImages(): Images {
  startImageThread();
  return {
    async encode(picture, options) {
      const source = await sourceOf(picture);
      return lendPage(await onImageThread((worker) => worker.encodePage(source, options)));
    },
  };
}
