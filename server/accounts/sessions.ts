import { randomBytes } from 'node:crypto';
import type { Credentials, Grant, PasswordChange } from '../../src/common/api/protocol';
import type { ServerContext } from '../context';
import { digest } from '../utils/digest';
import { getErrorMessage, Refusal } from '../errors';
import { drawOnReserve } from '../store/reserve';
import { DAY_MS } from '../utils/time';
import type { Caller, PasswordChecks } from './passwordChecks';
import { requireLicense, toUser, type User, type UserRow } from './user';
import type { Users } from './users';

const OFFICE_SESSION_MS = DAY_MS / 2;
/** Last contact is stored no more often than this, so that it adds no write to each upload. */
const CONTACT_INTERVAL_MS = 60_000;

type SessionTable = 'sessions' | 'officeSessions';

export interface StartedSession {
  token: string;
  expiresAt: number;
}

export class Sessions {
  constructor(
    private readonly context: ServerContext,
    private readonly users: Users,
    private readonly checks: PasswordChecks,
  ) {}

  /**
   * With an invitation, the password becomes the user's first. A used one leaves an ordinary
   * sign-in, so the same request can be repeated after a lost reply.
   */
  async signIn(credentials: Credentials, caller: Caller): Promise<Grant> {
    const { db, settings, log } = this.context;
    const { address } = caller;
    await this.checks.acceptInvitation(credentials, caller);
    const checked = await this.checks.identify(credentials, caller);

    return db.write(() => {
      const user = this.confirmUnchanged(checked) ?? this.refuse(address);
      requireLicense(user);
      const lasts = settings.current.config.sessionDays * DAY_MS;
      const { token, expiresAt } = this.start('sessions', user, lasts);
      this.storeContact(user);
      log('info', 'Signed in', { user: user.username, address });
      return {
        token,
        expiresAt: new Date(expiresAt).toISOString(),
        userId: user.id,
        username: user.username,
        otherUserIds: this.users.listRemovedNamed(user.username).map(({ id }) => id),
      };
    });
  }

  /** Needs office access, and no seat. */
  async signInToOffice(credentials: Credentials, caller: Caller): Promise<StartedSession> {
    const checked = await this.checks.identify(credentials, caller);
    const { address } = caller;
    const { db, log } = this.context;
    const start = (): StartedSession => {
      const user = this.confirmUnchanged(checked);
      if (!user?.office) return this.refuse(address);
      log('info', 'Signed in to the office pages', { user: user.username, address });
      return this.start('officeSessions', user, OFFICE_SESSION_MS);
    };
    return db.write(start).catch((error: unknown) => {
      if (!drawOnReserve(db.file, error)) throw error;
      return db.transaction(start);
    });
  }

  /** The user as they are now, licensed or not. */
  authenticate(token: string): User {
    const { db, clock, log } = this.context;
    const row = this.findUserRow('sessions', token);
    if (!row) throw new Refusal('session_expired', 'Sign in again.');
    if (!row.passwordHash) throw new Refusal('invalid_credentials', 'This user was removed.');
    const user = toUser(row);
    if (Math.abs(clock.now() - (user.lastContactAt ?? 0)) >= CONTACT_INTERVAL_MS) {
      db.write(() => this.storeContact(user)).catch((error: unknown) =>
        log('warn', 'Last contact was not stored', { problem: getErrorMessage(error) }),
      );
    }
    return user;
  }

  findOfficeUser(token: string): User | undefined {
    const row = this.findUserRow('officeSessions', token);
    return row?.office && row.passwordHash ? toUser(row) : undefined;
  }

  /** Ends the user's other sessions. */
  async changePassword(token: string, change: PasswordChange, caller: Caller): Promise<void> {
    const { db, log } = this.context;
    const user = this.authenticate(token);
    const passwordHash = await this.checks.hashChanged(user, token, change, caller);
    await db.write(() => {
      // The session may have been ended while the password was being checked.
      const { id, username } = this.authenticate(token);
      this.users.storePassword(id, passwordHash, digest(token));
      log('info', 'Changed their password', { user: username, address: caller.address });
    });
  }

  signOut(token: string): Promise<void> {
    return this.end('sessions', token);
  }

  signOutOfOffice(token: string): Promise<void> {
    return this.end('officeSessions', token);
  }

  async removeExpired(): Promise<void> {
    const { db, clock } = this.context;
    await db.write(() => {
      for (const table of ['sessions', 'officeSessions', 'invitations']) {
        db.run(`DELETE FROM ${table} WHERE expiresAt <= ?`, clock.now());
      }
    });
  }

  /** The password may have been changed while it was being checked. */
  private confirmUnchanged(checked: User | undefined): User | undefined {
    const user = checked && this.users.find(checked.username);
    return user?.passwordHash === checked?.passwordHash ? user : undefined;
  }

  private refuse(address: string): never {
    // Not the name: people type their password into that field.
    this.context.log('warn', 'A sign-in failed', { address });
    throw new Refusal('invalid_credentials', 'The username or password is wrong.');
  }

  private start(table: SessionTable, user: User, lastsMs: number): StartedSession {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = Math.round(this.context.clock.now() + lastsMs);
    this.context.db.run(`INSERT INTO ${table} VALUES (?, ?, ?)`, digest(token), user.id, expiresAt);
    return { token, expiresAt };
  }

  private findUserRow(table: SessionTable, token: string): UserRow | undefined {
    return this.context.db.get<UserRow>(
      `SELECT users.* FROM ${table} JOIN users ON users.id = userId
       WHERE tokenHash = ? AND expiresAt > ?`,
      digest(token),
      this.context.clock.now(),
    );
  }

  private async end(table: SessionTable, token: string): Promise<void> {
    await this.context.db.commit(`DELETE FROM ${table} WHERE tokenHash = ?`, digest(token));
  }

  private storeContact({ id }: User): void {
    const { db, clock } = this.context;
    db.run('UPDATE users SET lastContactAt = ? WHERE id = ?', Math.round(clock.now()), id);
  }
}
