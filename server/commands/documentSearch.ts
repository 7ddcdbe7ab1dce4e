import { pipeline } from 'node:stream/promises';
import { readConfig } from '../config/configFile';
import { settingsOf } from '../config/settings';
import type { DataFolder } from '../store/dataFolder';
import { deliveryBatches, type Delivery, type DocumentFilter } from '../delivery/deliveries';
import { AdminError, codeOf } from '../errors';
import { Catalog } from '../office/catalog/catalog';
import type { Filters } from '../office/catalog/search';
import { searchWithoutWriting } from '../office/catalog/searchWithoutWriting';
import { csvOf } from '../office/export/csv';
import type { Database } from '../store/database';
import type { DocTypeDef } from '../../src/common/model/docTypes';

const BATCH = 1000;

export type DocumentStatus = Pick<Delivery, 'record' | 'state' | 'problem'>;

export async function docTypesIn(data: DataFolder): Promise<DocTypeDef[]> {
  return settingsOf((await readConfig(data.config)).config).docTypes;
}

/** The documents that the office's search finds, oldest first, a batch at a time. */
export async function searchDocuments(
  db: Database,
  docTypes: DocTypeDef[],
  { search: text, since, username, undelivered, limit = Infinity }: DocumentFilter & Filters,
): Promise<Iterable<DocumentStatus[]>> {
  const user = db.get<{ id: string }>('SELECT id FROM users WHERE username = ?', username ?? null);
  if (username && !user) return [];
  const look = undelivered ? 'undelivered' : undefined;
  const filters = { search: text, person: user?.id, since, look } as const;
  const sequences = (await searchWithoutWriting(db.file, docTypes, filters)).slice(-limit);
  const catalog = new Catalog(db, () => docTypes);

  const problems = new Map<number, string | null>();
  for (const entries of deliveryBatches(db, { undelivered: true })) {
    for (const { sequence, problem } of entries) problems.set(sequence, problem);
  }
  return (function* (): Iterable<DocumentStatus[]> {
    for (let at = 0; at < sequences.length; at += BATCH) {
      yield catalog.at(sequences.slice(at, at + BATCH)).map(({ sequence, record }) => ({
        record,
        state: problems.has(sequence) ? 'waiting' : 'delivered',
        problem: problems.get(sequence) ?? null,
      }));
    }
  })();
}

export async function printCsv(
  db: Database,
  docTypes: DocTypeDef[],
  { from, to }: Pick<Filters, 'from' | 'to'>,
): Promise<void> {
  if (from && to && from > to) throw new AdminError('--from is later than --to.');
  const sequences = await searchWithoutWriting(db.file, docTypes, { from, to });
  const csv = csvOf(new Catalog(db, () => docTypes).readInBatches(sequences, BATCH), docTypes);
  await pipeline(csv, process.stdout, { end: false }).catch((error: unknown) => {
    // The reader of a pipe may leave early, as `head` does.
    if (codeOf(error) !== 'EPIPE') throw error;
  });
}
