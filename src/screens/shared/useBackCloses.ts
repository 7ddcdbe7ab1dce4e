import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Makes the browser's Back close what lies over the screen, as Android's Back does by itself. */
export function useBackCloses(open: boolean, close: () => void): void {
  const navigation = useNavigation();
  const onBack = useEffectEvent(close);
  useEffect(() => {
    if (!open) return undefined;
    return navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      onBack();
    });
  }, [navigation, open]);
}
