const NOT_REACHABLE = 'Server not reachable';
const CERTIFICATE =
  'Its security certificate is not trusted, has expired or is for another name. Ask your administrator, or finish signing in to this Wi-Fi.';
const REDIRECT =
  'The server redirected to another address, which the app never follows. Finish signing in to this Wi-Fi, or ask your administrator for the exact address.';

/** A headline, and what to do about it. */
export interface Trouble {
  title: string;
  advice: string;
}

export const connectProblems = {
  emptyAddress: { title: 'Enter the server address', advice: 'Your administrator has it.' },
  notHttps: {
    title: 'The address must start with https://',
    advice: 'Documents and passwords travel only over a secure connection.',
  },
  notAddress: {
    title: 'That is not a server address',
    advice: 'It should look like https://docs.example.com.',
  },
  otherOrigin: (home: string): Trouble => ({
    title: NOT_REACHABLE,
    advice: `In a browser, the app can use only the server that it was opened from: ${home}`,
  }),
  unreachable: { title: NOT_REACHABLE, advice: 'Check the address and your connection.' },
  certificate: { title: NOT_REACHABLE, advice: CERTIFICATE },
  redirect: { title: NOT_REACHABLE, advice: REDIRECT },
  incompatible: {
    title: 'Not a compatible document server',
    advice: 'Check the address with your administrator, or finish signing in to this Wi-Fi.',
  },
  invalidCredentials: {
    title: 'Invalid credentials',
    advice: 'Check your username and password.',
  },
  unlicensed: {
    title: 'User not licensed for mobile capture',
    advice: 'Ask your administrator for a license.',
  },
  tooManyTries: { title: 'Too many tries', advice: 'Wait a few minutes, then try again.' },
  serverError: {
    title: 'The server had a problem',
    advice: 'Try again in a moment. If it goes on, tell your administrator.',
  },
  storage: { title: 'Could not save on this device', advice: 'Free some space, then try again.' },
} as const;

/** Why an item failed. The text is stored with the item. */
export const sendProblems = {
  unreachable: 'The connection was lost.',
  timeout: 'The server did not answer in time.',
  certificate: `${NOT_REACHABLE}. ${CERTIFICATE}`,
  redirect: REDIRECT,
  notProtocol:
    'Something other than the document server answered. If this Wi-Fi has a login page, sign in to it.',
  gateway: (status: number): string => `The server is unavailable (error ${status}).`,
  busy: 'The server is busy.',
  serverError: (status: number): string => `The server had a problem (error ${status}).`,
  pagesDropped: 'The server lost the pages before the document was complete.',
  tooLarge:
    'A page is over the size limit of the server or its proxy. Ask your administrator to allow uploads of 5 MB, then retry.',
  notJpeg: 'The server could not read a page as a photo. Edit this document and retake it.',
  kindDisabled:
    'This kind of document is turned off for your account. Ask your administrator, then retry.',
  invalidFields: (faults: string): string =>
    `The server did not accept the details. ${faults} Edit this document and save it again.`,
  refused: (status: number, detail?: string): string =>
    `The server refused this document (error ${status}). ${detail ?? 'Ask your administrator.'}`,
  missingPage: (page: number): string =>
    `Page ${page} is missing from this device. Edit this document and retake it.`,
  cardNumber: (page: number): string =>
    `Page ${page} seems to show a full card number. Edit this document to retake or remove it.`,
  unexpected: 'Something went wrong while sending.',
} as const;

export const pageProblems = {
  pageLimit: 'Maximum 20 pages',
  leftOut: (count: number): string =>
    `Maximum 20 pages. ${count === 1 ? '1 picture was' : `${count} pictures were`} left out.`,
  noPages: 'Add at least 1 page',
  tooLarge: (name = 'That photo'): string => `${name} is over 5 MB. Please retake it.`,
  notPicture: (name = 'That file'): string => `${name} is not a picture that can be opened.`,
  cameraFailed: 'The camera could not take that photo. Try again.',
  missing: 'That page is missing from this device. Retake it.',
} as const;

export const storageProblems = {
  writeFailed:
    'Could not save: storage may be full. What you saved before is safe. Free some space, then try again.',
  readFailed: 'Could not read this device’s storage. Close the app and open it again.',
} as const;
