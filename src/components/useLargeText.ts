import { useTextScale } from './useTextScale';

/** Whether text is so large that what normally shares a line, or stays in view, cannot. */
export function useLargeText(): boolean {
  return useTextScale() > 1.3;
}
