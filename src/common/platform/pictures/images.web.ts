import type { KeyedPicture } from './decoded.web';
import { onImageThread, startImageThread } from './imageThread.web';
import type { EncodedPage } from './imageWorker.web';
import { getBlob, lendJpeg } from './pictures.web';
import type { RenderedPage } from '../../interfaces/pixels';
import type { Picture } from '../../interfaces/pictures';
import type { Images } from '../../interfaces/platform';

export function lendPage({ page, thumbnail }: EncodedPage): RenderedPage {
  return { page: lendJpeg(page), thumbnail: lendJpeg(thumbnail) };
}

export async function toSource(picture: Picture): Promise<KeyedPicture> {
  return { key: picture.uri, blob: await getBlob(picture) };
}

export function createImages(): Images {
  startImageThread();
  return {
    async encode(picture, options) {
      const source = await toSource(picture);
      return lendPage(await onImageThread((worker) => worker.encodePage(source, options)));
    },
  };
}
