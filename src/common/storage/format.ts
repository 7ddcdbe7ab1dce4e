import * as z from 'zod/mini';
import { storageProblems } from '../strings/storageProblems';

/** Raise this with any change to a stored shape, and give `decode` the way up from the older ones. */
const FORMAT_VERSION = 2;

const envelopeSchema = z.object({ format: z.literal([1, FORMAT_VERSION]), value: z.unknown() });

/** Its message is written for the user. */
export class StorageError extends Error {}

export function encode(value: unknown): string {
  return JSON.stringify({ format: FORMAT_VERSION, value });
}

/**
 * Undefined for a record that is absent, damaged or from a later release. `format1` reads a record
 * whose shape has changed since, which is stored in the present format at its next write.
 */
export function decode<T>(
  schema: z.ZodMiniType<T>,
  text: string | null | undefined,
  format1 = schema,
): T | undefined {
  try {
    const { format, value } = envelopeSchema.parse(JSON.parse(text ?? ''));
    return (format === 1 ? format1 : schema).parse(value);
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
