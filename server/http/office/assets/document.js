// The keys and buttons of a document's page. No key decides on a document that was not on screen.
import { find, findAll, findAround } from './elements.js';
import { isEdited } from './sending.js';
import { firstPageShown } from './sheets.js';

/** The second press of a doubled key comes sooner than this. */
const SETTLE_MS = 300;

const fields = /** @type {HTMLFormElement} */ (find('#fields'));
/** @type {ReturnType<typeof setTimeout> | undefined} */
let settling;

function enableDecisionsSoon() {
  clearTimeout(settling);
  settling = setTimeout(() => {
    settling = undefined;
    for (const button of findAll('[data-decides]')) button.removeAttribute('disabled');
  }, SETTLE_MS);
}

/** @type {(dialog: HTMLDialogElement) => void} */
function openDialog(dialog) {
  dialog.showModal();
  /** @type {HTMLInputElement | undefined} */ (find('[autofocus]', dialog))?.select();
}

const showEdited = () => fields.classList.toggle('edited', isEdited(fields));

addEventListener(
  'keydown',
  (event) => {
    if (event.key !== 'Enter') return;
    // Some remote desktops send a held key as separate presses.
    if (settling) enableDecisionsSoon();
    if (!event.repeat) return;
    event.preventDefault();
    event.stopPropagation();
  },
  { capture: true },
);

fields.addEventListener('keydown', (event) => {
  const field = findAround('input, select, textarea', event);
  if (!field || event.isComposing) return;
  if (event.key === 'Escape') field.blur();
  if (event.key !== 'Enter' || event.shiftKey) return;
  event.preventDefault();
  find('#check')?.click();
});

fields.addEventListener('input', (event) => {
  const listed = findAround('[data-list]', event);
  const name = listed && find(`#${listed.id}Notes .name`);
  if (name) name.textContent = listed.dataset.label ?? '';
  showEdited();
});

document.addEventListener('click', (event) => {
  const button = findAround('button', event);
  const { opens, closes, fills, value = '' } = button?.dataset ?? {};
  if (opens) openDialog(/** @type {HTMLDialogElement} */ (find(`#${opens}`)));
  if (closes !== undefined) button?.closest('dialog')?.close();
  if (fills) {
    fields[fills].value = value;
    fields[fills].focus();
    showEdited();
  }
});

showEdited();
const problem = find('[aria-invalid], [data-unanswered]');
const dialog = problem?.closest('dialog');
if (dialog) openDialog(dialog);
else problem?.focus();
void firstPageShown.then(enableDecisionsSoon);
