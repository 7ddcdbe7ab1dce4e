import { count } from './count';

export const NOT_REACHABLE = 'Server not reachable';
export const CERTIFICATE =
  'Its security certificate is not trusted, has expired or is for another name. Ask your administrator, or finish signing in to this Wi-Fi.';
export const REDIRECT =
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
