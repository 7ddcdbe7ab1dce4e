import { createPlatform } from '../../src/common/platform';
import { getBlob, lendBlob } from '../../src/common/platform/pictures/pictures.web';
import { clauses } from './clauses';
import type { Rig } from './rig';
import type { Inspection, SampleName } from './samples';

// The page's half of e2e/contract.spec.ts, which provides these.
declare const sampleBytes: (name: SampleName) => Promise<number[]>;
declare const inspectBytes: (bytes: number[]) => Promise<Inspection>;
declare const setOnline: Rig['setOnline'];
declare const willPick: Rig['willPick'];

const rig: Rig = {
  platform: createPlatform(),
  peer: location.origin,
  setOnline,
  willPick,
  sample: async (name) => lendBlob(new Blob([new Uint8Array(await sampleBytes(name))])),
  async inspect(picture) {
    const blob = await getBlob(picture).catch(() => null);
    return blob && inspectBytes([...new Uint8Array(await blob.arrayBuffer())]);
  },
  // A headless browser's tabs are always visible.
  async setForeground(foreground) {
    const value = foreground ? 'visible' : 'hidden';
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  },
  messagesShown: () => [document.querySelector('[role=status]')!.textContent],
};

Object.assign(globalThis, { observe: (index: number) => clauses[index]!.observe(rig) });
