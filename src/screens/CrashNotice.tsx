import type { ReactNode } from 'react';
import { strings } from '../common/strings';
import type { Action } from '../components/Button';
import { TriangleAlert } from '../components/icons';
import { NoticeScreen } from '../components/NoticeScreen';
import { forgetOpenScreen } from './linking';
import { useServices } from './shared/services';

/** Stands in for screens that threw an error. The services, and so the outbox, run on behind it. */
export function CrashNotice({ onRestart }: { onRestart(): void }): ReactNode {
  const { shareDiagnostics } = useServices();
  const words = strings().crashed;
  function restart(): void {
    // The screen that failed may well fail again.
    forgetOpenScreen();
    onRestart();
  }
  const actions: Action[] = [
    { label: words.restart, onPress: restart },
    {
      label: strings().shareDiagnostics,
      look: 'secondary',
      onPress: () => void shareDiagnostics(),
    },
  ];
  return (
    <NoticeScreen glyph={TriangleAlert} title={words.title} body={words.body} actions={actions} />
  );
}
