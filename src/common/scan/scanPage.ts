import type { Box, Photo, Pixels, Render, RenderedPage } from '../interfaces/pixels';
import type { JpegSize, Picture } from '../interfaces/pictures';
import type { QuarterTurns } from '../interfaces/platform';
import { homographyOnto, mapCorners, project, turned, WHOLE, type Corners } from './geometry';
import { planScan, type ScanPlan, type ScanRequest } from './planScan';

export interface Scan extends Omit<ScanPlan, 'renders'> {
  /** More than one if long paper was split. The caller releases them. */
  pages: RenderedPage[];
  /** What each page shows, as fractions of the photo, starting at the page's top left. */
  shown: Corners[];
}

export function releaseScan({ pages }: Pick<Scan, 'pages'>): void {
  for (const made of pages) [made.page, made.thumbnail].forEach((jpeg) => jpeg.release());
}

/** A stored page has been compressed once, and a second pass should add little damage. */
const EDIT_QUALITY = 0.7;

async function withPhoto<T>(
  pixels: Pixels,
  source: Picture,
  work: (photo: Photo) => Promise<T>,
): Promise<T> {
  const photo = await pixels.open(source);
  try {
    return await work(photo);
  } finally {
    photo.close();
  }
}

async function renderAll(
  photo: Photo,
  renders: Render[],
  thumbnail: JpegSize,
): Promise<RenderedPage[]> {
  const pages: RenderedPage[] = [];
  try {
    for (const render of renders) pages.push(await photo.render(render, thumbnail));
    return pages;
  } catch (error) {
    releaseScan({ pages });
    throw error;
  }
}

/** Makes a picture's pages. It rejects, leaving nothing behind, if the pixel work fails. */
export function scanPage(
  pixels: Pixels,
  source: Picture,
  request: ScanRequest & { thumbnail: JpegSize },
): Promise<Scan> {
  return withPhoto(pixels, source, async (photo) => {
    const { renders, ...found } = await planScan(photo, request);
    const shown = renders.map(({ toPhoto }) => mapCorners(WHOLE, (at) => project(toPhoto, at)));
    return { ...found, shown, pages: await renderAll(photo, renders, request.thumbnail) };
  });
}

/** Turns a finished page or blacks out boxes (fractions of the result), keeping every pixel. */
export function editPage(
  pixels: Pixels,
  source: Picture,
  edit: { thumbnail: JpegSize; turns?: QuarterTurns; blackBoxes?: readonly Box[] },
): Promise<RenderedPage> {
  const { thumbnail, turns = 0, blackBoxes = [] } = edit;
  return withPhoto(pixels, source, (photo) =>
    photo.render(
      {
        widthPx: turns % 2 ? photo.heightPx : photo.widthPx,
        heightPx: turns % 2 ? photo.widthPx : photo.heightPx,
        toPhoto: homographyOnto(turned(WHOLE, turns)),
        photoScale: 1,
        lighting: null,
        blackBoxes,
        quality: EDIT_QUALITY,
      },
      thumbnail,
    ),
  );
}
