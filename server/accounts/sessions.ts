import { randomBytes } from 'node:crypto';
import type { Credentials, Grant } from '../../src/common/api/protocol';
import { fold } from '../../src/common/utils/fold';
import type { CoreParts } from '../coreParts';
import { digest } from '../utils/digest';
import { Refusal } from '../errors';
import { DAY_MS } from '../utils/time';
import { decoyHash, verifyPassword } from './passwords';
import { SignInLimits } from './signInLimits';
import { SignInQueue } from './signInQueue';
import { requireLicense, userOf, type User, type UserRow, type Users } from './users';

export class Sessions {
  private readonly limits = new SignInLimits();
  private readonly queue = new SignInQueue();

  constructor(
    private readonly parts: CoreParts,
    private readonly users: Users,
  ) {}

  async signIn(
    credentials: Credentials,
    address: string,
    isAbandoned = (): boolean => false,
  ): Promise<Grant> {
    const { db, clock, settings, log } = this.parts;
    const user = await this.queue.run(() => this.identify(credentials, address), isAbandoned);

    return db.write(() => {
      // The password may have been changed while it was being checked.
      if (!user || this.users.find(user.username)?.passwordHash !== user.passwordHash) {
        // Not the name: people type their password into that field.
        log('warn', 'A sign-in failed', { address });
        throw new Refusal('invalid_credentials', 'The username or password is wrong.');
      }
      requireLicense(user);
      const token = randomBytes(32).toString('base64url');
      const expiresAt = Math.round(clock.now() + settings.current.config.sessionDays * DAY_MS);
      db.run('INSERT INTO sessions VALUES (?, ?, ?)', digest(token), user.id, expiresAt);
      log('info', 'Signed in', { user: user.username, address });
      return {
        token,
        expiresAt: new Date(expiresAt).toISOString(),
        userId: user.id,
        username: user.username,
        otherUserIds: this.users.removedNamed(user.username).map(({ id }) => id),
      };
    });
  }

  /** The user as they are now, licensed or not. */
  authenticate(token: string): User {
    const row = this.parts.db.get<UserRow>(
      `SELECT users.* FROM sessions JOIN users ON users.id = userId
       WHERE tokenHash = ? AND expiresAt > ?`,
      digest(token),
      this.parts.clock.now(),
    );
    if (!row) throw new Refusal('session_expired', 'Sign in again.');
    if (!row.passwordHash) throw new Refusal('invalid_credentials', 'This user was removed.');
    return userOf(row);
  }

  async signOut(token: string): Promise<void> {
    const { db } = this.parts;
    await db.write(() => db.run('DELETE FROM sessions WHERE tokenHash = ?', digest(token)));
  }

  async removeExpired(): Promise<void> {
    const { db, clock } = this.parts;
    await db.write(() => db.run('DELETE FROM sessions WHERE expiresAt <= ?', clock.now()));
  }

  private async identify(
    { username, password }: Credentials,
    address: string,
  ): Promise<User | undefined> {
    const user = this.users.findAsTyped(username);
    const passwordHash = user?.passwordHash;
    const right = await this.limits.attempt({ name: fold(username), passwordHash, address }, () =>
      verifyPassword(password, passwordHash ?? decoyHash(this.parts.passwordCost)),
    );
    return right ? user : undefined;
  }
}
