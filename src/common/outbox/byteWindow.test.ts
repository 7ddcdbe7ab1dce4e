import { setImmediate } from 'node:timers/promises';
import { createManualClock } from '../../../test/node/manualClock';
import { createByteWindow } from './byteWindow';

function windowWith(sizesKb, prepare = (_window) => {}) {
  const clock = createManualClock();
  const window = createByteWindow(clock);
  prepare(window);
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
  return { clock, window, controllers, count };
}

const cutOnce = (window) => window.startPiece(1).wasCut();

test.each([
  [[200, 200, 200, 200], 3, 2],
  [[10, 10, 10, 10, 10, 10], 5, 5],
  [[2000, 10, 400, 10], 3, 1],
])('of pages of %j kB, %i go at once, and %i after a cut', async (sizes, atFirst, afterCut) => {
  expect(await windowWith(sizes).count()).toBe(atFirst);
  expect(await windowWith(sizes, cutOnce).count()).toBe(afterCut);
});

test('a page that gives up its place lets those behind it go', async () => {
  const { controllers, count } = windowWith([10, 2000, 10], cutOnce);
  controllers[1].abort();
  expect(await count()).toBe(2);
});

test('one cut halves the pieces once, and only quick arrivals make them whole again', () => {
  const { clock, window } = windowWith([5000]);
  const next = () => window.startPiece(5_000_000);
  [next(), next()].forEach((piece) => piece.wasCut());
  const slow = next();
  clock.advance(10_000);
  slow.arrived();
  expect(next().bytes).toBe(300 * 1024);
  for (let pieces = 0; pieces < 10; pieces++) next().arrived();
  expect(next().bytes).toBe(5_000_000);
});
