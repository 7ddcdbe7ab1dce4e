import type { Snackbar as Real } from 'react-native-snackbar';
import { phone } from '../phone';

export const Snackbar: Pick<typeof Real, 'LENGTH_LONG' | 'show'> = {
  LENGTH_LONG: 0,
  show: ({ text }) => void phone.snackbars.push(text),
};
