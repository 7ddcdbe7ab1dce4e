import type { Capture } from '../model/capture';
import { withDamagedPages } from '../model/transitions';
import type { Files } from '../interfaces/platform';
import type { CaptureStore } from '../storage/captureStore';

/** The pages yet to go whose files are missing or cut short, as a power loss can leave them. */
export async function damagedPageIds(files: Files, { pages }: Capture): Promise<string[]> {
  const toGo = pages.filter((page) => !page.uploadedRef);
  const sizes = await Promise.all(toGo.map((page) => files.size(page.fileName)));
  return toGo.filter((page, at) => (sizes[at] ?? 0) < page.bytes).map(({ id }) => id);
}

/** Run at launch, so that the user hears while the paper may still be at hand, signal or not. */
export async function markDamagedPages(
  captures: CaptureStore,
  files: Files,
  signal: AbortSignal,
): Promise<void> {
  await captures.whenLoaded();
  for (const id of Array.from(captures.state.getState().all.keys())) {
    const capture = captures.get(id);
    if (signal.aborted) return;
    if (!capture || capture.state === 'sent') continue;
    const pageIds = await damagedPageIds(files, capture);
    if (pageIds.length > 0) await captures.update(id, (item) => withDamagedPages(item, pageIds));
  }
}
