import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { bend, scaled, WHOLE } from '../../src/common/scan/geometry';
import { scanFile } from '../node/scanFile';
import { generatePaper, type GeneratedPaper } from './generator/generatePaper';
import { findLostWords } from './generator/lostWords';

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
