import type { Capture, Draft, Page } from '../model/capture';
import { MAX_PAGES } from '../model/limits';
import { holdsPdf, listSplitParts, mapPages } from '../model/page';
import { forgetOriginal } from './originals';
import { afterPageLeft } from './suggestions';

// Changes to which pages a draft has. Each gives undefined if the page is gone or there is no room.

const findPage = ({ pages }: Capture, pageId: string): Page | undefined =>
  pages.find(({ id }) => id === pageId);

export function appendPages(draft: Draft, pages: Page[]): Draft | undefined {
  const all = [...draft.pages, ...pages];
  return all.length <= MAX_PAGES && !holdsPdf(draft.pages) ? { ...draft, pages: all } : undefined;
}

/** Puts `pages` where the first of `old` is. */
export function replacePages<T extends Capture>(
  draft: T,
  old: readonly Page[],
  pages: Page[],
): T | undefined {
  const isOld = ({ id }: Page): boolean => old.some((page) => page.id === id);
  const first = draft.pages.find(isOld);
  const all = draft.pages.flatMap((page) => (page === first ? pages : isOld(page) ? [] : page));
  return first && all.length <= MAX_PAGES ? { ...draft, pages: all } : undefined;
}

export function retakePage(draft: Draft, pageId: string, pages: Page[]): Draft | undefined {
  const old = findPage(draft, pageId);
  if (!old || old.pdf) return undefined;
  // The parts of one unreadable photo are retaken together.
  const gone = old.unreadable ? listSplitParts(old, draft.pages) : [old];
  const retaken = replacePages(forgetOriginal(draft, old), gone, pages);
  return retaken && afterPageLeft(retaken);
}

export function removePage(draft: Draft, pageId: string): Draft | undefined {
  const page = findPage(draft, pageId);
  const left = page && replacePages(forgetOriginal(draft, page), [page], []);
  return left && afterPageLeft(left);
}

export function movePage(draft: Draft, pageId: string, toIndex: number): Draft | undefined {
  const page = findPage(draft, pageId);
  const others = draft.pages.filter((other) => other !== page);
  const at = Math.max(0, toIndex);
  return page && { ...draft, pages: [...others.slice(0, at), page, ...others.slice(at)] };
}

export function keepUnreadablePage(draft: Draft, pageId: string): Draft | undefined {
  const page = findPage(draft, pageId);
  if (!page) return undefined;
  const parts = listSplitParts(page, draft.pages);
  return mapPages(draft, (it) =>
    it.unreadable && parts.includes(it)
      ? { ...it, unreadable: { ...it.unreadable, keptAnyway: true } }
      : it,
  );
}
