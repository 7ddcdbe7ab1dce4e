import { randomUUID } from 'node:crypto';
import { credentialsSchema } from '../../src/common/api/protocol';
import { DOC_KINDS, type DocKind } from '../../src/common/capture/docTypes';
import { AdminError, Refusal } from '../errors';
import { oneLine } from '../log';
import type { Database } from '../store/database';
import { hashPassword } from './passwords';

const USERNAME = /^[\p{L}\p{N}][\p{L}\p{M}\p{N}._@+'-]{0,99}$/u;
const MIN_PASSWORD_LENGTH = 8;

export interface User {
  id: string;
  username: string;
  displayName: string;
  passwordHash: string;
  licensed: boolean;
  kinds: DocKind[];
}

export type UserRow = Omit<User, 'licensed' | 'kinds'> & { licensed: number; kinds: string };

export function userOf(row: UserRow): User {
  const { id, username, displayName, passwordHash } = row;
  const kinds = JSON.parse(row.kinds) as DocKind[];
  return { id, username, displayName, passwordHash, licensed: row.licensed === 1, kinds };
}

/** Phones capitalize the first letter and add a space after a word. */
export function canonicalName(typed: string): string {
  return typed.trim().normalize('NFKC').toLowerCase();
}

export function requireLicence(user: User): void {
  if (!user.licensed) throw new Refusal('unlicensed', 'This user has no licence.');
}

export interface NewUser {
  password: string;
  displayName?: string;
  kinds?: readonly DocKind[];
}

export class Users {
  constructor(
    private readonly db: Database,
    private readonly passwordCost: number,
  ) {}

  find(name: string): User | undefined {
    const row = this.db.get<UserRow>(
      'SELECT * FROM users WHERE username = ? AND passwordHash IS NOT NULL',
      canonicalName(name),
    );
    return row && userOf(row);
  }

  named(name: string): User {
    const user = this.find(name);
    if (!user) throw new AdminError(`There is no user "${name}". "user list" shows who there is.`);
    return user;
  }

  list(): User[] {
    return this.db
      .all<UserRow>('SELECT * FROM users WHERE passwordHash IS NOT NULL ORDER BY username')
      .map(userOf);
  }

  checkNewName(name: string): void {
    if (!USERNAME.test(canonicalName(name))) {
      throw new AdminError(
        "A username is up to 100 letters, digits and . _ @ + ' -, with no spaces.",
      );
    }
    if (this.find(name)) throw new AdminError(`There is already a user "${canonicalName(name)}".`);
  }

  /** The user is licensed if one of the `seats` is free. */
  async add(name: string, user: NewUser, seats: number): Promise<User> {
    const passwordHash = await this.hash(user.password);
    return this.db.transaction(() => {
      this.checkNewName(name);
      this.db.run(
        `INSERT INTO users (id, username, displayName, passwordHash, licensed, kinds)
         VALUES (?1, ?2, ?3, ?4, ?5, ?6)
         ON CONFLICT (username) DO UPDATE
         SET displayName = ?3, passwordHash = ?4, licensed = ?5, kinds = ?6`,
        randomUUID(),
        canonicalName(name),
        oneLine(user.displayName ?? '').trim() || name.trim(),
        passwordHash,
        Number(this.seatsTaken() < seats),
        JSON.stringify(user.kinds ?? DOC_KINDS),
      );
      return this.named(name);
    });
  }

  async setPassword(name: string, password: string): Promise<void> {
    const passwordHash = await this.hash(password);
    this.db.transaction(() => {
      const { id } = this.named(name);
      this.db.run('UPDATE users SET passwordHash = ? WHERE id = ?', passwordHash, id);
      this.endSessions(id);
    });
  }

  license(name: string, seats: number): void {
    this.db.transaction(() => {
      const { id, licensed } = this.named(name);
      if (!licensed && this.seatsTaken() >= seats) {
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

  /** Their documents stay. */
  remove(name: string): void {
    this.db.transaction(() => {
      const { id } = this.named(name);
      this.db.run('UPDATE users SET passwordHash = NULL, licensed = 0 WHERE id = ?', id);
      this.endSessions(id);
    });
  }

  seatsTaken(): number {
    return this.db.count('users WHERE licensed = 1');
  }

  private endSessions(userId: string): void {
    this.db.run('DELETE FROM sessions WHERE userId = ?', userId);
  }

  private hash(password: string): Promise<string> {
    if (password.length < MIN_PASSWORD_LENGTH) {
      throw new AdminError(`A password needs at least ${MIN_PASSWORD_LENGTH} characters.`);
    }
    if (!credentialsSchema.shape.password.safeParse(password).success) {
      throw new AdminError('That password is too long to sign in with.');
    }
    if (/\p{Cc}/u.test(password)) throw new AdminError('A password is one line of text.');
    return hashPassword(password, this.passwordCost);
  }
}
