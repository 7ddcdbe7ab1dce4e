// Puts the clerk back where they left the list, whether by its link or by the browser's Back.
const STORAGE_KEY = 'listPlace';
const { query } = document.querySelector('main').dataset;
const links = [...document.querySelectorAll('.linked a[href^="documents/"]')];
const left = JSON.parse(sessionStorage.getItem(STORAGE_KEY));
const isSamePage = left?.query === query;
const cameBack = performance.getEntriesByType('navigation')[0]?.type === 'back_forward';

const returnedTo =
  cameBack && isSamePage
    ? links.find(({ href }) => href === left.href)
    : document.querySelector('[data-returned]');

if (returnedTo) {
  if (isSamePage) scrollTo(0, left.scrollY);
  returnedTo.focus({ focusVisible: true });
} else {
  document.querySelector('#search').focus({ preventScroll: true });
}

for (const link of links) {
  link.addEventListener('click', () =>
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ query, scrollY, href: link.href })),
  );
}
