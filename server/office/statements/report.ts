import type { Difference } from './matching/differences';
import type { Holder } from './holders';

export type ChargeState = 'tied' | 'explained' | 'open';

/** A line of a statement. A refund's `cents` are negative. */
export interface Charge {
  id: string;
  /** The day of the purchase where the file has it, or else the day of posting. */
  day: string;
  cents: number;
  description: string;
  /** Empty if the file has no such column, as `cardName` is. */
  last4: string;
  cardName: string;
  /** Equal for the charges of one card. A holder is named for this. */
  card: string;
}

export interface ReceiptRow {
  documentId: string;
  day: string;
  cents: number;
  merchant: string;
  last4: string;
  job: string;
  sender: Holder;
}

/** A receipt beside a charge. */
export interface ComparedReceipt extends ReceiptRow {
  differences: Difference[];
}

export interface Explanation {
  by: 'holder' | 'clerk';
  reason: string;
  job: string;
}

export interface ChargeRow extends Charge {
  /** Absent if nobody is known to hold the card, or if several people do. */
  holder?: Holder;
  state: ChargeState;
  tie?: ComparedReceipt & { byClerk: boolean };
  /** The likeliest receipt for a charge that is not tied. */
  proposal?: ComparedReceipt;
  explanation?: Explanation;
  /** Its holder's answer that leaves it open: it is not theirs, or they have sent the receipt. */
  dispute?: string;
  /** Its holder has been asked for the receipt, and has not answered. */
  asked: boolean;
}

export interface Sum {
  count: number;
  cents: number;
}

export type Totals = Record<ChargeState | 'all', Sum>;

/** A file that was imported. A charge that is in two files is in both statements, in one state. */
export interface Statement {
  number: number;
  fileName: string;
  /** ISO 8601, in UTC. */
  importedAt: string;
  firstDay: string;
  lastDay: string;
  /** Its import or removal was cut short, and must be done again. */
  incomplete: boolean;
}

export interface StatementSummary extends Statement {
  totals: Totals;
}

export interface UnknownCard extends Pick<Charge, 'card' | 'last4' | 'cardName'>, Sum {}

export interface ChargeReport {
  /** Thousands of charges are still being matched, so more will be tied. */
  isMatching: boolean;
  totals: Totals;
  /** By name. Charges without a holder come last. */
  people: { holder?: Holder; totals: Totals }[];
  /** By day. */
  charges: ChargeRow[];
  unknownCards: UnknownCard[];
  /** Those dated from the first charge to the last that are neither tied nor proposed. */
  receiptsWithoutCharge: ReceiptRow[];
}

export interface StatementReport extends Statement, ChargeReport {
  /** Its charges that a statement of other days has too. */
  shared: Sum;
}
