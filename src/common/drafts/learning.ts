import * as z from 'zod/mini';
import type { Platform } from '../interfaces/platform';
import type { Capture, Owner } from '../model/capture';
import { KINDS } from '../model/kinds';
import {
  learnedNameSchema,
  learnedValue,
  withLearned,
  type LearnedName,
} from '../model/learnedNames';
import { decode, encode } from '../storage/format';

// One record for each user holds the merchants and vendors that they corrected. It is apart from
// the captures, so it outlasts History. A failure here costs only a suggestion, and is only logged.

export type LearningStorage = Pick<Platform, 'records' | 'log'>;

const recordSchema = z.array(learnedNameSchema);
const keyOf = ({ serverId, userId }: Owner): string => `learned/${serverId}/${userId}`;

async function load({ records }: LearningStorage, owner: Owner): Promise<LearnedName[]> {
  const key = keyOf(owner);
  return decode(recordSchema, (await records.getMany([key]))[key]) ?? [];
}

export function learnedNames(storage: LearningStorage, owner: Owner): Promise<LearnedName[]> {
  return load(storage, owner).catch((error: unknown) => {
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
    const all = await load(storage, saved);
    if (value === letterhead.name && learnedValue(all, key, letterhead) === undefined) return;
    const learned = withLearned(all, { ...letterhead, key, value });
    await storage.records.setMany({ [keyOf(saved)]: encode(learned) });
  } catch (error) {
    storage.log.error('name not learned', error, { captureId: saved.id });
  }
}
