import type { PaperPage, ReadingContext } from '../../src/common/reading';
import { readPaper } from '../../src/common/reading/readPaper';

/** A receipt's suggestions, with `credit` among them if it is a refund. */
export function readReceipt(pages: readonly PaperPage[], context: ReadingContext) {
  const { suggestions, credit } = readPaper('cc_receipt', pages, context);
  return { ...suggestions, ...(credit ? { credit } : {}) };
}
