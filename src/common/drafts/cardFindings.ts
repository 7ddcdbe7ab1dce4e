import type { Page, PicturePage } from '../model/page';
import { measureShareWithin } from '../scan/bars';
import { homographyOnto, mapCorners, project, turned, WHOLE, type Corners } from '../scan/geometry';
import { invertHomography } from '../scan/invertHomography';

/** A number is dealt with once this much is covered: its last four digits may stay. */
const ENOUGH_COVERED = 0.7;

/** The marks of a new page that still shows these numbers. With none it is checked afresh. */
export function keepFindings(boxes: Corners[]): Partial<PicturePage> {
  // Its words are stored under its file's name, so the new file is read for them again.
  return boxes.length > 0 ? { cardCheck: { result: 'found', boxes }, awaitsSuggestions: true } : {};
}

/** Where the page shows a card number that nobody has vouched for. */
export function listFindings({ cardCheck }: Page): Corners[] {
  return cardCheck?.result === 'found' ? cardCheck.boxes : [];
}

export function turnFinding(finding: Corners): Corners {
  return mapCorners(finding, ([x, y]) => [1 - y, x]);
}

/** What a page shows of the photo that a crop is cut from. */
function findShown({ original }: Page): Corners {
  if (!original) return WHOLE;
  return original.shown ?? turned(original.asTaken ? WHOLE : original.corners, original.turns ?? 0);
}

/** The old pages' findings that stay in view on a new page, which shows this much of their photo. */
export function carryFindings(old: readonly Page[], shown: Corners): Corners[] {
  const toPage = invertHomography(homographyOnto(shown));
  return old
    .flatMap((page) => {
      const toPhoto = homographyOnto(findShown(page));
      return listFindings(page).map((it) => mapCorners(it, (point) => project(toPhoto, point)));
    })
    .filter((onPhoto) => measureShareWithin(onPhoto, [shown]) > 0)
    .map((onPhoto) => mapCorners(onPhoto, (point) => project(toPage, point)));
}

export function listUncoveredFindings(page: Page, bars: readonly Corners[]): Corners[] {
  return listFindings(page).filter((it) => measureShareWithin(it, bars) < ENOUGH_COVERED);
}
