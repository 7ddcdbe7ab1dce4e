import type { DocumentRecord } from '../store/record';
import type { Database } from '../store/database';

export interface LostSender {
  username: string;
  displayName: string;
  /** Someone else had the username before. */
  isSuccessor: boolean;
}

/**
 * Gives the sender of a lost document a row as a removed user, so that they get their id back, and
 * with it their phone's work, when they are added again. A username goes to whoever sent under it
 * last. Anyone else who had it is removed, and keeps it in the form in which `Users` stores that.
 */
export function restoreSender(db: Database, record: DocumentRecord): void {
  const { userId, username, displayName, receivedAt } = record;
  if (db.count('users WHERE id = ? AND passwordHash IS NOT NULL', userId) > 0) return;
  // A clerk's fix is no sending, and may come long after its sender has left.
  if (record.correctedBy && db.count('users WHERE id = ?', userId) > 0) return;
  const otherHolder = 'SELECT id FROM users WHERE username = ?1 AND id <> ?2';
  const later = `SELECT 1 FROM documents WHERE userId = (${otherHolder}) AND receivedAt > ?3
    AND record ->> 'correctedBy' IS NULL`;
  const isPassedOn = !!db.get(`${later} LIMIT 1`, username, userId, Date.parse(receivedAt));
  if (!isPassedOn) {
    db.run(
      `UPDATE users SET username = username || ' ' || id, passwordHash = NULL, licensed = 0, office = 0
       WHERE id = (${otherHolder})`,
      username,
      userId,
    );
  }
  db.run(
    `INSERT INTO users (id, username, displayName, licensed, kinds) VALUES (?1, ?2, ?3, 0, '[]')
     ON CONFLICT (id) DO UPDATE SET username = ?2, displayName = ?3, kinds = '[]', lastContactAt = NULL`,
    userId,
    isPassedOn ? `${username} ${userId}` : username,
    displayName,
  );
}

/** Those that `restoreSender` has left, in this run or an interrupted one, and nobody has added again. */
export function listLostSenders(db: Database): LostSender[] {
  const rows = db.all<{ username: string; displayName: string; isSuccessor: number }>(
    `SELECT username, displayName,
       EXISTS (SELECT 1 FROM users AS other WHERE other.username = users.username || ' ' || other.id)
         AS isSuccessor
     FROM users WHERE passwordHash IS NULL AND kinds = '[]' AND lastContactAt IS NULL
       AND username NOT LIKE '% %' AND id IN (SELECT userId FROM documents) ORDER BY username`,
  );
  return rows.map((row) => ({ ...row, isSuccessor: row.isSuccessor === 1 }));
}
