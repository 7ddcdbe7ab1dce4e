import {
  fail,
  markDeleted,
  markSent,
  newDraft,
  putBack,
  queue,
  reopen,
  retry,
  sendAgain,
  startSending,
} from './transitions';

const draft = newDraft(
  { id: 'a', clientRequestId: 'r' },
  'job_photo',
  { serverId: 's', userId: 'u' },
  0,
);
const routing = { serverTypeId: 't', routeQueueId: 'q', setupVersion: '1' };
const office = {
  serverDocId: 'd',
  receivedAt: '2027-01-05T10:00:00Z',
  fieldValues: {},
  uploadedRefs: [],
};
const moves = {
  queue: (capture) => queue(capture, {}, routing),
  startSending,
  putBack,
  fail: (capture) => fail(capture, { problem: { code: 'unreachable' }, needsUser: false }, 0),
  retry,
  reopen,
  markSent: (capture) => markSent(capture, office, 0),
  markDeleted,
  sendAgain,
};

test.each([
  ['draft', { queue: 'queued', reopen: 'draft', markSent: 'sent', markDeleted: 'deleted' }],
  ['queued', { startSending: 'sending', markSent: 'sent', markDeleted: 'deleted' }],
  ['sending', { putBack: 'queued', fail: 'failed', markSent: 'sent', markDeleted: 'deleted' }],
  ['failed', { retry: 'queued', reopen: 'draft', markSent: 'sent', markDeleted: 'deleted' }],
  ['sent', { sendAgain: 'queued' }],
  ['deleted', { markSent: 'sent' }],
])('the ways out of %s keep the request id', (state, expected) => {
  const results = Object.entries(moves).flatMap(([name, move]) => {
    const after = move({ ...draft, state, pages: [{ id: 'p' }] });
    return after ? [[name, after]] : [];
  });
  expect(Object.fromEntries(results.map(([name, after]) => [name, after.state]))).toEqual(expected);
  expect(results.filter(([, after]) => after.clientRequestId !== 'r')).toEqual([]);
});
