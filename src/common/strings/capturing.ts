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
  pageNumber: (page: number, all: number): string => `Page ${page} of ${all}`,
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

export const scanning = {
  unreadable: {
    blurred: (page: number): string => `Page ${page} is too blurred to read`,
    shaken: (page: number): string => `Page ${page} is too shaky to read`,
    dark: (page: number): string => `Page ${page} is too dark to read`,
  },
  unclearPhoto: {
    blurred: (page: number): string => `Photo ${page} is very blurred`,
    shaken: (page: number): string => `Photo ${page} is very shaky`,
    dark: (page: number): string => `Photo ${page} is very dark`,
  },
  advice: {
    blurred: 'Move back a little and let the camera focus.',
    shaken: 'Hold the phone still and take it again.',
    dark: 'Use the flash or find more light.',
  },
  unreadablePage: (page: number): string => `Page ${page}, cannot be read`,
  keepAnyway: 'Keep anyway',
  crop: 'Crop',
  cropTitle: 'Drag the corners',
  applyCrop: 'Crop to these corners',
  useOriginal: 'Use the original',
  corners: ['Top left corner', 'Top right corner', 'Bottom right corner', 'Bottom left corner'],
  moveCorner: { left: 'Move left', right: 'Move right', up: 'Move up', down: 'Move down' },
  blackOut: 'Black out the number',
  blackOutBody: 'Black it out, or cover it and retake the page.',
  pageWithCard: (page: number): string => `Page ${page}, shows a card number`,
  cardOnPage: (page: number): string => `Card number seen on page ${page}`,
  cardInPdf: 'Card number seen in the PDF',
  tapToBlackOut: 'Tap the page to black it out.',
  placeBar: 'Black out by hand',
  placeBarCaption: 'Black out',
  barTitle: 'Drag the bar',
  barEnds: ['Start of the bar', 'End of the bar'],
  thinner: 'Thinner',
  thicker: 'Thicker',
  applyBar: 'Black out this bar',
} as const;

export const pdfs = {
  import: 'Import PDF',
  replace: 'Replace PDF',
  refusedTitle: 'The PDF was not added',
  problems: {
    notPdf: (name: string): string => `${name} is not a PDF.`,
    damaged: (name: string): string =>
      `${name} is damaged or incomplete. Download it again, or ask the sender for another copy.`,
    locked: (name: string): string =>
      `${name} is locked with a password. Open it, print it to a new PDF, and import that.`,
    tooLarge: (name: string): string => `${name} is over 20 MB. Import a smaller copy.`,
    tooManyPages: (name: string): string =>
      `${name} has more than 20 pages. Split it, and import each part as its own document.`,
    tooComplex: (name: string): string =>
      `${name} is too complex for the server to open. Open it, print it to a new PDF, and import that.`,
    overServerLimit: (name: string): string =>
      `${name} is over the size limit of the server or its proxy. Ask your administrator to allow uploads of 20 MB, then retry.`,
    unsupported: (name: string): string =>
      `The server did not take ${name}. Ask your administrator to update it for PDFs, then retry.`,
    damagedPage: (name: string): string =>
      `${name} is missing or damaged on this device. Edit this document and import it again.`,
    cardNumber: (name: string): string =>
      `${name} seems to show a full card number. Edit this document to check it.`,
    hasPhotos: (name: string): string =>
      `${name} cannot be added to photographed pages. Start a new document for it.`,
  },
  notPicked: 'That file could not be opened. If it is stored online, download it first.',
  alone: 'A PDF is sent by itself. Remove it to add photos.',
  notShown: {
    onPhone: 'This PDF is stored, but the phone app cannot show its pages.',
    noViewerYet: 'This PDF is stored. Showing a PDF for the first time needs a connection.',
    missing: 'This PDF is missing from this device. Import it again.',
    unreadable: 'This PDF cannot be shown. It may be locked or damaged.',
  },
  placeholder:
    'This form opens only in Adobe Reader, so the office may see just a notice. Print it to a new PDF there and import that, or ask the sender for a plain PDF.',
  damagedHere: 'Damaged on this device. Remove it, and import it again.',
  remove: 'Remove PDF',
  removeTitle: 'Remove this PDF?',
  removeBody: 'It leaves this document. Your own copy of the file stays where it is.',
  cardTitle: 'This PDF seems to show a full card number',
  cardBody: 'Card numbers must not be sent. Remove the PDF, unless the number is something else.',
} as const;
