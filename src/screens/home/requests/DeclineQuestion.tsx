import type { ReactNode } from 'react';
import { namePaper } from '../../../common/format/requests';
import type { Decline, OfficeRequest } from '../../../common/model/request';
import { strings } from '../../../common/strings';
import { Dialog } from '../../../components/Dialog';
import { useServices } from '../../shared/services';
import { useOverlayExit } from '../../shared/useOverlayExit';
import { useStorageAlert } from '../../shared/useStorageAlert';
import { DeclineForm } from './DeclineForm';

interface Props {
  request: OfficeRequest;
  onClose(): void;
}

/** Asks before the office is told that the paper will not come. A charge needs a reason. */
export function DeclineQuestion({ request, onClose }: Props): ReactNode {
  const words = strings().requests;
  const { requests, platform } = useServices();
  const alertIfFails = useStorageAlert();
  const paper = namePaper(request);
  useOverlayExit(true, onClose);

  async function decline(answer: Decline): Promise<void> {
    await requests.decline(request.id, answer);
    onClose();
    platform.snackbar.show(words.declined);
  }

  if (request.type === 'receipt') {
    return <DeclineForm charge={paper} onDecline={decline} onClose={onClose} />;
  }
  const onPress = (): void => void alertIfFails(decline({ reason: 'lost' }));
  return (
    <Dialog
      title={words.declineRetakeTitle}
      body={paper}
      actions={[{ label: words.tellOffice, onPress }]}
      onClose={onClose}
    />
  );
}
