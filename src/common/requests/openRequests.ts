import type { Capture } from '../model/capture';
import type { OfficeRequest } from '../model/request';
import type { RequestRecord } from '../storage/requestRecords';

export interface OpenRequest {
  request: OfficeRequest;
  /** A draft answers it, and has not been saved. */
  isBegun: boolean;
}

/** The declines that the server has yet to hear of. */
export function listUnsentDeclines({
  requests,
  declines,
}: RequestRecord): RequestRecord['declines'] {
  return declines.filter(({ requestId }) => requests.some(({ id }) => id === requestId));
}

/**
 * What still waits for the user, oldest first. A request comes back if its answer is deleted, or if
 * the server lists it after that answer has arrived, as it does for the same photo sent again.
 */
export function listOpenRequests(record: RequestRecord, own: readonly Capture[]): OpenRequest[] {
  const { requests, declines, fetchedAt = '' } = record;
  const allAnswers = own.filter(({ request }) => request);
  return requests.flatMap((request) => {
    const answers = allAnswers.filter((capture) => capture.request?.id === request.id);
    const isAnswered =
      declines.some(({ requestId }) => requestId === request.id) ||
      answers.some(({ state, sentAt }) => (sentAt ? sentAt >= fetchedAt : state !== 'draft'));
    return isAnswered ? [] : { request, isBegun: answers.some(({ state }) => state === 'draft') };
  });
}
