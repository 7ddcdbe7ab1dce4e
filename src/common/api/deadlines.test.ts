import { createManualClock } from '../../../test/node/manualClock';
import { createDeadlines } from './deadlines';

function threeRequests() {
  const clock = createManualClock(0);
  const deadlines = createDeadlines(clock);
  const seconds = [];
  const requests = [0, 1, 2].map((at) => deadlines.start(() => (seconds[at] = clock.now() / 1000)));
  return { clock, requests, seconds };
}

test('confirmed progress gives 30 s more to a request and those behind it, not to older ones', () => {
  const { clock, requests, seconds } = threeRequests();
  clock.advance(20_000);
  requests[1].extend();
  clock.advance(3_600_000);
  expect(seconds).toEqual([30, 50, 50]);
});

test('a request that has ended neither expires nor extends another', () => {
  const { clock, requests, seconds } = threeRequests();
  clock.advance(20_000);
  requests[0].end();
  requests[0].extend();
  clock.advance(3_600_000);
  expect(seconds).toEqual([undefined, 30, 30]);
});
