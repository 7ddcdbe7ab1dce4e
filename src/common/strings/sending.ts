import { count } from './count';

export const outbox = {
  title: 'Outbox',
  groups: {
    differing: 'To review',
    failed: 'Failed',
    sending: 'Sending',
    queued: 'Queued',
    draft: 'Drafts',
    sent: 'Sent today',
  },
  group: (name: string, items: number): string => `${name} (${items})`,
  left: (unsent: number): string => (unsent > 0 ? `${unsent} to go` : 'All sent'),
  emptyTitle: 'Nothing waiting',
  emptyBody: 'Documents that you save wait here until the office has them.',
  sendAll: 'Send all',
  sendsLater: 'They go as soon as sending can go on.',
  needYou: (items: number): string =>
    `${count(items, 'document')} cannot go yet. See the reason under Failed.`,
  retry: 'Retry',
  edit: 'Edit',
  working: 'Checking with the server…',
  started: (when: string): string => `Started ${when}`,
  viewPages: 'View pages',
  deleteTitle: (kind: string): string => `Delete this ${kind.toLowerCase()}?`,
  deleteBody: 'It has not been sent. Deleting it from this device cannot be undone.',
  deleteInDoubt:
    'The server did not confirm the last try. If the office already has it, History will say so. Deleting it cannot be undone.',
  deleteSentBefore:
    'It was sent once, but the server needs it again. Deleting it from this device cannot be undone.',
  deleteDocument: 'Delete document',
  sendCorrection: 'Send as correction',
  sentMeanwhile: 'It has been sent',
  dismiss: 'Dismiss',
  dismissTitle: 'Delete your changes?',
  dismissBody: 'The office keeps its earlier version. Deleting your changes cannot be undone.',
  deleteChanges: 'Delete my changes',
  deletedTooLate: 'A document that you deleted had already reached the office. It is in History.',
  arrivedAfterAll: 'A document that was not confirmed did reach the office. It is in History.',
  editedTooLate: 'The office already has an earlier version. Your changes are in the Outbox.',
  results: {
    alreadySent: 'The office already has this document. It is in History.',
    unavailable: 'It is being sent, so it cannot be changed now.',
  },
} as const;

export const status = {
  draft: 'Draft',
  draftDetail: 'Not sent until you save it.',
  draftInDoubt: 'The office may already have it. The app keeps checking with the server.',
  damagedPage: (page: number): string =>
    `Page ${page} is missing or damaged on this device. Edit this document and retake it.`,
  deleted: 'Deleted',
  goesAgain: 'The server lost all or part of this document, so it goes again.',
  queued: 'Queued',
  checkingForCards: 'Checking for card numbers',
  waitingForConnection: 'Waiting for connection',
  waitingForWifi: 'Waiting for Wi-Fi',
  waitingForSignIn: 'Waiting for sign-in',
  waitingForLicense: 'Waiting for a license',
  waitingForServer: 'Waiting for the server',
  waitingForSpace: 'Waiting for free storage',
  sendingPage: (page: number, all: number): string => `Sending page ${page} of ${all}`,
  finishing: 'Sending the details',
  failed: 'Failed',
  retriesAt: (when: string): string => `Tries again ${when}.`,
  manualRetry: 'It is safe here. Tap Retry to send it again.',
  sent: 'Sent',
  correction: 'Correction',
  corrects: (serverDocId: string): string => `Corrects ${serverDocId}.`,
  deletedTooLate: 'It reached the office before it was deleted here.',
  lost: 'The server has since lost all or part of it, and this device has no copy. Tell your administrator.',
  differs: 'Sent without your changes',
  differsDetail: (serverDocId: string): string =>
    `The office has an earlier version, as ${serverDocId}.`,
} as const;

export const history = {
  title: 'History',
  emptyTitle: 'Nothing sent yet',
  emptyBody: 'Documents that reach the office are listed here for 30 days.',
  sentAt: (time: string): string => `Sent ${time}`,
  pagesGone: 'Its pages are no longer on this device, which keeps them for 7 days at most.',
  noRecentSync: 'Nothing sent in the last 30 days',
} as const;

export const historySearch = {
  label: 'Search History',
  placeholder: 'Search by name, job, amount or id',
  clear: 'Clear search',
  noMatchTitle: 'Nothing matches',
  noMatchBody: 'Try fewer words. History holds the last 30 days.',
} as const;

export const correction = {
  send: 'Fix this document',
  underWay: 'A correction of this document is already in the Outbox.',
  replaced: 'Replaced by a correction.',
  fixed: 'Fixed by the office.',
  voided: 'Voided by the office.',
  caption: 'Fix',
  unchanged: 'Nothing changed, so nothing was sent.',
  needsPages: 'It needs all of its pages. Add them with the plus below.',
  keepsPages: 'The office keeps its pages. Any that you add go after them.',
  replacesPage: (page: number): string =>
    `This replaces page ${page}. The office keeps the others.`,
  replacesPages: 'These pages replace all that the office has.',
} as const;

export const notices = {
  pauses: {
    offline: {
      title: 'You are offline',
      body: 'Your documents are safe, and go as soon as you are back online.',
    },
    unreachable: {
      title: 'The server is not answering',
      body: 'Your documents are safe. The app keeps checking, and sends them when it answers.',
    },
    wifiOnly: {
      title: 'Waiting for Wi-Fi',
      body: 'Wi-Fi only upload is on in Settings, and this network is not known to be Wi-Fi.',
    },
    signIn: {
      title: 'Sending is paused',
      body: 'Your session has ended. Your documents are safe, and go once you sign in.',
    },
    unlicensed: {
      title: 'Your account is no longer licensed',
      body: 'Your documents are safe, and go once your administrator restores the license.',
    },
    serverFull: {
      title: 'The server cannot store documents',
      body: 'Your documents are safe, and go once it has room. If this lasts, tell your administrator.',
    },
    upgradeNeeded: {
      title: 'The server needs upgrading',
      body: 'Your documents are safe, and go once your administrator has upgraded it.',
    },
    storage: {
      title: 'Storage is full',
      body: 'Your documents are safe. Free some space, and sending goes on.',
    },
  },
  lowSpace: {
    title: 'Storage is low',
    body: 'Less than 200 MB is free, so new pages may not fit. Free some space soon.',
  },
  evictable: {
    title: 'Send these when you can',
    body: 'This browser may clear unsent documents if it runs short of space.',
  },
  unreadable: (records: number) => ({
    title: `${count(records, 'saved item')} could not be read`,
    body: 'The rest are fine, and nothing was deleted. Tell your administrator.',
  }),
  others: (items: number) => ({
    title: `${count(items, 'unsent item')} from another account`,
    body: 'Kept on this device, and sent when that account signs in again.',
  }),
} as const;
