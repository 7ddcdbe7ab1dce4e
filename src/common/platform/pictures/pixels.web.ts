import { lendPage, toSource } from './images.web';
import { onImageThread } from './imageThread.web';
import type { Pixels } from '../../interfaces/pixels';

export const pixels: Pixels = {
  async open(picture) {
    const source = await toSource(picture);
    return {
      ...(await onImageThread((worker) => worker.measure(source))),
      sample: (...wanted) => onImageThread((worker) => worker.sample(source, ...wanted)),
      render: (...wanted) =>
        onImageThread((worker) => worker.render(source, ...wanted)).then(lendPage),
      // The worker lets go of a decoded picture by itself.
      close: () => undefined,
    };
  },
};
