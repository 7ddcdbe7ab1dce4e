import { createManualClock } from '../../../test/node/manualClock';
import { createDeadlines } from './deadlines';

function secondsAllowed(...requestBytes) {
  const clock = createManualClock(0);
  const deadlines = createDeadlines(clock);
  const expiredAt = [];
  requestBytes.forEach((bytes, at) => deadlines.start(bytes, () => (expiredAt[at] = clock.now())));
  clock.advance(3_600_000);
  return expiredAt.map((ms) => ms / 1000);
}

test('a call with nothing beside it has 30 s', () => {
  expect(secondsAllowed(0)).toEqual([30]);
});

test('a page has one more second for each 8 kB', () => {
  expect(secondsAllowed(2_000_000)).toEqual([280]);
});

test('requests that share the link each allow for all of its bytes', () => {
  expect(secondsAllowed(0, 200_000, 200_000, 200_000)).toEqual([105, 105, 105, 105]);
});

test('a request that has ended neither expires nor counts', () => {
  const clock = createManualClock(0);
  const deadlines = createDeadlines(clock);
  const expired = [];
  deadlines.start(800_000, () => expired.push('page'))();
  deadlines.start(0, () => expired.push(clock.now()));
  clock.advance(3_600_000);
  expect(expired).toEqual([30_000]);
});
