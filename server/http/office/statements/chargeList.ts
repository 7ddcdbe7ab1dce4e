import type { FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { searchForm } from '../../../../src/common/model/pickListSearch';
import { Refusal } from '../../../errors';
import { formatCents } from '../../../office/documentView';
import type { ChargeRow, StatementReport } from '../../../office/statements/report';
import type { Reports } from '../../../office/statements/reports';
import { MAX_SEARCH_LENGTH } from '../filters';

/** As `person`, this lists the charges that have no holder. */
export const NOBODY = 'nobody';

export const SHOWN_CHARGES = {
  open: ({ state }) => state === 'open',
  proposed: ({ state, proposal }) => state !== 'tied' && !!proposal,
  asked: ({ asked }) => asked,
  disputed: ({ dispute }) => !!dispute,
  explained: ({ state }) => state === 'explained',
  tied: ({ state }) => state === 'tied',
  all: () => true,
} satisfies Record<string, (charge: ChargeRow) => boolean>;
export type Shown = keyof typeof SHOWN_CHARGES;

const text = z.catch(
  z.optional(z.string().check(z.minLength(1), z.maxLength(MAX_SEARCH_LENGTH))),
  undefined,
);
const filtersSchema = z.object({
  show: z.catch(z.optional(z.enum(Object.keys(SHOWN_CHARGES) as Shown[])), undefined),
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
  const words = searchForm(search).split(' ').filter(Boolean);
  const hasWords = ({ description, cents, day, last4, holder }: ChargeRow): boolean => {
    const parts = [description, formatCents(cents), day, last4, holder?.displayName];
    const searched = searchForm(parts.join(' '));
    return words.every((word) => searched.includes(word));
  };
  return (charge) =>
    SHOWN_CHARGES[show](charge) &&
    (!person || person === (charge.holder?.id ?? NOBODY)) &&
    (words.length === 0 || hasWords(charge));
}

/** The listed charges on either side of one, which itself may have left the list. */
export function findNeighbours(
  { charges }: StatementReport,
  chargeId: string,
  filters: ChargeFilters,
): { previous?: ChargeRow; next?: ChargeRow } {
  const isListed = createChargeTest(filters);
  const at = charges.findIndex(({ id }) => id === chargeId);
  return {
    previous: charges.slice(0, Math.max(at, 0)).findLast(isListed),
    next: charges.slice(at + 1).find(isListed),
  };
}
