import * as z from 'zod/mini';

/** Raise this with any change to a stored shape, and give `decode` a migration from the older ones. */
const FORMAT_VERSION = 2;

const envelopeSchema = z.object({ format: z.literal([1, FORMAT_VERSION]), value: z.unknown() });

export class StorageError extends Error {
  constructor(
    readonly code: 'writeFailed' | 'readFailed',
    options?: { cause: unknown },
  ) {
    super(code, options);
  }
}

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
    throw new StorageError('writeFailed', { cause });
  });
}

export function reading<T>(read: Promise<T>): Promise<T> {
  return read.catch((cause: unknown) => {
    throw new StorageError('readFailed', { cause });
  });
}
