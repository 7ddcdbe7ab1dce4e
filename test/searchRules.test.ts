// The office pages and History are given the same documents, and must find the same.
import { randomUUID } from 'node:crypto';
import { startTestServer, testJpeg } from '../server/testing';
import { OfficeClient, receipt } from '../server/testing/officeClient';
import { makeSearchTexts, matchesSearch } from '../src/common/format/historySearch';

const INVOICE = { serverTypeId: 'invoice', routeQueueId: 'invoices' };
const invoice = (vendor, invoiceNumber) => ({
  ...INVOICE,
  fieldValues: { vendor, invoiceNumber, date: '2026-11-03', amount: '9.00' },
});
const other = { jobNumber: '77', total: '7.00' };
const DOCUMENTS = {
  bare: [{ ...other, merchant: 'McDonald' }],
  plural: [{ ...other, merchant: 'MCDONALDS' }],
  curled: [{ ...other, merchant: 'McDonald’s #88' }],
  spaced: [{ ...other, merchant: "Mc Donald's" }],
  hyphen: [{ merchant: 'Wal-Mart', jobNumber: '01040', total: '216.45', date: '2026-12-31' }],
  joined: [{ merchant: 'Walmart', jobNumber: '88', total: '2160.00' }],
  apart: [{ merchant: 'WAL MART Café', jobNumber: '88', total: '10.40' }],
  dashed: [{}, invoice('東京都 Tool', 'INV-20431')],
  solid: [{}, invoice('Acme', 'INV20431')],
};
const FOUND = {
  mcdonald: 'bare plural curled spaced',
  "McDonald's": 'plural curled spaced',
  walmart: 'hyphen joined apart',
  'wal-mart': 'hyphen joined apart',
  'mart CAFE': 'apart',
  INV20431: 'dashed solid',
  'inv-204': 'dashed solid',
  20431: 'dashed solid',
  京都: 'dashed',
  'job 01040': 'hyphen',
  1040: 'hyphen',
  '10.40': 'apart',
  '$10,4': 'apart',
  216: 'hyphen',
  '2,160': 'joined',
  105: '',
  '2026-12-31': 'hyphen',
  '12/31/2026': 'hyphen',
  '2026-11': 'dashed solid',
  '#': '',
  '# 88 mcd': 'curled',
  'walmart" OR "acme': '',
};

let server, client;
const [sent, names] = [[], new Map()];

async function send(name, values, changes = {}) {
  const submission = receipt([await client.upload(testJpeg(randomUUID()))], values, changes);
  const serverDocId = await client.create(submission);
  const kind = submission.serverTypeId === 'invoice' ? 'ap_invoice' : 'cc_receipt';
  sent.push({ ...submission, kind, serverDocId, pages: [] });
  names.set(serverDocId, name);
  return serverDocId;
}

const nameAll = (ids) => ids.map((id) => names.get(id)).join(' ');
const searchOffice = async (search) => nameAll((await client.list({ search })).ids.reverse());
function searchHistory(search) {
  const [texts, matches] = [makeSearchTexts(sent), matchesSearch(search)];
  return nameAll(sent.filter((_, at) => matches(texts[at])).map(({ serverDocId }) => serverDocId));
}

beforeAll(async () => {
  server = await startTestServer();
  await server.addUser('pat', { office: true });
  client = new OfficeClient(server);
  await Promise.all([client.signIn('pat'), client.enter('pat')]);
  for (const [name, [values, changes]] of Object.entries(DOCUMENTS)) {
    // Ids are derived from this, and some of the searches are digits that an id might begin with.
    const clientRequestId = `00000000-0000-4000-8000-00000000000${sent.length}`;
    await send(name, values, { ...changes, clientRequestId, capturedAt: '2027-01-05T12:00:00Z' });
  }
});
afterAll(async () => {
  client.close();
  await server.stop();
});

describe.each([
  ['the office', searchOffice],
  ['History', searchHistory],
])('%s', (_, search) => {
  test.each(Object.entries(FOUND))('finds by %s', async (typed, found) => {
    expect(await search(typed)).toBe(found);
  });
});

test('any id of a chain of corrections finds the latest, with or without its day', async () => {
  const first = await send('first', other);
  const second = await send('second', other, { corrects: first });
  const third = await send('third', other, { corrects: second });
  await send('latest', other, { corrects: third });
  for (const typed of [first, first.slice(9).toLowerCase(), `${second} depot`]) {
    expect(await searchOffice(typed)).toBe('latest');
    // History also lists the versions that were replaced.
    expect(searchHistory(typed)).toMatch(/second third latest$/);
  }
  expect(await searchOffice(`${first} walmart`)).toBe('');
});
