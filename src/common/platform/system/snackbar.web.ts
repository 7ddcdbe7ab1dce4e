import type { Snackbar } from '../../interfaces/platform';

const SHOWN_MS = 4000;
/** A touch after this long takes the message away, since it may cover what the user goes on to. */
const LEAST_SHOWN_MS = 1000;

/** Styled in web/styles.css. */
export function createSnackbar(): Snackbar {
  // Screen readers announce changes only in a region that was there beforehand.
  const region = Object.assign(document.createElement('div'), { id: 'snackbar', role: 'status' });
  document.body.append(region);
  return {
    show(text) {
      const message = Object.assign(document.createElement('p'), { textContent: text });
      region.replaceChildren(message);
      const remove = (): void => message.remove();
      setTimeout(
        () => addEventListener('pointerdown', remove, { once: true, capture: true }),
        LEAST_SHOWN_MS,
      );
      setTimeout(remove, SHOWN_MS);
    },
  };
}
