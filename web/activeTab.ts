import { scopedName } from '../src/common/platform/storage/appFolder.web';
import { claimDatabase } from '../src/common/platform/storage/database.web';

/** How long another tab gets to finish its writes, or to answer. A frozen one never does. */
export const HANDOVER_MS = 3000;

/** The lock that is held for a turn, and the channel on which a new tab asks for it. */
export const TURN = scopedName('tab');
/** The channel on which the service worker asks whether the tab that has the turn is awake. */
export const AWAKE = scopedName('awake');

/** Gets `replaced`, which resolves when another wants the turn. The turn ends when it resolves. */
export type Turn = (replaced: Promise<void>) => Promise<void>;

/** Asks whoever has the turn, a tab or the service worker, to end it. */
export function askForTurn(): BroadcastChannel {
  const channel = new BroadcastChannel(TURN);
  channel.postMessage('taking over');
  return channel;
}

/** Tells the service worker that this tab still runs, each time that it asks. */
export function answerWorker(onAsked: () => void): BroadcastChannel {
  const channel = new BroadcastChannel(AWAKE);
  channel.onmessage = (): void => {
    onAsked();
    channel.postMessage('awake');
  };
  return channel;
}

/** One tab at a time runs the app: the one opened last. `run` is called when its turn comes. */
export async function runAsActiveTab(run: Turn): Promise<void> {
  const channel = askForTurn();
  let giveWay = (): void => undefined;
  const replaced = new Promise<void>((resolve) => (giveWay = resolve));
  channel.onmessage = giveWay;

  let turn: Promise<void> | undefined;
  const takeTurn = (): Promise<void> =>
    // A claim that fails here is tried again by the first write, which shows its error.
    (turn = claimDatabase().then(
      () => run(replaced),
      () => run(replaced),
    ));

  // A request rejects when it times out, and when its lock is stolen.
  await navigator.locks
    .request(TURN, { signal: AbortSignal.timeout(HANDOVER_MS) }, takeTurn)
    .catch(() => (turn ? giveWay() : navigator.locks.request(TURN, { steal: true }, takeTurn)))
    .catch(giveWay);
  await turn;
  channel.close();
}
