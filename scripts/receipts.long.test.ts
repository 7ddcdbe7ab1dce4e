import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { testPdf } from '../server/testing/pdfs';
import { drawReceipt } from '../test/receipts/drawReceipt';
import { printedPage } from '../test/receipts/printedPage';

const context = { locale: 'en-US', today: '2027-01-05' };
const folder = mkdtempSync(join(tmpdir(), 'receipts-'));
afterAll(() => rmSync(folder, { recursive: true }));

function filter(requests: unknown[], script = 'receipts.ts') {
  const input = requests
    .map((line) => (typeof line === 'string' ? line : JSON.stringify(line)))
    .join('\r\n');
  // For two pictures, only the engine's hottest code repays optimizing.
  const args = ['--wasm-tiering-budget=200000000', '--import', 'tsx', join(__dirname, script)];
  const { stdout, stderr, status } = spawnSync(process.execPath, args, { input, encoding: 'utf8' });
  return {
    answers: stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
    stderr,
    status,
  };
}

it('answers each request, and names a bad one on stderr without stopping', () => {
  const { answers, stderr, status } = filter([
    { id: 0, ...context, ...printedPage('Total  5.00') },
    'not JSON',
    '',
    { id: 1, ...context },
    { id: 2, ...context, lines: [] },
  ]);
  expect(answers).toEqual([{ id: 0, total: '5.00' }, { id: 2 }]);
  expect(stderr).toMatch(/Line 2: .*JSON[^]*Line 4: .*"lines" or "image"/);
  expect(status).toBe(1);
});

it('reads a picture that is upside down, and one in small print', async () => {
  const drawn = await drawReceipt({ day: '2027-01-02' });
  const [upsideDown, small] = ['upside-down.jpg', 'small.jpg'].map((name) => join(folder, name));
  await sharp(drawn).rotate(180).toFile(upsideDown);
  await sharp(drawn)
    .resize(450)
    .extend({ bottom: 1400, right: 350, background: '#6b5a48' })
    .toFile(small);

  const expected = {
    date: '2027-01-02',
    merchant: 'Harbor Hardware',
    total: '42.50',
    tax: '3.15',
    last4: '4821',
  };
  expect(filter([upsideDown, small].map((image, id) => ({ id, ...context, image })))).toMatchObject(
    {
      answers: [
        { id: 0, ...expected },
        { id: 1, ...expected },
      ],
      status: 0,
    },
  );
}, 90_000);

it('answers invoices and tickets, and marks a refund as a credit', () => {
  const print =
    'Acme Supply     Invoice # 4410\n12 Mill Rd      PO # 26-17\n                Total  $5.00';
  const pages = [printedPage(print)];
  const { answers } = filter(
    ['ap_invoice', 'ap_receiver'].map((kind, id) => ({ id, kind, ...context, pages })),
    'papers.ts',
  );
  const common = { vendor: 'Acme Supply', poNumber: '26-17' };
  expect(answers).toEqual([
    { id: 0, ...common, invoiceNumber: '4410', amount: '5.00', credit: false },
    { id: 1, ...common },
  ]);
  const refund = { id: 2, ...context, ...printedPage('Total  -5.00') };
  expect(filter([refund]).answers).toEqual([{ id: 2, credit: true }]);
});

it('reads a PDF, and names one that does not open', async () => {
  const [pdf, broken] = ['invoice.pdf', 'broken.pdf'].map((name) => join(folder, name));
  const print = [
    'Gannet Pipe Supply',
    '61 Flange Ave, Toledo, OH 43604',
    'Invoice No: 4410',
    'Invoice date: 12/28/2026',
    'Total due $1,204.18',
  ];
  writeFileSync(pdf, await testPdf([print]));
  writeFileSync(broken, 'not a PDF');
  const { answers, stderr } = filter(
    [pdf, broken].map((path, id) => ({ id, kind: 'ap_invoice', ...context, pdf: path })),
    'papers.ts',
  );
  expect(answers).toMatchObject([
    { id: 0, vendor: 'Gannet Pipe Supply', invoiceNumber: '4410', amount: '1204.18' },
  ]);
  expect(stderr).toMatch(/Line 2: .*Invalid PDF/);
}, 90_000);
