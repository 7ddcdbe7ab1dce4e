import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { coloursOf, expect, sheet, sheetJpeg, test } from './support';

test.use({ paper: false });

/** How a camera lays out the pixels of an upright sheet, for each EXIF orientation from 1 to 8. */
const LAYOUTS = [
  { mirrored: false, degrees: 0 },
  { mirrored: true, degrees: 0 },
  { mirrored: false, degrees: 180 },
  { mirrored: true, degrees: 180 },
  { mirrored: true, degrees: 270 },
  { mirrored: false, degrees: 270 },
  { mirrored: true, degrees: 90 },
  { mirrored: false, degrees: 90 },
];

async function orientedSheets() {
  const files = LAYOUTS.map(async ({ mirrored, degrees }, index) => {
    const laidOut = await sheet('green').flop(mirrored).png().toBuffer();
    const tagged = sharp(laidOut)
      .rotate(degrees)
      .withMetadata({ orientation: index + 1 });
    return [`orientation${index + 1}.jpg`, await tagged.jpeg().toBuffer()] as const;
  });
  return Object.fromEntries(await Promise.all(files));
}

test('pictures of every kind arrive upright, on white and without metadata', async ({
  app,
  server,
}) => {
  const gps = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 28/1 40/1' } };
  const clear = { width: 600, height: 800, channels: 4, background: '#0000' } as const;
  const files = {
    ...(await orientedSheets()),
    'gps.jpg': await sheet('red').withExif(gps).jpeg().toBuffer(),
    'cmyk.jpg': await sheet('yellow').toColourspace('cmyk').jpeg().toBuffer(),
    'progressive.jpg': await sheet('blue').jpeg({ progressive: true }).toBuffer(),
    'photo.webp': await sheet('black').webp().toBuffer(),
    'transparent.png': await sharp({ create: clear }).png().toBuffer(),
  };
  await app.start();
  await app.tap('Job photo');
  await app.import(files);
  await expect(app.thumbnails).toHaveCount(13);
  await app.finish({ 'Job number': '1040' });
  await app.waitUntilAllSent();

  const { pages } = (await server.delivered())[0]!;
  expect(await coloursOf(pages)).toEqual([
    ...LAYOUTS.map(() => 'green'),
    ...['red', 'yellow', 'blue', 'black', 'white'],
  ]);
  for (const page of pages) {
    const { format, width, height, exif, xmp } = await sharp(page).metadata();
    expect({ format, width, height, exif, xmp }).toEqual({
      format: 'jpeg',
      width: 600,
      height: 800,
    });
  }
});

test('a file that is no picture is refused by name, and only a HEIC loads its decoder @long', async ({
  app,
  faultProxy,
  server,
}) => {
  await app.start();
  await app.waitUntilInstalled();
  await app.tap('Job photo');
  await app.import({
    'notes.jpg': Buffer.from('Not a picture at all.'),
    'site.jpg': await sheetJpeg('red'),
  });
  await expect(app.text('notes.jpg is not a picture that can be opened.')).toBeVisible();
  await app.tap('OK');
  expect(faultProxy.count(/heic/)).toBe(0);

  await app.import({
    'IMG_1.HEIC': await readFile(path.join(__dirname, 'support/blueSheet.heic')),
  });
  await expect(app.thumbnails).toHaveCount(2);
  expect(faultProxy.count(/heic/)).toBe(1);
  await app.finish({ 'Job number': '1040' });
  await app.waitUntilAllSent();
  expect(await coloursOf((await server.delivered())[0]!.pages)).toEqual(['red', 'blue']);
});

test('the camera starts when it is allowed later, and is let go on leaving', async ({
  app,
  context,
  page,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.start();
  await app.tap('Job photo');
  await expect(app.text('Camera access is off')).toBeVisible();

  await context.grantPermissions(['camera']);
  await app.shoot();
  const stream = await page
    .locator('video')
    .evaluateHandle((video: HTMLVideoElement) => video.srcObject as MediaStream);
  await app.tap('Done');
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});
