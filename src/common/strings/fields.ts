/**
 * What is wrong with a typed value. The server answers with the same words. Each fits the one line
 * that the form keeps free for it.
 */
export const fieldErrors = {
  required: (label: string): string => `${label} is required`,
  tooLong: (most: number): string => `Use ${most} characters or fewer`,
  notMoney: 'Enter an amount, such as 42.50',
  negative: 'The amount cannot be negative',
  tooManyDecimals: 'Use at most 2 decimals',
  ambiguousMoney: (asCents: string, asThousands: string): string =>
    `Cents take 2 digits: ${asCents} or ${asThousands}?`,
  misgrouped: 'Check the commas, points and spaces',
  tooLarge: 'That amount is too large',
  notNumber: 'Enter a number, such as 12 or 12.5',
  ambiguousNumber: 'Type thousands as 1234, decimals as 1.234',
  notChoice: 'Choose one of these',
  notListed: 'Choose an entry from the list',
  notDate: 'Choose a date',
  futureDate: 'The date cannot be in the future',
  oldDate: 'The date cannot be more than 1 year back',
  notLast4: 'Enter exactly 4 digits',
  moreThanLast4: (typed: number): string => `That is ${typed} digits. Enter the last 4 digits`,
  taxAboveTotal: 'Tax must not exceed the total',
  numberNotKept: 'Type the digits that were not kept',
  unknownType: 'The server has no such document type',
  wrongQueue: 'This type of document does not go to that queue',
  unknownField: 'There is no such field',
  unknownOriginal: 'No document of yours has that id',
  pdfNotAlone: 'A PDF must be the only file of its document',
  photosOnly: 'This kind of document takes only photos',
  pagesGone: 'The office no longer has the other pages, so this needs every page',
  keptPdf: 'The office has this as a PDF, which takes no more pages, so this needs every page',
  tooManyPages: 'With the pages that the office has, these are too many, so this needs every page',
};
