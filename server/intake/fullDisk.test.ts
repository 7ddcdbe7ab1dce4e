import { randomUUID } from 'node:crypto';
import { API_PATH } from '../../src/common/api/protocol';
import { invoice, TEST_PASSWORD, testJpeg } from '../testing';
import { beginHeaders } from '../testing/client';
import { createMemoryServer } from '../testing/memoryServer';

const FULL = { status: 507, reason: 'storage_full' };
let server, call;
beforeEach(async () => {
  server = createMemoryServer();
  await server.addUser('driver1');
  const credentials = { username: 'driver1', password: TEST_PASSWORD };
  const { token } = await server.core.sessions.signIn(credentials, '127.0.0.1');
  call = (url, payload, headers = {}) =>
    server.app().inject({
      method: 'POST',
      url: API_PATH + url,
      payload,
      headers: { ...headers, authorization: `Bearer ${token}` },
    });
});
afterEach(() => server.close());

const upload = (jpeg) => call('/uploads', jpeg, beginHeaders(randomUUID(), jpeg.length));

test('a page is refused with the reason when the disk is full', async () => {
  const { pageFiles } = server.parts;
  const { begin } = pageFiles;
  const diskFull = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  pageFiles.begin = (ref) => ({ ...begin(ref), add: () => Promise.reject(diskFull) });
  const reply = await upload(testJpeg('x', 600_000));
  expect(reply.json()).toMatchObject(FULL);
  expect(reply.headers).toHaveProperty('retry-after');
});

test('a database that cannot grow says so, and the same request works once there is space', async () => {
  const { db } = server.parts;
  const ref = (await upload(testJpeg('x'))).headers['uploaded-ref'];
  db.get('PRAGMA max_page_count = 1');
  let submission, reply;
  do reply = await call('/documents', (submission = invoice([ref])));
  while (reply.statusCode === 200);
  expect(reply.json()).toMatchObject(FULL);

  db.get('PRAGMA max_page_count = 100000');
  expect((await call('/documents', submission)).statusCode).toBe(200);
});
