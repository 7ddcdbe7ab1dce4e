import type { CaptureStore, Change } from '../storage/captureStore';

/** Changes the capture only if it is still a draft when the write has its turn. */
export async function updateDraft(
  captures: CaptureStore,
  id: string,
  change: Change,
): Promise<void> {
  await captures.update(id, (draft) => (draft.state === 'draft' ? change(draft) : undefined));
}
