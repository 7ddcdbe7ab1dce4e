import { execFile, spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { buildServer } from '../../scripts/build/server';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Everything that it has printed so far. */
  output(): string;
  /** Returns the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

interface CommandResult {
  status: number | null;
  stdout: string;
  stderr: string;
}

export interface CommandLine {
  /** The built `field-capture` script. */
  file: string;
  run(args: string[], stdin?: string): CommandResult;
  /** As `run`, while other tests go on. */
  runAsync(args: string[], stdin?: string): Promise<CommandResult>;
  remove(): Promise<void>;
}

async function stop(child: ChildProcess, signal: NodeJS.Signals): Promise<number | null> {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill(signal);
    await once(child, 'close');
  }
  return child.exitCode;
}

/** Runs Node with these arguments, through `wrapper` if given, until it has printed a server's address. */
export function spawnServer(args: string[], wrapper: string[] = []): Promise<ServerProcess> {
  const [program = '', ...rest] = [...wrapper, process.execPath, ...args];
  const child = spawn(program, rest, { stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  let port: string | undefined;
  return new Promise((resolve, reject) => {
    const read = (chunk: Buffer): void => {
      output += chunk.toString();
      if (port || !(port = /https:\/\/localhost:(\d+)\s/.exec(output)?.[1])) return;
      resolve({
        url: `https://127.0.0.1:${port}`,
        pid: child.pid ?? 0,
        output: () => output,
        stop: (signal = 'SIGTERM') => stop(child, signal),
      });
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.on('close', () => reject(new Error(`The server did not start:\n${output}`)));
  });
}

/** Builds the command as it ships, under node_modules so that it finds its dependencies. */
export async function buildCommandLine(): Promise<CommandLine> {
  const cache = path.join(__dirname, '../../node_modules/.cache');
  await mkdir(cache, { recursive: true });
  const folder = await mkdtemp(path.join(cache, 'field-capture-'));
  await buildServer(path.join(folder, 'server'));
  const file = path.join(folder, 'server/cli.js');
  return {
    file,
    run: (args, input) => spawnSync(process.execPath, [file, ...args], { input, encoding: 'utf8' }),
    runAsync: (args, input) =>
      new Promise((resolve) => {
        const child = execFile(
          process.execPath,
          [file, ...args],
          { maxBuffer: Infinity },
          (_, stdout, stderr) => resolve({ status: child.exitCode, stdout, stderr }),
        );
        // A command may end without reading its input.
        child.stdin?.on('error', () => undefined).end(input);
      }),
    remove: () => rm(folder, { recursive: true }),
  };
}
