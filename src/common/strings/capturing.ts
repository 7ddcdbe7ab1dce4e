import { count } from './count';

export const home = {
  newDocument: 'New document',
  continueDraft: 'Continue draft',
  unsent: (amount: number): string => `${amount} unsent`,
  failed: (amount: number): string => `${amount} failed`,
  differing: (amount: number): string => `${amount} to review`,
  allSent: 'Nothing waiting to be sent',
  keepOpen: 'Sending. Keep the app open.',
  lastSync: (when: string): string => `Last sync ${when}`,
  arrived: (time: string): string => `Reached the office ${time}`,
  noKindsTitle: 'Nothing to capture yet',
  noKindsBody: 'Ask your administrator to turn on a kind of document for your account.',
  captureAnyway: 'Capture anyway',
} as const;

export const capture = {
  camera: 'Camera view',
  starting: 'Starting the camera',
  shutter: 'Take photo',
  flashOn: 'Flash on',
  flashOff: 'Flash off',
  importFromGallery: 'Import from gallery',
  done: 'Done',
  firstHint: 'Fill the frame with the page, then take the photo.',
  tapHint: '· tap it to check',
  dragHint: '· hold and drag to reorder',
  retakeTitle: (page: number): string => `Retake page ${page}`,
  deniedTitle: 'Camera access is off',
  deniedBody:
    'The camera is needed to photograph your documents. Allow it in settings, or import pictures from the gallery.',
  openSettings: 'Open settings',
  allowTitle: 'Allow the camera',
  allowSteps:
    '1. Tap the icon beside the address at the edge of your browser.\n2. Open Permissions or Website Settings.\n3. Set Camera to Allow, then reload this page.\n\nYour pages are kept.',
  unavailableTitle: 'No camera found',
  unavailableBody: 'Close any other app that is using it, or import pictures from the gallery.',
  leftOutTitle: 'Not everything was added',
  galleryDeniedTitle: 'Photo access is off',
  galleryDeniedBody: 'Allow access to your photos in settings to import them.',
  galleryUnreadable: 'One of those pictures could not be read. Choose them one at a time.',
} as const;

export const pages = {
  page: (page: number): string => `Page ${page}`,
  pageOf: (page: number, all: number): string => `Page ${page} of ${all}`,
  count: (all: number): string => count(all, 'page'),
  preview: 'Page preview',
  previous: 'Previous',
  next: 'Next',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  rotate: 'Rotate',
  retake: 'Retake',
  moveEarlier: 'Move earlier',
  earlier: 'Earlier',
  moveLater: 'Move later',
  later: 'Later',
  deletePage: 'Delete page',
  deleteTitle: (page: number): string => `Delete page ${page}?`,
  deleteBody: 'That cannot be undone.',
  missingTitle: 'This page is missing',
  missingInDraft: 'Its picture is no longer on this device. Retake it or delete it.',
  missingElsewhere: 'Its picture is no longer on this device.',
} as const;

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
  cardWithheld: 'Looks like a card number. Save will ask.',
  cardInFieldTitle: 'Is that a card number?',
  cardInFieldBody: (label: string): string =>
    `${label} looks like a full card number, and those are never stored.`,
  keepLastFour: 'Keep only its last 4 digits',
  changeIt: 'Change it',
  notACard: 'It is not a card number',
  cardOnPageTitle: (page: number): string => `Page ${page} seems to show a full card number`,
  cardOnPageBody: 'Cover the number and retake the page, or delete the page.',
  retakePage: 'Retake page',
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

export * from './form';
