import type { Pixels } from '../interfaces/pixels';

/** Waits for `whenFree` between the steps of a scan, so that more urgent work can go first. */
export function pausingPixels(pixels: Pixels, whenFree: () => Promise<void>): Pixels {
  return {
    async open(picture) {
      await whenFree();
      const photo = await pixels.open(picture);
      return {
        widthPx: photo.widthPx,
        heightPx: photo.heightPx,
        async sample(...wanted) {
          await whenFree();
          const sample = await photo.sample(...wanted);
          // The caller works through a sample on the screen's thread.
          await whenFree();
          return sample;
        },
        render: (...wanted) => whenFree().then(() => photo.render(...wanted)),
        close: () => photo.close(),
      };
    },
  };
}
