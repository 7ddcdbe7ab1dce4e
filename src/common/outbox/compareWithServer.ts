import type { Api } from '../api/client';
import { MAX_STATUS_IDS, type RequestStatus } from '../api/protocol';
import type { Capture } from '../model/capture';
import { applyServerStatus, markSent } from '../model/transitions';
import type { OutboxContext } from './context';
import { applyRetention } from './retention';

/** Whether the server may have it, while the sender is not about to find out. */
export function awaitsAnswer({ state, mayHaveArrived }: Capture): boolean {
  return mayHaveArrived !== undefined && (state === 'draft' || state === 'failed');
}

interface Options {
  signal: AbortSignal;
  /** Whether the answer may change this capture, asked at the moment of the write. */
  mayChange(id: string): boolean;
}

/**
 * Asks the server about these captures and stores what it says: one in doubt that arrived becomes
 * sent, a sent one that the server lacks is queued again, and an old one that it has is cleaned up.
 * Resolves with those that arrived.
 */
export async function compareWithServer(
  { captures, platform }: OutboxContext,
  api: Api,
  asked: Capture[],
  { signal, mayChange }: Options,
): Promise<Capture[]> {
  function changed(before: Capture, status: RequestStatus | undefined): Capture | undefined {
    const latest = captures.get(before.id);
    if (!latest || !status || !mayChange(latest.id)) return undefined;
    if (awaitsAnswer(latest)) {
      return status.document && markSent(latest, status.document, platform.clock.now());
    }
    // The answer is out of date if the capture was sent again after the request left.
    if (latest.state !== 'sent' || latest.sentAt !== before.sentAt) return undefined;
    const after = applyServerStatus(latest, status);
    return JSON.stringify(after) === JSON.stringify(latest) ? undefined : after;
  }

  const inDoubt = new Set(asked.filter(awaitsAnswer).map(({ id }) => id));
  const arrived: Capture[] = [];
  for (let start = 0; start < asked.length; start += MAX_STATUS_IDS) {
    const batch = asked.slice(start, start + MAX_STATUS_IDS);
    const clientRequestIds = batch.map(({ clientRequestId }) => clientRequestId);
    const askedAt = platform.clock.now();
    const { documents } = await api.documentStatus({ clientRequestIds }, signal);
    const statuses = new Map(documents.map((status) => [status.clientRequestId, status]));
    const stored = await captures.write(() =>
      batch.map((capture) => changed(capture, statuses.get(capture.clientRequestId))),
    );
    arrived.push(...stored.filter(({ id }) => inDoubt.has(id)));
    const answered = batch.filter(
      ({ id, clientRequestId, sentAt }) =>
        statuses.has(clientRequestId) && mayChange(id) && captures.get(id)?.sentAt === sentAt,
    );
    await applyRetention(
      captures,
      answered.map(({ id }) => id),
      askedAt,
    );
  }
  return arrived;
}
