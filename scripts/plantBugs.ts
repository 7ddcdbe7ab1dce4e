// Tests the simulation: plants each bug in a temporary copy of the source, and expects a violation.
// Words on the command line choose the bugs whose names contain them.
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PLANTED_BUGS, type PlantedBug } from '../test/simulation/plantedBugs';

const COPIED = ['src', 'server', 'scripts', 'test/node', 'test/simulation', 'tsconfig.json'];
const SOAK = ['--import', 'tsx', 'scripts/soak.ts', '--runs', '1000', '--no-shrink'];

function soakWithBug(copy: string, bug: PlantedBug): { caught: boolean; text: string } {
  const file = path.join(copy, 'src/common', bug.file);
  const source = readFileSync(file, 'utf8');
  if (source.split(bug.right).length !== 2) {
    return { caught: false, text: `NOT PLANTED: ${bug.file} must hold "${bug.right}" once` };
  }
  writeFileSync(file, source.replace(bug.right, bug.wrong));
  const { stdout, stderr } = spawnSync(process.execPath, SOAK, {
    cwd: copy,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  writeFileSync(file, source);
  const [, promise, run] = /Broken: (.*)[^]*\n(\d+) runs, 1 violations/.exec(stdout) ?? [];
  return promise
    ? { caught: true, text: `caught in run ${run}, by "${promise}"` }
    : { caught: false, text: `NOT CAUGHT\n${stdout.slice(-300)}${stderr}` };
}

const wanted = process.argv.slice(2).join(' ');
const copy = mkdtempSync(path.join(tmpdir(), 'planted-bugs-'));
try {
  for (const name of COPIED) cpSync(name, path.join(copy, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'), 'junction');
  const bugs = PLANTED_BUGS.filter(({ name }) => name.includes(wanted));
  if (bugs.length === 0) throw new Error(`No planted bug has "${wanted}" in its name.`);
  for (const bug of bugs) {
    const { caught, text } = soakWithBug(copy, bug);
    console.log(`${bug.name}: ${text}`);
    if (!caught) process.exitCode = 1;
  }
} finally {
  rmSync(copy, { recursive: true });
}
