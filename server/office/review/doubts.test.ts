import type { FieldDef } from '../../../src/common/model/docTypes';
import type { PageText } from '../../../src/common/model/page';
import type { DocumentRecord } from '../../store/record';
import { findDoubts } from './doubts';
import { findPlace, findPrintedTotal, listLines } from './places';

const FIELDS = Object.entries({ date: 'date', total: 'money', tax: 'money' }).map(
  ([key, type]) => ({ key, type, label: key, required: false }) as FieldDef,
);

/** A bar parts a row into a label and what stands at its right. */
const page = (...rows: string[]): PageText => ({
  lines: rows.flatMap((row, at) =>
    row.split('|').map((text, side) => ({ text, box: [side / 2, at / 20, 0.4, 0.04] as const })),
  ) as PageText['lines'],
});

function listDoubts(fieldValues: Record<string, string>, ...pages: PageText[]) {
  const record = { kind: 'cc_receipt', receivedAt: '2027-01-05T12:00:00Z', fieldValues };
  return findDoubts(record as DocumentRecord, FIELDS, pages).map((it) => `${it.key} ${it.code}`);
}

test.each([
  ['83.49', 'TOTAL $83.49'],
  ['83.49', 'TOTAL 83,49 EUR'],
  ['83.49', 'REFUND -83.49'],
  ['1380.00', 'Total 1 380.00'],
  ['1380.00', 'Total $1,380'],
  ['45.00', 'Paid $45 cash'],
  ['45.00', 'Total 45'],
  ['10.05', 'TOTAL $lO.05'],
])('%s is not doubted on a page with "%s"', (total, line) => {
  expect(listDoubts({ total }, page('Depot'), page(line))).toEqual([]);
});

test.each([
  ['88.49', 'TOTAL 83.49'],
  ['83.49', 'TOTAL 183.49'],
  ['45.00', 'TOTAL $45.10'],
  ['45.00', 'TOTAL $145'],
  ['12.00', '12 Quarry Road'],
])('%s is doubted on a page with only "%s"', (total, line) => {
  expect(listDoubts({ total }, page(line))).toEqual(['total notPrinted']);
});

test('a total is not doubted while any page is unread', () => {
  expect(listDoubts({ total: '1.00' })).toEqual([]);
  expect(listDoubts({ total: '1.00' }, page('TOTAL 2.00'), page())).toEqual([]);
});

test('a date far from the arrival, and tax above the total, are doubted', () => {
  expect(listDoubts({ date: '2026-11-10', total: '5.00', tax: '5.00' })).toEqual([]);
  expect(listDoubts({ date: '2026-01-05' })).toEqual(['date longBeforeArrival']);
  expect(listDoubts({ date: '2027-05-01' })).toEqual(['date afterArrival']);
  expect(listDoubts({ total: '5.00', tax: '5.01' })).toEqual(['tax taxAboveTotal']);
});

describe('places', () => {
  const lines = listLines([
    page('THE HOME', 'DEPOT', 'Store 10400', "Dec 12'26 10:42", 'Saw|83.49', 'Fee|4.82', '48.21'),
    page('SUBTOTAL|83.49', 'TAX|4.82', 'TOTAL|83.49', 'CASH|100.00', 'XXXX4821', 'PO 77-204'),
  ]);

  test.each([
    ['total', 'money', '83.49', undefined, [2, 0.1]],
    ['tax', 'money', '4.82', undefined, [2, 0.05]],
    ['date', 'date', '2026-12-12', undefined, [1, 0.15]],
    ['last4', 'last4', '4821', undefined, [2, 0.2]],
    ['poNumber', 'text', '77204', undefined, [2, 0.25]],
    ['merchant', 'text', 'The Home Depot', undefined, [1, 0]],
    ['vendor', 'text', 'V106', 'Depot Inc.', [1, 0.05]],
    ['jobNumber', 'text', '1040', undefined, undefined],
    ['jobNumber', 'text', '7', 'Depot Road Clinic', undefined],
    ['merchant', 'text', '(', undefined, undefined],
    ['total', 'money', '88.49', undefined, undefined],
  ] as const)('%s as %s: %s', (key, type, value, name, expected) => {
    const place = findPlace(
      { key, type, value, name, isBusiness: /merchant|vendor/.test(key) },
      lines,
    );
    expect(place && [place.page, place.box[1]]).toEqual(expected);
  });

  test('the printed total is the one so labelled, not the largest amount', () => {
    expect(findPrintedTotal(lines)).toMatchObject({ page: 2, cents: 8349 });
  });
});
