import { english } from '../../../src/common/strings/english';
import type { Core } from '../../core';
import type { Routes } from '../routes/route';
import type { Look } from '../../office/catalog/search';
import { formatCents, buildDocumentView } from '../../office/documentView';
import { MAX_ZIPPED } from '../../office/export/zip';
import { parseFilters, MAX_SEARCH_LENGTH, buildQuery } from './filters';
import { sendView } from './render';

const PAGE_SIZE = 50;
const LOOK_LABELS: Record<Look, string> = {
  any: 'Anything',
  doubtful: 'Doubtful values',
  crossed: 'Crossed changes',
  void: 'Void',
  suggested: 'Unconfirmed suggestions',
  unreadable: 'Unreadable pages',
  duplicate: 'Likely duplicates',
  undelivered: 'Not yet delivered',
  retake: 'Retake asked',
};

/** Removed users too, since their documents stay. */
function listPeople({ context }: Core): [id: string, name: string][] {
  const sql = 'SELECT id, displayName, username FROM users ORDER BY displayName COLLATE NOCASE';
  const users = context.db.all<{ id: string; displayName: string; username: string }>(sql);
  return users.map(({ id, displayName, username }, at) => {
    const hasNamesake = [users[at - 1], users[at + 1]].some((u) => u?.displayName === displayName);
    return [id, hasNamesake ? `${displayName} (${username.split(' ')[0]})` : displayName];
  });
}

export const listRoutes: Routes = (scope, core) => {
  const { catalog, retakes, context } = core;
  const options = { prefixTrailingSlash: 'slash' } as const;

  scope.get<{ Querystring: { before?: string } }>('/', options, async (request, reply) => {
    const filters = parseFilters(request.query);
    await catalog.takeInRecent();
    const search = catalog.search(filters);
    const before = Number(request.query.before) || undefined;
    const behindBy = catalog.behindBy();
    const [totals, found, newer] = await Promise.all([
      search.totals(),
      search.before(before, PAGE_SIZE + 1),
      before ? search.after(before - 1, PAGE_SIZE + 1) : [],
    ]);
    const shown = found.slice(0, PAGE_SIZE);
    const { docTypes } = context.settings.current;
    const pageBefore = (sequence?: number): string =>
      `./${buildQuery(sequence ? { ...filters, before: sequence } : filters)}`;

    return sendView(reply, 'list', {
      filters,
      query: buildQuery(filters),
      documents: catalog
        .read(shown)
        .reverse()
        .map((document) => buildDocumentView(document, docTypes)),
      count: totals.count,
      sum: formatCents(totals.cents),
      newer: newer.length > 0 && pageBefore(newer[PAGE_SIZE]),
      older: found.length > PAGE_SIZE && pageBefore(shown.at(-1)),
      behindBy,
      openRetakes: retakes.count(),
      kinds: Object.entries(english.kinds),
      people: listPeople(core),
      looks: Object.entries(LOOK_LABELS),
      maxZipped: MAX_ZIPPED,
      maxLength: MAX_SEARCH_LENGTH,
    });
  });
};
