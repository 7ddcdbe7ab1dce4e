import { randomUUID } from 'node:crypto';
import { invoice, testJpeg } from '../testing';
import { serverForEachTest } from '../../test/server/serverForEachTest';

const t = serverForEachTest();
const FIELDS = ['documentTypes', 'ap_invoice', 'fields'];
const post = async (body, phone = t.phone) => (await phone.call('POST', '/documents', body)).json;
const ready = async (changes = {}) => invoice([await t.phone.upload(testJpeg('x'))], changes);
const withValues = (submission, values) => ({
  ...submission,
  fieldValues: { ...submission.fieldValues, ...values },
});
const currentVersion = async () => (await t.phone.call('GET', '/profile')).json.setupVersion;

describe('a repeated request', () => {
  test('makes one document, sent at once or after a restart', async () => {
    const submission = await ready();
    const replies = await Promise.all(Array.from({ length: 20 }, () => post(submission)));
    t.phone.close();
    await t.server.restart();
    replies.push(
      await post({ ...submission, clientRequestId: submission.clientRequestId.toUpperCase() }),
    );
    const [{ index }, ...others] = await t.server.delivered();
    expect(others).toEqual([]);
    const { serverDocId, receivedAt } = index;
    const { fieldValues, uploadedRefs } = submission;
    const receipt = { serverDocId, receivedAt, fieldValues, uploadedRefs, pageCount: 1 };
    expect(replies).toEqual(Array(21).fill(receipt));
  });

  test('is answered before every check but the token', async () => {
    const submission = await ready();
    const receipt = await post(submission);
    t.server.unlicense('driver1');
    t.server.setKinds('driver1', []);
    expect(await post(submission)).toEqual(receipt);
    for (const change of [
      { uploadedRefs: ['gone'] },
      { uploadedRefs: [] },
      { fieldValues: {} },
      { serverTypeId: 'x' },
    ]) {
      expect(await post({ ...submission, ...change })).toEqual({
        ...receipt,
        contentDiffers: true,
      });
    }
    const lookup = await t.phone.call('GET', `/documents/by-request/${submission.clientRequestId}`);
    expect(lookup.json).toEqual(receipt);
    t.server.endSessions();
    expect((await post(submission)).reason).toBe('session_expired');
  });

  test('differs by its values and its page order, and by nothing else', async () => {
    const refs = await Promise.all(['a', 'b'].map((mark) => t.phone.upload(testJpeg(mark))));
    const submission = invoice(refs);
    const receipt = await post(submission);
    const same = {
      ...submission,
      fieldValues: {
        poNumber: '',
        ...Object.fromEntries(Object.entries(submission.fieldValues).reverse()),
      },
      routeQueueId: 'moved',
      setupVersion: 'newer',
      suggestedKeys: ['amount'],
    };
    expect(await post(same)).toEqual(receipt);
    expect((await post(withValues(submission, { amount: '1.00' }))).contentDiffers).toBe(true);
    expect((await post({ ...submission, uploadedRefs: [refs[1], refs[0]] })).contentDiffers).toBe(
      true,
    );
    expect((await t.server.documents()).map(({ fieldValues }) => fieldValues)).toEqual([
      submission.fieldValues,
    ]);
  });
});

test("nobody can use or find another's pages or documents", async () => {
  const pageId = randomUUID();
  const submission = invoice([await t.phone.upload(testJpeg('mine'), pageId)]);
  const { serverDocId } = await post(submission);
  const other = await t.phoneOf('driver2');

  expect((await post(submission, other)).reason).toBe('unknown_refs');
  expect(
    (await other.call('GET', `/documents/by-request/${submission.clientRequestId}`)).status,
  ).toBe(404);
  const own = { ...submission, uploadedRefs: [await other.upload(testJpeg('theirs'), pageId)] };
  expect(await post({ ...own, corrects: serverDocId }, other)).toEqual(
    await post({ ...own, corrects: 'none' }, other),
  );
  expect(await other.create(own)).not.toBe(serverDocId);
  expect((await t.server.documents()).map(({ pages }) => pages)).toEqual([
    [testJpeg('mine')],
    [testJpeg('theirs')],
  ]);
});

test('a correction names the document that it corrects', async () => {
  const first = await t.phone.create(await ready());
  await t.phone.create(await ready({ corrects: first }));
  expect((await t.server.documents()).map(({ corrects }) => corrects)).toEqual([null, first]);
});

test('the field rules hold, except for the date window', async () => {
  const submission = await ready();
  const bad = withValues(submission, { vendor: ' ', amount: '-1', date: '2027-02-30', extra: 'x' });
  expect(await post(bad)).toMatchObject({ status: 422, reason: 'invalid_fields' });
  expect(Object.keys((await post(bad)).fields)).toEqual(['vendor', 'date', 'amount', 'extra']);
  expect(await post(bad)).toMatchObject({
    fields: { vendor: 'Vendor is required', extra: 'There is no such field' },
    fieldErrors: { vendor: { code: 'required', label: 'Vendor' }, extra: { code: 'unknownField' } },
  });

  await t.phone.create(withValues(submission, { date: '2019-01-01', amount: '7,5' }));
  expect((await t.server.documents())[0].fieldValues).toMatchObject({
    date: '2019-01-01',
    amount: '7.50',
  });
  expect(t.server.logged.join()).not.toMatch(/Depot|7\.50"/);
});

test('the license, the kind, the type, the queue and the limits are enforced', async () => {
  const submission = await ready();
  const [ref] = submission.uploadedRefs;
  expect((await post({ ...submission, routeQueueId: 'receipts' })).fields).toHaveProperty(
    'routeQueueId',
  );
  expect((await post({ ...submission, serverTypeId: 'other' })).fields).toHaveProperty(
    'serverTypeId',
  );
  for (const [uploadedRefs, detail] of [
    [[], /^uploadedRefs: A document needs a page/],
    [Array(21).fill(ref), /^uploadedRefs: Too/],
  ]) {
    expect(await post({ ...submission, uploadedRefs })).toMatchObject({
      reason: 'bad_request',
      detail: expect.stringMatching(detail),
    });
  }
  for (const body of ['{', 'null', '{"__proto__":{}}', undefined]) {
    expect((await post(body)).reason).toBe('bad_request');
  }
  expect((await post(withValues(submission, { vendor: 'x'.repeat(600_000) }))).reason).toBe(
    'too_large',
  );
  t.server.setKinds('driver1', ['job_photo']);
  expect((await post(submission)).reason).toBe('kind_disabled');
  t.server.unlicense('driver1');
  expect((await post(submission)).reason).toBe('unlicensed');
  expect(await t.server.documents()).toEqual([]);
});

test('a capture under an older setup is taken with its values, into the current queue', async () => {
  const submission = await ready({ setupVersion: await currentVersion() });
  await t.server.configure((yaml) => {
    yaml.deleteIn([...FIELDS, 1]);
    yaml.addIn(FIELDS, { key: 'costCode', label: 'Cost code', required: true });
    yaml.setIn(['documentTypes', 'ap_invoice', 'queue'], 'receipts');
    yaml.setIn(['documentTypes', 'ap_invoice', 'id'], 'renamed');
  });
  t.phone.close();
  await t.server.restart();

  expect((await post(withValues(submission, { amount: 'lots' }))).fields).toHaveProperty('amount');
  await t.phone.create(submission);
  expect((await t.server.delivered())[0].index).toMatchObject({
    serverTypeId: 'renamed',
    routeQueueId: 'receipts',
    fieldValues: submission.fieldValues,
  });

  for (const setupVersion of [await currentVersion(), 'never served', undefined]) {
    const today = await ready({ setupVersion, serverTypeId: 'renamed', routeQueueId: 'receipts' });
    expect(Object.keys((await post(today)).fields)).toEqual(['costCode', 'invoiceNumber']);
  }
});

test('the reply has the values as the office has them, with no control character or half pair', async () => {
  const first = await t.phone.create(await ready());
  const submission = await ready({ corrects: first, uncheckedPages: [1, 1, 2] });
  const vendor = '\u0000Caf\u00e9 \ud83d\ude9a\u001b[2J\u009b\ud83d';
  const receipt = await post(withValues(submission, { vendor, amount: '7,5' }));

  expect(receipt).toMatchObject({
    corrects: first,
    fieldValues: { vendor: 'Caf\u00e9 \ud83d\ude9a [2J \ufffd', amount: '7.50' },
  });
  const [, stored] = await t.server.documents();
  expect(stored).toMatchObject({ fieldValues: receipt.fieldValues, uncheckedPages: [1] });
  expect(await post(withValues(submission, { vendor, amount: '7,5' }))).toEqual(receipt);
});

describe('a cancelled request', () => {
  const cancel = async ({ clientRequestId }, body = {}, phone = t.phone) =>
    (await phone.call('POST', `/documents/by-request/${clientRequestId}/cancel`, body)).json;

  test('makes no document later, also after a restart, and loses its pages', async () => {
    const [whole, partial] = [randomUUID(), randomUUID()];
    const submission = invoice([await t.phone.upload(testJpeg('x'), whole)]);
    await t.phone.begin(partial, testJpeg('x').subarray(0, 50), 1000);
    t.server.unlicense('driver1');
    expect(await cancel(submission, { pageIds: [whole, partial] })).toEqual({
      clientRequestId: submission.clientRequestId,
    });
    expect(await cancel(submission)).toEqual({ clientRequestId: submission.clientRequestId });
    expect((await t.phone.getProgress(whole)).status).toBe(404);
    expect((await t.phone.getProgress(partial)).status).toBe(404);

    t.server.license('driver1');
    t.phone.close();
    await t.server.restart();
    const clientRequestId = submission.clientRequestId.toUpperCase();
    expect((await post(await ready({ clientRequestId }))).reason).toBe('request_cancelled');
    const status = await t.phone.call('POST', '/documents/status', {
      clientRequestIds: [clientRequestId],
    });
    expect(status.json.documents).toEqual([{ clientRequestId, state: 'cancelled' }]);
    expect(await t.server.documents()).toEqual([]);
  });

  test('that had arrived is reported and left whole, and nobody else can cancel it', async () => {
    const pageId = randomUUID();
    const submission = invoice([await t.phone.upload(testJpeg('x'), pageId)]);
    await cancel(submission, { pageIds: [pageId] }, await t.phoneOf('driver2'));
    const document = await post(submission);
    expect(await cancel(submission, { pageIds: [pageId] })).toEqual({
      clientRequestId: submission.clientRequestId,
      document,
    });
    expect((await t.server.documents())[0].pages).toEqual([testJpeg('x')]);
  });

  test('and a create that races it agree on the outcome', async () => {
    const submissions = await Promise.all(Array.from({ length: 10 }, () => ready()));
    const outcomes = await Promise.all(
      submissions.map((one) => Promise.all([post(one), cancel(one)])),
    );
    for (const [created, cancelled] of outcomes) {
      expect(cancelled.document?.serverDocId).toBe(created.serverDocId);
    }
    const made = outcomes.filter(([created]) => created.reason !== 'request_cancelled');
    expect(await t.server.documents()).toHaveLength(made.length);
  });
});
