import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayBefore, earliestDay } from '../common/utils/days';
import { strings } from '../common/strings';
import { space } from '../common/theme';
import { Chips } from './Chips';
import { DayInput } from './DayInput';
import { Field, useInputStyle, type FieldState } from './Field';
import { useTextScale } from './useTextScale';

const DAY_WIDTH = 152;

interface Props {
  field: FieldState;
  value: string;
  today: string;
  onChange(day: string): void;
  onBlur(): void;
}

export function DayField({ field, value, today, onChange, onBlur }: Props): ReactNode {
  const box = useInputStyle(field);
  const textScale = useTextScale();
  const shortcuts = [
    { value: today, title: strings().time.today },
    { value: dayBefore(today), title: strings().time.yesterday },
    // A phone's picker cannot take a date away again.
    ...(field.optional ? [{ value: '', title: strings().field.noDate }] : []),
  ];
  return (
    <Field {...field}>
      <View style={styles.line}>
        <View style={[styles.day, { flexBasis: DAY_WIDTH * textScale }]}>
          <DayInput
            label={field.label}
            placeholder={strings().field.chooseDate}
            value={value}
            earliest={earliestDay(today)}
            latest={today}
            invalid={Boolean(field.error)}
            style={[box, styles.box]}
            onChange={onChange}
            onBlur={onBlur}
          />
        </View>
        <View style={styles.line}>
          <Chips shortcuts={shortcuts} value={value} onPick={onChange} />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: space.s,
    maxWidth: '100%',
  },
  box: { paddingRight: space.xs },
  day: { flexGrow: 1, flexShrink: 1 },
});
