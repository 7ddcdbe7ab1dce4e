// Refuses a file that is too large before it is sent. The server would cut the upload off, and a
// browser then shows a broken connection instead of the reason.
const input = /** @type {HTMLInputElement} */ (document.getElementById('file'));

input.addEventListener('change', () => {
  const { mostBytes, tooLarge = '' } = input.dataset;
  input.setCustomValidity((input.files?.[0]?.size ?? 0) > Number(mostBytes) ? tooLarge : '');
  input.reportValidity();
});
