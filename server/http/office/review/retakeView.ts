import type { Core } from '../../../core';
import type { ListedDocument } from '../../../office/catalog/catalog';
import { DECLINE_WORDS } from '../../../office/requests/describeRequestEntry';
import type { Obstacle } from '../../../office/requests/obstacles';
import { MAX_NOTE_LENGTH } from '../../../office/requests/requests';
import { formatMoment } from '../../../utils/time';

/** In words that follow the sender's name. */
const OBSTACLES: Record<Obstacle, string> = {
  removed: 'was removed, so no request can reach their phone.',
  unlicensed: 'has no license, so cannot answer until an administrator gives them one.',
  kindNotAllowed:
    'may no longer send this kind of document, so cannot answer until an administrator allows it.',
};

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
    obstacle: obstacle && OBSTACLES[obstacle],
    isOpen,
    canAsk: obstacle !== 'removed',
    maxNoteLength: MAX_NOTE_LENGTH,
  };
}
