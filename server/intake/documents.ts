import { randomBytes } from 'node:crypto';
import * as z from 'zod/mini';
import {
  submissionSchema,
  type DocumentReceipt,
  type Submission,
} from '../../src/common/api/protocol';
import { dayOf } from '../../src/common/capture/days';
import { requireLicence, type User } from '../accounts/users';
import type { CoreParts } from '../coreParts';
import { digest } from '../digest';
import { Refusal } from '../errors';
import { admit, invalidFields } from './admission';
import type { Pages } from './pages';
import type { DocumentRecord } from './record';
import type { Setups } from './setups';

/** Crockford's base 32, which has no letters that are misheard or misread as digits. */
const ID_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const requestIdSchema = z.pick(submissionSchema, { clientRequestId: true });

/** Random rather than counted, since a restored backup would wind a counter back. */
function newDocumentId(now: number): string {
  const letters = Array.from(randomBytes(10), (byte) => ID_ALPHABET[byte % ID_ALPHABET.length]);
  return `${dayOf(now).replaceAll('-', '')}-${letters.join('')}`;
}

function contentHashOf({ serverTypeId, fieldValues, uploadedRefs }: Submission): string {
  const filled = Object.entries(fieldValues).filter(([, value]) => value !== '');
  filled.sort(([a], [b]) => (a < b ? -1 : 1));
  return digest(serverTypeId, filled, uploadedRefs);
}

function malformed(error: z.core.$ZodError): Refusal {
  const faults = error.issues
    .slice(0, 5)
    .map(({ path, message }) => `${path.join('.').slice(0, 100) || 'body'}: ${message}`);
  return new Refusal('bad_request', faults.join('; '));
}

export class Documents {
  private readonly listeners: ((record: DocumentRecord) => void)[] = [];

  constructor(
    private readonly parts: CoreParts,
    private readonly setups: Setups,
    private readonly pages: Pages,
  ) {}

  /** Takes the body unchecked, because a repeat is answered whatever else it holds. */
  async create(user: User, body: unknown): Promise<DocumentReceipt> {
    const { db, log } = this.parts;
    const requestId = requestIdSchema.safeParse(body).data?.clientRequestId;
    const parsed = submissionSchema.safeParse(body);

    const outcome = await db.write(() => {
      const first = requestId && this.find(user, requestId);
      if (first) return { first };
      requireLicence(user);
      if (!parsed.success) throw malformed(parsed.error);
      return { record: this.insert(user, parsed.data) };
    });

    if (outcome.first) {
      const { id: serverDocId, contentHash } = outcome.first;
      const same = parsed.success && contentHashOf(parsed.data) === contentHash;
      return same ? { serverDocId } : { serverDocId, contentDiffers: true };
    }
    const { serverDocId, kind, pageCount } = outcome.record;
    log('info', 'Received', { serverDocId, kind, pageCount, user: user.username });
    this.listeners.forEach((listener) => listener(outcome.record));
    return { serverDocId };
  }

  byRequest(user: User, requestId: string): DocumentReceipt {
    const found = this.find(user, requestId);
    if (!found) throw new Refusal('not_found', 'No document of yours has that request id.');
    return { serverDocId: found.id };
  }

  onCreated(listener: (record: DocumentRecord) => void): void {
    this.listeners.push(listener);
  }

  private find(user: User, requestId: string): { id: string; contentHash: string } | undefined {
    const sql = 'SELECT id, contentHash FROM documents WHERE userId = ? AND requestId = ?';
    return this.parts.db.get(sql, user.id, requestId.toLowerCase());
  }

  private insert(user: User, submission: Submission): DocumentRecord {
    const { db, clock, settings } = this.parts;
    const { capturedAt, corrects, suggestedKeys } = submission;
    const { type, values } = admit(user, submission, {
      captured: this.setups.docTypesAt(submission.setupVersion),
      current: settings.current.docTypes,
    });
    if (corrects && db.count('documents WHERE id = ? AND userId = ?', corrects, user.id) === 0) {
      throw invalidFields({ corrects: 'No document of yours has that id' });
    }
    const pageFiles = this.pages.claim(user, submission.uploadedRefs);

    const now = clock.now();
    const record: DocumentRecord = {
      serverDocId: newDocumentId(now),
      clientRequestId: submission.clientRequestId.toLowerCase(),
      kind: type.kind,
      serverTypeId: type.serverTypeId,
      routeQueueId: type.routeQueueId,
      userId: user.id,
      username: user.username,
      displayName: user.displayName,
      capturedAt: capturedAt ? new Date(capturedAt).toISOString() : null,
      receivedAt: new Date(now).toISOString(),
      pageCount: pageFiles.length,
      corrects: corrects ?? null,
      suggestedKeys: Object.keys(values).filter((key) => suggestedKeys?.includes(key)),
      fieldValues: values,
    };
    db.run(
      `INSERT INTO documents (id, userId, requestId, contentHash, receivedAt, record, pageFiles)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      record.serverDocId,
      user.id,
      record.clientRequestId,
      contentHashOf(submission),
      now,
      JSON.stringify(record),
      JSON.stringify(pageFiles),
    );
    const sql = 'INSERT INTO deliveries (sequence, queueId) VALUES (last_insert_rowid(), ?)';
    db.run(sql, type.routeQueueId);
    return record;
  }
}
