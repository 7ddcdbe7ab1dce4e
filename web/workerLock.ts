import { claimDatabaseForWorker } from '../src/common/platform/storage/database.web';
import { AWAKE_CHANNEL, HANDOVER_MS, RUN_LOCK, type LockedRun } from './activeTab';

/** How long one run waits for the open tab to close. A tab that still has work asks for another. */
const WATCH_MS = 5000;
/** How long to wait after a tab has released the lock, since it may only be reloading. */
const RELOAD_MS = 2000;

declare const self: {
  clients: { matchAll(): Promise<{ visibilityState?: string }[]> };
};

const sleep = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** A phone's browser freezes a hidden tab, which keeps the lock and sends nothing. */
async function tabIsFrozen(): Promise<boolean> {
  const channel = new BroadcastChannel(AWAKE_CHANNEL);
  const answer = new Promise((resolve) => (channel.onmessage = resolve));
  channel.postMessage('awake?');
  const answered = await Promise.race([answer, sleep(HANDOVER_MS)]);
  channel.close();
  const tabs = await self.clients.matchAll();
  return !answered && tabs.every((tab) => tab.visibilityState !== 'visible');
}

/** Gives the service worker the lock, unless a tab is running the app. It yields to any new tab. */
export async function runUnlessTabRuns(run: LockedRun): Promise<void> {
  const waiting = new AbortController();
  const channel = new BroadcastChannel(RUN_LOCK);
  let gaveWay = false;
  let giveWay = (): void => undefined;
  const replaced = new Promise<void>((resolve) => {
    giveWay = (): void => {
      gaveWay = true;
      waiting.abort();
      resolve();
    };
  });
  channel.onmessage = giveWay;
  void sleep(WATCH_MS).then(() => waiting.abort());

  async function claimAndRun(): Promise<void> {
    await claimDatabaseForWorker();
    await Promise.race([replaced, sleep(RELOAD_MS)]);
    if (!gaveWay) await run(replaced);
  }
  let running: Promise<void> | undefined;
  const runWithLock = (): Promise<void> | undefined =>
    gaveWay ? undefined : (running = claimAndRun());

  async function takeFromFrozenTab(): Promise<void> {
    if (gaveWay || !(await tabIsFrozen()) || gaveWay) return;
    await navigator.locks.request(RUN_LOCK, { steal: true }, runWithLock);
  }

  // A request rejects when it is aborted, and when its lock is stolen.
  await navigator.locks
    .request(RUN_LOCK, { signal: waiting.signal }, runWithLock)
    .catch(() => (running ? giveWay() : takeFromFrozenTab()))
    .catch(giveWay);
  channel.close();
  await running;
}
