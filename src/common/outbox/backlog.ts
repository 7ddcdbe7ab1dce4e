import { belongsTo, type Capture, type Owner } from '../model/capture';
import type { Session } from '../session/session';
import type { CaptureStore } from '../storage/captureStore';
import { compareInstants } from '../queries/captures';

/** The states in which a capture waits for the sender, and the time that each is sorted by. */
const SORT_KEYS = { queued: 'createdAt', sending: 'createdAt', failed: 'retryAt' } as const;
type WaitingState = keyof typeof SORT_KEYS;
type Test = (capture: Capture) => boolean;

const isWaitingState = (state: string): state is WaitingState => state in SORT_KEYS;

/**
 * The signed-in user's waiting captures, in a sorted list for each state. The sender asks after
 * every write, and a filter and sort of the whole store each time would slow down a long queue.
 */
export interface Backlog {
  /** Call after every write to the store, with the ids that it changed. */
  update(changedIds: readonly string[]): void;
  first(state: WaitingState, test: Test): Capture | undefined;
  filter(state: WaitingState, test: Test): Capture[];
}

export function createBacklog(captures: CaptureStore, session: Session): Backlog {
  // A write appends the capture's new version. Its old one is skipped, and dropped at the list's head.
  const lists: Record<WaitingState, Capture[]> = { queued: [], sending: [], failed: [] };
  const unsorted = new Set<WaitingState>();
  let owner: Owner | null = null;

  const isCurrent: Test = (capture) => captures.get(capture.id) === capture;

  function add(capture: Capture | undefined): void {
    if (!capture || !isWaitingState(capture.state)) return;
    if (!belongsTo(capture, owner) || !capture[SORT_KEYS[capture.state]]) return;
    lists[capture.state].push(capture);
    unsorted.add(capture.state);
  }

  function sortedList(state: WaitingState): Capture[] {
    const { account } = session.state.getState();
    if (account !== owner) {
      owner = account;
      Object.values(lists).forEach((list) => list.splice(0));
      captures.state.getState().all.forEach(add);
    }
    const list = lists[state];
    const key = SORT_KEYS[state];
    if (unsorted.delete(state)) list.sort((a, b) => compareInstants(a[key], b[key]));
    const front = list.findIndex(isCurrent);
    list.splice(0, front < 0 ? list.length : front);
    return list;
  }

  return {
    update: (changedIds) => changedIds.forEach((id) => add(captures.get(id))),
    first: (state, test) => sortedList(state).find((item) => isCurrent(item) && test(item)),
    filter: (state, test) => sortedList(state).filter((item) => isCurrent(item) && test(item)),
  };
}
