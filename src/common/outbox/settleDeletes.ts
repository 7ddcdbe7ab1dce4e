import type { Api } from '../api/client';
import { belongsTo, type Capture, type Owner } from '../model/capture';
import { markSent } from '../model/transitions';
import type { OutboxContext } from './context';

/**
 * Cancels the owner's stored deletes at the server, and resolves with those that had arrived
 * before. It rejects at the first call or write that fails, and the rest stay stored.
 */
export async function settleDeletes(
  { captures, platform }: OutboxContext,
  owner: Owner,
  api: Api,
  signal?: AbortSignal,
): Promise<Capture[]> {
  await captures.whenLoaded();
  const deleted = Array.from(captures.state.getState().all.values()).filter(
    (capture) => capture.state === 'deleted' && belongsTo(capture, owner),
  );
  const arrived: Capture[] = [];
  for (const { id, clientRequestId, deletedPageIds = [] } of deleted) {
    const { document } = await api.cancelRequest(clientRequestId, deletedPageIds, signal);
    if (document) {
      const now = platform.clock.now();
      const sent = await captures.update(id, (capture) => markSent(capture, document, now));
      if (sent) arrived.push(sent);
    } else {
      await captures.remove((all) => [all.get(id) ?? []].flat());
    }
  }
  return arrived;
}
