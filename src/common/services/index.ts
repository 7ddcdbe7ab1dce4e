import { createDrafts, type Drafts } from '../drafts/drafts';
import { createPages, type Pages } from '../drafts/pages';
import { createRecognition, type Recognition } from '../drafts/recognition';
import { createStacks, type Stacks } from '../drafts/stacks';
import { diagnosticsReport } from './diagnosticsReport';
import { createPauseMonitor } from '../outbox/pauseMonitor';
import { createOutbox, type Outbox } from '../outbox/outbox';
import type { Cancel, Platform } from '../interfaces/platform';
import { createRequests, type Requests } from '../requests/requests';
import { createEarlierWork, type EarlierWork } from '../session/earlierWork';
import { startOutboxReports } from '../session/outboxReports';
import { createSession, type Session } from '../session/session';
import { createCaptureStore, type CaptureStore } from '../storage/captureStore';
import { createSettingsStore, type SettingsStore } from '../storage/settingsStore';
import { createSpace, type Space } from '../storage/space';

export interface Services {
  platform: Platform;
  session: Session;
  earlierWork: EarlierWork;
  settings: SettingsStore;
  space: Space;
  /** For reading. Captures change through `pages`, `drafts`, `stacks`, `outbox` and `requests`. */
  captures: Pick<CaptureStore, 'state' | 'get' | 'whenLoaded'>;
  pages: Pages;
  drafts: Drafts;
  stacks: Stacks;
  recognition: Recognition;
  outbox: Outbox;
  requests: Requests;
  /**
   * Resolves when the first screen can show; stored captures go on loading behind it. A second
   * call joins the first. It rejects with a `StorageError`, and may then be tried again.
   */
  start(): Promise<void>;
  /** Stops for good, and resolves when the last write has ended. */
  stop(): Promise<void>;
  /** Deletes the user's unsent captures, so ask first if there are any. */
  signOut(): Promise<void>;
  /** Offers the log to the user's other apps. It holds ids and errors, never what was entered. */
  shareDiagnostics(): Promise<void>;
}

export function createServices(platform: Platform): Services {
  const { clock, device, lifecycle, log } = platform;
  const captures = createCaptureStore(platform);
  const space = createSpace(device);
  const session = createSession(platform);
  const settings = createSettingsStore(platform, session.state);
  const earlierWork = createEarlierWork(platform, session, captures);
  const pages = createPages(platform, captures, session, settings);
  const drafts = createDrafts(clock, captures, session, pages, platform);
  const pauseMonitor = createPauseMonitor(platform, session, settings);
  const recognition = createRecognition(platform, captures, session, pauseMonitor, pages);
  const stacks = createStacks(platform, captures, session, pages, recognition);
  const outbox = createOutbox({ platform, captures, pages, session, recognition, pauseMonitor });
  const requests = createRequests(platform, session, captures, outbox);
  const watchers: Cancel[] = [];
  let starting: Promise<void> | undefined;
  let cleaningUp = Promise.resolve();

  /** What fails here loses nothing, and is tried again on the next return to the app. */
  function cleanUp(): void {
    void space.check();
    cleaningUp = cleaningUp
      .then(captures.sweep)
      .catch((error: unknown) => log.error('clean-up failed', error));
  }

  /** Some browsers put this question to the user, so it waits until there is something to keep. */
  function askToKeepDataWhenNeeded(): Cancel {
    const unwatch = captures.state.subscribe(({ all }) => {
      if (all.size === 0) return;
      unwatch();
      void space.askToKeepData();
    });
    return unwatch;
  }

  async function start(): Promise<void> {
    await session.open();
    await settings.open();
    watchers.push(askToKeepDataWhenNeeded());
    await captures.open();
    watchers.push(earlierWork.start());
    watchers.push(lifecycle.watch((foreground) => foreground && cleanUp()));
    outbox.start();
    requests.start();
    watchers.push(startOutboxReports(platform, session, captures));
    watchers.push(recognition.start());
    cleanUp();
  }

  return {
    platform,
    session,
    earlierWork,
    settings,
    space,
    captures,
    pages,
    drafts,
    stacks,
    recognition,
    outbox,
    requests,

    start() {
      starting ??= start().catch((error: unknown) => {
        starting = undefined;
        log.error('launch failed', error);
        throw error;
      });
      return starting;
    },

    async stop() {
      await starting?.catch(() => undefined);
      watchers.forEach((unwatch) => unwatch());
      await Promise.all([
        outbox.stop(),
        requests.stop(),
        session.close(),
        pages.settled(),
        cleaningUp,
      ]);
      await captures.idle();
    },

    async shareDiagnostics() {
      const report = diagnosticsReport({
        server: session.state.getState().server,
        outbox: outbox.state.getState(),
        captures: captures.state.getState(),
        log: await log.read(),
      });
      await device
        .shareText(report, 'field-capture-diagnostics.txt')
        .catch((error: unknown) => log.error('sharing failed', error));
    },

    async signOut() {
      await pages.settled();
      await outbox.deleteAllUnsent();
      await session.switchUser();
    },
  };
}
