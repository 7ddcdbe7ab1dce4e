import { summarize } from './summary';

const of = (kind, fieldValues, pages = [{}]) => summarize({ kind, fieldValues, pages });

test('a document is known by its key field, amount and reference', () => {
  const values = { vendor: 'Valley Steel', invoiceNumber: 'A-17', amount: '1234567.50' };
  expect(of('ap_invoice', values, [{}, {}])).toEqual({
    title: 'Valley Steel',
    amount: '1,234,567.50',
    facts: 'Invoice · No. A-17 · 2\u00a0pages',
  });
});

test('a half-filled draft shows what it has', () => {
  expect(of('cc_receipt', { merchant: ' ', jobNumber: '2401', total: '1,234' })).toEqual({
    title: 'Job 2401',
    facts: 'Receipt',
  });
  expect(of('job_photo', {}).title).toBe('No details yet');
});

test('a kind whose fields were replaced shows its first value', () => {
  expect(of('ap_receiver', { carrier: 'North Freight' }).title).toBe('North Freight');
});

test('a refund, a list label, a date and a note tell documents apart', () => {
  const listEntries = { jobNumber: { value: '2401', label: 'Riverside' } };
  const fieldValues = { merchant: 'Depot', jobNumber: '2401', total: '5', date: '2027-01-04' };
  const common = { pages: [], listEntries };
  expect(summarize({ ...common, kind: 'cc_receipt', fieldValues, refund: true })).toEqual({
    title: 'Depot',
    amount: '−5.00',
    facts: 'Refund · Receipt · Riverside (Job 2401) · Jan\u00a04',
  });
  const changed = { jobNumber: '2402', note: 'East wall' };
  expect(summarize({ ...common, kind: 'job_photo', fieldValues: changed })).toEqual({
    title: 'Job 2402',
    facts: 'Job photo · East wall',
  });
});
