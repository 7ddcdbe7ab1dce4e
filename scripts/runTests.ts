import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { JSONReport } from '@playwright/test/reporter';
import { ensureChromium, HOW_TO_GET_CHROMIUM } from './chromium';

interface Tally {
  passed: number;
  failed: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
}

/** Each suite's Jest projects and Playwright arguments. `quick` and `long` together run every test. */
const SUITES = {
  quick: { projects: ['node', 'ios', 'android'], browserArgs: ['--grep-invert', '@long'] },
  long: { projects: ['long-node', 'long-android'], browserArgs: ['--grep', '@long'] },
  acceptance: { projects: [], browserArgs: ['acceptance.spec.ts'] },
};

/** A test worker soon needs a large heap, and growing into one by steps costs it many collections. */
const HEAP_OPTIONS = [
  '--min-semi-space-size=64',
  '--max-semi-space-size=64',
  '--initial-old-space-size=1024',
];

/** Runs a tool that writes a JSON report. One that crashes or exits badly counts as a failure. */
function runTool<Report>(
  cli: string,
  options: (reportFile: string) => { args: string[]; env?: Record<string, string> },
  count: (report: Report) => Tally,
): Tally {
  const folder = mkdtempSync(path.join(tmpdir(), 'field-capture-report-'));
  const reportFile = path.join(folder, 'report.json');
  const { args, env } = options(reportFile);
  const { status } = spawnSync(process.execPath, [...HEAP_OPTIONS, require.resolve(cli), ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
  });
  const { passed, failed } = existsSync(reportFile)
    ? count(JSON.parse(readFileSync(reportFile, 'utf8')) as Report)
    : { passed: 0, failed: 1 };
  rmSync(folder, { recursive: true });
  return { passed, failed: status === 0 ? failed : Math.max(failed, 1) };
}

function runJest(projects: string[]): Tally {
  return runTool<JestReport>(
    'jest/bin/jest',
    (reportFile) => ({
      // The phone tests take their language from the machine, and expect English.
      env: { LC_ALL: 'en_US.UTF-8' },
      args: ['--json', '--outputFile', reportFile, '--selectProjects', ...projects],
    }),
    (report) => ({
      passed: report.numPassedTests,
      failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    }),
  );
}

function runPlaywright(browserArgs: string[]): Tally {
  return runTool<JSONReport>(
    '@playwright/test/cli',
    (reportFile) => ({
      args: ['test', '--reporter=list,json', ...browserArgs],
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
    }),
    ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.flaky }),
  );
}

const { projects, browserArgs } = SUITES[(process.argv[2] ?? 'quick') as keyof typeof SUITES];
const hasChromium = ensureChromium() !== undefined;
const tallies = projects.length > 0 ? [runJest(projects)] : [];
if (hasChromium) {
  tallies.push(runPlaywright(browserArgs));
} else {
  console.error(HOW_TO_GET_CHROMIUM);
  tallies.push({ passed: 0, failed: 1 });
}

const total = (key: keyof Tally): number => tallies.reduce((sum, tally) => sum + tally[key], 0);
console.log(`${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') === 0 ? 0 : 1;
