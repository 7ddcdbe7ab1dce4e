import * as z from 'zod/mini';
import { docKindSchema, docTypeDefSchema, listEntrySchema } from '../../model/docTypes';
import { fold } from '../../utils/fold';
import { instant, name } from './primitives';

export const API_PATH = '/api/v1';
/** A client needs a server with the same major version, and at least its own minor version. */
export const API_VERSION = '1.1';

export const infoSchema = z.object({
  serverName: z.string(),
  apiVersion: z.string(),
  serverId: name,
});
export type Info = z.infer<typeof infoSchema>;

export const credentialsSchema = z.object({
  username: name,
  password: z.string().check(z.minLength(1), z.maxLength(1000)),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const grantSchema = z.object({
  token: z.string().check(z.minLength(1)),
  expiresAt: instant,
  userId: name,
  /** As the server spells it. */
  username: name,
  /** The ids of other people who have had this username. Their work is not this user's. */
  otherUserIds: z.array(name),
});
export type Grant = z.infer<typeof grantSchema>;

export const profileSchema = z.object({
  displayName: z.string(),
  enabledKinds: z.array(docKindSchema),
  docTypes: z.array(docTypeDefSchema),
  lists: z.record(z.string(), z.array(listEntrySchema)),
  setupVersion: name,
});
export type Profile = z.infer<typeof profileSchema>;

/** A username as it is stored. Phones add capitals, a space after a word, and curled apostrophes. */
export function canonicalName(typed: string): string {
  return typed.trim().normalize('NFKC').toLowerCase().replace(/[‘’]/g, "'");
}

/** Tells a returning person from a new one who was given the same username. */
export function sameDisplayName(a: string, b: string): boolean {
  return fold(a) === fold(b);
}
