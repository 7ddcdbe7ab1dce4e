import { belongsTo, type Capture, type Owner } from '../model/capture';
import type { Session } from '../session/session';
import type { CaptureStore } from '../storage/captureStore';
import { compareInstants } from '../queries/captures';

/** The states in which a capture waits for the sender, and what orders each line. */
const ORDER = { queued: 'createdAt', sending: 'createdAt', failed: 'retryAt' } as const;
type LineName = keyof typeof ORDER;
type Test = (capture: Capture) => boolean;

const isLineName = (state: string): state is LineName => state in ORDER;

/** The signed-in user's work in order, so that the next step costs the same in any queue. */
export interface Backlog {
  /** Must hear of every write. */
  note(changedIds: readonly string[]): void;
  first(line: LineName, test: Test): Capture | undefined;
  filter(line: LineName, test: Test): Capture[];
}

export function createBacklog(captures: CaptureStore, session: Session): Backlog {
  // A line keeps outdated versions of a capture until they reach its front.
  const lines: Record<LineName, Capture[]> = { queued: [], sending: [], failed: [] };
  const unsorted = new Set<LineName>();
  let owner: Owner | null = null;

  const isCurrent: Test = (capture) => captures.get(capture.id) === capture;

  function add(capture: Capture | undefined): void {
    if (!capture || !isLineName(capture.state)) return;
    if (!belongsTo(capture, owner) || !capture[ORDER[capture.state]]) return;
    lines[capture.state].push(capture);
    unsorted.add(capture.state);
  }

  function inOrder(name: LineName): Capture[] {
    const { account } = session.state.getState();
    if (account !== owner) {
      owner = account;
      Object.values(lines).forEach((line) => line.splice(0));
      captures.state.getState().all.forEach(add);
    }
    const line = lines[name];
    const key = ORDER[name];
    if (unsorted.delete(name)) line.sort((a, b) => compareInstants(a[key], b[key]));
    const front = line.findIndex(isCurrent);
    line.splice(0, front < 0 ? line.length : front);
    return line;
  }

  return {
    note: (changedIds) => changedIds.forEach((id) => add(captures.get(id))),
    first: (name, test) => inOrder(name).find((item) => isCurrent(item) && test(item)),
    filter: (name, test) => inOrder(name).filter((item) => isCurrent(item) && test(item)),
  };
}
