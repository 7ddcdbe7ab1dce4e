import type { ComponentProps, ReactNode } from 'react';
import { strings } from '../common/strings';
import { Button, type Action } from './Button';
import { EmptyState } from './EmptyState';
import { Content, Screen } from './Screen';

type Props = ComponentProps<typeof EmptyState> & { actions: readonly Action[] };

/** Shown in place of the app: why it is not running, and what can be done. */
export function NoticeScreen({ actions, ...notice }: Props): ReactNode {
  const buttons = actions.map((action) => <Button key={action.label} {...action} />);
  return (
    <Screen title={strings().appName} footer={buttons}>
      <Content>
        <EmptyState {...notice} />
      </Content>
    </Screen>
  );
}
