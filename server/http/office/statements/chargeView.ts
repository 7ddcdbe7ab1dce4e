import type { FastifyRequest } from 'fastify';
import { formatMoney, type Badge } from '../../../office/documentView';
import { DIFFERENCE_WORDS } from '../../../office/statements/matching/differences';
import type { ChargeRow, ComparedReceipt } from '../../../office/statements/report';
import type { Reports } from '../../../office/statements/reports';

interface ChargeView extends ChargeRow {
  badges: Badge[];
  /** What the badge leaves unsaid, such as a proposal's differences. */
  remark: string;
}

/** What became of the charge that the clerk has just left, and the form that takes it back. */
interface Outcome {
  charge: ChargeRow;
  text: string;
  undo?: 'untie' | 'reopen';
}

function describeDifferences({ differences }: ComparedReceipt): string {
  return differences.map((difference) => DIFFERENCE_WORDS[difference]).join(', ');
}

function describeStanding(charge: ChargeRow): Badge & { remark?: string } {
  const { tie, proposal, explanation, dispute, asked, holder } = charge;
  if (tie) return { tone: 'sent', label: 'Tied', remark: describeDifferences(tie) };
  if (explanation) return { tone: 'neutral', label: 'Explained', remark: explanation.reason };
  if (proposal)
    return { tone: 'waiting', label: 'Proposed', remark: describeDifferences(proposal) };
  if (dispute) return { tone: 'failed', label: 'Answered', remark: dispute };
  if (asked) return { tone: 'neutral', label: 'Asked' };
  return { tone: 'failed', label: 'No receipt', remark: holder ? '' : 'no holder to ask' };
}

export function buildChargeView(charge: ChargeRow): ChargeView {
  const { remark = '', ...badge } = describeStanding(charge);
  return { ...charge, badges: [badge], remark };
}

/** `done` in the address names the charge. The rest is read, so it is true. */
export async function findOutcome(
  reports: Reports,
  { query }: FastifyRequest,
): Promise<Outcome | undefined> {
  const { done } = query as { done?: unknown };
  const charge = typeof done === 'string' && (await reports.readCharge(done));
  if (!charge) return undefined;
  const text = `${describeStanding(charge).label}: ${charge.description} ${formatMoney(charge.cents)}`;
  if (charge.tie) return { charge, text, undo: 'untie' };
  return { charge, text, undo: charge.explanation?.by === 'clerk' ? 'reopen' : undefined };
}
