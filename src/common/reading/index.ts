export { showsCardNumber } from './fullCardNumber';
export type { PaperPage, ReadingContext, Suggestions } from './types';
export { recognizeUpright } from './upright';
