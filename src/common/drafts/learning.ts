import type { Platform } from '../interfaces/platform';
import type { Capture, Owner } from '../model/capture';
import { KINDS } from '../model/kinds';
import { learnedValue, withLearned, type LearnedName } from '../model/learnedNames';
import { readLearnedNames, writeLearnedNames } from '../storage/learnedNames';

// A failure here costs only a suggestion, and is only logged.

export type LearningStorage = Pick<Platform, 'records' | 'log'>;

export function learnedNames(storage: LearningStorage, owner: Owner): Promise<LearnedName[]> {
  return readLearnedNames(storage.records, owner).catch((error: unknown) => {
    storage.log.error('learned names not read', error);
    return [];
  });
}

/** Remembers a saved document's merchant or vendor, if that is not the name that was read. */
export async function learnFrom(storage: LearningStorage, saved: Capture): Promise<void> {
  const { letterhead, kind, fieldValues } = saved;
  const key = KINDS[kind].business;
  const value = key && fieldValues[key];
  if (!letterhead || !key || !value) return;
  if (!letterhead.name && letterhead.marks.length === 0) return;
  try {
    const all = await readLearnedNames(storage.records, saved);
    if (value === letterhead.name && learnedValue(all, key, letterhead) === undefined) return;
    const learned = withLearned(all, { ...letterhead, key, value });
    await writeLearnedNames(storage.records, saved, learned);
  } catch (error) {
    storage.log.error('name not learned', error, { captureId: saved.id });
  }
}
