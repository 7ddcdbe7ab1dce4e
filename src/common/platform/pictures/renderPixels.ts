import type { Bitmap, Render } from '../../interfaces/pixels';

/** The light changes slowly, so it is looked up once for this many pixels of a row. */
const LIGHT_STEP = 4;

/** Writes the colour at a place, given in fractions, into `colour`. */
function readBilinear(from: Bitmap, x: number, y: number, colour: Float32Array): void {
  const { width, height, data } = from;
  const column = Math.min(Math.max(x * width - 0.5, 0), width - 1);
  const row = Math.min(Math.max(y * height - 0.5, 0), height - 1);
  const across = column - (column | 0);
  const down = row - (row | 0);
  const at = ((row | 0) * width + (column | 0)) * 4;
  const right = across > 0 ? 4 : 0;
  const below = down > 0 ? width * 4 : 0;
  for (let channel = 0; channel < 3; channel++) {
    const first = at + channel;
    const upper = data[first]! + (data[first + right]! - data[first]!) * across;
    const lower =
      data[first + below]! + (data[first + below + right]! - data[first + below]!) * across;
    colour[channel] = upper + (lower - upper) * down;
  }
}

/** What the shader does, without a graphics processor. `photo` is already shrunk by `photoScale`. */
export function renderPixels(photo: Bitmap, render: Render): Uint8ClampedArray<ArrayBuffer> {
  const { widthPx, heightPx, lighting, blackBoxes } = render;
  const [a = 1, b = 0, c = 0, d = 0, e = 1, f = 0, g = 0, h = 0, i = 1] = render.toPhoto;
  const page = new Uint8ClampedArray(widthPx * heightPx * 4).fill(255);
  const colour = new Float32Array(3);
  const paper = new Float32Array(3).fill(255);
  const range = lighting ? lighting.white - lighting.black : 1;
  const offset = lighting ? (255 * lighting.black) / range : 0;
  for (let row = 0, at = 0; row < heightPx; row++) {
    const v = (row + 0.5) / heightPx;
    for (let column = 0; column < widthPx; column++, at += 4) {
      const u = (column + 0.5) / widthPx;
      const w = g * u + h * v + i;
      const x = (a * u + b * v + c) / w;
      const y = (d * u + e * v + f) / w;
      if (lighting && column % LIGHT_STEP === 0) readBilinear(lighting.paper, x, y, paper);
      if (x < 0 || x > 1 || y < 0 || y > 1) continue;
      readBilinear(photo, x, y, colour);
      for (let channel = 0; channel < 3; channel++) {
        page[at + channel] = (255 * colour[channel]!) / (paper[channel]! * range) - offset;
      }
    }
  }
  for (const [left, top, width, height] of blackBoxes) {
    const first = Math.max(0, Math.floor(left * widthPx));
    const end = Math.min(widthPx, Math.ceil((left + width) * widthPx));
    const bottom = Math.min(heightPx, Math.ceil((top + height) * heightPx));
    for (let row = Math.max(0, Math.floor(top * heightPx)); row < bottom; row++) {
      for (let at = (row * widthPx + first) * 4; at < (row * widthPx + end) * 4; at += 4) {
        page.fill(0, at, at + 3);
      }
    }
  }
  return page;
}
