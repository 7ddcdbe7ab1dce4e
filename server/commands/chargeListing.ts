import { describeCharge } from '../office/statements/chargeCsv';
import type { Preview } from '../office/statements/import/imports';
import type {
  Charge,
  ChargeReport,
  ChargeRow,
  StatementSummary,
  Sum,
  Totals,
  UnknownCard,
} from '../office/statements/report';
import { formatAmount } from '../utils/formatAmount';
import { formatJsonArray } from './jsonArray';
import { print, printNames, printTable } from './output';

const SAMPLE_LINES = 5;
const TOTAL_HEADINGS = ['TOTAL', 'TIED', 'EXPLAINED', 'OPEN'];

function nameCard({ last4, cardName }: Pick<Charge, 'last4' | 'cardName'>): string {
  return `${last4} ${cardName}`.trim();
}

function formatSum({ count, cents }: Sum): string {
  return `${formatAmount(cents)} (${count})`;
}

function listTotalCells({ all, tied, explained, open }: Totals): string[] {
  return [all, tied, explained, open].map(formatSum);
}

function printUnknownCards(cards: UnknownCard[]): void {
  const named = cards.map(nameCard).filter(Boolean);
  printNames(
    'Cards without a holder (add them to the staff list, or name them in the office)',
    named,
    ', ',
  );
  if (named.length < cards.length)
    print('Some charges name no card or person, and have no holder.');
}

export function printPreview(preview: Preview): void {
  const { columns, lines, firstDay, lastDay, cents, newCount, leftOut, dateOrder, chargeSign } =
    preview;
  printNames(
    'Columns',
    columns.map(({ role, heading }) => `${role} "${heading}"`),
    ', ',
  );
  if (dateOrder) print(`Dates are read ${dateOrder} (--dates changes that).`);
  if (chargeSign) print(`Charges are ${chargeSign} in this file (--charges changes that).`);
  printTable(
    ['DATE', 'AMOUNT', 'CARD', 'DESCRIPTION'],
    lines
      .slice(0, SAMPLE_LINES)
      .map((line) => [line.day, formatAmount(line.cents), nameCard(line), line.description]),
  );
  print(
    `Charges from ${firstDay} to ${lastDay}: ${lines.length}, for ${formatAmount(cents)}. New: ${newCount}.`,
  );
  printNames(
    'Left out',
    Object.entries(leftOut).flatMap(([why, count]) => (count ? `${why} ${count}` : [])),
    ', ',
  );
  printUnknownCards(preview.unknownCards);
}

export function printStatements(statements: StatementSummary[]): void {
  printTable(
    ['STATEMENT', 'FROM', 'TO', ...TOTAL_HEADINGS, 'FILE'],
    statements.map(({ number, firstDay, lastDay, totals, fileName, incomplete }) => [
      ...[String(number), firstDay, lastDay, ...listTotalCells(totals)],
      incomplete ? `${fileName} (incomplete: import or remove it again)` : fileName,
    ]),
  );
}

export function printReport(report: ChargeReport): void {
  const { charges, people, totals, receiptsWithoutCharge, unknownCards } = report;
  printTable(
    ['DATE', 'AMOUNT', 'HOLDER', 'DESCRIPTION', 'STATE', 'RECEIPT', 'NOTE'],
    charges.map((row) => [
      ...[row.day, formatAmount(row.cents), row.holder?.username ?? nameCard(row), row.description],
      ...[row.state, row.tie?.documentId ?? '', describeCharge(row)],
    ]),
  );
  if (receiptsWithoutCharge.length > 0) {
    print('', 'Receipts with no charge:');
    printTable(
      ['DATE', 'AMOUNT', 'SENDER', 'MERCHANT', 'RECEIPT'],
      receiptsWithoutCharge.map((one) => [
        one.day,
        formatAmount(one.cents),
        one.sender.username,
        one.merchant,
        one.documentId,
      ]),
    );
  }
  print('');
  printTable(
    ['HOLDER', ...TOTAL_HEADINGS],
    [
      ...people.map((one) => [
        one.holder?.displayName ?? '(unknown)',
        ...listTotalCells(one.totals),
      ]),
      ['All', ...listTotalCells(totals)],
    ],
  );
  printUnknownCards(unknownCards);
}

function describeForJson(row: ChargeRow): object {
  const { day, cents, description, holder, tie, proposal, state, last4, explanation } = row;
  return {
    date: day,
    amount: formatAmount(cents),
    description,
    username: holder?.username ?? null,
    documentId: tie?.documentId ?? null,
    proposedId: proposal?.documentId ?? null,
    state,
    last4: last4 || null,
    differences: (tie ?? proposal)?.differences ?? [],
    explanation: explanation ?? null,
  };
}

export function formatChargeJson({ charges }: ChargeReport): Iterable<string> {
  return formatJsonArray(charges.length > 0 ? [charges] : [], describeForJson);
}
