import type { Source } from './decoded.web';
import { onImageThread, startImageThread } from './imageThread.web';
import type { Encoded, EncodedPage } from './imageWorker.web';
import { blobOf, lendBlob } from './pictures.web';
import type { RenderedPage } from '../../interfaces/pixels';
import type { Images, Jpeg, Picture } from '../../interfaces/platform';

function lendJpeg({ blob, widthPx, heightPx }: Encoded): Jpeg {
  return { ...lendBlob(blob), widthPx, heightPx, bytes: blob.size };
}

export function lendPage({ page, thumbnail }: EncodedPage): RenderedPage {
  return { page: lendJpeg(page), thumbnail: lendJpeg(thumbnail) };
}

export async function sourceOf(picture: Picture): Promise<Source> {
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
