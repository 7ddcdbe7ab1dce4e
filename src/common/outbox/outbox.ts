import { ApiError } from '../api/failure';
import type { DocumentReceipt } from '../api/protocol';
import { belongsTo, type Capture } from '../capture/model';
import { markSent, newDraft, reopen, retry } from '../capture/transitions';
import type { Observable } from '../observable';
import type { Change } from '../storage/captureStore';
import type { OutboxContext } from './context';
import type { GateState } from './gate';
import { createSender } from './sender';
import { sameContent, submissionOf } from './submission';
import { ownCaptures } from './views';

export type ActionResult =
  | 'done'
  /** It went ahead, but an earlier try went unanswered. Tell the user that it may still arrive. */
  | 'mayStillArrive'
  /** The server has it, so it is now sent, and was neither reopened nor deleted. */
  | 'alreadySent'
  /** Its state no longer allows this. */
  | 'unavailable';

/** What the user can do with their captures. A failed write rejects with a `StorageError`. */
export interface Outbox {
  state: Observable<GateState>;
  start(): void;
  stop(): Promise<void>;
  /** Looks for the server, and resolves once nothing more can be sent now. */
  whenIdle(): Promise<void>;
  retry(id: string): Promise<void>;
  /** Looks for the server now, and retries every failed item that does not need the user. */
  sendAll(): Promise<void>;
  /** Makes a failed item a draft again. This and `delete` may first wait for the server. */
  edit(id: string): Promise<ActionResult>;
  /** Also a draft's Discard. */
  delete(id: string): Promise<ActionResult>;
  deleteAllUnsent(): Promise<void>;
  /** For a sent item with `contentDiffers`: accepts the version that the office has. */
  dismissDifference(id: string): Promise<void>;
  /** Or moves this version to a new draft that corrects the first, and resolves with its id. */
  draftCorrection(id: string): Promise<string | undefined>;
}

export function createOutbox(context: OutboxContext): Outbox {
  const { platform, captures, session, gate } = context;
  const { clock, newId } = platform;
  const sender = createSender(context);

  function isOwn(capture: Capture | undefined): capture is Capture {
    return capture !== undefined && belongsTo(capture, session.state.getState().account);
  }

  function ownUnsent(): Capture[] {
    const own = ownCaptures(captures.state.getState().all, session.state.getState().account);
    return own.filter(({ state }) => state !== 'sent');
  }

  function updateOwn(id: string, change: Change): Promise<Capture | undefined> {
    return captures.update(id, (capture) => (isOwn(capture) ? change(capture) : undefined));
  }

  async function askServer(capture: Capture): Promise<DocumentReceipt | undefined> {
    const api = session.api();
    if (!api || gate.state.getState().connection === 'offline') return undefined;
    let found: DocumentReceipt | undefined;
    try {
      found = await api.findDocument(capture.clientRequestId);
      if (capture.doubt !== 'edited') return found;
      // Only a repeat of the create call tells which version arrived.
      const submission = submissionOf(capture);
      if (submission) return await api.createDocument(submission);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
    return found && { ...found, contentDiffers: true };
  }

  /** Runs an action that would be wrong for a document that the server already has. */
  async function unlessArrived(id: string, action: () => Promise<boolean>): Promise<ActionResult> {
    const capture = captures.get(id);
    if (!isOwn(capture)) return 'unavailable';
    if (capture.state === 'sent') return 'alreadySent';
    const receipt = capture.doubt && (await askServer(capture));
    if (receipt) {
      await captures.update(id, (latest) => {
        // The answer is about the version that was asked about, and a draft can change meanwhile.
        const contentDiffers = receipt.contentDiffers || !sameContent(latest, capture) || undefined;
        return markSent(latest, { ...receipt, contentDiffers }, clock.now());
      });
      return 'alreadySent';
    }
    if (!(await action())) return 'unavailable';
    return capture.doubt ? 'mayStillArrive' : 'done';
  }

  async function removeUnsent(ids: string[]): Promise<boolean> {
    await captures.remove((all) =>
      ids.flatMap((id) => all.get(id) ?? []).filter(({ state }) => state !== 'sent'),
    );
    return true;
  }

  function correctionOf(sent: Capture, id: string): Capture {
    return {
      ...newDraft({ id, clientRequestId: newId() }, sent.kind, sent, clock.now()),
      corrects: sent.serverDocId,
      fieldValues: sent.fieldValues,
      suggestedKeys: sent.suggestedKeys,
      touchedKeys: sent.touchedKeys,
      // The first document has claimed the old page ids.
      pages: sent.pages.map((page) => ({ ...page, id: newId(), uploadedRef: undefined })),
    };
  }

  return {
    state: gate.state,
    start: sender.start,
    stop: sender.stop,
    whenIdle: sender.whenIdle,

    async retry(id) {
      await updateOwn(id, retry);
      sender.retryNow();
    },

    async sendAll() {
      await captures.write(() =>
        ownUnsent().map((item) => (item.needsUser ? undefined : retry(item))),
      );
      sender.retryNow();
    },

    async edit(id) {
      const capture = captures.get(id);
      if (capture?.state === 'queued' || capture?.state === 'sending') return 'unavailable';
      return sender.holding([id], () =>
        unlessArrived(id, async () => (await updateOwn(id, reopen)) !== undefined),
      );
    },

    delete: (id) => sender.holding([id], () => unlessArrived(id, () => removeUnsent([id]))),

    async deleteAllUnsent() {
      await captures.whenLoaded();
      const ids = ownUnsent().map(({ id }) => id);
      await sender.holding(ids, async () => {
        // Whatever did arrive belongs in History.
        await Promise.all(ids.map((id) => unlessArrived(id, async () => true)));
        await removeUnsent(ids);
      });
    },

    async dismissDifference(id) {
      await updateOwn(id, (capture) => ({ ...capture, contentDiffers: undefined }));
    },

    async draftCorrection(id) {
      const [correction] = await captures.write((all) => {
        const sent = all.get(id);
        if (!isOwn(sent) || !sent.contentDiffers) return [];
        return [correctionOf(sent, newId()), { ...sent, pages: [], contentDiffers: undefined }];
      });
      return correction?.id;
    },
  };
}
