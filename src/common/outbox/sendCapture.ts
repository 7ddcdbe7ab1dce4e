import { ApiError, failedWith } from '../api/failure';
import type { DocumentReply } from '../api/protocol';
import { findOriginalId } from '../model/correction';
import { beginCreate, undoCreate } from '../model/transitions';
import { damagedPageIds } from './damagedPages';
import { readPageTexts } from '../storage/pageTexts';
import { buildSubmission } from './submission';
import { requireStillSending, uploadPages, type Sending } from './uploadPages';
import { UnsendableError } from './sendFailure';

async function requireWholePages(sending: Sending): Promise<void> {
  const capture = requireStillSending(sending);
  const damaged = await damagedPageIds(sending.files, capture);
  const index = capture.pages.findIndex(({ id }) => damaged.includes(id));
  if (index >= 0) throw new UnsendableError({ code: 'damagedPage', page: index + 1 });
}

/** After a restore both may be on their way again, and the original must arrive first. */
async function waitForOriginal(sending: Sending): Promise<void> {
  const { captures, signal } = sending;
  const correction = requireStillSending(sending);
  const corrects = findOriginalId(correction);
  if (!corrects) return;
  const all = Array.from(captures.state.getState().all.values());
  const originalId = all.find(({ serverDocId }) => serverDocId === corrects)?.id ?? '';
  while (['queued', 'sending'].includes(captures.get(originalId)?.state ?? '')) {
    await new Promise<void>((resolve) => {
      const unwatch = captures.state.subscribe(wake);
      signal.addEventListener('abort', wake);
      function wake(): void {
        unwatch();
        signal.removeEventListener('abort', wake);
        resolve();
      }
    });
    requireStillSending(sending);
  }
  if (correction.keptPages && captures.get(originalId)?.state === 'failed') {
    throw new UnsendableError({ code: 'originalUnsent' }, false);
  }
}

async function createDocument(sending: Sending): Promise<DocumentReply> {
  const { id, api, captures, records, signal } = sending;
  const before = requireStillSending(sending);
  const submission = buildSubmission(before, await readPageTexts(records, before.pages));
  if (!submission) throw new UnsendableError({ code: 'unexpected' });
  // It was deleted while the write waited its turn.
  if (!(await captures.update(id, beginCreate))) throw new ApiError({ kind: 'cancelled' });
  try {
    return await api.createDocument(submission, signal);
  } catch (error) {
    if (failedWith(error, 'unknownRefs', 'invalidFields', 'kindDisabled', 'unlicensed')) {
      // The server answers a repeat before these checks, so this call made nothing.
      const dropped = error.failure.kind === 'unknownRefs' ? error.failure.refs : [];
      await captures.update(id, (capture) => undoCreate(capture, before, dropped));
    }
    throw error;
  }
}

/** Uploads the pages that have no ref, then creates the document. */
export async function sendCapture(sending: Sending): Promise<DocumentReply> {
  const once = async (): Promise<DocumentReply> => {
    await requireWholePages(sending);
    await uploadPages(sending);
    await waitForOriginal(sending);
    return createDocument(sending);
  };
  // Pages expire on the server while an item waits, which is no fault of this attempt.
  return once().catch((error: unknown) => {
    if (!failedWith(error, 'unknownRefs')) throw error;
    sending.forgetProgress();
    return once();
  });
}
