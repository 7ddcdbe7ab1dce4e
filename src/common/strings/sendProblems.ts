import { CERTIFICATE, NOT_REACHABLE, REDIRECT } from './connectProblems';

/** Why an item failed, by the code that is stored with it. */
export const sendProblems = {
  unreachable: 'The connection was lost.',
  timeout: 'The server did not answer in time.',
  certificate: `${NOT_REACHABLE}. ${CERTIFICATE}`,
  redirect: REDIRECT,
  notProtocol:
    'Something other than the document server answered. If this Wi-Fi has a login page, sign in to it.',
  gateway: (status: number): string => `The server is unavailable (error ${status}).`,
  busy: 'The server is busy.',
  quota: (detail = 'Ask your administrator.'): string =>
    `Your upload quota on the server is used up. ${detail}`,
  serverError: (status: number): string => `The server had a problem (error ${status}).`,
  pagesDropped: 'The server lost the pages before the document was complete.',
  tooLarge:
    'A page is over the size limit of the server or its proxy. Ask your administrator to allow uploads of 5 MB, then retry.',
  notJpeg: 'The server could not read a page as a photo. Edit this document and retake it.',
  kindDisabled:
    'This kind of document is turned off for your account. Ask your administrator, then retry.',
  invalidFields: (faults: string): string =>
    `The server did not accept the details. ${faults} Edit this document and save it again.`,
  refused: (status: number): string =>
    `The server refused this document (error ${status}). Ask your administrator.`,
  cardNumber: (page: number): string =>
    `Page ${page} seems to show a full card number. Edit this document to black it out, or to retake or remove the page.`,
  unexpected: 'Something went wrong while sending.',
} as const;
