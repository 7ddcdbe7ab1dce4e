import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import type { Image, Options } from 'react-native-image-crop-picker';
import { phone } from '../phone';
import { temporaryFolder, writeFile } from './cache';

// As patched: each picture is copied without a look inside, and one that fails has no file.
export default {
  async openPicker({ maxFiles = 5 }: Options): Promise<Pick<Image, 'path' | 'filename'>[]> {
    const { gallery } = phone;
    if (!Array.isArray(gallery)) throw Object.assign(new Error(gallery), { code: gallery });
    const scheme = Platform.OS === 'android' ? 'file://' : '';
    return gallery.slice(0, maxFiles).map(({ name, bytes }) => {
      const path = `${temporaryFolder}/react-native-image-crop-picker/${randomUUID()}`;
      if (bytes) writeFile(path, bytes);
      return { path: scheme + path, filename: name };
    });
  },
};
