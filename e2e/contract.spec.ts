import path from 'node:path';
import type { Page } from '@playwright/test';
import { clauses } from '../test/contract/clauses';
import { createPeer } from '../test/contract/peer';
import { inspectBytes, sampleBytes, type SampleName } from '../test/contract/samples';
import { expect, test } from './support';
import { siteForAllTests } from './support/site';

declare const observe: (index: number) => Promise<unknown>;

let peer = createPeer();
/** The clauses share it, since opening a window takes longer than most of them. */
let page: Page;

const site = siteForAllTests('test/contract/browserRig.ts', (request, response, sendFile) =>
  path.extname(request.url!) ? sendFile(request.url!) : peer(request, response),
);

function willPick(names: SampleName[]) {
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

test.beforeAll(async ({ browser }) => {
  page = await browser.newPage();
  const bindings = {
    sampleBytes: async (name: SampleName) => [...(await sampleBytes(name))],
    inspectBytes: (bytes: number[]) => inspectBytes(Buffer.from(bytes)),
    setOnline: (online: boolean) => page.context().setOffline(!online),
    willPick,
  };
  for (const [name, binding] of Object.entries(bindings)) await page.exposeFunction(name, binding);
});

test.beforeEach(async () => {
  peer = createPeer();
  await page.context().setOffline(false);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', { origin: site.origin, storageTypes: 'all' });
  await devTools.detach();
  await page.goto(`${site.origin}/index.html`);
});

test.afterAll(() => page.close());

for (const [index, { title, expected }] of clauses.entries()) {
  test(title, async () => {
    expect(await page.evaluate((at) => observe(at), index)).toEqual(expected);
  });
}
