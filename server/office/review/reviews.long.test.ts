import { randomUUID } from 'node:crypto';
import { copyFile, rm } from 'node:fs/promises';
import { recover } from '../../recovery/recover';
import { startTestServer, testJpeg } from '../../testing';
import { OfficeClient, receipt } from '../../testing/officeClient';
import { DAY_MS } from '../../utils/time';

const PAT = { username: 'pat', displayName: 'Pat' };
const NOW = Date.parse('2027-01-06T12:00:00Z');

let server, phone;
beforeEach(async () => {
  let now = NOW;
  server = await startTestServer({ clock: { now: () => ++now } });
  await server.addUser('driver1');
  phone = new OfficeClient(server);
  await phone.signIn('driver1');
});
afterEach(async () => {
  phone.close();
  await server.stop();
});

async function send(values = {}, changes = {}) {
  const refs = [await phone.upload(testJpeg(randomUUID()))];
  const id = await phone.create(receipt(refs, values, changes));
  await server.core.catalog.catchUp();
  return id;
}

const see = (documentId) => ({
  documentId,
  revision: server.core.reviews.read(documentId).revision,
  clerk: PAT,
});

async function list(look?) {
  const { catalog } = server.core;
  const documents = catalog.read(await catalog.findForExport({ look }));
  return documents.map(({ record }) => record.serverDocId);
}

test('a check clears what was suggested, doubtful or unreadable, and a second adds nothing', async () => {
  const pageTexts = [{ lines: [{ text: 'TOTAL 83.49', box: [0, 0, 1, 0.1] }] }];
  const id = await send(
    { total: '88.49' },
    { suggestedKeys: ['merchant'], unreadablePages: [1], pageTexts },
  );
  expect(server.core.catalog.findById(id).flags).toEqual(['suggested', 'doubtful', 'unreadable']);
  const seen = see(id);
  await Promise.all([server.core.reviews.check(seen), server.core.reviews.check(seen)]);
  expect(await list('any')).toEqual([]);
  expect(server.core.reviews.read(id).entries).toMatchObject([{ type: 'check', by: PAT }]);
});

test('an edit is delivered as a correction with the same pages, and names the clerk', async () => {
  await server.setList('jobs', 'Job Number,Job Name\n01040,Mill\n2200,Depot\n');
  const id = await send({ total: '88.49', tax: '1.00' }, { suggestedKeys: ['merchant'] });
  const values = { total: '$83.49', tax: '', jobNumber: '2200' };
  const fixed = await server.core.reviews.edit(see(id), { values });

  const [original, correction] = await server.delivered();
  expect(correction.pages).toEqual(original.pages);
  expect(correction.index).toMatchObject({
    serverDocId: fixed,
    corrects: id,
    username: 'driver1',
    correctedBy: PAT,
    suggestedKeys: [],
    listLabels: { jobNumber: 'Depot' },
  });
  expect(correction.index.fieldValues).toEqual({
    date: '2027-01-05',
    merchant: 'Depot',
    total: '83.49',
    jobNumber: '2200',
  });
  expect([await list(), await list('any')]).toEqual([[fixed], []]);
});

test('only changed values must meet the rules, and an edit of nothing makes no correction', async () => {
  const id = await send({ date: '2019-03-01', tax: '3.00' });
  const edit = (values) => server.core.reviews.edit(see(id), { values });
  await expect(edit({ total: '2.00', merchant: ' ' })).rejects.toMatchObject({
    extra: { fieldErrors: { merchant: { code: 'required' }, tax: { code: 'taxAboveTotal' } } },
  });
  expect(await edit({ total: '42.5', date: '2019-03-01' })).toBe(id);
  expect(await edit({ total: '40', date: '2019-03-01' })).not.toBe(id);
});

test('a partial edit leaves the other suggestions to be checked', async () => {
  const id = await send({}, { suggestedKeys: ['merchant', 'total'] });
  const edit = { values: { total: '50.00' } };
  const fixed = await server.core.reviews.edit(see(id), edit, { partial: true });
  expect(server.core.catalog.findById(fixed).record.suggestedKeys).toEqual(['merchant']);
  expect(await list('suggested')).toEqual([fixed]);
});

test('a decision on what has since been changed is refused', async () => {
  const id = await send();
  const seen = see(id);
  await phone.create(
    receipt([await phone.upload(testJpeg('2'))], { total: '9' }, { corrects: id }),
  );
  const { reviews } = server.core;
  await expect(reviews.edit(seen, { values: { total: '1' } })).rejects.toThrow('has been changed');
  await expect(reviews.void(seen, 'Private')).rejects.toThrow('has been changed');
  expect(await server.documents()).toHaveLength(2);
});

test.each([
  ['before', NOW - 1000],
  ['after', NOW + 60_000],
])(
  'a phone’s correction made %s a fix that it missed counts, with its pages, and waits for a look',
  async (_, time) => {
    const id = await send({}, { capturedAt: new Date(NOW - DAY_MS).toISOString() });
    const fixed = await server.core.reviews.edit(see(id), { values: { total: '40.00' } });
    const capturedAt = new Date(time).toISOString();
    const late = await send({ jobNumber: '7' }, { corrects: id, capturedAt });
    expect([await list(), await list('crossed')]).toEqual([[late], [late]]);
    expect(server.core.reviews.read(id).crossed).toMatchObject([
      { record: { serverDocId: fixed } },
    ]);

    await server.core.reviews.check(see(id));
    await send({ jobNumber: '8' }, { corrects: late });
    expect(await list('any')).toEqual([]);
  },
);

test('a partial edit settles no crossed change', async () => {
  const id = await send();
  await server.core.reviews.edit(see(id), { values: { total: '40.00' } });
  await server.core.reviews.check(see(await send({ jobNumber: '6' }, { corrects: id })));
  await send({ jobNumber: '7' }, { corrects: id, capturedAt: new Date(NOW).toISOString() });
  const edit = { values: { date: '2027-01-04' } };
  const fixed = await server.core.reviews.edit(see(id), edit, { partial: true });
  expect(await list('crossed')).toEqual([fixed]);
});

test('a correction from a clock that is days ahead does not outlast later ones', async () => {
  const corrects = await send();
  await send({ total: '1.00' }, { corrects, capturedAt: new Date(NOW + 3 * DAY_MS).toISOString() });
  const capturedAt = new Date(NOW + 60_000).toISOString();
  const later = await send({ total: '2.00' }, { corrects, capturedAt });
  expect(await list()).toEqual([later]);
});

test('a void holds for a later correction, which is pointed out, and can be undone', async () => {
  const id = await send({}, { suggestedKeys: ['total'] });
  await server.core.reviews.void(see(id), 'Private');
  expect([await list(), await list('any'), await list('void')]).toEqual([[], [], [id]]);

  const late = await send({ total: '5.00' }, { corrects: id });
  expect([await list(), await list('any')]).toEqual([[], [late]]);
  await server.core.reviews.check(see(late));
  expect([await list(), await list('any')]).toEqual([[], []]);
  await server.core.reviews.unvoid(see(late));
  expect([await list(), await list('void')]).toEqual([[late], []]);
});

test('likely duplicates are cleared by a void or by saying that they are none', async () => {
  const [first, second, third] = [await send(), await send(), await send()];
  const { reviews } = server.core;
  await reviews.markNotDuplicate(see(first));
  expect(await list('duplicate')).toEqual([second, third]);
  await reviews.void(see(third), 'Sent twice');
  expect(await list('duplicate')).toEqual([]);
  await reviews.unvoid(see(third));
  expect(await list('duplicate')).toEqual([second, third]);

  for (const id of [second, third]) await reviews.void(see(id), 'Sent twice');
  const later = await send();
  expect(await list('duplicate')).toEqual([later]);
});

test('a document whose pages were removed can be fixed, and nothing waits for delivery', async () => {
  const id = await send();
  await server.delivered();
  await server.configure((yaml) => yaml.set('keepPagesDays', 1));
  await server.advanceClock(2 * DAY_MS);
  const fixed = await server.core.reviews.edit(see(id), { values: { total: '1.00' } });
  expect(server.core.catalog.findById(fixed)).toMatchObject({
    pagesRemoved: true,
    undelivered: false,
  });
});

describe('the history', () => {
  async function work() {
    const [one, two] = [await send({}, { suggestedKeys: ['total'] }), await send()];
    const fixed = await server.core.reviews.edit(see(one), { values: { jobNumber: '9' } });
    await server.core.reviews.void(see(two), 'Sent twice');
    const read = async () => {
      const lists = [await list(), await list('any'), await list('void')];
      return [lists, ...[fixed, two].map((id) => server.core.reviews.read(id).entries)];
    };
    const before = await read();
    expect(before[0]).toEqual([[fixed], [], [two]]);
    return async () => expect(await read()).toEqual(before);
  }

  const removeDatabase = () =>
    Promise.all(['', '-wal', '-shm'].map((end) => rm(server.data.database + end, { force: true })));

  test('survives the loss of the database', async () => {
    const expectSame = await work();
    await server.restart(() => removeDatabase().then(() => recover(server.data)));
    await expectSame();
  });

  test('is in a backup', async () => {
    const expectSame = await work();
    await (
      await server.backUp()
    )();
    await expectSame();
  });

  test('keeps an older database from serving until it is recovered', async () => {
    const id = await send();
    const older = `${server.data.root}/older.db`;
    server.core.context.db.run('VACUUM INTO ?', older);
    await server.core.reviews.void(see(id), 'Private');
    const putBack = () => removeDatabase().then(() => copyFile(older, server.data.database));
    await expect(server.restart(putBack)).rejects.toThrow("lacks some of the office's work");
    await server.restart(() => recover(server.data));
    expect(await list('void')).toEqual([id]);
  });
});
