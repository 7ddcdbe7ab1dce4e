import { lendBlob } from './pictures.web';
import type { Gallery, GalleryResult } from '../../interfaces/platform';

export function createGallery(): Gallery {
  return {
    pick: (maxCount) =>
      new Promise((resolve) => {
        const chooser = Object.assign(document.createElement('input'), {
          type: 'file',
          // Windows and Linux do not count HEIC among `image/*`.
          accept: 'image/*,.heic,.heif',
          multiple: maxCount > 1,
          hidden: true,
        });
        const finish = (result: GalleryResult): void => {
          chooser.remove();
          resolve(result);
        };
        chooser.oncancel = (): void => finish({ outcome: 'cancelled' });
        chooser.onchange = (): void => {
          const pictures = Array.from(chooser.files ?? [], (file) => ({
            ...lendBlob(file),
            name: file.name,
          }));
          finish(pictures.length > 0 ? { outcome: 'picked', pictures } : { outcome: 'cancelled' });
        };
        // Safari sends no events to an input outside the document.
        document.body.append(chooser);
        chooser.click();
      }),
  };
}
