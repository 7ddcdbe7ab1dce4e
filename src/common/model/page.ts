import * as z from 'zod/mini';
import type { DocKind } from './docTypes';
import { KINDS } from './kinds';

/** Left, top, width and height, as fractions of the stored page. */
const boxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
export type PageBox = z.infer<typeof boxSchema>;

export const pageTextSchema = z.object({
  lines: z.array(z.object({ text: z.string(), box: boxSchema })),
});
/** The words that the phone read on a page, with card numbers masked. */
export type PageText = z.infer<typeof pageTextSchema>;

const point = z.readonly(z.tuple([z.number(), z.number()]));
/** Clockwise from the top left, as fractions of a picture. */
const cornersSchema = z.readonly(z.tuple([point, point, point, point]));
export type PageCorners = z.infer<typeof cornersSchema>;

/** Storage format 2 held a card number's place as a level box. */
const boxAsCornersSchema = z.pipe(
  boxSchema,
  z.transform(([left, top, width, height]): PageCorners => [
    [left, top],
    [left + width, top],
    [left + width, top + height],
    [left, top + height],
  ]),
);

/** The whole photo that a page was cut from. The parts of split paper share one. */
const originalSchema = z.object({
  localUri: z.string(),
  widthPx: z.number(),
  heightPx: z.number(),
  /** Where it was last cropped. */
  corners: cornersSchema,
  /** What this page shows of it, starting at the page's top left. */
  shown: z.optional(cornersSchema),
  /** The page is the whole photo, in the light that it was taken in. */
  asTaken: z.optional(z.boolean()),
  /** How often the page has been turned since. */
  turns: z.optional(z.literal([0, 1, 2, 3])),
});
export type Original = z.infer<typeof originalSchema>;

/** A page's capture and order are its place in `Capture.pages`. Once finished, its files never change. */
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
  /** Where a card number was recognized, so that it can be blacked out. */
  cardBoxes: z.optional(z.array(z.union([cornersSchema, boxAsCornersSchema]))),
  /** Why nobody could read it. */
  unreadable: z.optional(z.enum(['blurred', 'shaken', 'dark'])),
  /** The user was told that it is unreadable, and chose to keep it. */
  keptAnyway: z.optional(z.boolean()),
  /** On the parts of split long paper: an id that they share, and the place from the top. */
  part: z.optional(z.object({ of: z.string(), index: z.number() })),
  /** Paper that stays uncut until its text has checked the crop. Its files change then. */
  unfinished: z.optional(z.boolean()),
  /** On scanned paper: a difference hash in hex, by which a repeated picture is noticed. */
  fingerprint: z.optional(z.string()),
  /** Kept until Save, or on an unfinished page until it is finished. */
  original: z.optional(originalSchema),
  /** `localUri` is an imported PDF, which is its capture's only page. It has no count if locked. */
  pdf: z.optional(z.object({ name: z.string(), pageCount: z.optional(z.number()) })),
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

/** The numbers, from 1, of the pages that could not be read when they were taken. */
export function unreadablePages(pages: readonly Page[]): number[] {
  return pages.flatMap((page, at) => (page.unreadable ? at + 1 : []));
}

/** The index of the first unreadable page that the user has not chosen to keep, or -1. */
export function pageToAskAbout(pages: readonly Page[]): number {
  return pages.findIndex((page) => page.unreadable && !page.keptAnyway);
}

/** The numbers, from 1, of the parts of split paper that still follow the part above them. */
export function continuedPages(pages: readonly Page[]): number[] {
  return pages.flatMap(({ part }, at) => {
    const above = pages[at - 1]?.part;
    return part && above?.of === part.of && above.index === part.index - 1 ? at + 1 : [];
  });
}

/** The page, with the other parts if it was split from long paper. */
export function listSplitParts(page: Page, pages: readonly Page[]): Page[] {
  return page.part ? pages.filter(({ part }) => part?.of === page.part?.of) : [page];
}

export function holdsPdf(pages: readonly Page[] = []): boolean {
  return pages.some((page) => page.pdf);
}

export function fileNamesOfPage({ localUri, thumbnailUri, original }: Page): string[] {
  return original ? [localUri, thumbnailUri, original.localUri] : [localUri, thumbnailUri];
}

/** Settles a page as it is. Storing it removes the original's file. */
export function dropOriginal({
  original: _original,
  unfinished: _unfinished,
  ...page
}: Page): Page {
  return page;
}

/** For saved pages. Paper that the upload waits for can still be finished. */
export function dropSpentOriginals(document: Document): Page[] {
  const awaited = pagesAwaitingCheck(document);
  return document.pages.map((it) =>
    it.unfinished && awaited.includes(it) ? it : dropOriginal(it),
  );
}
