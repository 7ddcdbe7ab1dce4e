import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import type { Submission } from '../../../src/common/api/protocol';
import { recover } from '../../recovery/recover';
import { invoice, startTestServer, TestClient, testJpeg, type TestServer } from '../../testing';
import { OfficeClient, receipt } from '../../testing/officeClient';
import { numberedPages, testPdf } from '../../testing/pdfs';
import { readZip } from '../../testing/readZip';

let server: TestServer;
let ana: TestClient, bo: TestClient, clerk: OfficeClient;

async function start(dataDir?: string) {
  server = await startTestServer({ dataDir });
  await server.addUser('ana', { displayName: 'Ana Muñoz' });
  await server.addUser('bo');
  await server.addUser('clerk', { office: true, licensed: false });
  [ana, bo, clerk] = [new TestClient(server), new TestClient(server), new OfficeClient(server)];
  await Promise.all([ana.signIn('ana'), bo.signIn('bo'), clerk.enter('clerk')]);
}

async function stop() {
  [ana, bo, clerk].forEach((client) => client.close());
  await server.stop();
}

beforeEach(() => start());
afterEach(stop);

async function send(phone: TestClient, values = {}, changes: Partial<Submission> = {}) {
  return phone.create(receipt([await phone.upload(testJpeg(randomUUID()))], values, changes));
}

const printed = (text: string): Partial<Submission> => ({
  pageTexts: [{ lines: [{ text, box: [0, 0, 1, 0.1] }] }],
});

test('every typed word must match a field, the sender or the page', async () => {
  const cafe = await send(
    ana,
    { merchant: "Café O'Neil", total: '216' },
    printed('SKU0042 東京都'),
  );
  const depot = await send(bo, { total: '2160', date: '2026-12-31', last4: '0042' });
  const expected: Record<string, string[]> = {
    'CAFE oneil': [cafe],
    munoz: [cafe],
    '216': [cafe],
    '$216,00': [cafe],
    '2,160.00': [depot],
    sku0042: [cafe],
    '42': [depot, cafe],
    東京: [cafe],
    dep: [depot],
    '2026-12-31': [depot],
    'cafe depot': [],
    'cafe" OR "depot': [],
    '* ( _': [],
    [depot]: [depot],
  };
  for (const [search, ids] of Object.entries(expected)) {
    const { ids: found, count } = await clerk.list({ search });
    expect({ search, found, count }).toEqual({ search, found: ids, count: ids.length });
  }
  expect((await clerk.list({ card: '0042', job: '01040' })).ids).toEqual([depot]);
  expect((await clerk.list({ from: '2026-12-01', to: '2026-12-31' })).ids).toEqual([depot]);
  expect((await clerk.list({ from: '2027-01-02' })).ids).toEqual([cafe]);
  expect((await clerk.list({ from: '2027-01-06', search: 'cafe' })).ids).toEqual([]);
  expect(await clerk.list({ kind: 'ap_invoice' })).toMatchObject({ ids: [], count: 0 });
  expect((await clerk.get('?from=2027-02-30')).status).toBe(400);
});

test('the sum subtracts refunds and counts only the last correction, in any order', async () => {
  const first = await send(ana, { total: '100' });
  const twin = await send(bo, { total: '100', merchant: 'DE POT' }, { suggestedKeys: ['total'] });
  await send(ana, { total: '30' }, { refund: true });
  expect((await clerk.list({ look: 'duplicate' })).ids).toEqual([twin, first]);
  expect(await clerk.list({ look: 'suggested' })).toMatchObject({ ids: [twin], sum: '100.00' });

  await send(ana, { total: '11' }, { corrects: first });
  const last = await send(ana, { total: '12' }, { corrects: first });
  expect(await clerk.list()).toMatchObject({ count: 3, sum: '82.00' });
  expect(await clerk.list({ search: 'depot ana' })).toMatchObject({ count: 2, sum: '−18.00' });
  expect((await clerk.list({ look: 'duplicate' })).ids).toEqual([]);
  expect((await clerk.list({ search: first })).ids).toEqual([last]);

  // After a restore, the original may come again later than its correction.
  const lost = '20270105-0000000000';
  await send(bo, { total: '1' }, { corrects: lost });
  expect(await send(bo, { total: '500' }, { serverDocId: lost })).toBe(lost);
  expect(await clerk.list()).toMatchObject({ count: 4, sum: '83.00' });
});

test('exports keep typed text as text, and a zip says which PDFs it lacks', async () => {
  const id = await send(ana, { merchant: '=cmd|calc', tax: '1' }, { refund: true });
  const csv = (await clerk.get('export.csv')).bytes;
  expect(parse(csv, { bom: true, columns: true })).toMatchObject([
    {
      Document: id,
      Amount: '-42.50',
      Tax: '-1.00',
      Merchant: "'=cmd|calc",
      'Job number': '="01040"',
    },
  ]);
  const pdf = await clerk.get(`documents/${id}/pdf`);
  expect(pdf.headers['content-disposition']).toMatch(/^attachment/);

  await server.delivered();
  await rm(server.data.pages, { recursive: true });
  const files = readZip((await clerk.get('export.zip')).bytes);
  expect(String(files.get('missing PDFs.txt'))).toContain(`${id}: Page 1 is missing`);
});

test('only its sender sees a request for a retake, until a correction closes it', async () => {
  const id = await send(ana, { merchant: '<script>x</script>' });
  expect((await clerk.post(`documents/${id}/retake`, { note: ' ' })).status).toBe(400);
  await clerk.post(`documents/${id}/retake`, { note: 'Blurred <b>' });
  expect((await clerk.get(`documents/${id}`)).bytes.toString()).not.toMatch(/<script>x|<b>/);
  expect((await ana.call('GET', '/retakes')).json).toMatchObject({
    retakes: [{ serverDocId: id, note: 'Blurred <b>', askedBy: 'clerk' }],
  });
  expect((await bo.call('GET', '/retakes')).json).toEqual({ retakes: [] });
  expect(await clerk.list({ look: 'retake' })).toMatchObject({ ids: [id], count: 1 });
  await send(ana, {}, { corrects: id });
  expect((await ana.call('GET', '/retakes')).json).toEqual({ retakes: [] });
});

test('a field user, a forged form and an ended session get nothing', async () => {
  const id = await send(ana);
  const outsider = new OfficeClient(server);
  expect((await outsider.enter('bo')).status).toBe(401);
  const asBo = { authorization: `Bearer ${bo.token}`, cookie: `__Secure-office=${bo.token}` };
  const ofDocument = ['', '/pdf', '/thumbnail', '/pages/1', '/imported'].map(
    (end) => `documents/${id}${end}`,
  );
  for (const address of ['', 'export.csv', 'export.zip', ...ofDocument]) {
    const { status, bytes } = await outsider.get(address, asBo);
    expect([address, status, bytes.length]).toEqual([address, 303, 0]);
  }
  outsider.close();

  const retake = `documents/${id}/retake`;
  expect((await clerk.post(retake, { note: 'x', formToken: '' })).status).toBe(403);
  expect((await clerk.post(retake, { note: 'x' }, { 'sec-fetch-site': 'same-site' })).status).toBe(
    403,
  );
  expect((await clerk.post('sign-in', {}, { origin: 'https://other.example' })).status).toBe(403);
  expect((await clerk.list({ look: 'retake' })).ids).toEqual([]);
  expect((await clerk.enter('clerk', '?next=//other.example')).headers.location).toBe('./');

  await clerk.post('sign-out', {});
  expect((await clerk.get('')).status).toBe(303);
});

test('the sign-in page can load its styles and scripts', async () => {
  const outsider = new OfficeClient(server);
  const page = (await outsider.get('sign-in')).bytes.toString();
  const addresses = page.match(/assets\/[\w.]+/g) ?? [];
  const replies = await Promise.all(addresses.map((address) => outsider.get(address)));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  outsider.close();
});

test('an imported PDF is shown unchanged, and only in a sandbox', async () => {
  const pdf = await testPdf(numberedPages(2));
  const ref = (await ana.begin(randomUUID(), pdf)).headers['uploaded-ref'];
  const id = await ana.create(invoice([String(ref)]));
  for (const end of ['imported', 'pdf']) {
    const { bytes, headers } = await clerk.get(`documents/${id}/${end}`);
    expect(bytes.equals(pdf)).toBe(true);
    expect(headers['content-security-policy']).toMatch(/; sandbox(;|$)/);
    expect(headers['x-content-type-options']).toBe('nosniff');
  }
  expect((await clerk.get(`documents/${id}/pages/1`)).status).toBe(404);
});

test('documents are found after a recovery', async () => {
  const id = await send(ana, {}, printed('grommet'));
  await server.restart(async () => {
    for (const end of ['', '-wal', '-shm']) await rm(server.data.database + end, { force: true });
    await recover(server.data);
  });
  await server.addUser('clerk', { office: true });
  await clerk.enter('clerk');
  expect((await clerk.list({ search: 'grommet ana' })).ids).toEqual([id]);
});

test('documents that release 1.0 stored are found by their fields', async () => {
  await stop();
  const folder = await mkdtemp(path.join(tmpdir(), 'capture-office-'));
  await cp(path.join(__dirname, '../../../test/formats/server-1/data'), folder, {
    recursive: true,
  });
  await start(folder);
  const stored = await server.documents();
  expect((await clerk.list()).count).toBe(stored.length);
  const { serverDocId, fieldValues } = stored[0]!;
  const { ids } = await clerk.list({ search: Object.values(fieldValues).join(' ').slice(0, 200) });
  expect(ids).toContain(serverDocId);
  await server.stop();
  await rm(folder, { recursive: true });
});

test('a removed sender is not said to see a request for a retake, and gets no new one', async () => {
  const [asked, other] = [await send(ana), await send(ana, { total: '1' })];
  await clerk.post(`documents/${asked}/retake`, { note: 'Blurred' });
  server.removeUser('ana');
  await clerk.post(`documents/${other}/retake`, { note: 'Blurred' });
  expect((await clerk.list({ look: 'retake' })).ids).toEqual([asked]);
  for (const id of [asked, other]) {
    const page = (await clerk.get(`documents/${id}`)).bytes.toString();
    expect(page).toContain('was removed');
    expect(page).not.toMatch(/sees this on Home|Ask for a retake/);
    expect(page.includes('Withdraw the request')).toBe(id === asked);
  }
});

test('an export keeps a field that is named like the Amount or Date column but does not fill it', async () => {
  await server.configure((yaml) => {
    const fields = ['documentTypes', 'cc_receipt', 'fields'];
    yaml.addIn(fields, { key: 'amount', label: 'Litres', type: 'number' });
    yaml.setIn([...fields, 0, 'type'], 'text');
  });
  await send(ana, { amount: '30', date: 'last Monday' });
  expect(parse((await clerk.get('export.csv')).bytes, { bom: true, columns: true })).toMatchObject([
    { Amount: '42.50', 'Other fields': 'date: last Monday, amount: 30' },
  ]);
});
