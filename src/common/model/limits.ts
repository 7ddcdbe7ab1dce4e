export const MAX_PAGES = 20;
export const MAX_PAGE_BYTES = 5 * 1024 * 1024;
export const MAX_PDF_BYTES = 20 * 1024 * 1024;
export const MAX_FIELDS = 50;
/** For a field whose definition sets no `maxLength`, and the most that one may set. */
export const MAX_VALUE_LENGTH = 2000;
export const HISTORY_KEPT_MS = 30 * 24 * 60 * 60_000;
