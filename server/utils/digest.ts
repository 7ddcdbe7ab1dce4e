import { hash } from 'node:crypto';

/** 128 bits of SHA-256 over the JSON of the parts, in hexadecimal. */
export function digest(...parts: unknown[]): string {
  return hash('sha256', JSON.stringify(parts)).slice(0, 32);
}
