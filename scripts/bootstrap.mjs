// Runs before anything is installed, so it is plain JavaScript on Node's own modules.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const projectRoot = fileURLToPath(new URL('..', import.meta.url));

const BUILD_INPUTS = [
  ...['App.tsx', 'index.web.tsx', 'package.json', 'package-lock.json', 'tsconfig.json'],
  ...['assets', 'scripts', 'server', 'src', 'web'],
];
const BUILD_OUTPUTS = [
  'dist/server/cli.js',
  'dist/web/sw.js',
  'src/common/reading/receipt/chainNames.generated.json',
];
// Install scripts are not needed, and ours would start this again. An outer `npm pack --dry-run`
// or `npm install --global` passes its options down, so those are switched off by name.
const INSTALL =
  'npm install --no-save --include=dev --ignore-scripts --no-global --no-dry-run --no-audit --no-fund --loglevel=error';

/** @type {(...parts: string[]) => string} */
const inProject = (...parts) => path.join(projectRoot, ...parts);

/**
 * Runs one step of the setup. All goes to stderr, so that a command's own output can be piped.
 * @param {string} title
 * @param {string} command
 */
function step(title, command) {
  console.error(`${title}…`);
  const { status } = spawnSync(command, { cwd: projectRoot, shell: true, stdio: ['ignore', 2, 2] });
  if (status === 0) return;
  console.error(`${title} failed. The cause is shown above; mend it and run this again.`);
  process.exit(status ?? 1);
}

/** @type {(file: string) => Record<string, { version?: string, optional?: boolean }>} */
const readPackages = (file) =>
  existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};

/** @returns {boolean} */
function isInstalled() {
  // npm writes this record last, so an interrupted install has none.
  const installed = readPackages(inProject('node_modules', '.package-lock.json'));
  return Object.entries(readPackages(inProject('package-lock.json'))).every(
    ([name, { version, optional }]) => !name || optional || installed[name]?.version === version,
  );
}

/** @type {(file: string) => string[]} */
const filesUnder = (file) =>
  statSync(file).isDirectory()
    ? readdirSync(file).flatMap((name) => filesUnder(path.join(file, name)))
    : [file];

/** @returns {string} */
function hashOfBuildInputs() {
  const hash = createHash('sha256');
  for (const file of BUILD_INPUTS.flatMap((input) => filesUnder(inProject(input))).sort()) {
    if (/\.(?:test\.tsx?|generated\.json)$/.test(file)) continue;
    hash.update(path.relative(projectRoot, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

export function applyPatches() {
  step('Patching libraries', 'node node_modules/patch-package/index.js --error-on-fail');
}

/** @returns {boolean} Whether there was anything to install. */
export function installIfNeeded() {
  if (isInstalled()) return false;
  step('Installing packages (a minute or two, the first time)', INSTALL);
  applyPatches();
  return true;
}

export function buildIfNeeded() {
  const stamp = inProject('dist', '.inputs');
  const inputs = hashOfBuildInputs();
  const built = [stamp, ...BUILD_OUTPUTS.map((file) => inProject(file))];
  if (built.every(existsSync) && readFileSync(stamp, 'utf8') === inputs) return;
  step('Building the server and the browser app', 'node --import tsx scripts/build.ts');
  writeFileSync(stamp, inputs);
}

/**
 * Runs the server's command line in this process, so that signals and stdin reach it.
 * @param {string[]} args
 * @returns {Promise<void>}
 */
export async function runServer(args) {
  installIfNeeded();
  buildIfNeeded();
  const cli = inProject('dist/server/cli.js');
  // npm moves to the project's root, but relative paths mean the folder where the user typed them.
  process.chdir(process.env.INIT_CWD ?? '.');
  process.argv = [process.execPath, cli, ...args];
  await import(pathToFileURL(cli).href);
}
