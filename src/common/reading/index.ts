export { cardNumberBoxes, maskedLines, showsCardNumber } from './fullCardNumber';
export type { PaperPage, PaperReading, ReadingContext, Suggestions } from './types';
export { onPage, recognizeUpright } from './upright';
