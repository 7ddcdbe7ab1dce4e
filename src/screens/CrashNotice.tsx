import type { ReactNode } from 'react';
import { strings, type Strings } from '../common/strings';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { TriangleAlert } from '../components/icons';
import { Content, Screen } from '../components/Screen';
import { forgetOpenScreen } from './linking';
import { useServices } from './shared/services';

const words = (): Strings['crashed'] => strings().crashed;

/** Stands in for screens that threw an error. The services, and so the outbox, run on behind it. */
export function CrashNotice({ onRestart }: { onRestart(): void }): ReactNode {
  const { shareDiagnostics } = useServices();
  function restart(): void {
    // The screen that failed may well fail again.
    forgetOpenScreen();
    onRestart();
  }
  const footer = (
    <>
      <Button label={words().restart} onPress={restart} />
      <Button
        label={strings().shareDiagnostics}
        look="secondary"
        onPress={() => void shareDiagnostics()}
      />
    </>
  );
  return (
    <Screen title={strings().appName} footer={footer}>
      <Content>
        <EmptyState glyph={TriangleAlert} title={words().title} body={words().body} />
      </Content>
    </Screen>
  );
}
