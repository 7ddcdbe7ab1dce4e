import { Mutex } from 'async-mutex';
import type { Clock, Log, LogDetails, Records } from '../../interfaces/platform';

const KEY = 'log';
const MAX_LINES = 500;
const MAX_LINE_LENGTH = 300;
const STACK_FRAMES = 6;
const MAX_CAUSES = 3;

/** A library's message can quote its input, so quoted text and long numbers are left out. */
function withoutValues(message: string): string {
  return message
    .replace(/\s+/g, ' ')
    .replace(/".*"|'.*'|“.*”/g, '"…"')
    .replace(/\d(?:[ ./-]?\d){11,}/g, '…');
}

function describeError(error: unknown, depth = 0): string[] {
  if (!(error instanceof Error)) return [`  thrown: ${typeof error}`];
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /:\d+:\d+/.test(line))
    .slice(0, STACK_FRAMES)
    .map((line) => `    ${line.trim()}`);
  const causes = error.cause && depth < MAX_CAUSES ? describeError(error.cause, depth + 1) : [];
  return [`  ${error.name}: ${withoutValues(error.message)}`, ...frames, ...causes];
}

/** Keeps its last lines in one record. Those that cannot be stored go with the next entry. */
export function createLog(clock: Clock, records: Pick<Records, 'getMany' | 'setMany'>): Log {
  const mutex = new Mutex();
  let stored: string[] | undefined;
  let unstored: string[] = [];

  async function store(): Promise<void> {
    stored ??= (await records.getMany([KEY]))[KEY]?.split('\n') ?? [];
    const added = unstored.length;
    if (added === 0) return;
    const lines = [...stored, ...unstored].slice(-MAX_LINES);
    await records.setMany({ [KEY]: lines.join('\n') });
    stored = lines;
    unstored = unstored.slice(added);
  }

  const tryToStore = (): Promise<void> =>
    mutex.runExclusive(() => store().catch(() => void (unstored = unstored.slice(-MAX_LINES))));

  function add(event: string, details: LogDetails | undefined, more: string[]): void {
    const time = new Date(clock.now()).toISOString();
    const heading = `${time} ${event}${details ? ` ${JSON.stringify(details)}` : ''}`;
    unstored.push(...[heading, ...more].map((line) => line.slice(0, MAX_LINE_LENGTH)));
    void tryToStore();
  }

  return {
    info: (event, details) => add(event, details, []),
    error: (event, error, details) => add(event, details, describeError(error)),
    async read() {
      await tryToStore();
      return [...(stored ?? []), ...unstored].slice(-MAX_LINES).join('\n');
    },
  };
}
