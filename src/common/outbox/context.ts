import type { Recognition } from '../drafts/recognition';
import type { Platform } from '../interfaces/platform';
import type { Session } from '../session/session';
import type { CaptureStore } from '../storage/captureStore';
import type { SettingsStore } from '../storage/settingsStore';
import type { PauseMonitor } from './pauseMonitor';

export interface OutboxContext {
  platform: Platform;
  captures: CaptureStore;
  settings: SettingsStore;
  session: Session;
  recognition: Recognition;
  pauseMonitor: PauseMonitor;
}
