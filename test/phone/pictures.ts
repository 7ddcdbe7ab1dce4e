import { sharp } from './host';

/** A JPEG of one colour, which still tells it from others after any resizing. */
export function photo(colour: string, width = 300, height = 400): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}
