import { spawn } from 'node:child_process';
import { once } from 'node:events';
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

/** Runs a tool that writes a JSON report. One that crashes or exits badly counts as a failure. */
async function runTool<Report>(
  cli: string,
  options: (reportFile: string) => { args: string[]; env?: Record<string, string> },
  count: (report: Report) => Tally,
): Promise<Tally> {
  const folder = mkdtempSync(path.join(tmpdir(), 'field-capture-report-'));
  const reportFile = path.join(folder, 'report.json');
  const { args, env } = options(reportFile);
  const tool = spawn(process.execPath, [require.resolve(cli), ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    // Given the terminal, the two tools would redraw each other's lines.
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  tool.stdout.pipe(process.stdout);
  tool.stderr.pipe(process.stderr);
  const [status] = await once(tool, 'close');
  const { passed, failed } = existsSync(reportFile)
    ? count(JSON.parse(readFileSync(reportFile, 'utf8')) as Report)
    : { passed: 0, failed: 1 };
  rmSync(folder, { recursive: true });
  return { passed, failed: status === 0 ? failed : Math.max(failed, 1) };
}

function runJest(): Promise<Tally> {
  return runTool<JestReport>(
    'jest/bin/jest',
    (reportFile) => ({
      // The phone tests take their language from the machine, and expect English.
      env: { LC_ALL: 'en_US.UTF-8' },
      args: ['--json', '--outputFile', reportFile],
    }),
    (report) => ({
      passed: report.numPassedTests,
      failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    }),
  );
}

async function runPlaywright(files: string[]): Promise<Tally> {
  if (!ensureChromium()) {
    console.error(HOW_TO_GET_CHROMIUM);
    return { passed: 0, failed: 1 };
  }
  return runTool<JSONReport>(
    '@playwright/test/cli',
    (reportFile) => ({
      args: ['test', '--reporter=list,json', ...files],
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
    }),
    ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.flaky }),
  );
}

/** Jest and Chromium run side by side, so that one works while the other waits for a timer or the disk. */
async function runTests(acceptanceOnly: boolean): Promise<void> {
  const tallies = await Promise.all(
    acceptanceOnly ? [runPlaywright(['acceptance.spec.ts'])] : [runPlaywright([]), runJest()],
  );
  const total = (key: keyof Tally): number => tallies.reduce((sum, tally) => sum + tally[key], 0);
  console.log(`${total('passed')} passed, ${total('failed')} failed`);
  process.exitCode = total('failed') === 0 ? 0 : 1;
}

void runTests(process.argv[2] === 'acceptance');
