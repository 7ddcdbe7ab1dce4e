import { belongsTo, type Capture, type Owner } from '../model/capture';
import type { Cancel, Log } from '../interfaces/platform';
import type { Captures } from '../model/capture';
import type { CaptureStore } from '../storage/captureStore';
import type { Account, Person } from '../storage/sessionRecords';
import { differsOnlyInDisplayName, isEarlierAccount } from './people';
import type { Session } from './session';
import type { SessionState } from './sessionState';

/**
 * Captures that the user made under an id which the server has forgotten. After a restore they
 * become the user's again by themselves. Those for an earlier server at this address wait for the
 * user's word. A failed write rejects with a `StorageError`.
 */
export interface EarlierWork {
  start(): Cancel;
  /** Makes the captures for the earlier server the user's, so that they go to this one. */
  accept(): Promise<void>;
  /** Deletes the captures for the earlier server. */
  discard(): Promise<void>;
}

function capturesOf(
  all: Captures,
  { server, account, people }: SessionState,
  isWanted: (person: Person, account: Account) => boolean,
): Capture[] {
  const owners = people.filter(
    (person) => account && person.baseUrl === server?.baseUrl && isWanted(person, account),
  );
  if (owners.length === 0) return [];
  return Array.from(all.values()).filter((item) => owners.some((one) => belongsTo(item, one)));
}

function fromBeforeRestore(all: Captures, state: SessionState): Capture[] {
  return capturesOf(
    all,
    state,
    (person, account) => person.serverId === account.serverId && isEarlierAccount(person, account),
  );
}

function forEarlierServer(all: Captures, state: SessionState): Capture[] {
  return capturesOf(
    all,
    state,
    (person, account) => person.serverId !== account.serverId && isEarlierAccount(person, account),
  );
}

function countOf(captures: Capture[]): { unsent: number; sent: number } {
  const inState = (...states: Capture['state'][]): Capture[] =>
    captures.filter(({ state }) => states.includes(state));
  return {
    unsent: inState('draft', 'queued', 'sending', 'failed').length,
    sent: inState('sent').filter(({ pages }) => pages.length > 0).length,
  };
}

/** What could still go to this server: unsent captures, and sent ones that have their pages. */
export function countForEarlierServer(
  all: Captures,
  state: SessionState,
): { unsent: number; sent: number } {
  return countOf(forEarlierServer(all, state));
}

/** Unsent captures that would be the user's, had they been added again under the same name. */
export function countUnderOtherName(all: Captures, state: SessionState): number {
  return countOf(capturesOf(all, state, differsOnlyInDisplayName)).unsent;
}

function movedTo({ serverId, userId }: Owner, capture: Capture): Capture {
  if (capture.state === 'sent') return { ...capture, serverId, userId };
  // An uploaded page belongs to the id that sent it.
  const pages = capture.pages.map((page) => ({ ...page, uploadedRef: undefined }));
  return { ...capture, serverId, userId, pages };
}

export function createEarlierWork(session: Session, captures: CaptureStore, log: Log): EarlierWork {
  async function takeOver(select: typeof forEarlierServer): Promise<void> {
    await captures.whenLoaded();
    const moved = await captures.write((all) => {
      const state = session.state.getState();
      const { account } = state;
      return account ? select(all, state).map((capture) => movedTo(account, capture)) : [];
    });
    if (moved.length > 0) log.info('earlier work taken over', { captures: moved.length });
  }

  /** After a failed write, the session's next change tries again. */
  function takeOverAfterRestore(): void {
    const { account, people } = session.state.getState();
    if (!account || !people.some((person) => isEarlierAccount(person, account))) return;
    takeOver(fromBeforeRestore).catch((error: unknown) =>
      log.error('taking over earlier work failed', error),
    );
  }

  return {
    start() {
      takeOverAfterRestore();
      return session.state.subscribe(takeOverAfterRestore);
    },
    accept: () => takeOver(forEarlierServer),
    discard: () => captures.remove((all) => forEarlierServer(all, session.state.getState())),
  };
}
