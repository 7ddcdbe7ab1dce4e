import { encode, outcomeOf, type Clause, type Rig } from './rig';
import type { SampleName } from './samples';

/** As `RGBY 200×150`: the corners' colours in reading order, and the size. */
async function look(rig: Rig, ...what: [SampleName, Parameters<typeof encode>[2]?]) {
  const { corners, width, height } = (await rig.inspect((await encode(rig, ...what)).page))!;
  return `${corners} ${width}×${height}`;
}

export const pictureClauses: Clause[] = [
  {
    title: 'images: all eight EXIF orientations come out upright',
    observe: (rig) =>
      Promise.all(
        ([1, 2, 3, 4, 5, 6, 7, 8] as const).map((n) => look(rig, `orientation-${n}.jpg`)),
      ),
    expected: [
      ...['RGBY 200×150', 'GRYB 200×150', 'YBGR 200×150', 'BYRG 200×150'],
      ...['RBGY 150×200', 'BRYG 150×200', 'YGBR 150×200', 'GYRB 150×200'],
    ],
  },
  {
    title: 'images: turns are clockwise, and come after the EXIF orientation',
    observe: (rig) =>
      Promise.all(([1, 2, 3] as const).map((turns) => look(rig, 'orientation-2.jpg', { turns }))),
    expected: ['YGBR 150×200', 'BYRG 200×150', 'RBGY 150×200'],
  },
  {
    title: 'images: never enlarges',
    observe: (rig) => look(rig, 'photo.webp', { longEdgePx: 2000 }),
    expected: 'RGBY 400×300',
  },
  {
    title: 'images: what was transparent is white',
    observe: (rig) => look(rig, 'transparent.png'),
    expected: 'RWWK 200×150',
  },
  {
    title: 'images: page and thumbnail are JPEGs without GPS, as large as they say',
    async observe(rig) {
      const source = await rig.inspect(await rig.sample('gps.jpg'));
      const outputs = Object.values(await encode(rig, 'gps.jpg', { turns: 1 }));
      const seen = outputs.map(async (jpeg) => {
        const { format, hasMetadata, width, height, bytes } = (await rig.inspect(jpeg))!;
        const truthful = width === jpeg.widthPx && height === jpeg.heightPx && bytes === jpeg.bytes;
        return { format, hasMetadata, height, truthful };
      });
      return [source?.hasMetadata, ...(await Promise.all(seen))];
    },
    expected: [
      true,
      { format: 'jpeg', hasMetadata: false, height: 200, truthful: true },
      { format: 'jpeg', hasMetadata: false, height: 40, truthful: true },
    ],
  },
  {
    title: 'images: a lower quality takes fewer bytes',
    async observe(rig) {
      const at = (quality: number) => encode(rig, 'sideways-total.jpg', { quality });
      return (await at(0.6)).page.bytes < (await at(0.8)).page.bytes;
    },
    expected: true,
  },
  {
    title: 'images: refuses what is no picture, and goes on working',
    observe: async (rig) => [
      await outcomeOf(encode(rig, 'notes.jpg')),
      await look(rig, 'orientation-1.jpg'),
    ],
    expected: ['rejected', 'RGBY 200×150'],
  },
  {
    title: 'ocr: places each line in the picture as turned, and refuses what is no picture',
    async observe({ platform: { ocr }, sample }) {
      const { lines } = await ocr.read(await sample('sideways-total.jpg'), 1);
      const placed = lines.map(({ text, box: [left, top, width, height] }) => ({
        text,
        atTopLeft: left + width < 400 && top + height < 150 && width > height,
      }));
      return [placed, await outcomeOf(ocr.read(await sample('notes.jpg'), 0))];
    },
    expected: [[{ text: '42.50', atTopLeft: true }], 'rejected'],
  },
  {
    title: 'gallery: hands over every choice in order and by name, even one that is no picture',
    async observe(rig) {
      await rig.willPick(['photo.webp', 'notes.jpg', 'gps.jpg']);
      const result = await rig.platform.gallery.pick(20);
      if (result.outcome !== 'picked') return result;
      const first = await rig.inspect(result.pictures[0]!);
      return [result.pictures.map(({ name }) => name), first?.format];
    },
    expected: [['photo.webp', 'notes.jpg', 'gps.jpg'], 'webp'],
  },
  {
    title: 'gallery: cancelling is no error',
    async observe(rig) {
      await rig.willPick([]);
      return rig.platform.gallery.pick(1);
    },
    expected: { outcome: 'cancelled' },
  },
];
