import path from 'node:path';
import type { BrowserContext, LaunchOptions } from '@playwright/test';
import { findChromium, HOW_TO_GET_CHROMIUM } from '../../scripts/chromium';
import type { Camera } from './camera';

const DISABLED_FEATURES = [
  // Every window would load these pages for its address bar, at a fifth of a short test's time.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess'],
  // Chromium keeps only the last list, so this repeats what is needed of Playwright's own.
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose', 'PaintHolding'],
  ...['AimEnabled', 'HttpsUpgrades', 'LensOverlay', 'MediaRouter', 'NetworkTimeServiceQuerying'],
  ...['DialMediaRouteProvider', 'GlobalMediaControls', 'OptimizationHints', 'Translate'],
];

/** Trusts the one certificate with this `spki` hash, so that service workers run under it. */
export function chromiumOptions(camera: Camera, spki: string): LaunchOptions {
  const executablePath = findChromium();
  if (!executablePath) throw new Error(HOW_TO_GET_CHROMIUM);
  return {
    executablePath,
    env: { ...process.env, FONTCONFIG_FILE: path.join(__dirname, 'fonts.conf') },
    args: [
      `--disable-features=${DISABLED_FEATURES.join()}`,
      // Each test compiles the text engine anew, so only its hottest code repays optimizing.
      '--js-flags=--wasm-tiering-budget=200000000',
      // WebGL without a graphics card, for the phone's shader.
      '--enable-unsafe-swiftshader',
      `--ignore-certificate-errors-spki-list=${spki}`,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${camera.file}`,
    ],
  };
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
