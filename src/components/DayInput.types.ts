import type { StyleProp, TextStyle } from 'react-native';

/** The control inside a date field. Days are local calendar days, as `2027-01-05`, or empty. */
export interface DayInputProps {
  label: string;
  placeholder: string;
  value: string;
  earliest: string;
  latest: string;
  invalid: boolean;
  /** The box and text style of a text input, so that both kinds of field look alike. */
  style: StyleProp<TextStyle>;
  onChange(day: string): void;
  onBlur(): void;
}
