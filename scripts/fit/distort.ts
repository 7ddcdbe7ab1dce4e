import {
  outlineLine,
  type RecognizedLine,
  type RecognizedPage,
} from '../../src/common/interfaces/recognizedText';
import { median } from '../../src/common/utils/statistics';
import type { Chance } from '../../test/scan/generator/chance';

const MISREADINGS: Record<string, string> = {
  ...{
    $: '583',
    '.': ' ',
    0: '86',
    1: '74',
    2: '7',
    3: '89',
    5: '6',
    6: '58',
    7: '1',
    8: '306',
    9: '38',
  },
  ...{ T: 'I1', O: 'DQ', A: 'R', L: 'I', a: 'o', t: 'l', l: 'i', x: 'k' },
};
/** A logo is often a picture that the engine does not read. */
const LOST_LOGOS = 0.15;
const LOST_LINES = 0.03;
const MISREAD_LINES = 0.08;

function misread(line: RecognizedLine, chance: Chance): RecognizedLine {
  const { text, leastConfidence } = line;
  const at = chance.whole(0, text.length - 1);
  const others = MISREADINGS[text.charAt(at)] ?? '';
  return {
    ...line,
    text: text.slice(0, at) + chance.pick([...others, ...others, '']) + text.slice(at + 1),
    leastConfidence: leastConfidence && Math.min(leastConfidence, chance.between(0.35, 1)),
  };
}

/** The page as a worse photo gives it: with its right side sagging, and lines lost or misread. */
export function distort(page: RecognizedPage, chance: Chance): RecognizedPage {
  const { lines } = page;
  const [left, right] = [
    Math.min(...lines.map(({ box }) => box[0])),
    Math.max(...lines.map(({ box }) => box[0] + box[2])),
  ];
  const top = Math.min(...lines.map(({ box }) => box[1]));
  const sag = (median(lines.map(({ box }) => box[3])) ?? 0) * 1.3 * chance.between(-1, 1) ** 3;
  const move = (line: RecognizedLine): RecognizedLine => {
    const [x, y, width, height] = line.box;
    const down = sag * ((x + width / 2 - left) / (right - left)) ** 2;
    const corners = line.corners && outlineLine(line).map(([a, b]) => [a, b + down] as const);
    return { ...line, box: [x, y + down, width, height], corners };
  };
  return {
    ...page,
    lines: lines
      .filter(({ box }) => !chance.happens(box[1] === top ? LOST_LOGOS : LOST_LINES))
      .map(move)
      .map((line) => (chance.happens(MISREAD_LINES) ? misread(line, chance) : line)),
  };
}
