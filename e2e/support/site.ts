import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'esbuild';
import { browserOptions } from '../../scripts/build/browserOptions';
import { ocrAssets, ocrWorkerEntry } from '../../scripts/ocrAssets';
import { test } from './fixtures';

const TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript' };

type Answer = (
  request: IncomingMessage,
  response: ServerResponse,
  sendFile: (file: string, headers?: object) => Promise<void>,
) => unknown;

/** Gives the file's tests a site whose index.html runs `script`, with the text engine beside it. */
export function siteForAllTests(script: string, answer: Answer) {
  const site = { origin: '' };
  let folder: string;
  const server = createServer((request, response) =>
    answer(request, response, async (file, headers) => {
      const body = await readFile(path.join(folder, file)).catch(() => null);
      const type = TYPES[path.extname(file)] ?? 'application/octet-stream';
      response.writeHead(body ? 200 : 404, { ...headers, 'Content-Type': type }).end(body);
    }),
  );

  // In one worker, so that the site is built once.
  test.describe.configure({ mode: 'default' });

  test.beforeAll(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'site-'));
    const entryPoints = [{ in: script, out: 'rig' }, ocrWorkerEntry];
    await build({ ...browserOptions(folder), entryPoints, entryNames: '[name]', splitting: false });
    for (const { from, to } of ocrAssets) await cp(from, path.join(folder, to));
    await writeFile(
      path.join(folder, 'index.html'),
      '<script type="module" src="rig.js"></script>',
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    site.origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  });

  test.afterAll(async () => {
    server.close().closeAllConnections();
    await rm(folder, { recursive: true });
  });

  return site;
}
