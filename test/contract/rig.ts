import type { Picture } from '../../src/common/interfaces/pictures';
import type { Platform } from '../../src/common/interfaces/platform';
import type { Inspection, SampleName } from './samples';

/** One set of twins, and the means to act on the world around them. */
export interface Rig {
  platform: Platform;
  /** Where `answer` from ./peer listens. */
  peer: string;
  sample(name: SampleName): Promise<Picture>;
  /** Null once the picture has been released. */
  inspect(picture: Picture): Promise<Inspection | null>;
  setOnline(online: boolean): Promise<void>;
  setForeground(foreground: boolean): Promise<void>;
  /** What the user will choose in the gallery. Choosing nothing cancels. */
  willPick(names: SampleName[]): Promise<void>;
  messagesShown(): string[];
}

/** A promise that both twins keep. `observe` runs beside them, so it returns plain data. */
export interface Clause {
  title: string;
  observe(rig: Rig): Promise<unknown>;
  expected: unknown;
}

export async function until(condition: () => unknown) {
  for (let tries = 0; !(await condition()); tries++) {
    if (tries === 2000) throw new Error(`Never came true: ${condition}`);
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
}

export function outcomeOf(work: Promise<unknown>) {
  return work.then(
    () => 'resolved',
    (error) => error.fault ?? 'rejected',
  );
}

export async function encode(
  rig: Rig,
  name: SampleName,
  { longEdgePx = 200, quality = 0.8, turns = 0 as 0 | 1 | 2 | 3 } = {},
) {
  const thumbnail = { longEdgePx: 40, quality: 0.7 };
  const source = await rig.sample(name);
  return rig.platform.images
    .encode(source, { page: { longEdgePx, quality }, thumbnail, turns })
    .finally(source.release);
}
