import { count } from './count';

export const serverSetup = {
  title: 'Server setup',
  intro: 'Connect to your company’s document server. Your administrator has its address.',
  changeIntro: 'A new address asks for your password again. Nothing on this device is deleted.',
  address: 'Server address',
  example: 'https://docs.example.com',
  connect: 'Connect',
} as const;

export const signIn = {
  title: 'Sign in',
  username: 'Username',
  password: 'Password',
  show: 'Show characters',
  hide: 'Hide characters',
  submit: 'Sign in',
  again: 'Sign in again to keep sending',
  queueKept: 'Your session has ended. Everything in your outbox is safe.',
  refused: (name: string): string => `${name} must sign in again to go on`,
  workKept: (name: string): string => `Unsent items from ${name} are safe`,
  workKeptBody: 'They stay on this device, and go when that person signs in again.',
  waitingTurn: 'The server is busy',
  waitingTurnBody: 'Many people are signing in. Your turn comes by itself.',
  continueOffline: (name: string): string => `Continue offline as ${name}`,
  signedInOffline: 'Signed in without a connection',
  changeServer: 'Change server',
  forgot: 'Forgot password?',
  forgotTitle: 'Ask for a new invitation',
  forgotBody:
    'Your administrator can give you a link or a slip to scan, with which you choose a new password. Everything on this device is kept.',
} as const;

export const settings = {
  title: 'Settings',
  account: 'Account',
  uploads: 'Uploads',
  wifiOnly: 'Wi-Fi only upload',
  wifiOnlyDetail:
    'On cellular, your documents wait in the outbox. Each user has their own setting.',
  wifiUnknown:
    'This browser cannot tell Wi-Fi from cellular, so nothing is sent while this is turned on.',
  imageQuality: 'Image quality',
  qualities: {
    standard: { title: 'Standard', detail: '2000 px. Quick to send, and fine for receipts.' },
    high: { title: 'High', detail: '3000 px. For fine print and job detail.' },
  },
  language: 'Language',
  // Each language under its own name, for someone who cannot read the present one.
  languages: { device: 'Same as the device', en: 'English', es: 'Español' },
  diagnosticsDetail: 'A log for your administrator. It holds no photos, details or passwords.',
  switchUser: 'Switch user',
  switchUserDetail: 'Your unsent items stay here until you sign in again.',
  signOut: 'Sign out',
  signingOut: 'Signing out…',
  unsentTitle: (unsent: number): string => `Delete ${count(unsent, 'unsent item')} and sign out?`,
  unsentBody:
    'Drafts and documents that the office does not have are deleted from this device for good. To keep them, switch user instead.',
  deleteAndSignOut: 'Delete and sign out',
  needsConnectionTitle: 'Coming back will need a connection',
  needsConnectionBody:
    'This device can check your password by itself only after your next sign-in with a connection.',
  signOutAnyway: 'Sign out anyway',
} as const;

export const otherDisplayName = {
  title: (unsent: number): string => `${count(unsent, 'unsent item')} under another name`,
  body: 'They were made under your username, with another display name. If they are yours, ask your administrator to give you that name again.',
} as const;

export const earlierServer = {
  title: 'The server was set up anew',
  body: (unsent: number, sent: number): string =>
    [
      unsent > 0 && `You have ${count(unsent, 'unsent item')} for the earlier one.`,
      sent > 0 &&
        `This one lacks ${count(sent, 'document')} that you sent lately, which the office may then get twice.`,
    ]
      .filter(Boolean)
      .join(' '),
  accept: 'Send to this server',
  discardTitle: 'Delete what you made for the earlier server?',
  discardBody: 'Its unsent items and its History are deleted from this device for good.',
  discard: 'Delete for good',
} as const;

export const losses = {
  title: (lost: number): string => `The server has lost ${count(lost, 'document')}`,
  body: 'This device has no copy either. Tell your administrator, and take new photos if you still can.',
  next: 'Dismiss these, show more',
  dismiss: 'Dismiss',
} as const;

export const newPassword = {
  label: 'New password',
  repeat: 'Repeat new password',
  rule: (least: number): string => `At least ${least} characters.`,
  tooShort: (least: number): string => `Use at least ${least} characters`,
  tooLong: 'That password is too long',
  notOneLine: 'A password is one line of text',
  differs: 'The two passwords differ',
} as const;

export const changePassword = {
  title: 'Change password',
  intro: 'You stay signed in here. Your other devices ask for the new password.',
  current: 'Current password',
  wrong: 'That is not your current password',
  submit: 'Save password',
  changed: 'Password changed',
} as const;

interface SwitchQuestion {
  title: string;
  body: string;
  confirm: string;
}

export const invitation = {
  title: 'Choose a password',
  intro: 'Go on only if this is your username and your company’s server.',
  submit: 'Save password and sign in',
  signedIn: 'You are signed in already',
  openApp: 'Open in the installed app',
  otherUser: (unsent: number, present: string, invited: string): SwitchQuestion => ({
    title: `Switch to ${invited}?`,
    body: `${present} has ${count(unsent, 'unsent item')} on this device. Nothing is deleted, but nothing of theirs is sent until they sign in again.`,
    confirm: 'Switch user',
  }),
  otherServer: (unsent: number, present: string, invited: string): SwitchQuestion => ({
    title: 'Change to another server?',
    body: `This device has ${count(unsent, 'unsent item')} for ${present}. The link leads to ${invited}. Nothing is deleted, but go on only if your administrator gave you this link.`,
    confirm: 'Change server',
  }),
} as const;

const STEPS = 'Tap Share, then Add to Home Screen';

export const homeScreen = {
  title: 'Add this app to your Home Screen',
  why: 'Until you do, the browser deletes your work after 7 days without a visit.',
  beforeSetup: `${STEPS}, and carry on there.`,
  invited: 'Choose your password here first. The next screen shows how.',
  openStoreApp: 'Open in the App Store version',
  signedIn: (username: string): string => `${STEPS}, and sign in there as ${username}.`,
  unsent: {
    title: 'Send these from here first',
    body: 'This browser deletes unsent documents after 7 days without a visit, and the app on the Home Screen cannot see them.',
  },
};
