import * as z from 'zod/mini';
import { name } from './primitives';

export const pageReceiptSchema = z.object({ uploadedRef: name });
export type PageReceipt = z.infer<typeof pageReceiptSchema>;
