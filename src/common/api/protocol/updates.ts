import * as z from 'zod/mini';
import { requestSchema } from '../../model/request';
import { name } from './primitives';

export const updatesQuerySchema = z.object({
  /** The `cursor` of an earlier reply. */
  after: z.optional(name),
});

export const updatesReplySchema = z.object({
  /** The office's open requests to the user, oldest first. */
  requests: z.array(requestSchema),
  /** The user's documents that the office has worked on since `after`. Absent if any may be. */
  changedIds: z.optional(z.array(name)),
  cursor: name,
});
export type UpdatesReply = z.infer<typeof updatesReplySchema>;

/** It names the request, so that a portal's `{}` is not taken for the server's reply. */
export const declineReplySchema = z.object({ requestId: z.string() });
export type DeclineReply = z.infer<typeof declineReplySchema>;
