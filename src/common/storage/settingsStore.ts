import { Mutex } from 'async-mutex';
import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../utils/observable';
import { LANGUAGE_CHOICES } from '../model/language';
import type { Records } from '../interfaces/platform';
import { decode, encode, reading, writing } from './format';

const KEY = 'settings';

const settingsSchema = z.object({
  wifiOnly: z.boolean(),
  imageQuality: z.enum(['standard', 'high']),
  // Release 1.0 stored none.
  language: z._default(z.enum(LANGUAGE_CHOICES), 'device'),
});
export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore {
  state: Observable<Settings>;
  open(): Promise<void>;
  /** Rejects with a `StorageError`, and then nothing has changed. */
  update(change: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(records: Records): SettingsStore {
  const state = createStore<Settings>(() => ({
    wifiOnly: false,
    imageQuality: 'standard',
    language: 'device',
  }));
  const mutex = new Mutex();
  return {
    state,
    async open() {
      const texts = await reading(records.getMany([KEY]));
      state.setState(decode(settingsSchema, texts[KEY]) ?? {});
    },
    update: (change) =>
      mutex.runExclusive(async () => {
        await writing(records.setMany({ [KEY]: encode({ ...state.getState(), ...change }) }));
        state.setState(change);
      }),
  };
}
