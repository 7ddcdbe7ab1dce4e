import { ApiError, failedWith } from '../api/failure';
import type { DocumentReceipt } from '../api/protocol';
import type { Page } from '../model/capture';
import { sendProblems } from '../strings/sendProblems';
import { status } from '../strings/sending';
import { damagedPageIds } from './damagedPages';
import { submissionOf } from './submission';
import { proceed, uploadPages, type Delivery } from './uploadPages';
import { Unsendable } from './verdict';

async function requireWholePages(delivery: Delivery): Promise<void> {
  const capture = proceed(delivery);
  const damaged = await damagedPageIds(delivery.files, capture);
  const index = capture.pages.findIndex(({ id }) => damaged.includes(id));
  if (index >= 0) throw new Unsendable(status.damagedPage(index + 1));
}

/** After a restore both may be on their way again, and the original must arrive first. */
async function waitForOriginal(delivery: Delivery): Promise<void> {
  const { captures, signal } = delivery;
  const { corrects } = proceed(delivery);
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
    proceed(delivery);
  }
}

async function createDocument(delivery: Delivery): Promise<DocumentReceipt> {
  const { id, api, captures, signal } = delivery;
  const before = proceed(delivery);
  const submission = submissionOf(before);
  if (!submission) throw new Unsendable(sendProblems.unexpected);
  const begun = await captures.update(id, (capture) =>
    capture.state === 'sending' ? { ...capture, doubt: before.doubt ?? 'unanswered' } : undefined,
  );
  // It was deleted while the write waited its turn.
  if (!begun) throw new ApiError({ kind: 'cancelled' });
  try {
    return await api.createDocument(submission, signal);
  } catch (error) {
    if (failedWith(error, 'unknownRefs', 'invalidFields', 'kindDisabled', 'unlicensed')) {
      // The server answers a repeat before these checks, so this call made nothing.
      const lost = error.failure.kind === 'unknownRefs' ? error.failure.refs : [];
      const forget = (page: Page): Page =>
        lost.includes(page.uploadedRef ?? '') ? { ...page, uploadedRef: undefined } : page;
      await captures.update(id, (capture) => ({
        ...capture,
        doubt: before.doubt,
        pages: capture.pages.map(forget),
      }));
    }
    throw error;
  }
}

/** Uploads the pages that have no ref, then creates the document. */
export async function deliver(delivery: Delivery): Promise<DocumentReceipt> {
  const once = async (): Promise<DocumentReceipt> => {
    await requireWholePages(delivery);
    await uploadPages(delivery);
    await waitForOriginal(delivery);
    return createDocument(delivery);
  };
  // Pages expire on the server while an item waits, which is no fault of this attempt.
  return once().catch((error: unknown) => {
    if (failedWith(error, 'unknownRefs')) return once();
    throw error;
  });
}
