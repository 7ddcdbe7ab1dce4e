export { showsCardNumber } from './fullCardNumber';
export type { PaperPage, ReadingContext, Suggestions } from './types';
export { onPage, recognizeUpright } from './upright';
