import { count } from './count';

export const details = {
  title: (kind: string): string => `${kind} details`,
  addPage: 'Add page',
  reading: 'Reading…',
  checkRead: 'Check what was read',
  confirmAll: 'Confirm all',
  save: 'Save to outbox',
  saved: 'Saved to outbox',
  discard: 'Discard',
  discardTitle: 'Discard this draft?',
  discardBody: 'Its pages and details are deleted from this device. That cannot be undone.',
  discardDraft: 'Discard draft',
  duplicate: 'Possible duplicate',
  sameReceipt: (when: string): string => `Same merchant, date and total as one from ${when}.`,
  sameInvoice: (when: string): string => `Same vendor and invoice number as one from ${when}.`,
  corrects: (serverDocId: string): string => `This goes as a correction of ${serverDocId}`,
  inDoubtTitle: 'An earlier version may still arrive',
  inDoubtBody: 'If it does, the Outbox tells you, and you can send this one as a correction.',
  kindOffTitle: 'This kind of document is turned off',
  kindOffBody: 'Your draft is kept. Ask your administrator to turn it on for your account.',
  cardWithheld: 'Looks like a card number. Is it one?',
  cardInFieldTitle: 'Is that a card number?',
  cardInFieldBody: (label: string): string =>
    `${label} looks like a full card number, and those are never stored.`,
  keepLastFour: 'Keep only its last 4 digits',
  changeIt: 'Change it',
  notACard: 'It is not a card number',
  cardOnPageTitle: (page: number): string => `Page ${page} seems to show a full card number`,
  cardOnPageBody: 'Cover the number and retake the page, or delete the page.',
  retakePage: 'Retake page',
  differences: {
    title: 'The paper now reads differently',
    blank: 'blank',
    noRefund: 'Not a refund',
    take: 'Use these',
    keep: 'Keep mine',
    unreadTitle: 'The new paper has not been read',
    unreadBody: 'These details were entered before the pages changed.',
    stillRight: 'They are still right',
    check: 'Check them',
  },
} as const;

export const field = {
  suggested: 'suggested',
  optional: 'optional',
  chooseDate: 'Choose a date',
  noDate: 'No date',
  noChoice: 'None',
  search: (label: string): string => `Search ${label} list`,
  sentAs: (entry: string): string => `Sent as ${entry}`,
  mustBeListed: 'Not in the list. Choose one of its entries.',
  unlisted: 'Not in the list. It is sent as typed.',
} as const;

export const pickList = {
  search: 'Search',
  placeholder: 'Number or name',
  recent: 'Recent',
  all: 'All',
  matches: (total: number): string => count(total, 'match', 'matches'),
  more: (hidden: number): string => `${count(hidden, 'more', 'more')}. Type to narrow the list.`,
  noMatch: 'Nothing in the list matches',
  use: (typed: string): string => `Use “${typed}”`,
} as const;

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

export const duplicates = {
  samePicture: (when: string): string => `Same picture as one from ${when}.`,
  sameFile: (when: string): string => `Same PDF as one from ${when}.`,
  sameReading: (when: string): string => `The paper reads the same as one from ${when}.`,
} as const;
