import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { backUp } from './backup';
import { Database } from './store/database';
import { invoice, startTestServer, TestClient, testJpeg } from './testing';
import { serverForEachTest } from '../test/server/serverForEachTest';

const t = serverForEachTest();
let scratch, db;
beforeEach(async () => {
  scratch = await mkdtemp(path.join(tmpdir(), 'capture-'));
  db = new Database(t.server.data.database);
});
afterEach(async () => {
  db.close();
  await rm(scratch, { recursive: true });
});

async function send(phone) {
  const submission = invoice([await phone.upload(testJpeg('x', 30_000))]);
  return { submission, id: await phone.create(submission) };
}

test('a backup taken under load restores whole, and no id is given out again', async () => {
  await t.server.setList('jobs', 'Job\n007');
  const sent = await Promise.all(Array.from({ length: 20 }, () => send(t.phone)));
  const unclaimed = await t.phone.upload(testJpeg('unclaimed'));
  const before = [...sent];
  let loading = true;
  const load = (async () => {
    while (loading) sent.push(await send(t.phone));
  })();
  const copy = path.join(scratch, 'copy');
  const count = await backUp(db, t.server.data, copy);
  loading = false;
  await load;
  sent.push(await send(t.phone));

  expect((await stat(path.join(copy, 'pages'))).mode & 0o777).toBe(0o700);
  const restored = await startTestServer({ dataDir: copy });
  const phone = new TestClient({ url: restored.url, ca: t.server.ca });
  phone.token = t.phone.token;
  try {
    expect((await phone.call('GET', '/info')).json).toEqual(
      (await t.phone.call('GET', '/info')).json,
    );
    expect((await phone.call('GET', '/profile')).json.lists).toEqual({ jobs: [{ value: '007' }] });
    const documents = await restored.documents();
    expect(documents).toHaveLength(count);
    expect(documents.every(({ pages }) => pages[0].equals(testJpeg('x', 30_000)))).toBe(true);
    for (const { submission, id } of before) expect(await phone.create(submission)).toBe(id);
    expect((await phone.call('POST', '/documents', invoice([unclaimed]))).json.reason).toBe(
      'unknown_refs',
    );
    expect(sent.map(({ id }) => id)).not.toContain((await send(phone)).id);
  } finally {
    phone.close();
    await restored.stop();
  }
});

test('a backup never overwrites, and one that fails leaves nothing that looks whole', async () => {
  await mkdir(path.join(scratch, 'used', 'something'), { recursive: true });
  await expect(backUp(db, t.server.data, path.join(scratch, 'used'))).rejects.toThrow('not empty');
  await expect(backUp(db, t.server.data, path.join(t.server.data.root, 'copy'))).rejects.toThrow(
    'inside',
  );

  await send(t.phone);
  await t.server.delivered();
  await rm(t.server.data.pages, { recursive: true });
  await expect(backUp(db, t.server.data, path.join(scratch, 'copy'))).rejects.toThrow('ENOENT');
  expect(await readdir(scratch)).toEqual(['used']);
});
