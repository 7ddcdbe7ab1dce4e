import type {
  Point,
  RecognizedLine,
  RecognizedPage,
} from '../../src/common/interfaces/recognizedText';

export interface Photo {
  /** Clockwise. */
  degrees?: number;
  /** Whether the engine reports corners as well as level boxes. */
  corners?: boolean;
  /** How many rows the right-hand column sags, as on curled paper. */
  sag?: number;
  /** How many rows the paper's right edge bends down, all along it or in waves. */
  curl?: number;
  wave?: number;
  /** How many rows the right edge lies below the left while the margins stay upright, as seen from one side. */
  skew?: number;
}

const CHARACTER_WIDTH = 12;
const LINE_HEIGHT = 20;
const ROW_PITCH = 26;
const WAVE_LENGTH = 30 * ROW_PITCH;

/** What an engine would return for monospaced print. Two spaces end a recognized line. */
export function printedPage(
  print: string,
  { degrees = 0, corners, sag = 0, curl = 0, wave = 0, skew = 0 }: Photo = {},
): RecognizedPage {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  const width = Math.max(...print.split('\n').map((row) => row.length)) * CHARACTER_WIDTH;
  const bend = ([x, y]: Point): Point => [
    x,
    y +
      (x / width) * ROW_PITCH * skew +
      (x / width) ** 2 * ROW_PITCH * (curl + wave * Math.sin((2 * Math.PI * y) / WAVE_LENGTH)),
  ];
  const turn = ([x, y]: Point): Point => [2000 + x * cos - y * sin, 2000 + x * sin + y * cos];
  const lines = print.split('\n').flatMap((row, at) =>
    Array.from(row.matchAll(/\S+(?: \S+)*/g), ({ 0: text, index }): RecognizedLine => {
      const [left, right] = [index * CHARACTER_WIDTH, (index + text.length) * CHARACTER_WIDTH];
      const top = (at + (/^\$?[\d.]+$/.test(text) ? sag : 0)) * ROW_PITCH;
      const bottom = top + LINE_HEIGHT;
      const quad = (
        [
          [left, top],
          [right, top],
          [right, bottom],
          [left, bottom],
        ] as const
      )
        .map(bend)
        .map(turn);
      const [xs, ys] = [quad.map(([x]) => x), quad.map(([, y]) => y)];
      const [x, y] = [Math.min(...xs), Math.min(...ys)];
      const box = [x, y, Math.max(...xs) - x, Math.max(...ys) - y] as const;
      return corners ? { text, box, corners: quad } : { text, box };
    }),
  );
  return { lines };
}

/** The same, for rows parted by `|`. */
export function printedRows(rows: string, photo?: Photo): RecognizedPage {
  return printedPage(rows.replaceAll('|', '\n'), photo);
}

/** The page from an engine that is unsure of its first line, and of no other. */
export function doubtLogo({ lines }: RecognizedPage): RecognizedPage {
  return { lines: lines.map((line, at) => ({ ...line, leastConfidence: at ? 0.95 : 0.3 })) };
}
