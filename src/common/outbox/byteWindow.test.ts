import { setImmediate } from 'node:timers/promises';
import { createManualClock } from '../../../test/node/manualClock';
import { createByteWindow } from './byteWindow';

function windowWith(sizesKb) {
  const clock = createManualClock();
  const window = createByteWindow(clock);
  const admitted = [];
  const controllers = sizesKb.map((kb) => {
    const controller = new AbortController();
    window.enter(kb * 1000, controller.signal).then(
      (leave) => admitted.push(leave),
      () => undefined,
    );
    return controller;
  });
  const count = async () => {
    await setImmediate();
    return admitted.length;
  };
  return { clock, admitted, controllers, count };
}

test.each([
  [[200, 200, 200, 200], 3],
  [[400, 400, 400], 2],
  [[10, 10, 10, 10, 10, 10], 5],
  [[2000, 10], 1],
  [[10, 2000, 10], 1],
])('of pages of %j kB, the first %i go at once', async (sizes, expected) => {
  expect(await windowWith(sizes).count()).toBe(expected);
});

test('a page that gives up its place lets those behind it go', async () => {
  const { controllers, count } = windowWith([10, 2000, 10]);
  controllers[1].abort();
  expect(await count()).toBe(2);
});

test('pages that ended together are followed by pages that start apart', async () => {
  const { clock, admitted, count } = windowWith(Array(6).fill(200));
  await count();
  clock.advance(2400);
  admitted.forEach((leave) => leave({ uploaded: true }));
  const atOnce = await count();
  expect(atOnce).toBeLessThan(6);
  clock.advance(500);
  expect(await count()).toBe(atOnce);
  clock.advance(100);
  expect(await count()).toBe(atOnce + 1);
});

test('a page that failed slowly does not slow the next ones', async () => {
  const { clock, admitted, count } = windowWith(Array(6).fill(200));
  await count();
  clock.advance(100_000);
  admitted.forEach((leave) => leave({ uploaded: false }));
  expect(await count()).toBe(6);
});
