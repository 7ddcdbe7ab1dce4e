import type { ReactNode } from 'react';
import { strings } from '../common/strings';
import { Banner } from './Banner';
import type { Action } from './Button';
import { Trash } from './icons';

interface Props {
  title: string;
  body: string;
  confirm: Action;
  onCancel(): void;
}

/** Asks in place, with the page still in view. Cancel lies where a hasty second tap on Delete lands. */
export function DeleteQuestion({ confirm, onCancel, ...words }: Props): ReactNode {
  const cancel = { label: strings().cancel, onPress: onCancel };
  const actions: Action[] = [{ ...confirm, look: 'alarming' }, cancel];
  return <Banner tone="failed" glyph={Trash} {...words} actions={actions} />;
}
