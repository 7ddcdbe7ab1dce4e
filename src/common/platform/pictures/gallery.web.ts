import { chooseFiles } from './chooseFiles.web';
import { lendBlob } from './pictures.web';
import type { Gallery } from '../../interfaces/platform';

/** Windows and Linux do not count HEIC among `image/*`. */
const PICTURES = 'image/*,.heic,.heif';

export function createGallery(): Gallery {
  return {
    async pick(maxCount) {
      const files = await chooseFiles({ accept: PICTURES, multiple: maxCount > 1 });
      const pictures = files.map((file) => ({ ...lendBlob(file), name: file.name }));
      return pictures.length > 0 ? { outcome: 'picked', pictures } : { outcome: 'cancelled' };
    },
  };
}
