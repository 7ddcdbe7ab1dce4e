import * as z from 'zod/mini';
import type { Records } from '../interfaces/platform';
import type { Owner } from '../model/capture';
import { declineSchema, requestSchema } from '../model/request';
import { decode, encode, reading, writing } from './format';

// One record for each user holds the office's requests, so that they can be answered with no signal.

const recordSchema = z.object({
  /** Those that the server last gave as open, less any whose decline it has had since. */
  requests: z.array(requestSchema),
  cursor: z.optional(z.string()),
  /** Kept after sending, since a restore may open a request again. */
  declines: z.array(
    z.extend(declineSchema, { requestId: z.string(), declinedAt: z.iso.datetime() }),
  ),
});
export type RequestRecord = z.infer<typeof recordSchema>;

export const NO_REQUESTS: RequestRecord = { requests: [], declines: [] };

const toRecordKey = ({ serverId, userId }: Owner): string => `requests/${serverId}/${userId}`;

export async function readRequestRecord(records: Records, owner: Owner): Promise<RequestRecord> {
  const texts = await reading(records.getMany([toRecordKey(owner)]));
  return decode(recordSchema, texts[toRecordKey(owner)]) ?? NO_REQUESTS;
}

export function writeRequestRecord(
  records: Records,
  owner: Owner,
  record: RequestRecord,
): Promise<void> {
  return writing(records.setMany({ [toRecordKey(owner)]: encode(record) }));
}
