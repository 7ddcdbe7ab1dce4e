import { belongsTo } from '../../src/common/model/capture';
import type { Services } from '../../src/common/services';
import type { Phone } from './phone';
import { SECOND, type Timeline } from './timeline';

export interface SystemHabits {
  /** The system ends the app's process, rather than only freezing it. */
  evicts: boolean;
  /** How long it waits before each background run, and how long it allows one. */
  runsEvery: number;
  runBudget: number;
}

function hasQueuedWork({ captures, session }: Services): boolean {
  const { account, access } = session.state.getState();
  const isQueued = [...captures.state.getState().all.values()].some(
    (capture) => capture.state === 'queued' && belongsTo(capture, account),
  );
  return isQueued && access === 'granted';
}

/**
 * Takes the app out of view. It runs on for a moment, and then only in the background runs that it
 * has asked for, if the system has `habits`. It hears late that it is back, perhaps during a run.
 */
export function putAway(time: Timeline, phone: Phone, forMs: number, habits?: SystemHabits): void {
  if (!phone.inUse) return;
  const graceMs = time.upTo(3 * SECOND);
  let running = false;
  let sleeps = 0;
  let cancelNext = time.after(graceMs, sleep);

  function sleep(): void {
    running = false;
    const { app, launch } = phone;
    if (app && hasQueuedWork(app)) {
      time.require(phone.runsWanted, 'the app asks for background runs while work is queued');
    }
    phone.socketGeneration++;
    if (habits?.evicts) phone.kill();
    else launch.freeze();
    if (!habits) return;
    // Systems wait longer and longer for an app that keeps asking.
    cancelNext = time.after(habits.runsEvery * ++sleeps, () => wake(habits));
  }

  function wake({ runBudget }: SystemHabits): void {
    if (!phone.runsWanted || phone.connection === 'offline') return sleep();
    time.log('background run');
    running = true;
    phone.resume();
    const { launch } = phone;
    const cancelExpiry = (cancelNext = time.after(runBudget, () => {
      time.reach('a background run ran out of time', true);
      sleep();
    }));
    phone.runInBackground().then(
      (app) => {
        if (!running || cancelNext !== cancelExpiry || !launch.alive) return;
        time.log('background run ends');
        const isHeldUp = app.outbox.state.getState().pause !== null;
        time.require(isHeldUp || !hasQueuedWork(app), 'a background run sends all that it can');
        cancelExpiry();
        sleep();
      },
      // The launch has reported its own failure.
      () => undefined,
    );
  }

  phone.leave();
  time.after(graceMs + forMs, () => {
    time.reach('opened during a background run', running);
    running = false;
    cancelNext();
    phone.comeBack();
  });
}
