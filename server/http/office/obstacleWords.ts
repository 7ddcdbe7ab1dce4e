import type { Obstacle } from '../../office/requests/obstacles';

/** Why a request would not be answered, in words that follow the person's name. */
export const OBSTACLE_WORDS: Record<Obstacle | 'oldApp', string> = {
  removed: 'was removed, so no request can reach their phone.',
  unlicensed: 'has no license, so cannot answer until an administrator gives them one.',
  kindNotAllowed:
    'may no longer send this kind of document, so cannot answer until an administrator allows it.',
  oldApp: 'must update the app before it can ask them for a receipt.',
};
