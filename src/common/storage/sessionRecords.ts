import * as z from 'zod/mini';
import type { Profile } from '../api/protocol';
import { docKindSchema, docTypeDefSchema, listEntrySchema } from '../capture/docTypes';
import type { Platform } from '../platform/types';
import { decode, encode, reading, writing } from './format';

const SERVER = 'server';
const ACCOUNT = 'account';
const LIST_PREFIX = 'list/';
/** Android cannot read a row of more than 2 MB, so a pick list is stored in parts. */
const ENTRIES_PER_PART = 1000;

const serverConfigSchema = z.object({
  baseUrl: z.string(),
  serverId: z.string(),
  serverName: z.string(),
  apiVersion: z.string(),
  verifiedAt: z.string(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** The last user who has not signed out, with the setup that the server gave them. */
const accountSchema = z.object({
  serverId: z.string(),
  userId: z.string(),
  username: z.string(),
  displayName: z.string(),
  expiresAt: z.string(),
  enabledKinds: z.array(docKindSchema),
  docTypes: z.array(docTypeDefSchema),
  setupVersion: z.string(),
  profileEtag: z.optional(z.string()),
});
export type Account = z.infer<typeof accountSchema>;

/** A token names whose it is, so that a crash between two writes cannot lend it to anyone else. */
const credentialSchema = z.object({ token: z.string(), baseUrl: z.string(), userId: z.string() });
export type Credential = z.infer<typeof credentialSchema>;

const listPartSchema = z.object({ name: z.string(), entries: z.array(listEntrySchema) });
export type Lists = Profile['lists'];

export interface SessionRecords {
  load(): Promise<{ server?: ServerConfig; account?: Account; credential?: Credential }>;
  loadLists(): Promise<Lists>;
  saveServer(server: ServerConfig): Promise<void>;
  /** Without `lists`, the stored ones stay. */
  saveAccount(account: Account, lists?: Lists): Promise<void>;
  removeAccount(): Promise<void>;
  saveCredential(credential: Credential): Promise<void>;
  removeCredential(): Promise<void>;
}

function partsOf(lists: Lists): [key: string, text: string][] {
  const parts: [string, string][] = [];
  for (const [name, all] of Object.entries(lists)) {
    for (let start = 0; start < all.length; start += ENTRIES_PER_PART) {
      const entries = all.slice(start, start + ENTRIES_PER_PART);
      parts.push([LIST_PREFIX + String(parts.length).padStart(5, '0'), encode({ name, entries })]);
    }
  }
  return parts;
}

export function createSessionRecords({
  records,
  secrets,
}: Pick<Platform, 'records' | 'secrets'>): SessionRecords {
  async function listKeys(): Promise<string[]> {
    const keys = await reading(records.getAllKeys());
    return keys.filter((key) => key.startsWith(LIST_PREFIX)).sort();
  }

  return {
    async load() {
      const [texts, secret] = await Promise.all([
        reading(records.getMany([SERVER, ACCOUNT])),
        // A locked or reset keychain costs a sign-in, not the launch.
        secrets.get().catch(() => null),
      ]);
      return {
        server: decode(serverConfigSchema, texts[SERVER]),
        account: decode(accountSchema, texts[ACCOUNT]),
        credential: decode(credentialSchema, secret),
      };
    },

    async loadLists() {
      const keys = await listKeys();
      const texts = keys.length > 0 ? await reading(records.getMany(keys)) : {};
      const lists: Lists = {};
      for (const part of keys.flatMap((key) => decode(listPartSchema, texts[key]) ?? [])) {
        (lists[part.name] ??= []).push(...part.entries);
      }
      return lists;
    },

    saveServer: (server) => writing(records.setMany({ [SERVER]: encode(server) })),

    async saveAccount(account, lists) {
      // Old parts are emptied in the same transaction, in case the new lists are shorter.
      const emptied = lists ? (await listKeys()).map((key) => [key, ''] as const) : [];
      const parts = Object.fromEntries([...emptied, ...partsOf(lists ?? {})]);
      await writing(records.setMany({ ...parts, [ACCOUNT]: encode(account) }));
    },

    removeAccount: async () => writing(records.removeMany([ACCOUNT, ...(await listKeys())])),
    saveCredential: (credential) => writing(secrets.set(encode(credential))),
    removeCredential: () => writing(secrets.clear()),
  };
}
