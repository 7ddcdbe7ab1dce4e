import { mkdir, mkdtemp, readdir, readFile, rm, stat, truncate } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { backUp } from './backup';
import { Database } from '../store/database';
import { invoice, startTestServer, TestClient, testJpeg } from '../testing';
import { serverForEachTest } from '../../test/server/serverForEachTest';

const t = serverForEachTest();
let scratch, db, reported;
const backUpTo = (folder) =>
  backUp(db, t.server.data, path.resolve(scratch, folder), (text) => reported.push(text));
const pagesOf = async (root) =>
  (await readdir(path.join(root, 'pages'), { recursive: true }))
    .filter((file) => file.endsWith('.jpg'))
    .map((file) => path.join(root, 'pages', file))
    .sort();
beforeEach(async () => {
  scratch = await mkdtemp(path.join(tmpdir(), 'capture-'));
  reported = [];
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
  const { documents: count } = await backUpTo(copy);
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
  await expect(backUpTo('used')).rejects.toThrow('not empty');
  await expect(backUpTo(path.join(t.server.data.root, 'copy'))).rejects.toThrow('inside');

  db.run('DROP TABLE deliveries');
  await expect(backUpTo('copy')).rejects.toThrow('deliveries');
  expect(await readdir(scratch)).toEqual(['used']);
});

test('a backup saves the rest, and names the pages that are missing or damaged', async () => {
  const ids = [await send(t.phone), await send(t.phone), await send(t.phone)].map(({ id }) => id);
  await t.server.delivered();
  const [lost, cut, good] = await pagesOf(t.server.data.root);
  await Promise.all([rm(lost), truncate(cut, 1000)]);
  expect(await backUpTo('copy')).toEqual({ documents: 3, copied: 1, shared: 0, leftOut: 2 });
  const naming = (file, fault) =>
    expect.stringMatching(`(${ids.join('|')}).*${path.basename(file)}.*${fault}`);
  expect(reported).toEqual(
    expect.arrayContaining([naming(lost, 'missing'), naming(cut, 'damaged')]),
  );
  expect((await pagesOf(path.join(scratch, 'copy'))).map((file) => path.basename(file))).toEqual([
    path.basename(good),
  ]);
});

test('a repeated backup copies only new pages, stands alone, and keeps a page that has since been lost', async () => {
  await Promise.all([send(t.phone), send(t.phone)]);
  await t.server.delivered();
  await backUpTo('monday');
  const [first] = await pagesOf(t.server.data.root);
  await rm(first);
  await send(t.phone);
  expect(await backUpTo('tuesday')).toEqual({ documents: 3, copied: 1, shared: 2, leftOut: 0 });
  expect(reported).toEqual([expect.stringContaining('has a good copy')]);

  const pages = await pagesOf(path.join(scratch, 'tuesday'));
  const links = await Promise.all(pages.map(async (file) => (await stat(file)).nlink));
  expect(links.sort()).toEqual([1, 2, 2]);
  await rm(path.join(scratch, 'monday'), { recursive: true });
  for (const file of pages) expect((await readFile(file)).equals(testJpeg('x', 30_000))).toBe(true);
});
