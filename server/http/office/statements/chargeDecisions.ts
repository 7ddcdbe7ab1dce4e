import type { FastifyRequest } from 'fastify';
import { AdminError } from '../../../errors';
import { FIXABLE_KEYS } from '../../../office/statements/tieFix';
import type { Person } from '../../../store/record';
import type { Routes } from '../../routes/route';
import { formField } from '../access';
import { buildQuery } from '../filters';
import { findNeighbourId, parseChargeAddress, parseChargeFilters } from './chargeList';
import { sendChargePage } from './chargePage';

/** A posted form. Each decision reads the members that its form has. */
interface Posted {
  chargeId: string;
  documentId: string;
  field: (name: string) => string;
}

const readTyped = (field: Posted['field']): { reason: string; job: string } => ({
  reason: field('reason'),
  job: field('job'),
});

/** The forms of a charge's page. */
export const chargeDecisionRoutes: Routes = (scope, core) => {
  const { decisions, reports } = core.statements;

  /** The next listed charge or, after the last, the statement. */
  async function findNextAddress(request: FastifyRequest): Promise<string> {
    const { statement, chargeId: done } = parseChargeAddress(request);
    const next = await findNeighbourId(reports, request, 'next');
    if (!next) return `../../../${statement}${buildQuery({ done })}`;
    return `../${next}${buildQuery({ ...parseChargeFilters(request), done })}`;
  }

  function addRoute(
    name: string,
    destination: 'next' | 'stay',
    decide: (posted: Posted, clerk: Person) => Promise<unknown>,
  ): void {
    const address = `/statements/:number/charges/:id/${name}`;
    scope.post<{ Params: { id: string } }>(address, async (request, reply) => {
      const chargeId = request.params.id;
      const field = (key: string): string => formField(request, key);
      try {
        await decide({ chargeId, documentId: field('documentId'), field }, request.clerk.user);
      } catch (error) {
        if (!(error instanceof AdminError)) throw error;
        const refused = { failure: error.message, typed: readTyped(field) };
        return sendChargePage(core, reply.code(409), refused);
      }
      const here = `../${encodeURIComponent(chargeId)}${buildQuery(parseChargeFilters(request))}`;
      return reply.redirect(destination === 'next' ? await findNextAddress(request) : here, 303);
    });
  }

  addRoute('tie', 'next', ({ field, ...pair }, clerk) =>
    decisions.tie({ ...pair, fix: FIXABLE_KEYS.filter(field) }, clerk),
  );
  addRoute('refuse', 'stay', (pair, clerk) => decisions.refuse(pair, clerk));
  addRoute('untie', 'stay', (pair, clerk) => decisions.untie(pair, clerk));
  addRoute('explain', 'next', ({ chargeId, field }, clerk) =>
    decisions.explain(chargeId, readTyped(field), clerk),
  );
  addRoute('reopen', 'stay', ({ chargeId }, clerk) => decisions.reopen(chargeId, clerk));
  addRoute('ask', 'next', async ({ chargeId }, clerk) => {
    const { unreachable } = await decisions.chase([chargeId], clerk);
    if (unreachable.length > 0) throw new AdminError('Its holder cannot be reached.');
  });
  addRoute('holder', 'stay', ({ field }, clerk) =>
    decisions.nameHolder(field('card'), field('holder'), clerk),
  );
};
