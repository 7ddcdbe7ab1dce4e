import { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../errors';
import type { Routes } from '../routes/route';
import type { Filters } from '../../office/catalog/search';
import { streamCsv } from '../../office/export/csv';
import { MAX_ZIPPED, streamZip } from '../../office/export/zip';
import { parseFilters } from './filters';
import { formatCount, sendDownload } from './render';

function buildExportName({ from, to }: Filters): string {
  return ['documents', from && `from-${from}`, to && `to-${to}`].filter(Boolean).join('-');
}

export const exportRoutes: Routes = (scope, core) => {
  const { catalog, context } = core;
  // Fastify would answer HEAD by making the whole export and dropping it.
  const options = { exposeHeadRoute: false };

  /** The documents are fixed now, so that a zip's PDFs and CSV agree whatever arrives meanwhile. */
  async function begin(request: FastifyRequest): Promise<[name: string, sequences: number[]]> {
    const filters = parseFilters(request.query);
    context.log('info', 'Exporting documents', { user: request.clerk.user.username });
    return [buildExportName(filters), await catalog.findForExport(filters)];
  }

  scope.get('/export.csv', options, async (request, reply) => {
    const [name, sequences] = await begin(request);
    const csv = streamCsv(catalog.readInGroups(sequences), context.settings.current.docTypes);
    return sendDownload(reply, {
      name: `${name}.csv`,
      type: 'text/csv; charset=utf-8',
      content: Readable.from(csv, { objectMode: false }),
    });
  });

  scope.get('/export.zip', options, async (request, reply) => {
    const [name, sequences] = await begin(request);
    if (sequences.length > MAX_ZIPPED) {
      const most = formatCount(MAX_ZIPPED);
      throw new Refusal('too_large', `A zip holds at most ${most} documents. Choose fewer days.`);
    }
    const content = streamCsv(catalog.readInGroups(sequences), context.settings.current.docTypes);
    return sendDownload(reply, {
      name: `${name}.zip`,
      type: 'application/zip',
      content: streamZip(context, catalog, sequences, { name: 'documents.csv', content }),
    });
  });
};
