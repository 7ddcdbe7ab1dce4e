import type { Lighting } from '../interfaces/pixels';
import { checkLighting } from './checkLighting';
import type { Panels } from './findPanels';
import type { Paper } from './findPaper';
import { measureTones } from './patches';
import { flood, type Plane } from './planes';
import type { Survey } from './survey';

// Looked up once, since a global is slow to reach from a loop over pixels.
const { max, min } = Math;

/** Shares of the paper's light. Pencil and faded print are darker than `WHITE`, and grain is not. */
const WHITE = 0.97;
/** Print paler than this is darkened, since compression would wear it away. */
const PALE = 0.3;
/** Off the paper, ground this much darker than the paper beside it is a logo or the table. */
const SHADOW_SHARE = 0.75;
const OBJECT_SHARE = 0.55;
/** The least light that is divided by, so that noise is not raised without bound. */
const LEAST_LIGHT = 24;

/**
 * Divides each place by the colour that blank paper has there. The ground of light print is divided
 * by one grey instead, since whitening it would take the print with it. So is any that the check names.
 */
export function evenLighting(
  found: Survey,
  sheet: Paper,
  panels: Panels,
  patches: Plane[],
): Lighting {
  const { mask, shaded, level } = sheet;
  const { width, height } = mask;
  const nearest = new Int32Array(width * height).fill(-1);
  const cells: number[] = [];
  for (let at = 0; at < nearest.length; at++)
    if ((mask.data[at] || shaded[at] || panels.tinted[at]) && !panels.reversed[at])
      cells.push((nearest[at] = at));
  flood(mask, cells, (at, from) => nearest[at]! < 0 && (nearest[at] = nearest[from]!) >= 0);

  const [{ data: red }, { data: green }, { data: blue }] = found.ground;
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  // Light print is as light as the paper would be out of the shadow.
  const grey = cells.reduce(
    (most, at) => max(most, found.groundBrightness.data[at]!),
    max(level, panels.lightest),
  );
  for (let at = 0; at < nearest.length; at++) {
    const paper = nearest[at]!;
    if (panels.reversed[at] || paper < 0) {
      data.fill(grey, at * 4, at * 4 + 3);
      continue;
    }
    let pull = 0;
    if (paper !== at) {
      const share = min(
        red[at]! / (red[paper]! + 1),
        green[at]! / (green[paper]! + 1),
        blue[at]! / (blue[paper]! + 1),
      );
      pull = min(1, max(0, (SHADOW_SHARE - share) / (SHADOW_SHARE - OBJECT_SHARE)));
    }
    data[at * 4] = max(LEAST_LIGHT, red[at]! + pull * (red[paper]! - red[at]!));
    data[at * 4 + 1] = max(LEAST_LIGHT, green[at]! + pull * (green[paper]! - green[at]!));
    data[at * 4 + 2] = max(LEAST_LIGHT, blue[at]! + pull * (blue[paper]! - blue[at]!));
  }
  const ink = min(...patches.map(measureTones).map(({ darkest, light }) => darkest / light));
  const black = min(max(0, 1.4 * (min(ink, 0.85) - PALE)), panels.darkest / grey);
  const lighting = { paper: { width, height, data }, black, white: WHITE };
  const unlit = checkLighting(found, lighting, sheet);
  for (let at = unlit.indexOf(1); at >= 0; at = unlit.indexOf(1, at + 1)) {
    data.fill(grey, at * 4, at * 4 + 3);
    lighting.black = min(lighting.black, found.darkest.data[at]! / grey);
  }
  return lighting;
}
