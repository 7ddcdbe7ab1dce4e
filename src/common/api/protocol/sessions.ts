import * as z from 'zod/mini';
import { docKindSchema, docTypeDefSchema, listEntrySchema } from '../../capture/docTypes';
import { instant, name } from './primitives';

export const API_PATH = '/api/v1';
/** A client works with any server whose version has the same first number. */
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
