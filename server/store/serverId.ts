import type { Database } from './database';

/** Made with the database, so it outlives moves and restores. */
export function readServerId(db: Database): string {
  const id = db.value<string>('SELECT id FROM server');
  if (!id) throw new Error('The database has lost its server id');
  return id;
}
