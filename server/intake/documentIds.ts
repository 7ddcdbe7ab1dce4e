import { createHash, randomUUID } from 'node:crypto';
import type { Submission } from '../../src/common/api/protocol';
import type { User } from '../accounts/user';
import type { Database } from '../store/database';

/** Crockford's base 32, which has no letters that are misheard or misread as digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const DOCUMENT_ID = new RegExp(`\\d{8}-[${ALPHABET}]{10}`, 'g');
/** Of an id's ten letters, these come from its request. The rest mark it as derived. */
const REQUEST_LETTERS = 7;
/** Of an id's ten letters, so many are a fix's own. */
const FIX_LETTERS = 5;

export function findDocumentIds(text: string): string[] {
  return text.match(DOCUMENT_ID) ?? [];
}

export function isDocumentId(text: string): boolean {
  return findDocumentIds(text)[0] === text;
}

function hashLetters(seed: string, count: number): string {
  const bytes = createHash('sha256').update(seed).digest().subarray(0, count);
  return Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

function withCheckLetters(letters: string): string {
  return letters + hashLetters(letters, 10 - REQUEST_LETTERS);
}

/** The username is used because a user who is added again after a restore has a new user id. */
function lettersFor(user: User, requestId: string, attempt: number): string {
  const seed = JSON.stringify([user.username, requestId.toLowerCase(), attempt]);
  return withCheckLetters(hashLetters(seed, REQUEST_LETTERS));
}

/** Whether it follows from a phone's request. That of a clerk's fix does not. */
export function isDerivedId(id: string): boolean {
  const letters = id.slice(-10);
  return letters === withCheckLetters(letters.slice(0, REQUEST_LETTERS));
}

/** A derived id proves whose it is. For a random one, from version 1.0, knowing it has to do. */
function mayHaveHad(id: string, ownLetters: string): boolean {
  return isDocumentId(id) && (!isDerivedId(id) || id.endsWith(ownLetters));
}

/** The start of an id, which a document shares with a clerk's fixes of it. */
export function getIdPrefix(id: string): string {
  return id.slice(0, -FIX_LETTERS);
}

/** If a restore loses the fix, its id in a batch still says which document it stands for. */
export function chooseFixId(db: Database, originalId: string): string {
  for (;;) {
    const id = getIdPrefix(originalId) + hashLetters(randomUUID(), FIX_LETTERS);
    if (!isDerivedId(id) && db.count('documents WHERE id = ?', id) === 0) return id;
  }
}

/**
 * The id for a new document. It follows from the request, so a document that is sent again to a
 * restored server gets the id that it had. Call it within a write.
 */
export function chooseDocumentId(
  db: Database,
  user: User,
  { clientRequestId, capturedAt, serverDocId: formerId }: Submission,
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
