import type { Database } from '../store/database';

/** Everyone, by a name that tells namesakes apart. Removed users too, since their documents stay. */
export function listPeople(db: Database): [id: string, name: string][] {
  const sql = 'SELECT id, displayName, username FROM users ORDER BY displayName COLLATE NOCASE';
  const users = db.all<{ id: string; displayName: string; username: string }>(sql);
  return users.map(({ id, displayName, username }, at) => {
    const hasNamesake = [users[at - 1], users[at + 1]].some((u) => u?.displayName === displayName);
    return [id, hasNamesake ? `${displayName} (${username.split(' ')[0]})` : displayName];
  });
}
