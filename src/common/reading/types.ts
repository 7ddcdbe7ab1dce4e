import type { RecognizedPage } from '../interfaces/recognizedText';
import type { ListEntry } from '../model/docTypes';

export interface PaperPage extends RecognizedPage {
  /** True for a further piece of one long paper. */
  continues?: boolean;
}

export interface ReadingContext {
  locale: string;
  /** The local calendar day, as `2027-01-05`. */
  today: string;
  /** The vendor field's pick list. A vendor that fits an entry is suggested as its value. */
  vendors?: readonly ListEntry[];
}

type ReceiptKey = 'date' | 'merchant' | 'total' | 'tax' | 'last4';
type TradeKey = 'vendor' | 'invoiceNumber' | 'date' | 'amount' | 'poNumber' | 'receivedDate';

/** Values in the form that validation accepts, under the default field keys. */
export type Suggestions = Partial<Record<ReceiptKey | TradeKey, string>>;

export interface PaperReading {
  suggestions: Suggestions;
  /** It is a refund or credit memo. Amounts have no sign. */
  credit: boolean;
  /** What recurs on every paper of the business, such as `phone:6145550141`. Surest first. */
  marks: string[];
  /** A photo shows two receipts, so nothing is suggested. */
  showsTwoReceipts?: boolean;
}
