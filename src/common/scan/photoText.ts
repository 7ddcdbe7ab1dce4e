import {
  outlineLine,
  type RecognizedLine,
  type RecognizedPage,
} from '../interfaces/recognizedText';
import { median } from '../utils/statistics';
import {
  distance,
  homographyOnto,
  mapCorners,
  project,
  scaled,
  turned,
  WHOLE,
  type Corners,
} from './geometry';
import { invertHomography } from './invertHomography';

/** The reading of a whole photo, whose size must be known to place its lines. */
export type PhotoText = RecognizedPage & { width: number; height: number };

/** Of the long edge. On the whole photo, the outlines of thinner lines run into each other. */
const THINNEST_LINE = 0.017;

/** An engine that names no size has read the picture at its own. */
export function measureText(
  text: RecognizedPage,
  { widthPx, heightPx }: { widthPx: number; heightPx: number },
): PhotoText {
  const [width, height] = (text.turns ?? 0) % 2 ? [heightPx, widthPx] : [widthPx, heightPx];
  return { width, height, ...text };
}

/** Takes an outline in the pixels that were read to fractions of the unturned photo. */
export function placeOnPhoto(outline: Corners, { width, height, turns = 0 }: PhotoText): Corners {
  const toPhoto = homographyOnto(turned(WHOLE, turns));
  return mapCorners(scaled(outline, 1 / width, 1 / height), (point) => project(toPhoto, point));
}

export function hasSmallPrint({ lines, width, height }: PhotoText): boolean {
  const thickness = median(lines.map(outlineLine).map(([top, , , foot]) => distance(top, foot)));
  return (thickness ?? 0) < THINNEST_LINE * Math.max(width, height);
}

/** The photo's lines where they lie on a page made from it, as if that page had been read. */
export function carryText(
  text: PhotoText,
  shown: Corners,
  { widthPx, heightPx }: { widthPx: number; heightPx: number },
): RecognizedPage {
  const toPage = invertHomography(homographyOnto(shown));
  const lines = text.lines.flatMap((line): RecognizedLine[] => {
    const onPage = mapCorners(placeOnPhoto(outlineLine(line), text), (at) => project(toPage, at));
    const corners = scaled(onPage, widthPx, heightPx);
    const [xs, ys] = [corners.map(([x]) => x), corners.map(([, y]) => y)];
    const [left, top] = [Math.min(...xs), Math.min(...ys)];
    const [right, bottom] = [Math.max(...xs), Math.max(...ys)];
    if (right < 0 || bottom < 0 || left > widthPx || top > heightPx) return [];
    return [{ ...line, box: [left, top, right - left, bottom - top], corners }];
  });
  return { lines, width: widthPx, height: heightPx };
}
