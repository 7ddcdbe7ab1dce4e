import { createHash } from 'node:crypto';
import type { Submission } from '../../src/common/api/protocol';
import type { User } from '../accounts/users';
import type { Database } from '../store/database';

/** Crockford's base 32, which has no letters that are misheard or misread as digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LETTERS = 10;
const DOCUMENT_ID = new RegExp(`^\\d{8}-[${ALPHABET}]{${LETTERS}}$`);

export function isDocumentId(text: string): boolean {
  return DOCUMENT_ID.test(text);
}

/** The username is used because a user who is added again after a restore has a new user id. */
function lettersFor(user: User, requestId: string, attempt: number): string {
  const seed = JSON.stringify([user.username, requestId.toLowerCase(), attempt]);
  const bytes = createHash('sha256').update(seed).digest().subarray(0, LETTERS);
  return Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

/** A derived id proves whose it is. A random one is believed only for the days that had such ids. */
function mayHaveHad(db: Database, id: string, ownLetters: string): boolean {
  if (!isDocumentId(id)) return false;
  return id.endsWith(ownLetters) || db.count('randomIds WHERE lastDay >= ?', id.slice(0, 8)) > 0;
}

/**
 * The id for a new document. It follows from the request, so a document that is sent again to a
 * restored server gets the id that it had. Call it within a write.
 */
export function documentIdFor(
  db: Database,
  user: User,
  { clientRequestId, capturedAt, serverDocId: formerId }: Submission,
  receivedAt: string,
): string {
  const isFree = (id: string): boolean => db.count('documents WHERE id = ?', id) === 0;
  if (formerId && mayHaveHad(db, formerId, lettersFor(user, clientRequestId, 0))) {
    if (isFree(formerId)) return formerId;
  }
  // The day is taken as written, so that it does not depend on the server's time zone.
  const day = (capturedAt ?? receivedAt).slice(0, 10).replaceAll('-', '');
  for (let attempt = 0; ; attempt++) {
    const id = `${day}-${lettersFor(user, clientRequestId, attempt)}`;
    if (isFree(id)) return id;
  }
}
