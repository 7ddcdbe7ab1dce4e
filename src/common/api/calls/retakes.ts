import { retakesReplySchema, type RetakesReply } from '../protocol/retakes';
import { bodyOf, type Request } from '../request';

export interface RetakeCalls {
  /** The office's open requests for the user's own documents. */
  retakes(signal?: AbortSignal): Promise<RetakesReply>;
}

export function retakeCalls(request: Request): RetakeCalls {
  return {
    retakes: (signal) =>
      request({ method: 'get', path: '/retakes', signal, read: bodyOf(retakesReplySchema) }),
  };
}
