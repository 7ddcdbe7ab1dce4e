import { createHash } from 'node:crypto';

/** 128 bits of SHA-256 over the JSON of the parts, in hexadecimal. */
export function digest(...parts: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
}
