import { setImmediate as nextTurn } from 'node:timers/promises';
import type { DocTypeDef } from '../../../src/common/model/docTypes';
import type { StoredDocument } from '../../delivery/documentPdf';
import { plainRecord } from '../../delivery/indexFile';
import type { DocumentRecord } from '../../intake/record';
import type { Database } from '../../store/database';
import { BlockSearch } from './blockSearch';
import type { Filters } from './conditions';
import { indexNext, UNINDEXED } from './indexing';
import { Search } from './search';

/** Small enough that uploads wait only milliseconds for a batch. */
const INDEXED_AT_ONCE = 50;
const MAX_DUPLICATES_SHOWN = 10;

export interface ListedDocument extends StoredDocument {
  replaced: boolean;
  duplicate: boolean;
  undelivered: boolean;
  retakeAsked: boolean;
  pagesRemoved: boolean;
}

type Mark = Exclude<keyof ListedDocument, keyof StoredDocument>;
type Row = { sequence: number; record: string; pageFiles: string } & Record<Mark, number>;

const LISTED = `SELECT sequence, record, pageFiles, replaced, duplicate,
    sequence IN (SELECT sequence FROM deliveries) AS undelivered,
    sequence IN (SELECT sequence FROM retakes) AS retakeAsked,
    sequence IN (SELECT sequence FROM removedPages) AS pagesRemoved
  FROM catalog JOIN documents USING (sequence)`;

function listedOf(row: Row): ListedDocument {
  return {
    sequence: row.sequence,
    record: plainRecord(JSON.parse(row.record) as DocumentRecord),
    pageFiles: JSON.parse(row.pageFiles) as string[],
    replaced: !!row.replaced,
    duplicate: !!row.duplicate,
    undelivered: !!row.undelivered,
    retakeAsked: !!row.retakeAsked,
    pagesRemoved: !!row.pagesRemoved,
  };
}

/**
 * Finds documents. It follows the stored documents in order and is no part of storing them, so it
 * costs a phone no time, and takes in alike what a migration or a recovery brings.
 */
export class Catalog {
  private readonly blockSearch: BlockSearch;

  constructor(
    private readonly db: Database,
    private readonly docTypes: () => DocTypeDef[],
  ) {
    this.blockSearch = new BlockSearch(db);
  }

  /** Takes in new documents until there are none or the time is up. */
  async catchUp(withinMs = Infinity): Promise<void> {
    const deadline = performance.now() + withinMs;
    while (this.behindBy() > 0 && performance.now() < deadline) {
      this.db.transaction(() => indexNext(this.db, this.docTypes(), INDEXED_AT_ONCE));
      if (this.behindBy() > 0) await nextTurn();
    }
  }

  /** How many documents cannot be found yet. */
  behindBy(): number {
    const sql = `SELECT (SELECT max(sequence) FROM documents) - sequence + 1 AS count
      FROM ${UNINDEXED} ORDER BY sequence LIMIT 1`;
    return this.db.get<{ count: number }>(sql)?.count ?? 0;
  }

  search(filters: Filters): Search {
    return new Search(this.db, this.blockSearch, filters);
  }

  /** Oldest first, a batch at a time. */
  async *matching(filters: Filters): AsyncIterable<ListedDocument[]> {
    for await (const batch of this.search(filters).batches()) yield this.at(batch);
  }

  /** Oldest first. */
  at(sequences: number[]): ListedDocument[] {
    return this.listed('sequence IN (SELECT value FROM json_each(?))', JSON.stringify(sequences));
  }

  withId(id: string): ListedDocument | undefined {
    return this.listed('id = ?', id)[0];
  }

  /** The original and all of its corrections, oldest first. Empty if there is no correction. */
  versionsOf({ sequence }: ListedDocument): ListedDocument[] {
    return this.listed('family = (SELECT family FROM catalog WHERE sequence = ?)', sequence);
  }

  duplicatesOf({ sequence }: ListedDocument): ListedDocument[] {
    const same = `SELECT sequence FROM catalog WHERE sequence <> ?1
      AND duplicateKey = (SELECT duplicateKey FROM catalog WHERE sequence = ?1)`;
    return this.listed(`sequence IN (${same} LIMIT ${MAX_DUPLICATES_SHOWN})`, sequence);
  }

  private listed(where: string, value: string | number): ListedDocument[] {
    return this.db.all<Row>(`${LISTED} WHERE ${where} ORDER BY sequence`, value).map(listedOf);
  }
}
