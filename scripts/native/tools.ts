import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export const projectRoot = path.resolve(__dirname, '../..');
export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

export const installed = (...parts: string[]): string =>
  path.join(projectRoot, 'node_modules', ...parts);

const env = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Icons then come out the same whether or not this machine has sharp-cli.
  EXPO_IMAGE_UTILS_NO_SHARP: '1',
};

/** Runs a script from node_modules and resolves with its output. A failure carries its stderr. */
export async function runTool(script: string, args: string[], cwd = projectRoot): Promise<string> {
  const command = [installed(script), ...args];
  const { stdout } = await promisify(execFile)(process.execPath, command, {
    cwd,
    env,
    maxBuffer: Infinity,
  });
  return stdout;
}

/** Relative paths, with forward slashes. */
export async function listFiles(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)))
    .map((file) => file.replaceAll(path.sep, '/'));
}
