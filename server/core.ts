import { API_VERSION, type Info } from '../src/common/api/protocol';
import { Sessions } from './accounts/sessions';
import { Users } from './accounts/users';
import type { ServerContext } from './context';
import { Documents } from './intake/documents';
import { PageChecks } from './intake/pageChecks';
import { Pages } from './intake/pages';
import { Setups } from './intake/setups';
import { UnclaimedPages } from './intake/unclaimedPages';
import { Uploads } from './intake/uploads';
import { createOffice, type Office } from './office/office';
import { JournalWriter } from './store/journalWriter';
import { serverIdOf } from './store/serverId';

/** The protocol's logic, with no HTTP in it. It turns a request down by throwing a Refusal. */
export interface Core {
  info(): Info;
  users: Users;
  sessions: Sessions;
  setups: Setups;
  pages: Pages;
  pageChecks: PageChecks;
  uploads: Uploads;
  documents: Documents;
  journalWriter: JournalWriter;
  office: Office;
  /** Deletes the sessions, cancellations and partial and unclaimed pages whose time is up. */
  removeExpired(): Promise<void>;
}

export function createCore(context: ServerContext): Core {
  const serverId = serverIdOf(context.db);
  const users = new Users(context.db, context.passwordCost);
  const sessions = new Sessions(context, users);
  const setups = new Setups(context);
  const pageChecks = new PageChecks(context);
  const pages = new Pages(context, pageChecks);
  const unclaimed = new UnclaimedPages(context);
  const uploads = new Uploads(context, pages, unclaimed);
  const journalWriter = new JournalWriter(context);
  const documents = new Documents(context, { setups, pages, unclaimed, uploads, journalWriter });

  return {
    users,
    sessions,
    setups,
    pages,
    pageChecks,
    uploads,
    documents,
    journalWriter,
    office: createOffice(context),
    info: () => ({
      serverName: context.settings.current.config.serverName,
      apiVersion: API_VERSION,
      serverId,
    }),
    async removeExpired() {
      await Promise.all([
        sessions.removeExpired(),
        uploads.removeExpired(),
        unclaimed.removeExpired(),
        documents.removeOldCancellations(),
      ]);
    },
  };
}
