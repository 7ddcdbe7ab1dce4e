import { scopedName } from '../src/common/platform/storage/appFolder.web';
import { claimDatabase } from '../src/common/platform/storage/database.web';

/** How long another tab gets to finish its writes, or to answer. A frozen one never does. */
export const HANDOVER_MS = 3000;

/** Names the lock that the running tab or worker holds, and the channel for asking for it. */
export const RUN_LOCK = scopedName('tab');
/** The channel on which the service worker asks whether the tab with the lock is awake. */
export const AWAKE_CHANNEL = scopedName('awake');

/** Runs while the lock is held. `replaced` resolves when another tab wants the lock. */
export type LockedRun = (replaced: Promise<void>) => Promise<void>;

/** Asks whoever holds the lock, a tab or the service worker, to release it. */
export function askForLock(): BroadcastChannel {
  const channel = new BroadcastChannel(RUN_LOCK);
  channel.postMessage('taking over');
  return channel;
}

/** Tells the service worker that this tab still runs, each time that it asks. */
export function answerWorker(onAsked: () => void): BroadcastChannel {
  const channel = new BroadcastChannel(AWAKE_CHANNEL);
  channel.onmessage = (): void => {
    onAsked();
    channel.postMessage('awake');
  };
  return channel;
}

/** One tab at a time runs the app: the one opened last. `run` is called once it has the lock. */
export async function runAsActiveTab(run: LockedRun): Promise<void> {
  const channel = askForLock();
  let giveWay = (): void => undefined;
  const replaced = new Promise<void>((resolve) => (giveWay = resolve));
  channel.onmessage = giveWay;

  let running: Promise<void> | undefined;
  const runWithLock = (): Promise<void> =>
    // A claim that fails here is tried again by the first write, which shows its error.
    (running = claimDatabase().then(
      () => run(replaced),
      () => run(replaced),
    ));

  // A request rejects when it times out, and when its lock is stolen.
  await navigator.locks
    .request(RUN_LOCK, { signal: AbortSignal.timeout(HANDOVER_MS) }, runWithLock)
    .catch(() =>
      running ? giveWay() : navigator.locks.request(RUN_LOCK, { steal: true }, runWithLock),
    )
    .catch(giveWay);
  await running;
  channel.close();
}
