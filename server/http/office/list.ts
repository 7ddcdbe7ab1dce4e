import type { Core } from '../../core';
import type { Routes } from '../routes/route';
import type { ListedDocument } from '../../office/catalog/catalog';
import { isFlag } from '../../office/catalog/flags';
import type { Search } from '../../office/catalog/search';
import { buildDocumentView, type DocumentView } from '../../office/documentView';
import { parseFilters, buildQuery, narrowToReview } from './filters';
import { buildFilterChoices, buildFlagLinks, buildHeadings, buildKindLinks } from './listControls';
import { sendView } from './render';

const PAGE_SIZE = 50;

interface Page {
  after: number | undefined;
  /** With the first of the next page, if there is one. */
  found: number[];
  /** The row to which the clerk comes back. */
  returnedTo?: number;
}

interface Row extends DocumentView {
  /** For each photo, whether its file is there and whole. */
  photos: boolean[];
  isReturnedTo: boolean;
}

async function findPage(search: Search, after: number | undefined): Promise<Page> {
  const found = await search.list('next', after, PAGE_SIZE + 1);
  // The clerk may have emptied the last page.
  return found.length === 0 && after ? findPage(search, undefined) : { after, found };
}

/** The page that the clerk left if it has the document `at`, and otherwise one that starts there. */
async function findReturnPage(search: Search, left: Page, at: number): Promise<Page> {
  const [previous] = await search.list('previous', at, 1);
  const [returnedTo = previous] = await search.list('next', previous, 1);
  const isOnPage = !returnedTo || left.found.slice(0, PAGE_SIZE).includes(returnedTo);
  return { ...(isOnPage ? left : await findPage(search, previous)), returnedTo };
}

async function buildRow(core: Core, document: ListedDocument, page: Page): Promise<Row> {
  const view = buildDocumentView(document, core.context.settings.current);
  const files = document.pagesRemoved ? [] : document.pageFiles;
  const whole = await Promise.all(files.map((file) => core.pageChecks.seemsWhole(file)));
  if (whole.includes(false)) view.badges.unshift({ tone: 'failed', label: 'Page missing' });
  const photos = view.shows === 'photos' ? whole : [];
  return { ...view, photos, isReturnedTo: document.sequence === page.returnedTo };
}

export const listRoutes: Routes = (scope, core) => {
  const { catalog, requests, context } = core;
  const options = { prefixTrailingSlash: 'slash' } as const;

  scope.get<{ Querystring: { at?: string } }>('/', options, async (request, reply) => {
    const { after, ...filters } = parseFilters(request.query);
    await catalog.takeInRecent();
    const behindBy = catalog.behindBy();
    const search = catalog.search(filters);
    const [totals, toReview, asked] = await Promise.all([
      search.totals(),
      catalog.search({ ...filters, look: 'any' }).countFlags(),
      findPage(search, after),
    ]);
    const at = Number(request.query.at);
    const page = at > 0 ? await findReturnPage(search, asked, at) : asked;
    const shown = page.found.slice(0, PAGE_SIZE);
    const earlier = page.after ? await search.list('previous', shown[0], PAGE_SIZE + 1) : [];
    const documents = catalog
      .read(shown)
      .sort((a, b) => shown.indexOf(a.sequence) - shown.indexOf(b.sequence));
    const buildPageAddress = (last?: number): string =>
      `./${buildQuery({ ...filters, after: last })}`;

    return sendView(reply, 'list', {
      filters,
      query: buildQuery({ ...filters, after: page.after }),
      choices: buildFilterChoices(context),
      toReview: toReview.any,
      flagLinks: buildFlagLinks(filters, toReview),
      reviewQuery: buildQuery(narrowToReview(filters)),
      showsReview: filters.look === 'any' || isFlag(filters.look),
      count: totals.count,
      kindLinks: buildKindLinks(filters, totals),
      headings: buildHeadings(filters),
      rows: await Promise.all(documents.map((document) => buildRow(core, document, page))),
      previous: earlier.length > 0 && buildPageAddress(earlier[PAGE_SIZE]),
      next: page.found.length > PAGE_SIZE && buildPageAddress(shown.at(-1)),
      behindBy,
      openRetakes: requests.countOpenRetakes(),
    });
  });

  scope.get('/review', async (request, reply) => {
    const filters = narrowToReview(parseFilters(request.query));
    await catalog.takeInRecent();
    const [first] = catalog.read(await catalog.search(filters).list('next', undefined, 1));
    const page = first ? `documents/${first.record.serverDocId}` : './';
    return reply.redirect(page + buildQuery(filters), 303);
  });
};
