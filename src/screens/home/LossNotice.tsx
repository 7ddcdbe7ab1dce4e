import type { ReactNode } from 'react';
import { summaryText } from '../../common/format/summary';
import { oncePerWrite, ownCaptures } from '../../common/queries/captures';
import { strings } from '../../common/strings';
import { Banner } from '../../components/Banner';
import { useCaptures, useServices } from '../shared/services';
import { useStorageAlert } from '../shared/useStorageAlert';

const SHOWN_AT_ONCE = 3;

const findUnseenLosses = oncePerWrite((all, owner) =>
  ownCaptures(all, owner).filter(({ lost }) => lost === 'unseen'),
);

/** Documents that neither the server nor this device has. Only those that it names are dismissed. */
export function LossNotice(): ReactNode {
  const { outbox } = useServices();

  const alertIfFails = useStorageAlert();
  const lost = useCaptures(findUnseenLosses);
  if (lost.length === 0) return null;
  const words = strings().losses;
  const shown = lost.slice(0, SHOWN_AT_ONCE);
  const named = shown.map((item) => `${summaryText(item)}\n${item.serverDocId}`);
  return (
    <Banner
      tone="failed"
      title={words.title(lost.length)}
      body={[words.body, ...named].join('\n\n')}
      actions={[
        {
          label: lost.length > shown.length ? words.next : words.dismiss,
          onPress: () => void alertIfFails(outbox.dismissLoss(shown.map(({ id }) => id))),
        },
      ]}
    />
  );
}
