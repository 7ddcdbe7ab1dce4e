export type Point = readonly [x: number, y: number];
/** Clockwise from the text's top left. */
export type Outline = readonly [Point, Point, Point, Point];

export interface RecognizedLine {
  text: string;
  box: readonly [left: number, top: number, width: number, height: number];
  /** Clockwise from the text's top left, where the engine gives them. They show a photo's tilt. */
  corners?: readonly Point[];
  /** For each character of `text`, how far along the line its centre is, from 0 to 1, if known. */
  centres?: readonly number[];
  /** How sure the engine is, from 0 to 1, where it says: on average, and of the most doubtful character. */
  confidence?: number;
  leastConfidence?: number;
}

export interface RecognizedPage {
  lines: readonly RecognizedLine[];
  /** The size of the picture that was read, in the units of the boxes. */
  width?: number;
  height?: number;
  /** How many quarter turns clockwise the picture was given before it was read. */
  turns?: 0 | 1 | 2 | 3;
}

/** A line's corners, or its level box's where the engine gives none. */
export function outlineLine({
  box: [left, top, width, height],
  corners = [],
}: RecognizedLine): Outline {
  const [right, bottom] = [left + width, top + height];
  const [a = [left, top], b = [right, top], c = [right, bottom], d = [left, bottom]] = corners;
  return [a, b, c, d];
}
