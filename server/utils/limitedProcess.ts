import { fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { Mutex } from 'async-mutex';
import { locateScript } from './workerScripts';

/** What one file may cost. Processor time is counted, so a busy machine changes no verdict. */
export const MOST_MEMORY_MB = 400;
export const MOST_CPU_SECONDS = 20;
/** Past this, the process gets too little of the machine to tell anything about the file. */
const LONGEST_WAIT_MS = 120_000;
/** A process that earlier files have grown is replaced, so that a later file is not charged for it. */
const MOST_KEPT_MB = 180;
const IDLE_MS = 15_000;

/** `overLimit` is the file's doing. `unavailable` is not, and a later try may succeed. */
export type Outcome<Result> = { result: Result } | { failure: 'overLimit' | 'unavailable' };
export type Reply<Result> = Outcome<Result> & { memoryMb: number };

/**
 * Parses foreign files, one at a time, in a script that calls `serveJobs`. A thread would not do:
 * its limits leave out buffers and native code, and its crash can end the server.
 */
export class LimitedProcess<Result> {
  private readonly turns = new Mutex();
  private child: ChildProcess | undefined;
  private idleTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly folder: string,
    private readonly script: string,
  ) {}

  /** `read` is called at the file's turn, so that memory has to hold only one. */
  run(read: () => Promise<Buffer>): Promise<Outcome<Result>> {
    return this.turns.runExclusive(async () => {
      const bytes = await read();
      clearTimeout(this.idleTimer);
      const reply = await this.ask(bytes);
      if ('failure' in reply || reply.memoryMb > MOST_KEPT_MB) this.stop();
      else this.idleTimer = setTimeout(() => this.stop(), IDLE_MS).unref();
      return reply;
    });
  }

  private ask(bytes: Buffer): Promise<Reply<Result>> {
    const child = this.child?.connected ? this.child : (this.child = this.start());
    return new Promise((resolve) => {
      const settle = (reply: Reply<Result>): void => {
        clearTimeout(timer);
        child.off('message', settle).off('disconnect', giveUp).off('error', giveUp);
        resolve(reply);
      };
      const giveUp = (): void => settle({ failure: 'unavailable', memoryMb: 0 });
      const timer = setTimeout(giveUp, LONGEST_WAIT_MS);
      child.on('message', settle).on('disconnect', giveUp).on('error', giveUp);
      if (child.connected) child.send(bytes);
    });
  }

  private start(): ChildProcess {
    const { file, execArgv } = locateScript(this.folder, this.script);
    const stdio = ['ignore', 'ignore', 'inherit', 'ipc'] satisfies ForkOptions['stdio'];
    const child = fork(file, { execArgv, stdio, serialization: 'advanced' });
    // An error between jobs must not end the server. The next job starts another process.
    child.on('error', () => undefined).unref();
    child.channel?.unref();
    return child;
  }

  private stop(): void {
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }
}
