import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputInstance, type ViewInstance } from 'react-native';
import type { FieldDef } from '../../common/model/docTypes';
import { textToShow, textToStore } from '../../common/format/translate';
import { ChoiceField } from '../../components/ChoiceField';
import { DayField } from '../../components/DayField';
import { PickList } from '../../components/PickList';
import { TextField } from '../../components/TextField';
import { useTextScale } from '../../components/useTextScale';
import { useOverlayExit } from '../shared/useOverlayExit';
import type { FieldWithLists } from './useFormFields';
import type { FieldFocus } from './useFieldFocus';

/** Two amounts share a line where each can have this much. */
const AMOUNT_WIDTH = 132;

interface Props {
  formField: FieldWithLists;
  value: string;
  typed: string | undefined;
  suggested: boolean;
  error: string | undefined;
  today: string;
  last: boolean;
  focus: FieldFocus;
  onChange(field: FieldDef, text: string): void;
  onPick(field: FieldDef, value: string): void;
  onLeave(field: FieldDef): void;
}

export const FormField = memo(function FormField(props: Props): ReactNode {
  const { formField, value, typed, suggested, error, today, last, focus } = props;
  const { onChange, onPick, onLeave } = props;
  const { def, list, recent } = formField;
  // An amount is half as wide as the others, so its message takes two lines.
  const messageLines = def.type === 'money' ? 2 : 1;
  const field = { label: def.label, optional: !def.required, suggested, error, messageLines };
  const view = useRef<ViewInstance>(null);
  const input = useRef<TextInputInstance>(null);
  const textScale = useTextScale();
  const [searching, setSearching] = useState(false);
  const endSearch = (): void => setSearching(false);
  useOverlayExit(searching, endSearch);

  useEffect(() => {
    focus.register(def.key, { view: view.current, focus: () => input.current?.focus() });
    return () => focus.register(def.key, null);
  }, [def.key, focus]);

  const change = (text: string): void => onChange(def, textToStore(text));
  function leave(): void {
    focus.track(undefined);
    onLeave(def);
  }
  function pick(text: string): void {
    onPick(def, text);
    endSearch();
  }

  const flexBasis = def.type === 'money' ? AMOUNT_WIDTH * textScale : '100%';
  return (
    <View ref={view} collapsable={false} style={[styles.field, { flexBasis }]}>
      {def.type === 'date' ? (
        <DayField field={field} value={value} today={today} onChange={change} onBlur={leave} />
      ) : def.choices ? (
        <ChoiceField field={field} choices={def.choices} value={value} onPick={pick} />
      ) : (
        <TextField
          ref={input}
          def={def}
          field={field}
          value={textToShow(value)}
          typed={typed}
          list={list}
          recent={recent}
          last={last}
          onChange={change}
          onPick={pick}
          onFocus={() => focus.track(def.key)}
          onBlur={leave}
          onNext={() => focus.next(def.key)}
          onSearch={() => setSearching(true)}
        />
      )}
      {searching && list && (
        <PickList
          label={def.label}
          list={list}
          recent={recent}
          listOnly={def.listOnly}
          onPick={pick}
          onClose={endSearch}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1 } });
