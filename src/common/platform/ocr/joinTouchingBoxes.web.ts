import type { Box } from 'paddleocr';

type Corners = NonNullable<Box['points']>;
type Point = Corners[number];

/** How much thicker than the thinner box their union may be. Past it they are not on one row. */
const MOST_THICKENING = 1.45;

const distance = (from: Point, to: Point): number => Math.hypot(to.x - from.x, to.y - from.y);

/** The least and greatest place of the corners along a direction. */
function measureAlong(corners: readonly Point[], direction: Point): [number, number] {
  const places = corners.map(({ x, y }) => x * direction.x + y * direction.y);
  return [Math.min(...places), Math.max(...places)];
}

/** The box round both, along the longer one's tilt, if they overlap on one row. */
function join(one: Corners, other: Corners): Corners | undefined {
  const [from, to] = distance(one[0], one[1]) > distance(other[0], other[1]) ? one : other;
  const length = distance(from, to);
  const along = { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
  const down = { x: -along.y, y: along.x };
  const [left, right] = measureAlong([...one, ...other], along);
  const [top, bottom] = measureAlong([...one, ...other], down);
  const lengths = distance(one[0], one[1]) + distance(other[0], other[1]);
  const thinnest = Math.min(distance(one[0], one[3]), distance(other[0], other[3]));
  if (!(right - left < lengths && bottom - top <= MOST_THICKENING * thinnest)) return undefined;
  const corner = (across: number, below: number): Point => ({
    x: Math.round(across * along.x + below * down.x),
    y: Math.round(across * along.y + below * down.y),
  });
  return [corner(left, top), corner(right, top), corner(right, bottom), corner(left, bottom)];
}

function enclose(points: Corners): Box {
  const [x, right] = measureAlong(points, { x: 1, y: 0 });
  const [y, bottom] = measureAlong(points, { x: 0, y: 1 });
  return { x, y, width: right - x, height: bottom - y, points };
}

const areNear = (a: Box, b: Box): boolean =>
  a.x <= b.x + b.width && b.x <= a.x + a.width && a.y <= b.y + b.height && b.y <= a.y + a.height;

/**
 * The detector splits large print at its spaces and then grows each box, often over the next
 * one's first character, which both would read. So boxes that overlap on a row are read as one.
 */
export function joinTouchingBoxes(boxes: readonly Box[]): Box[] {
  let joined: Box[] = [];
  for (let box of [...boxes].sort((a, b) => a.x - b.x)) {
    joined = joined.filter((left) => {
      const both = areNear(left, box) && left.points && box.points && join(left.points, box.points);
      if (both) box = enclose(both);
      return !both;
    });
    joined.push(box);
  }
  return joined;
}
