import { useDeferredValue, useMemo, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View, type TextInputInstance } from 'react-native';
import { takeLastFour } from '../common/model/cardNumbers';
import type { FieldDef, ListEntry } from '../common/model/docTypes';
import { findMeantEntry, nameEntry } from '../common/model/listValues';
import type { ListSearch } from '../common/model/pickListSearch';
import { strings } from '../common/strings';
import { space } from '../common/theme';
import { ChipRow } from './ChipRow';
import type { Shortcut } from './Chips';
import { EntryCover } from './EntryCover';
import { Field, type FieldState } from './Field';
import { IconButton } from './IconButton';
import { Search } from './icons';
import { Input, type InputProps } from './Input';
import { useHasLasted } from './useHasLasted';

const MOST_MATCHES = 4;
/** The tap that leaves the box may be on a chip, which must not move until the tap has ended. */
const TAP_MS = 600;

function typingFor({ type, key }: FieldDef): Partial<InputProps> {
  switch (type) {
    case 'money':
      // The library's number mask fills the cents first, which turns 42.5 into 4.25. This one
      // keeps every character, and leaves it to validation to explain a wrong one.
      return { inputMode: 'decimal', mask: (text = '') => text.split('').map(() => /./) };
    case 'last4':
      return { inputMode: 'numeric', mask: (text = '') => takeLastFour(text).split('') };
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

/** What the office will get for this text. An entry's name is left to the box, once that shows it. */
function listNote(
  def: FieldDef,
  text: string,
  entry: ListEntry | undefined,
  isNamed: boolean,
): string | undefined {
  if (!entry) return def.listOnly ? strings().field.mustBeListed : strings().field.unlisted;
  if (entry.value !== text) return strings().field.sentAs(nameEntry(entry));
  return isNamed ? undefined : entry.label;
}

/** The entries, without the one whose code was entered, and a way to keep text that means an entry. */
function listShortcuts(
  offered: readonly ListEntry[],
  entered: string,
  ownText?: string,
): Shortcut[] {
  const entries = offered
    .filter(({ value, label }) => !label || value !== entered)
    .map(({ value, label }) => ({ value, title: label || value, detail: label && value }));
  return ownText
    ? [...entries, { value: ownText, title: strings().pickList.use(ownText) }]
    : entries;
}

interface Props {
  ref: Ref<TextInputInstance>;
  def: FieldDef;
  field: FieldState;
  value: string;
  /** What the user last typed here, unless they have picked a value since. */
  typed?: string;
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
  const { ref, def, field, value, typed, list, recent, last, onChange, onSearch } = props;
  // Matches stay after a blur: a tap on one blurs the input first, and must still find its target.
  const query = useDeferredValue(typed?.trim() ?? '');
  const matches = useMemo(
    () => (query && list?.search(query, MOST_MATCHES).entries) || [],
    [list, query],
  );
  const meant = useMemo(() => list && findMeantEntry(def, list, query, true), [def, list, query]);
  const shown = useDeferredValue(value).trim();
  const entry = useMemo(() => {
    if (!list || field.suggested) return list?.find(shown);
    return shown === query ? meant : findMeantEntry(def, list, shown, false);
  }, [def, field.suggested, list, meant, query, shown]);
  // A suggestion that arrives under the caret shows as a placeholder, which typing replaces.
  const [valueAtFocus, setValueAtFocus] = useState<string>();
  const arrivedLate = field.suggested && valueAtFocus !== undefined && valueAtFocus !== value;

  const named =
    valueAtFocus === undefined && entry?.label && entry.value === value ? entry : undefined;
  const ownText = meant && meant.value !== query && !def.listOnly ? query : undefined;
  const entered = useHasLasted(Boolean(named), TAP_MS) ? value : query || shown;
  const shortcuts = listShortcuts(matches.length > 0 ? matches : recent, entered, ownText);
  const beside = def.type === 'last4';

  return (
    <Field
      {...field}
      note={list && shown ? listNote(def, shown, entry, Boolean(named)) : undefined}
    >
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
            cover={named && <EntryCover entry={named} suggested={field.suggested} />}
            accessory={
              list && (
                <IconButton
                  glyph={Search}
                  label={strings().field.search(def.label)}
                  onPress={onSearch}
                />
              )
            }
            onChangeText={onChange}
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
