import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../common/strings';
import { space } from '../common/theme';
import { Chips } from './Chips';
import { Field, type FieldState } from './Field';

interface Props {
  field: FieldState;
  choices: readonly string[];
  value: string;
  onPick(value: string): void;
}

/** A field with a few fixed values, all in view. */
export function ChoiceField({ field, choices, value, onPick }: Props): ReactNode {
  const shortcuts = [
    ...choices.map((choice) => ({ value: choice, title: choice })),
    ...(field.optional ? [{ value: '', title: strings().field.noChoice }] : []),
  ];
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.choices}>
        <Chips radio shortcuts={shortcuts} value={value} onPick={onPick} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
