import { belongsTo, type Capture, type Captures } from '../model/capture';
import { changeOwner, isUnsent } from '../model/transitions';
import type { Cancel, Platform } from '../interfaces/platform';
import type { CaptureStore } from '../storage/captureStore';
import { moveLearnedNames } from '../storage/learnedNames';
import type { Account, Person } from '../storage/sessionRecords';
import { differsOnlyInDisplayName, isEarlierAccount } from './people';
import type { Session } from './session';
import type { SessionState } from './sessionState';

/**
 * Captures that the user made under an id which the server has forgotten. After a restore they
 * become the user's again by themselves. Those for an earlier server at this address wait for the
 * user's word. Learned names go with them. A failed write rejects with a `StorageError`.
 */
export interface EarlierWork {
  start(): Cancel;
  /** Makes the captures for the earlier server the user's, so that they go to this one. */
  accept(): Promise<void>;
  /** Deletes the captures for the earlier server. */
  discard(): Promise<void>;
}

/** Whether someone who has signed in at this address is meant, given who is signed in now. */
type OwnerTest = (person: Person, account: Account) => boolean;

const isFromBeforeRestore: OwnerTest = (person, account) =>
  person.serverId === account.serverId && isEarlierAccount(person, account);

const isOfEarlierServer: OwnerTest = (person, account) =>
  person.serverId !== account.serverId && isEarlierAccount(person, account);

function selectOwners({ server, account, people }: SessionState, test: OwnerTest): Person[] {
  return people.filter(
    (person) => account && person.baseUrl === server?.baseUrl && test(person, account),
  );
}

function selectCaptures(all: Captures, state: SessionState, test: OwnerTest): Capture[] {
  const owners = selectOwners(state, test);
  if (owners.length === 0) return [];
  return Array.from(all.values()).filter((item) => owners.some((one) => belongsTo(item, one)));
}

function countByOutcome(captures: Capture[]): { unsent: number; sent: number } {
  const sent = captures.filter(({ state, pages }) => state === 'sent' && pages.length > 0);
  return { unsent: captures.filter(isUnsent).length, sent: sent.length };
}

/** What could still go to this server: unsent captures, and sent ones that have their pages. */
export function countForEarlierServer(
  all: Captures,
  state: SessionState,
): { unsent: number; sent: number } {
  return countByOutcome(selectCaptures(all, state, isOfEarlierServer));
}

/** Unsent captures that would be the user's, had they been added again under the same name. */
export function countUnderOtherName(all: Captures, state: SessionState): number {
  return countByOutcome(selectCaptures(all, state, differsOnlyInDisplayName)).unsent;
}

export function createEarlierWork(
  { log, records }: Pick<Platform, 'log' | 'records'>,
  session: Session,
  captures: CaptureStore,
): EarlierWork {
  /** A failure costs only suggestions, so it does not hold the captures back. */
  async function takeOverNames(test: OwnerTest): Promise<void> {
    const state = session.state.getState();
    if (!state.account) return;
    for (const earlier of selectOwners(state, test)) {
      await moveLearnedNames(records, earlier, state.account).catch((error: unknown) =>
        log.error('learned names not taken over', error),
      );
    }
  }

  async function takeOver(test: OwnerTest): Promise<void> {
    await captures.whenLoaded();
    // The names go first, since the user is asked again only while there are captures to move.
    await takeOverNames(test);
    const moved = await captures.write((all) => {
      const state = session.state.getState();
      const { account } = state;
      return account
        ? selectCaptures(all, state, test).map((capture) => changeOwner(capture, account))
        : [];
    });
    if (moved.length > 0) log.info('earlier work taken over', { captures: moved.length });
  }

  /** After a failed write, the session's next change tries again. */
  function takeOverAfterRestore(): void {
    if (selectOwners(session.state.getState(), isFromBeforeRestore).length === 0) return;
    takeOver(isFromBeforeRestore).catch((error: unknown) =>
      log.error('taking over earlier work failed', error),
    );
  }

  return {
    start() {
      takeOverAfterRestore();
      return session.state.subscribe(takeOverAfterRestore);
    },
    accept: () => takeOver(isOfEarlierServer),
    discard: () =>
      captures.remove((all) => selectCaptures(all, session.state.getState(), isOfEarlierServer)),
  };
}
