import { findDuplicate } from './duplicates';

const fill = { merchant: 'Harbor Hardware', date: '2027-01-05', total: '42.50' };
const receipt = { id: 'r', kind: 'cc_receipt', serverDocId: 'DOC-1', fieldValues: fill };
const invoice = {
  id: 'i',
  kind: 'ap_invoice',
  fieldValues: { vendor: 'Valley Steel', invoiceNumber: 'A-17', amount: '9.00' },
};
const blank = { id: 'b', kind: 'cc_receipt', fieldValues: {} };
const own = [blank, receipt, invoice];
const draft = { id: 'new', kind: 'cc_receipt' };

test('a receipt repeats another however its name and amount are typed', () => {
  expect(findDuplicate(own, draft, { ...fill, merchant: 'HARBORHARDWARE ', total: '$42,5' })).toBe(
    receipt,
  );
});

test.each([{ merchant: 'Harbor Fuel' }, { date: '2027-01-04' }, { total: '425.0' }])(
  'but not with %j',
  (change) => {
    expect(findDuplicate(own, draft, { ...fill, ...change })).toBeUndefined();
  },
);

test('an invoice repeats another by vendor and number, whatever the amount', () => {
  const typed = { vendor: 'valley steel', invoiceNumber: 'a17', amount: '1.00' };
  const newInvoice = { id: 'new', kind: 'ap_invoice' };
  expect(findDuplicate(own, newInvoice, typed)).toBe(invoice);
  expect(findDuplicate(own, newInvoice, { ...typed, vendor: 'Other' })).toBeUndefined();
});

test('a document repeats neither itself, nor what it corrects, nor another blank one', () => {
  expect(findDuplicate(own, receipt, fill)).toBeUndefined();
  expect(findDuplicate(own, { ...draft, corrects: 'DOC-1' }, fill)).toBeUndefined();
  expect(findDuplicate(own, draft, {})).toBeUndefined();
});
