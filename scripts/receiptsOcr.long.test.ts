import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { buildRows } from '../src/common/reading/rows';
import { drawInvoice } from '../test/receipts/lookAlikePdfs';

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

async function read(picture) {
  const input = await picture.jpeg({ quality: 60 }).toBuffer();
  const args = ['--wasm-tiering-budget=200000000', '--import', 'tsx', '--eval', READ_STDIN];
  return JSON.parse(String(execFileSync(process.execPath, args, { input, cwd: __dirname })));
}

test('an invoice on grey paper keeps its spaces and letters', async () => {
  const table = { top: 250, bottom: 250, left: 170, right: 170, background: '#543' };
  const photo = drawInvoice('#d2d1cc').extend(table).rotate(2, table).blur(0.5);
  const { lines } = await read(photo);
  expect(lines.map(({ text }) => text)).toEqual(
    expect.arrayContaining([
      '100 Dock Road, Tacoma, WA 98402',
      'Reinforcing bar, fifty lengths',
      'Payment is due within thirty days.',
      '26-0417/JOB11',
    ]),
  );
}, 90_000);

test('large print, which the detector splits at its spaces, has no character read twice', async () => {
  const print = ['TOTAL 19.25', 'SALES TAX 1.25', ...ROWS].map(
    (text, row) => `<text x="50" y="${70 + 50 * row}">${text}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="520" height="600">
    <rect width="100%" height="100%" fill="white"/>
    <g font-family="DejaVu Sans Mono, Liberation Mono, monospace" font-size="31">${print.join('')}</g>
  </svg>`;
  const page = await read(sharp(Buffer.from(svg)));

  const withoutSpaces = (text) => text.replaceAll(' ', '');
  const rows = buildRows(page).map(({ text }) => withoutSpaces(text));
  expect(rows.slice(2)).toEqual(ROWS.map(withoutSpaces));
}, 90_000);
