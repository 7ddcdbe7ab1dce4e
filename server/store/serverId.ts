import type { Database } from './database';

/** Made with the database, so it outlives moves and restores. */
export function serverIdOf(db: Database): string {
  const server = db.get<{ id: string }>('SELECT id FROM server');
  if (!server) throw new Error('The database has lost its server id');
  return server.id;
}
