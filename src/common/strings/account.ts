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
  continueOffline: 'Continue offline',
  changeServer: 'Change server',
} as const;

export const settings = {
  title: 'Settings',
  account: 'Account',
  uploads: 'Uploads',
  wifiOnly: 'Wi-Fi only upload',
  wifiOnlyDetail: 'On cellular, documents wait in the outbox.',
  wifiUnknown:
    'This browser cannot tell Wi-Fi from cellular, so nothing is sent while this is turned on.',
  imageQuality: 'Image quality',
  qualities: {
    standard: { title: 'Standard', detail: '2000 px. Quick to send, and fine for receipts.' },
    high: { title: 'High', detail: '3000 px. For fine print and job detail.' },
  },
  signOut: 'Sign out',
  signingOut: 'Signing out…',
  unsentTitle: (unsent: number): string => `Delete ${count(unsent, 'unsent item')} and sign out?`,
  unsentBody:
    'Drafts and documents that the office does not have are deleted from this device for good. To keep them, cancel and send them first.',
  deleteAndSignOut: 'Delete and sign out',
} as const;
