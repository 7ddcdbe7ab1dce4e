import type { PdfPageContent } from '../interfaces/pdfs';
import {
  outlineLine,
  type Point,
  type RecognizedLine,
  type RecognizedPage,
} from '../interfaces/recognizedText';
import { sum } from '../utils/statistics';
import { isReadableAlone, nameGlyphs, takeLayerAlone } from './pdfLayer';

/** One character that was read in the picture, at its place in the units of the text layer. */
interface Mark {
  text: string;
  centre: Point;
  source: RecognizedLine;
}

/** From this likeness on, two texts are readings of the same print. */
const ALIKE = 0.5;
/** The confidence from which the engine may overrule the file's own text. */
const SURE = 0.9;
/** In letters and digits. The engine often overlooks print that is shorter. */
const SHORTEST_SEEN = 4;
/** In line heights: how far past a line's ends its characters may be placed. */
const SLACK = 0.4;

/** Letters and digits, with those that the engine confuses made one. */
function toKey(text: string): string {
  const plain = text.normalize('NFKD').toLowerCase();
  return plain
    .replace(/[il|]/g, '1')
    .replace(/o/g, '0')
    .replace(/[^a-z\d]/g, '');
}

const joinMarks = (marks: readonly Mark[]): string => marks.map(({ text }) => text).join('');

/** The share of their pairs of neighbouring characters that two keys have in common. */
function measureLikeness(one: string, other: string): number {
  const listPairs = (key: string): Set<string> =>
    new Set(Array.from(` ${key}`, (character, at) => character + (key[at] ?? ' ')));
  const [these, those] = [listPairs(one), listPairs(other)];
  const shared = Array.from(these).filter((pair) => those.has(pair));
  return (2 * shared.length) / (these.size + those.size);
}

/** The engine may drop a character or misread a letter, but seldom takes one digit for another. */
function countOtherDigits(one: string, other: string): number {
  if (one.length !== other.length) return 0;
  return Array.from(one).filter((own, at) => own !== other[at] && /\d\d/.test(own + other[at]))
    .length;
}

function listMarks(source: RecognizedLine, scale: number): Mark[] {
  const [a, b, c, d] = outlineLine(source);
  return source.text.split('').map((text, at) => {
    const along = source.centres?.[at] ?? (at + 0.5) / source.text.length;
    const place = (axis: 0 | 1): number =>
      (scale * ((a[axis] + d[axis]) * (1 - along) + (b[axis] + c[axis]) * along)) / 2;
    return { text, centre: [place(0), place(1)], source };
  });
}

function findMarksUnder({ box }: RecognizedLine, marks: readonly Mark[]): Mark[] {
  const [left, top, width, height] = box;
  const [from, to] = [left - SLACK * height, left + width + SLACK * height];
  return marks
    .filter(({ centre: [x, y] }) => y >= top && y <= top + height && x >= from && x <= to)
    .sort((one, other) => one.centre[0] - other.centre[0]);
}

/** Whether a line of the file's text stands, given what the picture shows in its place. */
function isBorneOut({ text }: RecognizedLine, under: readonly Mark[], isScan: boolean): boolean {
  const [own, shown] = [toKey(text), toKey(joinMarks(under))];
  if (own === shown) return true;
  // White or covered text.
  if (shown === '') return own.length < SHORTEST_SEEN;
  const isSure = (measure: 'confidence' | 'leastConfidence'): boolean =>
    under.every(({ source }) => (source[measure] ?? 1) >= SURE);
  const otherDigits = countOtherDigits(own, shown);
  if (measureLikeness(own, shown) < ALIKE || otherDigits > 1) return !isSure('confidence');
  // A scan's text is another engine's reading, and no more exact than this one's.
  return !((isScan || otherDigits > 0) && isSure('leastConfidence'));
}

/** The stretches of a line of the picture that no line of the file's text stands for. */
function listUnmatched(marks: Mark[], matched: Set<Mark>, scale: number): RecognizedLine[] {
  const runs: Mark[][] = [[]];
  for (const mark of marks) {
    if (matched.has(mark)) runs.push([]);
    else runs.at(-1)!.push(mark);
  }
  return runs.flatMap((run): RecognizedLine[] => {
    // One character beside a match is that match's end, placed a little too far.
    if (toKey(joinMarks(run)).length < (runs.length > 1 ? 2 : 1)) return [];
    const { source, centre } = run[0]!;
    const [top, , , foot] = outlineLine(source);
    const height = scale * Math.hypot(foot[0] - top[0], foot[1] - top[1]);
    const [right, y] = run.at(-1)!.centre;
    const [left, middle] = [centre[0] - SLACK * height, (centre[1] + y) / 2];
    const box = [left, middle - height / 2, right + SLACK * height - left, height] as const;
    const { confidence, leastConfidence } = source;
    return [{ text: joinMarks(run).trim(), box, confidence, leastConfidence }];
  });
}

interface CheckedLayer {
  page: RecognizedPage;
  /** Whether the picture bore out every line of the file's text. */
  isTrue: boolean;
}

/** A PDF page's own text where its picture bears it out, and the picture's reading elsewhere. */
export function checkPdfLayer(layer: PdfPageContent, seen: RecognizedPage): CheckedLayer {
  if ((seen.turns ?? 0) !== layer.turns)
    return { page: isReadableAlone(layer) ? takeLayerAlone(layer) : seen, isTrue: false };
  const scale = layer.width / (seen.width ?? layer.width);
  const marksByLine = seen.lines.map((line) => listMarks(line, scale));
  const marks = marksByLine.flat();
  const compared = layer.lines.map((line) => {
    const under = findMarksUnder(line, marks);
    const shown = toKey(joinMarks(under));
    return { line, under, size: shown.length, likeness: measureLikeness(toKey(line.text), shown) };
  });
  const agreed = sum(compared.map(({ size, likeness }) => (likeness >= ALIKE ? size : 0)));
  // Text that is only a stamp must not cut up the reading of the scan under it.
  const claimed = isReadableAlone(layer)
    ? sum(compared.map(({ size }) => size))
    : toKey(joinMarks(marks)).length;
  if (agreed <= claimed / 2) return { page: seen, isTrue: false };

  const matched = new Set<Mark>();
  const kept = new Map<RecognizedLine, string>();
  // Of two lines in one place, as where a value is typed over another, the picture shows one.
  for (const { line, under } of [...compared].sort((one, other) => other.likeness - one.likeness)) {
    const free = under.filter((mark) => !matched.has(mark));
    if (!isBorneOut(line, free, layer.hasLargePicture)) continue;
    free.forEach((mark) => matched.add(mark));
    kept.set(line, nameGlyphs(line.text, joinMarks(free)));
  }
  const own = layer.lines.map((line) => ({ ...line, text: kept.get(line) ?? '' }));
  const added = marksByLine.flatMap((ofLine) => listUnmatched(ofLine, matched, scale));
  const lines = [...own.filter(({ text }) => text), ...added];
  return { page: { lines }, isTrue: kept.size === layer.lines.length };
}
