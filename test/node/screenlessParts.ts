import type { Platform } from '../../src/common/interfaces/platform';

/** The parts of a platform that a device with no screens has little use for. */
export function screenlessParts(): Pick<
  Platform,
  'background' | 'gallery' | 'pixels' | 'snackbar' | 'device'
> {
  return {
    background: { requestRuns: async () => {} },
    gallery: { pick: async () => ({ outcome: 'cancelled' }) },
    pixels: { open: () => Promise.reject(new Error('This device cannot scan.')) },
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
