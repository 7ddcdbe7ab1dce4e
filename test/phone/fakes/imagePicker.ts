import { Platform } from 'react-native';
import type { Image, Options } from 'react-native-image-crop-picker';
import { phone } from '../phone';
import { writeToCache } from './cache';

// As patched: Android, like iOS, copies each picture without looking inside it.
export default {
  async openPicker({ maxFiles = 5 }: Options): Promise<Pick<Image, 'path' | 'filename'>[]> {
    const { gallery } = phone;
    if (!Array.isArray(gallery)) throw Object.assign(new Error(gallery), { code: gallery });
    const scheme = Platform.OS === 'android' ? 'file://' : '';
    return gallery.slice(0, maxFiles).map(({ name, bytes }) => ({
      path: scheme + writeToCache('react-native-image-crop-picker', bytes),
      filename: name,
    }));
  },
};
