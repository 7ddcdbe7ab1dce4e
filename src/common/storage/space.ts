import { createStore } from 'zustand/vanilla';
import type { Observable } from '../utils/observable';
import type { Device } from '../interfaces/platform';

const LOW_SPACE_BYTES = 200 * 1024 * 1024;

export interface SpaceState {
  /** Under 200 MB is free. */
  low: boolean;
  /** The browser refused to promise that it will keep our data. */
  evictable: boolean;
}

export interface Space {
  state: Observable<SpaceState>;
  /** Resolves with whether space is low. */
  check(): Promise<boolean>;
  askToKeepData(): Promise<void>;
}

export function createSpace(device: Device): Space {
  const state = createStore<SpaceState>(() => ({ low: false, evictable: false }));
  return {
    state,
    async check() {
      const free = await device.freeBytes();
      const low = free !== null && free < LOW_SPACE_BYTES;
      state.setState({ low });
      return low;
    },
    async askToKeepData() {
      state.setState({ evictable: !(await device.keepData()) });
    },
  };
}
