import { HISTORY_KEPT_MS } from '../model/limits';
import type { Capture, Captures } from '../model/capture';
import type { CaptureStore } from '../storage/captureStore';

const DAY_MS = 24 * 60 * 60_000;
const PAGES_KEPT_MS = 7 * DAY_MS;

/** Edits that await review, and a loss that the user has not seen, stay for as long as it takes. */
function isDue({ sentAt, lateEdits, lost }: Capture, sentBy: number): boolean {
  if (!sentAt || lateEdits || lost === 'unseen') return false;
  return Date.parse(sentAt) <= sentBy;
}

export function isDueToLeaveHistory(capture: Capture, now: number): boolean {
  return isDue(capture, now - HISTORY_KEPT_MS);
}

/**
 * Removes old pages and history, only of captures whose fate the server has just told: a restore
 * may have lost any other. Its answers must have been stored first.
 */
export async function applyRetention(
  captures: CaptureStore,
  answeredIds: string[],
  askedAt: number,
): Promise<void> {
  const findAnswered = (all: Captures): Capture[] => answeredIds.flatMap((id) => all.get(id) ?? []);
  await captures.remove((all) =>
    findAnswered(all).filter((item) => isDueToLeaveHistory(item, askedAt)),
  );
  await captures.write((all) =>
    findAnswered(all)
      .filter((item) => item.pages.length > 0 && isDue(item, askedAt - PAGES_KEPT_MS))
      .map((item) => ({ ...item, pages: [], keptPages: undefined })),
  );
}
