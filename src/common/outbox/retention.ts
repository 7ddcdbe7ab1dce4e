import { HISTORY_KEPT_MS } from '../model/limits';
import type { Capture, Captures } from '../model/capture';
import type { CaptureStore } from '../storage/captureStore';

const DAY_MS = 24 * 60 * 60_000;
const PAGES_KEPT_MS = 7 * DAY_MS;

/** Only what the office provably has, in this version, is ever cleaned up. */
function sentBefore(all: Captures, limit: number): Capture[] {
  return Array.from(all.values()).filter(
    ({ sentAt, unsentVersion }) => sentAt && !unsentVersion && Date.parse(sentAt) <= limit,
  );
}

export async function applyRetention(captures: CaptureStore, now: number): Promise<void> {
  await captures.whenLoaded();
  await captures.remove((all) => sentBefore(all, now - HISTORY_KEPT_MS));
  await captures.write((all) =>
    sentBefore(all, now - PAGES_KEPT_MS)
      .filter(({ pages }) => pages.length > 0)
      .map((capture) => ({ ...capture, pages: [] })),
  );
}
