import { listBusinesses } from './listBusinesses';

const lists = { vendors: [{ value: 'V-17', label: 'Pellam Hardware' }, { value: 'Acme Lumber' }] };
const receipt = { kind: 'cc_receipt', fields: [{ key: 'merchant' }] };
const invoice = { kind: 'ap_invoice', fields: [{ key: 'vendor', list: 'vendors' }] };

it('gives a field its own list', () => {
  expect(listBusinesses('ap_invoice', [receipt, invoice], lists)).toBe(lists.vendors);
});

it("gives a receipt's free text the vendors' names, not their codes", () => {
  expect(listBusinesses('cc_receipt', [receipt, invoice], lists)).toEqual([
    { value: 'Pellam Hardware' },
    { value: 'Acme Lumber' },
  ]);
});

it('gives nothing where no form has a list', () => {
  expect(listBusinesses('cc_receipt', [receipt], lists)).toBeUndefined();
});
