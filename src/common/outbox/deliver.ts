import { failedWith } from '../api/failure';
import type { DocumentReceipt } from '../api/protocol';
import type { Page } from '../capture/model';
import { sendProblems } from '../strings/sendProblems';
import { submissionOf } from './submission';
import { proceed, uploadPages, type Delivery } from './uploadPages';
import { Unsendable } from './verdict';

async function createDocument(delivery: Delivery): Promise<DocumentReceipt> {
  const { id, api, captures, signal } = delivery;
  const before = proceed(delivery);
  const submission = submissionOf(before);
  if (!submission) throw new Unsendable(sendProblems.unexpected);
  await captures.update(id, (capture) => ({ ...capture, doubt: before.doubt ?? 'unanswered' }));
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
    await uploadPages(delivery);
    return createDocument(delivery);
  };
  // Pages expire on the server while an item waits, which is no fault of this attempt.
  return once().catch((error: unknown) => {
    if (failedWith(error, 'unknownRefs')) return once();
    throw error;
  });
}
