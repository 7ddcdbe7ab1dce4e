import type { Photo, Render } from '../interfaces/pixels';
import type { JpegSize, QuarterTurns } from '../interfaces/platform';
import { homographyOnto, scaled, sizeOf, turned, WHOLE, type Corners } from './geometry';

export type Flaw = 'blurred' | 'shaken' | 'dark';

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

export async function planScan(photo: Photo, request: ScanRequest): Promise<ScanPlan> {
  const { crop = 'original', turns = 0, size } = request;
  const corners = crop === 'original' ? WHOLE : crop;
  const outline = turned(corners, turns);
  const [width, height] = sizeOf(scaled(outline, photo.widthPx, photo.heightPx));
  const photoScale = Math.min(1, size.longEdgePx / Math.max(width, height));
  const render: Render = {
    widthPx: Math.max(1, Math.round(width * photoScale)),
    heightPx: Math.max(1, Math.round(height * photoScale)),
    toPhoto: homographyOnto(outline),
    photoScale,
    lighting: null,
    blackBoxes: [],
    quality: size.quality,
  };
  return { corners, changed: crop !== 'original', flaw: null, renders: [render] };
}
