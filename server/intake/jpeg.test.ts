import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import sharp from 'sharp';
import { writeBarePdf } from '../testing/barePdf';
import { extractJpegs, testJpeg } from '../testing/jpegs';
import { JpegCheck, withoutFillBytes } from './jpeg';

function accepts(bytes, chunkSize = bytes.length) {
  const check = new JpegCheck();
  try {
    for (let at = 0; at < bytes.length; at += chunkSize)
      check.feed(bytes.subarray(at, at + chunkSize));
    check.finish();
    return true;
  } catch (error) {
    if (error.reason !== 'not_jpeg') throw error;
    return false;
  }
}

const picture = () =>
  sharp(randomBytes(24 * 16 * 3), { raw: { width: 24, height: 16, channels: 3 } });

test.each([
  ['baseline', () => picture().jpeg()],
  ['progressive', () => picture().jpeg({ progressive: true })],
  ['grey', () => picture().toColourspace('b-w').jpeg()],
  ['with EXIF and a colour profile', () => picture().withMetadata({ orientation: 6 }).jpeg()],
])(
  'a JPEG that is %s passes in chunks of any size, and no part of it does',
  async (_name, make) => {
    const jpeg = await make().toBuffer();
    for (const size of [1, 2, 3, 7, 100, jpeg.length]) expect(accepts(jpeg, size)).toBe(true);
    expect(accepts(Buffer.concat([jpeg, Buffer.from("a camera's trailer")]))).toBe(true);
    const passingParts = [...jpeg.keys()].filter((length) => accepts(jpeg.subarray(0, length)));
    expect(passingParts).toEqual([]);
  },
);

test('fill bytes may stand before any marker, and the PDF gets the same picture', async () => {
  const sound = testJpeg('x');
  const markers = ['fffe', 'ffdb', 'ffc0', 'ffc4', 'ffda'];
  for (const at of markers.map((marker) => sound.indexOf(marker, 0, 'hex'))) {
    for (const fill of [1, 2, 25]) {
      const jpeg = Buffer.concat([
        sound.subarray(0, at),
        Buffer.alloc(fill, 0xff),
        sound.subarray(at),
      ]);
      for (const size of [1, 7, jpeg.length]) expect(accepts(jpeg, size)).toBe(true);
      expect(extractJpegs(await writeBarePdf(jpeg))).toEqual([sound]);
    }
  }
});

test('other pictures, and junk between the right markers, do not pass', async () => {
  expect(accepts(await picture().png().toBuffer())).toBe(false);
  expect(accepts(await picture().webp().toBuffer())).toBe(false);
  expect(accepts(Buffer.from(`ffd8ffe00010${'41'.repeat(200)}ffd9`, 'hex'))).toBe(false);
});

test('whatever passes can be put in a PDF, so no accepted document is stuck', async () => {
  const sound = testJpeg('x');
  const damage = fc.array(fc.tuple(fc.nat(sound.length - 1), fc.nat(255)), { maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(damage, async (changes) => {
      const jpeg = Buffer.from(sound);
      for (const [at, byte] of changes) jpeg[at] = byte;
      fc.pre(accepts(jpeg));
      const [embedded] = extractJpegs(await writeBarePdf(jpeg));
      return embedded.equals(withoutFillBytes(jpeg));
    }),
    { seed: 1, numRuns: 300 },
  );
});
