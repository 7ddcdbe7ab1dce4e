import { useWindowDimensions } from 'react-native';
import { useTextScale } from './useTextScale';

const LARGE_TEXT = 1.3;
const SHORT_WINDOW = 640;

export interface Breakpoints {
  /** Text is too large for controls to share a line or to stay fixed at the bottom. */
  largeText: boolean;
  /** Little height is left, on a small phone or under large text. */
  cramped: boolean;
  sideways: boolean;
}

export function useBreakpoints(): Breakpoints {
  const { width, height } = useWindowDimensions();
  const largeText = useTextScale() > LARGE_TEXT;
  return { largeText, cramped: largeText || height < SHORT_WINDOW, sideways: width > height };
}
