import type { ReactNode } from 'react';
import { summaryText } from '../../common/format/summary';
import { formatMoment } from '../../common/format/time';
import type { Capture } from '../../common/model/capture';
import { asInOutbox } from '../../common/queries/captures';
import { strings, type Strings } from '../../common/strings';
import { Dialog, type Question } from '../../components/Dialog';
import { useCaptures, useServices } from '../shared/services';
import { useOverlayExit } from '../shared/useOverlayExit';
import { useStorageAlert } from '../shared/useStorageAlert';

const words = (): Strings['outbox'] => strings().outbox;

export interface AskedAboutRow {
  id: string;
  about: 'delete' | 'dismiss';
}

interface Props extends AskedAboutRow {
  today: string;
  onClose(): void;
}

function chooseDeleteWarning({ mayHaveArrived, serverDocId }: Capture): string {
  if (serverDocId) return words().deleteSentBefore;
  return mayHaveArrived ? words().deleteInDoubt : words().deleteBody;
}

/** Sending goes on under the question, so it is worded from the capture as that is now. */
export function RowQuestion({ id, about, today, onClose }: Props): ReactNode {
  const { outbox, platform } = useServices();
  const alertIfFails = useStorageAlert();
  const capture = useCaptures((all) => all.get(id));
  useOverlayExit(true, onClose);
  if (!capture) return null;

  async function remove(): Promise<void> {
    const result = await alertIfFails(outbox.delete(id));
    if (result && result !== 'done') platform.snackbar.show(words().results[result]);
  }

  const started = words().started(formatMoment(capture.createdAt, today));
  const describe = (warning: string): string =>
    `${summaryText(asInOutbox(capture))}\n${started}\n\n${warning}`;
  const confirm = (label: string, action: () => Promise<unknown>): Question['actions'] => [
    { label, look: 'destructive', onPress: () => void action() },
  ];
  const question: Question =
    about === 'dismiss'
      ? {
          title: words().dismissTitle,
          body: describe(words().dismissBody),
          actions: confirm(words().deleteChanges, () => alertIfFails(outbox.dismissDifference(id))),
        }
      : capture.state === 'sent'
        ? {
            title: words().sentMeanwhile,
            body: describe(words().results.alreadySent),
            cancelLabel: strings().ok,
          }
        : {
            title: words().deleteTitle(strings().kinds[capture.kind]),
            body: describe(chooseDeleteWarning(capture)),
            actions: confirm(words().deleteDocument, remove),
          };
  return <Dialog {...question} onClose={onClose} />;
}
