import { useMemo, useState, type ComponentProps, type RefObject } from 'react';
import type { ScrollViewInstance } from 'react-native';
import { fieldErrorText } from '../../../common/format/fieldError';
import { withTranslatedLabel } from '../../../common/format/translate';
import { maskCardNumbers } from '../../../common/model/cardNumbers';
import { findDocType } from '../../../common/model/docTypes';
import { JOB_KEY } from '../../../common/model/kinds';
import { findMeantEntry } from '../../../common/model/listValues';
import { validate } from '../../../common/model/validation';
import type { FormField } from '../../details/FormField';
import { useFieldFocus } from '../../details/useFieldFocus';
import { useFormFields } from '../../details/useFormFields';
import { useAccount } from '../../shared/services';
import { useLocalTime } from '../../shared/useLocalTime';

interface JobField {
  props: ComponentProps<typeof FormField>;
  /** The job to send. Undefined if the field's rules refuse it, which the field then shows. */
  check(): { job?: string } | undefined;
}

/** The receipt form's job field, with its list and recent jobs. Undefined if that form has none. */
export function useJobField(scroller: RefObject<ScrollViewInstance | null>): JobField | undefined {
  const docType = findDocType(useAccount(), 'cc_receipt');
  const fields = useMemo(
    () => docType?.fields.filter(({ key }) => key === JOB_KEY).map(withTranslatedLabel) ?? [],
    [docType],
  );
  const [formField] = useFormFields(fields);
  const focus = useFieldFocus(fields, scroller);
  const { today } = useLocalTime();
  const [{ text, isTyped, error }, setInput] = useState<{
    text: string;
    isTyped?: boolean;
    error?: string;
  }>({ text: '' });
  if (!formField) return undefined;
  const { def, list, entries } = formField;

  function check(): ReturnType<JobField['check']> {
    const meant = list && findMeantEntry(def, list, text, !!isTyped)?.value;
    const typed = { [JOB_KEY]: meant ?? maskCardNumbers(text) };
    const { values, errors } = validate(fields, typed, today, { [def.list ?? '']: entries });
    if (!errors[JOB_KEY]) return { job: values[JOB_KEY] };
    setInput({ text, isTyped, error: fieldErrorText(errors[JOB_KEY]) });
    focus.jumpTo(JOB_KEY);
    return undefined;
  }

  return {
    check,
    props: {
      ...{ formField, error, today, focus },
      value: text,
      typed: isTyped ? text : undefined,
      suggested: false,
      last: true,
      onChange: (_, typed) => setInput({ text: typed, isTyped: true }),
      onPick: (_, picked) => setInput({ text: picked }),
      onLeave: () => undefined,
    },
  };
}
