import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { invoice, startTestServer, testJpeg } from '../../testing';
import { OfficeClient, receipt } from '../../testing/officeClient';
import { readZip } from '../../testing/readZip';
import { DAY_MS } from '../../utils/time';

const PAT = { username: 'pat', displayName: 'Pat' };

let server, client;
beforeEach(async () => {
  let now = new Date(2027, 0, 6, 12).getTime();
  server = await startTestServer({ clock: { now: () => ++now } });
  await server.addUser('pat', { office: true });
  client = new OfficeClient(server);
  await Promise.all([client.signIn('pat'), client.enter('pat')]);
});
afterEach(async () => {
  client.close();
  await server.stop();
});

const upload = async () => [await client.upload(testJpeg(randomUUID()))];
const send = async (values = {}, changes = {}) =>
  client.create(receipt(await upload(), values, changes));
const download = async (number) => (await client.get(`batches/${number}/csv`)).bytes;

async function see(documentId) {
  await server.core.catalog.catchUp();
  return { documentId, revision: server.core.reviews.read(documentId).revision, clerk: PAT };
}

async function exportNew(fields = {}) {
  const number = String(server.core.batches.readNextNumber());
  const { headers } = await client.post('batches', { number, ...fields });
  if (headers.location !== `batches?made=${number}`) return [];
  return parse(await download(number), { bom: true, columns: true });
}

const listAmounts = (rows) => rows.map((row) => [row.Document, row.Amount]);

test('a batch has what is new by arrival, with the usual columns, and never changes', async () => {
  const first = await send({ date: '2027-01-05' }, { suggestedKeys: ['total'] });
  const usual = (await client.get('export.csv')).bytes;
  expect((await client.get('batches')).bytes.toString()).toContain('1 needs a look');
  expect(listAmounts(await exportNew())).toEqual([[first, '42.50']]);
  expect(await download(1)).toEqual(usual);
  expect(server.core.batches.list(1, 1)).toMatchObject([
    { needingLook: 1, by: { username: 'pat' } },
  ]);

  const late = await send({ date: '2026-11-02', total: '7.00' });
  expect(listAmounts(await exportNew())).toEqual([[late, '7.00']]);
  expect(await exportNew()).toEqual([]);
  await server.core.reviews.edit(await see(first), { values: { total: '1.00' } });
  await server.configure((yaml) => yaml.set('batches', { dateFormat: 'M/D/YY' }));
  expect(await download(1)).toEqual(usual);
});

test('a second click makes no second batch, even if more has arrived', async () => {
  await send();
  const clicks = [1, 2].map(() => client.post('batches', { number: '1' }));
  const places = (await Promise.all(clicks)).map(({ headers }) => headers.location);
  expect(places.sort()).toEqual(['batches?made=1', 'batches?taken=1']);
  await send({ total: '1.00' });
  await client.post('batches', { number: '1' });
  expect(server.core.batches.readNextNumber()).toBe(2);
});

test('a later fix or void is posted as a change, and an earlier one is not', async () => {
  const [fixed, voided] = [await send({ tax: '2.50' }), await send({ total: '9.00' })];
  await exportNew();
  const { reviews } = server.core;
  await reviews.void(await see(voided), 'Private');
  await reviews.void(await see(await send({ total: '3.00' })), 'Private');
  await reviews.edit(await see(fixed), { values: { total: '41.00' } });
  const latest = await reviews.edit(await see(fixed), { values: { total: '40.00' } });
  expect(await exportNew()).toMatchObject([
    { Document: voided, Amount: '-9.00', 'Other fields': 'Reverses batch 1' },
    { Document: fixed, Amount: '-42.50', Tax: '-2.50' },
    { Document: latest, Amount: '40.00', Tax: '2.50', 'Other fields': '' },
  ]);
  await reviews.unvoid(await see(voided));
  expect(listAmounts(await exportNew())).toEqual([[voided, '9.00']]);
});

test('a change of the settings that changes an amount is posted as a change', async () => {
  const fields = ['documentTypes', 'cc_receipt', 'fields'];
  await server.configure((yaml) =>
    yaml.setIn([...fields, 2], { key: 'cost', label: 'Cost', type: 'money' }),
  );
  const submission = receipt(await upload(), { cost: '12.00' });
  delete submission.fieldValues.total;
  const id = await client.create(submission);
  await exportNew();
  await server.configure((yaml) => yaml.deleteIn([...fields, 2]));
  expect(listAmounts(await exportNew())).toEqual([
    [id, '-12.00'],
    [id, ''],
  ]);
});

test('a batch can be held to a kind, and to what first arrived by a day', async () => {
  const [early, bill] = [await send(), await client.create(invoice(await upload()))];
  await server.advanceClock(DAY_MS / 2 - 60_000);
  await server.advanceClock(120_000);
  await client.enter('pat');
  const late = await send({ total: '5.00' });
  const fixed = await server.core.reviews.edit(await see(early), { values: { total: '6.00' } });
  const rows = await exportNew({ kind: 'cc_receipt', through: '2027-01-06' });
  expect(listAmounts(rows)).toEqual([[fixed, '6.00']]);
  expect((await exportNew()).map((row) => row.Document)).toEqual([bill, late]);
});

test('a batch of one kind has no row of another, even if a correction changed the kind', async () => {
  const id = await send();
  await exportNew();
  const bill = await client.create(invoice(await upload(), { corrects: id }));
  expect(listAmounts(await exportNew({ kind: 'cc_receipt' }))).toEqual([[id, '-42.50']]);
  expect(await exportNew({ kind: 'ap_invoice' })).toMatchObject([{ Document: bill }]);
});

test('if the journal has no room, what is said is true, and no batch leaves without it', async () => {
  const id = await send();
  const { reviews, context } = server.core;
  const full = Object.assign(new Error('No space'), { code: 'ENOSPC' });
  const append = jest.spyOn(context.pageFiles.history, 'append').mockImplementation(() => {
    throw full;
  });
  const { headers } = await client.post('batches', { number: '1' });
  expect(headers.location).toBe('batches?made=1');
  expect((await client.get('batches/1/csv')).bytes.toString()).toContain('no room');
  await expect(reviews.void(await see(id), 'Private')).rejects.toBe(full);
  expect(reviews.read(id).voided).toBeUndefined();
  append.mockRestore();
  expect((await download(1)).toString()).toContain(id);

  jest.spyOn(context.pageFiles.journal, 'append').mockRejectedValue(full);
  const fix = async (total) => reviews.edit(await see(id), { values: { total } });
  await fix('1.00');
  await expect(fix('2.00')).rejects.toBe(full);
  expect(reviews.read(id).present.record.fieldValues.total).toBe('1.00');
});

test('the administrator’s columns have plain values, and no formula', async () => {
  await server.setList('vendors', 'Vendor Id,Vendor Name\nV106,Cascade Pipe\n');
  const columns = [
    ['Date', '{date}'],
    ['Payee', '{merchant}{vendor.label}'],
    ['Net', '{amount}'],
    ['Job', '{jobNumber}'],
    ['Memo', '{kind} {invoiceNumber} {batch}'],
  ].map(([heading, value]) => ({ heading, value }));
  await server.configure((yaml) => yaml.set('batches', { dateFormat: 'mm/dd/yyyy', columns }));
  await send({ merchant: '=1+1' }, { refund: true });
  const fieldValues = { vendor: 'V106', invoiceNumber: '007', date: '2026-12-31', amount: '5' };
  await client.create(invoice(await upload(), { fieldValues }));
  await exportNew();
  expect((await download(1)).toString().split('\r\n')).toEqual([
    'Date,Payee,Net,Job,Memo',
    "01/05/2027,'=1+1,-42.50,01040,Receipt 1",
    '12/31/2026,Cascade Pipe,5.00,,Invoice 007 1',
    '',
  ]);
});

test('a batch’s zip has its file, and its PDFs under readable names', async () => {
  const id = await send({ merchant: 'A/B: Tools' });
  await exportNew();
  const files = readZip((await client.get('batches/1/zip')).bytes);
  expect([...files.keys()]).toEqual([
    `2027-01-05 A_B_ Tools 01040 42.50 ${id}.pdf`,
    'batch-0001.csv',
  ]);
  expect(files.get('batch-0001.csv')).toEqual(await download(1));
  expect((await client.get('batches/2/zip')).status).toBe(404);
});

test('a checked value is no longer exported as unconfirmed', async () => {
  const id = await send({}, { suggestedKeys: ['total'] });
  await server.core.reviews.check(await see(id));
  expect(await exportNew()).toMatchObject([{ Unconfirmed: '' }]);
});

test('a restored server makes no batch by itself', async () => {
  await send();
  const restore = await server.backUp();
  await exportNew();
  await restore();
  client.close();
  client = new OfficeClient(server);
  await client.enter('pat');
  expect(await exportNew()).toEqual([]);
  expect((await client.get('batches')).bytes.toString()).toContain('restored from a backup');
});
