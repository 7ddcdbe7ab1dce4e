/** A temporary handle on a picture. Its holder calls `release`, which never throws, when done with it. */
export interface Picture {
  uri: string;
  /** The name that the user knows it by, if it came from the gallery. */
  name?: string;
  release(): void;
}

export interface Jpeg extends Picture {
  widthPx: number;
  heightPx: number;
  bytes: number;
}

export interface JpegSize {
  longEdgePx: number;
  /** 0 to 1. */
  quality: number;
}
