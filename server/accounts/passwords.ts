import { createHmac, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import {
  MIN_PASSWORD_LENGTH,
  newPasswordProblem,
  type PasswordProblem,
} from '../../src/common/api/protocol';

/** Stands for the hash until a user chooses a password. Null is taken: it marks a removed user. */
export const NO_PASSWORD = 'none';

const PROBLEM_TEXTS: Record<PasswordProblem, string> = {
  tooShort: `A password needs at least ${MIN_PASSWORD_LENGTH} characters.`,
  tooLong: 'That password is too long to sign in with.',
  notOneLine: 'A password is one line of text.',
};

export function describePasswordProblem(password: string): string | undefined {
  const problem = newPasswordProblem(password);
  return problem && PROBLEM_TEXTS[problem];
}

/** The base-2 logarithm of scrypt's N. With the two values below, it is one of OWASP's settings. */
export const PASSWORD_COST = 15;
const BLOCK_SIZE = 8;
const PARALLELISM = 3;
const KEY_BYTES = 32;

function deriveKey(password: string, salt: string, cost: number): Promise<Buffer> {
  const options = { N: 2 ** cost, r: BLOCK_SIZE, p: PARALLELISM, maxmem: 2 ** 27 };
  return new Promise((resolve, reject) => {
    // Keyboards differ in how they compose accented letters.
    scrypt(password.normalize('NFKC'), salt, KEY_BYTES, options, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

/** It is as good as a random salt, and tells nothing of `values`, while `key` is a random secret. */
export function deriveSalt(key: string, values: string[]): string {
  return createHmac('sha256', key).update(JSON.stringify(values)).digest('hex');
}

export function hasSalt(hash: string, salt: string): boolean {
  return hash.split('$')[2] === salt;
}

export async function hashPassword(
  password: string,
  cost: number,
  salt = randomBytes(16).toString('hex'),
): Promise<string> {
  return ['scrypt', cost, salt, (await deriveKey(password, salt, cost)).toString('hex')].join('$');
}

export async function verifyPassword(password: string, hash: string): Promise<boolean> {
  const [, cost, salt = '', key = ''] = hash.split('$');
  return timingSafeEqual(await deriveKey(password, salt, Number(cost)), Buffer.from(key, 'hex'));
}

/** A hash that no password matches, so that an unknown name takes as long to refuse as a known one. */
export function makeDecoyHash(cost: number): string {
  return ['scrypt', cost, 'decoy', '00'.repeat(KEY_BYTES)].join('$');
}
