import type { DocKind } from '../../../src/common/model/docTypes';
import { JOB_KEY } from '../../../src/common/model/kinds';
import type { Charge, Decline } from '../../../src/common/model/request';
import type { User } from '../../accounts/user';
import type { ServerContext } from '../../context';
import { findListLabels } from '../../intake/listLabels';
import type { Person, StoredDocument } from '../../store/record';
import { plainText } from '../../utils/plainText';
import type { Catalog } from '../catalog/catalog';
import type { AddEvent, History } from '../history/history';
import { readFamily } from '../review/family';
import { findAnsweredCharge } from './answers';
import { findObstacle, hasOnlyOldApp, type Obstacle } from './obstacles';
import {
  readChargeRequests,
  readFamilyRequests,
  readRequest,
  type ReceiptEntry,
  type RetakeEntry,
  type StoredRequest,
} from './readRequests';
import type { Subject } from './requestEvents';

export const MAX_NOTE_LENGTH = 500;
const ASKED_AT_ONCE = 100;

export type RetakeWish = Pick<RetakeEntry, 'note' | 'page'>;
export type WantedReceipt = Charge & { chargeId: string; userId: string };

function findSubject({ ask }: StoredRequest): Subject {
  return ask.type === 'askRetake' ? { documentId: ask.documentId } : { chargeId: ask.chargeId };
}

function withdrawIfOpen(add: AddEvent, request: StoredRequest | undefined): void {
  if (request?.state !== 'open') return;
  add({ type: 'withdrawRequest', requestId: request.id, ...findSubject(request) });
}

/** What the office asks for: a document's retake, or a charge's receipt. Each has one open at most. */
export class Requests {
  constructor(
    private readonly context: ServerContext,
    private readonly parts: { catalog: Catalog; history: History; pause: () => Promise<void> },
  ) {}

  /** Replaces an open request. Only one of several photos can be named. A removed user is not asked. */
  async askForRetake(document: StoredDocument, wish: RetakeWish, clerk: Person): Promise<void> {
    const { catalog, history } = this.parts;
    const { record, pageFiles } = document;
    if (this.findObstacle(record.userId, record.kind) === 'removed') return;
    const isOnePageOfMany = pageFiles.length > 1 && wish.page && pageFiles[wish.page - 1];
    const [note, page] = [wish.note, isOnePageOfMany ? wish.page : undefined];
    await history.record(clerk, (add) => {
      catalog.catchUpWithinWrite();
      const last = this.findForDocument(document);
      if (last?.state === 'open' && last.note === note && last.page === page) return;
      withdrawIfOpen(add, last);
      add({ type: 'askRetake', documentId: record.serverDocId, userId: record.userId, note, page });
    });
  }

  withdrawRetake(document: StoredDocument, clerk: Person): Promise<void> {
    return this.parts.history.record(clerk, (add) =>
      withdrawIfOpen(add, this.findForDocument(document)),
    );
  }

  /** The last request for any version. While the document is void, no phone is given it. */
  findForDocument({
    record,
  }: Pick<StoredDocument, 'record'>): (StoredRequest<RetakeEntry> & RetakeWish) | undefined {
    const { db } = this.context;
    const family = readFamily(db, record.serverDocId);
    const last = family && readFamilyRequests(db, family).at(-1);
    return last && { ...last, note: last.ask.note, page: last.ask.page };
  }

  countOpenRetakes(): number {
    return this.context.db.count('retakes');
  }

  /** Leaves out a charge whose holder is being asked already. */
  async askForReceipts(wanted: WantedReceipt[], clerk: Person | null): Promise<void> {
    for (let at = 0; at < wanted.length; at += ASKED_AT_ONCE) {
      if (at > 0) await this.parts.pause();
      await this.parts.history.record(clerk, (add) =>
        wanted.slice(at, at + ASKED_AT_ONCE).forEach((one) => this.askForReceipt(add, one)),
      );
    }
  }

  /** Call it within `history.record`. It does nothing unless a request is open. */
  withdrawForCharge(add: AddEvent, chargeId: string): void {
    withdrawIfOpen(add, this.findForCharge(chargeId));
  }

  /** The last request for it. */
  findForCharge(chargeId: string): StoredRequest<ReceiptEntry> | undefined {
    return readChargeRequests(this.context.db, chargeId).at(-1);
  }

  findAnsweredCharge(documentIds: string[]): ReturnType<typeof findAnsweredCharge> {
    return findAnsweredCharge(this.context.db, documentIds);
  }

  findObstacle(userId: string, kind: DocKind): Obstacle | undefined {
    return findObstacle(this.context.db, userId, kind);
  }

  findReceiptObstacle(userId: string): Obstacle | 'oldApp' | undefined {
    const obstacle = this.findObstacle(userId, 'cc_receipt');
    return obstacle ?? (hasOnlyOldApp(this.context.db, userId) ? 'oldApp' : undefined);
  }

  /** Only an open request to this user is declined, so a repeat changes nothing. */
  decline(user: User, requestId: string, { reason, job }: Decline): Promise<void> {
    return this.parts.history.record(user, (add) => {
      const request = readRequest(this.context.db, requestId);
      if (request?.state !== 'open' || request.userId !== user.id) return;
      const subject = findSubject(request);
      add({ type: 'declineRequest', requestId, ...subject, reason, ...this.describeJob(job) });
    });
  }

  private askForReceipt(add: AddEvent, wanted: WantedReceipt): void {
    const { chargeId, userId, merchant, date, cents, last4 } = wanted;
    const last = this.findForCharge(chargeId);
    if (last?.state === 'open' && last.userId === userId) return;
    withdrawIfOpen(add, last);
    const charge = { merchant, date, cents, last4: last4 || undefined };
    add({ type: 'askReceipt', chargeId, userId, charge });
  }

  private describeJob(typed = ''): { job?: string; jobLabel?: string } {
    const { docTypes, lists } = this.context.settings.current;
    const job = plainText(typed).trim();
    const fields = docTypes.find(({ kind }) => kind === 'cc_receipt')?.fields ?? [];
    const jobLabel = findListLabels(fields, { [JOB_KEY]: job }, lists)?.[JOB_KEY];
    return job ? { job, jobLabel } : {};
  }
}
