import { onHost } from '../host';

// The simulation is slower inside Jest's sandbox.
const { explore } = onHost<typeof import('./explore')>('./simulation/explore.ts');

const DELICATE_STATES = [
  'a background run ran out of time',
  'a draft learned that it had arrived',
  'a portal met a page',
  'a stopped server met a page',
  'a stored delete was settled',
  'an action met a full disk',
  'changed user with work unsent',
  'correction sent',
  'created in the background',
  'deleted too late',
  'deleted while sending',
  'edit: alreadySent',
  'edited with the outcome unknown',
  'flagged as differing',
  'history cleaned up',
  'killed during an action',
  'killed while sending',
  'lost, with no pages left to send',
  'opened during a background run',
  'ran out of automatic retries',
  'refused: kind_disabled',
  'refused: request_cancelled',
  'refused: session_expired',
  'refused: unknown_refs',
  'refused: unlicensed',
  'resumed a half-sent document',
  'resumed inside a page',
  'sent again after a restore',
  'sent again after more than 7 days',
  'signed in offline',
  'signed out with work unsent',
  'switched user with work unsent',
  'taken over by a user who was added again',
  'the server confirmed an offline sign-in',
  'used up the offline tries',
  'waited at no cost',
];

test('the outbox keeps its promises through 150 runs of faults', async () => {
  const { runs, reached, violation } = await explore({ runs: 150, seed: 1 });
  expect(violation).toBeUndefined();
  expect(runs).toBe(150);
  expect(DELICATE_STATES.filter((state) => !reached.has(state))).toEqual([]);
}, 240_000);
