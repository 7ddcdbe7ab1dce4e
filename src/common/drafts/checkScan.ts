import type { QuarterTurns } from '../interfaces/platform';
import type { RecognizedPage } from '../interfaces/recognizedText';
import { findUprightTurns } from '../reading/upright';
import { carryText, hasSmallPrint, type PhotoText } from '../scan/photoText';
import type { ScanRequest } from '../scan/planScan';
import type { Scan } from '../scan/scanPage';
import { widenCrop } from '../scan/widenCrop';

export type Revision = Pick<ScanRequest, 'crop' | 'turns' | 'keepsLight'>;

/**
 * Checks a scan against the text of the whole photo. Gives what to scan again with, or undefined
 * if it may stand. A turn that the user made is kept.
 */
export function checkScan(
  { corners }: Pick<Scan, 'corners'>,
  text: PhotoText,
  turns: QuarterTurns = findUprightTurns(text),
): Revision | undefined {
  const crop = widenCrop(corners, text);
  // The light is judged from the same idea of the paper that has just proved wrong.
  if (crop) return { crop, turns, keepsLight: true };
  return turns ? { turns } : undefined;
}

/** The text of a scan's only page. Undefined if its pages are better read for themselves. */
export function reuseText({ pages, shown }: Scan, text: PhotoText): RecognizedPage | undefined {
  if (pages.length > 1 || hasSmallPrint(text)) return undefined;
  return carryText(text, shown[0]!, pages[0]!.page);
}
