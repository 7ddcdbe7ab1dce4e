import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:https';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_PAGE_BYTES } from '../../src/common/model/limits';
import { serverForEachTest } from '../../test/server/serverForEachTest';
import { PARTIAL_FOLDER } from '../store/pageFiles';
import { invoice, testJpeg } from '../testing';
import { beginHeaders } from '../testing/client';
import { MAX_PARTIAL_PAGES, PARTIAL_PAGE_MS } from './uploads';

const t = serverForEachTest();
const PAGE = testJpeg('resumed', 700_000);
const offsetOf = async (id) => Number((await t.phone.getProgress(id)).headers['upload-offset']);
const partialFiles = () => readdir(path.join(t.server.data.pages, PARTIAL_FOLDER)).catch(() => []);

/** Begins the page, and leaves the request open once the server reports `bytes` of it. */
async function stallAfter(id, bytes) {
  const outgoing = request(`${t.server.url}/api/v1/uploads`, {
    method: 'POST',
    ca: t.server.ca,
    headers: {
      ...beginHeaders(id, PAGE.length),
      authorization: `Bearer ${t.phone.token}`,
      'content-length': PAGE.length,
    },
  });
  outgoing.write(PAGE.subarray(0, bytes));
  while ((await offsetOf(id)) !== bytes) await sleep(5);
  return outgoing;
}

async function expectDeliveredWhole({ headers }) {
  await t.phone.create(invoice([headers['uploaded-ref']]));
  expect((await t.server.delivered())[0].pages[0].equals(PAGE)).toBe(true);
  expect(await partialFiles()).toEqual([]);
}

test('a whole page takes one request, and gets the ref that PUT gives', async () => {
  const id = randomUUID();
  const reply = await t.phone.begin(id, PAGE);
  const progress = {
    'tus-resumable': '1.0.0',
    'upload-offset': String(PAGE.length),
    'uploaded-ref': await t.phone.upload(PAGE, id),
  };
  expect(reply).toMatchObject({ status: 201, headers: { ...progress, location: `uploads/${id}` } });
  expect((await t.phone.getProgress(id)).headers).toMatchObject(progress);
  await expectDeliveredWhole(reply);
});

test('the bytes of a cut request count, and the page goes on from them', async () => {
  const id = randomUUID();
  await once((await stallAfter(id, 300_000)).destroy(), 'error');
  expect(await offsetOf(id)).toBe(300_000);
  expect((await t.phone.append(id, 0, PAGE)).json.reason).toBe('offset_mismatch');
  const middle = await t.phone.append(id, 300_000, PAGE.subarray(300_000, 400_000));
  expect(middle.headers).not.toHaveProperty('uploaded-ref');
  await expectDeliveredWhole(await t.phone.append(id, 400_000, PAGE.subarray(400_000)));
  expect(t.server.logged.filter((line) => line.startsWith('["error"'))).toEqual([]);
});

test('a new request takes over from a stalled one, whose late bytes are refused', async () => {
  const id = randomUUID();
  const stalled = await stallAfter(id, 300_000);
  await t.phone.append(id, 300_000, PAGE.subarray(300_000, 400_000));
  const [late] = await once(stalled.end(PAGE.subarray(300_000)), 'response');
  expect(late.resume().statusCode).toBe(409);
  await expectDeliveredWhole(await t.phone.append(id, 400_000, PAGE.subarray(400_000)));
});

test('a page that is begun again starts from nothing', async () => {
  const id = randomUUID();
  await t.phone.begin(id, testJpeg('other', 9000).subarray(0, 5000), 9000);
  await expectDeliveredWhole(await t.phone.begin(id, PAGE));
});

test('a bad upload is refused with its cause, and leaves nothing', async () => {
  const id = randomUUID();
  const reasonOf = async (reply) => (await reply).json.reason;
  expect(await reasonOf(t.phone.begin(id, PAGE, MAX_PAGE_BYTES + 1))).toBe('too_large');
  expect(await reasonOf(t.phone.begin(id, PAGE, 500_000))).toBe('bad_request');
  expect(await reasonOf(t.phone.begin(id, PAGE.subarray(0, -2)))).toBe('not_jpeg');
  expect(await reasonOf(t.phone.begin(id, Buffer.alloc(0)))).toBe('not_jpeg');
  expect(await reasonOf(t.phone.begin('../config.yaml', PAGE))).toBe('bad_request');
  expect(await reasonOf(t.phone.append(id, 0, PAGE))).toBe('not_found');
  expect(await reasonOf(t.phone.call('POST', '/uploads', PAGE))).toBe('unsupported_version');
  expect(await t.stranger().begin(id, PAGE)).toMatchObject({
    json: { reason: 'session_expired' },
    headers: { 'tus-resumable': '1.0.0' },
  });
  expect(await partialFiles()).toEqual([]);
});

test("partial pages are one user's, are limited, expire, and end with a restart", async () => {
  const ids = Array.from({ length: MAX_PARTIAL_PAGES + 1 }, () => randomUUID());
  const beginSome = (id) => t.phone.begin(id, PAGE.subarray(0, 100), PAGE.length);
  for (const id of ids) await beginSome(id);
  expect(await partialFiles()).toHaveLength(MAX_PARTIAL_PAGES);
  expect((await t.phone.getProgress(ids[0])).status).toBe(404);
  expect((await (await t.phoneOf('driver2')).getProgress(ids[1])).status).toBe(404);
  expect(await offsetOf(ids[1])).toBe(100);

  await t.server.advanceClock(PARTIAL_PAGE_MS);
  expect(await partialFiles()).toEqual([]);
  await beginSome(ids[0]);
  t.phone.close();
  await t.server.restart();
  expect(await partialFiles()).toEqual([]);
  expect((await t.phone.getProgress(ids[0])).status).toBe(404);
});

test('of many uploads that are cut at once, no more are kept than the limit', async () => {
  const running = await Promise.all(
    Array.from({ length: MAX_PARTIAL_PAGES + 10 }, () => stallAfter(randomUUID(), 300_000)),
  );
  while ((await partialFiles()).length < running.length) await sleep(5);
  await Promise.all(running.map((outgoing) => once(outgoing.destroy(), 'error')));
  const isOver = async () => (await partialFiles()).length > MAX_PARTIAL_PAGES;
  for (let tries = 0; tries < 300 && (await isOver()); tries++) await sleep(10);
  expect(await partialFiles()).toHaveLength(MAX_PARTIAL_PAGES);
});

test('HEAD gives the Upload-Metadata back as it came, also once the page is whole', async () => {
  const id = randomUUID();
  const metadata = { 'upload-metadata': `filename ${btoa('a.jpg')},pageId ${btoa(id)},secret` };
  const headers = { ...beginHeaders(id, PAGE.length), ...metadata };
  await t.phone.call('POST', '/uploads', PAGE.subarray(0, 100), headers);
  expect((await t.phone.getProgress(id)).headers).toMatchObject(metadata);
  const whole = await t.phone.append(id, 100, PAGE.subarray(100));
  expect((await t.phone.getProgress(id)).headers).toMatchObject(metadata);
  await expectDeliveredWhole(whole);
  expect((await t.phone.getProgress(id)).headers['upload-metadata']).toBe(`pageId ${btoa(id)}`);
});

test('a PATCH of another type gets 415, and adds nothing', async () => {
  const id = randomUUID();
  await t.phone.begin(id, PAGE.subarray(0, 100), PAGE.length);
  const headers = { 'tus-resumable': '1.0.0', 'upload-offset': 100 };
  for (const body of [PAGE.subarray(100), undefined]) {
    const { json } = await t.phone.call('PATCH', `/uploads/${id}`, body, headers);
    expect(json).toMatchObject({ status: 415, reason: 'unsupported_type' });
  }
  expect(await offsetOf(id)).toBe(100);
});

test('X-HTTP-Method-Override takes the place of the method, for uploads only', async () => {
  const id = randomUUID();
  const post = (method, body, url = `/uploads/${id}`) =>
    t.phone.call('POST', url, body, {
      ...beginHeaders(id, PAGE.length),
      'upload-offset': 100,
      'x-http-method-override': method,
    });
  expect((await post('HEAD')).status).toBe(404);
  await t.phone.begin(id, PAGE.subarray(0, 100), PAGE.length);
  expect(await post('HEAD')).toMatchObject({ status: 200, headers: { 'upload-offset': '100' } });
  expect((await post('NONSENSE')).status).toBe(404);
  expect((await post('GET', undefined, '/info')).status).toBe(404);
  await expectDeliveredWhole(await post('PATCH', PAGE.subarray(100)));
});
