import { scopedName } from '../src/common/platform/appFolder.web';
import { claimDatabase } from '../src/common/platform/database.web';

/** How long another tab gets to finish its writes. A frozen one never answers. */
const HANDOVER_MS = 3000;

/**
 * One tab at a time runs the app: the one opened last. `run` is called when this tab's turn comes,
 * with a promise that resolves when another tab wants it. The turn ends when `run` resolves.
 */
export async function runAsActiveTab(
  run: (replaced: Promise<void>) => Promise<void>,
): Promise<void> {
  const name = scopedName('tab');
  const channel = new BroadcastChannel(name);
  let giveWay = (): void => undefined;
  const replaced = new Promise<void>((resolve) => (giveWay = resolve));
  channel.onmessage = giveWay;
  channel.postMessage('taking over');

  let turn: Promise<void> | undefined;
  const takeTurn = (): Promise<void> =>
    // A claim that fails here is tried again by the first write, which shows its error.
    (turn = claimDatabase().then(
      () => run(replaced),
      () => run(replaced),
    ));

  // A request rejects when it times out, and when its lock is stolen.
  await navigator.locks
    .request(name, { signal: AbortSignal.timeout(HANDOVER_MS) }, takeTurn)
    .catch(() => (turn ? giveWay() : navigator.locks.request(name, { steal: true }, takeTurn)))
    .catch(giveWay);
  await turn;
  channel.close();
}
