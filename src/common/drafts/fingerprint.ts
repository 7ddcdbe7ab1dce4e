import type { Pixels } from '../interfaces/pixels';
import type { Picture } from '../interfaces/pictures';
import type { RecognizedPage } from '../interfaces/recognizedText';
import { sum } from '../utils/statistics';

const SIDE = 16;
const CHECKSUMS = 997;

/** A 256-bit difference hash in hex: whether each cell of a grid is brighter than the next. */
export async function computeFingerprint(
  pixels: Pixels,
  picture: Picture,
): Promise<string | undefined> {
  const photo = await pixels.open(picture);
  try {
    const { widthPx, heightPx } = photo;
    if (widthPx <= SIDE || heightPx < SIDE) return undefined;
    const { data } = await photo.sample([0, 0, widthPx, heightPx], SIDE + 1, SIDE);
    const light = (cell: number): number =>
      data[cell * 4]! + data[cell * 4 + 1]! + data[cell * 4 + 2]!;
    const bits = Array.from({ length: SIDE * SIDE }, (_, at) => {
      const cell = at + Math.floor(at / SIDE);
      return Number(light(cell) > light(cell + 1));
    });
    return bits.join('').replace(/.{4}/g, (four) => parseInt(four, 2).toString(16));
  } finally {
    photo.close();
  }
}

/** Of a page's times and long numbers, in any order. It is too short to give a card number away. */
export function computeFiguresChecksum({ lines }: RecognizedPage): number {
  const figures = lines.flatMap(({ text }) => text.match(/\d\d?:\d\d|\d{5,9}/g) ?? []);
  return sum(figures.map((figure) => Number(figure.replace(':', '')))) % CHECKSUMS;
}
