import type { RecognizedLine } from '../../interfaces/recognizedText';

/** Pieces of text that are closer than these, in line heights, are one word and one line. */
const WORD_GAP = 0.13;
const LINE_GAP = 0.8;
/** In line heights. Kerning draws a piece back by less than the first, and overprinting by more. */
const LEAST_OVERPRINT = 0.12;
const MOST_KERNING = 0.5;

/** How many of a piece's first characters print the line's last ones again, to look bold. */
function countOverprinted(line: string, { text, box }: RecognizedLine, overlap: number): number {
  if (overlap < LEAST_OVERPRINT * box[3]) return 0;
  const expected = (text.length * overlap) / box[2];
  const counts = Array.from({ length: Math.min(text.length, line.length) }, (_, at) => at + 1)
    .filter((count) => count > expected / 3 && line.endsWith(text.slice(0, count)))
    .sort((a, b) => Math.abs(a - expected) - Math.abs(b - expected));
  return counts[0] ?? 0;
}

/** The line with the piece at its end, if that is where the piece lies. */
function extend(line: RecognizedLine, piece: RecognizedLine): RecognizedLine | undefined {
  const [left, top, width, height] = piece.box;
  if (Math.abs(top - line.box[1]) >= height / 3) return undefined;
  const overlap = line.box[0] + line.box[2] - left;
  const repeated = countOverprinted(line.text, piece, overlap);
  const gap = -overlap / height;
  if (!(gap < LINE_GAP && (repeated > 0 || gap > -MOST_KERNING))) return undefined;
  return {
    text: line.text + (gap > WORD_GAP ? ' ' : '') + piece.text.slice(repeated),
    box: [line.box[0], line.box[1], left + width - line.box[0], line.box[3]],
  };
}

/** Leaves out a line that is printed again in its place, as bold or as a shadow. */
function dropRepeats(lines: RecognizedLine[]): RecognizedLine[] {
  const places = new Set<string>();
  return lines.filter(({ text, box: [left, top, , height] }) => {
    const [column, row] = [Math.round((4 * left) / height), Math.round((4 * top) / height)];
    if (places.has(`${column} ${row} ${text}`)) return false;
    for (const across of [-1, 0, 1])
      for (const down of [-1, 0, 1]) places.add(`${column + across} ${row + down} ${text}`);
    return true;
  });
}

/** A file may place each word or letter by itself, and more than once. */
export function joinPieces(pieces: readonly RecognizedLine[]): RecognizedLine[] {
  const lines: RecognizedLine[] = [];
  for (const piece of pieces) {
    const last = lines.at(-1);
    const longer = last && extend(last, piece);
    if (longer) lines[lines.length - 1] = longer;
    else lines.push(piece);
  }
  return dropRepeats(lines);
}
