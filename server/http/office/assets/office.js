// A key presses the link or button that names it in `aria-keyshortcuts`, unless the key belongs
// to what has the focus or a note would be lost.
document.addEventListener('keydown', (event) => {
  if (event.altKey || event.ctrlKey || event.metaKey || event.shiftKey) return;
  const owners = event.key === 'Enter' ? 'a, button, summary, ' : '';
  if (document.activeElement?.matches(`${owners}input, select, textarea`)) return;
  if (document.querySelector('textarea')?.value) return;
  const control = [...document.querySelectorAll('[aria-keyshortcuts]')].find(
    (one) => one.getAttribute('aria-keyshortcuts').toLowerCase() === event.key.toLowerCase(),
  );
  if (!control) return;
  event.preventDefault();
  // A key that is held down must not confirm one page after another.
  if (control.matches('a') || !event.repeat) control.click();
});
