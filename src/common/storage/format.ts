import * as z from 'zod/mini';
import { storageProblems } from '../strings/storageProblems';

/** Raise this with any change to a stored shape, and teach `decode` to migrate the older ones. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ format: z.literal(FORMAT_VERSION), value: z.unknown() });

/** Its message is written for the user. */
export class StorageError extends Error {}

export function encode(value: unknown): string {
  return JSON.stringify({ format: FORMAT_VERSION, value });
}

/** Undefined for a record that is absent, damaged or from a later release. */
export function decode<T>(
  schema: z.ZodMiniType<T>,
  text: string | null | undefined,
): T | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text ?? '')).value);
  } catch {
    return undefined;
  }
}

export function writing<T>(write: Promise<T>): Promise<T> {
  return write.catch((cause: unknown) => {
    throw new StorageError(storageProblems.writeFailed, { cause });
  });
}

export function reading<T>(read: Promise<T>): Promise<T> {
  return read.catch((cause: unknown) => {
    throw new StorageError(storageProblems.readFailed, { cause });
  });
}
