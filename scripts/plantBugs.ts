// Tests the simulation: plants each bug in a temporary copy of the source, and expects a violation.
// Words on the command line choose the bugs whose names contain them.
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PLANTED_BUGS, type PlantedBug } from '../test/simulation/plantedBugs';

const COPIED = ['src', 'server', 'scripts', 'test/node', 'test/simulation', 'tsconfig.json'];
const MOST_RUNS = 300;

interface Violation {
  promise: string;
  run: number;
}

function findViolation(copy: string, runs: number): Violation | undefined {
  const soak = ['--import', 'tsx', 'scripts/soak.ts', '--runs', `${runs}`, '--no-shrink'];
  const options = { cwd: copy, encoding: 'utf8', maxBuffer: Infinity } as const;
  const { status, stdout, stderr } = spawnSync(process.execPath, soak, options);
  if (status === 0) return undefined;
  const [, promise, run] = /Broken: (.*)[^]*\n(\d+) runs, 1 violations/.exec(stdout) ?? [];
  if (!promise) throw new Error(`The simulation crashed.\n${stdout}${stderr}`);
  return { promise, run: Number(run) };
}

function tryBug(copy: string, { file, right, wrong }: PlantedBug): Violation | undefined {
  const target = path.join(copy, 'src/common', file);
  const source = readFileSync(target, 'utf8');
  if (source.split(right).length !== 2) throw new Error(`${file} must hold "${right}" once.`);
  writeFileSync(target, source.replace(right, wrong));
  const violation = findViolation(copy, MOST_RUNS);
  writeFileSync(target, source);
  return violation;
}

const wanted = process.argv.slice(2).join(' ');
const copy = mkdtempSync(path.join(tmpdir(), 'planted-bugs-'));
try {
  for (const name of COPIED) cpSync(name, path.join(copy, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'), 'junction');
  const bugs = PLANTED_BUGS.filter(({ name }) => name.includes(wanted));
  if (bugs.length === 0) throw new Error(`No planted bug has "${wanted}" in its name.`);
  let lastRun = 1;
  for (const bug of bugs) {
    const found = tryBug(copy, bug);
    console.log(`${bug.name}: ${found ? `run ${found.run}, "${found.promise}"` : 'NOT CAUGHT'}`);
    if (found) lastRun = Math.max(lastRun, found.run);
    else process.exitCode = 1;
  }
  if (findViolation(copy, lastRun)) throw new Error('These runs fail with no bug planted, too.');
} finally {
  rmSync(copy, { recursive: true });
}
