import { useEffect, useEffectEvent } from 'react';
import type { ScrollViewProps } from 'react-native';

/**
 * A browser decides when the finger lands whether it may scroll, so no style can stop it later.
 * Only a listener that was there beforehand can.
 */
export function useScrollLock(locked: boolean): ScrollViewProps {
  const onTouchMove = useEffectEvent((event: Event) => {
    if (locked && event.cancelable) event.preventDefault();
  });
  useEffect(() => {
    const listener = (event: Event): void => onTouchMove(event);
    document.addEventListener('touchmove', listener, { passive: false });
    return () => document.removeEventListener('touchmove', listener);
  }, []);
  return {};
}
