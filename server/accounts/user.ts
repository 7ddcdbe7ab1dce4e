import type { DocKind } from '../../src/common/model/docTypes';
import { Refusal } from '../errors';
import { NO_PASSWORD } from './passwords';

export interface User {
  id: string;
  username: string;
  displayName: string;
  passwordHash: string;
  licensed: boolean;
  kinds: readonly DocKind[];
  /** May use the office pages, with or without a seat. */
  office: boolean;
  lastContactAt: number | null;
  /** What the user's phone last reported. */
  unsent: number | null;
}

export type UserRow = Omit<User, 'licensed' | 'kinds' | 'office'> & {
  licensed: number;
  kinds: string;
  office: number;
};

export function toUser(row: UserRow): User {
  const { id, username, displayName, passwordHash, lastContactAt, unsent } = row;
  const kinds = JSON.parse(row.kinds) as DocKind[];
  const access = { licensed: row.licensed === 1, office: row.office === 1, kinds };
  return { id, username, displayName, passwordHash, lastContactAt, unsent, ...access };
}

export function hasPassword(user: User): boolean {
  return user.passwordHash !== NO_PASSWORD;
}

/** Someone who only looks documents up leaves the seats to those who send them. */
export function needsSeat({ kinds, office }: Pick<User, 'kinds' | 'office'>): boolean {
  return !office || kinds.length > 0;
}

export function requireLicense(user: User): void {
  if (!user.licensed) throw new Refusal('unlicensed', 'This user has no license.');
}
