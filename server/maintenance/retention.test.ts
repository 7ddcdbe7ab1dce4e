import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { serverForEachTest } from '../../test/server/serverForEachTest';
import { dataFolderAt } from '../store/dataFolder';
import { PendingDeliveries } from '../delivery/pendingDeliveries';
import { PageChecks } from '../intake/pageChecks';
import { recover } from '../recovery/recover';
import { Database } from '../store/database';
import { createMemoryServer, invoice, testJpeg } from '../testing';
import { findFaults } from '../testing/faults';
import { DAY_MS } from '../utils/time';
import { backUp } from './backup';
import { Retention } from './retention';

const t = serverForEachTest();
const share = () => path.join(t.server.data.root, 'share');
const keepFor = (days) => t.server.configure((yaml) => yaml.set('keepPagesDays', days));
const useMissingShare = () =>
  t.server.configure((yaml) => yaml.setIn(['queues', 'invoices', 'folder'], share()));
const pageCount = async () =>
  (await readdir(t.server.data.pages, { recursive: true })).filter((name) => name.endsWith('.jpg'))
    .length;
async function send(refs) {
  const submission = invoice(refs ?? [await t.phone.upload(testJpeg('x'))]);
  const id = await t.phone.create(submission);
  await t.server.delivered();
  return { id, submission };
}
const faults = () => findFaults(t.server.data);

test('pages stay unless asked, and while any document that uses them is young or undelivered', async () => {
  const { submission } = await send();
  await send();
  await t.server.advanceClock(10 * DAY_MS);
  expect(await pageCount()).toBe(2);

  await useMissingShare();
  await send(submission.uploadedRefs);
  await keepFor(5);
  await t.server.advanceClock(0);
  expect(await pageCount()).toBe(1);
  await t.server.advanceClock(10 * DAY_MS);
  expect(await pageCount()).toBe(1);

  await mkdir(share());
  await t.server.delivered();
  await t.server.advanceClock(0);
  expect(await pageCount()).toBe(0);
});

test('removed pages are no fault to phones, check, redeliver, backup or recover', async () => {
  const { id, submission } = await send();
  await keepFor(5);
  await t.server.advanceClock(6 * DAY_MS);
  const isSettled = async () => {
    const clientRequestIds = [submission.clientRequestId];
    const status = await t.phone.call('POST', '/documents/status', { clientRequestIds });
    expect(status.json.documents).toMatchObject([{ state: 'stored' }]);
    expect(await t.phone.create(submission)).toBe(id);
    expect(await faults()).toEqual([]);
    expect(await pageCount()).toBe(0);
  };
  await isSettled();

  const db = new Database(t.server.data.database);
  expect(() => new PendingDeliveries(db).redeliver([id])).toThrow('were removed');
  expect(await new PendingDeliveries(db).redeliverSince(0)).toBe(0);
  db.close();

  const restore = await t.server.backUp();
  expect(t.server.logged.join()).not.toContain('not in the backup');
  await restore();
  await isSettled();

  await t.server.restart(async () => {
    for (const suffix of ['', '-wal', '-shm'])
      await rm(t.server.data.database + suffix, { force: true });
    expect(await recover(t.server.data)).toMatchObject({ documents: 1, undelivered: 0 });
    expect(await faults()).toEqual([]);
  });
});

test('files that an interrupted run left are no strays, and the next start deletes them', async () => {
  await send();
  await t.server.restart(async () => {
    const db = new Database(t.server.data.database);
    db.run('INSERT INTO removedPages SELECT sequence, pageFiles FROM documents');
    db.run('DELETE FROM pages');
    db.close();
    expect(await faults()).toEqual([]);
  });
  await t.server.advanceClock(0);
  expect(await pageCount()).toBe(0);
  expect(await readdir(t.server.data.root)).not.toContain('set-aside');
});

test('on a full disk, due pages go until there is room to say so, and a failed run is soon repeated', async () => {
  const clock = { ahead: 0, now: () => Date.now() + clock.ahead };
  const { addUser, close, configure, core, pagesFolder, context } = createMemoryServer({ clock });
  const user = await addUser('driver1');
  for (let at = 0; at < 250; at++) {
    const { uploadedRef } = await core.uploads.put(user, randomUUID(), [testJpeg('x')]);
    await core.documents.create(user, invoice([uploadedRef]));
  }
  context.db.run('DELETE FROM deliveries WHERE sequence > 1');
  configure((config) => (config.keepPagesDays = 5));
  clock.ahead = 6 * DAY_MS;
  const retention = new Retention(context, t.server.data);
  const full = Object.assign(new Error('full'), { code: 'SQLITE_FULL' });
  const write = jest.spyOn(context.db, 'write').mockRejectedValue(full);

  await expect(retention.run()).rejects.toBe(full);
  expect(pagesFolder.files.size).toBe(1);
  expect(retention.isDue()).toBe(false);
  clock.ahead += 60_000;
  expect(retention.isDue()).toBe(true);
  write.mockRestore();
  await retention.run();
  expect(context.db.count('removedPages')).toBe(249);
  expect(context.db.count('pages')).toBe(1);
  close();
});

describe('pages that are removed while a command goes through them', () => {
  /** Has retention run just before the command first reads a page in this way. */
  async function removePagesBefore(method) {
    for (let at = 0; at < 6; at++) await send();
    await keepFor(5);
    const original = PageChecks.prototype[method];
    let removal;
    jest.spyOn(PageChecks.prototype, method).mockImplementation(async function (file) {
      await (removal ??= t.server.advanceClock(6 * DAY_MS));
      return original.call(this, file);
    });
  }
  afterEach(() => jest.restoreAllMocks());

  test('are no fault to check', async () => {
    await removePagesBefore('findFault');
    expect(await faults()).toEqual([]);
    expect(await pageCount()).toBe(0);
  });

  test('are known as removed in the backup', async () => {
    await removePagesBefore('read');
    const copy = dataFolderAt(await mkdtemp(path.join(tmpdir(), 'capture-')));
    const db = new Database(t.server.data.database);
    const outcome = await backUp(db, t.server.data, copy.root, () => undefined);
    db.close();
    const found = await findFaults(copy);
    await rm(copy.root, { recursive: true });
    expect(outcome).toMatchObject({ documents: 6, copied: 0, leftOut: 0 });
    expect(found).toEqual([]);
  });
});
