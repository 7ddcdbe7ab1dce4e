import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { listPeople } from '../../../accounts/people';
import type { Core } from '../../../core';
import { AdminError } from '../../../errors';
import { streamChargeCsv } from '../../../office/statements/chargeCsv';
import { listChaseable } from '../../../office/statements/chase';
import type { ChargeRow, StatementReport } from '../../../office/statements/report';
import type { Routes } from '../../routes/route';
import { formField } from '../access';
import { buildQuery, MAX_SEARCH_LENGTH } from '../filters';
import { findRelativeRoot, sendDownload, sendView } from '../render';
import {
  createChargeTest,
  LIST_NAMES,
  NOBODY,
  parseChargeFilters,
  readRequestedReport,
} from './chargeList';
import { buildChargeView, findOutcome } from './chargeView';
import { planChase } from './chase';
import { takePage } from './paging';

const PAGE_SIZE = 50;
const MOST_UNKNOWN_CARDS = 5;

/** `added` and `asked` tell what the clerk's last step did, and `at` is the charge they come back from. */
type Query = Partial<Record<'page' | 'receiptPage' | 'at' | 'added' | 'asked', string>>;

/** The charge `at` or, if it has left the list, the one that took its place. */
function findReturnRow(
  { charges }: StatementReport,
  listed: ChargeRow[],
  at: string,
): ChargeRow | undefined {
  const later = new Set(charges.slice(charges.findIndex(({ id }) => id === at)));
  return listed.find((charge) => later.has(charge)) ?? listed.at(-1);
}

/** Whoever sent most of the receipts that are tied to a card's charges. */
function guessHolderId({ charges }: StatementReport, card: string): string | undefined {
  const senders = charges.flatMap((one) => (one.card === card && one.tie ? one.tie.sender.id : []));
  // A value that is more than half of a sorted list is also its middle one.
  const middle = senders.sort()[senders.length >> 1];
  return 2 * senders.filter((id) => id === middle).length > senders.length ? middle : undefined;
}

async function sendStatementPage(
  core: Core,
  reply: FastifyReply,
  failure?: string,
): Promise<FastifyReply> {
  const { request } = reply;
  const query = request.query as Query;
  const report = await readRequestedReport(core.statements.reports, request);
  const { show = report.totals.open.count > 0 ? 'open' : 'all', ...narrowing } =
    parseChargeFilters(request);
  const filters = { show, ...narrowing };
  const listed = report.charges.filter(createChargeTest(filters));
  const returnedTo = query.at ? findReturnRow(report, listed, query.at) : undefined;
  const wanted = returnedTo ? 1 + listed.indexOf(returnedTo) / PAGE_SIZE : query.page;
  const here = `${findRelativeRoot(request)}statements/${report.number}`;
  const charges = takePage(
    listed,
    PAGE_SIZE,
    wanted,
    (page) => `${here}${buildQuery({ ...filters, page })}#charges`,
  );
  const receipts = report.receiptsWithoutCharge.filter(
    ({ sender }) => !filters.person || sender.id === filters.person,
  );
  const counts = LIST_NAMES.map((name) => [
    name,
    report.charges.filter(createChargeTest({ show: name })).length,
  ]);

  return sendView(reply, 'statements/statement', {
    report,
    here,
    filters,
    buildQuery,
    nobody: NOBODY,
    counts: Object.fromEntries(counts),
    firstProposed: report.charges.find(createChargeTest({ show: 'proposed' }))?.id,
    chase: planChase(core, report),
    unknownCards: report.unknownCards
      .slice(0, MOST_UNKNOWN_CARDS)
      .map((unknown) => ({ ...unknown, guess: guessHolderId(report, unknown.card) })),
    people: listPeople(core.context.db),
    listedCount: listed.length,
    charges: { ...charges, items: charges.items.map(buildChargeView) },
    returnedTo: returnedTo?.id,
    receiptCount: receipts.length,
    receipts: takePage(
      receipts,
      PAGE_SIZE,
      query.receiptPage,
      (receiptPage) => `${here}${buildQuery({ ...filters, receiptPage })}#receipts`,
    ),
    outcome: await findOutcome(core.statements.reports, request),
    added: Number.parseInt(query.added ?? ''),
    asked: Number.parseInt(query.asked ?? ''),
    maxLength: MAX_SEARCH_LENGTH,
    failure,
  });
}

/** The page on which a statement is closed, and its forms. */
export const statementPageRoutes: Routes = (scope, core) => {
  const { reports, decisions } = core.statements;

  async function* streamWithPauses(report: StatementReport): AsyncIterable<string> {
    for (const rows of streamChargeCsv(report)) {
      yield rows;
      await core.pause();
    }
  }

  scope.get('/statements/:number', (_request, reply) => sendStatementPage(core, reply));

  scope.get('/statements/:number/csv', async (request, reply) => {
    const report = await readRequestedReport(reports, request);
    const { number, firstDay, lastDay } = report;
    core.context.log('info', 'Exporting a statement', {
      number,
      user: request.clerk.user.username,
    });
    return sendDownload(reply, {
      name: `statement-${number}-from-${firstDay}-to-${lastDay}.csv`,
      type: 'text/csv; charset=utf-8',
      content: Readable.from(streamWithPauses(report), { objectMode: false }),
    });
  });

  scope.post('/statements/:number/chase', async (request, reply) => {
    const report = await readRequestedReport(reports, request);
    if (report.isMatching) {
      return sendStatementPage(
        core,
        reply.code(409),
        'Nobody was asked, since receipts are still being tied.',
      );
    }
    const ids = listChaseable(report).map(({ id }) => id);
    const { asked } = await decisions.chase(ids, request.clerk.user);
    return reply.redirect(`../${report.number}${buildQuery({ asked })}`, 303);
  });

  scope.post<{ Params: { number: string } }>(
    '/statements/:number/holder',
    async (request, reply) => {
      const [card, holder] = [formField(request, 'card'), formField(request, 'holder')];
      try {
        await decisions.nameHolder(card, holder, request.clerk.user);
      } catch (error) {
        if (!(error instanceof AdminError)) throw error;
        return sendStatementPage(core, reply.code(409), error.message);
      }
      return reply.redirect(`../${Number(request.params.number)}`, 303);
    },
  );
};
