import type { Filters } from '../../../office/catalog/filters';
import type { Routes } from '../../routes/route';
import { buildQuery, narrowToReview, parseFilters } from '../filters';
import { sendView } from '../render';
import { findOutcome } from './outcome';

/** Stands in an address for the id of the document after the last. */
export const END_OF_LIST = 'end';

/** After the last document of a list: what still needs a look there, or else anywhere. */
export const endOfListRoutes: Routes = (scope, core) => {
  const { catalog } = core;

  async function findLeft(
    filters: Filters,
  ): Promise<{ count: number; address: string } | undefined> {
    const search = catalog.search(filters);
    const [first] = catalog.read(await search.list('next', undefined, 1));
    if (!first) return undefined;
    const { count } = await search.totals();
    return { count, address: `${first.record.serverDocId}${buildQuery(filters)}` };
  }

  scope.get(`/documents/${END_OF_LIST}`, async (request, reply) => {
    const filters = parseFilters(request.query);
    await catalog.takeInRecent();
    const here = await findLeft(narrowToReview(filters));
    return sendView(reply, 'review/endOfList', {
      outcome: findOutcome(core, request),
      query: buildQuery(filters),
      here,
      elsewhere: !here && (await findLeft({ look: 'any' })),
      behindBy: catalog.behindBy(),
    });
  });
};
