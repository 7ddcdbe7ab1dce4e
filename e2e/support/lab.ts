import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import { chromiumOptions, skipPausesBetweenTaps } from './browser';
import { Camera } from './camera';
import { sheetJpeg } from './pictures';
import { buildWeb } from '../../scripts/build/web';
import { ensureChromium } from '../../scripts/chromium';
import { startTestServer, type TestServer } from '../../server/testing';

const PATIENCE_MS = 120_000;

export interface Lab {
  folder: string;
  webRoot: string;
  server: TestServer;
  camera: Camera;
  context: BrowserContext;
}

/**
 * Builds the app, serves it from the real server, and opens a phone-sized Chromium for `work`.
 * `builtWeb` names a folder with a finished build, to serve a copy of in its place.
 */
export async function inLab<Result>(
  { builtWeb, ...options }: BrowserContextOptions & { builtWeb?: string },
  work: (lab: Lab) => Promise<Result>,
): Promise<Result> {
  ensureChromium();
  const folder = await mkdtemp(path.join(tmpdir(), 'field-capture-lab-'));
  let server: TestServer | undefined;
  let context: BrowserContext | undefined;
  try {
    const webRoot = path.join(folder, 'web');
    await (builtWeb ? cp(builtWeb, webRoot, { recursive: true }) : buildWeb(webRoot));
    server = await startTestServer({ webRoot });
    const camera = new Camera(path.join(folder, 'camera.y4m'));
    await camera.show(await sheetJpeg('red'));
    // With a profile, storage is on disk. An ordinary context would keep it in memory.
    context = await chromium.launchPersistentContext(path.join(folder, 'profile'), {
      ...chromiumOptions(camera, server.spki),
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      locale: 'en-US',
      permissions: ['camera'],
      ...options,
    });
    await skipPausesBetweenTaps(context);
    context.setDefaultTimeout(PATIENCE_MS);
    return await work({ folder, webRoot, server, camera, context });
  } finally {
    await context?.close();
    await server?.stop();
    await rm(folder, { recursive: true, force: true });
  }
}
