import * as z from 'zod/mini';

/** Raise this with any change to a stored shape, and give `decode` an upgrade from the one before. */
const FORMAT_VERSION = 3;

const envelopeSchema = z.object({ format: z.literal([1, 2, FORMAT_VERSION]), value: z.unknown() });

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
 * Undefined for a record that is absent, damaged or from a later release. The first of `upgrades`
 * turns format 1 into 2, and so on. A record is stored in the present format at its next write.
 */
export function decode<T>(
  schema: z.ZodMiniType<T>,
  text: string | null | undefined,
  upgrades: readonly ((value: unknown) => unknown)[] = [],
): T | undefined {
  try {
    const { format, value } = envelopeSchema.parse(JSON.parse(text ?? ''));
    return schema.parse(
      upgrades.slice(format - 1).reduce((older, upgrade) => upgrade(older), value),
    );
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
