export { App, invoiceFields, today, USERNAME } from './app';
export { expect, test, WEB_ROOT } from './fixtures';
export { colourOf, coloursOf, sheet, sheetJpeg } from './pictures';
