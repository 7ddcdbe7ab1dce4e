import type { FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { searchForm } from '../../../../src/common/model/pickListSearch';
import { Refusal } from '../../../errors';
import { formatMoney } from '../../../office/documentView';
import type { ChargeRow, ChargeState, StatementReport } from '../../../office/statements/report';
import type { Reports } from '../../../office/statements/reports';
import { MAX_SEARCH_LENGTH } from '../filters';

/** As `person`, this lists the charges that have no holder. */
export const NOBODY = 'nobody';

interface ChargeList {
  state?: ChargeState;
  test?: (charge: ChargeRow) => boolean;
}

/** The lists of a statement's charges. One that names a state lets the database pass over the rest. */
const LISTS = {
  open: { state: 'open' },
  proposed: { state: 'open', test: ({ proposal }) => !!proposal },
  asked: { state: 'open', test: ({ asked }) => asked },
  disputed: { state: 'open', test: ({ dispute }) => !!dispute },
  explained: { state: 'explained' },
  tied: { state: 'tied' },
  all: {},
} satisfies Record<string, ChargeList>;
export const LIST_NAMES = Object.keys(LISTS) as (keyof typeof LISTS)[];

const text = z.catch(
  z.optional(z.string().check(z.minLength(1), z.maxLength(MAX_SEARCH_LENGTH))),
  undefined,
);
const filtersSchema = z.object({
  show: z.catch(z.optional(z.enum(LIST_NAMES)), undefined),
  person: text,
  search: text,
});
export type ChargeFilters = z.infer<typeof filtersSchema>;

export const parseChargeFilters = ({ query }: FastifyRequest): ChargeFilters =>
  filtersSchema.parse(query);

/** The statement that a route's `:number` names. */
export async function readRequestedReport(
  reports: Reports,
  { params }: FastifyRequest,
): Promise<StatementReport> {
  const report = await reports.read(Number((params as { number: string }).number));
  if (!report) throw new Refusal('not_found', 'There is no statement with that number.');
  return report;
}

export function createChargeTest(filters: ChargeFilters): (charge: ChargeRow) => boolean {
  const { show = 'all', person, search = '' } = filters;
  const list: ChargeList = LISTS[show];
  const words = searchForm(search).split(' ').filter(Boolean);
  const hasWords = ({ description, cents, day, last4, holder }: ChargeRow): boolean => {
    const parts = [description, formatMoney(cents), day, last4, holder?.displayName];
    const searched = searchForm(parts.join(' '));
    return words.every((word) => searched.includes(word));
  };
  return (charge) =>
    (!list.state || list.state === charge.state) &&
    (!list.test || list.test(charge)) &&
    (!person || person === (charge.holder?.id ?? NOBODY)) &&
    (words.length === 0 || hasWords(charge));
}

/** The statement and the charge that a route's `:number` and `:id` name. */
export function parseChargeAddress({ params }: FastifyRequest): {
  statement: number;
  chargeId: string;
} {
  const { number, id } = params as { number: string; id: string };
  return { statement: Number(number) || 0, chargeId: id };
}

/** The id of the listed charge on one side of the requested one, which may have left the list. */
export async function findNeighbourId(
  reports: Reports,
  request: FastifyRequest,
  side: 'previous' | 'next',
): Promise<string | undefined> {
  const filters = parseChargeFilters(request);
  const { state }: ChargeList = LISTS[filters.show ?? 'all'];
  const wanted = { state, test: createChargeTest(filters) };
  return (await reports.findNeighbour(parseChargeAddress(request), side, wanted))?.id;
}
