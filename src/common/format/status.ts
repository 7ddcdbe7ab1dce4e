import type { Capture } from '../capture/model';
import type { Pause } from '../outbox/gate';
import { pagesUploaded } from '../outbox/views';
import { strings } from '../strings';
import type { Tone } from '../theme';
import { formatMoment } from './time';

const words = strings.status;

export const WAITING_FOR: Record<Pause, string> = {
  offline: words.waitingForConnection,
  unreachable: words.waitingForConnection,
  wifiOnly: words.waitingForConnection,
  signIn: words.waitingForSignIn,
  unlicensed: words.waitingForLicense,
  serverFull: words.waitingForServer,
  upgradeNeeded: words.waitingForServer,
  storage: words.waitingForSpace,
};

export interface Status {
  tone: Tone;
  label: string;
  detail?: string;
}

function nextStep({ retryAt, needsUser }: Capture, today: string): string | undefined {
  if (retryAt) return words.retriesAt(formatMoment(retryAt, today));
  // The error of an item that needs the user already says what to do.
  return needsUser ? undefined : words.manualRetry;
}

/** Where a capture stands, why it waits or failed, and what happens next. */
export function statusOf(capture: Capture, pause: Pause | null, today: string): Status {
  switch (capture.state) {
    case 'draft':
      return { tone: 'neutral', label: words.draft, detail: words.draftDetail };
    case 'queued':
      return { tone: 'waiting', label: pause ? WAITING_FOR[pause] : words.queued };
    case 'sending': {
      const [done, all] = [pagesUploaded(capture), capture.pages.length];
      return {
        tone: 'neutral',
        label: done < all ? words.sendingPage(done + 1, all) : words.finishing,
      };
    }
    case 'failed': {
      const detail = [capture.lastError, nextStep(capture, today)].filter(Boolean).join(' ');
      return { tone: 'failed', label: words.failed, detail };
    }
    case 'sent': {
      const id = capture.serverDocId ?? '';
      return capture.contentDiffers
        ? { tone: 'waiting', label: words.differs, detail: words.differsDetail(id) }
        : { tone: 'sent', label: words.sent, detail: id };
    }
  }
}
