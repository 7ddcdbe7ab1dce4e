import * as z from 'zod/mini';
import type { FieldValues } from './docTypes';
import type { Page } from './page';

/** What the office gets of a version, kept so that a later one can be compared with it. */
export const contentSchema = z.object({
  fieldValues: z.record(z.string(), z.string()),
  refund: z.optional(z.boolean()),
  /** A page's file never changes, so its name stands for its picture. */
  pageFiles: z.array(z.string()),
});
export type Content = z.infer<typeof contentSchema>;

interface Document extends Omit<Content, 'pageFiles'> {
  pages: readonly Page[];
}

export function describeContent({ fieldValues, refund, pages }: Document): Content {
  return { fieldValues, refund, pageFiles: pages.map((page) => page.fileName) };
}

export function findChangedKeys(before: FieldValues, after: FieldValues): string[] {
  return Object.keys({ ...before, ...after }).filter(
    (key) => (before[key] ?? '').trim() !== (after[key] ?? '').trim(),
  );
}

/** A version with no pages offers no other pages, so only its values count. */
export function addsNothingTo(content: Content, version: Document): boolean {
  const { fieldValues, refund, pageFiles } = describeContent(version);
  return (
    findChangedKeys(content.fieldValues, fieldValues).length === 0 &&
    !refund === !content.refund &&
    (pageFiles.length === 0 || pageFiles.join() === content.pageFiles.join())
  );
}
