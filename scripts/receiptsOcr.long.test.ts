import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { buildRows } from '../src/common/reading/rows';

const ROWS = [
  '5105 1051 0510 5100',
  '4917 4845 8989 7107',
  'QTY 12 AT 1 204.50',
  '6011 0009 9013 9424',
  'ITEM 002 BRACKET',
  '4012 8888 8888 1881',
  'LOT 31 BIN 118 14.25',
  '5555 3412 4444 1115',
];

/** For a process of its own, which gives the engine's memory back. */
const READ_STDIN = `
  const picture = require('node:fs').readFileSync(0);
  require('./receiptsOcr.ts').createPictureReader()
    .then((read) => read(picture))
    .then((page) => console.log(JSON.stringify(page)))`;

test('large print, which the detector splits at its spaces, has no character read twice', async () => {
  const print = ['TOTAL 19.25', 'SALES TAX 1.25', ...ROWS].map(
    (text, row) => `<text x="50" y="${70 + 50 * row}">${text}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="520" height="600">
    <rect width="100%" height="100%" fill="white"/>
    <g font-family="DejaVu Sans Mono, Liberation Mono, monospace" font-size="31">${print.join('')}</g>
  </svg>`;
  const input = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  const args = ['--wasm-tiering-budget=200000000', '--import', 'tsx', '--eval', READ_STDIN];
  const page = JSON.parse(String(execFileSync(process.execPath, args, { input, cwd: __dirname })));

  const withoutSpaces = (text) => text.replaceAll(' ', '');
  const read = buildRows(page).map(({ text }) => withoutSpaces(text));
  expect(read.slice(2)).toEqual(ROWS.map(withoutSpaces));
}, 90_000);
