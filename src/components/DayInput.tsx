import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, Text } from 'react-native';
import DatePicker from 'react-native-date-picker';
import { dateLocale, strings } from '../common/strings';
import { toDay, isDay, toLocalNoon } from '../common/utils/days';
import type { DayInputProps } from './DayInput.types';
import { Tappable } from './Tappable';

const SHOWN = { year: 'numeric', month: 'short', day: 'numeric' } as const;

export function DayInput(props: DayInputProps): ReactElement {
  const { label, placeholder, value, earliest, latest, invalid, style, onChange, onBlur } = props;
  const [open, setOpen] = useState(false);
  const day = isDay(value) ? value : null;
  const text = day && toLocalNoon(day).toLocaleDateString(dateLocale(), SHOWN);

  function show(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  function close(): void {
    setOpen(false);
    onBlur();
  }

  return (
    <>
      <Tappable
        aria-label={label}
        aria-invalid={invalid}
        aria-valuetext={text ?? placeholder}
        onPress={show}
      >
        <Text style={[style, styles.text]}>{text ?? placeholder}</Text>
      </Tappable>
      {/* Mounted only while open: a picker that unmounts removes every other's listeners. */}
      {open && (
        <DatePicker
          modal
          open
          mode="date"
          title={label}
          locale={dateLocale()}
          confirmText={strings().confirm}
          cancelText={strings().cancel}
          date={toLocalNoon(day && day >= earliest && day <= latest ? day : latest)}
          minimumDate={startOfDay(toLocalNoon(earliest))}
          maximumDate={endOfDay(toLocalNoon(latest))}
          onConfirm={(instant) => {
            onChange(toDay(instant));
            close();
          }}
          onCancel={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { textAlignVertical: 'center' },
});
