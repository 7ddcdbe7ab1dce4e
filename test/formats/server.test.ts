// server-1 is a data folder and the files delivered from it, as release 1.0 wrote them. Every later
// version must open the one and still write the other. Never regenerate it; add a server-2.
import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { checkServer } from '../../server/maintenance/check';
import { PendingDeliveries } from '../../server/delivery/pendingDeliveries';
import { recover } from '../../server/recovery/recover';
import { Database } from '../../server/store/database';
import { invoice, extractJpegs, startTestServer, TestClient, testJpeg } from '../../server/testing';

const SAMPLE = path.join(__dirname, 'server-1');
const PAGES = [testJpeg('one'), testJpeg('two')];
const PAGE_IDS = ['00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002'];
const clientRequestId = '00000000-0000-4000-8000-00000000000a';

const COLUMNS_OF_RELEASE_1 = 20;

let dataDir, server, id;
beforeEach(async () => {
  dataDir = await mkdtemp(path.join(tmpdir(), 'capture-'));
  await cp(path.join(SAMPLE, 'data'), dataDir, { recursive: true });
  server = await startTestServer({ dataDir });
  id = path.parse((await readdir(path.join(SAMPLE, 'delivered')))[0]).name;
});
afterEach(async () => {
  await server.stop();
  await rm(dataDir, { recursive: true });
});

test('its user signs in, gets its list, and a repeat finds its document unchanged', async () => {
  const phone = new TestClient(server);
  await phone.signIn('driver1');
  const { lists } = (await phone.call('GET', '/profile')).json;
  const refs = await Promise.all(PAGES.map((page, at) => phone.upload(page, PAGE_IDS[at])));
  const repeat = await phone.call('POST', '/documents', invoice(refs, { clientRequestId }));
  phone.close();
  expect(lists).toEqual({ jobs: [{ value: '01040', label: 'Depot roof repair' }] });
  expect(repeat.json).toMatchObject({ serverDocId: id });
  expect(repeat.json).not.toHaveProperty('contentDiffers');
});

test('it passes check, and its pages are in a backup', async () => {
  const faults = [];
  await checkServer(server.data, true, { fact() {}, fault: (text) => faults.push(text) });
  expect(faults).toEqual([]);
  const restore = await server.backUp();
  await restore();
  expect(await server.documents()).toMatchObject([{ serverDocId: id, pages: PAGES }]);
});

test('once served, its document outlives the database, and is not delivered again', async () => {
  await server.restart(async () => {
    for (const suffix of ['', '-wal', '-shm'])
      await rm(server.data.database + suffix, { force: true });
    expect(await recover(server.data)).toMatchObject({ documents: 1, undelivered: 0 });
  });
  expect(await server.documents()).toMatchObject([{ serverDocId: id, pages: PAGES }]);
});

test.each([
  ['json', JSON.parse],
  ['xml', String],
  // Columns are only ever added at the end of a row.
  ['csv', (text) => parse(text).map((row) => row.slice(0, COLUMNS_OF_RELEASE_1))],
])('its document is delivered with the same %s index and pages', async (format, read) => {
  await server.configure((yaml) => yaml.setIn(['queues', 'invoices', 'index'], format));
  const db = new Database(server.data.database);
  new PendingDeliveries(db).redeliver([id]);
  db.close();
  await server.delivered();

  const open = async (folder) => ({
    index: read(await readFile(path.join(folder, `${id}.${format}`), 'utf8')),
    pages: extractJpegs(await readFile(path.join(folder, `${id}.pdf`))),
  });
  const delivered = await open(path.join(server.data.queues, 'invoices'));
  expect(delivered).toEqual(await open(path.join(SAMPLE, 'delivered')));
  expect(delivered.pages).toEqual(PAGES);
});
