import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DatePickerProps } from 'react-native-date-picker';

/** Tests find it by its id and fire `confirm` with an instant, or `cancel`. */
export default function DatePicker(props: DatePickerProps): ReactElement | null {
  return props.open ? <View {...props} testID="date-picker" /> : null;
}
