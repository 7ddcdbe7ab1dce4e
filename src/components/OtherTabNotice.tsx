import type { ReactNode } from 'react';
import { strings } from '../common/strings';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { AppWindow } from './icons';
import { Content, Screen } from './Screen';
import { ThemeRoot } from './ThemeRoot';

/** Shown in place of the app, so it brings its own root. */
export function OtherTabNotice({ onUseHere }: { onUseHere(): void }): ReactNode {
  const { title, body, useHere } = strings().otherTab;
  return (
    <ThemeRoot>
      <Screen title={strings().appName} footer={<Button label={useHere} onPress={onUseHere} />}>
        <Content>
          <EmptyState glyph={AppWindow} title={title} body={body} />
        </Content>
      </Screen>
    </ThemeRoot>
  );
}
