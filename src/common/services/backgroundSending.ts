import { belongsTo, type Capture } from '../model/capture';
import { awaitsCardCheck } from '../model/page';
import { listUnsentDeclines } from '../requests/openRequests';
import type { Services } from './index';

/** Keeps the outbox going while the app is not in view, as far as the system allows. */
export interface BackgroundSending {
  /** Sends what can be sent now, under the outbox's own rules. Resolves whether work still waits. */
  run(): Promise<boolean>;
  /** Tells the system again whether runs are wanted. */
  renew(): void;
  stop(): void;
}

function sendsWithoutUser({ state, retryAt }: Capture): boolean {
  if (state === 'failed') return Boolean(retryAt);
  // A delete is not over until the server has cancelled the request.
  return state === 'queued' || state === 'sending' || state === 'deleted';
}

/**
 * Asks for runs for as long as the signed-in user has work that can go without them. Where a run
 * cannot read pages, a document that is yet to be checked for a card number waits for the app.
 */
export function startBackgroundSending(
  services: Services,
  { readsPages }: { readsPages: boolean },
): BackgroundSending {
  const { platform, captures, session, outbox, requests } = services;
  const waitingIds = new Set<string>();
  let wanted: boolean | undefined;
  let onNothingWaiting: (() => void) | undefined;
  let requesting = Promise.resolve();

  function requestRuns(): void {
    const now = wanted;
    if (now === undefined) return;
    requesting = requesting
      .then(() => platform.background.requestRuns(now))
      .catch((error: unknown) => platform.log.error('Background runs could not be set', error));
  }

  function canGo(capture: Capture | undefined): boolean {
    if (!capture || !belongsTo(capture, session.state.getState().account)) return false;
    return sendsWithoutUser(capture) && (readsPages || !awaitsCardCheck(capture));
  }

  function hasUnsentDeclines(): boolean {
    return listUnsentDeclines(requests.state.getState()).length > 0;
  }

  function updateWaiting(ids: readonly string[]): void {
    for (const id of ids) {
      if (canGo(captures.get(id))) waitingIds.add(id);
      else waitingIds.delete(id);
    }
    const hasWork = waitingIds.size > 0 || hasUnsentDeclines();
    const now = hasWork && session.state.getState().access === 'granted';
    if (now === wanted || !captures.state.getState().loaded) return;
    wanted = now;
    if (!wanted) onNothingWaiting?.();
    requestRuns();
  }

  function whenNothingWaits(): Promise<void> {
    return new Promise((resolve) => (wanted === false ? resolve() : (onNothingWaiting = resolve)));
  }

  /** The outbox is never idle beside a document that it cannot read. */
  function whenNothingCanGo(): Promise<void> {
    return Promise.race([outbox.whenIdle(), ...(readsPages ? [] : [whenNothingWaits()])]);
  }

  const updateAll = (): void => updateWaiting(Array.from(captures.state.getState().all.keys()));
  const watchers = [
    captures.state.subscribe(({ changed, loaded }, before) =>
      loaded === before.loaded ? updateWaiting(changed) : updateAll(),
    ),
    session.state.subscribe(updateAll),
    requests.state.subscribe(() => updateWaiting([])),
    platform.lifecycle.watch(requestRuns),
  ];
  updateAll();

  return {
    async run() {
      await services.start();
      await requests.whenLoaded();
      await whenNothingCanGo();
      if (hasUnsentDeclines()) {
        await requests.sendDeclines();
        // The outbox's pause may have ended meanwhile.
        await whenNothingCanGo();
      }
      platform.log.info('Background run ended', {
        waiting: waitingIds.size,
        pause: outbox.state.getState().pause ?? undefined,
      });
      requestRuns();
      await requesting;
      return wanted === true;
    },
    renew: requestRuns,
    stop() {
      watchers.forEach((unwatch) => unwatch());
      wanted = undefined;
    },
  };
}
