import type { Capture } from '../model/capture';
import { awaitsCardCheck } from '../model/page';
import type { Pause } from '../outbox/pauseMonitor';
import { pagesUploaded } from '../queries/captures';
import { strings, type Strings } from '../strings';
import type { Tone } from '../theme';
import { sendProblemText } from './sendProblem';
import { formatMoment } from './time';

const words = (): Strings['status'] => strings().status;

const WAITING_LABELS = {
  offline: 'waitingForConnection',
  unreachable: 'waitingForConnection',
  wifiOnly: 'waitingForWifi',
  signIn: 'waitingForSignIn',
  unlicensed: 'waitingForLicense',
  serverFull: 'waitingForServer',
  upgradeNeeded: 'waitingForServer',
  storage: 'waitingForSpace',
} as const satisfies Record<Pause, keyof Strings['status']>;

export function waitingLabel(pause: Pause): string {
  return words()[WAITING_LABELS[pause]];
}

export interface Status {
  tone: Tone;
  label: string;
  detail?: string;
}

function nextStep({ retryAt, needsUser }: Capture, today: string): string | undefined {
  if (retryAt) return words().retriesAt(formatMoment(retryAt, today));
  // The error of an item that needs the user already says what to do.
  return needsUser ? undefined : words().manualRetry;
}

function queuedLabel(capture: Capture, pause: Pause | null): string {
  if (pause) return waitingLabel(pause);
  return awaitsCardCheck(capture) ? words().checkingForCards : words().queued;
}

function draftDetail({ pages, mayHaveArrived }: Capture): string {
  const damaged = pages.findIndex((page) => page.damaged);
  const pdfName = pages[0]?.pdf?.name;
  if (damaged >= 0 && pdfName) return sendProblemText({ code: 'damagedPage', page: 1 }, pdfName);
  if (damaged >= 0) return words().damagedPage(damaged + 1);
  return mayHaveArrived ? words().draftInDoubt : words().draftDetail;
}

/** What sets a sent document apart from the usual, a sentence each. */
export function remarksOn({ corrects, deletedTooLate, lost }: Capture): string[] {
  return [
    corrects && words().corrects(corrects),
    deletedTooLate && words().deletedTooLate,
    lost && words().lost,
  ].flatMap((remark) => remark || []);
}

/** What the office has done to a document that History shows with its present values. */
export function describeOfficeChange({ present, serverDocId }: Capture): string | undefined {
  const { voided, fixed, replaced } = strings().correction;
  if (!present) return undefined;
  if (present.voided) return voided;
  if (present.fixedByOffice) return fixed;
  return present.serverDocId === serverDocId ? undefined : replaced;
}

/** Where a capture stands, why it waits or failed, and what happens next. */
export function describeStatus(capture: Capture, pause: Pause | null, today: string): Status {
  const again = capture.serverDocId && words().goesAgain;
  switch (capture.state) {
    case 'draft':
      return { tone: 'neutral', label: words().draft, detail: draftDetail(capture) };
    case 'deleted':
      return { tone: 'neutral', label: words().deleted };
    case 'queued':
      return { tone: 'waiting', label: queuedLabel(capture, pause), detail: again };
    case 'sending': {
      const [done, all] = [pagesUploaded(capture), capture.pages.length];
      return {
        tone: 'neutral',
        label: done < all ? words().sendingPage(done + 1, all) : words().finishing,
        detail: again,
      };
    }
    case 'failed': {
      const why = sendProblemText(capture.lastError, capture.pages[0]?.pdf?.name);
      const detail = [again, why, nextStep(capture, today)].filter(Boolean).join(' ');
      return { tone: 'failed', label: words().failed, detail };
    }
    case 'sent': {
      const id = capture.serverDocId;
      if (capture.lateEdits) {
        return { tone: 'waiting', label: words().differs, detail: words().differsDetail(id) };
      }
      const detail = [id, ...remarksOn(capture)].join('\n');
      return { tone: capture.lost ? 'waiting' : 'sent', label: words().sent, detail };
    }
  }
}
