import type { Lighting, Photo, Render } from '../interfaces/pixels';
import { cutBand, homographyOnto, scaled, measureSize, type Corners } from './geometry';
import { longestPaper, pagesNeeded, splitBetweenRows, type Band } from './longPaper';
import type { Plane } from './planes';

/** Length over width. A phone's screen, at 2.3, stays one page. */
const LONG_SHAPE = 2.8;
/** Paper that would lose less of its width than this on one page is not split. */
const LEAST_GAIN = 1.25;
/** A page of long paper is no wider than a sheet of the same height. */
const WIDEST_SHAPE = 0.75;
/** Long paper that has too few pages left becomes narrower than this, and cannot be read. */
const NARROWEST_PX = 280;
/** Evenly lit print has the whole range of tones, and reads as well at this much less quality. */
const QUALITY_SAVED = 0.22;
/** A small page has few pixels to a letter and few bytes to save, so a full one gives up more. */
const MORE_SAVED_WHEN_FULL = 0.14;
const FULL_PAGE_PIXELS = 2_000_000;
const SMALL_PAGE_PX = 900;
/** A few words cost few bytes at any size, and may be very small. */
const SPARSE_PAGE_PX = 1500;
const MOST_GROWTH = 2;

export interface Layout {
  /** As fractions of the photo, starting at the corner that becomes the top left. */
  outline: Corners;
  longEdgePx: number;
  maxPages: number;
  /** At most 1: the scale beyond which more pixels would show nothing more. */
  usefulScale: number;
  lighting: Lighting | null;
  quality: number;
  /** Light print on a colour gains no contrast from the lighting, and needs the whole quality. */
  hasLightPrint?: boolean;
  /** Whether there is too little print to measure. */
  isSparse?: boolean;
}

/** Turning a very small picture smears its thin strokes, unless it is drawn on a finer grid. */
function chooseGrowth(lengthPx: number, { isSparse, longEdgePx }: Layout): number {
  const wanted = Math.min(longEdgePx, isSparse ? SPARSE_PAGE_PX : SMALL_PAGE_PX);
  return Math.min(MOST_GROWTH, Math.max(1, wanted / lengthPx));
}

/** Sizes the pages that show an outline: one, or several for long paper. */
export function layOutPages(
  photo: Photo,
  brightness: Plane,
  layout: Layout,
): { renders: Render[]; isSqueezed: boolean } {
  const { outline, longEdgePx, maxPages, usefulScale, lighting, quality } = layout;
  const [width, length] = measureSize(scaled(outline, photo.widthPx, photo.heightPx));
  const onePage = Math.min(usefulScale, longEdgePx / Math.max(width, length));
  const split = Math.min(
    usefulScale,
    (WIDEST_SHAPE * longEdgePx) / width,
    (longestPaper(maxPages) * longEdgePx) / length,
  );
  const isSplit = maxPages > 1 && length > LONG_SHAPE * width && split > LEAST_GAIN * onePage;
  const photoScale = isSplit ? split : onePage;
  const count = Math.min(maxPages, pagesNeeded((length * split) / longEdgePx));
  const bands: Band[] = isSplit
    ? splitBetweenRows(brightness, outline, { count, shape: width / length })
    : [[0, 1]];
  const growth =
    lighting && !isSplit && photoScale === 1 ? chooseGrowth(Math.max(width, length), layout) : 1;
  const inPixels = (side: number): number =>
    Math.min(longEdgePx, Math.max(1, Math.round(side * photoScale * growth)));
  const fullness = Math.min(1, (width * length * (photoScale * growth) ** 2) / FULL_PAGE_PIXELS);
  // An outline larger than the photo shrinks the print, which may then not bear less quality too.
  const isOversize = width * length > photo.widthPx * photo.heightPx;
  const isFragile = layout.hasLightPrint || (layout.isSparse && isOversize);
  const saved = lighting && !isFragile ? QUALITY_SAVED + MORE_SAVED_WHEN_FULL * fullness : 0;
  const renders = bands.map(([top, bottom]) => ({
    widthPx: inPixels(width),
    heightPx: inPixels(length * (bottom - top)),
    toPhoto: homographyOnto(cutBand(outline, top, bottom)),
    photoScale,
    lighting,
    blackBoxes: [],
    quality: quality - saved,
  }));
  const isSqueezed = width * photoScale < Math.min(NARROWEST_PX, 0.6 * width * usefulScale);
  return { renders, isSqueezed };
}
