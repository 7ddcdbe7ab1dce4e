import { nameEntry } from '../../../src/common/model/listValues';
import type { DeclineReason } from '../../../src/common/model/request';
import type { RequestEvent } from './requestEvents';

export const DECLINE_WORDS: Record<DeclineReason, string> = {
  lost: 'Lost it',
  noneGiven: 'Was given no receipt',
  personal: 'Personal purchase',
  alreadySent: 'Sent it already',
  notMine: 'Not my charge',
};

/** In words that follow the name of who did it. */
export function describeRequestEntry(event: RequestEvent): string {
  switch (event.type) {
    case 'askRetake':
      return `asked for a retake${event.page ? ` of page ${event.page}` : ''}: “${event.note}”`;
    case 'askReceipt':
      return 'asked for the receipt';
    case 'withdrawRequest':
      return 'withdrew the request';
    case 'declineRequest': {
      if ('documentId' in event) return 'no longer has it, so cannot retake it';
      const job = event.job && `, job ${nameEntry({ value: event.job, label: event.jobLabel })}`;
      return `answered: ${DECLINE_WORDS[event.reason]}${job ?? ''}`;
    }
  }
}
