import type { Bitmap, Box, Render } from '../../interfaces/pixels';

/** The pixels of the photo that a page shows, and `margin` more on each side. */
export function partShown(
  { toPhoto }: Render,
  { width, height }: Pick<Bitmap, 'width' | 'height'>,
  margin = 0,
): Box {
  const span = (row: number, length: number): [number, number] => {
    const places = [0, 1, 2, 3].map((corner) => {
      const at = (first: number): number =>
        toPhoto[first]! * (corner % 2) + toPhoto[first + 1]! * (corner >> 1) + toPhoto[first + 2]!;
      return (at(row) / at(6)) * length;
    });
    const start = Math.min(length - 1, Math.max(0, Math.floor(Math.min(...places)) - margin));
    return [start, Math.max(1, Math.min(length, Math.ceil(Math.max(...places)) + margin) - start)];
  };
  const [[left, across], [top, down]] = [span(0, width), span(3, height)];
  return [left, top, across, down];
}
