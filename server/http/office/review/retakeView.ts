import type { Core } from '../../../core';
import type { ListedDocument } from '../../../office/catalog/catalog';
import { MAX_NOTE_LENGTH } from '../../../office/retakes';
import { formatMoment } from '../../../utils/time';

interface RetakeView {
  /** The latest request, while it is open or if the sender declined it. */
  request?: { state: string; note: string; page?: number; askedBy: string; askedAt: string };
  /** Why no request can reach the sender, in words that follow their name. */
  obstacle?: string;
  maxNoteLength: number;
}

export function buildRetakeView({ retakes }: Core, document: ListedDocument): RetakeView {
  const request = retakes.find(document);
  return {
    request: request && { ...request, state: 'open', askedAt: formatMoment(request.askedAt) },
    obstacle: retakes.canReachSender(document) ? undefined : 'was removed',
    maxNoteLength: MAX_NOTE_LENGTH,
  };
}
