import { pbkdf2Sync } from 'node:crypto';
import type { Platform } from '../../src/common/interfaces/platform';

/** The parts of a platform that a device with no screens has little use for. */
export function screenlessParts(): Pick<
  Platform,
  'background' | 'gallery' | 'pixels' | 'snackbar' | 'device' | 'passwordHasher'
> {
  return {
    background: { requestRuns: async () => {} },
    gallery: { pick: async () => ({ outcome: 'cancelled' }) },
    pixels: { open: () => Promise.reject(new Error('This device cannot scan.')) },
    passwordHasher: {
      rounds: 10,
      derive: async (password, salt, rounds) => pbkdf2Sync(password, salt, rounds, 32, 'sha256'),
    },
    snackbar: { show() {} },
    device: {
      homeServer: null,
      locale: () => 'en-US',
      freeBytes: async () => null,
      keepData: async () => true,
      openSettings: async () => false,
      shareText: async () => {},
    },
  };
}
