import { Keyboard } from 'react-native';
import { Snackbar as NativeSnackbar } from 'react-native-snackbar';
import type { Snackbar } from '../../interfaces/platform';

export function createSnackbar(): Snackbar {
  return {
    show: (text) =>
      NativeSnackbar.show({
        text,
        duration: NativeSnackbar.LENGTH_LONG,
        numberOfLines: 5,
        // The snackbar is drawn at the window's bottom edge, behind an open keyboard.
        marginBottom: Keyboard.metrics()?.height ?? 0,
      }),
  };
}
