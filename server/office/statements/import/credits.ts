import { fold } from '../../../../src/common/utils/fold';
import type { StatementColumns } from './columns';
import type { FileRow } from './fileRows';

export const CHARGE_SIGNS = ['positive', 'negative'] as const;
export type ChargeSign = (typeof CHARGE_SIGNS)[number];

const DEBIT_TYPE = /^(d|dr|debit|sale|purchase|charge|fee|interest|cargo|compra)$/i;
const CREDIT_TYPE = /^(c|cr|credit|return|refund|payment|abono|pago)$/i;
const REFUND_TYPE = /^(return|refund)$/i;
const PAYMENT_TYPE = /^(payment|pago)$/i;
const CREDIT_CATEGORY = /^payments?\W+(and )?credits?$/i;
const PAYMENT_WORD =
  /\b(payment|pymt|pmt|pymnt|auto\W?pay|directpay|epay(ment)?|online transfer|pago|thank you)\b/;
const REFERENCE = /\b(ref|conf|confirmation)\b\W*\w+/;
/** All that a bank says of a payment to the card. A merchant's name has some other word. */
const BANK_WORDS = new Set(
  `ach account acct authdate auto automatic ba balance bank banking bill branch business by capital card
  cash check checking chk corporate credit debit direct e electronic ending en from full gracias in internet
  linea lockbox made mail minimum mobile one online pay phone por r rautopay received recibido recurring
  remittance sav savings scheduled statement su thank thanks thankyou transfer web wire you your
  jan feb mar apr may jun jul aug sep oct nov dec`.split(/\s+/),
);
const BANK_PHRASE = /\bpayment\W+(received\W+)?thank|^directpay (full|minimum|statement)\b/;
/** Charges outnumber refunds by far. A smaller lead than this tells nothing. */
const TELLING_MAJORITY = 2;
/** Fewer lines of the unusual sign may all be refunds, which are rare in a column of debits. */
const TELLING_LINES = 5;
const TELLING_DEBITS = 2;

function describesPayment({ description, type }: FileRow): boolean {
  if (PAYMENT_TYPE.test(type)) return true;
  const text = fold(description).replace(REFERENCE, '');
  if (REFUND_TYPE.test(type) || !PAYMENT_WORD.test(text)) return false;
  const words = text.match(/\p{L}+/gu) ?? [];
  return (
    BANK_PHRASE.test(text) || words.every((word) => BANK_WORDS.has(word) || PAYMENT_WORD.test(word))
  );
}

/** Money paid to the bank, as against a refund. `cents` are negative for a credit. */
export function isPayment(row: FileRow, cents: number): boolean {
  return cents < 0 && describesPayment(row);
}

const isTypedCredit = ({ type }: FileRow): boolean => CREDIT_TYPE.test(type);

/** Some files give no amount a sign, and mark the credits in a column of types. */
export function markCreditsByType(rows: FileRow[]): FileRow[] {
  const hasCharges = rows.some(({ type }) => !type || DEBIT_TYPE.test(type));
  const isUnsigned = hasCharges || rows.filter(isTypedCredit).length * 2 < rows.length;
  if (!isUnsigned || rows.some(({ cents }) => cents < 0)) return rows;
  return rows.map((row) => (isTypedCredit(row) ? { ...row, side: 'credit' } : row));
}

function findMajoritySign(charges: number[]): ChargeSign | undefined {
  const positive = charges.filter((cents) => cents > 0).length;
  const negative = charges.length - positive;
  if (positive && positive >= negative * TELLING_MAJORITY) return 'positive';
  return negative && negative >= positive * TELLING_MAJORITY ? 'negative' : undefined;
}

/** A file with no headings or no day of purchase is an account's ledger, where money out is negative. */
function findUsualSign({ headings, isDatePosting }: StatementColumns): ChargeSign {
  return !headings || isDatePosting ? 'negative' : 'positive';
}

/** The sign of a charge among rows that no column or mark calls a debit or credit, if they tell. */
export function inferChargeSign(
  rows: FileRow[],
  columns: StatementColumns,
): ChargeSign | undefined {
  const typed = rows.flatMap((row) => {
    if (DEBIT_TYPE.test(row.type)) return row.cents;
    return isTypedCredit(row) || CREDIT_CATEGORY.test(row.category) ? -row.cents : [];
  });
  if (typed.length > 0) return findMajoritySign(typed);
  const byPayments = findMajoritySign(rows.filter(describesPayment).map(({ cents }) => -cents));
  const others = rows.filter((row) => !describesPayment(row));
  const byOthers = findMajoritySign(others.map(({ cents }) => cents));
  if (byPayments) return !byOthers || byOthers === byPayments ? byPayments : undefined;
  const telling = columns.amount === undefined ? TELLING_DEBITS : TELLING_LINES;
  return byOthers === findUsualSign(columns) || others.length >= telling ? byOthers : undefined;
}

/** The row's amount, positive for a charge. */
export function toChargeCents({ cents, side }: FileRow, sign: ChargeSign): number {
  if (side) return side === 'debit' ? Math.abs(cents) : -Math.abs(cents);
  return sign === 'positive' ? cents : -cents;
}
