import { useCallback, useState, type ReactNode } from 'react';
import { Dialog, type Question } from '../../components/Dialog';
import { useOverlayExit } from './useOverlayExit';

/** Returns the dialog to render, which is nothing until `ask` is called. */
export function useDialog(): [dialog: ReactNode, ask: (question: Question) => void] {
  const [question, ask] = useState<Question>();
  const close = useCallback(() => ask(undefined), []);
  useOverlayExit(question !== undefined, close);
  return [question && <Dialog {...question} onClose={close} />, ask];
}
