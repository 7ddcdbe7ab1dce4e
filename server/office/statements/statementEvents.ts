import type { Holder } from './holders';
import type { StatementLine } from './import/statementFile';
import type { Charge } from './report';

export type ImportedCharge = StatementLine & Pick<Charge, 'id' | 'card'>;

/** What tells one file from another. */
export interface StatementOutline {
  firstDay: string;
  lastDay: string;
  lineCount: number;
  cents: number;
}

/** Enough of a charge to word a receipt's history, also once its statement is removed. */
export type ChargeLabel = Pick<Charge, 'day' | 'cents' | 'description'>;

export interface ChargeAndDocument {
  chargeId: string;
  documentId: string;
}

/** A receipt is `missing` after a restore that lacks it. `removal` is that of the charge's statement. */
export type UntieCause = 'clerk' | 'void' | 'correction' | 'missing' | 'removal';

/** A statement's lines are added and removed some at a time, so that no write is long. */
export type StatementEvent =
  | ({
      type: 'addStatement';
      statement: number;
      fileName: string;
      replaces: number[];
    } & StatementOutline)
  | { type: 'addCharges'; statement: number; charges: ImportedCharge[] }
  | { type: 'removeCharges'; statement: number; chargeIds: string[] }
  | { type: 'removeStatement'; statement: number }
  | { type: 'nameHolders'; card: string; holders: Holder[] }
  | ({
      type: 'tie';
      charge: ChargeLabel;
      byClerk: boolean;
      confirmedKeys: string[];
    } & ChargeAndDocument)
  | ({ type: 'untie'; cause: UntieCause } & ChargeAndDocument)
  | ({ type: 'refuseTie' } & ChargeAndDocument)
  | { type: 'explainCharge'; chargeId: string; reason: string; job: string }
  | { type: 'reopenCharge'; chargeId: string };
