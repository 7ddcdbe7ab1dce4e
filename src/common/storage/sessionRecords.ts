import * as z from 'zod/mini';
import { docKindSchema, docTypeDefSchema, listEntrySchema } from '../model/docTypes';
import type { Owner } from '../model/capture';
import type { Records } from '../interfaces/platform';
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

/** A user, with the setup that the server gave them. */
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
  /** With `setAside`. Release 1.1 stored no hash, and set a user aside without it. */
  needsPassword: z.optional(z.boolean()),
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

export type Marks = Pick<Account, 'setAside' | 'needsPassword' | 'refused'>;

export function removeMarks({ setAside, needsPassword, refused, ...account }: Account): Account {
  return account;
}

const listPartSchema = z.object({ name: z.string(), entries: z.array(listEntrySchema) });
export type Lists = Record<string, z.infer<typeof listEntrySchema>[]>;

export interface SessionRecords {
  /** `account` is the last user's. */
  load(): Promise<{ server?: ServerConfig; account?: Account; people: Person[] }>;
  /** What was stored when this person was last the user. */
  loadAccount(owner: Owner): Promise<Account | undefined>;
  loadLists(): Promise<Lists>;
  saveServer(server: ServerConfig): Promise<void>;
  /** Without `lists`, the stored ones stay. */
  saveAccount(account: Account, people: Person[], lists?: Lists): Promise<void>;
  forgetLastUser(): Promise<void>;
}

const accountKey = ({ serverId, userId }: Owner): string => `${ACCOUNT}/${serverId}/${userId}`;

function encodeListParts(lists: Lists): [key: string, text: string][] {
  const parts: [string, string][] = [];
  for (const [name, all] of Object.entries(lists)) {
    for (let start = 0; start < all.length; start += ENTRIES_PER_PART) {
      const entries = all.slice(start, start + ENTRIES_PER_PART);
      parts.push([LIST_PREFIX + String(parts.length).padStart(5, '0'), encode({ name, entries })]);
    }
  }
  return parts;
}

export function createSessionRecords(records: Records): SessionRecords {
  async function listKeys(): Promise<string[]> {
    const keys = await reading(records.getAllKeys());
    return keys.filter((key) => key.startsWith(LIST_PREFIX)).sort();
  }

  return {
    async load() {
      const texts = await reading(records.getMany([SERVER, ACCOUNT, PEOPLE]));
      return {
        server: decode(serverConfigSchema, texts[SERVER]),
        account: decode(accountSchema, texts[ACCOUNT]),
        people: decode(z.array(personSchema), texts[PEOPLE]) ?? [],
      };
    },

    async loadAccount(owner) {
      const key = accountKey(owner);
      return decode(accountSchema, (await reading(records.getMany([key])))[key]);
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
      const parts = Object.fromEntries([...emptied, ...encodeListParts(lists ?? {})]);
      // The lists are shared, and may have changed by the time that this person comes back.
      const forLater = { ...removeMarks(account), profileEtag: undefined };
      await writing(
        records.setMany({
          ...parts,
          [ACCOUNT]: encode(account),
          [accountKey(account)]: encode(forLater),
          [PEOPLE]: encode(people),
        }),
      );
    },

    forgetLastUser: () => writing(records.removeMany([ACCOUNT])),
  };
}
