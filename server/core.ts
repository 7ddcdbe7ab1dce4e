import type { DocTypeDef } from '../src/common/model/docTypes';
import { PasswordChecks } from './accounts/passwordChecks';
import { Sessions } from './accounts/sessions';
import { Users } from './accounts/users';
import type { ServerContext } from './context';
import { Documents } from './intake/documents';
import { PageChecks } from './intake/pageChecks';
import { Pages } from './intake/pages';
import { Setups } from './intake/setups';
import { UnclaimedPages } from './intake/unclaimedPages';
import { Uploads } from './intake/uploads';
import { Batches } from './office/batches/batches';
import { Catalog } from './office/catalog/catalog';
import { SearchThread } from './office/catalog/searchThread';
import { History } from './office/history/history';
import { PhoneUpdates } from './office/requests/phoneUpdates';
import { Requests } from './office/requests/requests';
import { Reviews } from './office/review/reviews';
import { Statements } from './office/statements/statements';
import { JournalWriter } from './store/journalWriter';
import { readServerId } from './store/serverId';
import { createSharedPause } from './utils/sharedPause';

/** The logic of the protocol and the office, with no HTTP in it. It refuses by throwing a Refusal. */
export class Core {
  /** What every long job waits for between its steps. */
  readonly pause: () => Promise<void>;
  readonly users: Users;
  readonly passwordChecks: PasswordChecks;
  readonly sessions: Sessions;
  readonly setups: Setups;
  readonly pageChecks: PageChecks;
  readonly pages: Pages;
  readonly unclaimed: UnclaimedPages;
  readonly uploads: Uploads;
  readonly journalWriter: JournalWriter;
  readonly documents: Documents;
  readonly searchThread: SearchThread;
  readonly catalog: Catalog;
  readonly history: History;
  readonly reviews: Reviews;
  readonly batches: Batches;
  readonly requests: Requests;
  readonly phoneUpdates: PhoneUpdates;
  readonly statements: Statements;
  readonly serverId: string;

  /** A command cannot tell whether phones are sending to a server beside it, and so assumes it. */
  constructor(
    readonly context: ServerContext,
    mayPhonesBeSending: () => boolean = () => true,
  ) {
    const { db, settings, clock } = context;
    const docTypes = (): DocTypeDef[] => settings.current.docTypes;
    this.pause = createSharedPause(mayPhonesBeSending);
    this.users = new Users(db, context.passwordCost);
    this.passwordChecks = new PasswordChecks(context, this.users);
    this.sessions = new Sessions(context, this.users, this.passwordChecks);
    this.setups = new Setups(context);
    this.pageChecks = new PageChecks(context);
    this.pages = new Pages(context, this.pageChecks);
    this.unclaimed = new UnclaimedPages(context);
    this.uploads = new Uploads(context, this.pages, this.unclaimed);
    this.journalWriter = new JournalWriter(context);
    this.documents = new Documents(context, this);
    this.searchThread = new SearchThread(db.file);
    this.catalog = new Catalog(db, docTypes, this.searchThread, this.pause);
    this.history = new History(context);
    this.reviews = new Reviews(context, this);
    this.batches = new Batches(context, this);
    this.requests = new Requests(context, this);
    this.phoneUpdates = new PhoneUpdates(db, this.catalog);
    this.statements = new Statements({ ...this, db, clock });
    this.serverId = readServerId(db);
  }

  /** Deletes the sessions, cancellations, held files and partial and unclaimed pages whose time is up. */
  async removeExpired(): Promise<void> {
    const { sessions, uploads, unclaimed, documents } = this;
    this.statements.imports.removeExpired();
    await Promise.all([sessions, uploads, unclaimed, documents].map((one) => one.removeExpired()));
  }
}
