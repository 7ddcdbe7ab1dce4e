import type { ScrollViewProps } from 'react-native';

/** The props that keep a scroll view still under a finger that is dragging one of its children. */
export function useScrollLock(locked: boolean): ScrollViewProps {
  return { scrollEnabled: !locked };
}
