import { Linking, Share } from 'react-native';
import { getFreeDiskStorage } from 'react-native-device-info';
import type { Device } from '../../interfaces/platform';

export const device: Device = {
  homeServer: null,
  locale: () => Intl.DateTimeFormat().resolvedOptions().locale,
  async freeBytes() {
    const bytes = await getFreeDiskStorage();
    // A failed reading is 0 on iOS and -1 on Android.
    return bytes > 0 ? bytes : null;
  },
  // Phones evict caches only, and nothing is kept there.
  keepData: async () => true,
  openSettings: () =>
    Linking.openSettings().then(
      () => true,
      () => false,
    ),
  async shareText(message, title) {
    await Share.share({ message, title }, { subject: title });
  },
};
