import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startTestServer, type TestServer } from '../../server/testing';
import { type FaultProxy, startFaultProxy } from '../../test/node/faultProxy';
import { App, USERNAME } from './app';
import { chromiumOptions, skipPausesBetweenTaps } from './browser';
import { Camera } from './camera';
import { sheetJpeg } from './pictures';

export const WEB_ROOT = process.env.E2E_WEB_ROOT ?? path.join(__dirname, '../../dist/web');

/** It is narrow, since finding text costs by the pixel. */
const usualSheet = () => sheetJpeg('red', { width: 440, height: 800 });

/**
 * The text engine costs seconds, so only a test with `@engine` in its title gets it. The others get
 * this worker in its place, which is ready at once and finds every page blank.
 */
const BLANK_READER = {
  status: 200,
  headers: { 'content-type': 'text/javascript', 'cross-origin-embedder-policy': 'require-corp' },
  body: `const answers = { isReady: true, read: { lines: [] } };
    onmessage = ({ data: { id, path } }) => postMessage({ id, type: 'RAW', value: answers[path] });`,
};

interface WorkerFixtures {
  /** A scratch folder, with the certificate that this worker's browser trusts. */
  workspace: { folder: string; tlsFolder: string; spki: string; camera: Camera };
}

interface Fixtures {
  /** Options, for `test.use`. */
  subPath: string;
  webRoot: string;
  /** Leaves the tap guard's clock alone, for tests of how quickly taps may follow each other. */
  realTapTiming: boolean;
  /** Whether the user may capture paper. If not, the app does not fetch its 30 MB text engine. */
  paper: boolean;
  /** The real server, new for each test, with one licensed user. */
  server: TestServer;
  /** The browser reaches the server through this, and so can be given faults. */
  faultProxy: FaultProxy;
  /** Shows a red sheet until told otherwise. */
  camera: Camera;
  app: App;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  subPath: ['', { option: true }],
  paper: [true, { option: true }],
  realTapTiming: [false, { option: true }],
  webRoot: [WEB_ROOT, { option: true }],

  workspace: [
    async ({}, use) => {
      const folder = await mkdtemp(path.join(tmpdir(), 'capture-e2e-'));
      const first = await startTestServer({ dataDir: path.join(folder, 'first') });
      await first.stop();
      const camera = new Camera(path.join(folder, 'camera.y4m'));
      await camera.show(await usualSheet());
      await use({ folder, tlsFolder: path.join(first.data.root, 'tls'), spki: first.spki, camera });
      await rm(folder, { recursive: true, force: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ workspace }, use) => use(chromiumOptions(workspace.camera, workspace.spki)),
    { scope: 'worker' },
  ],

  async camera({ workspace }, use) {
    await use(workspace.camera);
    await workspace.camera.show(await usualSheet());
  },

  async server({ workspace, webRoot, paper }, use) {
    const dataDir = await mkdtemp(path.join(workspace.folder, 'data-'));
    await cp(workspace.tlsFolder, path.join(dataDir, 'tls'), { recursive: true });
    const server = await startTestServer({ dataDir, webRoot });
    await server.addUser(USERNAME, paper ? {} : { kinds: ['job_photo'] });
    await use(server);
    await server.stop();
  },

  async faultProxy({ server, subPath, paper }, use, { tags }) {
    const { url: target, ca, tls } = server;
    const faultProxy = await startFaultProxy({ target, ca, ...tls, prefix: subPath });
    if (paper && !tags.includes('@engine')) faultProxy.inject(/\/ocr-worker\.js/, BLANK_READER);
    await use(faultProxy);
    await faultProxy.stop();
  },

  /** Any test also fails on an uncaught error, a CSP violation or a request to another server. */
  async app({ faultProxy, context, page, realTapTiming }, use) {
    if (!realTapTiming) await skipPausesBetweenTaps(context);
    const faults: string[] = [];
    context.on('weberror', (error) => faults.push(`uncaught: ${error.error().stack}`));
    context.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) faults.push(message.text());
    });
    context.on('request', (request) => {
      const url = request.url();
      if (/^http/.test(url) && !url.startsWith(`${faultProxy.url}/`))
        faults.push(`contacted ${url}`);
    });
    await use(new App(page, faultProxy.url));
    expect(faults).toEqual([]);
  },
});

export { expect };
