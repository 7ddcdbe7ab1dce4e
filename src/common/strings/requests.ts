import type { DeclineReason } from '../model/request';
import { count } from './count';

export const requests = {
  retake: (document: string): string => `The office asks for a retake: ${document}`,
  retakePage: (page: number, document: string): string =>
    `The office asks for page ${page} again: ${document}`,
  note: (askedBy: string, day: string, note: string): string => `${askedBy}, ${day}: “${note}”`,
  receiptWanted: (askedBy: string, day: string): string =>
    `${askedBy} asked for this receipt on ${day}.`,
  kindOff: 'This kind of document is turned off for you.',
  start: { retake: 'Retake', receipt: 'Photograph it' },
  resume: 'Continue',
  decline: { retake: 'I no longer have it', receipt: "I don't have it" },
  title: 'Office requests',
  seeAll: (total: number): string =>
    count(total, 'request from the office', 'requests from the office'),
  unsent: (total: number): string =>
    count(total, 'answer waits for a connection', 'answers wait for a connection'),
  declineRetakeTitle: 'Tell the office that you no longer have it?',
  why: 'Why not?',
  reasons: {
    lost: 'I lost it',
    noneGiven: 'I was not given one',
    personal: 'It was a personal purchase',
    alreadySent: 'I already sent it',
    notMine: 'It is not my charge',
  } satisfies Record<DeclineReason, string>,
  reasonMissing: 'Choose a reason.',
  tellOffice: 'Tell the office',
  declined: 'Answer saved',
  forCharge: (charge: string): string => `For the charge: ${charge}`,
  differs: 'The paper differs from the charge',
  difference: (label: string, read: string, charged: string): string =>
    `${label}: ${read} on the paper, ${charged} at the bank.`,
  useCharged: (total: string): string => `Use ${total}`,
} as const;
