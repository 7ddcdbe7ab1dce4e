import { isDeepStrictEqual } from 'node:util';
import type { Content } from './disk';
import type { Office, Received } from './office';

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
  /** The saved versions that the user has reason to think may reach the office. */
  mayArrive: Content[];
  /** Whether it was ever reopened with a version still unaccounted for. */
  reopenedInDoubt?: boolean;
  sent?: boolean;
  corrects?: string;
}

export function sameContent(a: Content | undefined, b: Content | undefined): boolean {
  return isDeepStrictEqual([a?.pages, { ...a?.values }], [b?.pages, { ...b?.values }]);
}

export function documentsOf({ label }: Intention, office: Office): Received[] {
  return office.received.filter(({ values }) => values.jobNumber === label);
}
