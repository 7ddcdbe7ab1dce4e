import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { build } from 'esbuild';
import { browserOptions } from '../scripts/build/browserOptions';
import { ocrAssets, ocrWorkerEntry } from '../scripts/ocrAssets';
import { clauses } from '../test/contract/clauses';
import { createPeer } from '../test/contract/peer';
import { inspectBytes, sampleBytes, type SampleName } from '../test/contract/samples';
import { expect, test } from './support';

declare const observe: (index: number) => Promise<unknown>;

const TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript' };

let site: string;
let peer = createPeer();

const server = createServer(async (request, response) => {
  const extension = path.extname(request.url!);
  if (!extension) return peer(request, response);
  const body = await readFile(path.join(site, request.url!)).catch(() => null);
  response.writeHead(body ? 200 : 404, { 'Content-Type': TYPES[extension] ?? '' }).end(body);
});

// In one worker, so that the site is built once.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  site = await mkdtemp(path.join(tmpdir(), 'contract-'));
  const entryPoints = [{ in: 'test/contract/browserRig.ts', out: 'rig' }, ocrWorkerEntry];
  await build({ ...browserOptions(site), entryPoints, entryNames: '[dir]/[name]' });
  for (const { from, to } of ocrAssets) await cp(from, path.join(site, to));
  await writeFile(path.join(site, 'index.html'), '<script type="module" src="rig.js"></script>');
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

test.afterAll(async () => {
  server.close().closeAllConnections();
  await rm(site, { recursive: true });
});

function willPick(page: Page, names: SampleName[]) {
  page.once('filechooser', async (chooser) => {
    if (names.length === 0) return chooser.element().dispatchEvent('cancel');
    const files = names.map(async (name) => ({
      name,
      mimeType: 'image/jpeg',
      buffer: await sampleBytes(name),
    }));
    await chooser.setFiles(await Promise.all(files));
  });
}

for (const [index, { title, expected }] of clauses.entries()) {
  test(title, async ({ page, context }) => {
    peer = createPeer();
    const bindings = {
      sampleBytes: async (name: SampleName) => [...(await sampleBytes(name))],
      inspectBytes: (bytes: number[]) => inspectBytes(Buffer.from(bytes)),
      setOnline: (online: boolean) => context.setOffline(!online),
      willPick: (names: SampleName[]) => willPick(page, names),
    };
    for (const [name, binding] of Object.entries(bindings))
      await page.exposeFunction(name, binding);
    await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/index.html`);
    expect(await page.evaluate((at) => observe(at), index)).toEqual(expected);
  });
}
