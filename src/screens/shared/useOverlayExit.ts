import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Closes what lies over the screen on Back, and when another screen comes on top. */
export function useOverlayExit(open: boolean, close: () => void): void {
  const navigation = useNavigation();
  const onExit = useEffectEvent(close);
  useEffect(() => {
    if (!open) return undefined;
    const listeners = [
      // This is the browser's Back. Android's goes to the overlay itself.
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type !== 'GO_BACK') return;
        event.preventDefault();
        onExit();
      }),
      // Android drops a covered screen's modal unannounced, and would show no later one in its place.
      navigation.addListener('blur', () => onExit()),
    ];
    return () => listeners.forEach((remove) => remove());
  }, [navigation, open]);
}
