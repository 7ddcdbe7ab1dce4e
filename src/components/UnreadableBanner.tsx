import type { ReactNode } from 'react';
import { unreadableWarning } from '../common/format/unreadable';
import type { DocKind } from '../common/model/docTypes';
import type { Flaw } from '../common/model/page';
import { strings } from '../common/strings';
import { Banner } from './Banner';

interface Props {
  kind: DocKind;
  flaw: Flaw;
  pageNumber: number;
  onRetake(): void;
  onKeep(): void;
}

export function UnreadableBanner({ kind, flaw, pageNumber, onRetake, onKeep }: Props): ReactNode {
  const { title, body } = unreadableWarning(kind, flaw, pageNumber);
  return (
    <Banner
      tone="waiting"
      title={title}
      hint={body}
      actions={[
        { label: strings().pages.retake, look: 'primary', onPress: onRetake },
        { label: strings().scanning.keepAnyway, onPress: onKeep },
      ]}
    />
  );
}
