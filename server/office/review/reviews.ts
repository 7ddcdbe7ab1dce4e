import type { ServerContext } from '../../context';
import { Refusal } from '../../errors';
import type { Documents } from '../../intake/documents';
import { readLastSequence } from '../../store/documentRows';
import { warnOfLateJournal, type JournalWriter } from '../../store/journalWriter';
import type { Person } from '../../store/record';
import { digest } from '../../utils/digest';
import type { Catalog } from '../catalog/catalog';
import type { AddEvent, History } from '../history/history';
import { readFamily, type Family } from './family';
import { storeOfficeCorrection, validateEdit, type Edit } from './officeCorrection';
import { judgeStanding, type Standing } from './standing';

/** A phone or another clerk has changed the document since the clerk's page was made. */
export class StaleReview extends Error {
  constructor() {
    super('This document has been changed since you opened it.');
  }
}

export interface Review extends Family, Standing {
  /** Changes with each correction and void, so that a decision holds only for what the clerk saw. */
  revision: string;
}

/** What a clerk's page showed when they decided. */
export interface Seen {
  documentId: string;
  revision: string;
  clerk: Person;
}

function describeVersions({ versions, present }: Review): {
  documentId: string;
  otherIds: string[];
} {
  const others = versions.filter((version) => version !== present);
  return {
    documentId: present.record.serverDocId,
    otherIds: others.map(({ record }) => record.serverDocId),
  };
}

/** A clerk's decisions on a document. Each throws `StaleReview` rather than undo another's change. */
export class Reviews {
  constructor(
    private readonly context: ServerContext,
    private readonly parts: {
      catalog: Catalog;
      history: History;
      documents: Documents;
      journalWriter: JournalWriter;
    },
  ) {}

  /** By the id of any version. Nothing if the catalog has not taken that in. */
  read(documentId: string): Review | undefined {
    const family = readFamily(this.context.db, documentId);
    if (!family) return undefined;
    const standing = judgeStanding(family);
    const ids = family.versions.map(({ record }) => record.serverDocId);
    return { ...family, ...standing, revision: digest(ids, standing.voided?.id) };
  }

  /** The values are right. That also settles crossed changes, and leaves a void document void. */
  check(seen: Seen): Promise<void> {
    return this.decide(seen, (review, add) => this.addCheck(review, add));
  }

  /**
   * Stores a correction if the edit changes anything, and returns the present version's id. It is a
   * check as well, unless `partial` says that the clerk has looked at the edited values alone.
   */
  async edit(seen: Seen, edit: Edit, { partial = false } = {}): Promise<string> {
    const { catalog, documents, journalWriter } = this.parts;
    await journalWriter.catchUpTo(readLastSequence(this.context.db));
    const { version, isNew } = await this.decide(seen, (review, add) => {
      const { present, isConfirmed } = review;
      const fix = validateEdit(this.context, present.record, edit);
      if (fix.changedKeys.length === 0) {
        if (!partial) this.addCheck(review, add);
        return { version: present, isNew: false };
      }
      const suggestedKeys = present.record.suggestedKeys.filter(
        (key) => partial && !isConfirmed(key) && !fix.changedKeys.includes(key),
      );
      const stored = storeOfficeCorrection(this.context, present, fix, { ...seen, suggestedKeys });
      catalog.catchUpWithinWrite();
      const documentId = stored.record.serverDocId;
      if (!partial) this.addCheck(this.require(documentId), add);
      else if (review.checked) add({ type: 'check', documentId, otherIds: [] });
      return { version: stored, isNew: true };
    });
    if (isNew) documents.events.emit('created', version.record);
    await journalWriter.catchUpTo(version.sequence).catch(warnOfLateJournal(this.context.log));
    return version.record.serverDocId;
  }

  markNotDuplicate(seen: Seen): Promise<void> {
    return this.decide(seen, ({ present, notDuplicateAt }, add) => {
      if (!notDuplicateAt) add({ type: 'notDuplicate', documentId: present.record.serverDocId });
    });
  }

  /** Takes the document, with any later correction, out of every list, sum and export. */
  void(seen: Seen, reason: string): Promise<void> {
    return this.decide(seen, (review, add) => {
      if (!review.voided) add({ type: 'void', ...describeVersions(review), reason });
    });
  }

  unvoid(seen: Seen): Promise<void> {
    return this.decide(seen, ({ present, voided }, add) => {
      if (voided) add({ type: 'unvoid', documentId: present.record.serverDocId });
    });
  }

  private addCheck(review: Review, add: AddEvent): void {
    if (review.checked && review.crossed.length === 0) return;
    add({ type: 'check', ...describeVersions(review) });
  }

  private require(documentId: string): Review {
    const review = this.read(documentId);
    if (!review) throw new Refusal('not_found', 'There is no document with that id.');
    return review;
  }

  private async decide<Result>(
    { documentId, revision, clerk }: Seen,
    work: (review: Review, add: AddEvent) => Result,
  ): Promise<Result> {
    const { catalog, history } = this.parts;
    await catalog.takeInRecent();
    return history.record(clerk, (add) => {
      catalog.catchUpWithinWrite();
      const review = this.require(documentId);
      if (review.revision !== revision) throw new StaleReview();
      return work(review, add);
    });
  }
}
