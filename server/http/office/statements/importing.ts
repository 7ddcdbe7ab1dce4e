import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { listPeople } from '../../../accounts/people';
import { AdminError, Refusal } from '../../../errors';
import type { ColumnRole } from '../../../office/statements/import/columns';
import type { Answers } from '../../../office/statements/import/imports';
import { MAX_STATEMENT_BYTES } from '../../../office/statements/import/statementFile';
import type { Routes } from '../../routes/route';
import { buildQuery } from '../filters';
import { sendView } from '../render';
import { takePage } from './paging';

const PAGE_SIZE = 50;
/** What a form adds to its file: its token, and the headings of both. */
const FORM_BYTES = 16 * 1024;
const TOO_LARGE = `The file is larger than ${MAX_STATEMENT_BYTES / 1024 / 1024} MB. Download fewer days from the bank.`;
/** As `holder`, this answers that the charges are not one known person's. */
const NO_HOLDER = 'none';

const ROLE_WORDS: Record<ColumnRole, string> = {
  date: 'Date',
  posted: 'Day of posting',
  description: 'Description',
  amount: 'Amount',
  debit: 'Charges',
  credit: 'Credits',
  card: 'Card',
  name: 'Holder',
  type: 'Type',
  status: 'Status',
  pending: 'Pending',
  category: 'Category',
  currency: 'Currency',
};

/** The address of a preview holds the clerk's answers so far. */
const previewSchema = z.object({
  upload: z.string(),
  dateOrder: z.optional(z.enum(['month-first', 'day-first'])),
  chargeSign: z.optional(z.enum(['positive', 'negative'])),
  holder: z.optional(z.string()),
});
type PreviewState = z.infer<typeof previewSchema>;

function parsePreviewState({ query }: FastifyRequest): PreviewState {
  const { data } = previewSchema.safeParse(query);
  if (!data) throw new AdminError('Choose the file again.');
  return data;
}

function toAnswers({ dateOrder, chargeSign, holder }: PreviewState): Answers {
  return { dateOrder, chargeSign, holderId: holder === NO_HOLDER ? undefined : holder };
}

async function parseFileForm({ headers }: FastifyRequest, body: Buffer): Promise<object> {
  const type = { 'content-type': headers['content-type'] ?? '' };
  const parts = new Response(new Uint8Array(body), { headers: type }).formData();
  return parts.then(
    (form) => Object.fromEntries(form as unknown as Iterable<[string, unknown]>),
    () => Promise.reject(new Refusal('bad_request', 'The file did not arrive whole.')),
  );
}

/** The list of statements, and the way from a bank's file to a new one. */
export const importRoutes: Routes = (scope, { statements: { imports, reports }, context }) => {
  async function sendStatements(reply: FastifyReply, problem?: string): Promise<FastifyReply> {
    const statements = await reports.list();
    const limit = { bytes: MAX_STATEMENT_BYTES, message: TOO_LARGE };
    return sendView(reply, 'statements', { statements, limit, problem });
  }

  scope.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, parseFileForm);
  // Whatever is wrong with a file, the clerk's next step is to choose one.
  scope.setErrorHandler((error: Error & { statusCode?: number }, _request, reply) => {
    if (error.statusCode === 413) return sendStatements(reply.code(413), TOO_LARGE);
    if (error instanceof AdminError) return sendStatements(reply.code(400), error.message);
    throw error;
  });

  scope.get('/statements', (_request, reply) => sendStatements(reply));

  scope.post<{ Body: { file?: unknown } }>(
    '/statements',
    { bodyLimit: MAX_STATEMENT_BYTES + FORM_BYTES },
    async ({ body: { file } }, reply) => {
      if (!(file instanceof File) || !file.name)
        throw new AdminError('Choose the bank’s CSV file.');
      const upload = imports.hold(new Uint8Array(await file.arrayBuffer()), file.name);
      return reply.redirect(`statements/preview${buildQuery({ upload })}`, 303);
    },
  );

  scope.get<{ Querystring: { page?: string } }>('/statements/preview', async (request, reply) => {
    const state = parsePreviewState(request);
    const preview = await imports.preview(state.upload, toAnswers(state));
    const buildAddress = (changes: object): string =>
      `preview${buildQuery({ ...state, ...changes })}`;
    const page = { state, buildAddress, people: listPeople(context.db), noHolder: NO_HOLDER };
    if ('question' in preview)
      return sendView(reply, 'statements/question', { ...page, ...preview });
    if (preview.namesNobody && !state.holder) {
      return sendView(reply, 'statements/question', { ...page, question: { key: 'holder' } });
    }
    return sendView(reply, 'statements/preview', {
      ...page,
      preview,
      query: buildQuery(state),
      roleWords: ROLE_WORDS,
      lines: takePage(preview.lines, PAGE_SIZE, request.query.page, (page) =>
        buildAddress({ page }),
      ),
    });
  });

  scope.post('/statements/preview', async (request, reply) => {
    const state = parsePreviewState(request);
    const { number, newCount } = await imports.keep(
      state.upload,
      toAnswers(state),
      request.clerk.user,
    );
    return reply.redirect(`${number}${buildQuery({ added: newCount })}`, 303);
  });

  scope.post<{ Params: { number: string } }>(
    '/statements/:number/remove',
    async (request, reply) => {
      await imports.remove(Number(request.params.number), request.clerk.user);
      return reply.redirect('../../statements', 303);
    },
  );
};
