export { showsCardNumber } from './fullCardNumber';
export { readReceipt } from './receipt';
export { recognizeUpright } from './upright';
