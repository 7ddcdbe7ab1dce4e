import type { Submission } from '../../src/common/api/protocol';
import type { DocumentRecord } from './record';

const MARKS = ['uncheckedPages', 'unreadablePages', 'continuedPages'] as const;
type PageMarks = Pick<DocumentRecord, (typeof MARKS)[number]>;

/** Each list of page numbers in order, without repeats or pages that do not exist. Empty ones are left out. */
export function pageMarksOf(submission: Submission, pageCount: number): PageMarks {
  const numbers = Array.from({ length: pageCount }, (_, at) => at + 1);
  const marks: PageMarks = {};
  for (const mark of MARKS) {
    const marked = numbers.filter(
      (number) => submission[mark]?.includes(number) && (number > 1 || mark !== 'continuedPages'),
    );
    if (marked.length > 0) marks[mark] = marked;
  }
  return marks;
}
