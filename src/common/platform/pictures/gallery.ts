import ImagePicker, { type Image, type PickerErrorCode } from 'react-native-image-crop-picker';
import { temporaryPicture } from '../storage/disk';
import type { Picture } from '../../interfaces/pictures';
import type { Gallery, Log } from '../../interfaces/platform';

const COPIES_FOLDER = '/react-native-image-crop-picker/';

const OUTCOMES: Partial<Record<PickerErrorCode, 'cancelled' | 'denied'>> = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_LIBRARY_PERMISSION: 'denied',
};

function toPicture({ path, filename }: Image): Picture {
  // Android puts `file://` before the plain path; iOS does not.
  const { uri, release } = temporaryPicture(path.replace(/^file:\/\//, ''));
  // Without our patch, Android 9 and older hand over the user's own photo instead of a copy.
  return {
    uri,
    name: filename ?? undefined,
    release: path.includes(COPIES_FOLDER) ? release : () => {},
  };
}

export function createGallery(log: Log): Gallery {
  return {
    async pick(maxCount) {
      try {
        const images = await ImagePicker.openPicker({
          mediaType: 'photo',
          multiple: true,
          maxFiles: maxCount,
        });
        return { outcome: 'picked', pictures: images.map(toPicture) };
      } catch (error) {
        const { code } = error as { code: PickerErrorCode };
        const outcome = OUTCOMES[code];
        if (!outcome) log.error('The photo picker failed', error, { code });
        return { outcome: outcome ?? 'unreadable' };
      }
    },
  };
}
