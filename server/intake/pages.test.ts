import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_PAGE_BYTES } from '../../src/common/model/limits';
import { invoice, testJpeg } from '../testing';
import { serverForEachTest } from '../../test/server/serverForEachTest';
import { DAY_MS } from '../utils/time';

const t = serverForEachTest();
const put = (body, headers?) => t.phone.call('PUT', `/pages/${randomUUID()}`, body, headers);
const storedFiles = async () =>
  (await readdir(t.server.data.pages, { recursive: true })).filter((file) =>
    /\.(jpg|part)$/.test(file),
  );

test('a page keeps its ref and its first bytes: repeated at once, claimed, or expired', async () => {
  const id = randomUUID();
  const first = testJpeg('first');
  const refs = await Promise.all([1, 2, 3].map(() => t.phone.upload(first, id)));
  await t.server.advanceClock(7 * DAY_MS);
  expect(await storedFiles()).toEqual([]);
  refs.push(await t.phone.upload(first, id.toUpperCase()));
  await t.phone.create(invoice([refs[0]]));
  refs.push(await t.phone.upload(testJpeg('second'), id));

  expect(new Set(refs).size).toBe(1);
  expect(await storedFiles()).toHaveLength(1);
  expect((await t.server.documents())[0].pages).toEqual([first]);
});

test('only unclaimed pages expire, and the refusal names them', async () => {
  const claimed = await t.phone.upload(testJpeg('claimed'));
  await t.phone.create(invoice([claimed]));
  const old = await t.phone.upload(testJpeg('old'));
  await t.server.advanceClock(6 * DAY_MS);
  const fresh = await t.phone.upload(testJpeg('fresh'));
  await t.server.advanceClock(DAY_MS);

  const { json } = await t.phone.call('POST', '/documents', invoice([claimed, old, fresh]));
  expect(json).toMatchObject({ status: 422, reason: 'unknown_refs', refs: [old] });
  expect(await storedFiles()).toHaveLength(2);
});

test('5 MB is taken and a byte more is refused, whether or not its length is declared', async () => {
  expect((await put(testJpeg('x', MAX_PAGE_BYTES))).status).toBe(200);
  const over = testJpeg('x', MAX_PAGE_BYTES + 1);
  expect((await put(over)).json.reason).toBe('too_large');
  expect((await put(over, { 'transfer-encoding': 'chunked' })).json.reason).toBe('too_large');
  expect(await storedFiles()).toHaveLength(1);
});

test.each([
  ['an empty body', Buffer.alloc(0)],
  ['a large file of another kind', Buffer.alloc(3_000_000, 'PNG')],
  ['a cut-off JPEG', testJpeg('x').subarray(0, -2)],
  ['JSON', { page: 1 }],
])('%s is refused and leaves nothing', async (_name, body) => {
  expect((await put(body)).json).toMatchObject({ status: 415, reason: 'not_jpeg' });
  expect(await storedFiles()).toEqual([]);
});

test('a page needs a UUID, a token and a license', async () => {
  const jpeg = testJpeg('x', 2_000_000);
  expect((await t.phone.call('PUT', '/pages/..%2Fconfig.yaml', jpeg)).json.reason).toBe(
    'bad_request',
  );
  expect((await put(jpeg, { authorization: 'Bearer stale' })).json.reason).toBe('session_expired');
  t.server.unlicense('driver1');
  expect((await put(jpeg)).json.reason).toBe('unlicensed');
});

test('an upload that is broken off leaves nothing, and is no error of the server', async () => {
  const outgoing = request(`${t.server.url}/api/v1/pages/${randomUUID()}`, {
    method: 'PUT',
    ca: t.server.ca,
    headers: { authorization: `Bearer ${t.phone.token}`, 'content-type': 'image/jpeg' },
  });
  outgoing.write(testJpeg('x', 600_000).subarray(0, 500_000));
  while ((await storedFiles()).length === 0) await sleep(5);
  await once(outgoing.destroy(), 'error');
  while ((await storedFiles()).length > 0) await sleep(5);
  expect(t.server.logged.filter((line) => line.startsWith('["error"'))).toEqual([]);
});

test("a user's unclaimed pages are bounded, even when sent at once", async () => {
  await t.server.configure((yaml) => yaml.set('unclaimedPagesPerUser', 20));
  const id = randomUUID();
  const ref = await t.phone.upload(testJpeg('x'), id);
  await Promise.all(Array.from({ length: 40 }, () => put(testJpeg('x'))));
  expect(await storedFiles()).toHaveLength(20);
  expect((await put(testJpeg('x'))).json.reason).toBe('quota_exceeded');

  expect(await t.phone.upload(testJpeg('x'), id)).toBe(ref);
  await (await t.phoneOf('driver2')).upload(testJpeg('x'));
  await t.phone.create(invoice([ref]));
  expect((await put(testJpeg('x'))).status).toBe(200);
});

test('the quota names itself, and refused, deleted or abandoned pages make way', async () => {
  await t.server.configure((yaml) => yaml.set('unclaimedPagesPerUser', 20));
  const ids = Array.from({ length: 20 }, () => randomUUID());
  const refs = await Promise.all(ids.map((id) => t.phone.upload(testJpeg('x'), id)));
  const another = () => t.phone.begin(randomUUID(), testJpeg('x'));
  const statusesOfTwo = async () => [(await another()).status, (await another()).status];
  expect((await another()).json).toMatchObject({
    reason: 'quota_exceeded',
    detail: expect.stringContaining('20 of your pages'),
  });

  const refuse = (ref) => t.phone.call('POST', '/documents', invoice([ref], { fieldValues: {} }));
  await refuse(refs[0]);
  expect(await statusesOfTwo()).toEqual([201, 429]);
  await t.phone.call('POST', `/documents/by-request/${randomUUID()}/cancel`, { pageIds: [ids[1]] });
  expect(await statusesOfTwo()).toEqual([201, 429]);
  // A released page is still good while the quota has not forced it out.
  await refuse(refs[2]);
  await t.phone.create(invoice([refs[2]]));
  expect(await statusesOfTwo()).toEqual([201, 429]);
  await t.server.advanceClock(DAY_MS);
  expect(await statusesOfTwo()).toEqual([201, 201]);
  expect(await storedFiles()).toHaveLength(21);
});
