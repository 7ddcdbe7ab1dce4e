import type { OutboxReply, OutboxReport } from '../../src/common/api/protocol';
import type { ServerContext } from '../context';
import { DAY_MS } from '../utils/time';
import type { User } from './user';

/** A device that is silent for this long, while another reports, was probably lost or wiped. */
const FORGOTTEN_AFTER_MS = 30 * DAY_MS;

/** Stores a device's count for each of its people, and names those of them who have been removed. */
export function storeUnsentCounts(
  { db, clock }: ServerContext,
  reporter: User,
  { unsent, deviceId = '', others = [] }: OutboxReport,
): Promise<OutboxReply> {
  const now = Math.round(clock.now());

  function store(userId: string, count: number): void {
    // The count under no device's name may be this device's, from before its app was upgraded.
    db.run(
      `DELETE FROM unsentCounts WHERE userId = ? AND (deviceId IN (?, '') OR reportedAt < ?)`,
      userId,
      deviceId,
      now - FORGOTTEN_AFTER_MS,
    );
    db.run('INSERT INTO unsentCounts VALUES (?, ?, ?, ?)', userId, deviceId, count, now);
    db.run(
      'UPDATE users SET unsent = (SELECT sum(unsent) FROM unsentCounts WHERE userId = ?1) WHERE id = ?1',
      userId,
    );
  }

  return db.write(() => {
    const known = others.filter(({ userId }) => db.count('users WHERE id = ?', userId) > 0);
    for (const other of known) store(other.userId, other.unsent);
    store(reporter.id, unsent);
    const isRemoved = (id: string): boolean =>
      db.count('users WHERE id = ? AND passwordHash IS NULL', id) > 0;
    return { removedUserIds: known.map(({ userId }) => userId).filter(isRemoved) };
  });
}
