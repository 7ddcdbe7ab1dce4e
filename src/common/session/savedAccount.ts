import type { StoreApi } from 'zustand/vanilla';
import { belongsTo } from '../model/capture';
import type { Log } from '../interfaces/platform';
import type {
  Account,
  Lists,
  Marks,
  Person,
  ServerConfig,
  SessionRecords,
} from '../storage/sessionRecords';
import type { Setup } from './handshake';
import { toPerson, withPerson } from './people';
import type { SessionState } from './sessionState';

/** The last user's account, and the pick lists. The caller runs one write at a time. */
export interface SavedAccount {
  /** It may be set aside, or belong to another server. */
  get(): Account | null;
  open(server: ServerConfig, account: Account | undefined, people: Person[]): void;
  /** Makes the change, and shows the account as `account`, as `lastAccount` or not at all. */
  publish(change?: Partial<SessionState>): void;
  /** The new account shows with the next `publish`. */
  save(setup: Setup, baseUrl: string): Promise<void>;
  /** A mark holds for this launch even if it cannot be stored: a full disk must not undo it. */
  mark(marks: Marks): Promise<void>;
  lists(): Promise<Lists>;
}

export function createSavedAccount(
  stored: SessionRecords,
  state: StoreApi<SessionState>,
  log: Log,
): SavedAccount {
  let saved: Account | null = null;
  let people: Person[] = [];
  let lists: Promise<Lists> | undefined;

  function publish(change: Partial<SessionState> = {}): void {
    const server = change.server ?? state.getState().server;
    const here = saved?.serverId === server?.serverId ? saved : null;
    const [account, lastAccount] = here?.setAside ? [null, here] : [here, null];
    state.setState({ ...change, account, lastAccount, people });
  }

  function loadLists(): Promise<Lists> {
    lists ??= stored.loadLists().catch((error: unknown) => {
      lists = undefined;
      throw error;
    });
    return lists;
  }

  /** A profile has only the lists of its user's kinds. Others who come back offline need theirs. */
  async function mergeLists(setup: Setup): Promise<Lists | undefined> {
    if (saved && saved.serverId !== setup.account.serverId) return setup.lists ?? {};
    return setup.lists && { ...(await loadLists().catch(() => undefined)), ...setup.lists };
  }

  return {
    publish,
    lists: loadLists,
    get: () => saved,

    open(server, account, known) {
      people = known;
      if (!account) return;
      saved = account.refused ? { ...account, setAside: true } : account;
      // Release 1.0 kept no list of people.
      if (!people.some((person) => belongsTo(person, account))) {
        people = [...people, toPerson(account, server.baseUrl)];
      }
    },

    async save(setup, baseUrl) {
      const renewed = withPerson(people, setup.account, baseUrl);
      const merged = await mergeLists(setup);
      await stored.saveAccount(setup.account, renewed, merged);
      if (merged) lists = Promise.resolve(merged);
      saved = setup.account;
      people = renewed;
    },

    async mark(marks) {
      if (!saved) return;
      const account = { ...saved, ...marks };
      await stored
        .saveAccount(account, people)
        // Removing needs no space, and also keeps the next launch from opening as this user.
        .catch((error: unknown) =>
          account.needsPassword ? stored.forgetLastUser() : Promise.reject(error),
        )
        .catch((error: unknown) => log.error('marking the account failed', error));
      saved = account;
      publish();
    },
  };
}
