import sharp from 'sharp';
import {
  distance,
  homographyOnto,
  mapCorners,
  project,
  type Point,
} from '../../../src/common/scan/geometry';
import { invertHomography } from '../../../src/common/scan/invertHomography';
import type { Plane } from '../../../src/common/scan/planes';
import type { Scan } from '../../../src/common/scan/scanPage';
import type { GeneratedPaper } from './generatePaper';
import type { Word } from './sheet';

/** Of 255, a contrast between ink and ground that is legible whatever the photo had. */
const AMPLE_CONTRAST = 70;
/** Below that, the share of the photo's contrast that a word must keep. */
const LEAST_CONTRAST_SHARE = 0.7;
/** The least correlation with the photo. Blotches round the letters lower it. */
const LEAST_LIKENESS = 0.7;
/** In pixels, the height that a word may be shrunk to. */
const LEAST_HEIGHT = 10;

export interface Loss {
  word: Word;
  how: 'cut' | 'illegible';
}

async function readGrey(picture: Buffer | string): Promise<Plane> {
  const { data, info } = await sharp(picture)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

const [COLUMNS, ROWS] = [60, 12];

function readBilinear({ width, height, data }: Plane, [x, y]: Point): number {
  const [left, top] = [Math.floor(x - 0.5), Math.floor(y - 0.5)];
  const [across, down] = [x - 0.5 - left, y - 0.5 - top];
  const hold = (value: number, side: number): number => Math.min(side - 1, Math.max(0, value));
  const read = (column: number, row: number): number =>
    data[hold(row, height) * width + hold(column, width)]!;
  const mix = (row: number): number =>
    (1 - across) * read(left, row) + across * read(left + 1, row);
  return (1 - down) * mix(top) + down * mix(top + 1);
}

/** The brightness over a word's box, less the mean of each sixth of it, which a shadow may change. */
function readLevels(plane: Plane, corners: Word['corners']): number[] {
  const onto = homographyOnto(corners);
  const levels = Array.from({ length: COLUMNS * ROWS }, (_, at) =>
    readBilinear(
      plane,
      project(onto, [(Math.floor(at / ROWS) + 0.5) / COLUMNS, ((at % ROWS) + 0.5) / ROWS]),
    ),
  );
  const size = levels.length / 6;
  return Array.from({ length: 6 }, (_, part) =>
    levels.slice(part * size, (part + 1) * size),
  ).flatMap((part) => {
    const mean = part.reduce((sum, level) => sum + level) / size;
    return part.map((level) => level - mean);
  });
}

function isLegible(before: number[], after: number[]): boolean {
  const multiply = (a: number[], b: number[]): number =>
    a.reduce((sum, level, at) => sum + level * b[at]!, 0);
  const shared = multiply(before, after);
  const gain = shared / multiply(before, before);
  const ordered = [...before].sort((a, b) => a - b);
  const contrast =
    ordered[Math.floor(0.95 * ordered.length)]! - ordered[Math.floor(0.05 * ordered.length)]!;
  const likeness = Math.sqrt((gain * shared) / multiply(after, after));
  return (
    likeness >= LEAST_LIKENESS &&
    (gain >= LEAST_CONTRAST_SHARE || gain * contrast >= AMPLE_CONTRAST)
  );
}

/** The words that no page shows whole, or as clearly as the photo does. It needs no text engine. */
export async function findLostWords(paper: GeneratedPaper, scan: Scan): Promise<Loss[]> {
  const photo = await readGrey(paper.jpeg);
  const pages = await Promise.all(
    scan.pages.map(async ({ page }, at) => ({
      plane: await readGrey(page.uri),
      toPage: invertHomography(homographyOnto(scan.shown[at]!)),
    })),
  );
  return paper.words.flatMap((word): Loss[] => {
    const views = pages.flatMap(({ plane, toPage }) => {
      const corners = mapCorners(word.corners, ([x, y]) => {
        const [u, v] = project(toPage, [x / photo.width, y / photo.height]);
        return [u * plane.width, v * plane.height];
      });
      const isShown = corners.every(
        ([x, y]) => x >= 0 && y >= 0 && x < plane.width && y < plane.height,
      );
      return isShown ? [{ plane, corners }] : [];
    });
    if (views.length === 0) return [{ word, how: 'cut' }];
    const leastHeight = Math.min(LEAST_HEIGHT, 0.8 * distance(word.corners[0], word.corners[3]));
    const isKept = views.some(
      ({ plane, corners }) =>
        distance(corners[0], corners[3]) >= leastHeight &&
        isLegible(readLevels(photo, word.corners), readLevels(plane, corners)),
    );
    return isKept ? [] : [{ word, how: 'illegible' }];
  });
}
