import type { DocKind } from '../../../src/common/model/docTypes';
import { toUser, type UserRow } from '../../accounts/user';
import type { Database } from '../../store/database';

/** Why a request would not be answered as things stand. It waits until that is mended. */
export type Obstacle = 'removed' | 'unlicensed' | 'kindNotAllowed';

export function findObstacle(db: Database, userId: string, kind: DocKind): Obstacle | undefined {
  const sql = 'SELECT * FROM users WHERE id = ? AND passwordHash IS NOT NULL';
  const row = db.get<UserRow>(sql, userId);
  if (!row) return 'removed';
  const { licensed, kinds } = toUser(row);
  if (!licensed) return 'unlicensed';
  return kinds.includes(kind) ? undefined : 'kindNotAllowed';
}

/** An app before 1.2 is never asked for a receipt. It shows by reporting under no device's name. */
export function hasOnlyOldApp(db: Database, userId: string): boolean {
  const sql = "SELECT min(deviceId = '') FROM unsentCounts WHERE userId = ?";
  return db.value<number | null>(sql, userId) === 1;
}
