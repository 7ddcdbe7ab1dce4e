import { useDeferredValue, useMemo, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View, type TextInputInstance } from 'react-native';
import { lastFourOf } from '../common/model/cardNumbers';
import type { FieldDef, ListEntry } from '../common/model/docTypes';
import type { ListSearch } from '../common/model/pickListSearch';
import { strings } from '../common/strings';
import { space } from '../common/theme';
import { ChipRow } from './ChipRow';
import { Field, type FieldState } from './Field';
import { IconButton } from './IconButton';
import { Search } from './icons';
import { Input, type InputProps } from './Input';

const MOST_MATCHES = 4;

function typingFor({ type, key }: FieldDef): Partial<InputProps> {
  switch (type) {
    case 'money':
      // The library's number mask fills the cents first, which turns 42.5 into 4.25. This one
      // keeps every character, and leaves it to validation to explain a wrong one.
      return { inputMode: 'decimal', mask: (text = '') => text.split('').map(() => /./) };
    case 'last4':
      return { inputMode: 'numeric', mask: (text = '') => lastFourOf(text).split('') };
    case 'number':
      // The decimal pad of iOS has no minus sign, and Android has no pad of this name.
      return { keyboardType: Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation' };
    default:
      if (key === 'note')
        return {
          multiline: true,
          autoCorrect: true,
          enterKeyHint: 'enter',
          submitBehavior: 'newline',
        };
      return { autoCapitalize: key.endsWith('Number') ? 'characters' : 'words' };
  }
}

/** What the office will get for this text. */
function listNote(def: FieldDef, text: string, entry: ListEntry | undefined): string | undefined {
  if (!entry) return def.listOnly ? strings().field.mustBeListed : strings().field.unlisted;
  return entry.value === text ? entry.label : strings().field.sentAs(entry.value);
}

interface Props {
  ref: Ref<TextInputInstance>;
  def: FieldDef;
  field: FieldState;
  value: string;
  list?: ListSearch;
  recent: readonly ListEntry[];
  /** The keyboard offers Done on the last field, and Next on the others. */
  last: boolean;
  onChange(text: string): void;
  onPick(value: string): void;
  onFocus(): void;
  onBlur(): void;
  onNext(): void;
  onSearch(): void;
}

/** A typed field. Under it are recent values or, while the user types, matches from its list. */
export function TextField(props: Props): ReactNode {
  const { ref, def, field, value, list, recent, last, onChange, onSearch } = props;
  // Matches stay after a blur: a tap on one blurs the input first, and must still find its target.
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed === value ? typed.trim() : '');
  const matches = useMemo(
    () => (query && list?.search(query, MOST_MATCHES).entries) || [],
    [list, query],
  );
  const shown = useDeferredValue(value).trim();
  const entry = useMemo(
    () => (field.suggested ? list?.find(shown) : list?.resolve(shown)),
    [field.suggested, list, shown],
  );
  // A suggestion that arrives under the caret shows as a placeholder, which typing replaces.
  const [valueAtFocus, setValueAtFocus] = useState<string>();
  const arrivedLate = field.suggested && valueAtFocus !== undefined && valueAtFocus !== value;

  const offered = matches.length > 0 ? matches : recent;
  const shortcuts = offered.map(({ value: text, label }) => ({
    value: text,
    title: text,
    detail: label,
  }));
  const beside = def.type === 'last4';

  return (
    <Field {...field} note={list && shown ? listNote(def, shown, entry) : undefined}>
      <View style={beside ? styles.beside : styles.stacked}>
        <View style={beside && styles.half}>
          <Input
            ref={ref}
            field={field}
            value={arrivedLate ? '' : value}
            placeholder={arrivedLate ? value : ''}
            selectTextOnFocus={field.suggested}
            enterKeyHint={last ? 'done' : 'next'}
            submitBehavior={last ? 'blurAndSubmit' : 'submit'}
            {...typingFor(def)}
            accessory={
              list && (
                <IconButton
                  glyph={Search}
                  label={strings().field.search(def.label)}
                  onPress={onSearch}
                />
              )
            }
            onChangeText={(text) => {
              setTyped(text);
              onChange(text);
            }}
            onFocus={() => {
              setValueAtFocus(value);
              props.onFocus();
            }}
            onBlur={() => {
              setValueAtFocus(undefined);
              props.onBlur();
            }}
            onSubmitEditing={props.onNext}
          />
        </View>
        <ChipRow
          shortcuts={shortcuts}
          value={value}
          onPick={props.onPick}
          style={beside && styles.half}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: space.s },
  beside: { flexDirection: 'row', gap: space.m },
  half: { flexGrow: 1, flexBasis: 0 },
});
