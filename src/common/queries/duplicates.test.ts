import { computeFiguresChecksum } from '../drafts/fingerprint';
import { findDuplicate } from './duplicates';

const capture = (id, kind, rest = {}) => ({ id, kind, pages: [], fieldValues: {}, ...rest });
const fill = { merchant: 'Harbor Hardware', date: '2027-01-05', total: '42.50' };
const receipt = capture('r', 'cc_receipt', { serverDocId: 'DOC-1', fieldValues: fill });
const invoice = capture('i', 'ap_invoice', {
  fieldValues: { vendor: 'Valley Steel', invoiceNumber: 'A-17', amount: '9.00' },
});
const own = [capture('b', 'cc_receipt'), receipt, invoice];
const draft = capture('new', 'cc_receipt');

test('a receipt repeats another however its name and amount are typed', () => {
  const typed = { ...fill, merchant: 'HARBORHARDWARE ', total: '$42,5' };
  expect(findDuplicate(own, draft, typed)).toEqual({ of: receipt, by: 'values' });
});

test.each([{ merchant: 'Harbor Fuel' }, { date: '2027-01-04' }, { total: '425.0' }])(
  'but not with %j',
  (change) => {
    expect(findDuplicate(own, draft, { ...fill, ...change })).toBeUndefined();
  },
);

test('an invoice repeats another by vendor and number, whatever the amount', () => {
  const typed = { vendor: 'valley steel', invoiceNumber: 'a17', amount: '1.00' };
  const newInvoice = capture('new', 'ap_invoice');
  expect(findDuplicate(own, newInvoice, typed).of).toBe(invoice);
  expect(findDuplicate(own, newInvoice, { ...typed, vendor: 'Other' })).toBeUndefined();
});

test('a document repeats neither itself, its earlier versions, its charge, nor a blank one', () => {
  const second = { ...receipt, id: 's', serverDocId: 'DOC-2', corrects: 'DOC-1' };
  expect(findDuplicate(own, receipt, fill)).toBeUndefined();
  expect(findDuplicate([...own, second], { ...draft, corrects: 'DOC-2' }, fill)).toBeUndefined();
  expect(findDuplicate(own, { ...draft, refund: true }, fill)).toBeUndefined();
  expect(findDuplicate(own, draft, {})).toBeUndefined();
});

test('a document that the office has voided may be sent anew', () => {
  expect(findDuplicate([{ ...receipt, present: { voided: true } }], draft, fill)).toBeUndefined();
});

test('a corrected merchant does not hide that the paper reads the same', () => {
  const readValues = { ...fill, merchant: 'WELCOME' };
  const corrected = { ...receipt, readValues };
  expect(findDuplicate([corrected], { ...draft, readValues }, readValues).by).toBe('reading');
});

test('a picture repeats one whose page is gone, unless a number on it reads differently', () => {
  const readValues = { vendor: 'Depot', poNumber: '7' };
  const sent = capture('t', 'ap_receiver', { fingerprint: 'a5'.repeat(32), readValues });
  const find = (fingerprint, read) =>
    findDuplicate(
      [sent],
      capture('new', 'ap_receiver', { pages: [{ fingerprint }], readValues: read }),
      {},
    );
  const alike = `${'a5'.repeat(31)}a6`;
  expect(find(alike, { vendor: 'Dep0t', poNumber: '7' })).toEqual({ of: sent, by: 'picture' });
  expect(find(sent.fingerprint, undefined).by).toBe('picture');
  expect(find(alike, { ...readValues, poNumber: '8' })).toBeUndefined();
  expect(find(alike, undefined)).toBeUndefined();
  expect(find('a6'.repeat(32), readValues)).toBeUndefined();
});

test('a picture that is less alike counts only beside the same total', () => {
  const by = (kind, readValues) => {
    const earlier = capture('e', kind, { fingerprint: '00'.repeat(32), readValues });
    const pages = [{ fingerprint: '01'.repeat(32) }];
    return findDuplicate([earlier], capture('new', kind, { pages, readValues }), {})?.by;
  };
  expect(by('cc_receipt', { total: '42.50' })).toBe('picture');
  expect(by('ap_receiver', { poNumber: '7' })).toBeUndefined();
});

test('a PDF repeats one of the same name and size', () => {
  const pdf = (id, bytes) =>
    capture(id, 'ap_receiver', { pages: [{ bytes, pdf: { name: 'a.pdf' } }] });
  expect(findDuplicate([pdf('old', 900)], pdf('new', 900), {}).by).toBe('file');
  expect(findDuplicate([pdf('old', 900)], pdf('new', 901), {})).toBeUndefined();
});

describe('papers that look alike', () => {
  const shot = (id, kind, fingerprint, more) =>
    capture(id, kind, { pages: [{ fingerprint }], ...more });
  const compare = (kind, earlier, later) =>
    findDuplicate(
      [shot('e', kind, '00'.repeat(32), earlier)],
      shot('new', kind, `${'00'.repeat(31)}0f`, later),
      {},
    )?.by;

  test('a return slip is not the picture of its purchase', () => {
    const returned = { readValues: { ...fill, refund: 'true' }, refund: true };
    expect(compare('cc_receipt', { readValues: fill }, returned)).toBeUndefined();
  });

  test.each([
    ['fills at one pump', 'cc_receipt', { total: '40.00' }],
    ['loads on one order', 'ap_receiver', { poNumber: '7' }],
  ])('two %s differ by their times and numbers', (_, kind, readValues) => {
    const read = (text) => ({
      readValues,
      figuresChecksum: computeFiguresChecksum({ lines: [{ text }] }),
    });
    expect(compare(kind, read('No 774120 7:42'), read('No774120  7:42'))).toBe('picture');
    expect(compare(kind, read('No 774120 7:42'), read('No 774121 7:42'))).toBeUndefined();
    expect(compare(kind, read('7:42'), read('9:15'))).toBeUndefined();
  });
});
