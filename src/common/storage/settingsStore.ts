import { Mutex } from 'async-mutex';
import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../utils/observable';
import { LANGUAGE_CHOICES } from '../model/language';
import type { Platform } from '../interfaces/platform';
import { decode, encode, reading, writing } from './format';
import type { Account } from './sessionRecords';

const KEY = 'settings';

const storedSchema = z.object({
  /** Usernames, since a restore can give a person a new id. */
  wifiOnlyUsers: z._default(z.array(z.string()), []),
  /** Releases 1.0 and 1.1 kept one choice for the device. */
  wifiOnly: z.optional(z.boolean()),
  imageQuality: z.enum(['standard', 'high']),
  // Release 1.0 stored none.
  language: z._default(z.enum(LANGUAGE_CHOICES), 'device'),
});
type Stored = z.infer<typeof storedSchema>;

/** `wifiOnly` is the user's own, since it holds their documents back. The rest are the device's. */
export type Settings = Pick<Stored, 'imageQuality' | 'language'> & { wifiOnly: boolean };

export interface SettingsStore {
  state: Observable<Settings>;
  /** Call it once the session is open. */
  open(): Promise<void>;
  /** Rejects with a `StorageError`, and then nothing has changed. */
  update(change: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(
  { records, log }: Pick<Platform, 'records' | 'log'>,
  session: Observable<Record<'account' | 'lastAccount', Account | null>>,
): SettingsStore {
  let stored: Stored = { wifiOnlyUsers: [], imageQuality: 'standard', language: 'device' };
  const mutex = new Mutex();

  function findUsername(): string {
    const { account, lastAccount } = session.getState();
    return (account ?? lastAccount)?.username ?? '';
  }

  function describe(): Settings {
    const { wifiOnlyUsers, imageQuality, language } = stored;
    return { wifiOnly: wifiOnlyUsers.includes(findUsername()), imageQuality, language };
  }

  function applyChange({ wifiOnly, ...rest }: Partial<Settings>): Stored {
    if (wifiOnly === undefined) return { ...stored, ...rest };
    const others = stored.wifiOnlyUsers.filter((name) => name !== findUsername());
    const wifiOnlyUsers = wifiOnly ? [...others, findUsername()] : others;
    return { ...stored, ...rest, wifiOnlyUsers, wifiOnly: undefined };
  }

  const save = (next: Stored): Promise<void> => writing(records.setMany({ [KEY]: encode(next) }));
  const state = createStore<Settings>(describe);
  session.subscribe(() => {
    if (describe().wifiOnly !== state.getState().wifiOnly) state.setState(describe());
  });

  return {
    state,
    async open() {
      stored = decode(storedSchema, (await reading(records.getMany([KEY])))[KEY]) ?? stored;
      if (stored.wifiOnly) {
        stored = applyChange({ wifiOnly: true });
        await save(stored).catch((error: unknown) => log.error('settings not upgraded', error));
      }
      state.setState(describe());
    },
    update: (change) =>
      mutex.runExclusive(async () => {
        const next = applyChange(change);
        await save(next);
        stored = next;
        state.setState(describe());
      }),
  };
}
