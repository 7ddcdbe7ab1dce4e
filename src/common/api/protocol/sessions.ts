import * as z from 'zod/mini';
import { docKindSchema, docTypeDefSchema, listEntrySchema } from '../../model/docTypes';
import { fold } from '../../utils/fold';
import { instant, name } from './primitives';

export const API_PATH = '/api/v1';
/** A client needs a server with the same major version, and at least its own minor version. */
export const API_VERSION = '1.2';

export const infoSchema = z.object({
  serverName: z.string(),
  apiVersion: z.string(),
  serverId: name,
});
export type Info = z.infer<typeof infoSchema>;

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 1000;
const password = z.string().check(z.minLength(1), z.maxLength(MAX_PASSWORD_LENGTH));

export type PasswordProblem = 'tooShort' | 'tooLong' | 'notOneLine';

/** Why a password cannot be chosen, if it cannot. */
export function newPasswordProblem(chosen: string): PasswordProblem | undefined {
  if (chosen.length < MIN_PASSWORD_LENGTH) return 'tooShort';
  if (chosen.length > MAX_PASSWORD_LENGTH) return 'tooLong';
  return /\p{Cc}/u.test(chosen) ? 'notOneLine' : undefined;
}

export const passwordChangeSchema = z.object({ currentPassword: password, newPassword: password });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** It has a body, since a Wi-Fi portal may answer anything with an empty success. */
export const passwordReplySchema = z.object({ passwordChanged: z.literal(true) });
export type PasswordReply = z.infer<typeof passwordReplySchema>;

export const MAX_REPORTED_USERS = 500;
const unsent = z.int().check(z.gte(0), z.lte(1_000_000));

export const outboxReportSchema = z.object({
  unsent,
  /** Any lasting id of the device, so that a person's devices are counted apart. */
  deviceId: z.optional(name),
  /** Everyone else who has signed in on the device. */
  others: z.optional(
    z.array(z.object({ userId: name, unsent })).check(z.maxLength(MAX_REPORTED_USERS)),
  ),
});
export type OutboxReport = z.infer<typeof outboxReportSchema>;

/** Those of `others` who have been removed. */
export const outboxReplySchema = z.object({ removedUserIds: z.array(name) });
export type OutboxReply = z.infer<typeof outboxReplySchema>;

export const invitationCheckSchema = z.object({ invitation: name });
export const invitationStateSchema = z.object({ valid: z.boolean() });
export type InvitationState = z.infer<typeof invitationStateSchema>;

export const credentialsSchema = z.object({
  username: name,
  password,
  /** The code of an invitation, which makes `password` the user's new one. */
  invitation: z.optional(name),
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

export interface Invitation {
  baseUrl: string;
  username: string;
  code: string;
}

/** Chat apps end a link at an apostrophe, and leave out a final dot or dash, so the code comes last. */
export function buildFragment({ username, code }: Invitation): string {
  return `user=${encodeURIComponent(username).replace(/'/g, '%27')}&invite=${code}`;
}

/** A browser sends no fragment, so the code reaches no server's or proxy's log. */
export function buildBrowserLink(invitation: Invitation): string {
  return `${invitation.baseUrl}/#${buildFragment(invitation)}`;
}
