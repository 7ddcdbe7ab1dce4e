import { partShown } from './partShown';
import { renderPixels } from './renderPixels';
import type { Box, Render } from '../../interfaces/pixels';

// Only the 2D canvas is used: WebGL is missing in many workers, and slow without a graphics chip.

/** Shrinking by more than about half skips pixels, unless the slower filter is used. */
const LEAST_BILINEAR_SCALE = 0.45;
/** A page's edge is mixed from the pixels on both sides of it. */
const MARGIN_PX = 4;

export function smoothingFor(scale: number): ImageSmoothingQuality {
  return scale < LEAST_BILINEAR_SCALE ? 'medium' : 'low';
}

export function blankCanvas(
  width: number,
  height: number,
  { willReadFrequently = false } = {},
): OffscreenCanvasRenderingContext2D {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently });
  if (!context) throw new Error('The browser has no memory left for a picture.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return context;
}

export function drawPart(photo: ImageBitmap, part: Box, width: number, height: number): ImageData {
  const context = blankCanvas(width, height, { willReadFrequently: true });
  context.imageSmoothingQuality = smoothingFor(width / part[2]);
  context.drawImage(photo, ...part, 0, 0, width, height);
  return context.getImageData(0, 0, width, height);
}

/** Shrinks only the part of the photo that the page shows, which for long paper is a small one. */
function warp(photo: ImageBitmap, render: Render): ImageData {
  const shrunk = (length: number): number => Math.max(1, Math.round(length * render.photoScale));
  const whole = { width: shrunk(photo.width), height: shrunk(photo.height) };
  const [left, top, width, height] = partShown(render, whole, MARGIN_PX);
  const context = blankCanvas(width, height, { willReadFrequently: true });
  context.imageSmoothingQuality = smoothingFor(whole.width / photo.width);
  context.drawImage(photo, -left, -top, whole.width, whole.height);
  const part = context.getImageData(0, 0, width, height);
  const page = renderPixels(part, render, { ...whole, left, top });
  return new ImageData(page, render.widthPx, render.heightPx);
}

export function drawPage(photo: ImageBitmap, render: Render): OffscreenCanvas {
  const { widthPx, heightPx, photoScale } = render;
  const [a = 1, b = 0, c = 0, d = 0, e = 1, f = 0, g = 0, h = 0] = render.toPhoto;
  const context = blankCanvas(widthPx, heightPx);
  if (!render.lighting && render.blackBoxes.length === 0 && Math.hypot(g, h) < 1e-9) {
    // Drawn directly, a scrolling screenshot needs no canvas of its own height, which Safari refuses.
    const toPage = new DOMMatrix([a, d, b, e, c, f]).inverse();
    context.setTransform(new DOMMatrix([widthPx, 0, 0, heightPx, 0, 0]).multiply(toPage));
    context.imageSmoothingQuality = smoothingFor(photoScale);
    context.drawImage(photo, 0, 0, 1, 1);
  } else {
    context.putImageData(warp(photo, render), 0, 0);
  }
  return context.canvas;
}
