import type { DocKind } from '../model/docTypes';
import { NUMBER_NOT_KEPT } from '../model/typedText';
import * as account from './account';
import * as capturing from './capturing';
import { fieldErrors } from './fields';
import * as form from './form';
import * as problems from './problems';
import { refusals } from './refusals';
import { requests } from './requests';
import * as sending from './sending';
import { stack } from './stack';

export const english = {
  appName: 'Field Capture',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  confirm: 'Confirm',
  delete: 'Delete',
  loading: 'Loading',
  ok: 'OK',
  tryAgain: 'Try again',
  cannotStart: 'The app could not start',
  shareDiagnostics: 'Share diagnostics',
  crashed: {
    title: 'Something went wrong',
    body: 'Your documents and drafts are safe on this device, and sending goes on. If this happens again, share the diagnostics with your administrator.',
    restart: 'Continue',
  },
  kinds: {
    job_photo: 'Job photo',
    cc_receipt: 'Receipt',
    ap_receiver: 'Receiver ticket',
    ap_invoice: 'Invoice',
  } satisfies Record<DocKind, string>,
  summary: {
    job: (jobNumber: string): string => `Job ${jobNumber}`,
    po: (poNumber: string): string => `PO ${poNumber}`,
    invoice: (invoiceNumber: string): string => `No. ${invoiceNumber}`,
    untitled: 'No details yet',
  },
  time: {
    today: 'Today',
    yesterday: 'Yesterday',
    todayAt: (time: string): string => `today at ${time}`,
    yesterdayAt: (time: string): string => `yesterday at ${time}`,
    dayAt: (day: string, time: string): string => `${day} at ${time}`,
  },
  otherTab: {
    title: 'Open in another tab',
    body: 'The app works in one tab at a time, so that nothing is sent twice. Your work is safe.',
    useHere: 'Use here',
  },
  /** The labels of the default config.yaml, which a translation finds by their English text. */
  defaultLabels: {
    'Job number': 'Job number',
    Note: 'Note',
    Date: 'Date',
    Merchant: 'Merchant',
    Total: 'Total',
    Tax: 'Tax',
    'Card last 4 digits': 'Card last 4 digits',
    Vendor: 'Vendor',
    'PO number': 'PO number',
    'Received date': 'Received date',
    'Invoice number': 'Invoice number',
    Amount: 'Amount',
  },
  numberNotKept: NUMBER_NOT_KEPT,
  /** Frames a failure that storage format 1 kept as a finished English message. */
  storedFailure: (text: string): string => text,
  /** Frames a reason of the server's that the catalogue does not have. */
  serverDetail: (detail: string): string => detail,
  ...account,
  ...capturing,
  ...form,
  ...problems,
  ...sending,
  stack,
  requests,
  refusals,
  fieldErrors,
} as const;

type AnyWording<Words> = Words extends string
  ? string
  : Words extends (...values: never[]) => unknown
    ? Words
    : { readonly [Key in keyof Words]: AnyWording<Words[Key]> };

/** What every language must have: the English entries, no fewer and no more. */
export type Strings = AnyWording<typeof english>;
