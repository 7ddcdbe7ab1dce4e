import * as z from 'zod/mini';
import type { Records } from '../interfaces/platform';
import type { Owner } from '../model/capture';
import { learnedNameSchema, withLearned, type LearnedName } from '../model/learnedNames';
import { decode, encode, reading, writing } from './format';

// One record for each user holds the merchants and vendors that they corrected. It is apart from
// the captures, so it outlasts History.

const recordSchema = z.array(learnedNameSchema);
const toRecordKey = ({ serverId, userId }: Owner): string => `learned/${serverId}/${userId}`;

export async function readLearnedNames(records: Records, owner: Owner): Promise<LearnedName[]> {
  const texts = await reading(records.getMany([toRecordKey(owner)]));
  return decode(recordSchema, texts[toRecordKey(owner)]) ?? [];
}

export function writeLearnedNames(
  records: Records,
  owner: Owner,
  names: LearnedName[],
): Promise<void> {
  return writing(records.setMany({ [toRecordKey(owner)]: encode(names) }));
}

/** Names already learned by `to` count as the newer. It can be repeated after a kill. */
export async function moveLearnedNames(records: Records, from: Owner, to: Owner): Promise<void> {
  const earlier = await readLearnedNames(records, from);
  if (earlier.length === 0) return;
  const own = await readLearnedNames(records, to);
  await writeLearnedNames(records, to, own.reduceRight(withLearned, earlier));
  await writing(records.removeMany([toRecordKey(from)]));
}
