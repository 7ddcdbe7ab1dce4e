import { formatAmount } from '../../utils/formatAmount';
import { spreadsheetCsv } from '../../utils/spreadsheetCsv';
import { DIFFERENCE_WORDS } from './matching/differences';
import type { ChargeReport, ChargeRow, ReceiptRow } from './report';

const WRITTEN_AT_ONCE = 100;
const HEADINGS = [
  ...['Date', 'Description', 'Amount', 'Card', 'Holder', 'Username', 'State', 'Job', 'Note'],
  ...['Document', 'Receipt date', 'Receipt merchant', 'Receipt total'],
];

/** Why a charge stands as it does, in a few words. */
export function describeCharge({ tie, proposal, explanation, dispute, asked }: ChargeRow): string {
  const differences = ((tie ?? proposal)?.differences ?? []).map((one) => DIFFERENCE_WORDS[one]);
  const notes = [
    explanation?.reason ?? dispute,
    asked && 'asked for',
    proposal && `proposed ${proposal.documentId}`,
    ...differences,
  ];
  return notes.filter(Boolean).join('; ');
}

function listReceiptCells({ documentId, day, merchant, cents }: ReceiptRow): unknown[] {
  return [documentId, day, { typed: merchant }, formatAmount(cents)];
}

function listChargeCells(row: ChargeRow): unknown[] {
  const { day, description, cents, last4, cardName, holder, state, tie, explanation } = row;
  const typed = [last4, holder?.displayName ?? cardName, holder?.username ?? ''];
  return [
    ...[day, { typed: description }, formatAmount(cents)],
    ...typed.map((text) => ({ typed: text })),
    ...[state, { typed: tie?.job ?? explanation?.job ?? '' }, { typed: describeCharge(row) }],
    ...(tie ? listReceiptCells(tie) : ['', '', '', '']),
  ];
}

/** Its Amount is blank, so that the column adds up to the statement. */
function listUnchargedCells(receipt: ReceiptRow): unknown[] {
  const { last4, sender, job } = receipt;
  return [
    ...['', '', ''],
    ...[last4, sender.displayName, sender.username].map((text) => ({ typed: text })),
    ...['no charge', { typed: job }, ''],
    ...listReceiptCells(receipt),
  ];
}

function* streamRows<Row>(rows: Row[], listCells: (row: Row) => unknown[]): Iterable<string> {
  for (let at = 0; at < rows.length; at += WRITTEN_AT_ONCE) {
    yield spreadsheetCsv(rows.slice(at, at + WRITTEN_AT_ONCE).map(listCells));
  }
}

/** A CSV for Excel, some rows at a time: the charges, and then the receipts that have none. */
export function* streamChargeCsv({
  charges,
  receiptsWithoutCharge,
}: ChargeReport): Iterable<string> {
  yield spreadsheetCsv([HEADINGS], { bom: true });
  yield* streamRows(charges, listChargeCells);
  yield* streamRows(receiptsWithoutCharge, listUnchargedCells);
}
