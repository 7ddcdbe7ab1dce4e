import { onHost } from '../host';

// The simulation is slower inside Jest's sandbox.
const fc = onHost<typeof import('fast-check')>('fast-check');
const { explore } = onHost<typeof import('./explore')>('./simulation/explore.ts');
const { Office } = onHost<typeof import('./office')>('./simulation/office.ts');
const { simulate } = onHost<typeof import('./run')>('./simulation/run.ts');
const { scenarios } = onHost<typeof import('./scenario')>('./simulation/scenario.ts');

test('the outbox keeps its promises through 40 runs of faults', async () => {
  const { runs, violation } = await explore({ runs: 40, seed: 3 });
  expect(violation).toBeUndefined();
  expect(runs).toBe(40);
}, 240_000);

test('a scenario plays out the same way every time', async () => {
  const office = await Office.open();
  for (const scenario of fc.sample(fc.noBias(scenarios), { numRuns: 10, seed: 2 })) {
    const { trace } = await simulate(scenario, office);
    expect((await simulate(scenario, office)).trace).toEqual(trace);
  }
  office.server.close();
});
