import { onImageThread, startImageThread } from './imageThread.web';
import type { Encoded } from './imageWorker.web';
import { blobOf, lendBlob } from './pictures.web';
import type { Images, Jpeg } from '../../interfaces/platform';

function lendJpeg({ blob, widthPx, heightPx }: Encoded): Jpeg {
  return { ...lendBlob(blob), widthPx, heightPx, bytes: blob.size };
}

export function createImages(): Images {
  startImageThread();
  return {
    async encode(source, options) {
      const blob = await blobOf(source);
      const { page, thumbnail } = await onImageThread((worker) => worker.encodePage(blob, options));
      return { page: lendJpeg(page), thumbnail: lendJpeg(thumbnail) };
    },
  };
}
