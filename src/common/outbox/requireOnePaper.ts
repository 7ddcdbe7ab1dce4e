import { findSavedPapers, mayHideStack } from '../drafts/findPapers';
import { countSeparatePapers } from '../model/stack';
import type { OutboxContext } from './context';
import { UnsendableError } from './sendFailure';

/** Save does not wait for the reading, so a stack may show only now. Edit then offers to split it. */
export async function requireOnePaper(context: OutboxContext, id: string): Promise<void> {
  const { platform, captures, recognition } = context;
  const saved = captures.get(id);
  if (saved && mayHideStack(saved)) {
    // A reading that is under way ends by counting the papers, unless the app was killed.
    await recognition.run(id);
    await findSavedPapers(platform, captures, id);
  }
  const capture = captures.get(id);
  const count = capture ? countSeparatePapers(capture) : 0;
  if (count > 0) throw new UnsendableError({ code: 'separatePapers', count });
}
