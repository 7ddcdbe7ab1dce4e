import { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import { docKindSchema } from '../../../src/common/model/docTypes';
import { english } from '../../../src/common/strings/english';
import { isDay } from '../../../src/common/utils/days';
import { Refusal } from '../../errors';
import { MAX_NEW_IN_BATCH, type BatchFilters } from '../../office/batches/dueRows';
import { streamZip } from '../../office/export/zip';
import { formatMoment } from '../../utils/time';
import type { Routes } from '../routes/route';
import { formField } from './access';
import { sendDownload, sendView } from './render';

const PAGE_SIZE = 50;

function parseBatchFilters(request: FastifyRequest): BatchFilters {
  const [kind, day] = [formField(request, 'kind'), formField(request, 'through')];
  const parsedKind = docKindSchema.safeParse(kind).data;
  if ((kind && !parsedKind) || (day && !isDay(day))) {
    throw new Refusal('bad_request', 'The kind or the day is not valid, so no batch was made.');
  }
  return { kind: parsedKind, through: day };
}

export const batchRoutes: Routes = (scope, { batches, catalog, context }) => {
  type Query = { through?: string; made?: string; taken?: string; empty?: string };

  async function findRequestedFile(
    request: FastifyRequest,
  ): Promise<[number: number, name: string, csv: string]> {
    const number = Number((request.params as { number: string }).number);
    const csv = await batches.readCsv(number);
    if (!csv) throw new Refusal('not_found', 'There is no file of a batch with that number.');
    context.log('info', 'Downloading a batch', { number, user: request.clerk.user.username });
    return [number, `batch-${String(number).padStart(4, '0')}`, csv];
  }

  scope.get<{ Querystring: Query }>('/batches', async ({ query }, reply) => {
    const next = batches.readNextNumber();
    const listed = batches.list(Number(query.through) || next, PAGE_SIZE + 1);
    return sendView(reply, 'batches', {
      next,
      due: await batches.sumDue(),
      behindBy: catalog.behindBy(),
      obstacle: batches.findObstacle(),
      batches: listed.slice(0, PAGE_SIZE),
      older: listed[PAGE_SIZE]?.number,
      made: listed.find(({ number }) => number === Number(query.made ?? query.taken)),
      wasTaken: !!query.taken,
      wasEmpty: !!query.empty,
      maxNew: MAX_NEW_IN_BATCH,
      kinds: english.kinds,
      formatMoment,
    });
  });

  scope.post('/batches', async (request, reply) => {
    if (batches.findObstacle()) return reply.redirect('batches', 303);
    const number = Number(formField(request, 'number'));
    const outcome = await batches.make(number, parseBatchFilters(request), request.clerk.user);
    return reply.redirect(`batches?${outcome}=${number}`, 303);
  });

  scope.get('/batches/:number/csv', async (request, reply) => {
    const [, name, csv] = await findRequestedFile(request);
    const content = Readable.from([csv], { objectMode: false });
    return sendDownload(reply, { name: `${name}.csv`, type: 'text/csv; charset=utf-8', content });
  });

  // Fastify would answer HEAD by making the whole zip and dropping it.
  scope.get('/batches/:number/zip', { exposeHeadRoute: false }, async (request, reply) => {
    const [number, name, csv] = await findRequestedFile(request);
    const table = { name: `${name}.csv`, content: [csv] };
    const content = streamZip(context, catalog, batches.listSequences(number), table);
    return sendDownload(reply, { name: `${name}.zip`, type: 'application/zip', content });
  });
};
