import { hasCardNumber } from '../capture/cardNumbers';
import { earliestDay, isDay } from '../capture/days';
import { formatCents, parseMoney } from '../capture/money';
import { rowsOf } from './rows';
import type { ReceiptContext, RecognizedPage, Suggestions } from './types';

export { recognizeUpright } from './upright';

function amountAfter(label: RegExp, rows: string[]): number | undefined {
  const amount = /[\d,]*\.\d\d\b/.exec(rows.find((row) => label.test(row)) ?? '');
  const money = parseMoney(amount?.[0] ?? '');
  return 'cents' in money ? money.cents : undefined;
}

export function readReceipt(
  pages: readonly RecognizedPage[],
  { today }: ReceiptContext,
): Suggestions {
  const rows = pages.flatMap(rowsOf).map((row) => row.text);
  const text = rows.join('\n');
  const suggestions: Suggestions = {};
  const date = /(\d\d)\/(\d\d)\/(\d{4})/.exec(text);
  const day = date ? `${date[3]}-${date[1]}-${date[2]}` : '';
  if (isDay(day) && day <= today && day >= earliestDay(today)) suggestions.date = day;
  if (rows[0] && !/\d/.test(rows[0])) suggestions.merchant = rows[0];
  const total = amountAfter(/^total/i, rows);
  const tax = amountAfter(/\btax\b/i, rows);
  if (total !== undefined) suggestions.total = formatCents(total);
  if (tax !== undefined && tax <= (total ?? tax)) suggestions.tax = formatCents(tax);
  const last4 = /(?:[x*]{4}|ending in) ?(\d{4})\b/i.exec(text)?.[1];
  if (last4) suggestions.last4 = last4;
  return suggestions;
}

export function showsCardNumber(page: RecognizedPage): boolean {
  return page.lines.some((line) => hasCardNumber(line.text));
}
