export interface ReceiptContext {
  locale: string;
  /** The local calendar day, as `2027-01-05`. */
  today: string;
}

/** Values in the form that validation accepts, under the default receipt field keys. */
export type Suggestions = Partial<Record<'date' | 'merchant' | 'total' | 'tax' | 'last4', string>>;
