import type { Capture, Draft } from '../model/capture';
import type { CaptureStore } from '../storage/captureStore';

/** Gives the changed draft, or undefined to leave it alone. */
export type DraftChange = (draft: Draft) => Capture | undefined;

/** Applies the change only if the capture is still a draft when the write has its turn. */
export function ifDraft(capture: Capture | undefined, change: DraftChange): Capture | undefined {
  return capture?.state === 'draft' ? change(capture) : undefined;
}

export async function updateDraft(
  captures: CaptureStore,
  id: string,
  change: DraftChange,
): Promise<void> {
  await captures.update(id, (capture) => ifDraft(capture, change));
}
