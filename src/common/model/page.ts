import * as z from 'zod/mini';
import type { DocKind } from './docTypes';
import { KINDS } from './kinds';

/** A page's capture and order are its place in `Capture.pages`. Its files never change. */
export const pageSchema = z.object({
  id: z.string(),
  /** Names in the page files, never paths. */
  localUri: z.string(),
  thumbnailUri: z.string(),
  widthPx: z.number(),
  heightPx: z.number(),
  bytes: z.number(),
  uploadedRef: z.optional(z.string()),
  /** Its file is missing or cut short, as after a power loss. */
  damaged: z.optional(z.boolean()),
  /** On paper: yet to be read, showing no card number, showing one, or vouched for by the user. */
  cardCheck: z.optional(z.enum(['pending', 'clear', 'found', 'vouched'])),
  /** How often it could not be read while nothing else kept its document from being sent. */
  failedReadings: z.optional(z.number()),
  /** On a kind that is read for suggestions: its text is not yet in the draft's suggestions. */
  awaitsSuggestions: z.optional(z.boolean()),
});
export type Page = z.infer<typeof pageSchema>;

/** After this many, the page is sent unchecked, and the office is told so. */
export const MOST_FAILED_READINGS = 3;

interface Document {
  kind: DocKind;
  pages: readonly Page[];
}

/** What a new page of this kind starts with. */
export function unread(kind: DocKind): Pick<Page, 'cardCheck'> {
  return KINDS[kind].paper ? { cardCheck: 'pending' } : {};
}

export function isUnchecked(kind: DocKind, { cardCheck }: Page): boolean {
  // Storage format 1 left no mark on a receipt that was read, and never read other paper.
  return cardCheck ? cardCheck === 'pending' : KINDS[kind].paper && !KINDS[kind].checkedInFormat1;
}

/** The pages for whose reading the upload waits. */
export function pagesAwaitingCheck({ kind, pages }: Document): Page[] {
  return pages.filter(
    (page) => isUnchecked(kind, page) && (page.failedReadings ?? 0) < MOST_FAILED_READINGS,
  );
}

export function awaitsCardCheck(document: Document): boolean {
  return pagesAwaitingCheck(document).length > 0;
}

/** The numbers, from 1, of the pages that nobody has checked for a card number. */
export function uncheckedPages({ kind, pages }: Document): number[] {
  return pages.flatMap((page, at) => (isUnchecked(kind, page) ? at + 1 : []));
}
