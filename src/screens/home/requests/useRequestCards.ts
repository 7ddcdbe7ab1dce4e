import { describeRequest } from '../../../common/format/requests';
import { findDocType } from '../../../common/model/docTypes';
import { findRequestKind, type OfficeRequest } from '../../../common/model/request';
import type { OpenRequest } from '../../../common/requests/openRequests';
import { strings } from '../../../common/strings';
import type { Action } from '../../../components/Button';
import { useAccount, useServices } from '../../shared/services';
import { useStartDraft } from '../../shared/useStartDraft';

export interface RequestCard {
  id: string;
  title: string;
  body: string;
  actions: Action[];
}

/** Each request's words and answers. One for a kind that the user may not send can only be declined. */
export function useRequestCards(
  open: OpenRequest[],
  onDecline: (request: OfficeRequest) => void,
): RequestCard[] {
  const words = strings().requests;
  const account = useAccount();
  const startAnswer = useStartDraft(useServices().requests.startAnswer, 'Capture');
  return open.map(({ request, isBegun }) => {
    const { id, type } = request;
    const { title, body } = describeRequest(request);
    const start = {
      label: isBegun ? words.resume : words.start[type],
      onPress: () => startAnswer(request),
    };
    const decline = { label: words.decline[type], onPress: () => onDecline(request) };
    return findDocType(account, findRequestKind(request))
      ? { id, title, body, actions: [start, decline] }
      : { id, title, body: `${body}\n${words.kindOff}`, actions: [decline] };
  });
}
