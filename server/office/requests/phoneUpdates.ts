import type { Retake, StatusReply, UpdatesReply } from '../../../src/common/api/protocol';
import type { OfficeRequest, RetakeRequest } from '../../../src/common/model/request';
import type { User } from '../../accounts/user';
import type { Database } from '../../store/database';
import { findPagePlaces } from '../../store/documentRows';
import type { Catalog } from '../catalog/catalog';
import { readFamily, type Family } from '../review/family';
import { listAskedRefs } from './askedPages';
import { findChangedDocuments } from './changedDocuments';
import { describePresentVersion, isAsSent } from './presentVersion';
import { readOpenRequests, type RetakeEntry, type StoredRequest } from './readRequests';

/** The rest follow as these are dealt with. */
const MOST_SENT_AT_ONCE = 200;
const CATCH_UP_MS = 20;

/** Where the page is now. Nothing if it is all that there is, so that the whole is wanted. */
function locatePage(
  db: Database,
  { versions }: Family,
  { documentId, page }: RetakeEntry,
  pageRefs: string[],
): RetakeRequest['page'] {
  const asked = versions.find(({ record }) => record.serverDocId === documentId);
  if (!asked || !page) return undefined;
  const places = findPagePlaces(db, listAskedRefs(db, asked, page), pageRefs);
  const refs = pageRefs.filter((_, at) => places.includes(at));
  if (refs.length === pageRefs.length) return undefined;
  return { number: (places[0] ?? page - 1) + 1, refs };
}

function describeRequest(db: Database, request: StoredRequest): OfficeRequest | undefined {
  const { id, askedBy, askedAt, ask } = request;
  if (ask.type === 'askReceipt') {
    return { id, askedBy, askedAt, type: 'receipt', charge: ask.charge };
  }
  const family = readFamily(db, ask.documentId);
  const document = family && describePresentVersion(db, family, ask.documentId);
  if (!document || document.voided) return undefined;
  return {
    ...{ id, askedBy, askedAt },
    type: 'retake',
    note: ask.note,
    kind: family.present.record.kind,
    document,
    versionIds: family.versions.map(({ record }) => record.serverDocId),
    page: document.pagesRemoved ? undefined : locatePage(db, family, ask, document.pageRefs),
  };
}

/** An app of 1.1 replaces every page, so a request for one page becomes a request for them all. */
function describeForOldApp(request: RetakeRequest): Retake {
  const { document, kind, page, askedBy, askedAt } = request;
  const { serverDocId, fieldValues, refund } = document;
  const note = page
    ? `Photograph ALL pages again. Page ${page.number}: ${request.note}`
    : request.note;
  return { serverDocId, kind, fieldValues, refund, note, askedBy, askedAt };
}

/** What a phone learns from the office: its requests, and what has become of the user's documents. */
export class PhoneUpdates {
  constructor(
    private readonly db: Database,
    private readonly catalog: Catalog,
  ) {}

  async read(user: User, after?: string): Promise<UpdatesReply> {
    const requests = await this.listRequests(user);
    return { requests, ...findChangedDocuments(this.db, user.id, after) };
  }

  async listRetakesForOldApp(user: User): Promise<Retake[]> {
    const requests = await this.listRequests(user);
    return requests.filter((request) => request.type === 'retake').map(describeForOldApp);
  }

  addPresentVersions({ documents }: StatusReply): StatusReply {
    return {
      documents: documents.map((status) => {
        const id = status.document?.serverDocId;
        const family = id && readFamily(this.db, id);
        if (!family) return status;
        const present = describePresentVersion(this.db, family, id);
        return isAsSent(present, family, id) ? status : { ...status, present };
      }),
    };
  }

  private async listRequests(user: User): Promise<OfficeRequest[]> {
    const { db } = this;
    if (db.count("requests WHERE userId = ? AND state = 'open'", user.id) === 0) return [];
    // An answer closes its request once the catalog has taken it in.
    await this.catalog.catchUp(CATCH_UP_MS);
    const open = readOpenRequests(db, user.id);
    return open.flatMap((one) => describeRequest(db, one) ?? []).slice(0, MOST_SENT_AT_ONCE);
  }
}
