import { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../errors';
import type { Routes } from '../../http/routes/route';
import type { Filters } from '../catalog/conditions';
import { csvOf } from '../export/csv';
import { MAX_ZIPPED, zipOf } from '../export/zip';
import { filtersIn } from '../filters';
import { sendDownload } from '../render';

function nameOf({ from, to }: Filters): string {
  return ['documents', from && `from-${from}`, to && `to-${to}`].filter(Boolean).join('-');
}

export const exportRoutes: Routes = (scope, { office }) => {
  const { catalog, parts } = office;
  // Fastify would answer HEAD by making the whole export and dropping it.
  const options = { exposeHeadRoute: false };

  /** An export waits for the whole catalog, since a file cannot say that it lacks documents. */
  async function begin(request: FastifyRequest): Promise<Filters> {
    const filters = filtersIn(request.query);
    await catalog.catchUp();
    parts.log('info', 'Exporting documents', { user: request.clerk.user.username });
    return filters;
  }

  scope.get('/export.csv', options, async (request, reply) => {
    const filters = await begin(request);
    const csv = csvOf(catalog.matching(filters), parts.settings.current.docTypes);
    return sendDownload(reply, {
      name: `${nameOf(filters)}.csv`,
      type: 'text/csv; charset=utf-8',
      content: Readable.from(csv, { objectMode: false }),
    });
  });

  scope.get('/export.zip', options, async (request, reply) => {
    const filters = await begin(request);
    const search = catalog.search(filters);
    if ((await search.totals()).count > MAX_ZIPPED) {
      const most = MAX_ZIPPED.toLocaleString('en-US');
      throw new Refusal('too_large', `A zip holds at most ${most} documents. Choose fewer days.`);
    }
    // Fixed now, so that the PDFs and the CSV agree whatever arrives meanwhile.
    const batches: number[][] = [];
    for await (const batch of search.batches()) batches.push(batch);
    const content = zipOf(office, batches);
    return sendDownload(reply, {
      name: `${nameOf(filters)}.zip`,
      type: 'application/zip',
      content,
    });
  });
};
