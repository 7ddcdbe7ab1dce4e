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

/** What still waits for the user, oldest first. A request comes back if its answer is deleted or lost. */
export function listOpenRequests(
  { requests, declines }: RequestRecord,
  own: readonly Capture[],
): OpenRequest[] {
  return requests.flatMap((request) => {
    const answers = own.filter((capture) => capture.request?.id === request.id && !capture.lost);
    const isAnswered =
      declines.some(({ requestId }) => requestId === request.id) ||
      answers.some(({ state }) => state !== 'draft');
    return isAnswered ? [] : { request, isBegun: answers.length > 0 };
  });
}
