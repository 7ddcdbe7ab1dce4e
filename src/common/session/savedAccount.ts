import type { StoreApi } from 'zustand/vanilla';
import { belongsTo } from '../model/capture';
import type { Log } from '../interfaces/platform';
import type {
  Account,
  Lists,
  Person,
  ServerConfig,
  SessionRecords,
} from '../storage/sessionRecords';
import type { Setup } from './handshake';
import { personOf, withPerson } from './people';
import type { SessionState } from './sessionState';

/** The one account on the device, with its pick lists. The caller runs one write at a time. */
export interface SavedAccount {
  /** It may be set aside, or belong to another server. */
  get(): Account | null;
  open(server: ServerConfig, account: Account | undefined, people: Person[]): void;
  /** Makes the change, and shows the account as `account`, as `lastAccount` or not at all. */
  publish(change?: Partial<SessionState>): void;
  /** The new account shows with the next `publish`. */
  save(setup: Setup, baseUrl: string): Promise<void>;
  /** A mark holds for this launch even if it cannot be stored: a full disk must not undo it. */
  mark(marks: Pick<Account, 'refused' | 'setAside'>): Promise<void>;
  remove(): Promise<void>;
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

  return {
    publish,
    get: () => saved,

    open(server, account, known) {
      people = known;
      if (!account) return;
      saved = account.refused ? { ...account, setAside: true } : account;
      // Release 1.0 kept no list of people.
      if (!people.some((person) => belongsTo(person, account))) {
        people = [...people, personOf(account, server.baseUrl)];
      }
    },

    async save(setup, baseUrl) {
      const renewed = withPerson(people, setup.account, baseUrl);
      await stored.saveAccount(setup.account, renewed, setup.lists);
      if (setup.lists) lists = Promise.resolve(setup.lists);
      saved = setup.account;
      people = renewed;
    },

    async mark(marks) {
      if (!saved) return;
      const account = { ...saved, ...marks };
      await stored
        .saveAccount(account, people)
        .catch((error: unknown) => log.error('marking the account failed', error));
      saved = account;
      publish();
    },

    async remove() {
      await stored.removeAccount();
      lists = undefined;
      saved = null;
      publish();
    },

    lists() {
      lists ??= stored.loadLists().catch((error: unknown) => {
        lists = undefined;
        throw error;
      });
      return lists;
    },
  };
}
