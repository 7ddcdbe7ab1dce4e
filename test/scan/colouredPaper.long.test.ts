import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { bend, homographyOnto, project, scaled, WHOLE } from '../../src/common/scan/geometry';
import { invertHomography } from '../../src/common/scan/invertHomography';
import { scanFile } from '../node/scanFile';
import { photograph } from './drawPhoto';
import { generatePaper, type GeneratedPaper } from './generator/generatePaper';
import { findLostWords } from './generator/lostWords';
import { createSheet, turnPoint } from './generator/sheet';

const folder = mkdtempSync(join(tmpdir(), 'coloured-'));
afterAll(() => rmSync(folder, { recursive: true }));

function scan({ jpeg }: GeneratedPaper) {
  const path = join(folder, 'photo.jpg');
  writeFileSync(path, jpeg);
  return scanFile(path, 'ap_invoice', folder);
}

test.each<[string, number]>([
  ['coloured bands inside a white margin', 15],
  ['a dark header that reaches the edges', 12],
  ['a footer', 5],
  ['a side panel', 24],
  ['a note that overhangs it', 3],
  ['white print on a ground that could be a shadow', 17],
  ['a large heading and a few small words', 18],
  ['a few very small words', 188],
  ['a slanted stamp and small words far from it', 100096],
  ['a phone in dark mode', 19],
  ['a phone in dark mode with a light button', 11],
])('the finder alone crops and keeps every word legible: %s', async (_, seed) => {
  const paper = await generatePaper(seed);
  const made = await scan(paper);
  const losses = await findLostWords(paper, made);
  expect(losses.map(({ word, how }) => `${word.text} ${how}`)).toEqual([]);
  const [a, b, c, d] = made.corners;
  expect((bend(a, b, c) + bend(a, c, d)) / 2).toBeLessThan(0.85);
});

test.each<[string, number, boolean]>([
  ['white on a bright colour, mostly in shadow', 100439, false],
  ['large letters beyond a hard shadow', 100190, true],
  ['very small words, and a speckled table that is kept', 200266, false],
])('no word is lost where the page fills the photo: %s', async (_, seed, isClose) => {
  const paper = await generatePaper(seed, { isClose });
  expect(await findLostWords(paper, await scan(paper))).toEqual([]);
});

test('the page follows the rows of print, and not a slanted stamp', async () => {
  const paper = await generatePaper(33);
  const toPage = invertHomography(homographyOnto((await scan(paper)).corners));
  const { corners } = paper.words.find(({ text }) => text === '01/05/2027');
  const [from, to] = scaled(corners, 1 / 1500, 1 / 2000).map((at) => project(toPage, at));
  expect(Math.abs((to[1] - from[1]) / (to[0] - from[0]))).toBeLessThan(0.04);
});

test.each([
  ['light print on a thin band', { table: 110, band: 90, depth: 30, ink: 215, body: 25 }],
  [
    'black on a dark band, beside pale print',
    { table: 200, band: 60, depth: 60, ink: 15, body: 150 },
  ],
])('the lighting is not used where it would fade print: %s', async (_, design) => {
  const { table, band, depth, ink, body } = design;
  const grey = (level) => [level, level, level];
  const inked = (level) => ({ face: 'Sans', size: 15, ink: grey(level) });
  const [shapes, words] = [[], []];
  const sheet = createSheet({ shapes, words }, ([x, y]) =>
    turnPoint([1.35 * x + 60, 1.35 * y + 330], -7),
  );
  sheet.fill(-400, -400, 1800, 2000, grey(table));
  sheet.fill(0, 0, 850, 1100, grey(215));
  sheet.fill(0, 0, 850, depth, grey(band));
  sheet.print('Alder Supply Invoice 5521', 50, depth / 2 + 6, inked(ink));
  for (let row = 0; row < 14; row++)
    sheet.print('Copper pipe 128.40', 90, 342 + 30 * row, inked(body));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1500" height="2000">${shapes.join('')}</svg>`;
  const jpeg = await photograph(sharp(Buffer.from(svg)).removeAlpha().blur(0.7), 1);
  expect(await findLostWords({ jpeg, words }, await scan({ jpeg }))).toEqual([]);
});

test('words that are washed out or outside the page count as lost', async () => {
  const paper = await generatePaper(2);
  const made = await scan(paper);
  const { uri } = made.pages[0]!.page;
  writeFileSync(uri, await sharp(uri).linear(0.15, 215).toBuffer());
  const washed = await findLostWords(paper, made);
  expect(washed.map(({ how }) => how)).toEqual(paper.words.map(() => 'illegible'));
  const corner = await findLostWords(paper, { ...made, shown: [scaled(WHOLE, 0.05, 0.05)] });
  expect(corner.map(({ how }) => how)).toEqual(paper.words.map(() => 'cut'));
});
