import { spawnSync } from 'node:child_process';
import { buildIfNeeded, installIfNeeded, projectRoot } from './bootstrap.mjs';

installIfNeeded();
buildIfNeeded();
const args = ['--import', 'tsx', 'scripts/runTests.ts', ...process.argv.slice(2)];
const { status } = spawnSync(process.execPath, args, { cwd: projectRoot, stdio: 'inherit' });
process.exitCode = status ?? 1;
