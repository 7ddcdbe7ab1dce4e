import type { PageText, Submission } from '../../src/common/api/protocol';
import type { DocKind } from '../../src/common/model/docTypes';
import { KINDS } from '../../src/common/model/kinds';
import { readPdfPageCount } from '../store/pageFiles';
import { invalidFields } from './admission';
import { cleanPageTexts } from './recognizedWords';
import type { DocumentRecord } from '../store/record';

export const MARKS = ['uncheckedPages', 'unreadablePages', 'continuedPages'] as const;
type PageMarks = Pick<DocumentRecord, (typeof MARKS)[number]>;

/** What a phone says of a document's pages. */
export type PageFacts = PageMarks & Pick<Submission, 'pageTexts'>;

interface PagesDescription {
  pageCount: number;
  /** Each list is in order and names only pages that exist. Empty ones are left out. */
  marks: PageMarks;
  pageTexts?: PageText[];
}

function numbersUpTo(count: number): number[] {
  return Array.from({ length: count }, (_, at) => at + 1);
}

function describePhotos(facts: PageFacts, pageCount: number): PagesDescription {
  const marks: PageMarks = {};
  for (const mark of MARKS) {
    const first = mark === 'continuedPages' ? 2 : 1;
    const marked = numbersUpTo(pageCount).filter(
      (number) => number >= first && facts[mark]?.includes(number),
    );
    if (marked.length > 0) marks[mark] = marked;
  }
  return { pageCount, marks, pageTexts: cleanPageTexts(facts.pageTexts, pageCount) };
}

/** What the record says of a document's files, which are photos or one imported PDF. */
export function describePages(facts: PageFacts, kind: DocKind, files: string[]): PagesDescription {
  const pageCount = files.map(readPdfPageCount).find(Boolean);
  if (pageCount === undefined) return describePhotos(facts, files.length);
  if (files.length > 1) {
    throw invalidFields({ uploadedRefs: { code: 'pdfNotAlone' } });
  }
  if (!KINDS[kind].paper) {
    throw invalidFields({ uploadedRefs: { code: 'photosOnly' } });
  }
  return {
    pageCount,
    // The phone takes a PDF for one page, so what it says of that one holds for all.
    marks: facts.uncheckedPages?.length ? { uncheckedPages: numbersUpTo(pageCount) } : {},
    // The words are not drawn into an imported PDF, but the office's search finds them.
    pageTexts: cleanPageTexts(facts.pageTexts, pageCount),
  };
}
