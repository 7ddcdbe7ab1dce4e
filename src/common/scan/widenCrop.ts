import { outlineLine, type RecognizedLine } from '../interfaces/recognizedText';
import {
  distance,
  homographyOnto,
  isConvex,
  mapCorners,
  project,
  measureSize,
  WHOLE,
  type Corners,
  type Point,
} from './geometry';
import { invertHomography } from './invertHomography';
import { placeOnPhoto, type PhotoText } from './photoText';

/** Of a line's thickness: an engine's outline stands at least this far off the letters. */
const PADDING = 0.05;
/** Of a line's thickness, so that what is printed beside a rescued line comes with it. */
const MARGIN = 1;
/** Wood grain and gravel are read as single letters, but with less confidence than this. */
const SURE = 0.9;

function isWriting({ text, leastConfidence = 0 }: RecognizedLine): boolean {
  const count = text.match(/[a-z\d]/gi)?.length ?? 0;
  return count >= (leastConfidence >= SURE ? 1 : 2);
}

/** Moves each side outwards by this share of the outline's thickness. */
function grow(outline: Corners, share: number): Corners {
  const thickness = Math.max(1, distance(outline[0], outline[3]));
  const along = (share * thickness) / Math.max(thickness, distance(outline[0], outline[1]));
  const onto = homographyOnto(outline);
  return mapCorners(WHOLE, ([u, v]) =>
    project(onto, [u ? 1 + along : -along, v ? 1 + share : -share]),
  );
}

const keepOnPhoto = ([x, y]: Point): Point => [
  Math.min(1, Math.max(0, x)),
  Math.min(1, Math.max(0, y)),
];

/**
 * Checks a crop against the text of the whole photo, and moves its sides out to take in any that
 * it would cut. Undefined if it cuts none.
 */
export function widenCrop(crop: Corners, text: PhotoText): Corners | undefined {
  const toPhoto = homographyOnto(crop);
  const toCrop = invertHomography(toPhoto);
  const place = (outline: Corners, share: number): Point[] =>
    placeOnPhoto(grow(outline, share), text).map(keepOnPhoto);
  // A place beyond the horizon of a steep crop has no place on its page.
  const isOnPage = ([x, y]: Point): boolean => toCrop[6]! * x + toCrop[7]! * y + toCrop[8]! > 0;
  const isCut = (point: Point): boolean =>
    !isOnPage(point) || project(toCrop, point).some((share) => share < -1e-6 || share > 1 + 1e-6);

  const wanted = text.lines
    .filter(isWriting)
    .map(outlineLine)
    .filter((outline) => place(outline, -PADDING).some(isCut))
    .flatMap((outline) => place(outline, MARGIN));
  if (wanted.length === 0) return undefined;
  if (!wanted.every(isOnPage)) return WHOLE;

  const places = [...WHOLE, ...wanted.map((point) => project(toCrop, point))];
  const reach = (axis: 0 | 1, end: number): number =>
    (end ? Math.max : Math.min)(...places.map((point) => point[axis]));
  const widened = mapCorners(WHOLE, ([u, v]) => project(toPhoto, [reach(0, u), reach(1, v)]));
  const [width, height] = measureSize(widened);
  // An outline larger than the photo would only shrink the print.
  return isConvex(widened) && width * height < 1 ? widened : WHOLE;
}
