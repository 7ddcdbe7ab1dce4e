import { isDeepStrictEqual } from 'node:util';
import type { Content } from './disk';
import type { Received } from './office';

/** A capture as its user sees it. */
export interface Look extends Content {
  saved: boolean;
}

/** What a user did with one capture and was told, kept apart from the app's own records. */
export interface Intention {
  id: string;
  /** Travels as the job number, so that its documents are found whatever ids the app sends. */
  label: string;
  username: string;
  /** Undefined before its first page, and once it is deleted. */
  look?: Look;
  /** Every version that was saved. */
  mayArrive: Content[];
  /** Whether it was ever reopened after a Save. */
  reopened?: boolean;
  /** The phone shows it as sent, or did until its history was cleaned up. */
  sent?: boolean;
  /** The version that the user had made when an earlier one turned out to have arrived. */
  unsent?: Content;
  /** What the office had at that time. */
  unsentBeside?: Content;
  corrects?: string;
  /** What the office has of the document that it corrects. */
  original?: Content;
}

export function sameContent(a: Content | undefined, b: Content | undefined): boolean {
  return isDeepStrictEqual([a?.pages, { ...a?.values }], [b?.pages, { ...b?.values }]);
}

export function documentsOf({ label }: Intention, documents: Received[]): Received[] {
  return documents.filter(({ values }) => values.jobNumber === label);
}
