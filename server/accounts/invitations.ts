import { randomBytes } from 'node:crypto';
import type { Database } from '../store/database';
import { digest } from '../utils/digest';
import type { User } from './user';

/** Hexadecimal, since messaging apps leave a final "-" or "_" out of a link. */
export function newInvitationCode(): string {
  return randomBytes(16).toString('hex');
}

/** Codes that let a user choose a password. Choosing one ends all of that user's codes. */
export class Invitations {
  constructor(private readonly db: Database) {}

  /** Only the code's hash is kept. */
  add(code: string, user: User, expiresAt: number): void {
    this.db.run('INSERT INTO invitations VALUES (?, ?, ?)', digest(code), user.id, expiresAt);
  }

  cancelAll(user: User): void {
    this.db.run('DELETE FROM invitations WHERE userId = ?', user.id);
  }

  isValid(code: string, user: User, now: number): boolean {
    const matching = 'invitations WHERE codeHash = ? AND userId = ? AND expiresAt > ?';
    return this.db.count(matching, digest(code), user.id, now) > 0;
  }
}
