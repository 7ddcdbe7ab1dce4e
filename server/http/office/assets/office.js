// A key presses the link or button, or enters the field, that names it in `aria-keyshortcuts`,
// unless the key belongs to what has the focus or to an open dialog.
const FIELDS = 'input, select, textarea';

document.addEventListener('keydown', (event) => {
  if (event.altKey || event.ctrlKey || event.metaKey || event.shiftKey) return;
  const owners = event.key === 'Enter' ? `a, button, summary, ${FIELDS}` : FIELDS;
  if (document.activeElement?.matches(owners) || document.querySelector('dialog[open]')) return;
  const control = [...document.querySelectorAll('[aria-keyshortcuts]')].find(
    (one) => one.ariaKeyShortcuts?.toLowerCase() === event.key.toLowerCase(),
  );
  if (!(control instanceof HTMLElement)) return;
  event.preventDefault();
  if (control.matches(FIELDS) && !control.matches('[type=checkbox]')) {
    control.focus();
    if (control instanceof HTMLInputElement) control.select();
  } else if (control.matches('a') || !event.repeat) {
    // A key that is held down must not confirm one page after another.
    control.click();
  }
});
