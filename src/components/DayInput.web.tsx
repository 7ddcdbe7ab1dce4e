import type { ChangeEvent, KeyboardEvent, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import type { DayInputProps } from './DayInput.types';

/** The browser's own date control, which draws its own placeholder. */
export function DayInput(props: DayInputProps): ReactElement {
  return createElement('input', {
    type: 'date',
    value: props.value,
    min: props.earliest,
    max: props.latest,
    'aria-label': props.label,
    'aria-invalid': props.invalid,
    style: [styles.input, props.style],
    onChange: (event: ChangeEvent<HTMLInputElement>) => props.onChange(event.target.value),
    // A half-typed date raises no change, and a late suggestion would supply its other half.
    onKeyDown: ({ key }: KeyboardEvent) => {
      if (!props.value && /^\d$/.test(key)) props.onChange('');
    },
    onBlur: props.onBlur,
  });
}

const styles = StyleSheet.create({
  // What react-native-web gives a TextInput and a bare input lacks.
  input: {
    backgroundColor: 'transparent',
    borderStyle: 'solid',
    borderWidth: 0,
    boxSizing: 'border-box',
    fontFamily: 'System',
    minWidth: 0,
  },
});
