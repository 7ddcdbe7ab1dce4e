import { useEffect, useMemo, type RefObject } from 'react';
import { Keyboard, type ScrollViewInstance, type ViewInstance } from 'react-native';
import { isTyped, type FieldDef } from '../../common/model/docTypes';
import { space } from '../../common/theme';

export interface FieldHandle {
  view: ViewInstance | null;
  focus(): void;
}

export interface FieldFocus {
  register(key: string, handle: FieldHandle | null): void;
  /** Notes which field has the keyboard, or that none has. */
  track(key: string | undefined): void;
  jumpTo(key: string): void;
  /** The keyboard's Next key. It passes over fields that have no keyboard. */
  next(after: string): void;
  showFocused(): void;
}

function createFieldFocus(
  fields: readonly FieldDef[],
  scroller: RefObject<ScrollViewInstance | null>,
): FieldFocus {
  const handles = new Map<string, FieldHandle | null>();
  let focused: string | undefined;

  function show(key: string | undefined): void {
    const content = scroller.current?.getInnerViewRef();
    if (key === undefined || !content) return;
    handles.get(key)?.view?.measureLayout(content, (_left, top) => {
      scroller.current?.scrollTo({ y: Math.max(0, top - space.l) });
    });
  }

  return {
    register: (key, handle) => void handles.set(key, handle),
    showFocused: () => show(focused),
    track(key) {
      focused = key;
      if (Keyboard.isVisible()) show(key);
    },
    jumpTo(key) {
      // Focus would open a date's picker over the error that the user has yet to read.
      if (fields.some((field) => field.key === key && !isTyped(field))) Keyboard.dismiss();
      else handles.get(key)?.focus();
      show(key);
    },
    next(after) {
      const later = fields.slice(fields.findIndex(({ key }) => key === after) + 1);
      const typed = later.find(isTyped);
      if (typed) handles.get(typed.key)?.focus();
    },
  };
}

/** Moves between fields, and keeps the one in use above the keyboard with its label and chips. */
export function useFieldFocus(
  fields: readonly FieldDef[],
  scroller: RefObject<ScrollViewInstance | null>,
): FieldFocus {
  const focus = useMemo(() => createFieldFocus(fields, scroller), [fields, scroller]);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', focus.showFocused);
    return () => subscription.remove();
  }, [focus]);
  return focus;
}
