import type { Pages } from '../drafts/pages';
import type { Recognition } from '../drafts/recognition';
import type { Platform } from '../interfaces/platform';
import type { Session } from '../session/session';
import type { CaptureStore } from '../storage/captureStore';
import type { PauseMonitor } from './pauseMonitor';

export interface OutboxContext {
  platform: Platform;
  captures: CaptureStore;
  pages: Pages;
  session: Session;
  recognition: Recognition;
  pauseMonitor: PauseMonitor;
}
