import {
  appendFile,
  copyFile,
  mkdir,
  readdir,
  readFile,
  rm,
  truncate,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import { serverForEachTest } from '../../test/server/serverForEachTest';
import { initialize } from '../maintenance/initialize';
import { Database } from '../store/database';
import { invoice, testJpeg } from '../testing';
import { findFaults } from '../testing/faults';
import { recover } from './recover';

const t = serverForEachTest();
const send = async (label, phone = t.phone) =>
  phone.create(invoice([await phone.upload(testJpeg(label))]));
const jpegsUnder = async (folder) =>
  (await readdir(folder, { recursive: true })).filter((file) => file.endsWith('.jpg')).sort();
const share = () => path.join(t.server.data.root, 'share');
const useShare = () =>
  t.server.configure((yaml) => yaml.setIn(['queues', 'invoices', 'folder'], share()));

function snapshot(name) {
  const file = path.join(t.server.data.root, name);
  const db = new Database(t.server.data.database);
  db.run('VACUUM INTO ?', file);
  db.close();
  return file;
}
async function removeDatabase() {
  for (const suffix of ['', '-wal', '-shm'])
    await rm(t.server.data.database + suffix, { force: true });
}
const putInPlace = (file) => removeDatabase().then(() => copyFile(file, t.server.data.database));
const faults = (readAllPages) => findFaults(t.server.data, readAllPages);

async function fixAmount(documentId) {
  const { catalog, reviews } = t.server.core;
  await catalog.catchUp();
  const clerk = { username: 'pat', displayName: 'Pat' };
  const seen = { documentId, revision: reviews.read(documentId).revision, clerk };
  await reviews.edit(seen, { values: { amount: '1.00' } });
}

test.each([
  ['is missing', async () => undefined],
  ['is empty', (file) => writeFile(file, '')],
  ['is damaged', (file) => writeFile(file, 'not a database '.repeat(1000))],
])(
  'a database that %s is refused, and recover brings every document back',
  async (state, spoil) => {
    const { data } = t.server;
    const { userId } = await t.phone.signIn('driver1');
    const taken = await send('taken');
    await t.server.delivered();
    await useShare();
    const waiting = await send('waiting');
    const files = await jpegsUnder(data.pages);

    const start = t.server.restart(() => removeDatabase().then(() => spoil(data.database)));
    await expect(start).rejects.toThrow(new RegExp(`${state}.*recover`));
    if (state !== 'is damaged') await expect(initialize(data)).rejects.toThrow(state);
    await mkdir(share());
    expect(await faults()).toEqual([expect.stringContaining(state)]);
    expect(await jpegsUnder(data.pages)).toEqual(files);

    expect(await recover(data)).toMatchObject({
      newDatabase: true,
      documents: 2,
      undelivered: 1,
      users: [{ username: 'driver1' }],
    });
    await t.server.restart();
    await t.server.delivered();
    expect(await readdir(share())).toEqual([`${waiting}.json`, `${waiting}.pdf`]);
    expect(await t.server.documents()).toMatchObject([
      { serverDocId: taken, pages: [testJpeg('taken')] },
      { serverDocId: waiting, pages: [testJpeg('waiting')] },
    ]);
    expect((await t.server.addUser('driver1')).id).toBe(userId);
    expect(await faults()).toEqual([]);
  },
);

test('an older database is refused, and recover adds what it lacks without delivering it again', async () => {
  const { data } = t.server;
  await useShare();
  const ids = [await send('waiting at the copy')];
  const unclaimedAtTheCopy = await t.phone.upload(testJpeg('claimed later'));
  const older = snapshot('older.db');
  ids.push(await t.phone.create(invoice([unclaimedAtTheCopy])));
  ids.push(await send('newer user', await t.phoneOf('driver2')));
  await mkdir(share());
  await t.server.delivered();
  for (const name of await readdir(share())) await rm(path.join(share(), name));
  await expect(recover(data)).rejects.toThrow('already running');

  await expect(t.server.restart(() => putInPlace(older))).rejects.toThrow(/older.*\(2\).*recover/);
  expect(await faults()).toContainEqual(expect.stringContaining('older than the pages'));
  expect(await recover(data)).toMatchObject({ newDatabase: false, documents: 2, undelivered: 0 });
  expect(await recover(data)).toMatchObject({ documents: 0, setAside: 0 });

  await t.server.restart();
  await t.server.advanceClock(30 * 24 * 3600_000);
  await t.server.delivered();
  expect(await readdir(share())).toEqual([]);
  expect((await t.server.documents()).map(({ serverDocId }) => serverDocId)).toEqual(ids);
  expect(await faults()).toEqual([]);
});

test('an older database that lacks only a delivery does not repeat it', async () => {
  await useShare();
  await send('waiting at the copy');
  const older = snapshot('older.db');
  await mkdir(share());
  await t.server.delivered();
  for (const name of await readdir(share())) await rm(path.join(share(), name));
  await t.server.restart(() => putInPlace(older));
  await t.server.delivered();
  expect(await readdir(share())).toEqual([]);
});

test('a line of delivered/ that a full disk cut short does not hide the next', async () => {
  await send('first');
  await t.server.delivered();
  const [day] = await readdir(t.server.data.delivered);
  await appendFile(path.join(t.server.data.delivered, day), '\n2027');
  await send('second');
  await t.server.delivered();
  await t.server.restart(async () => {
    await removeDatabase();
    expect(await recover(t.server.data)).toMatchObject({ documents: 2, undelivered: 0 });
  });
});

test.each(['lost', 'older'])(
  'over a database that is %s, a username stays with who had it last, and each keeps their own',
  async (state) => {
    const { userId: leaver } = await t.phone.signIn('driver1');
    const documentId = await send('of the leaver');
    const older = snapshot('older.db');
    t.server.removeUser('driver1');
    const { id: newcomer } = await t.server.addUser('driver1', {
      displayName: 'Ana',
      person: 'new',
    });
    const phone = t.stranger();
    await phone.signIn('driver1');
    await send('of the newcomer', phone);
    await fixAmount(documentId);

    await t.server.restart(async () => {
      await (state === 'lost' ? removeDatabase() : putInPlace(older));
      expect((await recover(t.server.data)).users).toEqual([
        { username: 'driver1', displayName: 'Ana', isSuccessor: true },
      ]);
    });
    expect((await t.phone.call('GET', '/profile')).status).toBe(401);
    expect((await t.server.addUser('driver1', { displayName: 'Ana' })).id).toBe(newcomer);
    expect((await t.server.documents()).map(({ userId }) => userId)).toEqual([
      leaver,
      newcomer,
      leaver,
    ]);
  },
);

test('check notices a journal that has lost documents, and recover has it written again', async () => {
  const { data } = t.server;
  await send('a');
  await t.server.delivered();
  await t.server.restart();
  await t.server.restart(async () => {
    const [day] = await jpegsUnder(data.pages);
    await rm(path.join(data.pages, path.dirname(day), 'documents.jsonl'));
    expect(await faults()).toEqual([expect.stringMatching(/lack documents \(1\).*recover/)]);
    await recover(data);
  });
  await t.server.restart(async () => {
    await removeDatabase();
    expect(await recover(data)).toMatchObject({ documents: 1, undelivered: 0 });
  });
});

test('check notices a damaged line of the history, and recover has it written again', async () => {
  const { data } = t.server;
  await fixAmount(await send('one'));
  const file = path.join(data.pages, 'history.jsonl');
  await writeFile(file, (await readFile(file, 'utf8')).replace('{', '#'));
  expect(await faults()).toEqual([expect.stringContaining("the office's work (1)")]);
  await t.server.restart(() => recover(data));
  expect(await faults()).toEqual([]);
});

test('with no journal, as after release 1.0, unknown pages are set aside until their database is back', async () => {
  const { data } = t.server;
  const ref = await t.phone.upload(testJpeg('claimed later'));
  const db = new Database(data.database);
  db.run('UPDATE pages SET sha256 = NULL, bytes = NULL');
  db.close();
  const older = snapshot('older.db');
  await t.phone.create(invoice([ref]));
  await send('later');
  const newer = snapshot('newer.db');
  const files = await jpegsUnder(data.pages);

  await t.server.restart(async () => {
    await putInPlace(older);
    await rm(path.join(data.pages, path.dirname(files[0]), 'documents.jsonl'));
    expect(await faults()).toEqual([expect.stringContaining('does not know some page files (1)')]);
  });
  await t.server.advanceClock(30 * 24 * 3600_000);
  const setAside = await jpegsUnder(data.setAside);
  expect(setAside).toHaveLength(1);
  expect([...setAside, ...(await jpegsUnder(data.pages))].sort()).toEqual(files);
  expect(t.server.logged.join()).toContain('put the newer one back');

  await t.server.restart(() => putInPlace(newer));
  expect(await jpegsUnder(data.pages)).toEqual(files);
  expect(await faults()).toEqual([]);
});

test('check names each bad page, list and queue in one run', async () => {
  const { data } = t.server;
  const ids = [await send('a'), await send('b'), await send('c')];
  await t.server.delivered();
  const files = (await jpegsUnder(data.pages)).map((file) => path.join(data.pages, file));
  await rm(files[0]);
  await truncate(files[1], 100);
  const flipped = await readFile(files[2]);
  flipped[flipped.length - 4] ^= 1;
  await writeFile(files[2], flipped);
  expect(await faults(false)).toHaveLength(2);

  await rm(path.join(data.lists, 'jobs.csv'));
  await useShare();
  await send('d');
  await t.server.delivered();
  const found = await faults();
  expect(found).toEqual([
    expect.stringContaining('jobs.csv'),
    expect.stringMatching(/Queue invoices: .* is missing/),
    ...ids.map((id) => expect.stringMatching(`Page 1 of ${id} .* is (missing|damaged)`)),
    expect.stringMatching(/Documents \(1\) wait .* is missing/),
  ]);
});

test('check reports a full disk', async () => {
  // No test can fill a real disk.
  const statfs = jest.spyOn(require('node:fs/promises'), 'statfs');
  statfs.mockResolvedValue({ bavail: 0, bsize: 4096, files: 10, ffree: 10 });
  const found = await faults().finally(() => statfs.mockRestore());
  expect(found).toContainEqual(expect.stringMatching(/^Disk: .* is full/));
  expect(found).toContainEqual(expect.stringMatching(/^Queue invoices: .* is full/));
});
