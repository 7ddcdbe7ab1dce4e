/** All that matching knows of a charge. */
export interface ChargeFacts {
  id: string;
  dayNumber: number;
  /** The file gave the day of posting, which is a few days after the purchase. */
  isPostingDay: boolean;
  /** The first and last day of the statements that it is in. */
  statementDays: [first: number, last: number];
  cents: number;
  description: string;
  /** Equal for the charges of one card. */
  card: string;
  /** The card's last four digits or, where the file has none, those of each of its holder's cards. */
  digits: string[];
  /** Empty if nobody is known to hold the card. */
  holderIds: string[];
}

/** All that matching knows of a receipt. */
export interface ReceiptFacts {
  documentId: string;
  dayNumber: number;
  cents: number;
  taxCents?: number;
  merchant: string;
  last4: string;
  senderId: string;
  /** Every amount on its pages, without its sign. */
  printedCents: number[];
  /** Its merchant and the first lines of its first page, in the form in which names are compared. */
  names: string[];
  /** The times of day on its pages. */
  printedTimes: string[];
  /** A clerk has said that it is not a duplicate. */
  isNotDuplicate: boolean;
}

export interface Pair {
  charge: ChargeFacts;
  receipt: ReceiptFacts;
}
