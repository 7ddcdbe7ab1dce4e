// Follows the link that names the key, unless the key belongs to a field or a note would be lost.
document.addEventListener('keydown', (event) => {
  if (event.altKey || event.ctrlKey || event.metaKey || event.shiftKey) return;
  if (document.activeElement?.matches('input, select, textarea')) return;
  if (document.querySelector('textarea')?.value) return;
  const links = [...document.links];
  links.find((link) => link.getAttribute('aria-keyshortcuts') === event.key)?.click();
});
