export const refund = {
  label: 'Refund',
  title: 'Refund details',
  suggested: 'Read as a refund. Check the Refund switch.',
  hint: 'Money coming back. Amounts stay positive.',
  offerTitle: 'Is this a refund?',
  offerBody: 'Amounts are entered without a minus.',
  accept: 'Mark as refund',
  amount: (amount: string): string => `−${amount}`,
} as const;

export const correction = {
  send: 'Send a correction',
  underWay: 'A correction of this document is already in the Outbox.',
  replaced: 'Replaced by a correction.',
  caption: 'Correct',
  needsPages: 'It has no pages yet. Add them with the plus below.',
} as const;

export const duplicates = {
  samePicture: (when: string): string => `Same picture as one from ${when}.`,
  sameFile: (when: string): string => `Same PDF as one from ${when}.`,
  sameReading: (when: string): string => `The paper reads the same as one from ${when}.`,
} as const;

export const historySearch = {
  label: 'Search History',
  placeholder: 'Search by name, job, amount or id',
  clear: 'Clear search',
  noMatchTitle: 'Nothing matches',
  noMatchBody: 'Try fewer words. History holds the last 30 days.',
} as const;
