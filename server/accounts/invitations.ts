import { randomBytes } from 'node:crypto';
import type { Database } from '../store/database';
import { digest } from '../utils/digest';
import type { User } from './users';

/** Codes that let a user choose a password. Choosing one ends all of that user's codes. */
export class Invitations {
  constructor(private readonly db: Database) {}

  /** Returns the code, of which only the hash is kept. */
  create(user: User, expiresAt: number): string {
    // Hexadecimal, since messaging apps leave a final "-" or "_" out of a link.
    const code = randomBytes(16).toString('hex');
    this.db.run('INSERT INTO invitations VALUES (?, ?, ?)', digest(code), user.id, expiresAt);
    return code;
  }

  cancelAll(user: User): void {
    this.db.run('DELETE FROM invitations WHERE userId = ?', user.id);
  }

  isValid(code: string, user: User, now: number): boolean {
    const matching = 'invitations WHERE codeHash = ? AND userId = ? AND expiresAt > ?';
    return this.db.count(matching, digest(code), user.id, now) > 0;
  }
}
