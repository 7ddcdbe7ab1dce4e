import type { Snackbar } from '../../interfaces/platform';

const SHOWN_MS = 4000;

/** Styled in web/styles.css. */
export function createSnackbar(): Snackbar {
  // Screen readers announce changes only in a region that was there beforehand.
  const region = Object.assign(document.createElement('div'), { id: 'snackbar', role: 'status' });
  document.body.append(region);
  return {
    show(text) {
      const message = Object.assign(document.createElement('p'), { textContent: text });
      region.replaceChildren(message);
      setTimeout(() => message.remove(), SHOWN_MS);
    },
  };
}
