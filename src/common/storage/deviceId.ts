import * as z from 'zod/mini';
import type { Platform } from '../interfaces/platform';
import { decode, encode, reading, writing } from './format';

const KEY = 'deviceId';

/** A random id for this installation, made on first use. */
export async function loadDeviceId({
  records,
  newId,
}: Pick<Platform, 'records' | 'newId'>): Promise<string> {
  const stored = decode(z.string(), (await reading(records.getMany([KEY])))[KEY]);
  if (stored) return stored;
  const id = newId();
  await writing(records.setMany({ [KEY]: encode(id) }));
  return id;
}
