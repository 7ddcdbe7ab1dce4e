import * as z from 'zod/mini';
import type { DocKind } from './docTypes';
import type { Exclusive } from './exclusive';
import { KINDS } from './kinds';

/** Left, top, width and height, as fractions of the stored page. */
export const boxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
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

/** The whole photo that a page was cut from. The parts of split paper share one. */
const originalSchema = z.object({
  fileName: z.string(),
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

const cardCheckSchema = z.discriminatedUnion('result', [
  // A failed reading counts only while nothing else keeps the document from being sent.
  z.object({ result: z.literal('pending'), failedReadings: z.number() }),
  z.object({ result: z.literal('clear') }),
  // `vouched`: the user says that it is no card. `boxes` are what to black out, and a PDF has none.
  z.object({ result: z.enum(['found', 'vouched']), boxes: z.array(cornersSchema) }),
]);
export type CardCheck = Exclusive<z.infer<typeof cardCheckSchema>>;

const flawSchema = z.enum(['blurred', 'shaken', 'dark']);
export type Flaw = z.infer<typeof flawSchema>;

const anyPageSchema = z.object({
  id: z.string(),
  /** Names among the page files. Once a page is finished, its files never change. */
  fileName: z.string(),
  thumbnailName: z.string(),
  widthPx: z.number(),
  heightPx: z.number(),
  bytes: z.number(),
  uploadedRef: z.optional(z.string()),
  /** Its file is missing or cut short, as after a power loss. */
  damaged: z.optional(z.boolean()),
  /** On paper: whether it shows a card number. */
  cardCheck: z.optional<z.ZodMiniType<CardCheck>>(cardCheckSchema),
  /** Its text is not yet in the draft's suggestions. */
  awaitsSuggestions: z.optional(z.boolean()),
});
type AnyPage = z.infer<typeof anyPageSchema>;

const picturePageSchema = z.extend(anyPageSchema, {
  pdf: z.optional(z.never()),
  /** Why nobody could read it, and whether the user was told so and chose to keep it. */
  unreadable: z.optional(z.object({ flaw: flawSchema, keptAnyway: z.optional(z.boolean()) })),
  /** On the parts of split long paper: an id that they share, and the place from the top. */
  part: z.optional(z.object({ of: z.string(), index: z.number() })),
  /** Paper that stays uncut until its text has checked the crop. Its files change then. */
  unfinished: z.optional(z.boolean()),
  /** On scanned paper: a difference hash in hex, by which a repeated picture is noticed. */
  fingerprint: z.optional(z.string()),
  /** Kept until Save, or on an unfinished page until it is finished. */
  original: z.optional(originalSchema),
});
export type PicturePage = z.infer<typeof picturePageSchema>;

/** An imported PDF is its capture's only page. It has no count if it is locked. */
const pdfPageSchema = z.extend(anyPageSchema, {
  pdf: z.object({
    name: z.string(),
    pageCount: z.optional(z.number()),
    /** A form that shows a notice in place of its content. */
    isPlaceholder: z.optional(z.boolean()),
  }),
});

/** A page's capture and order are its place in `Capture.pages`. */
export const pageSchema: z.ZodMiniType<Page> = z.union([picturePageSchema, pdfPageSchema]);
export type Page = Exclusive<PicturePage | z.infer<typeof pdfPageSchema>>;

/** After this many, the page is sent unchecked, and the office is told so. */
export const MOST_FAILED_READINGS = 3;

interface Document {
  pages: readonly Page[];
}

export function mapPages<T extends Document>(document: T, change: (page: Page) => Page): T {
  return { ...document, pages: document.pages.map(change) };
}

export function withPage<T extends Document>(document: T, id: string, marks: Partial<AnyPage>): T {
  return mapPages(document, (page) => (page.id === id ? { ...page, ...marks } : page));
}

/** What a new page of this kind starts with. */
export function markUnread(kind: DocKind, failedReadings = 0): Partial<AnyPage> {
  if (!KINDS[kind].paper) return {};
  return { cardCheck: { result: 'pending', failedReadings }, awaitsSuggestions: true };
}

export function isUnchecked({ cardCheck }: Page): boolean {
  return cardCheck?.result === 'pending';
}

/** Whether the upload waits for this page to be read. */
export function holdsUpSending({ cardCheck }: Page): boolean {
  return cardCheck?.result === 'pending' && cardCheck.failedReadings < MOST_FAILED_READINGS;
}

export function awaitsCardCheck({ pages }: Document): boolean {
  return pages.some(holdsUpSending);
}

/** The index of the first page that shows a full card number, or -1. */
export function pageWithCardNumber({ pages }: Document): number {
  return pages.findIndex((page) => page.cardCheck?.result === 'found');
}

/** The index of the first unreadable page that the user has not chosen to keep, or -1. */
export function pageToAskAbout(pages: readonly Page[]): number {
  return pages.findIndex(({ unreadable }) => unreadable && !unreadable.keptAnyway);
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

export function fileNamesOfPage({ fileName, thumbnailName, original }: Page): string[] {
  return original ? [fileName, thumbnailName, original.fileName] : [fileName, thumbnailName];
}

/** Settles a page as it is. Storing it removes the original's file. */
export function dropOriginal({ original, unfinished, ...page }: Page): Page {
  return page;
}

/** For a saved page. Paper that the upload waits for can still be finished. */
export function dropSpentOriginal(page: Page): Page {
  return page.unfinished && holdsUpSending(page) ? page : dropOriginal(page);
}
