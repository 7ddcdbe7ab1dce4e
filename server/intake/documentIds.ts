import { createHash } from 'node:crypto';
import type { Submission } from '../../src/common/api/protocol';
import type { User } from '../accounts/user';
import type { Database } from '../store/database';

/** Crockford's base 32, which has no letters that are misheard or misread as digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const DOCUMENT_ID = new RegExp(`\\d{8}-[${ALPHABET}]{10}`);
/** Of an id's ten letters, these come from its request. The rest mark it as derived. */
const REQUEST_LETTERS = 7;

export function findDocumentId(text: string): string | undefined {
  return DOCUMENT_ID.exec(text)?.[0];
}

export function isDocumentId(text: string): boolean {
  return findDocumentId(text) === text;
}

function hashLetters(seed: string, count: number): string {
  const bytes = createHash('sha256').update(seed).digest().subarray(0, count);
  return Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

function withCheckLetters(letters: string): string {
  return letters + hashLetters(letters, 10 - REQUEST_LETTERS);
}

/** The username is used because a user who is added again after a restore has a new user id. */
function lettersFor(user: Pick<User, 'username'>, requestId: string, attempt: number): string {
  const seed = JSON.stringify([user.username, requestId.toLowerCase(), attempt]);
  return withCheckLetters(hashLetters(seed, REQUEST_LETTERS));
}

/** A derived id proves whose it is. For a random one, from version 1.0, knowing it has to do. */
function mayHaveHad(id: string, ownLetters: string): boolean {
  const letters = id.slice(-10);
  const isDerived = letters === withCheckLetters(letters.slice(0, REQUEST_LETTERS));
  return isDocumentId(id) && (!isDerived || letters === ownLetters);
}

/**
 * The id for a new document. It follows from the request, so a document that is sent again to a
 * restored server gets the id that it had. Call it within a write.
 */
export function chooseDocumentId(
  db: Database,
  user: Pick<User, 'username'>,
  {
    clientRequestId,
    capturedAt,
    serverDocId: formerId,
  }: Pick<Submission, 'clientRequestId' | 'capturedAt' | 'serverDocId'>,
  receivedAt: string,
): string {
  const isFree = (id: string): boolean => db.count('documents WHERE id = ?', id) === 0;
  const ownLetters = lettersFor(user, clientRequestId, 0);
  if (formerId && mayHaveHad(formerId, ownLetters) && isFree(formerId)) return formerId;

  // The day is taken as written, so that it does not depend on the server's time zone.
  const day = (capturedAt ?? receivedAt).slice(0, 10).replaceAll('-', '');
  for (let attempt = 0; ; attempt++) {
    const id = `${day}-${lettersFor(user, clientRequestId, attempt)}`;
    if (isFree(id)) return id;
  }
}
