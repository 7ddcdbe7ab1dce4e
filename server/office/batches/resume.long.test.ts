import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { serverForEachTest } from '../../../test/server/serverForEachTest';
import { testJpeg } from '../../testing';
import { receipt } from '../../testing/officeClient';
import { resumeBatches } from './resume';

const PAT = { username: 'pat', displayName: 'Pat' };
const the = serverForEachTest();
const core = () => the.server.core;

async function sendAgain({ submission }) {
  const uploadedRefs = [await the.phone.upload(testJpeg(randomUUID()))];
  const id = await the.phone.create({ ...submission, uploadedRefs });
  await core().catalog.catchUp();
  return { id, submission };
}

const send = (values = {}, changes = {}) => sendAgain({ submission: receipt([], values, changes) });
const see = ({ id }) => ({
  documentId: id,
  revision: core().reviews.read(id).revision,
  clerk: PAT,
});
const fix = (sent, total) => core().reviews.edit(see(sent), { values: { total } });

const useColumns = (...values) =>
  the.server.configure((yaml) =>
    yaml.set('batches', { columns: values.map((value, at) => ({ heading: `C${at}`, value })) }),
  );

async function exportNew() {
  const number = core().batches.readNextNumber();
  await core().batches.make(number, {}, PAT);
  return core().batches.readCsv(number);
}

/** The files are those of the next batches, in order. */
async function resume(...files) {
  const { history, context, batches } = core();
  const lost = files.map((csv, at) => ({ number: batches.readNextNumber() + at, csv }));
  const outcome = await history.record(null, (add) => resumeBatches(context.db, lost, add));
  await rm(the.server.data.backupMark);
  return outcome;
}

describe.each([
  ['the standard columns', () => undefined],
  ['the administrator’s columns', () => useColumns('{amount}', '{id}')],
])('with %s', (_, chooseColumns) => {
  beforeEach(chooseColumns);

  test('a document whose lost fix is in the books is not posted, whenever it arrives', async () => {
    const kept = await send({ total: '1.00' });
    const restore = await the.server.backUp();
    const [early, late] = [await send({ total: '2.00' }), await send({ total: '3.00' })];
    for (const sent of [kept, early, late]) await fix(sent, '9.00');
    await fix(late, '7.00');
    const file = await exportNew();
    await restore();
    await sendAgain(early);
    await fix(kept, '8.00');
    expect((await resume(file)).voided).toHaveLength(2);
    await sendAgain(late);
    expect(await exportNew()).toBeUndefined();
    expect(await core().catalog.findForExport({ look: 'any' })).toEqual([]);

    await core().reviews.unvoid(see(late));
    expect(await exportNew()).toContain(late.id);
  });

  test('what the books have reversed stays void, unless they hold its correction', async () => {
    const restore = await the.server.backUp();
    const [voided, corrected] = [await send({ total: '1.00' }), await send({ total: '2.00' })];
    const first = await exportNew();
    await core().reviews.void(see(voided), 'Private');
    const correction = await send({ total: '3.00' }, { corrects: corrected.id });
    const second = await exportNew();
    await restore();
    await sendAgain(corrected);
    await resume(first, second);
    for (const sent of [voided, correction]) await sendAgain(sent);
    expect(await exportNew()).toBeUndefined();
    expect(await core().catalog.findForExport({})).toEqual([
      core().catalog.findById(correction.id).sequence,
    ]);
  });

  test('a file that does not follow from the earlier ones is refused', async () => {
    const [one, two] = [
      await send({ total: '1.00' }),
      await send({ total: '2.00' }, { refund: true }),
    ];
    const restore = await the.server.backUp();
    const first = await exportNew();
    await core().reviews.void(see(two), 'Private');
    const second = await exportNew();
    await restore();
    await expect(resume(first, first)).rejects.toThrow(`batch 2: line 2 posts ${one.id}`);
    await expect(resume(undefined, second)).rejects.toThrow(`batch 2: line 2 reverses ${two.id}`);
    expect((await resume(first, second)).voided).toEqual([two.id]);
  });
});

test('a document whose phone’s correction is in the books, and lost, is not posted', async () => {
  const originals = [await send({ total: '1.00' }), await send({ total: '2.00' })];
  const restore = await the.server.backUp();
  const corrections = [];
  for (const { id } of originals) corrections.push(await send({ total: '9.00' }, { corrects: id }));
  const file = await exportNew();
  await restore();
  expect(await resume(file)).toEqual({
    lacking: corrections.map(({ id }) => id),
    voided: originals.map(({ id }) => id),
  });
  await sendAgain(corrections[0]);
  expect(await exportNew()).toBeUndefined();
  expect(await core().catalog.findForExport({})).toEqual([
    core().catalog.findById(corrections[0].id).sequence,
  ]);
});

test('a file may have been sorted, rearranged and totalled in a spreadsheet', async () => {
  const original = await send();
  const correction = await send({ merchant: 'Depot; 5" pipe' }, { corrects: original.id });
  await send({ total: '1.00', merchant: `Not ${correction.id}` });
  const restore = await the.server.backUp();
  const [headings, ...rows] = parse(await exportNew(), { bom: true });
  await restore();
  const changed = [['January'], headings, ...rows.reverse(), ['Sum']].map((row) => row.reverse());
  expect(await resume(stringify(changed, { delimiter: ';' }))).toEqual({ lacking: [], voided: [] });
  expect(await exportNew()).toBeUndefined();
});

test('a row of the administrator’s columns that names two documents is refused', async () => {
  await useColumns('{merchant} {id}');
  await send({ merchant: '20270105-0000012345' });
  const restore = await the.server.backUp();
  const file = await exportNew();
  await restore();
  await expect(resume(file)).rejects.toThrow('line 2 has several document ids');
});
