import { EventEmitter } from 'node:events';
import * as z from 'zod/mini';
import {
  submissionSchema,
  type CancelReply,
  type DocumentReply,
  type RequestStatus,
  type StatusReply,
  type Submission,
} from '../../src/common/api/protocol';
import { refusals } from '../../src/common/strings/refusals';
import { requireLicense, type User } from '../accounts/user';
import type { ServerContext } from '../context';
import { digest } from '../utils/digest';
import { Refusal } from '../errors';
import type { JournalWriter } from '../store/journalWriter';
import type { JournalEntry } from '../store/journal';
import { refOfFile } from '../store/pageFiles';
import { DAY_MS } from '../utils/time';
import { admit, invalidFields } from './admission';
import { describePages } from './describePages';
import { chooseDocumentId, isDocumentId } from './documentIds';
import { loadJournalEntry, storeDocument } from '../store/documentRows';
import { addKeptPages, type PageSet } from './keptPages';
import { findListLabels } from './listLabels';
import type { Pages } from './pages';
import {
  parseDocumentRow,
  type DocumentRecord,
  type DocumentRow,
  type StoredDocument,
} from '../store/record';
import type { Setups } from './setups';
import type { UnclaimedPages } from './unclaimedPages';
import type { Uploads } from './uploads';

/** A cancellation stops a call that is still on its way, which takes half an hour at most. */
const CANCELLATION_MS = 90 * DAY_MS;

const requestIdSchema = z.pick(submissionSchema, { clientRequestId: true });

const wholeSubmissionSchema = submissionSchema.check(
  z.refine(({ uploadedRefs, keptPages }) => uploadedRefs.length > 0 || keptPages !== undefined, {
    path: ['uploadedRefs'],
    message: 'A document needs a page',
  }),
);

type DocumentWithHash = StoredDocument & { contentHash: string };

function hashContent(submission: Submission): string {
  const { serverTypeId, fieldValues, uploadedRefs, refund, keptPages } = submission;
  const filled = Object.entries(fieldValues).filter(([, value]) => value !== '');
  filled.sort(([a], [b]) => (a < b ? -1 : 1));
  const further = [refund && 'refund', keptPages].filter(Boolean);
  return digest(serverTypeId, filled, uploadedRefs, ...further);
}

function describeMalformedBody(error: z.core.$ZodError): Refusal {
  const faults = error.issues
    .slice(0, 5)
    .map(({ path, message }) => `${path.join('.').slice(0, 100) || 'body'}: ${message}`);
  return new Refusal('bad_request', faults.join('; '));
}

/** Whether the document will wait for its user, who may never send it again. */
function needsUser(error: unknown): boolean {
  return error instanceof Refusal && ['invalid_fields', 'kind_disabled'].includes(error.reason);
}

export class Documents {
  readonly events = new EventEmitter<{ created: [DocumentRecord] }>();

  constructor(
    private readonly context: ServerContext,
    private readonly intake: {
      setups: Setups;
      pages: Pages;
      unclaimed: UnclaimedPages;
      uploads: Uploads;
      journalWriter: JournalWriter;
    },
  ) {}

  /** Takes the body unchecked, because a repeat is answered whatever else it holds. */
  async create(user: User, body: unknown): Promise<DocumentReply> {
    const requestId = requestIdSchema.safeParse(body).data?.clientRequestId;
    const parsed = wholeSubmissionSchema.safeParse(body);
    const refs = parsed.data?.uploadedRefs ?? [];
    const original = parsed.data?.keptPages && this.loadOriginal(user, parsed.data);
    const originalRefs = original?.pages.map(({ ref }) => ref) ?? [];
    const damagedRefs = await this.intake.pages.findDamagedRefs(user, [...refs, ...originalRefs]);

    const { found, isNew } = await this.context.db
      .write(() => {
        const first = requestId && this.find(user, requestId);
        if (first) return { found: first, isNew: false };
        if (requestId && this.isCancelled(user, requestId)) {
          throw new Refusal('request_cancelled', refusals.request_cancelled);
        }
        requireLicense(user);
        if (!parsed.success) throw describeMalformedBody(parsed.error);
        return { found: this.insert(user, parsed.data, damagedRefs), isNew: true };
      })
      .catch(async (error: unknown) => {
        if (needsUser(error)) await this.intake.unclaimed.release(user, refs);
        throw error;
      });

    if (isNew) this.announce(found.record);
    const reply = await this.acknowledge(found);
    const same = parsed.success && hashContent(parsed.data) === found.contentHash;
    return same ? reply : { ...reply, contentDiffers: true };
  }

  /** Either the request has made its document already, or it never will. */
  async cancel(user: User, requestId: string, pageIds: string[] = []): Promise<CancelReply> {
    const { db, clock } = this.context;
    const found = await db.write(() => {
      const arrived = this.find(user, requestId);
      const sql = 'INSERT OR REPLACE INTO cancellations VALUES (?, ?, ?)';
      if (!arrived) db.run(sql, user.id, requestId.toLowerCase(), Math.round(clock.now()));
      return arrived;
    });
    await this.intake.uploads.remove(user, pageIds);
    const document = found && (await this.acknowledge(found));
    return { clientRequestId: requestId, ...(document && { document }) };
  }

  /** Deletes old cancellations. Documents are kept for good. */
  async removeExpired(): Promise<void> {
    const { db, clock } = this.context;
    const sql = 'DELETE FROM cancellations WHERE cancelledAt <= ?';
    await db.commit(sql, clock.now() - CANCELLATION_MS);
  }

  async byRequest(user: User, requestId: string): Promise<DocumentReply> {
    const found = this.find(user, requestId);
    if (!found) throw new Refusal('not_found', 'No document of yours has that request id.');
    return this.acknowledge(found);
  }

  async readStatus(user: User, requestIds: string[]): Promise<StatusReply> {
    const documents: RequestStatus[] = [];
    for (const requestId of requestIds) documents.push(await this.statusOfOne(user, requestId));
    return { documents };
  }

  private async statusOfOne(user: User, clientRequestId: string): Promise<RequestStatus> {
    const found = this.find(user, clientRequestId);
    if (!found) {
      const state = this.isCancelled(user, clientRequestId) ? 'cancelled' : 'missing';
      return { clientRequestId, state };
    }
    const document = await this.acknowledge(found);
    const damagedRefs = await this.intake.pages.findDamagedRefs(user, document.uploadedRefs);
    return damagedRefs.length > 0
      ? { clientRequestId, state: 'damaged', document, damagedRefs }
      : { clientRequestId, state: 'stored', document };
  }

  private find(user: User, requestId: string): DocumentWithHash | undefined {
    const row = this.context.db.get<DocumentRow<DocumentWithHash>>(
      'SELECT sequence, record, pageFiles, contentHash FROM documents WHERE userId = ? AND requestId = ?',
      user.id,
      requestId.toLowerCase(),
    );
    return row && parseDocumentRow(row);
  }

  private isCancelled(user: User, requestId: string): boolean {
    const source = 'cancellations WHERE userId = ? AND requestId = ?';
    return this.context.db.count(source, user.id, requestId.toLowerCase()) > 0;
  }

  /** An id that the server does not know may be that of a document that a restore has lost. */
  private mayCorrect(user: User, id: string): boolean {
    const source = 'documents WHERE id = ? AND userId <> ?';
    return isDocumentId(id) && this.context.db.count(source, id, user.id) === 0;
  }

  private chooseOriginalId({ corrects, correctsIfLost }: Submission): string | undefined {
    const isLost = corrects && this.context.db.count('documents WHERE id = ?', corrects) === 0;
    return (isLost && correctsIfLost) || corrects;
  }

  private loadOriginal(user: User, submission: Submission): JournalEntry | undefined {
    const { db } = this.context;
    const sql = 'SELECT sequence FROM documents WHERE id = ? AND userId = ?';
    const sequence = db.value<number>(sql, this.chooseOriginalId(submission) ?? '', user.id);
    return sequence === undefined ? undefined : loadJournalEntry(db, sequence);
  }

  private gatherPages(user: User, submission: Submission, damagedRefs: string[]): PageSet {
    const { uploadedRefs: refs, keptPages, ...facts } = submission;
    const pages = refs.map((ref) => this.intake.pages.find(user, ref));
    const unknown = refs.filter((ref, at) => !pages[at] || damagedRefs.includes(ref));
    if (unknown.length > 0) {
      throw new Refusal('unknown_refs', 'Upload these pages again.', { refs: unknown });
    }
    const uploaded = { ...facts, pages: pages.filter((page) => page !== undefined) };
    if (!keptPages) return uploaded;
    const isWhole = (ref: string): boolean =>
      !damagedRefs.includes(ref) && this.intake.pages.find(user, ref) !== undefined;
    const original = this.loadOriginal(user, submission);
    return addKeptPages(this.context.db, uploaded, original, keptPages, isWhole);
  }

  private insert(user: User, submission: Submission, damagedRefs: string[]): DocumentWithHash {
    const { db, clock, settings } = this.context;
    const { capturedAt, suggestedKeys, answers } = submission;
    const corrects = this.chooseOriginalId(submission);
    const { type, values } = admit(user, submission, {
      captured: this.intake.setups.docTypesAt(submission.setupVersion),
      current: settings.current.docTypes,
    });
    if (corrects && !this.mayCorrect(user, corrects)) {
      throw invalidFields({ corrects: { code: 'unknownOriginal' } });
    }
    const { pages, keptPages, ...facts } = this.gatherPages(user, submission, damagedRefs);
    const files = pages.map(({ file }) => file);
    const { pageCount, marks, pageTexts } = describePages(facts, type.kind, files);
    const listLabels = findListLabels(type.fields, values, settings.current.lists);
    const suggestible = new Set([...Object.keys(values), ...(submission.refund ? ['refund'] : [])]);

    const receivedAt = new Date(clock.now()).toISOString();
    const record: DocumentRecord = {
      serverDocId: chooseDocumentId(db, user, submission, receivedAt),
      clientRequestId: submission.clientRequestId.toLowerCase(),
      kind: type.kind,
      serverTypeId: type.serverTypeId,
      routeQueueId: type.routeQueueId,
      userId: user.id,
      username: user.username,
      displayName: user.displayName,
      capturedAt: capturedAt ? new Date(capturedAt).toISOString() : null,
      receivedAt,
      pageCount,
      corrects: corrects ?? null,
      suggestedKeys: [...suggestible].filter((key) => suggestedKeys?.includes(key)),
      fieldValues: values,
      ...marks,
      ...(submission.refund && { refund: true }),
      ...(listLabels && { listLabels }),
      ...(keptPages && { keptPages }),
      ...(answers && { answers }),
    };
    const contentHash = hashContent(submission);
    const sequence = storeDocument(db, { record, contentHash, pages, pageTexts });
    return { sequence, record, contentHash, pageFiles: files };
  }

  private announce(record: DocumentRecord): void {
    const { serverDocId, kind, pageCount, username: user } = record;
    this.context.log('info', 'Received', { serverDocId, kind, pageCount, user });
    this.events.emit('created', record);
  }

  /** A phone hears of a document only once that would survive the loss of the database. */
  private async acknowledge({
    sequence,
    record,
    pageFiles,
  }: DocumentWithHash): Promise<DocumentReply> {
    await this.intake.journalWriter.catchUpTo(sequence);
    const { serverDocId, receivedAt, fieldValues, pageCount, corrects, refund } = record;
    const reply = { serverDocId, receivedAt, fieldValues, pageCount, ...(refund && { refund }) };
    const uploaded = pageFiles.filter((_, at) => !record.keptPages?.includes(at + 1));
    return { ...reply, uploadedRefs: uploaded.map(refOfFile), ...(corrects && { corrects }) };
  }
}
