/** What is wrong with a typed value. The server answers with the same words. */
export const fieldErrors = {
  required: (label: string): string => `${label} is required`,
  tooLong: (most: number): string => `Use ${most} characters or fewer`,
  notMoney: 'Enter an amount, such as 42.50',
  negative: 'The amount cannot be negative',
  tooManyDecimals: 'Use at most 2 decimals',
  ambiguousMoney: 'Add the cents, with 2 decimals, such as 1,234.00 or 1.23',
  tooLarge: 'That amount is too large',
  notNumber: 'Enter a number, such as 12 or 12.5',
  ambiguousNumber: 'Leave out the thousands separator, or use a point for decimals',
  notDate: 'Choose a date',
  futureDate: 'The date cannot be in the future',
  oldDate: 'The date cannot be more than 1 year back',
  notLast4: 'Enter exactly 4 digits',
  taxAboveTotal: 'Tax must not exceed the total',
} as const;
