import { describeRequestEntry } from '../requests/describeRequestEntry';
import { describeStatementEntry } from '../statements/describeStatementEntry';
import type { Entry } from './events';

/** The server's own entry when a receipt that a clerk has tied is corrected. */
export const isMovedTie = (entry: Entry): boolean =>
  entry.type === 'tie' && entry.byClerk && !entry.by;

/** What was done, in words that follow the name of who did it. */
export function describeEntry(entry: Entry): string {
  if (isMovedTie(entry)) return 'kept the tie for the corrected receipt';
  switch (entry.type) {
    case 'check':
      return 'checked it';
    case 'notDuplicate':
      return 'marked it as not a duplicate';
    case 'void':
      return `voided it: “${entry.reason}”`;
    case 'unvoid':
      return 'undid the void';
    case 'batch':
      return `made batch ${entry.number}`;
    case 'askRetake':
    case 'askReceipt':
    case 'withdrawRequest':
    case 'declineRequest':
      return describeRequestEntry(entry);
    default:
      return describeStatementEntry(entry);
  }
}
