import { database, write } from './database.web';
import type { Secrets } from '../../interfaces/platform';

const KEY = 'secret';

/** A browser has no keychain. Only pages of this origin can read its database. */
export const secrets: Secrets = {
  get: async () => (await (await database()).get('secrets', KEY)) ?? null,
  set: (secret) => write('secrets', (store) => store.put(secret, KEY)),
  clear: () => write('secrets', (store) => store.delete(KEY)),
};
