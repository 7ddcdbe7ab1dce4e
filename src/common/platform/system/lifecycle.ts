import { AppState } from 'react-native';
import type { Lifecycle } from '../../interfaces/platform';

export const lifecycle: Lifecycle = {
  watch(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is `inactive` under a system prompt, while the app and its uploads keep running.
      if (state === 'active' || state === 'background') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
