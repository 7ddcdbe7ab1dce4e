import { randomUUID } from 'node:crypto';
import { canonicalName, sameDisplayName } from '../../src/common/api/protocol';
import { DOC_KINDS, type DocKind } from '../../src/common/model/docTypes';
import { fold } from '../../src/common/utils/fold';
import { AdminError } from '../errors';
import { oneLine } from '../log';
import type { Database } from '../store/database';
import { hashPassword, describePasswordProblem, NO_PASSWORD, PASSWORD_COST } from './passwords';
import { needsSeat, toUser, type User, type UserRow } from './user';

const USERNAME = /^[\p{L}\p{N}][\p{L}\p{M}\p{N}._@+'-]{0,99}$/u;

export interface UserDetails {
  office?: boolean;
  displayName?: string;
  kinds?: readonly DocKind[];
  /** Whether this is who had the username before. Without it, the display name must tell. */
  person?: 'same' | 'new';
}

export interface NewUser extends UserDetails {
  /** Without one, the user needs an invitation. */
  password?: string;
}

type RemovedUser = Pick<User, 'id' | 'displayName'>;

function chooseDisplayName(name: string, typed = ''): string {
  return oneLine(typed).trim() || name.trim();
}

export class Users {
  constructor(
    private readonly db: Database,
    private readonly passwordCost = PASSWORD_COST,
  ) {}

  find(name: string): User | undefined {
    const row = this.db.get<UserRow>(
      'SELECT * FROM users WHERE username = ? AND passwordHash IS NOT NULL',
      canonicalName(name),
    );
    return row && toUser(row);
  }

  /** Also finds the one user whose name differs only in accents or a keyboard's punctuation. */
  findAsTyped(typed: string): User | undefined {
    const exact = this.find(typed);
    if (exact) return exact;
    const folded = fold(typed);
    // Removed users count, so that a removed "jose" is not taken for "josé".
    const [only, another] = this.db
      .column<string>('SELECT username FROM users')
      .filter((username) => fold(username) === folded);
    return only && !another ? this.find(only) : undefined;
  }

  /** The removed people who have had this username, the latest first. */
  listRemovedNamed(name: string): RemovedUser[] {
    return this.db.all<RemovedUser>(
      `SELECT id, displayName FROM users
       WHERE username IN (?1, ?1 || ' ' || id) AND passwordHash IS NULL
       ORDER BY username = ?1 DESC, rowid DESC`,
      canonicalName(name),
    );
  }

  /** Who last had this username, if the display name leaves it open whether they are coming back. */
  findPossiblePredecessor(name: string, displayName?: string): RemovedUser | undefined {
    return this.findRemovedNamesake(name, displayName) ? undefined : this.listRemovedNamed(name)[0];
  }

  named(name: string): User {
    const user = this.find(name);
    if (!user) throw new AdminError(`There is no user "${name}". "user list" shows who there is.`);
    return user;
  }

  list(): User[] {
    return this.db
      .all<UserRow>('SELECT * FROM users WHERE passwordHash IS NOT NULL ORDER BY username')
      .map(toUser);
  }

  checkNewName(name: string): void {
    if (!USERNAME.test(canonicalName(name))) {
      throw new AdminError(
        "A username is up to 100 letters, digits and . _ @ + ' -, with no spaces.",
      );
    }
    if (this.find(name)) throw new AdminError(`There is already a user "${canonicalName(name)}".`);
  }

  /**
   * The user is licensed if one of the `seats` is free. A person who comes back gets their id back,
   * and with it their History and outbox.
   */
  async add(name: string, user: NewUser, seats: number): Promise<User> {
    const passwordHash = user.password === undefined ? NO_PASSWORD : await this.hash(user.password);
    return this.db.transaction(() => this.insert(name, user, seats, passwordHash));
  }

  /** As `add`, within the caller's transaction. */
  insert(name: string, user: UserDetails, seats: number, passwordHash = NO_PASSWORD): User {
    this.checkNewName(name);
    const returning = this.findReturningUser(name, user);
    const id = returning?.id ?? randomUUID();
    const { kinds = DOC_KINDS, office = false } = user;
    // The last holder's row gives up the name. No username has a space, so this one is free.
    this.db.run(
      `UPDATE users SET username = username || ' ' || id WHERE username = ?`,
      canonicalName(name),
    );
    this.db.run(
      `INSERT INTO users (id, username, displayName, passwordHash, licensed, kinds, office)
       VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7)
       ON CONFLICT (id) DO UPDATE SET username = ?2,
         displayName = ?3, passwordHash = ?4, licensed = ?5, kinds = ?6, office = ?7`,
      id,
      canonicalName(name),
      chooseDisplayName(name, user.displayName ?? returning?.displayName),
      passwordHash,
      Number(needsSeat({ kinds, office }) && this.countSeatsTaken() < seats),
      JSON.stringify(kinds),
      Number(office),
    );
    this.endSessions(id);
    return this.named(name);
  }

  async setPassword(name: string, password: string): Promise<void> {
    const passwordHash = await this.hash(password);
    this.db.transaction(() => this.storePassword(this.named(name).id, passwordHash));
  }

  /** Within the caller's transaction. Ends every session but that of `keptTokenHash`. */
  storePassword(userId: string, passwordHash: string, keptTokenHash?: string): void {
    this.db.run('UPDATE users SET passwordHash = ? WHERE id = ?', passwordHash, userId);
    this.endSessions(userId, keptTokenHash);
  }

  /** Ends the user's sessions, in the app and the office pages, and their invitations. */
  signOut(name: string): void {
    this.db.transaction(() => this.endSessions(this.named(name).id));
  }

  setOffice(name: string, office: boolean): void {
    const { id } = this.named(name);
    this.db.run('UPDATE users SET office = ? WHERE id = ?', Number(office), id);
    if (!office) this.db.run('DELETE FROM officeSessions WHERE userId = ?', id);
  }

  setDisplayName(name: string, displayName: string): void {
    const { id } = this.named(name);
    const shown = chooseDisplayName(name, displayName);
    this.db.run('UPDATE users SET displayName = ? WHERE id = ?', shown, id);
  }

  license(name: string, seats: number): void {
    this.db.transaction(() => {
      const { id, licensed } = this.named(name);
      if (!licensed && this.countSeatsTaken() >= seats) {
        throw new AdminError(
          `No seat is free (seats: ${seats}). Unlicense someone, or raise "seats" in config.yaml.`,
        );
      }
      this.db.run('UPDATE users SET licensed = 1 WHERE id = ?', id);
    });
  }

  unlicense(name: string): void {
    this.db.run('UPDATE users SET licensed = 0 WHERE id = ?', this.named(name).id);
  }

  setKinds(name: string, kinds: readonly DocKind[]): void {
    const { id } = this.named(name);
    this.db.run('UPDATE users SET kinds = ? WHERE id = ?', JSON.stringify(kinds), id);
  }

  /** Their documents stay. So do their sessions, but only to tell a phone why it is refused. */
  remove(name: string): void {
    const { id } = this.named(name);
    this.db.run('UPDATE users SET passwordHash = NULL, licensed = 0, office = 0 WHERE id = ?', id);
  }

  countSeatsTaken(): number {
    return this.db.count('users WHERE licensed = 1');
  }

  private findRemovedNamesake(name: string, typedDisplayName?: string): RemovedUser | undefined {
    const displayName = chooseDisplayName(name, typedDisplayName);
    return this.listRemovedNamed(name).find((user) =>
      sameDisplayName(user.displayName, displayName),
    );
  }

  private findReturningUser(
    name: string,
    { displayName, person }: UserDetails,
  ): RemovedUser | undefined {
    if (person === 'new') return undefined;
    const predecessor = this.findPossiblePredecessor(name, displayName);
    if (!predecessor || person === 'same') {
      return predecessor ?? this.findRemovedNamesake(name, displayName);
    }
    throw new AdminError(
      `The username "${canonicalName(name)}" belonged to ${predecessor.displayName}. Add --same-person to give them their History and unsent documents back, or --new-person.`,
    );
  }

  private endSessions(userId: string, keptTokenHash = ''): void {
    this.db.run('DELETE FROM sessions WHERE userId = ? AND tokenHash != ?', userId, keptTokenHash);
    this.db.run('DELETE FROM officeSessions WHERE userId = ?', userId);
    this.db.run('DELETE FROM invitations WHERE userId = ?', userId);
  }

  private hash(password: string): Promise<string> {
    const problem = describePasswordProblem(password);
    if (problem) throw new AdminError(problem);
    return hashPassword(password, this.passwordCost);
  }
}
