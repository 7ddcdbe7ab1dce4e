import fc from 'fast-check';
import { explore } from './explore';
import { Office } from './office';
import { simulate } from './run';
import { scenarios } from './scenario';

const DELICATE_STATES = [
  'an action met a full disk',
  'arrived after its deletion',
  'changed user with work unsent',
  'correction sent',
  'delete: alreadySent',
  'delete: mayStillArrive',
  'deleted while sending',
  'edit: alreadySent',
  'edit: mayStillArrive',
  'flagged as differing',
  'history cleaned up',
  'killed during an action',
  'killed while sending',
  'ran out of automatic retries',
  'refused: kind_disabled',
  'refused: session_expired',
  'refused: unknown_refs',
  'refused: unlicensed',
  'resumed a half-sent document',
  'signed out with work unsent',
  'waited at no cost',
];

test('the outbox keeps its promises through 300 runs of faults', async () => {
  const { runs, reached, violation } = await explore({ runs: 300, seed: 1 });
  expect(violation).toBeUndefined();
  expect(runs).toBe(300);
  expect(DELICATE_STATES.filter((state) => !reached.has(state))).toEqual([]);
}, 240_000);

test('a scenario plays out the same way every time', async () => {
  const office = await Office.open();
  for (const scenario of fc.sample(fc.noBias(scenarios), { numRuns: 10, seed: 2 })) {
    const { trace } = await simulate(scenario, office);
    expect((await simulate(scenario, office)).trace).toEqual(trace);
  }
  office.server.close();
});
