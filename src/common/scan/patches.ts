import type { Photo } from '../interfaces/pixels';
import type { Paper } from './findPaper';
import { toBrightnessPlane, countValues, percentile, type Plane } from './planes';
import type { Survey } from './survey';

/** Patches are cut from the photo as if it had this many pixels, whatever the camera. */
const PHOTO_AREA = 1_200_000;
const PATCH_SIDE = 120;
const PATCH_COUNT = 4;

/** The brightness of a patch's ink and of its paper. */
export function measureTones({ data }: Plane): { darkest: number; light: number } {
  const counts = countValues(data, 3);
  return { darkest: percentile(counts, 0.02), light: Math.max(percentile(counts, 0.9), 1) };
}

/** Close views of the places with the most print, since the small copy is too coarse for focus. */
export function takePatches(photo: Photo, found: Survey, paper: Paper | null): Promise<Plane[]> {
  const { widthPx, heightPx } = photo;
  const scale = Math.min(1, Math.sqrt(PHOTO_AREA / widthPx / heightPx));
  const side = Math.min(widthPx, heightPx, Math.round(PATCH_SIDE / scale));
  const [columns, rows] = [Math.floor(widthPx / side), Math.floor(heightPx / side)];
  const { ink, marks, groundBrightness } = found;
  const weights = new Float64Array(columns * rows);
  for (let row = 0, at = 0; row < ink.height; row++) {
    const first = Math.floor((row * rows) / ink.height) * columns;
    for (let column = 0; column < ink.width; column++, at++) {
      if (paper && !paper.mask.data[at]) continue;
      const weight = (marks.data[at]! + ink.data[at]! / 16) * groundBrightness.data[at]!;
      weights[first + (((column * columns) / ink.width) | 0)]! += weight;
    }
  }
  const places = Array.from(weights.keys()).sort((a, b) => weights[b]! - weights[a]!);
  const size = Math.max(1, Math.round(side * scale));
  return Promise.all(
    places.slice(0, PATCH_COUNT).map(async (place) => {
      const left = Math.floor((((place % columns) + 0.5) * widthPx) / columns - side / 2);
      const top = Math.floor(((Math.floor(place / columns) + 0.5) * heightPx) / rows - side / 2);
      return toBrightnessPlane(await photo.sample([left, top, side, side], size, size));
    }),
  );
}
