import type { DocTypeDef } from '../../../src/common/model/docTypes';
import {
  parseDocumentRow,
  cleanRecord,
  type DocumentRow,
  type StoredDocument,
} from '../../store/record';
import type { Database } from '../../store/database';
import { isDiskFull } from '../../store/durable';
import { Refusal } from '../../errors';
import { SELECT_TWINS } from './duplicates';
import { FLAGS, type Flag } from './flags';
import { countUnindexed, indexNext } from './indexing';
import type { Reader } from './reader';
import { Search, type Filters } from './search';
import { searchWithoutWriting } from './searchWithoutWriting';
import { IS_TICKET } from './tickets';

/** So many rows of an export take a millisecond or two. */
const READ_AT_ONCE = 25;
const RECENT_WITHIN_MS = 1000;
const MOST_RECENT = 1000;
const MAX_DUPLICATES_SHOWN = 10;
const MAX_TICKETS_SHOWN = 100;

export interface ListedDocument extends StoredDocument {
  replaced: boolean;
  voided: boolean;
  /** Why it needs a look. */
  flags: Flag[];
  /** The suggested values that neither the sender, a clerk nor a statement has confirmed. */
  unconfirmedKeys: string[];
  undelivered: boolean;
  retakeAsked: boolean;
  pagesRemoved: boolean;
}

type ListedRow = DocumentRow<Omit<ListedDocument, 'flags' | 'unconfirmedKeys'>> &
  Record<Flag, number> & { unconfirmedKeys: string | null };

const LISTED = `SELECT sequence, record, pageFiles, replaced, voided, ${FLAGS.join()}, unconfirmedKeys,
    sequence IN (SELECT sequence FROM deliveries) AS undelivered,
    sequence IN (SELECT sequence FROM retakes) AS retakeAsked,
    sequence IN (SELECT sequence FROM removedPages) AS pagesRemoved
  FROM documents LEFT JOIN catalog USING (sequence)`;

function parseListedRow(row: ListedRow): ListedDocument {
  const { sequence, record, pageFiles } = parseDocumentRow(row);
  return {
    sequence,
    record: cleanRecord(record),
    pageFiles,
    replaced: !!row.replaced,
    voided: !!row.voided,
    flags: FLAGS.filter((flag) => row[flag]),
    unconfirmedKeys: row.unconfirmedKeys ? JSON.parse(row.unconfirmedKeys) : record.suggestedKeys,
    undelivered: !!row.undelivered,
    retakeAsked: !!row.retakeAsked,
    pagesRemoved: !!row.pagesRemoved,
  };
}

/**
 * Finds documents. It follows the stored documents in order and is no part of storing them, so it
 * takes in alike what a phone, a migration or a recovery brings. Searches run on `reader`, and
 * long jobs wait for `pause` between their steps.
 */
export class Catalog {
  constructor(
    private readonly db: Database,
    private readonly docTypes: () => DocTypeDef[],
    private readonly reader: Reader = db,
    private readonly pause: () => Promise<void> = () => Promise.resolve(),
  ) {}

  /** Takes in new documents until there are none, the time is up or the disk is full. */
  async catchUp(withinMs = Infinity): Promise<void> {
    const deadline = performance.now() + withinMs;
    try {
      while (this.behindBy() > 0 && performance.now() < deadline) {
        this.db.transaction(() => indexNext(this.db, this.docTypes()));
        if (this.behindBy() > 0) await this.pause();
      }
    } catch (error) {
      if (!isDiskFull(error)) throw error;
    }
  }

  /** Takes in what has just arrived. A long backlog is left to the background. */
  async takeInRecent(): Promise<void> {
    if (!this.isRebuilding()) await this.catchUp(RECENT_WITHIN_MS);
  }

  /** For a write that must not miss a correction which has just arrived. */
  catchUpWithinWrite(): void {
    if (this.isRebuilding()) {
      throw new Refusal('busy', 'The list of documents is being rebuilt. Try again in a minute.');
    }
    while (this.behindBy() > 0) indexNext(this.db, this.docTypes());
  }

  isRebuilding(): boolean {
    return this.behindBy() > MOST_RECENT;
  }

  behindBy(): number {
    return countUnindexed(this.db, this.docTypes());
  }

  /** Among the documents that have been taken in. */
  search(filters: Filters): Search {
    return new Search(this.reader, filters);
  }

  /** The ids on either side of a document in the filters' order, even if it no longer passes them. */
  async findNeighbours(
    { sequence }: ListedDocument,
    filters: Filters,
  ): Promise<{ previous?: string; next?: string }> {
    const search = this.search(filters);
    const findId = async (side: 'previous' | 'next'): Promise<string | undefined> =>
      this.read(await search.list(side, sequence, 1))[0]?.record.serverDocId;
    return { previous: await findId('previous'), next: await findId('next') };
  }

  /** Every match, oldest first, since a file cannot say that it lacks documents. */
  async findForExport(filters: Filters): Promise<number[]> {
    await this.catchUp();
    if (this.behindBy() === 0) return this.search(filters).all();
    return searchWithoutWriting(this.db.file, this.docTypes(), filters);
  }

  /** In the order given. */
  async *readInGroups(sequences: number[], size = READ_AT_ONCE): AsyncIterable<ListedDocument[]> {
    for (let at = 0; at < sequences.length; at += size) {
      if (at > 0) await this.pause();
      const wanted = sequences.slice(at, at + size);
      const found = new Map(this.read(wanted).map((document) => [document.sequence, document]));
      yield wanted.flatMap((sequence) => found.get(sequence) ?? []);
    }
  }

  /** Oldest first. */
  read(sequences: number[]): ListedDocument[] {
    return this.select('sequence IN (SELECT value FROM json_each(?))', JSON.stringify(sequences));
  }

  findById(id: string): ListedDocument | undefined {
    return this.select('id = ?', id)[0];
  }

  /** The original and all of its corrections, oldest first. Empty if there is no correction. */
  findVersions({ sequence }: ListedDocument): ListedDocument[] {
    return this.select('family = (SELECT family FROM catalog WHERE sequence = ?)', sequence);
  }

  findDuplicates({ sequence }: ListedDocument): ListedDocument[] {
    return this.select(`sequence IN (${SELECT_TWINS} LIMIT ${MAX_DUPLICATES_SHOWN})`, sequence);
  }

  /** The receiver tickets with an invoice's vendor and PO, oldest first. */
  findTickets({ sequence }: ListedDocument): ListedDocument[] {
    const tickets = `SELECT ticket.sequence FROM catalog, catalog AS ticket
      WHERE catalog.sequence = ? AND catalog.kind = 'ap_invoice' AND ${IS_TICKET}`;
    return this.select(`sequence IN (${tickets} LIMIT ${MAX_TICKETS_SHOWN})`, sequence);
  }

  private select(where: string, value: string | number): ListedDocument[] {
    const sql = `${LISTED} WHERE ${where} ORDER BY sequence`;
    return this.db.all<ListedRow>(sql, value).map(parseListedRow);
  }
}
