import type { Photo, Render } from '../interfaces/pixels';
import type { JpegSize } from '../interfaces/pictures';
import type { QuarterTurns } from '../interfaces/platform';
import { isCleanPicture } from './cleanPicture';
import { findLettering, isMostlyLight } from './findLettering';
import { findPanels } from './findPanels';
import { findPaper } from './findPaper';
import { isConvex, scaled, measureSize, turned, WHOLE, type Corners } from './geometry';
import { layOutPages, type Layout } from './layOutPages';
import { flawOfPrint, flawOfScene, isDark, isOneTone, type Flaw } from './legibility';
import { evenLighting } from './lighting';
import { findOutline } from './outline';
import { takePatches } from './patches';
import { toBrightnessPlane, makeNegative } from './planes';
import { printHeight } from './printHeight';
import { findRowDirection } from './printRows';
import { survey, takeSample } from './survey';

export type { Flaw };

/** Of the long edge, the letter height beyond which nothing more is read: 22 px of 2000. */
const LETTER_SHARE = 0.011;
/** Of the long edge, the least width that large print may shrink a page to. */
const LEAST_WIDTH_SHARE = 0.3;
/** In pixels of the sample. A narrower picture has no room for print. */
const LEAST_SIDE = 24;

export interface ScanRequest {
  /** False for a job photo, which is never cropped or relit. */
  paper: boolean;
  /** The plain page's limit and quality, from the user's setting. */
  size: JpegSize;
  /** How many pages long paper may take: 1 or more. */
  maxPages: number;
  /** The user's choice, if any: the picture as taken, or corners as fractions of the photo. */
  crop?: 'original' | Corners;
  /** Clockwise, after the crop. */
  turns?: QuarterTurns;
  /** The corners are cut out in the photo's own colours, and large print is not shrunk. */
  keepsLight?: boolean;
}

export interface ScanPlan {
  /** What the pages show, as fractions of the upright photo. A corner may lie outside it. */
  corners: Corners;
  /** False if the pages show the whole picture in its own colours. */
  changed: boolean;
  /** Why the page cannot be read, if so. */
  flaw: Flaw | null;
  renders: Render[];
}

function usefulScale(photo: Photo, letterPx: number, corners: Corners, size: JpegSize): number {
  const widthPx = Math.min(...measureSize(scaled(corners, photo.widthPx, photo.heightPx)));
  const share = Math.max(LETTER_SHARE / letterPx, LEAST_WIDTH_SHARE / widthPx);
  return Math.min(1, share * size.longEdgePx);
}

/** Decides what becomes of a photo, from a small copy and a few patches of it. */
export async function planScan(photo: Photo, request: ScanRequest): Promise<ScanPlan> {
  const { crop, keepsLight, turns = 0, size, maxPages } = request;
  const sample = await takeSample(photo);
  const brightness = toBrightnessPlane(sample);
  // Corners that cross or enclose nothing cannot be straightened.
  const dragged = typeof crop === 'object' && isConvex(crop) ? crop : null;

  function plan(flaw: Flaw | null, corners: Corners, finish: Partial<Layout> = {}): ScanPlan {
    const plain = { ...size, maxPages, usefulScale: 1, lighting: null };
    const layout = { ...plain, ...finish, outline: turned(corners, turns) };
    const changed = corners !== WHOLE || layout.lighting !== null;
    const { renders, isSqueezed } = layOutPages(photo, brightness, layout);
    // Paper shrunk that far looks blurred, and the remedy is the same: to take it again.
    const squeezed = isSqueezed && request.paper ? 'blurred' : null;
    return { corners, changed, flaw: flaw ?? squeezed, renders };
  }

  const asTaken = dragged ?? WHOLE;
  if (isDark(sample)) return plan('dark', asTaken);
  const isTiny = Math.min(sample.width, sample.height) < LEAST_SIDE;
  if (isTiny || isOneTone(brightness)) return plan(null, asTaken);
  const isClean = isCleanPicture(brightness);
  if (!request.paper) return plan(isClean ? null : flawOfScene(brightness), asTaken);

  let found = survey(sample, brightness);
  let lettering = findLettering(found);
  // A screen in dark mode is found in its negative, where it is dark print on paper.
  const isNegative = isMostlyLight(lettering);
  if (isNegative) {
    const negative = makeNegative(sample);
    found = survey(negative, toBrightnessPlane(negative));
    lettering = lettering.map((word) => ({ ...word, isLight: !word.isLight }));
  }
  const paper = findPaper(found);
  const patches = await takePatches(photo, found, paper);
  const flaw = flawOfPrint(patches);
  // Where print cannot be made out, neither can the place where it ends.
  if (!paper || flaw || isClean || keepsLight || (crop && !dragged)) return plan(flaw, asTaken);
  const panels = findPanels(found, paper, lettering);
  const corners = dragged ?? findOutline(paper, panels, findRowDirection(found, paper));
  const letterPx = (printHeight(found, paper) * photo.heightPx) / sample.height;
  return plan(null, corners, {
    // Only the height of dark, upright print is measured.
    usefulScale:
      panels.hasLightPrint || turns % 2 ? 1 : usefulScale(photo, letterPx, corners, size),
    hasLightPrint: panels.hasLightPrint,
    isSparse: letterPx === 0,
    lighting: isNegative ? null : evenLighting(found, paper, panels, patches),
  });
}
