import { setMaxListeners } from 'node:events';
import fc from 'fast-check';
import { Office } from './office';
import { simulate } from './run';
import { scenarios } from './scenario';

// The requests of one attempt share its signal, and more than ten of them can be open.
setMaxListeners(50);

export interface Options {
  runs: number;
  seed: number;
  /** Whether a violation is cut down to a small scenario, which takes many more runs. */
  shrink?: boolean;
}

export interface Exploration {
  runs: number;
  /** In how many runs each delicate state came about. */
  reached: Map<string, number>;
  /** The first violation, with its trace. */
  violation?: string;
}

/** Plays generated scenarios until one breaks a promise. A seed always gives the same ones. */
export async function explore({ runs, seed, shrink = true }: Options): Promise<Exploration> {
  const office = await Office.open();
  const reached = new Map<string, number>();
  const property = fc.asyncProperty(fc.noBias(scenarios), async (scenario) => {
    const time = await simulate(scenario, office);
    time.reached.forEach((state) => reached.set(state, (reached.get(state) ?? 0) + 1));
  });
  const details = await fc.check(property, { numRuns: runs, seed, endOnFailure: !shrink });
  office.server.close();
  const violation = details.failed ? String(details.errorInstance) : undefined;
  return { runs: details.numRuns, reached, violation };
}
