import { findSavedPapers } from '../drafts/findPapers';
import type { Platform } from '../interfaces/platform';
import { countSeparatePapers, groupByPaper, maySplit } from '../model/stack';
import type { CaptureStore } from '../storage/captureStore';
import { UnsendableError } from './sendFailure';

/** Save does not wait for the reading, so a stack may show only now. Edit then offers to split it. */
export async function requireOnePaper(
  platform: Platform,
  captures: CaptureStore,
  id: string,
): Promise<void> {
  const capture = captures.get(id);
  if (!capture || !maySplit(capture)) return;
  if (!groupByPaper(capture)) {
    const papers = await findSavedPapers(platform, capture).catch((error: unknown) => {
      platform.log.error('papers not counted', error, { id });
      return [];
    });
    if (papers.length < 2) return;
    await captures.update(id, (it) => (it.state === 'sending' ? { ...it, papers } : undefined));
  }
  const count = countSeparatePapers(captures.get(id) ?? capture);
  if (count > 0) throw new UnsendableError({ code: 'separatePapers', count });
}
