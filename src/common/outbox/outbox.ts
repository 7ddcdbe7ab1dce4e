import { belongsTo, type Capture } from '../model/capture';
import { buildFix, latestVersion, undoRetake } from '../model/correction';
import {
  dismissLateEdits,
  isUnsent,
  markDeleted,
  markLossSeen,
  reopen,
  retry,
} from '../model/transitions';
import type { Observable } from '../utils/observable';
import type { Cancel } from '../interfaces/platform';
import type { SessionState } from '../session/sessionState';
import type { Change } from '../storage/captureStore';
import type { OutboxContext } from './context';
import { markDamagedPages } from './damagedPages';
import type { PauseMonitor, PauseState } from './pauseMonitor';
import { createSender } from './sender';
import { createServerChecks, type ServerChecks } from './serverChecks';
import { settleDeletes } from './settleDeletes';
import { dropUnchangedCorrections } from './unchangedCorrections';
import { ownCaptures } from '../queries/captures';

export type ActionResult =
  | 'done'
  /** The server has it, so it is now sent, and was neither reopened nor deleted. */
  | 'alreadySent'
  /** Its state no longer allows this. */
  | 'unavailable';

/** What the user can do with their captures. A failed write rejects with a `StorageError`. */
export interface Outbox {
  state: Observable<PauseState>;
  isServerReachable: PauseMonitor['isServerReachable'];
  start(): void;
  stop(): Promise<void>;
  /** Looks for the server, and resolves once nothing more can be sent now. */
  whenIdle(): Promise<void>;
  retry(id: string): Promise<void>;
  /** Looks for the server now and retries what failed. Resolves with how many need the user first. */
  sendAll(): Promise<number>;
  /** Makes a failed item a draft again. One in doubt waits a moment for the server's answer. */
  edit(id: string): Promise<ActionResult>;
  /** Marks it deleted, and cancels it at the server later. Also a draft's Discard. */
  delete(id: string): Promise<ActionResult>;
  deleteAllUnsent(): Promise<void>;
  /** Settles deletes and doubts, and asks about these sent documents, or all. It never rejects. */
  checkWithServer(serverDocIds?: string[]): Promise<void>;
  onLateArrival: ServerChecks['onLateArrival'];
  /** While its form is open, a draft in doubt stays a draft, and an unchanged correction stays. */
  keepDraftOpen(id: string): Cancel;
  /** Removes the unchanged corrections that were open when the app was killed. It never rejects. */
  dropUnchangedCorrections(): Promise<void>;
  /** For a sent item with `lateEdits`: accepts the version that the office has. */
  dismissDifference(id: string): Promise<void>;
  /** Takes these lost documents off Home. */
  dismissLoss(ids: string[]): Promise<void>;
  /** Moves a sent item's `lateEdits` to a new draft that corrects it, and resolves with its id. */
  draftCorrection(id: string): Promise<string | undefined>;
  /**
   * Starts a draft that corrects a sent document, from what the office has now, or from
   * its `lateEdits`. If a correction is unsent already it resolves with that one, which may no
   * longer be a draft.
   */
  startCorrection(serverDocId: string): Promise<Capture | undefined>;
}

function failedAsKindDisabled({ lastError }: Capture): boolean {
  return lastError?.code === 'kindDisabled';
}

export function createOutbox(context: OutboxContext): Outbox {
  const { platform, captures, pages, session, pauseMonitor } = context;
  const { clock, log, newId } = platform;
  const sender = createSender(context);
  const checks = createServerChecks(context);
  let stopWatching: (() => Promise<void>) | undefined;

  function isOwn(capture: Capture | undefined): capture is Capture {
    return capture !== undefined && belongsTo(capture, session.state.getState().account);
  }

  function ownUnsent(): Capture[] {
    const own = ownCaptures(captures.state.getState().all, session.state.getState().account);
    return own.filter(isUnsent);
  }

  function updateOwn(id: string, change: Change): Promise<Capture | undefined> {
    return captures.update(id, (capture) => (isOwn(capture) ? change(capture) : undefined));
  }

  /** Writes first, so that nothing that the server does can delay or lose the delete. */
  async function deleteUnsent(ids: string[]): Promise<void> {
    const stored = (): Capture[] => ids.flatMap((id) => captures.get(id) ?? []);
    ids.forEach(pages.abandon);
    // The server cannot have heard of a draft that was never saved.
    await captures.remove(() =>
      stored().filter(({ state, routing }) => state === 'draft' && !routing),
    );
    await captures.write(() => stored().map(markDeleted));
    await sender.withSendingStopped(ids, () => Promise.resolve());
    void checks.check('inDoubt');
  }

  async function startCorrection(serverDocId: string): Promise<Capture | undefined> {
    await captures.whenLoaded();
    let latest: Capture | undefined;
    const [correction] = await captures.write((all) => {
      latest = latestVersion(ownCaptures(all, session.state.getState().account), serverDocId);
      if (!latest?.serverDocId) return [latest && undoRetake(latest)];
      return [buildFix(latest, { newId, now: clock.now() }), dismissLateEdits(latest)];
    });
    return correction ?? latest;
  }

  function retryKindsTurnedOn({ account }: SessionState, before: SessionState): void {
    if (!account || account === before.account) return;
    const isTurnedOnAgain = (item: Capture): boolean =>
      failedAsKindDisabled(item) &&
      account.enabledKinds.includes(item.kind) &&
      !before.account?.enabledKinds.includes(item.kind);
    captures
      .whenLoaded()
      .then(() => captures.write(() => ownUnsent().filter(isTurnedOnAgain).map(retry)))
      .catch((error: unknown) => log.error('retry of a kind turned on failed', error));
  }

  session.beforeRevoking(async (owner, api) => void (await settleDeletes(context, owner, api)));

  return {
    state: pauseMonitor.state,
    isServerReachable: pauseMonitor.isServerReachable,
    checkWithServer: (ids) => (ids ? checks.checkSent(ids) : checks.check('all')),
    onLateArrival: checks.onLateArrival,
    startCorrection,

    keepDraftOpen(id) {
      const close = checks.keepDraftOpen(id);
      return () => {
        close();
        if (captures.get(id)?.correctionBasis)
          void dropUnchangedCorrections(context, [id], checks.isClosed);
      };
    },

    async dropUnchangedCorrections() {
      await captures.whenLoaded();
      const ids = ownUnsent().flatMap(({ id, correctionBasis }) => (correctionBasis ? id : []));
      if (ids.length > 0) await dropUnchangedCorrections(context, ids, checks.isClosed);
    },

    start() {
      const stopping = new AbortController();
      const unwatch = session.state.subscribe(retryKindsTurnedOn);
      sender.start();
      checks.start();
      const marking = markDamagedPages(captures, platform.files, stopping.signal).catch(
        (error: unknown) => log.error('page files could not be checked', error),
      );
      stopWatching = () => {
        unwatch();
        stopping.abort();
        return marking;
      };
    },

    async stop() {
      await Promise.all([sender.stop(), checks.stop(), stopWatching?.()]);
    },

    async whenIdle() {
      await checks.check('inDoubt');
      await sender.whenIdle();
    },

    async retry(id) {
      await updateOwn(id, retry);
      sender.retryNow();
    },

    async sendAll() {
      // Only the server knows whether a kind is on again.
      const mayGo = (item: Capture): boolean => !item.needsUser || failedAsKindDisabled(item);
      await captures.write(() => ownUnsent().filter(mayGo).map(retry));
      sender.retryNow();
      return ownUnsent().filter(({ needsUser }) => needsUser).length;
    },

    async edit(id) {
      const capture = captures.get(id);
      if (!isOwn(capture) || capture.state === 'queued' || capture.state === 'sending') {
        return 'unavailable';
      }
      return sender.withSendingStopped([id], async () => {
        if (capture.mayHaveArrived) await checks.checkBeforeEdit(capture);
        if (await updateOwn(id, reopen)) return 'done';
        return captures.get(id)?.state === 'sent' ? 'alreadySent' : 'unavailable';
      });
    },

    async delete(id) {
      if (!isOwn(captures.get(id))) return 'unavailable';
      await deleteUnsent([id]);
      return captures.get(id)?.state === 'sent' ? 'alreadySent' : 'done';
    },

    async deleteAllUnsent() {
      await captures.whenLoaded();
      await deleteUnsent(ownUnsent().map(({ id }) => id));
    },

    async dismissDifference(id) {
      await updateOwn(id, dismissLateEdits);
    },

    async dismissLoss(ids) {
      await captures.write((all) =>
        ids
          .map((id) => all.get(id))
          .filter(isOwn)
          .map(markLossSeen),
      );
    },

    async draftCorrection(id) {
      const sent = captures.get(id);
      if (!isOwn(sent) || !sent.lateEdits || !sent.serverDocId) return undefined;
      return (await startCorrection(sent.serverDocId))?.id;
    },
  };
}
