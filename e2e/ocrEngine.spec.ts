import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { build } from 'esbuild';
import sharp from 'sharp';
import { browserOptions, projectRoot } from '../scripts/build/browserOptions';
import { ocrAssets, ocrWorkerEntry } from '../scripts/ocrAssets';
import { drawReceipt } from '../test/receipts/drawReceipt';
import { expect, test } from './support';

const BASE = '/a/b/';
const DAY = '2027-01-05';
const DRAWN = {
  date: DAY,
  merchant: 'Harbor Hardware',
  total: '42.50',
  tax: '3.15',
  last4: '4821',
};
const TYPES = { '.html': 'text/html', '.js': 'text/javascript' };
const HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; script-src 'self' 'wasm-unsafe-eval'; worker-src 'self'; connect-src 'self' blob:",
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'require-corp',
  'Cache-Control': 'no-store',
};
const RIG = `
  import { createOcr } from './src/common/platform/ocr/ocr.web';
  import { recognizeUpright } from './src/common/reading';
  import { readReceipt } from './test/receipts/readReceipt';
  const ocr = createOcr();
  globalThis.suggest = async (base64) => {
    const uri = URL.createObjectURL(new Blob([Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))]));
    const page = await recognizeUpright((turns) => ocr.read({ uri }, turns));
    return readReceipt([page], { locale: 'en-US', today: '${DAY}' });
  };`;

declare const suggest: (base64: string) => Promise<object>;

let site: string;
let receipt: Buffer;
let requested: string[];
let fault: { file: RegExp; answer(response: ServerResponse): void } | undefined;

const server = createServer(async (request, response) => {
  const file = request.url!.startsWith(BASE) ? request.url!.slice(BASE.length) : 'outside';
  requested.push(file);
  if (fault?.file.test(file)) return fault.answer(response);
  const body = await readFile(path.join(site, file)).catch(() => null);
  const type = TYPES[path.extname(file)] ?? 'application/octet-stream';
  response.writeHead(body ? 200 : 404, { ...HEADERS, 'Content-Type': type }).end(body);
});

const read = (page: Page, picture = receipt) =>
  page.evaluate((base64) => suggest(base64), picture.toString('base64'));

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  site = await mkdtemp(path.join(tmpdir(), 'ocr-'));
  const options = { ...browserOptions(site), splitting: false, entryNames: '[name]' };
  await build({ ...options, entryPoints: [ocrWorkerEntry] });
  await build({ ...options, stdin: { contents: RIG, resolveDir: projectRoot } });
  for (const { from, to } of ocrAssets) await cp(from, path.join(site, to));
  await writeFile(path.join(site, 'index.html'), '<script type="module" src="stdin.js"></script>');
  receipt = await drawReceipt({ day: DAY });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

test.afterAll(async () => {
  server.close().closeAllConnections();
  await rm(site, { recursive: true });
});

test.beforeEach(async ({ page }) => {
  [requested, fault] = [[], undefined];
  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}${BASE}index.html`);
});

test('the engine loads on first use, from a sub-path, and only once', async ({ page }) => {
  await page.evaluate(() => caches.open('ocr/an-older-version/'));
  expect(requested.filter((file) => file.startsWith('ocr'))).toEqual([]);
  expect(await read(page)).toEqual(DRAWN);
  expect(await page.evaluate(() => caches.keys())).toEqual([`${path.dirname(ocrAssets[0].to)}/`]);

  fault = { file: /^ocr\//, answer: (response) => response.destroy() };
  await page.reload();
  expect(await read(page, await sharp(receipt).rotate(90).toBuffer())).toEqual(DRAWN);
});

test('no failed load spoils the next', async ({ page }) => {
  const faults: (typeof fault)[] = [
    { file: /worker/, answer: (response) => response.writeHead(503).end() },
    {
      file: /\.txt$/,
      answer: (response) => response.writeHead(200, { 'Content-Type': 'text/html' }).end('<p>'),
    },
    { file: /rec_infer/, answer: (response) => response.end('not a model') },
    { file: /det_infer/, answer: (response) => response.destroy() },
  ];
  for (fault of faults) await expect(read(page)).rejects.toThrow();
  fault = undefined;
  await expect(read(page, Buffer.from('not a picture'))).rejects.toThrow();
  expect(await read(page)).toEqual(DRAWN);
});

test('a worker that crashes is replaced', async ({ page }) => {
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
