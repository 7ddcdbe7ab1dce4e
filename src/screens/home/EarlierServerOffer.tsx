import type { ReactNode } from 'react';
import { strings } from '../../common/strings';
import { Banner } from '../../components/Banner';
import type { Question } from '../../components/Dialog';
import { Server } from '../../components/icons';
import { useServices } from '../shared/services';
import { useStorageAlert } from '../shared/useStorageAlert';
import { useWorkForEarlierServer } from './useWorkForEarlierServer';

/** Asks whether work that was made for an earlier server at this address goes to this one. */
export function EarlierServerOffer({ ask }: { ask(question: Question): void }): ReactNode {
  const { earlierWork } = useServices();
  const words = strings().earlierServer;
  const alertIfFails = useStorageAlert();
  const { unsent, sent } = useWorkForEarlierServer();
  if (unsent + sent === 0) return null;

  const askToDiscard = (): void =>
    ask({
      title: words.discardTitle,
      body: words.discardBody,
      actions: [
        {
          label: words.discard,
          look: 'destructive',
          onPress: () => void alertIfFails(earlierWork.discard()),
        },
      ],
    });
  return (
    <Banner
      tone="waiting"
      glyph={Server}
      title={words.title}
      body={words.body(unsent, sent)}
      actions={[
        { label: words.accept, onPress: () => void alertIfFails(earlierWork.accept()) },
        { label: strings().delete, onPress: askToDiscard },
      ]}
    />
  );
}
