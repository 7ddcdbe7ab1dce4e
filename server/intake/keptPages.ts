import type { PageText, Submission } from '../../src/common/api/protocol';
import { MAX_PAGES } from '../../src/common/model/limits';
import type { Database } from '../store/database';
import { findPagePlaces } from '../store/documentRows';
import type { JournalEntry, StoredPage } from '../store/journal';
import { readPdfPageCount } from '../store/pageFiles';
import { invalidFields } from './admission';
import { MARKS, type PageFacts } from './describePages';

/** A document's pages, with their words and marks. */
export interface PageSet extends PageFacts {
  pages: StoredPage[];
  /** The places in `pages`, from 1, of those that were not uploaded for it. */
  keptPages?: number[];
}

interface MarkedPage {
  page: StoredPage;
  text: PageText;
  marks: (typeof MARKS)[number][];
}

function splitIntoPages(set: PageSet): MarkedPage[] {
  return set.pages.map((page, at) => ({
    page,
    text: set.pageTexts?.[at] ?? { lines: [] },
    marks: MARKS.filter((mark) => set[mark]?.includes(at + 1)),
  }));
}

function joinPages(all: MarkedPage[], kept: MarkedPage[]): PageSet {
  const numberPages = (test: (one: MarkedPage) => boolean): number[] =>
    all.flatMap((one, at) => (test(one) ? at + 1 : []));
  const marked = MARKS.map((mark) => [mark, numberPages(({ marks }) => marks.includes(mark))]);
  return {
    ...(Object.fromEntries(marked) as PageFacts),
    pages: all.map(({ page }) => page),
    pageTexts: all.map(({ text }) => text),
    keptPages: numberPages((one) => kept.includes(one)),
  };
}

/** Puts the uploaded pages among those that a correction keeps of its original. */
export function addKeptPages(
  db: Database,
  uploaded: PageSet,
  original: JournalEntry | undefined,
  { except }: NonNullable<Submission['keptPages']>,
  isWhole: (ref: string) => boolean,
): PageSet {
  const refuse = (code: 'pagesGone' | 'keptPdf' | 'tooManyPages'): Error =>
    invalidFields({ keptPages: { code } });
  if (!original) throw refuse('pagesGone');
  const stored = { ...original.record, pages: original.pages, pageTexts: original.pageTexts };
  const before = splitIntoPages(stored);
  const unwanted = findPagePlaces(
    db,
    except,
    original.pages.map(({ ref }) => ref),
  );
  const kept = before.filter((_, at) => !unwanted.includes(at));
  const added = splitIntoPages(uploaded);
  if (kept.length + added.length === 0 || !kept.every(({ page }) => isWhole(page.ref))) {
    throw refuse('pagesGone');
  }
  if (kept.length + added.length > MAX_PAGES) throw refuse('tooManyPages');
  if (kept.some(({ page }) => readPdfPageCount(page.file))) {
    if (added.length > 0) throw refuse('keptPdf');
    // A PDF is one file, with words for each of its pages.
    return { ...joinPages(kept, kept), pageTexts: original.pageTexts };
  }
  const gap = before.findIndex((one) => !kept.includes(one));
  return joinPages(kept.toSpliced(gap < 0 ? kept.length : gap, 0, ...added), kept);
}
