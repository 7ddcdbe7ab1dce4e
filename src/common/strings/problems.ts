import { count } from './count';

const NOT_REACHABLE = 'Server not reachable';
const CERTIFICATE =
  'Its security certificate is not trusted, has expired or is for another name. Ask your administrator, or finish signing in to this Wi-Fi.';
const REDIRECT =
  'The server redirected to another address, which the app never follows. Finish signing in to this Wi-Fi, or ask your administrator for the exact address.';

export interface TitleAndAdvice {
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
  otherOrigin: (home: string): TitleAndAdvice => ({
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
  wrongOffline: (triesLeft: number): TitleAndAdvice => ({
    title: 'Invalid credentials',
    advice: `The server is not answering, so use the password that you last used on this device. You have ${count(triesLeft, 'try', 'tries')} left.`,
  }),
  noTriesLeft: {
    title: 'Too many tries',
    advice: 'Sign in once this device reaches the server. Your unsent items are safe.',
  },
  unlicensed: {
    title: 'User not licensed for mobile capture',
    advice: 'Ask your administrator for a license.',
  },
  invitationInvalid: {
    title: 'This link no longer works',
    advice:
      'It has been used, replaced or has expired. If you chose a password already, enter that one. Otherwise ask your administrator for a new link.',
  },
  invitedUnlicensed: {
    title: 'Your password is saved',
    advice:
      'You have no license to send documents. Ask your administrator for one. Office staff can sign in to the office pages without it.',
  },
  sessionEnded: {
    title: 'Your session has ended',
    advice: 'Sign in again from Home, then change your password.',
  },
  changeUnconfirmed: {
    title: NOT_REACHABLE,
    advice: 'The change may not have arrived. Check your connection, and save again.',
  },
  tooManyTries: (waitMs: number): TitleAndAdvice => ({
    title: 'Too many tries',
    advice: `Try again in ${count(Math.max(1, Math.ceil(waitMs / 60_000)), 'minute')}, or ask your administrator for a new password.`,
  }),
  busy: { title: 'The server is busy', advice: 'Try again in a moment.' },
  stopped: { title: 'Sign-in was stopped', advice: 'Sign in again.' },
  outdated: {
    title: 'The server needs upgrading',
    advice: 'It is too old for this app. Tell your administrator. Nothing on this device is lost.',
  },
  serverError: {
    title: 'The server had a problem',
    advice: 'Try again in a moment. If it goes on, tell your administrator.',
  },
  storage: { title: 'Could not save on this device', advice: 'Free some space, then try again.' },
} as const;

export const pageProblems = {
  pageLimit: 'Maximum 20 pages',
  leftOut: (count: number): string =>
    `Maximum 20 pages. ${count === 1 ? '1 picture was' : `${count} pictures were`} left out.`,
  noPages: 'Add at least 1 page',
  tooLarge: (name = 'That photo'): string => `${name} is over 5 MB. Please retake it.`,
  notPicture: (name = 'That file'): string => `${name} is not a picture that can be opened.`,
  cameraFailed: 'The camera could not take that photo. Try again.',
  editFailed: 'That page could not be changed. It is kept as it was.',
  missing: 'That page is missing from this device. Retake it.',
} as const;

/** Why an item failed, by the code that is stored with it. */
export const sendProblems = {
  unreachable: 'The connection was lost.',
  timeout: 'The server did not answer in time.',
  certificate: `${NOT_REACHABLE}. ${CERTIFICATE}`,
  redirect: REDIRECT,
  notProtocol:
    'Something other than the document server answered. If this Wi-Fi has a login page, sign in to it.',
  gateway: (status: number): string => `The server is unavailable (error ${status}).`,
  busy: 'The server is busy.',
  quota: (detail = 'Ask your administrator.'): string =>
    `Your upload quota on the server is used up. ${detail}`,
  serverError: (status: number): string => `The server had a problem (error ${status}).`,
  pagesDropped: 'The server lost the pages before the document was complete.',
  originalUnsent: 'The document that this one corrects has to go first.',
  tooLarge:
    'A page is over the size limit of the server or its proxy. Ask your administrator to allow uploads of 5 MB, then retry.',
  notJpeg: 'The server could not read a page as a photo. Edit this document and retake it.',
  kindDisabled:
    'This kind of document is turned off for your account. Ask your administrator, then retry.',
  invalidFields: (faults: string): string =>
    `The server did not accept the details. ${faults} Edit this document and save it again.`,
  refused: (status: number): string =>
    `The server refused this document (error ${status}). Ask your administrator.`,
  cardNumber: (page: number): string =>
    `Page ${page} seems to show a full card number. Edit this document to black it out, or to retake or remove the page.`,
  unexpected: 'Something went wrong while sending.',
} as const;

export const storageProblems = {
  writeFailed:
    'Could not save: storage may be full. What you saved before is safe. Free some space, then try again.',
  readFailed: 'Could not read this device’s storage. Close the app and open it again.',
} as const;
