import type { ListEntry } from '../../../src/common/model/docTypes';
import { createListSearch, type ListSearch } from '../../../src/common/model/pickListSearch';
import type { Routes } from '../routes/route';
import { MAX_SEARCH_LENGTH } from './filters';

const MOST_SUGGESTED = 8;

/** A list may have 100,000 entries, so each version of it is indexed once. */
const searches = new WeakMap<ListEntry[], ListSearch>();

export function getListSearch(entries: ListEntry[]): ListSearch {
  const search = searches.get(entries) ?? createListSearch(entries);
  searches.set(entries, search);
  return search;
}

/** The entries of a pick list that suit what was typed, for assets/suggestions.js. */
export const suggestionRoutes: Routes = (scope, { context }) => {
  scope.get<{ Querystring: Record<string, unknown> }>('/suggestions', async ({ query }) => {
    const search = getListSearch(context.settings.current.lists.get(String(query.list)) ?? []);
    return search.search(String(query.typed ?? '').slice(0, MAX_SEARCH_LENGTH), MOST_SUGGESTED);
  });
};
