// Sends the forms of a document's page, each once, and drops no typed text without a question.
import { find } from './elements.js';

/** By then the browser has given up on the answer, or the clerk has stopped it. */
const SENDING_MS = 10_000;
const SIGNED_OUT = 'your sign-in has ended. Sign in from another tab, then try again here.';
const NO_ANSWER = 'the server does not answer. What you typed is kept; try again.';
const UNSAVED = 'Your changes to the fields are not saved. Go on without them?';

/** @type {(form: HTMLFormElement) => string} */
const serialize = (form) => JSON.stringify([...new FormData(form)]);
const atStart = new Map([...document.forms].map((form) => [form, serialize(form)]));
let isSending = false;

/** @type {(form: HTMLFormElement) => boolean} */
export const isEdited = (form) =>
  'unsaved' in form.dataset || serialize(form) !== atStart.get(form);

const listUnsaved = () =>
  [...atStart.keys()].filter((form) => isEdited(form) && !form.closest('dialog:not([open])'));

/** @type {(form: HTMLFormElement) => Promise<boolean>} A post that failed would take the typed text with it. */
async function canPost(form) {
  const address = new URL('../form-token', import.meta.url);
  const reply = await fetch(address, { redirect: 'manual' }).catch(() => undefined);
  if (reply?.ok) {
    form.formToken.value = (await reply.json()).formToken;
    return true;
  }
  form.closest('dialog')?.close();
  const banner = /** @type {HTMLElement} */ (find('#failure'));
  banner.textContent = `Nothing was saved, because ${reply?.type === 'opaqueredirect' ? SIGNED_OUT : NO_ANSWER}`;
  banner.hidden = false;
  banner.scrollIntoView({ block: 'nearest' });
  return false;
}

document.addEventListener('submit', async (event) => {
  const form = /** @type {HTMLFormElement} */ (event.target);
  event.preventDefault();
  if (isSending || (listUnsaved().some((other) => other !== form) && !confirm(UNSAVED))) return;
  isSending = true;
  if (isEdited(form)) isSending = await canPost(form);
  if (!isSending) return;
  form.submit();
  setTimeout(() => (isSending = false), SENDING_MS);
});

addEventListener('beforeunload', (event) => {
  if (!isSending && listUnsaved().length > 0) event.preventDefault();
});
// Going back may show the page as it was left.
addEventListener('pageshow', () => (isSending = false));
