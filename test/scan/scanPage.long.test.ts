import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { bend, measureSize, scaled, WHOLE, type Corners } from '../../src/common/scan/geometry';
import { PAGE_SIZE, THUMBNAIL_SIZE } from '../../src/common/scan/pageSizes';
import type { ScanRequest } from '../../src/common/scan/planScan';
import { editPage, scanPage } from '../../src/common/scan/scanPage';
import type { Pixels } from '../../src/common/interfaces/pixels';
import { createNodePixels } from '../node/nodePixels';
import { drawClean, drawPhoto, inPhoto, lettersOf, RECEIPT, type Scene } from './drawPhoto';

const folder = mkdtempSync(join(tmpdir(), 'scan-'));
const pixels = createNodePixels(folder);
afterAll(() => rmSync(folder, { recursive: true }));

let count = 0;
function scan(picture: Buffer, request: Partial<ScanRequest> = {}, using: Pixels = pixels) {
  const uri = join(folder, `${count++}.picture`);
  writeFileSync(uri, picture);
  const usual = { paper: true, size: PAGE_SIZE.standard, thumbnail: THUMBNAIL_SIZE, maxPages: 20 };
  return scanPage(using, { uri, release() {} }, { ...usual, ...request });
}

const holds = (corners: Corners, place: readonly [number, number]) =>
  corners.every((from, at) => bend(from, corners[(at + 1) % 4]!, place) > 0);
const areaOf = ([a, b, c, d]: Corners) => (bend(a, b, c) + bend(a, c, d)) / 2;

async function colours(uri: string) {
  const { data, info } = await sharp(uri).raw().toBuffer({ resolveWithObject: true });
  const all = Array.from({ length: info.width * info.height }, (_, at) => at * 3);
  const share = (test: (red: number, green: number, blue: number) => boolean) =>
    all.filter((at) => test(data[at]!, data[at + 1]!, data[at + 2]!)).length / all.length;
  return { share };
}

const screenshot = (photo: Scene['photo']) =>
  drawClean({
    ...RECEIPT,
    photo,
    paper: photo,
    centre: [photo[0] / 2, photo[1] / 2],
    degrees: 0,
    shadow: 0,
  })
    .png()
    .toBuffer();

describe('the crop', () => {
  test.each<[string, Partial<Scene>]>([
    ['on a dark table', {}],
    ['on white', { table: '#eeeae0' }],
    ['running off two edges', { paper: [560, 1900], degrees: -4 }],
    ['steeply turned', { degrees: -25, paper: [500, 1000] }],
    ['in a deep shadow', { shadow: 0.6 }],
    [
      'half in the hard, blue shade of sunlight',
      { shadow: 0, extra: '<path d="M0 650L560 800V1200H0Z" fill="#001030" opacity="0.72"/>' },
    ],
    ['faded', { ink: '#b0aca4' }],
    ['folded', { extra: '<rect y="700" width="560" height="500" opacity="0.3"/>' }],
    ['with a black band', { extra: '<rect y="200" width="560" height="150"/>' }],
  ])('keeps every letter and straightens a receipt %s', async (_, change) => {
    const scene = { ...RECEIPT, ...change };
    const { corners, flaw } = await scan(await drawPhoto(scene));
    expect(flaw).toBeNull();
    expect(lettersOf(scene).filter((place) => !holds(corners, place))).toEqual([]);
    expect(areaOf(corners)).toBeLessThan(0.55);
    const [[left, top], [right, end]] = scaled(corners, ...scene.photo);
    const degrees = (Math.atan2(end - top, right - left) * 180) / Math.PI;
    expect(Math.abs(degrees - scene.degrees)).toBeLessThan(1);
  });

  test('keeps a pencil note far below the print, where the paper has no edge to go by', async () => {
    const extra = `<path d="M150 1130${'c10 -50 30 -50 25 0s15 10 15 0'.repeat(5)}" fill="none" stroke="#999" stroke-width="2"/>`;
    const scene = { ...RECEIPT, table: '#eeeae0', printed: 0.5, extra };
    const { corners } = await scan(await drawPhoto(scene));
    expect([150, 350].map((x) => holds(corners, inPhoto(scene, [x, 1135])))).toEqual([true, true]);
  });

  test('follows dragged corners, and ignores ones that cross', async () => {
    const photo = await drawPhoto(RECEIPT);
    const crop = scaled(WHOLE, 0.5, 0.25);
    const dragged = await scan(photo, { crop, turns: 1 });
    expect(dragged).toMatchObject({
      corners: crop,
      pages: [{ page: { widthPx: 600, heightPx: 900 } }],
    });
    const crossed = await scan(photo, { crop: [crop[1], crop[0], crop[2], crop[3]] });
    expect(crossed.corners).toEqual(WHOLE);
  });
});

test('whitens the shadow, keeps a red stamp red, and saves bytes', async () => {
  const extra = '<circle cx="280" cy="950" r="70" fill="none" stroke="#d22" stroke-width="8"/>';
  const photo = await drawPhoto({ ...RECEIPT, extra });
  const { page } = (await scan(photo)).pages[0]!;
  const { share } = await colours(page.uri);
  expect(share((...colour) => Math.min(...colour) > 235)).toBeGreaterThan(0.7);
  expect(share((red, green) => red > green + 80)).toBeGreaterThan(0.003);
  const plain = await scan(photo, { crop: 'original' });
  expect(page.bytes).toBeLessThan(0.75 * plain.pages[0]!.page.bytes);
});

test('leaves job photos, screenshots and a chosen original as they are', async () => {
  const photo = await drawPhoto(RECEIPT);
  const dark = await sharp(await screenshot([1200, 1600]))
    .negate()
    .toBuffer();
  for (const made of [
    await scan(photo, { paper: false }),
    await scan(photo, { crop: 'original' }),
    await scan(await screenshot([1200, 1600])),
    await scan(dark),
  ]) {
    const pages = [{ page: { widthPx: 1200, heightPx: 1600 } }];
    expect(made).toMatchObject({ corners: WHOLE, changed: false, flaw: null, pages });
  }
});

describe('the warning', () => {
  const kernel = Array.from({ length: 21 * 21 }, (_, at) => Number(at % 22 === 0));
  test.each<[string, (picture: Sharp) => Sharp, string | null, string | null]>([
    ['a little soft', (picture) => picture.blur(1.3), null, null],
    ['dim', (picture) => picture.linear(0.35, 0), null, null],
    ['blurred', (picture) => picture.blur(5), 'blurred', null],
    ['shaken', (picture) => picture.convolve({ width: 21, height: 21, kernel }), 'shaken', null],
    ['hopeless', (picture) => picture.blur(30), 'blurred', 'blurred'],
    ['black', (picture) => picture.linear(0.04, 0), 'dark', 'dark'],
  ])('for a photo that is %s', async (_, spoil, onPaper, onJob) => {
    const photo = await drawPhoto(RECEIPT, spoil);
    expect((await scan(photo)).flaw).toBe(onPaper);
    expect((await scan(photo, { paper: false })).flaw).toBe(onJob);
  });
});

describe('long paper', () => {
  test('is split between rows into pages that keep its width and all of its length', async () => {
    const { pages, flaw } = await scan(await screenshot([800, 7000]));
    expect(flaw).toBeNull();
    expect(pages.reduce((total, { page }) => total + page.heightPx, 0)).toBeCloseTo(7000, -1);
    for (const { page } of pages) {
      expect(page.widthPx).toBe(800);
      expect(page.heightPx).toBeLessThanOrEqual(2000);
      const lastRow = { left: 0, top: page.heightPx - 1, width: 800, height: 1 };
      expect(
        Math.min(...(await sharp(page.uri).extract(lastRow).raw().toBuffer())),
      ).toBeGreaterThan(190);
    }
  });

  test('shrinks to the pages that are left, and is questioned once that costs its print', async () => {
    const picture = await screenshot([800, 7000]);
    const fitted = await scan(picture, { maxPages: 3 });
    expect([fitted.pages.length, fitted.flaw]).toEqual([3, null]);
    const squeezed = await scan(picture, { maxPages: 1 });
    expect([squeezed.pages.length, squeezed.flaw]).toEqual([1, 'blurred']);
  });

  test('keeps the detail of a narrow receipt in a large photo', async () => {
    const scene: Scene = {
      ...RECEIPT,
      photo: [1500, 3600],
      paper: [480, 3400],
      centre: [750, 1800],
      degrees: 3,
    };
    const { pages, corners } = await scan(await drawPhoto(scene));
    expect(measureSize(scaled(corners, ...scene.photo))[0]).toBeLessThan(560);
    expect(pages.map(({ page }) => page.widthPx >= 480)).toEqual([true, true, true]);
  });

  test('leaves no page behind when a later one fails', async () => {
    const own = mkdtempSync(join(folder, 'failing-'));
    const failing: Pixels = {
      async open(source) {
        const photo = await createNodePixels(own).open(source);
        const render = jest.fn(photo.render).mockImplementationOnce(photo.render);
        return { ...photo, render: render.mockRejectedValueOnce(new Error('No memory')) };
      },
    };
    await expect(scan(await screenshot([400, 4000]), {}, failing)).rejects.toThrow('No memory');
    expect(readdirSync(own)).toEqual([]);
  });
});

test('turns a page clockwise with all of its pixels, and blacks out a box', async () => {
  const uri = join(folder, 'large.png');
  const corner = {
    input: { create: { width: 100, height: 100, channels: 3, background: 'red' } },
  } as const;
  await sharp({ create: { width: 400, height: 3000, channels: 3, background: 'white' } })
    .composite([{ ...corner, left: 0, top: 0 }])
    .toFile(uri);
  const edit = { thumbnail: THUMBNAIL_SIZE, turns: 1, blackBoxes: [[0, 0.5, 0.1, 0.5]] } as const;
  const { page } = await editPage(pixels, { uri, release() {} }, edit);
  expect(page).toMatchObject({ widthPx: 3000, heightPx: 400 });
  const lit = async (left: number, top: number) =>
    Array.from(
      await sharp(page.uri).extract({ left, top, width: 1, height: 1 }).raw().toBuffer(),
      (level) => level > 127,
    );
  expect(await lit(2950, 50)).toEqual([true, false, false]);
  expect(await lit(150, 300)).toEqual([false, false, false]);
  expect(await lit(150, 100)).toEqual([true, true, true]);
});

test.each([
  [1, 1],
  [2, 900],
  [900, 30],
])('takes a picture of %i × %i pixels', async (width, height) => {
  const noise = { type: 'gaussian', mean: 180, sigma: 40 } as const;
  const picture = sharp({ create: { width, height, channels: 3, background: 'white', noise } });
  const { pages } = await scan(await picture.png().toBuffer());
  expect(pages).toHaveLength(1);
});
