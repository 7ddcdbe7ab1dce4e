import type { Capture } from '../model/capture';
import type { CaptureStore, Change } from '../storage/captureStore';

/** Applies the change only if the capture is still a draft when the write has its turn. */
export function ifDraft(capture: Capture | undefined, change: Change): Capture | undefined {
  return capture?.state === 'draft' ? change(capture) : undefined;
}

export async function updateDraft(
  captures: CaptureStore,
  id: string,
  change: Change,
): Promise<void> {
  await captures.update(id, (capture) => ifDraft(capture, change));
}
