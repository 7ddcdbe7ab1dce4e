import type { PauseState } from '../outbox/pauseMonitor';
import type { CapturesState } from '../storage/captureStore';
import type { ServerConfig } from '../storage/sessionRecords';

const MAX_LISTED = 50;

interface Sources {
  server: ServerConfig | null;
  outbox: PauseState;
  captures: CapturesState;
  log: string;
}

/** The state of sending and the log, as plain text. It names nobody and holds no field's value. */
export function diagnosticsReport({ server, outbox, captures, log }: Sources): string {
  const unsent = Array.from(captures.all.values()).filter(({ state }) => state !== 'sent');
  return [
    `server ${server?.serverId ?? 'none'}, protocol ${server?.apiVersion ?? 'unknown'}`,
    `connection ${outbox.connection}, pause ${outbox.pause ?? 'none'}`,
    `captures ${captures.all.size}, unsent ${unsent.length}, unreadable ${captures.unreadable}`,
    ...unsent
      .slice(0, MAX_LISTED)
      .map(
        ({ clientRequestId, kind, state, pages, attemptCount }) =>
          `  ${clientRequestId} ${kind} ${state}, pages ${pages.length}, attempts ${attemptCount}`,
      ),
    '',
    log,
  ].join('\n');
}
