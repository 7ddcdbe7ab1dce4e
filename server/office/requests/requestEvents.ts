import type { Charge, Decline } from '../../../src/common/model/request';

/** What a request is about. */
export type Subject = { documentId: string } | { chargeId: string };

/** A request's id is that of the entry that made it. `page` counts from 1. */
export type AskEvent =
  | { type: 'askRetake'; documentId: string; userId: string; note: string; page?: number }
  | { type: 'askReceipt'; chargeId: string; userId: string; charge: Charge };

export type RequestEvent =
  | AskEvent
  | ({ type: 'withdrawRequest'; requestId: string } & Subject)
  | ({ type: 'declineRequest'; requestId: string; jobLabel?: string } & Subject & Decline);
