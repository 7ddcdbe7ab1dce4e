import { belongsTo, type Capture } from '../capture/model';
import type { Services } from '../services';

/** Keeps the outbox going while the app is not in view, as far as the system allows. */
export interface BackgroundSending {
  /** Sends what can be sent now, under the outbox's own rules. Resolves whether work still waits. */
  run(): Promise<boolean>;
  /** Tells the system again whether runs are wanted. */
  renew(): void;
  stop(): void;
}

function goesByItself({ state, retryAt }: Capture): boolean {
  return state === 'queued' || state === 'sending' || (state === 'failed' && Boolean(retryAt));
}

/** Asks for runs for as long as the signed-in user has work that can go without them. */
export function startBackgroundSending(services: Services): BackgroundSending {
  const { platform, captures, session, outbox } = services;
  const waitingIds = new Set<string>();
  let wanted: boolean | undefined;
  let telling = Promise.resolve();

  function tell(): void {
    const now = wanted;
    if (now === undefined) return;
    telling = telling
      .then(() => platform.background.requestRuns(now))
      .catch((error: unknown) => platform.log.error('Background runs could not be set', error));
  }

  function note(ids: readonly string[]): void {
    const { account, access } = session.state.getState();
    for (const id of ids) {
      const capture = captures.get(id);
      if (capture && belongsTo(capture, account) && goesByItself(capture)) waitingIds.add(id);
      else waitingIds.delete(id);
    }
    const now = waitingIds.size > 0 && access === 'granted';
    if (now === wanted || !captures.state.getState().loaded) return;
    wanted = now;
    tell();
  }

  const noteAll = (): void => note(Array.from(captures.state.getState().all.keys()));
  const watchers = [
    captures.state.subscribe(({ changed, loaded }, before) =>
      loaded === before.loaded ? note(changed) : noteAll(),
    ),
    session.state.subscribe(noteAll),
    platform.lifecycle.watch(tell),
  ];
  noteAll();

  return {
    async run() {
      await services.start();
      await outbox.whenIdle();
      platform.log.info('Background run ended', {
        waiting: waitingIds.size,
        pause: outbox.state.getState().pause ?? undefined,
      });
      tell();
      await telling;
      return wanted === true;
    },
    renew: tell,
    stop() {
      watchers.forEach((unwatch) => unwatch());
      wanted = undefined;
    },
  };
}
