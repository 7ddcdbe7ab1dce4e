import type { Database } from '../../store/database';

let { timeZone } = Intl.DateTimeFormat().resolvedOptions();

export function getTimeZone(): string {
  return timeZone;
}

/**
 * Gives a command the time zone in which the server has made the catalog. In two zones, each would
 * keep starting the other's catalog anew, and a batch's days would depend on who made it.
 */
export function adoptCatalogTimeZone(db: Database): void {
  const [, stored] = db.value<string>('SELECT settings FROM catalogProgress')?.split(' ') ?? [];
  if (stored && stored !== String(timeZone)) process.env.TZ = timeZone = stored;
}
