import { stat } from 'node:fs/promises';
import { coalesce } from '../utils/coalesce';
import { getErrorMessage } from '../errors';

/** A value that is read from files, and again when they change. */
export interface Reloading<Value> {
  readonly current: Value;
  /** Takes up any change. After a bad one, `current` stays as it was. */
  refresh(): Promise<void>;
}

interface Source<Value> {
  /** Must pass each file to `uses` before it reads it. */
  load(uses: (file: string) => Promise<void>): Promise<Value>;
  onChange(value: Value, previous: Value): void;
  onMistake(message: string): void;
}

/** Polled rather than watched, since file watchers miss changes on network shares. */
export function readStamp(file: string): Promise<string> {
  return stat(file).then(
    ({ ino, size, mtimeMs, ctimeMs }) => [ino, size, mtimeMs, ctimeMs].join(),
    () => 'missing',
  );
}

/** Throws if the first reading fails, since there is nothing good to fall back on. */
export async function watchFiles<Value>(source: Source<Value>): Promise<Reloading<Value>> {
  const stamps = new Map<string, string>();
  const load = (): Promise<Value> => {
    stamps.clear();
    return source.load(async (file) => void stamps.set(file, await readStamp(file)));
  };
  let current = await load();

  return {
    get current() {
      return current;
    },
    refresh: coalesce(async () => {
      const changes = [...stamps].map(async ([file, stamp]) => stamp !== (await readStamp(file)));
      if (!(await Promise.all(changes)).includes(true)) return;
      try {
        const previous = current;
        current = await load();
        source.onChange(current, previous);
      } catch (error) {
        source.onMistake(getErrorMessage(error));
      }
    }),
  };
}
