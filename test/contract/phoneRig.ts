import { readFile } from 'node:fs/promises';
import { createPlatform } from '../../src/common/platform';
import { toPath, temporaryPicture } from '../../src/common/platform/storage/disk';
import { writeToCache } from '../phone/fakes/cache';
import { onHost } from '../host';
import { phone, setAppState, setNetwork } from '../phone/phone';
import type { Rig } from './rig';

export const { sampleBytes, inspectBytes } =
  onHost<typeof import('./samples')>('./contract/samples.ts');

export function phoneRig(peer = ''): Rig {
  return {
    platform: createPlatform(),
    peer,
    sample: async (name) => temporaryPicture(writeToCache('a sample', await sampleBytes(name))),
    inspect: ({ uri }) => readFile(toPath(uri)).then(inspectBytes, () => null),
    setOnline: async (online) => setNetwork(online ? 'wifi' : 'none'),
    async setForeground(foreground) {
      setAppState('inactive');
      setAppState(foreground ? 'active' : 'background');
    },
    async willPick(names) {
      const picks = names.map(async (name) => ({ name, bytes: await sampleBytes(name) }));
      phone.gallery = names.length > 0 ? await Promise.all(picks) : 'E_PICKER_CANCELLED';
    },
    messagesShown: () => phone.snackbars,
  };
}
