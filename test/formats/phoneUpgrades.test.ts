// The states and marks that the samples happen not to hold, as releases 1.0 and 1.1 wrote them.
import { captureSchema } from '../../src/common/model/capture';
import { CAPTURE_UPGRADES } from '../../src/common/storage/captureUpgrades';
import { decode } from '../../src/common/storage/format';

const AT = '2027-01-05T10:00:00.000Z';
const routing = { serverTypeId: 't', routeQueueId: 'q', setupVersion: '1' };
const sizes = { id: 'p', widthPx: 90, heightPx: 120, bytes: 340 };
const oldPage = { ...sizes, localUri: 'p.jpg', thumbnailUri: 'p.thumb.jpg' };
const page = { ...sizes, fileName: 'p.jpg', thumbnailName: 'p.thumb.jpg' };
const values = (jobNumber) => ({ fieldValues: { jobNumber }, suggestedKeys: [], touchedKeys: [] });
const ids = { id: 'a', clientRequestId: 'r', serverId: 's', userId: 'u', kind: 'job_photo' };
const shared = { ...ids, ...values('1'), createdAt: AT, updatedAt: AT, routing, attemptCount: 2 };

function open(format, fields) {
  const value = { ...shared, automaticRetries: 1, pages: [oldPage], ...fields };
  return decode(captureSchema, JSON.stringify({ format, value }), CAPTURE_UPGRADES);
}

const sent = { state: 'sent', serverDocId: 'd', sentAt: AT };
const arrived = { ...sent, receivedAt: AT };
const failed = { state: 'failed', automaticRetries: 1, needsUser: false, retryAt: AT };
const resent = { state: 'queued', automaticRetries: 0, serverDocId: 'd', uploadBegun: true };
const deleted = { state: 'deleted', pages: [], deletedPageIds: ['p'] };
const unsentVersion = { ...values('2'), pages: [oldPage] };
const lateEdits = { ...values('2'), pages: [page] };
const basis = { fieldValues: { jobNumber: '1' }, pageFiles: ['p.jpg'] };
const KIND_OFF =
  'This kind of document is turned off for your account. Ask your administrator, then retry.';

test.each([
  [1, { state: 'draft', doubt: 'edited' }, { state: 'draft', mayHaveArrived: 'earlierVersion' }],
  [
    1,
    { state: 'sending', doubt: 'unanswered' },
    { state: 'sending', automaticRetries: 1, mayHaveArrived: 'thisVersion' },
  ],
  [
    1,
    { ...failed, lastError: 'Busy.' },
    { ...failed, lastError: { code: 'storedText', text: 'Busy.' } },
  ],
  [1, { ...failed, lastError: KIND_OFF }, { ...failed, lastError: { code: 'kindDisabled' } }],
  [1, { ...sent, contentDiffers: false }, sent],
  [1, { ...sent, contentDiffers: true }, { ...sent, lateEdits: { ...lateEdits, ...values('1') } }],
  [2, { state: 'draft', routing: undefined }, { state: 'draft', routing: undefined }],
  [
    2,
    { ...failed, lastError: { code: 'gateway', status: 502 } },
    { ...failed, lastError: { code: 'gateway', status: 502 } },
  ],
  [2, { ...arrived, unsentVersion }, { ...arrived, lateEdits: { ...lateEdits, basis } }],
  [2, { ...sent, unsentVersion }, { ...sent, lateEdits }],
  [2, { ...resent, receivedAt: AT, unsentVersion }, { ...resent, lateEdits }],
  [
    2,
    { ...arrived, lost: true, deletedTooLate: true },
    { ...arrived, lost: 'unseen', deletedTooLate: true },
  ],
  [2, { ...deleted, doubt: 'unanswered' }, deleted],
])('a capture of format %i opens with its state’s fields (%#)', (format, stored, opened) => {
  expect(open(format, stored)).toEqual({ ...shared, pages: [page], ...opened });
});

const pending = { result: 'pending', failedReadings: 0 };
const clear = { cardCheck: { result: 'clear' } };
const corners = [
  [0, 0],
  [0.5, 0],
  [0.5, 0.25],
  [0, 0.25],
];
const photo = { widthPx: 4, heightPx: 3, corners, asTaken: true, turns: 3 };
const unchanged = {
  uploadedRef: 'ref',
  damaged: true,
  unfinished: true,
  fingerprint: 'f0',
  part: { of: 'x', index: 1 },
};
const pdf = { name: 'Locked.pdf' };

test.each([
  [1, 'cc_receipt', {}, clear],
  [1, 'ap_invoice', {}, { cardCheck: pending }],
  [1, 'cc_receipt', { cardCheck: 'pending' }, { cardCheck: pending, awaitsSuggestions: true }],
  [1, 'cc_receipt', { cardCheck: 'found' }, { cardCheck: { result: 'found', boxes: [] } }],
  [2, 'ap_receiver', { failedReadings: 2 }, { cardCheck: { ...pending, failedReadings: 2 } }],
  [2, 'cc_receipt', { cardCheck: 'pending', awaitsSuggestions: false }, { cardCheck: pending }],
  [
    2,
    'ap_invoice',
    { cardCheck: 'clear', awaitsSuggestions: true },
    { ...clear, awaitsSuggestions: true },
  ],
  [
    2,
    'cc_receipt',
    { cardCheck: 'vouched', cardBoxes: [[0, 0, 0.5, 0.25]] },
    { cardCheck: { result: 'vouched', boxes: [corners] } },
  ],
  [
    2,
    'ap_invoice',
    { cardCheck: 'found', pdf },
    { cardCheck: { result: 'found', boxes: [] }, pdf },
  ],
  [
    2,
    'job_photo',
    { unreadable: 'dark', keptAnyway: true },
    { unreadable: { flaw: 'dark', keptAnyway: true } },
  ],
  [2, 'job_photo', { keptAnyway: true }, {}],
  [
    2,
    'cc_receipt',
    { original: { ...photo, localUri: 'o.jpg' } },
    { ...clear, original: { ...photo, fileName: 'o.jpg' } },
  ],
  [2, 'cc_receipt', unchanged, { ...clear, ...unchanged }],
])('a page of format %i on a %s keeps its marks: %j', (format, kind, stored, opened) => {
  const { pages } = open(format, { state: 'draft', kind, pages: [{ ...oldPage, ...stored }] });
  expect(pages).toEqual([{ ...page, ...opened }]);
});
