import * as z from 'zod/mini';
import { docKindSchema, docTypeDefSchema, listEntrySchema } from '../model/docTypes';
import type { Platform } from '../interfaces/platform';
import { decode, encode, reading, writing } from './format';

const SERVER = 'server';
const ACCOUNT = 'account';
const PEOPLE = 'people';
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
  /** Other people who have had this username. */
  otherUserIds: z.optional(z.array(z.string())),
  /** The user has left for Sign-in, so the app no longer opens as them. */
  setAside: z.optional(z.boolean()),
  /** The server has turned the user away since they last signed in. */
  refused: z.optional(z.boolean()),
});
export type Account = z.infer<typeof accountSchema>;

/** Someone who has signed in here, kept so that their captures can follow them to a new id. */
const personSchema = z.extend(
  z.pick(accountSchema, { serverId: true, userId: true, username: true, displayName: true }),
  { baseUrl: z.string() },
);
export type Person = z.infer<typeof personSchema>;

/** A token names whose it is, so that a crash between two writes cannot give it to another user. */
const credentialSchema = z.object({ token: z.string(), baseUrl: z.string(), userId: z.string() });
export type Credential = z.infer<typeof credentialSchema> & Pick<Account, 'serverId'>;

const secretSchema = z.extend(z.partial(credentialSchema), {
  retired: z.optional(z.array(credentialSchema)),
});

export interface HeldTokens {
  current?: Credential;
  /** No longer in use, and not yet revoked. */
  retired: Credential[];
}

const listPartSchema = z.object({ name: z.string(), entries: z.array(listEntrySchema) });
export type Lists = Record<string, z.infer<typeof listEntrySchema>[]>;

export interface SessionRecords {
  load(): Promise<{ server?: ServerConfig; account?: Account; people: Person[]; held: HeldTokens }>;
  loadLists(): Promise<Lists>;
  saveServer(server: ServerConfig): Promise<void>;
  /** Without `lists`, the stored ones stay. */
  saveAccount(account: Account, people: Person[], lists?: Lists): Promise<void>;
  removeAccount(): Promise<void>;
  saveTokens(held: HeldTokens): Promise<void>;
}

/** Only tokens from the saved address count, so that none goes anywhere else. */
function tokensIn(secret: string | null, server: ServerConfig): HeldTokens {
  const { retired = [], ...rest } = decode(secretSchema, secret) ?? {};
  const ofServer = (credentials: z.infer<typeof credentialSchema>[]): Credential[] =>
    credentials
      .filter(({ baseUrl }) => baseUrl === server.baseUrl)
      .map((credential) => ({ ...credential, serverId: server.serverId }));
  const current = credentialSchema.safeParse(rest).data;
  return { current: current && ofServer([current])[0], retired: ofServer(retired) };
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
  log,
}: Pick<Platform, 'records' | 'secrets' | 'log'>): SessionRecords {
  async function listKeys(): Promise<string[]> {
    const keys = await reading(records.getAllKeys());
    return keys.filter((key) => key.startsWith(LIST_PREFIX)).sort();
  }

  return {
    async load() {
      const [texts, secret] = await Promise.all([
        reading(records.getMany([SERVER, ACCOUNT, PEOPLE])),
        // A locked or reset keychain costs a sign-in, not the launch.
        secrets.get().catch((error: unknown) => {
          log.error('reading the keychain failed', error);
          return null;
        }),
      ]);
      const server = decode(serverConfigSchema, texts[SERVER]);
      // The iOS keychain outlives a reinstall.
      if (!server && secret) await writing(secrets.clear());
      return {
        server,
        account: decode(accountSchema, texts[ACCOUNT]),
        people: decode(z.array(personSchema), texts[PEOPLE]) ?? [],
        held: server ? tokensIn(secret, server) : { retired: [] },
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

    async saveAccount(account, people, lists) {
      // Old parts are emptied in the same transaction, in case the new lists are shorter.
      const emptied = lists ? (await listKeys()).map((key) => [key, ''] as const) : [];
      const parts = Object.fromEntries([...emptied, ...partsOf(lists ?? {})]);
      await writing(
        records.setMany({ ...parts, [ACCOUNT]: encode(account), [PEOPLE]: encode(people) }),
      );
    },

    removeAccount: async () => writing(records.removeMany([ACCOUNT, ...(await listKeys())])),
    saveTokens: ({ current, retired }) =>
      writing(
        current || retired.length > 0
          ? secrets.set(encode({ ...current, retired }))
          : secrets.clear(),
      ),
  };
}
