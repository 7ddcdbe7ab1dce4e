import type { Photo, Render } from '../../src/common/interfaces/pixels';
import { outcomeOf, type Clause, type Rig } from './rig';
import type { SampleName } from './samples';

const WHOLE_PAGE: Render = {
  widthPx: 400,
  heightPx: 300,
  toPhoto: [1, 0, 0, 0, 1, 0, 0, 0, 1],
  photoScale: 1,
  lighting: null,
  blackBoxes: [],
  quality: 0.8,
};

async function withPhoto<T>(rig: Rig, name: SampleName, work: (photo: Photo) => Promise<T>) {
  const source = await rig.sample(name);
  const photo = await rig.platform.pixels.open(source);
  return work(photo).finally(() => [photo.close(), source.release()]);
}

function rendered(rig: Rig, name: SampleName, change: Partial<Render>) {
  return withPhoto(rig, name, async (photo) => {
    const made = await photo.render({ ...WHOLE_PAGE, ...change }, { longEdgePx: 40, quality: 0.7 });
    const [page, thumbnail] = [
      (await rig.inspect(made.page))!,
      (await rig.inspect(made.thumbnail))!,
    ];
    const truthful = page.bytes === made.page.bytes && page.corners === thumbnail.corners;
    return `${page.corners} ${page.width}×${page.height} ${truthful && !page.hasMetadata}`;
  });
}

export const pixelClauses: Clause[] = [
  {
    title: 'pixels: a sample is upright, top row first, and of the part asked for',
    observe: (rig) =>
      withPhoto(rig, 'orientation-6.jpg', async (photo) => {
        const { data } = await photo.sample([150, 0, 150, 400], 6, 16);
        const colour = (at: number) => [0, 1, 2].map((by) => Number(data[at * 4 + by]! > 127));
        return [photo.widthPx, photo.heightPx, colour(9), colour(87)];
      }),
    expected: [300, 400, [1, 0, 0], [0, 1, 0]],
  },
  {
    title: 'pixels: a page is turned, cropped, white outside the photo, lit and blacked out',
    async observe(rig) {
      const paper = { width: 1, height: 1, data: new Uint8Array([255, 255, 255, 255]) };
      const changes: Partial<Render>[] = [
        { toPhoto: [0, 1, 0, -1, 0, 1, 0, 0, 1], widthPx: 150, heightPx: 200, photoScale: 0.5 },
        { toPhoto: [0.5, 0, 0.5, 0, 1, 0, 0, 0, 1], widthPx: 200 },
        { toPhoto: [1, 0, 0.5, 0, 1, 0, 0, 0.01, 1] },
        { lighting: { paper, black: -2, white: -1 }, blackBoxes: [[0.5, 0, 0.5, 0.5]] },
      ];
      const seen = [];
      for (const change of changes) seen.push(await rendered(rig, 'gps.jpg', change));
      return [...seen, await rendered(rig, 'transparent.png', {})];
    },
    expected: [
      'BRYG 150×200 true',
      'GGYY 200×300 true',
      'GWYW 400×300 true',
      'WKWW 400×300 true',
      'RWWK 400×300 true',
    ],
  },
  {
    title: 'pixels: refuses what is no picture',
    observe: async (rig) => outcomeOf(rig.platform.pixels.open(await rig.sample('notes.jpg'))),
    expected: 'rejected',
  },
];
