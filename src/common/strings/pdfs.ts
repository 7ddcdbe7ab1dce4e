export const pdfs = {
  import: 'Import PDF',
  replace: 'Replace PDF',
  refusedTitle: 'The PDF was not added',
  problems: {
    notPdf: (name: string): string => `${name} is not a PDF.`,
    damaged: (name: string): string =>
      `${name} is damaged or incomplete. Download it again, or ask the sender for another copy.`,
    locked: (name: string): string =>
      `${name} is locked with a password. Open it, print it to a new PDF, and import that.`,
    tooLarge: (name: string): string => `${name} is over 20 MB. Import a smaller copy.`,
    tooManyPages: (name: string): string =>
      `${name} has more than 20 pages. Split it, and import each part as its own document.`,
    tooComplex: (name: string): string =>
      `${name} is too complex for the server to open. Open it, print it to a new PDF, and import that.`,
    overServerLimit: (name: string): string =>
      `${name} is over the size limit of the server or its proxy. Ask your administrator to allow uploads of 20 MB, then retry.`,
    unsupported: (name: string): string =>
      `The server did not take ${name}. Ask your administrator to update it for PDFs, then retry.`,
    damagedPage: (name: string): string =>
      `${name} is missing or damaged on this device. Edit this document and import it again.`,
    cardNumber: (name: string): string =>
      `${name} seems to show a full card number. Edit this document to check it.`,
    hasPhotos: (name: string): string =>
      `${name} cannot be added to photographed pages. Start a new document for it.`,
  },
  notPicked: 'That file could not be opened. If it is stored online, download it first.',
  alone: 'A PDF is sent by itself. Remove it to add photos.',
  notShown: {
    onPhone: 'This PDF is stored, but the phone app cannot show its pages.',
    noViewerYet: 'This PDF is stored. Showing a PDF for the first time needs a connection.',
    missing: 'This PDF is missing from this device. Import it again.',
    unreadable: 'This PDF cannot be shown. It may be locked or damaged.',
  },
  damagedHere: 'Damaged on this device. Remove it, and import it again.',
  remove: 'Remove PDF',
  removeTitle: 'Remove this PDF?',
  removeBody: 'It leaves this document. Your own copy of the file stays where it is.',
  cardTitle: 'This PDF seems to show a full card number',
  cardBody: 'Card numbers must not be sent. Remove the PDF, unless the number is something else.',
} as const;
