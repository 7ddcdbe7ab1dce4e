export type Point = readonly [x: number, y: number];

export interface RecognizedLine {
  text: string;
  box: readonly [left: number, top: number, width: number, height: number];
  /** Clockwise from the text's top left, where the engine gives them. They show a photo's tilt. */
  corners?: readonly Point[];
}

export interface RecognizedPage {
  lines: readonly RecognizedLine[];
}

export interface ReceiptContext {
  locale: string;
  /** The local calendar day, as `2027-01-05`. */
  today: string;
}

/** Values in the form that validation accepts, under the default receipt field keys. */
export type Suggestions = Partial<Record<'date' | 'merchant' | 'total' | 'tax' | 'last4', string>>;
