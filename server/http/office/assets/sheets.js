// Fits a document's pages beside its fields, and enlarges them.
import { find, findAll, findAround } from './elements.js';
import { drawMarks, highlightMark } from './marks.js';

const sheets = /** @type {HTMLElement} */ (find('.sheets'));
const fields = /** @type {HTMLElement} */ (find('#fields'));
const isEnlarged = () => sheets.matches('.enlarged');

function showLoadedPictures() {
  for (const figure of findAll('figure:not(.loaded)', sheets)) {
    const picture = /** @type {HTMLImageElement} */ (find('img', figure));
    const { complete, naturalWidth, naturalHeight } = picture;
    if (!complete) continue;
    if (naturalWidth) figure.style.setProperty('--ratio', String(naturalWidth / naturalHeight));
    else picture.alt = 'This picture did not load. Reload the page.';
    figure.classList.add('loaded');
  }
  drawMarks();
}

/** @type {(enlarged: boolean, subject?: HTMLElement, share?: number) => void} Centres the point at `share` of the subject's height. */
function setEnlarged(enlarged, subject, share = 0.5) {
  sheets.classList.toggle('enlarged', enlarged);
  find('#enlarge')?.setAttribute('aria-pressed', String(enlarged));
  if (subject) {
    subject.scrollIntoView({ block: 'nearest', inline: 'center' });
    const { top, height } = subject.getBoundingClientRect();
    const view = sheets.getBoundingClientRect();
    sheets.scrollTop += top + share * height - (view.top + view.height / 2);
  }
  // So that the arrow keys scroll the pages, and Enter does not press the button again.
  sheets.focus({ preventScroll: true });
}

find('#enlarge')?.addEventListener('click', () =>
  setEnlarged(!isEnlarged(), find('.mark.current') ?? find('.mark.doubtful')),
);
sheets.addEventListener('click', (event) => {
  const picture = findAround('img', event);
  if (picture) setEnlarged(!isEnlarged(), picture, event.offsetY / picture.offsetHeight);
});
sheets.addEventListener('keydown', (event) => {
  if (event.key === 'Escape') setEnlarged(false);
  const scrollsSideways = sheets.scrollWidth > sheets.clientWidth;
  if (scrollsSideways && event.key.startsWith('Arrow')) event.stopPropagation();
});

fields.addEventListener('pointerover', (event) => highlightMark(findAround('.row', event)));
fields.addEventListener('focusin', (event) =>
  highlightMark(findAround('.row', event))?.scrollIntoView({ block: 'nearest', inline: 'nearest' }),
);
fields.addEventListener('click', (event) => {
  if (findAround('.clipping', event)) setEnlarged(true, highlightMark(findAround('.row', event)));
});

/** Settles once the first page, or the reason why there is none, has been painted. */
export const firstPageShown = new Promise((resolve) => {
  function update() {
    showLoadedPictures();
    const isWaiting = sheets.firstElementChild?.matches('[data-pdf], figure:not(.loaded)');
    if (!isWaiting) requestAnimationFrame(resolve);
  }
  // web/officePdf.ts reports a PDF that it cannot draw as an error too.
  for (const type of ['load', 'error']) sheets.addEventListener(type, update, { capture: true });
  update();
});
