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
  test.each(BANKS)('%s: a file of refunds alone is not taken for charges', (bank) => {
    const refunds = MONTH.slice(0, 2).map((line) => ({ ...line, cents: -line.cents }));
    const { question, lines } = parse(writeBankFile(bank, refunds));
    if (question) expect(question.key).toBe('chargeSign');
    else expect(lines).toMatchObject(refunds);
  });

  test('is asked for where nothing tells it', () => {
    const text = plain('2026-12-01,A,-1.00', '2026-12-02,B,2.00');
    expect(parse(text).question).toMatchObject({ key: 'chargeSign', line: 2 });
    expect(parse(text, { chargeSign: 'negative' }).lines.map(({ cents }) => cents)).toEqual([
      100, -200,
    ]);
  });

  test.each([
    ['a type', 'Date,Payee,Amount,Type\n2026-12-01,A,1.00,D\n2026-12-02,B,2.00,C'],
    [
      'a type for credits alone',
      'Date,Payee,Amount,Type\n2026-12-01,A,1.00,\n2026-12-02,B,2.00,CR',
    ],
    ['a fee', 'Date,Payee,Amount,Type\n2026-12-01,A,1.00,Fee\n2026-12-02,B,2.00,Refund'],
    ['a column of marks', 'Date,Payee,Amount,CR/DR\n2026-12-01,A,1.00,DR\n2026-12-02,B,2.00,CR'],
    ['a mark with no heading', 'Date,Payee,Amount,\n2026-12-01,A,1.00,\n2026-12-02,B,2.00,CR'],
    ['a mark in front', plain('2026-12-01,A,1.0000', '2026-12-02,B,CR 2.0000')],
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
  ['Online payment from CHK 1234 Confirmation# x7k2m9', 1],
  ['ONLINE TRANSFER REF #IB0X FROM BUSINESS CHECKING', 1],
  ['PAYMENT MADE BY ACCOUNT ENDING IN:1234', 1],
  ['AUTO-PAY THANK YOU', 1],
  ['THANK YOU', 1],
  ['THANK YOU CAFE', 0],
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

const TWO = ['2026-12-01,A,1.00', '2026-12-02,B,2.00'];

test.each([
  plain(...TWO, '2026-12-31,Total,3.00'),
  plain(...TWO, '2026-12-31,,3.00'),
  plain(...TWO, '2026-12-31,TOTAL FEES FOR THIS PERIOD,2.00', ',Total Purchases,3.00'),
  plain('2026-12-01,Previous Balance,50.00', ...TWO, '2026-12-31,NEW BALANCE,53.00'),
  plain(...TWO, '2026-12-03,PENDING - C,9.00'),
  plain('Pending Transactions', '2026-12-03,C,9.00', 'Posted Transactions', ...TWO),
  ['Date,Description,Amount,Type', ...TWO, '2026-12-03,C,9.00,Pending'].join('\n'),
  ['Date,Description,Amount,Status', ...TWO, '2026-12-03,C,9.00,Canceled'].join('\n'),
  'Date,Payee,Amount,Pending\n2026-12-01,A,1.00,false\n2026-12-02,B,2.00,\n2026-12-03,C,9.00,TRUE',
  'Trans Date,Post Date,Payee,Amount\n2026-12-01,2026-12-02,A,1.00\n,2026-12-02,B,2.00',
  'Date,Payee,Amount,Currency,USD Amount\n2026-12-01,A,19.00,MXN,1.00\n2026-12-02,B,2.00,USD,2.00',
  'Date,Payee,Billed Amount,Currency\n2026-12-01,A,1.00,MXN\n2026-12-02,B,2.00,USD',
  'Date,Payee,Foreign Amount,Currency,Amount\n2026-12-01,A,19.00,MXN,1.00\n2026-12-02,B,,,2.00',
])('%j has two charges', (text) => {
  expect(read(text)).toEqual(['2026-12-01 100 A', '2026-12-02 200 B']);
});

test('a fee with no day of posting is not pending', () => {
  const text =
    'Trans Date,Post Date,Payee,Amount\n2026-12-01,2026-12-02,A,1.00\n2026-12-02,,LATE FEE,2.00';
  expect(read(text)).toHaveLength(2);
});

test('a business that is named like a sum is a charge', () => {
  expect(read(plain(...TWO, '2026-12-03,TOTAL,41.00', '2026-12-04,NEW BALANCE,9.00'))).toHaveLength(
    4,
  );
});

test('a full card number is cut to its last four wherever it stands', () => {
  const number = '4111 1111 1111 1111';
  const text = `Date,Description,Amount,Card Number,Cardholder\n2026-12-01,PAID ${number},1.00,${number},ANN ${number}`;
  expect(parse(text).lines[0]).toMatchObject({
    description: 'PAID ****1111',
    last4: '1111',
    cardName: 'ANN ****1111',
  });
  for (let length = 10; length < 80; length += 4) {
    const cell = `${'x'.repeat(length)} ${number}`;
    for (const file of [cell, plain(`${cell},A,1.00`), plain(`2026-12-01,A,${cell}`)]) {
      expect(() => parse(file)).toThrow(/^(?!.*4111)/);
    }
  }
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
  ['45001,Ferguson,100\n45002,Grainger,200', 'Give them the headings'],
  [plain(...TWO, '"2026-12-03,C,3.00",,'), 'line 4 has a whole charge in one cell'],
  ['Date,Payee,Amount,Status\n2026-12-01,A,1.00,Reversed', 'line 2 is marked as reversed'],
  ['%PDF-1.7\n1 0 obj', 'it is a PDF'],
  [plain(...TWO, '2026-12-03,C,100.00 MXN'), 'line 4 is in another currency than line 2'],
  ['Date,Payee,Amount,Currency\n2026-12-01,A,1.00,MXN\n2026-12-01,B,1.00,USD', 'another currency'],
  [plain(), 'no lines below its headings'],
  [plain('2026-12-01,PAYMENT THANK YOU,-1.00', '2026-12-01,A,0'), 'no posted charges'],
])('%j is refused', (text, message) => {
  expect(() => parse(text)).toThrow(message);
});
