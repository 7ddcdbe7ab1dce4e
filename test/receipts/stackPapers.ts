import { formatCents } from '../../src/common/model/money';

export const STACK = [
  { merchant: 'Harbor Hardware', total: '43.20', tax: '3.20' },
  { merchant: 'Summit Tools', total: '67.25', tax: '4.98' },
  { merchant: 'Pine Street Lumber', total: '412.18', tax: '30.53' },
  { merchant: 'Harbor Hardware', total: '18.77', tax: '1.39' },
  { merchant: 'Valley Steel Supply', total: '655.40', tax: '48.55' },
  { merchant: 'Corner Paint Store', total: '96.12', tax: '7.12' },
  { merchant: 'Ridge Auto Parts', total: '54.00', tax: '4.00' },
  { merchant: 'Canal Electric', total: '126.92', tax: '9.40' },
];

interface Sale {
  merchant: string;
  total: string;
  tax: string;
  when?: string;
  phone?: string;
  items?: number;
}

const toCents = (amount: string): number => Math.round(Number(amount) * 100);
const priced = (label: string, amount: string): string => label.padEnd(20) + amount.padStart(8);

/** The text of an invented receipt, for `printedPage`. */
export function printReceipt(sale: Sale): string {
  const { merchant, total, tax, when = '01/04/2027 10:42', phone = '555-0142', items = 2 } = sale;
  const subtotal = toCents(total) - toCents(tax);
  const prices = Array.from({ length: items - 1 }, (_, at) => 101 + 7 * at);
  prices.push(prices.reduce((rest, price) => rest - price, subtotal));
  return [
    merchant,
    '120 Dock Street',
    'Portland, ME 04101',
    `(207) ${phone}`,
    when,
    ...prices.map((price, at) => priced(`Fitting size ${at + 1}`, formatCents(price))),
    priced('SUBTOTAL', formatCents(subtotal)),
    priced('TAX', tax),
    priced('TOTAL', total),
    priced('VISA ****4821', total),
    'Thank you',
  ].join('\n');
}

/** The card terminal's slip for a sale, with `rows` after its amount. */
export function printCardSlip({ merchant, total }: Sale, rows: [string, string][] = []): string {
  const heading = [
    merchant,
    '120 Dock Street',
    '(207) 555-0142',
    '01/04/2027 10:44',
    'VISA ****4821',
  ];
  const amounts = [['AMOUNT', total] as const, ...rows].map((row) => priced(...row));
  return [...heading, ...amounts, 'APPROVED 048213'].join('\n');
}
