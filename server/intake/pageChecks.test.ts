import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { serverForEachTest } from '../../test/server/serverForEachTest';
import { Database } from '../store/database';
import { openPageFiles } from '../store/pageFiles';
import { invoice, testJpeg } from '../testing';
import { systemClock } from '../utils/time';
import { PageChecks } from './pageChecks';

const t = serverForEachTest();
const PAGE = testJpeg('good', 5000);
const pageId = randomUUID();

async function uploaded() {
  const ref = await t.phone.upload(PAGE, pageId);
  const names = await readdir(t.server.data.pages, { recursive: true });
  const file = names.find((name) => name.includes(ref));
  return { ref, file, location: path.join(t.server.data.pages, file), submission: invoice([ref]) };
}

async function acknowledged() {
  const page = await uploaded();
  await t.phone.create(page.submission);
  await t.server.delivered();
  return page;
}

async function statusOf({ clientRequestId }) {
  const body = { clientRequestIds: [clientRequestId] };
  return (await t.phone.call('POST', '/documents/status', body)).json.documents[0];
}

async function withDatabase(work) {
  const db = new Database(t.server.data.database);
  try {
    return await work(db);
  } finally {
    db.close();
  }
}

const faultOf = (file) =>
  withDatabase((db) => {
    const pageFiles = openPageFiles(t.server.data.pages, systemClock);
    return new PageChecks({ db, pageFiles }).findFault(file);
  });

test.each([
  ['cut short', (location) => truncate(location, 2000)],
  ['lost with its folder', (location) => rm(path.dirname(location), { recursive: true })],
])(
  'an acknowledged page that is %s is asked for, and a fresh upload repairs it',
  async (_, harm) => {
    const { ref, location, submission } = await acknowledged();
    await harm(location);
    expect(await statusOf(submission)).toMatchObject({ state: 'damaged', damagedRefs: [ref] });
    expect((await t.phone.getProgress(pageId)).status).toBe(404);

    expect((await t.phone.begin(pageId, testJpeg('other'))).json.reason).toBe('page_differs');
    expect((await t.phone.begin(pageId, PAGE)).status).toBe(201);
    expect((await statusOf(submission)).state).toBe('stored');
    expect(await readFile(location)).toEqual(PAGE);
  },
);

test('a page of the right size and the wrong bytes is asked for once it has been read', async () => {
  const { file, location, submission } = await acknowledged();
  await writeFile(location, testJpeg('evil', PAGE.length));
  expect(await faultOf(file)).toBe('damaged');
  expect((await statusOf(submission)).state).toBe('damaged');
  // The administrator puts it back from a backup.
  await writeFile(location, PAGE);
  expect((await statusOf(submission)).state).toBe('stored');
});

test('no document is acknowledged with a page that is already cut short', async () => {
  const { ref, location, submission } = await uploaded();
  await truncate(location, 2000);
  const { json } = await t.phone.call('POST', '/documents', submission);
  expect(json).toMatchObject({ reason: 'unknown_refs', refs: [ref] });
  await t.phone.upload(PAGE, pageId);
  await t.phone.create(submission);
  expect((await t.server.delivered())[0].pages).toEqual([PAGE]);
});

test('a page without a hash is judged by its structure, and then keeps its hash', async () => {
  const { file, location } = await acknowledged();
  await withDatabase((db) => db.run('UPDATE pages SET sha256 = NULL, bytes = NULL'));
  await truncate(location, 2000);
  expect(await faultOf(file)).toBe('damaged');
  await writeFile(location, PAGE);
  expect(await faultOf(file)).toBeUndefined();
  await writeFile(location, testJpeg('evil', PAGE.length));
  expect(await faultOf(file)).toBe('damaged');
});

test('uploads go on when the whole folder of pages has gone', async () => {
  await acknowledged();
  await rm(t.server.data.pages, { recursive: true });
  await t.phone.create(invoice([await t.phone.upload(testJpeg('next'))]));
  expect((await t.server.delivered())[1].pages).toEqual([testJpeg('next')]);
});
