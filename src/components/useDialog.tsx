import { useState, type ReactNode } from 'react';
import { Dialog, type Question } from './Dialog';

/** Returns the dialog to render, which is nothing until `ask` is called. */
export function useDialog(): [dialog: ReactNode, ask: (question: Question) => void] {
  const [question, ask] = useState<Question>();
  return [question && <Dialog {...question} onClose={() => ask(undefined)} />, ask];
}
