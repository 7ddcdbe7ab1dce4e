import { outlineLine, type Outline, type RecognizedLine } from '../interfaces/recognizedText';
import { clamp, median } from '../utils/statistics';
import { tidy } from './text';
import { measureAngle } from './tilt';

/** A recognized box can end inside its characters. As a share of the line's thickness. */
const MARGIN = 0.25;
/** From a character's centre, in character widths. The engine places it only roughly. */
const REACH = 1;
/** `tidy` neither adds nor drops these, so they are counted to find a place in the text as read. */
const LETTER_OR_DIGIT = /[\da-z０-９ａ-ｚ]/gi;

/** Where a part of the tidied text begins and ends, as shares of the line. Beyond it if unknown. */
function findShares(line: RecognizedLine, start: number, end: number): [number, number] {
  const { text, centres = [] } = line;
  const countUpTo = (at: number): number =>
    tidy(text).slice(0, Math.max(0, at)).match(LETTER_OR_DIGIT)?.length ?? 0;
  const places = Array.from(text.matchAll(LETTER_OR_DIGIT), ({ index }) => centres[index] ?? NaN);
  const [first, last] = [countUpTo(start), countUpTo(end) - 1];
  const steps = places.slice(first + 1, last + 1).map((place, at) => place - places[first + at]!);
  const reach = REACH * (median(steps) ?? NaN);
  const [from, to] = [places[first]! - reach, places[last]! + reach];
  return [first > 0 && from ? from : -Infinity, last < places.length - 1 && to ? to : Infinity];
}

/**
 * The outline of a part of a line's tidied text, along its tilt. Its margin takes no more than
 * half of the room between it and the lines above and below.
 */
export function outlinePrint(
  line: RecognizedLine,
  { start, end }: { start: number; end: number },
  lines: readonly RecognizedLine[],
): Outline {
  const own = outlineLine(line);
  const [[x, y], angle] = [own[0], measureAngle(own)];
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const measure = (outline: Outline): Record<'left' | 'right' | 'top' | 'bottom', number> => {
    const across = outline.map(([atX, atY]) => (atX - x) * cos + (atY - y) * sin);
    const down = outline.map(([atX, atY]) => (atY - y) * cos - (atX - x) * sin);
    const [left, right] = [Math.min(...across), Math.max(...across)];
    return { left, right, top: Math.min(...down), bottom: Math.max(...down) };
  };
  const box = measure(own);
  const margin = MARGIN * (box.bottom - box.top);
  const [left = 0, right = 0] = findShares(line, start, end).map((share) =>
    clamp(box.left + share * (box.right - box.left), box.left - margin, box.right + margin),
  );
  let [above, below] = [margin, margin];
  for (const other of lines.map(outlineLine).map(measure)) {
    if (other.right < left || other.left > right) continue;
    const middle = (other.top + other.bottom) / 2;
    if (middle < box.top) above = Math.min(above, Math.max(0, box.top - other.bottom) / 2);
    if (middle > box.bottom) below = Math.min(below, Math.max(0, other.top - box.bottom) / 2);
  }
  const corner = (across: number, down: number): Outline[0] => [
    x + across * cos - down * sin,
    y + across * sin + down * cos,
  ];
  const [top, bottom] = [box.top - above, box.bottom + below];
  return [corner(left, top), corner(right, top), corner(right, bottom), corner(left, bottom)];
}
