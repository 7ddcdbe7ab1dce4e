import { until } from '../contract/rig';
import { allRequestsCrossing } from '../phone/fakes/blobUtilRequests';
import { phone } from '../phone/phone';
import { world } from './world';

/**
 * Makes requests queue for a link of this speed, on the test's clock. The library hears nothing
 * while a body crosses, as if a socket buffer had taken it all. The function returned runs the
 * clock until `done`, and resolves with the seconds that passed.
 */
export function slowLink(bitsPerSecond: number) {
  const { clock } = world;
  let freeAt = 0;

  phone.cross = (bytes, timeoutMs) =>
    new Promise((resolve, reject) => {
      freeAt = Math.max(freeAt, clock.now()) + (bytes * 8000) / bitsPerSecond;
      const waitMs = freeAt - clock.now();
      clock.after(Math.min(waitMs, timeoutMs), () => {
        if (waitMs > timeoutMs) reject(new Error('The request timed out.'));
        else resolve();
      });
    });

  return async function runUntil(done: () => boolean) {
    const start = clock.now();
    for (;;) {
      // Time stands still while the real server is at work.
      await until(() => done() || allRequestsCrossing());
      if (done()) return (clock.now() - start) / 1000;
      clock.advance(clock.untilNext());
    }
  };
}
