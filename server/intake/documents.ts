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
import { requireLicense, type User } from '../accounts/users';
import type { CoreParts } from '../coreParts';
import { digest } from '../utils/digest';
import { messageOf, Refusal } from '../errors';
import type { JournalEntry, StoredPage } from '../store/journal';
import { refOfFile } from '../store/pageFiles';
import { admit, invalidFields } from './admission';
import { describePages } from './describePages';
import { documentIdFor, isDocumentId } from './documentIds';
import { storeDocument } from './documentRows';
import { listLabelsOf } from './listLabels';
import type { Pages } from './pages';
import { pageTextsOf } from './recognizedWords';
import type { DocumentRecord } from './record';
import type { Setups } from './setups';
import type { UnclaimedPages } from './unclaimedPages';
import type { Uploads } from './uploads';

const requestIdSchema = z.pick(submissionSchema, { clientRequestId: true });

interface Found {
  sequence: number;
  record: DocumentRecord;
  reply: DocumentReply;
  contentHash: string;
}

function contentHashOf({ serverTypeId, fieldValues, uploadedRefs, refund }: Submission): string {
  const filled = Object.entries(fieldValues).filter(([, value]) => value !== '');
  filled.sort(([a], [b]) => (a < b ? -1 : 1));
  return digest(serverTypeId, filled, uploadedRefs, ...(refund ? ['refund'] : []));
}

function malformed(error: z.core.$ZodError): Refusal {
  const faults = error.issues
    .slice(0, 5)
    .map(({ path, message }) => `${path.join('.').slice(0, 100) || 'body'}: ${message}`);
  return new Refusal('bad_request', faults.join('; '));
}

function replyOf(record: DocumentRecord, files: string[]): DocumentReply {
  const { serverDocId, receivedAt, fieldValues, pageCount, corrects, refund } = record;
  const reply = { serverDocId, receivedAt, fieldValues, pageCount, ...(refund && { refund }) };
  return { ...reply, uploadedRefs: files.map(refOfFile), ...(corrects && { corrects }) };
}

/** Whether the document will wait for its user, who may never send it again. */
function needsUser(error: unknown): boolean {
  return error instanceof Refusal && ['invalid_fields', 'kind_disabled'].includes(error.reason);
}

export class Documents {
  private readonly listeners: ((record: DocumentRecord) => void)[] = [];
  private readonly startedAt: number;

  constructor(
    private readonly parts: CoreParts,
    private readonly intake: {
      setups: Setups;
      pages: Pages;
      unclaimed: UnclaimedPages;
      uploads: Uploads;
    },
  ) {
    this.startedAt = parts.clock.now();
  }

  /** Takes the body unchecked, because a repeat is answered whatever else it holds. */
  async create(user: User, body: unknown): Promise<DocumentReply> {
    const requestId = requestIdSchema.safeParse(body).data?.clientRequestId;
    const parsed = submissionSchema.safeParse(body);
    const refs = parsed.data?.uploadedRefs ?? [];
    const damagedRefs = await this.intake.pages.damagedAmong(user, refs);

    const outcome = await this.parts.db
      .write(() => {
        const first = requestId && this.find(user, requestId);
        if (first) return { first };
        if (requestId && this.isCancelled(user, requestId)) {
          throw new Refusal('request_cancelled', refusals.cancelled);
        }
        requireLicense(user);
        if (!parsed.success) throw malformed(parsed.error);
        return { entry: this.insert(user, parsed.data, damagedRefs) };
      })
      .catch(async (error: unknown) => {
        if (needsUser(error)) await this.intake.unclaimed.release(user, refs);
        throw error;
      });

    if (!outcome.first) return this.acknowledge(outcome.entry);
    const { sequence, record, reply, contentHash } = outcome.first;
    // A crash that kept the reply from the phone may have kept the line from the journal too.
    if (Date.parse(record.receivedAt) < this.startedAt) {
      const pages = reply.uploadedRefs.flatMap((ref) => this.intake.pages.find(user, ref) ?? []);
      const texts = pageTextsOf(this.parts.db, sequence);
      const pageTexts = texts.length > 0 ? texts : undefined;
      await this.addToJournal({ record, contentHash, pages, pageTexts });
    }
    const same = parsed.success && contentHashOf(parsed.data) === contentHash;
    return same ? reply : { ...reply, contentDiffers: true };
  }

  /** Either the request has made its document already, or it never will. */
  async cancel(user: User, requestId: string, pageIds: string[] = []): Promise<CancelReply> {
    const { db } = this.parts;
    const document = await db.write(() => {
      const found = this.find(user, requestId);
      const sql = 'INSERT OR IGNORE INTO cancellations VALUES (?, ?)';
      if (!found) db.run(sql, user.id, requestId.toLowerCase());
      return found?.reply;
    });
    await this.intake.uploads.remove(user, pageIds);
    return { clientRequestId: requestId, ...(document && { document }) };
  }

  byRequest(user: User, requestId: string): DocumentReply {
    const found = this.find(user, requestId);
    if (!found) throw new Refusal('not_found', 'No document of yours has that request id.');
    return found.reply;
  }

  async statusOf(user: User, requestIds: string[]): Promise<StatusReply> {
    const documents: RequestStatus[] = [];
    for (const requestId of requestIds) documents.push(await this.statusOfOne(user, requestId));
    return { documents };
  }

  onCreated(listener: (record: DocumentRecord) => void): void {
    this.listeners.push(listener);
  }

  private async statusOfOne(user: User, clientRequestId: string): Promise<RequestStatus> {
    const document = this.find(user, clientRequestId)?.reply;
    if (!document) {
      const state = this.isCancelled(user, clientRequestId) ? 'cancelled' : 'missing';
      return { clientRequestId, state };
    }
    const damagedRefs = await this.intake.pages.damagedAmong(user, document.uploadedRefs);
    return damagedRefs.length > 0
      ? { clientRequestId, state: 'damaged', document, damagedRefs }
      : { clientRequestId, state: 'stored', document };
  }

  private find(user: User, requestId: string): Found | undefined {
    type Row = { sequence: number; record: string; pageFiles: string; contentHash: string };
    const row = this.parts.db.get<Row>(
      'SELECT sequence, record, pageFiles, contentHash FROM documents WHERE userId = ? AND requestId = ?',
      user.id,
      requestId.toLowerCase(),
    );
    if (!row) return undefined;
    const record = JSON.parse(row.record) as DocumentRecord;
    const reply = replyOf(record, JSON.parse(row.pageFiles) as string[]);
    return { sequence: row.sequence, record, reply, contentHash: row.contentHash };
  }

  private isCancelled(user: User, requestId: string): boolean {
    const source = 'cancellations WHERE userId = ? AND requestId = ?';
    return this.parts.db.count(source, user.id, requestId.toLowerCase()) > 0;
  }

  /** An id that the server does not know may be that of a document that a restore has lost. */
  private mayCorrect(user: User, id: string): boolean {
    const source = 'documents WHERE id = ? AND userId <> ?';
    return isDocumentId(id) && this.parts.db.count(source, id, user.id) === 0;
  }

  private pagesOf(user: User, refs: string[], damagedRefs: string[]): StoredPage[] {
    const pages = refs.map((ref) => this.intake.pages.find(user, ref));
    const unknown = refs.filter((ref, at) => !pages[at] || damagedRefs.includes(ref));
    if (unknown.length > 0) {
      throw new Refusal('unknown_refs', 'Upload these pages again.', { refs: unknown });
    }
    return pages.filter((page) => page !== undefined);
  }

  private insert(user: User, submission: Submission, damagedRefs: string[]): JournalEntry {
    const { db, clock, settings } = this.parts;
    const { capturedAt, corrects, suggestedKeys } = submission;
    const { type, values } = admit(user, submission, {
      captured: this.intake.setups.docTypesAt(submission.setupVersion),
      current: settings.current.docTypes,
    });
    if (corrects && !this.mayCorrect(user, corrects)) {
      throw invalidFields({ corrects: refusals.unknownOriginal });
    }
    const pages = this.pagesOf(user, submission.uploadedRefs, damagedRefs);
    const files = pages.map(({ file }) => file);
    const { pageCount, marks, pageTexts } = describePages(submission, type.kind, files);
    const listLabels = listLabelsOf(type.fields, values, settings.current.lists);
    const suggestible = new Set([...Object.keys(values), ...(submission.refund ? ['refund'] : [])]);

    const receivedAt = new Date(clock.now()).toISOString();
    const record: DocumentRecord = {
      serverDocId: documentIdFor(db, user, submission, receivedAt),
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
    };
    const entry = { record, contentHash: contentHashOf(submission), pages, pageTexts };
    storeDocument(db, entry);
    return entry;
  }

  /** The database has the document, so a failure here must not refuse it. */
  private async addToJournal(entry: JournalEntry): Promise<void> {
    const { pageFiles, log } = this.parts;
    const { serverDocId } = entry.record;
    await pageFiles.journal.append(entry).catch((error: unknown) => {
      log('warn', `The journal lacks a document for now: ${messageOf(error)}`, { serverDocId });
    });
  }

  private async acknowledge(entry: JournalEntry): Promise<DocumentReply> {
    const { record, pages } = entry;
    const { serverDocId, kind, pageCount, username: user } = record;
    await this.addToJournal(entry);
    this.parts.log('info', 'Received', { serverDocId, kind, pageCount, user });
    this.listeners.forEach((listener) => listener(record));
    return replyOf(
      record,
      pages.map(({ file }) => file),
    );
  }
}
