import type { Records } from '../interfaces/platform';
import { pageTextSchema, type Page, type PageText } from '../model/page';
import { decode, encode, reading, writing } from './format';

// A page's words have a record of their own, so that launch does not load them. It is named after
// the page's file, and removed with it.

const KEY_PREFIX = 'text/';

export function pageTextKey(fileName: string): string {
  return KEY_PREFIX + fileName;
}

/** The names of the page files whose words are stored, whether or not the files still exist. */
export async function namesWithText(records: Records): Promise<string[]> {
  const keys = await reading(records.getAllKeys());
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}

export function writePageText(records: Records, page: Page, text: PageText): Promise<void> {
  return writing(records.setMany({ [pageTextKey(page.fileName)]: encode(text) }));
}

export function removePageText(records: Records, page: Page): Promise<void> {
  return writing(records.removeMany([pageTextKey(page.fileName)]));
}

/** One for each page. Words that cannot be loaded are left out: they must not hold a document back. */
export async function readPageTexts(records: Records, pages: readonly Page[]): Promise<PageText[]> {
  const keys = pages.flatMap(({ cardCheck, fileName }) => (cardCheck ? pageTextKey(fileName) : []));
  const stored = keys.length > 0 ? await records.getMany(keys).catch(() => undefined) : undefined;
  return pages.map(
    ({ fileName }) => decode(pageTextSchema, stored?.[pageTextKey(fileName)]) ?? { lines: [] },
  );
}
