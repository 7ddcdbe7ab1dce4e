import { describeStatus } from './status';

const TODAY = '2027-01-05';

test.each([
  [null, 'Queued'],
  ['offline', 'Waiting for connection'],
  ['unreachable', 'Waiting for connection'],
  ['wifiOnly', 'Waiting for Wi-Fi'],
  ['signIn', 'Waiting for sign-in'],
])('under the pause %s a queued item reads %j', (pause, label) => {
  expect(describeStatus({ state: 'queued', pages: [] }, pause, TODAY).label).toBe(label);
});

test('a queued item says when it waits to be read', () => {
  const capture = {
    state: 'queued',
    pages: [{ cardCheck: { result: 'pending', failedReadings: 0 } }],
  };
  expect(describeStatus(capture, null, TODAY).label).toBe('Checking for card numbers');
});

test('sending counts pages, and never passes the last', () => {
  const label = (pages) => describeStatus({ state: 'sending', pages }, null, TODAY).label;
  expect(label([{ uploadedRef: 'a' }, {}, {}])).toBe('Sending page 2 of 3');
  expect(label([{ uploadedRef: 'a' }])).toBe('Sending the details');
});

test('a failure says why, and what comes next', () => {
  const detail = (more) =>
    describeStatus(
      { state: 'failed', pages: [], lastError: { code: 'storedText', text: 'Busy.' }, ...more },
      null,
      TODAY,
    ).detail;
  const at = (day) => new Date(2027, 0, day, 0, 5).toISOString();
  expect(detail({ retryAt: at(5) })).toMatch(/^Busy\. Tries again today at \d+.05/);
  expect(detail({ retryAt: at(6) })).not.toMatch(/today|yesterday/);
  expect(detail({})).toMatch(/Tap Retry/);
  expect(detail({ needsUser: true })).toBe('Busy.');
});

test('an item that the office has in an earlier version does not read as plainly sent', () => {
  const status = describeStatus(
    { state: 'sent', serverDocId: 'DOC-1', lateEdits: {} },
    null,
    TODAY,
  );
  expect(status).toMatchObject({ tone: 'waiting', detail: expect.stringContaining('DOC-1') });
});
