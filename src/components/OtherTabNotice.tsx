import type { ReactNode } from 'react';
import { strings } from '../common/strings';
import { AppWindow } from './icons';
import { NoticeScreen } from './NoticeScreen';
import { ThemeRoot } from './ThemeRoot';

/** Shown in place of the app, so it brings its own root. */
export function OtherTabNotice({ onUseHere }: { onUseHere(): void }): ReactNode {
  const { useHere, ...why } = strings().otherTab;
  return (
    <ThemeRoot>
      <NoticeScreen glyph={AppWindow} {...why} actions={[{ label: useHere, onPress: onUseHere }]} />
    </ThemeRoot>
  );
}
