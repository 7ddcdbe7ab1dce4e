import type { Database } from '../../store/database';
import { identifyPicture, readPageRefs } from '../../store/documentRows';
import type { Version } from '../review/family';

/** What each of a version's pages shows. A phone's correction sends the same pictures under new refs. */
export function listPictures(db: Database, { sequence }: Version): string[] {
  return readPageRefs(db, sequence).map((ref) => identifyPicture(db, ref));
}

/** The picture of this page, from 1, with the other pieces if it was split from long paper. */
export function listAskedPictures(db: Database, asked: Version, page: number): string[] {
  const { continuedPages = [] } = asked.record;
  let [first, last] = [page, page];
  while (continuedPages.includes(first)) first--;
  while (continuedPages.includes(last + 1)) last++;
  return listPictures(db, asked).slice(first - 1, last);
}

/** Whether `later` has a picture that `asked` lacks, and in place of the page, if one is named. */
export function hasNewPhoto(db: Database, asked: Version, later: Version, page?: number): boolean {
  const [before, after] = [listPictures(db, asked), listPictures(db, later)];
  const unwanted = page ? listAskedPictures(db, asked, page) : [];
  return after.some((one) => !before.includes(one)) && !unwanted.some((one) => after.includes(one));
}
