import { rm } from 'node:fs/promises';
import { serverForEachTest } from '../../../test/server/serverForEachTest';
import { recover } from '../../recovery/recover';
import { testJpeg } from '../../testing';
import { invoice } from '../../testing/client';
import { receipt } from '../../testing/officeClient';

const PAT = { username: 'pat', displayName: 'Pat' };
const SHELL = { merchant: 'Shell', date: '2026-12-12', cents: 6216, last4: '4242' };
const the = serverForEachTest();

const upload = (marks) => Promise.all(marks.map((mark) => the.phone.upload(testJpeg(mark))));
const words = (marks) => marks.map((text) => ({ lines: [{ text, box: [0, 0, 1, 0.1] }] }));
const updates = async (query = '', phone = the.phone) =>
  (await phone.call('GET', `/updates${query}`)).json;
const listRequests = async (phone?) => (await updates('', phone)).requests;
const find = (id) => the.server.core.catalog.findById(id);
const see = (documentId) => ({
  documentId,
  revision: the.server.core.reviews.read(documentId).revision,
  clerk: PAT,
});

async function send(marks, changes = {}) {
  const pageTexts = words(marks);
  const id = await the.phone.create(invoice(await upload(marks), { pageTexts, ...changes }));
  await the.server.core.catalog.catchUp();
  return id;
}

const ask = (id, page?) =>
  the.server.core.requests.askForRetake(find(id), { note: 'Dark', page }, PAT);

async function chase(chargeId = 'c1') {
  const [{ id: userId }] = the.server.core.users.list();
  await the.server.core.requests.askForReceipts([{ ...SHELL, chargeId, userId }], PAT);
  return the.server.core.requests.findForCharge(chargeId).id;
}

describe('a retake', () => {
  test('of one page keeps the others with their words and marks, also after a fix', async () => {
    const id = await send(['one', 'two', 'three'], { unreadablePages: [2], uncheckedPages: [3] });
    await ask(id, 2);
    const fixed = await the.server.core.reviews.edit(see(id), { values: { amount: '1.00' } });
    const [{ page, document, versionIds }] = await listRequests();
    expect([page.number, document.fieldValues.amount, versionIds]).toEqual([
      2,
      '1.00',
      [id, fixed],
    ]);
    expect([find(id).retakeAsked, find(fixed).retakeAsked]).toEqual([false, true]);

    const keptPages = { except: page.refs };
    const retaken = await send(['top', 'end'], { corrects: fixed, keptPages, continuedPages: [2] });
    const { index, pages } = (await the.server.delivered()).at(-1);
    expect(pages).toEqual(['one', 'top', 'end', 'three'].map((mark) => testJpeg(mark)));
    expect(index).toMatchObject({ pageCount: 4, uncheckedPages: [4], continuedPages: [3] });
    expect(index).not.toHaveProperty('keptPages');
    expect(index.unreadablePages).toBeUndefined();
    const { catalog } = the.server.core;
    const search = async (text) => catalog.read(await catalog.findForExport({ search: text }));
    expect([await search('three'), await search('two')]).toEqual([[find(retaken)], []]);
    expect(await listRequests()).toEqual([]);
  });

  test('stays open until the named page has a new photo, and follows that page', async () => {
    const id = await send(['one', 'two']);
    await ask(id, 2);
    const reordered = await send(['two', 'one'], { corrects: id });
    const other = await send(['two', 'new'], { corrects: reordered });
    expect(await listRequests()).toMatchObject([{ page: { number: 1 } }]);
    await send(['sharp', 'new'], { corrects: other });
    expect(await listRequests()).toEqual([]);
    expect(the.server.core.requests.countOpenRetakes()).toBe(0);
  });

  test('counts, as crossed, though a clerk fixed the document after its photo was taken', async () => {
    const id = await send(['one']);
    await ask(id);
    const answers = { requestId: (await listRequests())[0].id, copiedKeys: [] };
    const fixed = await the.server.core.reviews.edit(see(id), { values: { amount: '1.00' } });
    const capturedAt = new Date(Date.now() - 60_000).toISOString();
    const retaken = await send(['sharp'], { corrects: id, answers, capturedAt });
    expect(the.server.core.reviews.read(id)).toMatchObject({
      present: { record: { serverDocId: retaken } },
      crossed: [{ record: { serverDocId: fixed } }],
    });
  });

  test('is closed by the same picture only if that is sent as its answer', async () => {
    const id = await send(['one']);
    await ask(id);
    const answers = { requestId: (await listRequests())[0].id, copiedKeys: [] };
    const kept = await send([], { corrects: id, answers, keptPages: { except: [] } });
    expect(await listRequests()).toHaveLength(1);
    await send(['one'], { corrects: kept, answers });
    expect(await listRequests()).toEqual([]);
  });

  test('of a page that repeats another replaces that one alone', async () => {
    const id = await send(['same', 'same']);
    await ask(id, 2);
    const [{ page }] = await listRequests();
    await send(['second'], { corrects: id, keptPages: { except: page.refs } });
    const { pages } = (await the.server.documents()).at(-1);
    expect([pages, await listRequests()]).toEqual([[testJpeg('same'), testJpeg('second')], []]);
  });

  test('of a piece of long paper asks for all of that paper', async () => {
    const [whole, among] = [
      ['a', 'b'],
      ['c', 'd', 'e'],
    ];
    await ask(await send(whole, { continuedPages: [2] }), 2);
    await ask(await send(among, { continuedPages: [3] }), 3);
    const [first, second] = await listRequests();
    expect([first.page, second.page.number, second.page.refs.length]).toEqual([undefined, 2, 2]);
  });

  test('is asked once by two taps, and is off the phone while its document is void', async () => {
    const id = await send(['one']);
    await Promise.all([ask(id), ask(id)]);
    expect(the.server.core.reviews.read(id).entries).toHaveLength(1);
    await the.server.core.reviews.void(see(id), 'Twice');
    expect([await listRequests(), find(id).retakeAsked]).toEqual([[], false]);
    await the.server.core.reviews.unvoid(see(id));
    expect(await listRequests()).toHaveLength(1);
  });

  test('reaches an app of 1.1 as one of every page, and no charge does', async () => {
    const id = await send(['one', 'two']);
    await Promise.all([ask(id, 2), chase()]);
    expect((await the.phone.call('GET', '/retakes')).json.retakes).toMatchObject([
      { serverDocId: id, note: 'Photograph ALL pages again. Page 2: Dark' },
    ]);
  });
});

describe('a correction that keeps pages', () => {
  const fix = (corrects, more = {}) =>
    the.phone.call(
      'POST',
      '/documents',
      invoice([], { corrects, keptPages: { except: [] }, ...more }),
    );

  test('goes to the earlier version if a restore has lost the one that it names', async () => {
    const id = await send(['one']);
    const { json } = await fix('20270105-AAAAAAAAAA', { correctsIfLost: id });
    expect(json).toMatchObject({ corrects: id, pageCount: 1, uploadedRefs: [] });
  });

  test("is refused if the pages are gone or another's, and nothing else goes without pages", async () => {
    const id = await send(['one']);
    expect((await fix(id, { keptPages: undefined })).status).toBe(400);
    const body = invoice([], { corrects: id, keptPages: { except: [] } });
    expect((await (await the.phoneOf('bo')).call('POST', '/documents', body)).status).toBe(422);

    await the.server.delivered();
    await rm(the.server.data.pages + '/' + find(id).pageFiles[0]);
    for (const corrects of [id, '20270105-AAAAAAAAAA']) {
      expect((await fix(corrects)).json.fieldErrors).toEqual({ keptPages: { code: 'pagesGone' } });
    }
  });

  test('has at most 20', async () => {
    const id = await send(Array.from({ length: 20 }, (_, at) => `page ${at}`));
    const { json } = await fix(id, { uploadedRefs: await upload(['more']) });
    expect(json.fieldErrors).toEqual({ keptPages: { code: 'tooManyPages' } });
  });
});

describe('a request for a receipt', () => {
  test('is seen, declined and answered by its holder alone', async () => {
    await the.server.setList('jobs', 'Job Number,Job Name\n2200,Depot\n');
    const { requests } = the.server.core;
    const id = await chase();
    expect(await chase()).toBe(id);
    const answers = { requestId: id, copiedKeys: ['last4'] };
    const decline = (phone, reason) =>
      phone.call('PUT', `/requests/${id}/decline`, { reason, job: '2200' });

    const bo = await the.phoneOf('bo');
    await decline(bo, 'notMine');
    await bo.create(receipt([await bo.upload(testJpeg('bo'))], {}, { answers }));
    expect(await listRequests(bo)).toEqual([]);
    expect(await listRequests()).toMatchObject([{ id, charge: SHELL, askedBy: 'Pat' }]);

    await decline(the.phone, 'lost');
    await decline(the.phone, 'personal');
    const declined = { state: 'declined', reason: 'lost', job: '2200', jobLabel: 'Depot' };
    expect(requests.findForCharge('c1')).toMatchObject(declined);

    const found = await the.phone.create(receipt(await upload(['found']), {}, { answers }));
    await the.server.core.catalog.catchUp();
    expect(requests.findAnsweredCharge([found])).toEqual({ chargeId: 'c1', copiedKeys: ['last4'] });
  });

  test('is known not to reach someone who cannot answer it', async () => {
    const { server } = the;
    const [{ id }] = server.core.users.list();
    const obstacles = [];
    for (const change of [
      () => the.phone.call('PUT', '/outbox-report', { unsent: 0 }),
      () => the.phone.call('PUT', '/outbox-report', { unsent: 0, deviceId: crypto.randomUUID() }),
      () => server.setKinds('driver1', ['job_photo']),
      () => server.unlicense('driver1'),
      () => server.removeUser('driver1'),
    ]) {
      await change();
      obstacles.push(server.core.requests.findReceiptObstacle(id));
    }
    expect(obstacles).toEqual(['oldApp', undefined, 'kindNotAllowed', 'unlicensed', 'removed']);
  });
});

test('every state of a request survives the loss of the database', async () => {
  const ids = [await send(['a']), await send(['b']), await send(['c'])];
  for (const id of ids) await ask(id);
  await the.server.core.requests.withdrawRetake(find(ids[0]), PAT);
  for (const id of ids.slice(0, 2)) await send([`new ${id}`], { corrects: id });
  const [answered, declined] = [await chase('c1'), await chase('c2'), await chase('c3')];
  const answers = { requestId: answered, copiedKeys: [] };
  await the.phone.create(receipt(await upload(['r']), {}, { answers }));
  await the.phone.call('PUT', `/requests/${declined}/decline`, { reason: 'lost' });

  await the.server.restart(async () => {
    for (const end of ['', '-wal', '-shm'])
      await rm(the.server.data.database + end, { force: true });
    await recover(the.server.data);
  });
  const { catalog, requests } = the.server.core;
  await catalog.catchUp();
  expect([
    ...ids.map((id) => requests.findForDocument(find(id)).state),
    ...['c1', 'c2', 'c3'].map((id) => requests.findForCharge(id).state),
  ]).toEqual(['withdrawn', 'answered', 'open', 'answered', 'declined', 'open']);
});

test('a phone is told which of its documents changed, or that a restore leaves that open', async () => {
  const [id] = [await send(['one']), await send(['two'])];
  const restore = await the.server.backUp();
  const first = await updates();
  expect(first.changedIds).toBeUndefined();
  const fixed = await the.server.core.reviews.edit(see(id), { values: { amount: '1.00' } });
  const after = `?after=${first.cursor}`;
  const second = await updates(after);
  expect(second.changedIds.toSorted()).toEqual([id, fixed].toSorted());
  expect((await updates(after, await the.phoneOf('bo'))).changedIds).toEqual([]);
  expect((await updates(`?after=${second.cursor}`)).changedIds).toEqual([]);
  await restore();
  await the.phone.signIn('driver1');
  expect((await updates(`?after=${second.cursor}`)).changedIds).toBeUndefined();
});
