import type { Database } from '../../store/database';
import { identifyPicture, readPageRefs } from '../../store/documentRows';
import type { Version } from '../review/family';

/** The ref of this page, from 1, with those of the other pieces if it was split from long paper. */
export function listAskedRefs(db: Database, { sequence, record }: Version, page: number): string[] {
  const { continuedPages = [] } = record;
  let [first, last] = [page, page];
  while (continuedPages.includes(first)) first--;
  while (continuedPages.includes(last + 1)) last++;
  return readPageRefs(db, sequence).slice(first - 1, last);
}

/** Whether `later` has a picture that `asked` lacks, and in place of the page, if one is named. */
export function hasNewPhoto(db: Database, asked: Version, later: Version, page?: number): boolean {
  const identify = (refs: string[]): string[] => refs.map((ref) => identifyPicture(db, ref));
  const before = identify(readPageRefs(db, asked.sequence));
  const after = identify(readPageRefs(db, later.sequence));
  // One picture may be there twice, which can be why the clerk asks.
  const isGone = (picture: string): boolean =>
    after.filter((one) => one === picture).length < before.filter((one) => one === picture).length;
  const unwanted = identify(page ? listAskedRefs(db, asked, page) : []);
  return after.some((picture) => !before.includes(picture)) && unwanted.every(isGone);
}
