import type { ChargeReport, ChargeRow } from './report';

/** The open charges whose holder has not been asked yet, and for which no receipt is proposed. */
export function listChaseable({ charges }: ChargeReport): ChargeRow[] {
  return charges.filter(
    ({ state, holder, proposal, asked, dispute }) =>
      state === 'open' && holder && !proposal && !asked && !dispute,
  );
}
