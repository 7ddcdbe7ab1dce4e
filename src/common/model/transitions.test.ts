import { captureSchema } from './capture';
import {
  applyServerStatus,
  beginCreate,
  fail,
  markDeleted,
  markLossSeen,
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
    const after = move({ ...draft, routing, state, pages: [{ id: 'p' }] });
    return after ? [[name, after]] : [];
  });
  expect(Object.fromEntries(results.map(([name, after]) => [name, after.state]))).toEqual(expected);
  expect(results.filter(([, after]) => after.clientRequestId !== 'r')).toEqual([]);
});

test('whatever path leads to a state, a capture has that state’s fields and no others', () => {
  const changes = [
    ...Object.values(moves),
    beginCreate,
    markLossSeen,
    (it) => markSent(it, { ...office, fieldValues: { a: '1' }, contentDiffers: true }, 0),
    (it) => markSent(it, { ...office, uploadedRefs: ['ref'] }, 0),
    (it) => it.state === 'sent' && applyServerStatus(it, { state: 'unknown' }),
  ];
  const sizes = { widthPx: 1, heightPx: 1, bytes: 1 };
  const pages = [{ id: 'p', fileName: 'p', thumbnailName: 't', uploadedRef: 'ref', ...sizes }];
  const correctionBasis = { fieldValues: {}, pageFiles: [] };
  const reached = new Set([JSON.stringify({ ...draft, pages, correctionBasis })]);
  for (const text of reached) {
    const capture = JSON.parse(text);
    if (capture.attemptCount > 1) continue;
    for (const after of changes.map((change) => change(capture)).filter(Boolean)) {
      expect(captureSchema.parse(after)).toEqual(after);
      reached.add(JSON.stringify(captureSchema.parse(after)));
    }
  }
  expect(new Set([...reached].map((text) => JSON.parse(text).state)).size).toBe(6);
});
