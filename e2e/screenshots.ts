import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { inLab } from './support/lab';
import { projectRoot } from '../scripts/build/browserOptions';
import { workday } from './screenshots/workday';

const FOLDER = path.join(projectRoot, 'docs/pictures');
const SCALE = 1.5;
/** Long enough for thumbnails to be drawn and for a pressed button to brighten again. */
const SETTLE_MS = 1000;

/** The screen with a thin dark rim, so that it shows its edges on a white page. */
async function framed(screen: Buffer): Promise<Buffer> {
  const { width, height } = await sharp(screen).metadata();
  const rim = 8;
  const box = (grow: number, radius: number): Buffer =>
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width + grow}" height="${height + grow}">
      <rect width="100%" height="100%" rx="${radius}" fill="#48484d"/></svg>`);
  const rounded = await sharp(screen)
    .composite([{ input: box(0, 20), blend: 'dest-in' }])
    .toBuffer();
  return sharp(box(2 * rim, 20 + rim))
    .composite([{ input: rounded }])
    .png()
    .toBuffer();
}

async function snap(name: string, page: Page): Promise<void> {
  await page.getByText('Saved to outbox').waitFor({ state: 'hidden' });
  await page.waitForTimeout(SETTLE_MS);
  const file = path.join(FOLDER, `${name}.png`);
  const picture = sharp(await framed(await page.screenshot()));
  const { size } = await picture.png({ palette: true, dither: 0 }).toFile(file);
  console.log(`${path.relative(projectRoot, file)}  ${Math.round(size / 1000)} kB`);
}

void inLab({ deviceScaleFactor: SCALE }, (lab) => workday(lab, snap));
