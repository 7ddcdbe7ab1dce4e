import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { inLab } from './support/lab';
import type { App } from './support/app';
import { projectRoot } from '../scripts/build/browserOptions';
import { workday, type Shot } from './screenshots/workday';

const FOLDER = path.join(projectRoot, 'docs/pictures');
const OVERVIEW: Shot[] = ['home', 'capture', 'details', 'outbox'];
const SCALE = 1.5;
const GAP = 32;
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

async function save(picture: Sharp, name: string): Promise<void> {
  const file = path.join(FOLDER, `${name}.png`);
  const { size } = await picture.png({ palette: true, dither: 0 }).toFile(file);
  console.log(`${path.relative(projectRoot, file)}  ${Math.round(size / 1000)} kB`);
}

async function main(): Promise<void> {
  await mkdir(FOLDER, { recursive: true });
  const overview: Buffer[] = [];

  async function snap(name: Shot, app: App): Promise<void> {
    await app.text('Saved to outbox').waitFor({ state: 'hidden' });
    await app.page.waitForTimeout(SETTLE_MS);
    const picture = await framed(await app.page.screenshot());
    if (OVERVIEW.includes(name)) overview[OVERVIEW.indexOf(name)] = picture;
    await save(sharp(picture), name);
  }

  await inLab({ deviceScaleFactor: SCALE }, (lab) => workday(lab, snap));
  const join = { across: overview.length, shim: GAP, background: 'transparent' };
  await save(sharp(overview, { join }), 'overview');
}

void main();
