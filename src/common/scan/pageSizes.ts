/** On real receipts recognition is as good at 0.6 as at 0.92, for a third of the bytes. */
export const PAGE_SIZE = {
  standard: { longEdgePx: 2000, quality: 0.6 },
  high: { longEdgePx: 3000, quality: 0.8 },
};
export const THUMBNAIL_SIZE = { longEdgePx: 240, quality: 0.7 };

/** A picture this much taller than wide is illegible as one plain page. */
export function isLongPicture(picture: { widthPx: number; heightPx: number }): boolean {
  return picture.heightPx > 3 * picture.widthPx;
}
