import { toDay } from '../utils/days';
import { countCaptures, history, outboxGroups } from './captures';

const NOW = new Date(2027, 0, 31, 12).getTime();
const OWNER = { serverId: 'office', userId: 'driver1' };
const daysAgo = (days) => new Date(NOW - days * 86_400_000).toISOString();
const item = (id, state, more = {}) => ({ id, state, ...OWNER, createdAt: daysAgo(1), ...more });
const sent = (id, days, more = {}) => item(id, 'sent', { sentAt: daysAgo(days), ...more });
const idsOf = (items) => items.map(({ id }) => id);

const ITEMS = [
  sent('today', 0),
  sent('old', 29),
  sent('expired', 31),
  sent('differs', 3, { lateEdits: {} }),
  item('draft', 'draft'),
  item('second', 'queued'),
  item('first', 'queued', { createdAt: daysAgo(2) }),
  item('failed', 'failed'),
];

test('the outbox groups by state, oldest first, and ends with what was sent today', () => {
  expect(outboxGroups(ITEMS, toDay(NOW)).map(({ name, items }) => [name, idsOf(items)])).toEqual([
    ['differing', ['differs']],
    ['failed', ['failed']],
    ['queued', ['first', 'second']],
    ['draft', ['draft']],
    ['sent', ['today']],
  ]);
});

test('the badges count drafts, but neither sent items nor another user’s', () => {
  const all = [...ITEMS, item('theirs', 'failed', { userId: 'driver2' }), item('gone', 'deleted')];
  expect(countCaptures(all, OWNER)).toMatchObject({ unsent: 4, failed: 1, othersUnsent: 1 });
});

test('what arrived yesterday is not among today’s, though the phone heard only today', () => {
  const items = [
    sent('late', 0, { receivedAt: daysAgo(1) }),
    sent('slowClock', 0, { receivedAt: daysAgo(-1) }),
  ];
  expect(idsOf(outboxGroups(items, toDay(NOW))[0].items)).toEqual(['slowClock']);
});

test('history holds 30 days, latest first', () => {
  expect(idsOf(history(ITEMS, NOW))).toEqual(['today', 'differs', 'old']);
});
