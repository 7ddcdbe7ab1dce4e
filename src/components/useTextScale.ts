import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '../common/theme';

/** How much the user has enlarged text, for layouts that must wrap sooner when it is large. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}
