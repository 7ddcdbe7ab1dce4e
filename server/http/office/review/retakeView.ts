import type { Core } from '../../../core';
import type { ListedDocument } from '../../../office/catalog/catalog';
import { DECLINE_WORDS } from '../../../office/requests/describeRequestEntry';
import { MAX_NOTE_LENGTH } from '../../../office/requests/requests';
import { formatMoment } from '../../../utils/time';
import { OBSTACLE_WORDS } from '../obstacleWords';

interface RetakeView {
  /** The latest request, while it is open or if the sender has declined it. */
  request?: { note: string; page?: number; askedBy: string; askedAt: string; declined?: string };
  obstacle?: string;
  isOpen: boolean;
  canAsk: boolean;
  maxNoteLength: number;
}

export function buildRetakeView({ requests }: Core, document: ListedDocument): RetakeView {
  const request = requests.findForDocument(document);
  const obstacle = requests.findObstacle(document.record.userId, document.record.kind);
  const isOpen = request?.state === 'open';
  const declined = request?.reason ? DECLINE_WORDS[request.reason] : undefined;
  return {
    request:
      request && (isOpen || declined)
        ? { ...request, askedAt: formatMoment(request.askedAt), declined }
        : undefined,
    obstacle: obstacle && OBSTACLE_WORDS[obstacle],
    isOpen,
    canAsk: obstacle !== 'removed',
    maxNoteLength: MAX_NOTE_LENGTH,
  };
}
