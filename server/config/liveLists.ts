import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { coalesce } from '../utils/coalesce';
import { withTimeout } from '../utils/withTimeout';
import type { DataFolder } from '../store/dataFolder';
import { getErrorMessage } from '../errors';
import type { ConfigFile } from './configFile';
import { parseListInBackground, readListFile, type PickList } from './listFile';
import { readStamp } from './reloading';
import type { ListSource } from './schema';

/** How long a file may take to answer before everything else goes on without it. */
const FILE_TIMEOUT_SECONDS = 2;

/** A list's last good entries, and why its file gives no newer ones. */
export interface ListState extends PickList {
  problem?: string;
}

function settlesInTime(work: Promise<unknown>): Promise<boolean> {
  return withTimeout(
    FILE_TIMEOUT_SECONDS * 1000,
    Promise.allSettled([work]).then(() => true),
    () => false,
  );
}

/** Follows one list's file, and reads it only when it has changed. */
class ListWatch {
  private stamp?: string;
  private overdue = false;

  constructor(
    private readonly file: string,
    readonly source: ListSource,
    private readonly onList: (list: PickList) => void,
    private readonly onProblem: (problem: string) => void,
  ) {}

  readonly refresh = coalesce(async () => {
    // A call to a hung share cannot be cancelled, and holds a thread, so no second one is made.
    if (this.overdue) return;
    const reading = this.readIfChanged();
    const done = reading
      .then(async (bytes) => {
        if (bytes) this.onList(await parseListInBackground({ bytes, source: this.source }));
      })
      .catch((error: unknown) => this.onProblem(getErrorMessage(error)));
    if (await settlesInTime(reading)) return done;

    this.overdue = true;
    this.stamp = undefined;
    this.onProblem(`no answer in ${FILE_TIMEOUT_SECONDS} seconds. If it is on a share, check that`);
    void done.then(() => (this.overdue = false));
  });

  private async readIfChanged(): Promise<Buffer | undefined> {
    const stamp = await readStamp(this.file);
    if (stamp === this.stamp) return undefined;
    this.stamp = undefined;
    const bytes = await readListFile(this.file);
    this.stamp = stamp;
    return bytes;
  }
}

/** The pick lists that a configuration names. A list that fails does not affect the others. */
export class LiveLists {
  private readonly lists = new Map<string, { watch: ListWatch; state: ListState }>();

  constructor(
    private readonly data: DataFolder,
    private readonly configFile: () => ConfigFile,
    private readonly onChange: (name: string, state: ListState) => void = () => undefined,
  ) {}

  get current(): Map<string, ListState> {
    const names = Object.keys(this.configFile().config.lists);
    return new Map(names.map((name) => [name, this.getState(name)]));
  }

  async refresh(): Promise<void> {
    const sources = this.configFile().config.lists;
    for (const name of this.lists.keys()) {
      if (!Object.hasOwn(sources, name)) this.lists.delete(name);
    }
    await Promise.all(Object.entries(sources).map((list) => this.getWatch(...list).refresh()));
  }

  private getState(name: string): ListState {
    return this.lists.get(name)?.state ?? { entries: [], version: '' };
  }

  private getWatch(name: string, source: ListSource): ListWatch {
    const known = this.lists.get(name)?.watch;
    if (known && isDeepStrictEqual(known.source, source)) return known;
    const update = (state: ListState): void => {
      const { version, problem } = list.state;
      const isSame = state.version === version && state.problem === problem;
      if (isSame || this.lists.get(name) !== list) return;
      list.state = state;
      this.onChange(name, state);
    };
    const watch = new ListWatch(path.resolve(this.data.root, source.file), source, update, (why) =>
      update({
        ...list.state,
        problem: this.configFile().mistake(['lists', name], `${source.file}: ${why}`),
      }),
    );
    const list: { watch: ListWatch; state: ListState } = { watch, state: this.getState(name) };
    this.lists.set(name, list);
    return watch;
  }
}

/** Reads each list once. One that cannot be read has no entries, and a `problem`. */
export async function readLists(
  data: DataFolder,
  file: ConfigFile,
): Promise<Map<string, ListState>> {
  const lists = new LiveLists(data, () => file);
  await lists.refresh();
  return lists.current;
}
