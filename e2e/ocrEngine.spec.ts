import type { ServerResponse } from 'node:http';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { ocrAssets } from '../scripts/ocrAssets';
import { drawReceipt } from '../test/receipts/drawReceipt';
import { expect, test } from './support';
import { siteForAllTests } from './support/site';

const BASE = '/a/b/';
const DAY = '2027-01-05';
const DRAWN = {
  date: DAY,
  merchant: 'Harbor Hardware',
  total: '42.50',
  tax: '3.15',
  last4: '4821',
};
const HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; script-src 'self' 'wasm-unsafe-eval'; worker-src 'self'; connect-src 'self' blob:",
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'require-corp',
  'Cache-Control': 'no-store',
};

declare const suggest: (base64: string, today: string) => Promise<object>;

let receipt: Buffer;
let requested: string[];
let fault: { file: RegExp; answer(response: ServerResponse): void } | undefined;

const site = siteForAllTests('test/receipts/browserRig.ts', (request, response, sendFile) => {
  const file = request.url!.startsWith(BASE) ? request.url!.slice(BASE.length) : 'outside';
  requested.push(file);
  return fault?.file.test(file) ? fault.answer(response) : sendFile(file, HEADERS);
});

const read = (page: Page, picture = receipt) =>
  page.evaluate(([base64, today]) => suggest(base64, today), [picture.toString('base64'), DAY]);

test.beforeAll(async () => {
  receipt = await drawReceipt({ day: DAY });
});

test.beforeEach(async ({ page }) => {
  [requested, fault] = [[], undefined];
  await page.goto(`${site.origin}${BASE}index.html`);
});

test('the engine loads on first use, from a sub-path, and only once @long', async ({ page }) => {
  await page.evaluate(() => caches.open('ocr/an-older-version/'));
  expect(requested.filter((file) => file.startsWith('ocr'))).toEqual([]);
  expect(await read(page)).toEqual(DRAWN);
  expect(await page.evaluate(() => caches.keys())).toEqual([`${path.dirname(ocrAssets[0].to)}/`]);

  fault = { file: /^ocr\//, answer: (response) => response.destroy() };
  await page.reload();
  expect(await read(page, await sharp(receipt).rotate(90).toBuffer())).toEqual(DRAWN);
});

test('no failed load spoils the next @long', async ({ page }) => {
  const faults: (typeof fault)[] = [
    { file: /worker/, answer: (response) => response.writeHead(503).end() },
    {
      file: /\.txt$/,
      answer: (response) => response.writeHead(200, { 'Content-Type': 'text/html' }).end('<p>'),
    },
    { file: /rec_infer/, answer: (response) => response.end('not a model') },
    { file: /rec_infer/, answer: (response) => response.destroy() },
  ];
  for (fault of faults) await expect(read(page)).rejects.toThrow();
  fault = undefined;
  await expect(read(page, Buffer.from('not a picture'))).rejects.toThrow();
  expect(await read(page)).toEqual(DRAWN);
});

test('an engine that gets no memory keeps its files @long', async ({ page }) => {
  const started = page.waitForEvent('worker');
  let resume = () => {};
  const held = new Promise<void>((resolve) => (resume = resolve));
  await page.route(/det_infer/, (route) => held.then(() => route.continue()));
  const reading = expect(read(page)).rejects.toThrow(/Out of memory/);
  await (
    await started
  ).evaluate(`WebAssembly.Memory = function () { throw new RangeError('Out of memory'); }; 0`);
  resume();
  await reading;
  expect(await read(page)).toEqual(DRAWN);
  expect(requested.filter((file) => file.includes('rec_infer'))).toHaveLength(1);
});

test('a worker that crashes is replaced @long', async ({ page }) => {
  const started = page.waitForEvent('worker');
  fault = { file: /det_infer/, answer: () => undefined };
  const reading = expect(read(page)).rejects.toThrow(/out of memory/);
  await (
    await started
  ).evaluate(
    () =>
      void setTimeout(() => {
        throw new Error('out of memory');
      }),
  );
  await reading;
  fault = undefined;
  expect(await read(page)).toEqual(DRAWN);
});
