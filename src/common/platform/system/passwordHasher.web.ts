import type { PasswordHasher } from '../../interfaces/platform';

/** A browser has no keychain, so it takes the rounds that OWASP advises for a stolen hash. */
export const passwordHasher: PasswordHasher = {
  rounds: 600_000,
  async derive(password, salt, iterations) {
    const utf8 = new TextEncoder();
    const { subtle } = crypto;
    const key = await subtle.importKey('raw', utf8.encode(password), 'PBKDF2', false, [
      'deriveBits',
    ]);
    const method = { name: 'PBKDF2', hash: 'SHA-256', salt: utf8.encode(salt), iterations };
    return new Uint8Array(await subtle.deriveBits(method, key, 256));
  },
};
