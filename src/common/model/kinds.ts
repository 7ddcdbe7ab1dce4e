import type { DocKind } from './docTypes';

/** A field that names a document in lists. `wording` is an entry of `strings().summary`. */
export interface SummaryField {
  key: string;
  wording?: 'job' | 'po' | 'invoice';
}

/** How two values of a field are compared. */
export type Comparison = 'day' | 'amount' | 'name';

export interface KindRules {
  /** Paper is checked for card numbers. Anything else is sent as taken. */
  paper: boolean;
  /** What its pages are read as, to suggest field values. */
  reads: 'receipt' | 'ticket' | 'invoice' | null;
  /** The field that names the business. A correction of it is learned. */
  business?: string;
  /** It may be marked as a refund or credit memo. */
  refundable?: true;
  /** A date field that a new draft starts with. */
  startsAsToday?: string;
  /** The first of these that has a value is the title, and the next is the reference. */
  summary: readonly SummaryField[];
  /** When a draft seems to repeat another document of its kind. */
  duplicate: {
    /** All must be equal. The cheapest to compare comes first. */
    fields: Readonly<Record<string, Comparison>>;
    /** An entry of `strings().details`. */
    warning: 'sameReceipt' | 'sameInvoice';
  } | null;
  /** Fields whose values come up again. A field listed for one kind offers them in every kind. */
  recentFields: readonly string[];
}

export const JOB_KEY = 'jobNumber';
const JOB: SummaryField = { key: JOB_KEY, wording: 'job' };

/** How each kind behaves. Its name is in the catalogue, and its fields come from the server. */
export const KINDS: Readonly<Record<DocKind, KindRules>> = {
  job_photo: {
    paper: false,
    reads: null,
    summary: [JOB],
    duplicate: null,
    recentFields: ['jobNumber'],
  },
  cc_receipt: {
    paper: true,
    reads: 'receipt',
    business: 'merchant',
    refundable: true,
    summary: [{ key: 'merchant' }, JOB],
    duplicate: {
      fields: { date: 'day', total: 'amount', merchant: 'name' },
      warning: 'sameReceipt',
    },
    recentFields: ['jobNumber'],
  },
  ap_receiver: {
    paper: true,
    reads: 'ticket',
    business: 'vendor',
    startsAsToday: 'receivedDate',
    summary: [{ key: 'vendor' }, { key: 'poNumber', wording: 'po' }],
    duplicate: null,
    recentFields: ['vendor'],
  },
  ap_invoice: {
    paper: true,
    reads: 'invoice',
    business: 'vendor',
    refundable: true,
    summary: [{ key: 'vendor' }, { key: 'invoiceNumber', wording: 'invoice' }],
    duplicate: { fields: { invoiceNumber: 'name', vendor: 'name' }, warning: 'sameInvoice' },
    recentFields: ['vendor'],
  },
};
