import * as z from 'zod/mini';
import { name } from './primitives';

export const pageReplySchema = z.object({ uploadedRef: name });
export type PageReply = z.infer<typeof pageReplySchema>;
