import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { PasswordHasher } from '../../interfaces/platform';

/** Hermes interprets this, so it can afford few rounds. The keychain guards the result. */
export const passwordHasher: PasswordHasher = {
  rounds: 10_000,
  // It lets the screen draw every 10 ms.
  derive: (password, salt, rounds) => pbkdf2Async(sha256, password, salt, { c: rounds }),
};
