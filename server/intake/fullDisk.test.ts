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
  const { token } = await server.core.sessions.signIn(credentials, {
    address: '127.0.0.1',
    isAbandoned: () => false,
  });
  call = (url, payload, headers = {}, method = 'POST') =>
    server.app().inject({
      method,
      url: API_PATH + url,
      payload,
      headers: { ...headers, authorization: `Bearer ${token}` },
    });
});
afterEach(() => server.close());

const upload = (jpeg) => call('/uploads', jpeg, beginHeaders(randomUUID(), jpeg.length));

test('a page is refused with the reason when the disk is full', async () => {
  const { pageFiles } = server.context;
  const { begin } = pageFiles;
  const diskFull = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  pageFiles.begin = (ref) => ({ ...begin(ref), add: () => Promise.reject(diskFull) });
  const reply = await upload(testJpeg('x', 600_000));
  expect(reply.json()).toMatchObject(FULL);
  expect(reply.headers).toHaveProperty('retry-after');
});

test('a database that cannot grow says so, and the same request works once there is space', async () => {
  const { db } = server.context;
  const ref = (await upload(testJpeg('x'))).headers['uploaded-ref'];
  db.get('PRAGMA max_page_count = 1');
  let submission, reply;
  do reply = await call('/documents', (submission = invoice([ref])));
  while (reply.statusCode === 200);
  expect(reply.json()).toMatchObject(FULL);

  db.get('PRAGMA max_page_count = 100000');
  expect((await call('/documents', submission)).statusCode).toBe(200);
});

test('no reply names a document until the journal has it', async () => {
  const submission = invoice([(await upload(testJpeg('x'))).headers['uploaded-ref']]);
  const byRequest = `/documents/by-request/${submission.clientRequestId}`;
  const askEveryWay = async () => [
    (await call('/documents', submission)).statusCode,
    (await call('/documents', submission)).statusCode,
    (await call(byRequest, undefined, {}, 'GET')).statusCode,
    (await call(`${byRequest}/cancel`, {})).statusCode,
    (await call('/documents/status', { clientRequestIds: [submission.clientRequestId] }))
      .statusCode,
  ];
  const append = jest.spyOn(server.context.pageFiles.journal, 'append');
  append.mockRejectedValue(Object.assign(new Error('no space'), { code: 'ENOSPC' }));
  expect(await askEveryWay()).toEqual([507, 507, 507, 507, 507]);
  append.mockRestore();
  expect(await askEveryWay()).toEqual([200, 200, 200, 200, 200]);
  expect(server.pagesFolder.journal).toHaveLength(1);
  expect(await server.documents()).toHaveLength(1);
});
