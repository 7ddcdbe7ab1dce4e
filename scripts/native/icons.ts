import path from 'node:path';
import sharp from 'sharp';
import app from '../../app.json';
import { projectRoot } from './tools';

const SIZE = 1024;

/** A receipt between a viewfinder's corners, 600 wide around the origin. Its lines are holes. */
const MARK = `
  <path fill="none" stroke="#fff" stroke-width="44" stroke-linecap="round" stroke-linejoin="round"
    d="M-278-168v-110h110 M168-278h110v110 M278 168v110h-110 M-168 278h-110v-110"/>
  <path fill="#fff" fill-rule="evenodd"
    d="M-144-190h288v380l-48-36-48 36-48-36-48 36-48-36-48 36z
       M-92-122h184v36h-184z M-92-50h184v36h-184z M4 38h88v44h-88z"/>`;

async function draw(name: string, scale: number, background?: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    <g transform="translate(${SIZE / 2} ${SIZE / 2}) scale(${scale})">${MARK}</g>
  </svg>`;
  // The App Store refuses an icon with an alpha channel.
  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(path.join(projectRoot, 'assets', name));
}

/** Each scale keeps the mark inside the circle that masks may cut: 80% on the web, 61% on Android. */
export async function drawIcons(): Promise<void> {
  await draw('icon.png', 0.98, app.expo.primaryColor);
  await draw('mark.png', 0.72);
}
