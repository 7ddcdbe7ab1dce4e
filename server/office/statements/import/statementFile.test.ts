import fc from 'fast-check';
import { BANKS, writeBankFile } from '../../../testing/bankFiles';
import { formatAmount } from '../../../utils/formatAmount';
import { fromDayNumber, toDayNumber } from '../dayNumbers';
import { parseStatementFile } from './statementFile';

const parse = (text, answers?) => parseStatementFile(Buffer.from(text), answers);
const read = (text, answers?) =>
  parse(text, answers).lines.map(({ day, cents, description }) => `${day} ${cents} ${description}`);
const plain = (...rows) => ['Date,Description,Amount', ...rows].join('\n');

const MONTH = [
  { day: '2026-12-03', cents: 106210, description: 'CAFÉ "O\'NEIL", INC' },
  { day: '2026-12-14', cents: 4000, description: 'ACME PAYMENT SYSTEMS' },
  { day: '2026-12-14', cents: 4000, description: 'ACME PAYMENT SYSTEMS' },
  { day: '2026-12-15', cents: -1235, description: 'ACME PAYMENT SYSTEMS' },
];
const PAYMENT = {
  day: '2026-12-05',
  cents: -250000,
  description: 'ONLINE PAYMENT - THANK YOU',
  isPayment: true,
};

test.each(BANKS)('%s: charges and refunds are read, and payments are not', (bank) => {
  expect(parse(writeBankFile(bank, [PAYMENT, ...MONTH]))).toMatchObject({
    lines: MONTH,
    leftOut: { payments: 1 },
  });
});

describe('as a spreadsheet has saved it', () => {
  const split = (day) => day.split('-');
  const spellings = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    digits: fc.constantFrom(
      (digits) => digits,
      (digits) => (Number(digits) > 1e11 ? '2.46922E+22' : String(Number(digits))),
    ),
    amount: fc.constantFrom(
      formatAmount,
      (cents) => String(cents / 100),
      (cents) => String(cents / 100).replace('.', ','),
      (cents) => (cents / 100).toPrecision(17),
      ...['en-US', 'de-DE', 'fr-FR', 'sv-SE'].map((locale) => {
        const { format } = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
        return (cents) => format(cents / 100);
      }),
      (cents) => (cents < 0 ? `($${formatAmount(-cents)})` : `$${formatAmount(cents)} `),
    ),
    day: fc.constantFrom(
      (day) => day,
      (day) => `${day} 00:00:00`,
      (day) => String(toDayNumber(day) + 25569),
      (day) => `${+split(day)[1]}/${+split(day)[2]}/${day.slice(2, 4)}`,
      (day) => split(day).reverse().join('.'),
      (day) => `${split(day)[2]}/${split(day)[1]}/${day.slice(2, 4)}`,
      (day) => new Date(day).toUTCString().replace(/^\w+, (\d+) (\w+) 20(\d\d).*/, '$1-$2-$3'),
      (day) => new Date(day).toLocaleDateString('en-US', { dateStyle: 'full', timeZone: 'UTC' }),
    ),
  });
  const encodings = fc.constantFrom(
    (text) => Buffer.from(text),
    (text) => Buffer.from(`\uFEFF${text}\r\n\r\n`),
    (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
    (text) =>
      Buffer.from(
        text
          .replaceAll('\r\n', '\n\n')
          .replace(/\u2212/g, '-')
          .replace(/\u202f/g, '\xa0'),
        'latin1',
      ),
  );
  const charges = fc.array(
    fc.record({
      day: fc
        .integer({ min: 0, max: 30 })
        .map((at) => fromDayNumber(toDayNumber('2026-11-20') + at)),
      cents: fc.oneof(fc.integer({ min: 1, max: 999_999 }), fc.constantFrom(1200, 100_000, 4050)),
      description: fc.constantFrom(
        'SHELL OIL 5744',
        'PEÑA; SONS, "TOOLS"',
        'TOTAL WINE',
        '=2+2 SHOP',
      ),
      last4: fc.constantFrom('0007', '0412', '7788'),
    }),
    { minLength: 2, maxLength: 12 },
  );

  test('a file reads the same, or asks which number is the month', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...BANKS),
        charges,
        spellings,
        encodings,
        (bank, some, spelling, encode) => {
          const lines = [...some, { ...some[0], cents: -some[0].cents }, PAYMENT];
          const expected = parse(writeBankFile(bank, lines), { dateOrder: 'month-first' }).lines;
          expect(expected.map(({ cents }) => cents).sort()).toEqual(
            lines
              .slice(0, -1)
              .map(({ cents }) => cents)
              .sort(),
          );
          const saved = parseStatementFile(encode(writeBankFile(bank, lines, spelling)));
          if (saved.question) expect(lines.every(({ day }) => +split(day)[2] <= 12)).toBe(true);
          else expect(saved.lines).toEqual(expected);
        },
      ),
      { seed: 27, numRuns: 120 },
    );
  });

  test.each([
    [['2026-05-12', '12/25/2026']],
    [['11/12/26', '12/25/2026']],
    [['01/12/2026', '02/12/2026', '03/12/2026', '12/25/2026']],
  ])('dates of which it has swapped those that it could read are refused: %j', (dates) => {
    const text = plain(...dates.map((date) => `${date},A,1.00`));
    expect(() => parse(text)).toThrow(`line 2 has the date "${dates[0]}", whose day and month`);
  });

  test.each([[['12.05.2026', '12/25/2026']], [['10/12/2026', '12/25/2026']]])(
    'dates that are only respelled, or late, are read: %j',
    (dates) => expect(read(plain(...dates.map((date) => `${date},A,1.00`)))).toHaveLength(2),
  );
});

describe('the order of day and month', () => {
  const early = plain('01/02/2026,A,1.00', '03/02/2026,B,2.00');

  test('is asked for where nothing tells it', () => {
    expect(parse(early)).toEqual({
      question: { key: 'dateOrder', line: 2, example: '01/02/2026' },
    });
    expect(read(early, { dateOrder: 'day-first' })).toEqual([
      '2026-02-01 100 A',
      '2026-02-03 200 B',
    ]);
  });

  test('is told by a day above 12, whatever the answer', () => {
    expect(read(`${early}\n13/02/2026,C,3.00`, { dateOrder: 'month-first' })[0]).toBe(
      '2026-02-01 100 A',
    );
  });

  test('is told by the day of posting, or by many days of one month', () => {
    const posted = 'Trans Date,Post Date,Payee,Amount\n12/03/26,12/04/26,A,1.00';
    expect(read(posted)).toEqual(['2026-12-03 100 A']);
    expect(parse(plain(...[1, 2, 3, 4, 6].map((day) => `${day}/12/26,A,1.00`))).dateOrder).toBe(
      'day-first',
    );
  });
});

describe('the sign of a charge', () => {
  test('is asked for where nothing tells it', () => {
    const text = plain('2026-12-01,A,-1.00', '2026-12-02,B,2.00');
    expect(parse(text).question).toMatchObject({ key: 'chargeSign', line: 2 });
    expect(parse(text, { chargeSign: 'negative' }).lines.map(({ cents }) => cents)).toEqual([
      100, -200,
    ]);
  });

  test.each([
    ['a type', 'Date,Payee,Amount,Type\n2026-12-01,A,1.00,D\n2026-12-02,B,2.00,C'],
    ['a mark', plain('2026-12-01,A,1.00', '2026-12-02,B,2.00 CR')],
    [
      'negative debits',
      'Date,Payee,Debit,Credit\n2026-12-01,A,-1.00,\n2026-12-02,B,0.00,2.00\n2026-12-03,C,-3.00,',
    ],
  ])('is told by %s', (_, text) => {
    expect(
      parse(text)
        .lines.slice(0, 2)
        .map(({ cents }) => cents),
    ).toEqual([100, -200]);
  });
});

test.each([
  ['Payment Thank You-Mobile', 1],
  ['AUTOMATIC PAYMENT - THANK', 1],
  ['CAPITAL ONE ONLINE PYMT AuthDate 12-Dec', 1],
  ['AUTOPAY 000000000012345RAUTOPAY AUTO-PMT', 1],
  ['Online payment from CHK 1234', 1],
  ['DIRECTPAY FULL BALANCESEE DETAILS OF YOUR NEXT DIRECTPAY BELOW', 1],
  ['PAYMENT DEPOT', 0],
  ['TOLL ROAD PAYMENT CENTER', 0],
  ['LATE PAYMENT FEE REVERSAL', 0],
])('of the credit "%s", %i is a payment', (description, payments) => {
  const text = `Date,Description,Debit,Credit\n2026-12-01,ONLINE PAYMENT,1.00,\n2026-12-02,${description},,5.00`;
  expect(parse(text)).toMatchObject({ leftOut: { payments }, lines: { length: 2 - payments } });
});

test('pending lines, lines of nothing, repeated headings and sums are left out', () => {
  const headings = 'Status,Date,Posted Date,Description,Amount';
  const rows = [
    ...[
      'Pending,2026-12-04,,A,1.00',
      ',2026-12-04,,B,2.00',
      'Cleared,2026-12-01,2026-12-02,C,3.00',
    ],
    ...[headings, 'Cleared,2026-12-02,2026-12-02,INTEREST,0.00', ',,,Total,6.00', 'Page 1 of 1'],
  ];
  expect(parse([headings, ...rows].join('\n'))).toMatchObject({
    lines: [{ description: 'C' }],
    leftOut: { pending: 2, zero: 1 },
  });
});

test('a full card number is cut to its last four wherever it stands', () => {
  const number = '4111 1111 1111 1111';
  const text = `Date,Description,Amount,Card Number,Cardholder\n2026-12-01,PAID ${number},1.00,${number},ANN ${number}`;
  expect(parse(text).lines[0]).toMatchObject({
    description: 'PAID ****1111',
    last4: '1111',
    cardName: 'ANN ****1111',
  });
  expect(() => parse(plain(`${number},A,1.00`))).toThrow('"****1111" for a date');
});

test.each([
  [plain('2026-12-01,A,"1,234"'), 'line 2 has "1,234" for an amount'],
  [plain('2026-12-01,A,'), 'line 2 has "" for an amount'],
  [plain('2026-12-01,A,1.00', ',TOTAL WINE,2.00'), 'line 3 has "" for a date'],
  [plain('12-Dec,A,1.00'), 'Write it with its year'],
  [
    plain('13/01/2026,A,1.00', '01/13/2026,B,1.00'),
    'line 2 has a date with the day first, and line 3',
  ],
  [plain('26-12-01,A,1.00', '26-12-20,B,1.00'), 'more than 3 years'],
  [
    'Date,Payee,Category,Debit,Credit\n2026-12-01,A,B,,5.00,\n2026-12-01,C,,6.00,',
    'line 2 has more cells',
  ],
  ['Date,Payee,Amount,Card\n2026-12-01,A,1.00,4.11111E+15', 'Excel has shortened'],
  ['Datum,Text,Betrag\n2026-12-01,Abc,1.00', 'Give them the headings Date, Description and Amount'],
  ['2026-12-01,0412,1.00,SHELL OIL', 'Give them the headings'],
  [plain(), 'no lines below its headings'],
  [plain('2026-12-01,PAYMENT THANK YOU,-1.00', '2026-12-01,A,0'), 'no posted charges'],
])('%j is refused', (text, message) => {
  expect(() => parse(text)).toThrow(message);
});
