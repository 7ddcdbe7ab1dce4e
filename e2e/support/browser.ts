import { rename, writeFile } from 'node:fs/promises';
import type { BrowserContext, LaunchOptions } from '@playwright/test';
import { findChromium, HOW_TO_GET_CHROMIUM } from '../../scripts/chromium';

/** Chromium's own fake capture device, which plays one JPEG for ever. `file` ends in `.mjpeg`. */
export class Camera {
  constructor(readonly file: string) {}

  /** Takes effect the next time that the app opens the camera. */
  async show(jpeg: Buffer) {
    await writeFile(`${this.file}.next`, jpeg);
    await rename(`${this.file}.next`, this.file);
  }
}

const DISABLED_FEATURES = [
  // Every window would load these pages for its address bar, at a fifth of a short test's time.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess'],
  // Chromium keeps only the last list, so this repeats what is needed of Playwright's own.
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose', 'PaintHolding'],
  ...['AimEnabled', 'HttpsUpgrades', 'LensOverlay', 'MediaRouter', 'NetworkTimeServiceQuerying'],
  ...['DialMediaRouteProvider', 'GlobalMediaControls', 'OptimizationHints', 'Translate'],
];

export function plainChromium(...args: string[]): LaunchOptions {
  const executablePath = findChromium();
  if (!executablePath) throw new Error(HOW_TO_GET_CHROMIUM);
  return { executablePath, args: [`--disable-features=${DISABLED_FEATURES.join()}`, ...args] };
}

/** Trusts the one certificate with this `spki` hash, so that service workers run under it. */
export function chromiumOptions(camera: Camera, spki: string): LaunchOptions {
  return plainChromium(
    `--ignore-certificate-errors-spki-list=${spki}`,
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${camera.file}`,
  );
}

/** A person looks before each tap. The page's clock jumps by that pause, so that no script waits. */
export async function skipPausesBetweenTaps(context: BrowserContext) {
  await context.addInitScript(`{
    const now = performance.now.bind(performance);
    let skipped = 0;
    performance.now = () => now() + skipped;
    addEventListener('pointerdown', () => (skipped += 500), { capture: true });
  }`);
}
