import type { Jpeg, JpegSize, Picture } from './pictures';

/** Four bytes a pixel (red, green, blue, unused), row by row from the top. */
export interface Bitmap {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
}

/** Left, top, width and height. */
export type Box = readonly [number, number, number, number];

/**
 * Takes a place (u, v) on the page to a place on the upright photo, both as fractions from the top
 * left: x = (m0 u + m1 v + m2) / w and y = (m3 u + m4 v + m5) / w, where w = m6 u + m7 v + m8.
 */
export type Homography = readonly number[];

/** Each channel becomes (photo / paper - black) / (white - black), held between 0 and 1. */
export interface Lighting {
  /** The colour of blank paper, stretched over the whole photo and read bilinearly. Never 0. */
  paper: Bitmap;
  black: number;
  white: number;
}

/** One page. Whatever falls outside the photo is white. */
export interface Render {
  widthPx: number;
  heightPx: number;
  toPhoto: Homography;
  /** At most 1. The photo shrunk smoothly by this much has about one pixel for each of the page. */
  photoScale: number;
  /** Null leaves the colours as they are. */
  lighting: Lighting | null;
  /** Painted black, as fractions of the page. */
  blackBoxes: readonly Box[];
  /** Of the JPEG, 0 to 1. */
  quality: number;
}

export interface RenderedPage {
  page: Jpeg;
  thumbnail: Jpeg;
}

/** A decoded picture: upright, and on white where it was transparent. */
export interface Photo {
  widthPx: number;
  heightPx: number;
  /** A part, given in whole pixels of the photo, shrunk smoothly to this size. Never enlarged. */
  sample(part: Box, width: number, height: number): Promise<Bitmap>;
  /** The JPEGs have no metadata. */
  render(render: Render, thumbnail: JpegSize): Promise<RenderedPage>;
  /** Never throws. */
  close(): void;
}

/** The scanner's work on full-size pixels, which is too slow for the phone's JavaScript. */
export interface Pixels {
  /** Rejects if the source is no picture. */
  open(source: Picture): Promise<Photo>;
}
