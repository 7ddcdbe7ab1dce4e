// Puts the clerk back where they left the list, whether by its link or by the browser's Back.
const STORAGE_KEY = 'listPlace';
const query = document.querySelector('main')?.dataset.query;
const links = [...document.links].filter((link) => link.matches('.linked :is(tbody, li) a'));
const left = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}');
const isSamePage = left.query === query;
const [navigation] = performance.getEntriesByType('navigation');
const cameBack =
  navigation instanceof PerformanceNavigationTiming && navigation.type === 'back_forward';

const returnedTo =
  cameBack && isSamePage
    ? links.find(({ href }) => href === left.href)
    : links.find((link) => 'returned' in link.dataset);

if (returnedTo) {
  if (isSamePage) scrollTo(0, left.scrollY);
  returnedTo.focus();
} else {
  document.getElementById('search')?.focus({ preventScroll: true });
}

for (const link of links) {
  link.addEventListener('click', () =>
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ query, scrollY, href: link.href })),
  );
}
