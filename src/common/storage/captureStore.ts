import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import {
  captureSchema,
  listFileNames,
  toInstant,
  type Capture,
  type Captures,
} from '../model/capture';
import type { Observable } from '../utils/observable';
import type { Picture } from '../interfaces/pictures';
import type { Platform } from '../interfaces/platform';
import { CAPTURE_UPGRADES } from './captureUpgrades';
import { decode, encode, reading, writing } from './format';
import { namesWithText, pageTextKey } from './pageTexts';

const KEY_PREFIX = 'capture/';
/** Small enough that a tap gets through between two batches. */
const LOAD_BATCH = 100;

/** Gives the changed capture, or undefined to leave it alone. */
export type Change = (capture: Capture) => Capture | undefined;

export interface CapturesState {
  /** Every user's captures, exactly as they are on disk. */
  all: Captures;
  /** The ids of the captures that the latest change stored or removed. */
  changed: readonly string[];
  loaded: boolean;
  /** Records that could not be read. They stay on disk, and so do their pages. */
  unreadable: number;
}

/** Writes run one at a time on the latest state, and reject with a `StorageError`. */
export interface CaptureStore {
  state: Observable<CapturesState>;
  get(id: string): Capture | undefined;
  /** Resolves once loading has begun. New captures can be written meanwhile. */
  open(): Promise<void>;
  whenLoaded(): Promise<void>;
  /** Stores the captures that `plan` gives, all or none, and removes the files that they drop. */
  write(plan: (all: Captures) => (Capture | undefined)[]): Promise<Capture[]>;
  update(id: string, change: Change): Promise<Capture | undefined>;
  remove(plan: (all: Captures) => Capture[]): Promise<void>;
  /** Stores the files, then the capture that names them. They are removed again if it is not stored. */
  writeWithFiles(
    contents: Record<string, Picture>,
    plan: (all: Captures) => Capture | undefined,
  ): Promise<Capture | undefined>;
  /**
   * Stores a file while `work` prepares the capture that will name it. `isStored` tells when and
   * whether it is on disk. It is removed again unless a capture names it by the end.
   */
  withEarlyFile<Result>(
    name: string,
    file: Picture,
    work: (isStored: Promise<boolean>) => Promise<Result>,
  ): Promise<Result>;
  /** Removes the files and page texts that a crash left behind. */
  sweep(): Promise<void>;
  idle(): Promise<void>;
}

function createView(byId: Map<string, Capture>): Captures {
  return {
    size: byId.size,
    get: (id) => byId.get(id),
    has: (id) => byId.has(id),
    keys: () => byId.keys(),
    values: () => byId.values(),
    forEach: (visit) => byId.forEach(visit),
  };
}

export function createCaptureStore({
  clock,
  log,
  records,
  files,
}: Pick<Platform, 'clock' | 'log' | 'records' | 'files'>): CaptureStore {
  const byId = new Map<string, Capture>();
  const state = createStore<CapturesState>(() => ({
    all: createView(byId),
    changed: [],
    loaded: false,
    unreadable: 0,
  }));
  const mutex = new Mutex();
  /** How many captures name each file. A correction shares its original's. */
  const fileUses = new Map<string, number>();
  const filesBeingWritten = new Set<string>();
  let loading = Promise.resolve();
  let keysLoading = new Set<string>();

  function countUses(names: string[], change: 1 | -1): void {
    for (const name of names) {
      const uses = (fileUses.get(name) ?? 0) + change;
      if (uses > 0) fileUses.set(name, uses);
      else fileUses.delete(name);
    }
  }

  /** Gives the files that no capture names any more. */
  function publish(stored: Capture[], removed: Capture[] = []): string[] {
    const before = [...stored, ...removed]
      .flatMap(({ id }) => byId.get(id) ?? [])
      .flatMap(listFileNames);
    countUses(stored.flatMap(listFileNames), 1);
    countUses(before, -1);
    stored.forEach((capture) => byId.set(capture.id, capture));
    removed.forEach((capture) => byId.delete(capture.id));
    state.setState({ all: createView(byId), changed: [...stored, ...removed].map(({ id }) => id) });
    return before.filter((name) => !fileUses.has(name));
  }

  // A file that will not go now harms nothing, and the next sweep tries again.
  async function removeFiles(names: string[]): Promise<void> {
    for (const name of names) {
      await records
        .removeMany([pageTextKey(name)])
        .then(() => files.remove(name))
        .catch((error: unknown) => log.error('page file not removed', error, { name }));
    }
  }

  async function read(keys: string[]): Promise<Capture[]> {
    try {
      const texts = await records.getMany(keys);
      return keys.flatMap((key) => decode(captureSchema, texts[key], CAPTURE_UPGRADES) ?? []);
    } catch (error) {
      if (keys.length === 1) log.error('capture not read', error, { key: keys[0] });
      // One bad row can fail its whole batch.
      return keys.length > 1 ? (await Promise.all(keys.map((key) => read([key])))).flat() : [];
    }
  }

  async function load(keys: string[]): Promise<void> {
    const found: Capture[] = [];
    for (let start = 0; start < keys.length; start += LOAD_BATCH) {
      found.push(...(await read(keys.slice(start, start + LOAD_BATCH))));
    }
    keysLoading.clear();
    const unreadable = keys.length - found.length;
    if (unreadable > 0) log.info('captures are unreadable', { unreadable });
    publish(found);
    state.setState({ changed: [], loaded: true, unreadable });
  }

  const write: CaptureStore['write'] = async (plan) => {
    const { stored, dropped } = await mutex.runExclusive(async () => {
      let planned = plan(state.getState().all);
      // A reloaded browser tab can name a draft that is on disk but not yet read.
      if (planned.some((capture) => capture && keysLoading.has(KEY_PREFIX + capture.id))) {
        await loading;
        planned = plan(state.getState().all);
      }
      const updatedAt = toInstant(clock.now());
      const stored = planned.flatMap((capture) => (capture ? { ...capture, updatedAt } : []));
      if (stored.length === 0) return { stored, dropped: [] };
      const entries = stored.map((capture) => [KEY_PREFIX + capture.id, encode(capture)] as const);
      await writing(records.setMany(Object.fromEntries(entries)));
      return { stored, dropped: publish(stored) };
    });
    await removeFiles(dropped);
    return stored;
  };

  return {
    state,
    write,
    get: (id) => byId.get(id),
    whenLoaded: () => loading,
    idle: () => mutex.waitForUnlock(),

    async open() {
      const keys = await reading(records.getAllKeys());
      keysLoading = new Set(keys.filter((key) => key.startsWith(KEY_PREFIX)));
      loading = load(Array.from(keysLoading));
    },

    async update(id, change) {
      const [stored] = await write((all) => {
        const capture = all.get(id);
        return [capture && change(capture)];
      });
      return stored;
    },

    async remove(plan) {
      const dropped = await mutex.runExclusive(async () => {
        const toRemove = plan(state.getState().all);
        if (toRemove.length === 0) return [];
        await writing(records.removeMany(toRemove.map(({ id }) => KEY_PREFIX + id)));
        return publish([], toRemove);
      });
      await removeFiles(dropped);
    },

    async writeWithFiles(contents, plan) {
      const names = Object.keys(contents);
      names.forEach((name) => filesBeingWritten.add(name));
      let stored: Capture | undefined;
      try {
        const keeping = Object.entries(contents).map(([name, file]) => files.keep(file, name));
        // If one fails, the others must end before the clean-up below.
        await Promise.allSettled(keeping);
        await writing(Promise.all(keeping));
        [stored] = await write((all) => [plan(all)]);
        return stored;
      } finally {
        if (!stored) await removeFiles(names);
        names.forEach((name) => filesBeingWritten.delete(name));
      }
    },

    async withEarlyFile(name, file, work) {
      filesBeingWritten.add(name);
      const isStored = files.keep(file, name).then(
        () => true,
        (error: unknown) => {
          log.error('file not stored', error, { name });
          return false;
        },
      );
      try {
        return await work(isStored);
      } finally {
        if ((await isStored) && !fileUses.has(name)) await removeFiles([name]);
        filesBeingWritten.delete(name);
      }
    },

    async sweep() {
      await loading;
      // There is no telling which files an unreadable record names.
      if (state.getState().unreadable > 0) return;
      const names = new Set([...(await reading(files.list())), ...(await namesWithText(records))]);
      await removeFiles(
        Array.from(names).filter((name) => !fileUses.has(name) && !filesBeingWritten.has(name)),
      );
    },
  };
}
