import { API_VERSION, type Info } from '../src/common/api/protocol';
import { Sessions } from './accounts/sessions';
import { Users } from './accounts/users';
import type { CoreParts } from './coreParts';
import { Documents } from './intake/documents';
import { PageChecks } from './intake/pageChecks';
import { Pages } from './intake/pages';
import { Setups } from './intake/setups';
import { UnclaimedPages } from './intake/unclaimedPages';
import { Uploads } from './intake/uploads';
import { createOffice, type Office } from './office/office';
import { JournalWriter } from './recovery/journalWriter';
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

export function createCore(parts: CoreParts): Core {
  const serverId = serverIdOf(parts.db);
  const users = new Users(parts.db, parts.passwordCost);
  const sessions = new Sessions(parts, users);
  const setups = new Setups(parts);
  const pageChecks = new PageChecks(parts);
  const pages = new Pages(parts, pageChecks);
  const unclaimed = new UnclaimedPages(parts);
  const uploads = new Uploads(parts, pages, unclaimed);
  const journalWriter = new JournalWriter(parts);
  const documents = new Documents(parts, { setups, pages, unclaimed, uploads, journalWriter });

  return {
    users,
    sessions,
    setups,
    pages,
    pageChecks,
    uploads,
    documents,
    journalWriter,
    office: createOffice(parts),
    info: () => ({
      serverName: parts.settings.current.config.serverName,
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
