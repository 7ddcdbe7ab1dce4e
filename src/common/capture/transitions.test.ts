import {
  fail,
  markSent,
  newDraft,
  putBack,
  queue,
  reopen,
  retry,
  startSending,
} from './transitions';

const draft = newDraft(
  { id: 'a', clientRequestId: 'r' },
  'job_photo',
  { serverId: 's', userId: 'u' },
  0,
);
const routing = { serverTypeId: 't', routeQueueId: 'q', setupVersion: '1' };
const moves = {
  queue: (capture) => queue(capture, {}, routing),
  startSending,
  putBack,
  fail: (capture) => fail(capture, { message: 'lost', needsUser: false }, 0),
  retry,
  reopen,
  markSent: (capture) => markSent(capture, { serverDocId: 'd' }, 0),
};

test.each([
  ['draft', { queue: 'queued', reopen: 'draft', markSent: 'sent' }],
  ['queued', { startSending: 'sending', markSent: 'sent' }],
  ['sending', { putBack: 'queued', fail: 'failed', markSent: 'sent' }],
  ['failed', { retry: 'queued', reopen: 'draft', markSent: 'sent' }],
  ['sent', {}],
])('the ways out of %s keep the request id', (state, expected) => {
  const results = Object.entries(moves).flatMap(([name, move]) => {
    const after = move({ ...draft, state });
    return after ? [[name, after]] : [];
  });
  expect(Object.fromEntries(results.map(([name, after]) => [name, after.state]))).toEqual(expected);
  expect(results.filter(([, after]) => after.clientRequestId !== 'r')).toEqual([]);
});
