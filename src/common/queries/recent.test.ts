import { newest, recentValues } from './recent';

const saved = (day, fieldValues, state = 'sent') => ({
  state,
  fieldValues,
  createdAt: `2027-01-0${day}T08:00:00.000Z`,
});
const text = (key) => ({ key, label: key, type: 'text', required: true });

test('recent values come newest first, once each, and never from a draft', () => {
  const own = [
    saved(1, { jobNumber: 'A' }),
    saved(4, { jobNumber: 'A' }, 'queued'),
    saved(5, { jobNumber: 'half typ' }, 'draft'),
    saved(2, { jobNumber: 'B' }, 'failed'),
    saved(3, { vendor: 'Valley Steel' }),
  ];
  expect(recentValues(own, text('jobNumber'))).toEqual(['A', 'B']);
});

test('there are five at most', () => {
  const own = [1, 2, 3, 4, 5, 6].map((day) => saved(day, { vendor: `V${day}` }));
  expect(recentValues(own, text('vendor'))).toEqual(['V6', 'V5', 'V4', 'V3', 'V2']);
});

test('cards and listed fields are offered, but no invoice number', () => {
  const own = [saved(1, { card: '4821', site: 'North', invoiceNumber: '7' })];
  expect(recentValues(own, { ...text('card'), type: 'last4' })).toEqual(['4821']);
  expect(recentValues(own, { ...text('site'), list: 'sites' })).toEqual(['North']);
  expect(recentValues(own, text('invoiceNumber'))).toEqual([]);
});

test('the newest is taken among those that have the instant', () => {
  const own = [{ sentAt: '2027-01-02' }, {}, { sentAt: '2027-01-03' }, { sentAt: '2027-01-01' }];
  expect(newest(own, 'sentAt')).toBe(own[2]);
  expect(newest([{}], 'sentAt')).toBeUndefined();
});
