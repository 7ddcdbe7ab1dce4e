import { stringify } from 'csv-stringify/sync';
import { formatAmount } from '../utils/formatAmount';

/** A line of an invented statement. Credits have negative `cents`. */
export interface BankLine {
  day: string;
  cents: number;
  description: string;
  last4?: string;
  name?: string;
  postedDay?: string;
  isPayment?: boolean;
}

/** How a spreadsheet spells the cells that it takes for values. */
export interface Spelling {
  day(day: string): string;
  amount(cents: number): string;
  digits(digits: string): string;
  delimiter: string;
}

type Layout = (line: Required<BankLine>, spell: Spelling) => Record<string, string>;

const AS_DOWNLOADED: Spelling = {
  day: (day) => `${day.slice(5, 7)}/${day.slice(8)}/${day.slice(0, 4)}`,
  amount: formatAmount,
  digits: (digits) => digits,
  delimiter: ',',
};
const REFERENCE = '24692166347100123456789';

/** The columns of eight US issuers' downloads. */
const LAYOUTS = {
  chase: (line, spell) => ({
    Card: spell.digits(line.last4),
    'Transaction Date': spell.day(line.day),
    'Post Date': spell.day(line.postedDay),
    Description: line.description,
    Category: '',
    Type: line.isPayment ? 'Payment' : line.cents < 0 ? 'Return' : 'Sale',
    Amount: spell.amount(-line.cents),
    Memo: '',
  }),
  americanExpress: (line, spell) => ({
    Date: spell.day(line.day),
    Description: line.description,
    'Card Member': line.name,
    'Account #': `-${spell.digits(`0${line.last4}`)}`,
    Amount: spell.amount(line.cents),
    'Extended Details': `Order 12, of 3\n${line.description}\nTULSA, OK`,
    Reference: spell.digits(REFERENCE),
  }),
  capitalOne: (line, spell) => ({
    'Transaction Date': spell.day(line.day),
    'Posted Date': spell.day(line.postedDay),
    'Card No.': spell.digits(line.last4),
    Description: line.description,
    Category: line.cents < 0 ? 'Payment/Credit' : 'Other',
    Debit: line.cents > 0 ? spell.amount(line.cents) : '',
    Credit: line.cents < 0 ? spell.amount(-line.cents) : '',
  }),
  citi: (line, spell) => ({
    Status: 'Cleared',
    Date: spell.day(line.day),
    Description: line.description,
    Debit: line.cents > 0 ? spell.amount(line.cents) : '',
    Credit: line.cents < 0 ? spell.amount(line.cents) : '',
    'Member Name': line.name,
  }),
  bankOfAmericaBusiness: (line, spell) => ({
    'CardHolder Name': line.name,
    'Account/Card Number - last 4 digits': spell.digits(line.last4),
    'Posting Date': spell.day(line.postedDay),
    'Trans. Date': spell.day(line.day),
    'Reference ID': spell.digits(REFERENCE),
    Description: line.description,
    Amount: spell.amount(line.cents),
    'Transaction Type': line.cents > 0 ? 'D' : 'C',
  }),
  bankOfAmerica: (line, spell) => ({
    'Posted Date': spell.day(line.postedDay),
    'Reference Number': spell.digits(REFERENCE),
    Payee: line.description,
    Address: 'TULSA OK',
    Amount: spell.amount(-line.cents),
  }),
  discover: (line, spell) => ({
    'Trans. Date': spell.day(line.day),
    'Post Date': spell.day(line.postedDay),
    Description: line.description,
    Amount: spell.amount(line.cents),
    Category: line.cents < 0 ? 'Payments and Credits' : 'Services',
  }),
  wellsFargo: (line, spell) => ({
    date: spell.day(line.day),
    amount: spell.amount(-line.cents),
    mark: '*',
    check: '',
    description: line.description,
  }),
} satisfies Record<string, Layout>;

export type Bank = keyof typeof LAYOUTS;
export const BANKS = Object.keys(LAYOUTS) as Bank[];

export function writeBankFile(
  bank: Bank,
  lines: BankLine[],
  changes: Partial<Spelling> = {},
): string {
  const spell = { ...AS_DOWNLOADED, ...changes };
  const records = lines.map((line) => {
    const defaults = { last4: '0412', name: 'JOSE PENA', postedDay: line.day, isPayment: false };
    return LAYOUTS[bank]({ ...defaults, ...line }, spell);
  });
  const summary = [
    ['Description', '', 'Summary Amt.'],
    ['Total debits', '', spell.amount(120_000)],
    [],
  ];
  const rows = [
    ...(bank === 'bankOfAmericaBusiness' ? summary : []),
    ...(bank === 'wellsFargo' ? [] : [Object.keys(records[0] ?? {})]),
    ...records.map((record) => Object.values(record)),
  ];
  return stringify(rows, {
    delimiter: spell.delimiter,
    record_delimiter: 'windows',
    quoted_match: '\n',
  });
}
