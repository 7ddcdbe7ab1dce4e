import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { MAX_STATEMENT_BYTES } from '../../../office/statements/import/statementFile';
import { startTestServer, TestClient, testJpeg } from '../../../testing';
import { OfficeClient, receipt } from '../../../testing/officeClient';

const HEADINGS = 'Transaction Date,Card No.,Description,Debit,Credit';
let server, ana, clerk, users;

beforeEach(async () => {
  server = await startTestServer();
  users = {
    ana: await server.addUser('ana', { displayName: 'Ana <i>' }),
    bo: await server.addUser('bo', { displayName: 'Bo', licensed: false }),
  };
  await server.addUser('clerk', { office: true, licensed: false });
  [ana, clerk] = [new TestClient(server), new OfficeClient(server)];
  await Promise.all([ana.signIn('ana'), clerk.enter('clerk')]);
});
afterEach(async () => {
  [ana, clerk].forEach((client) => client.close());
  await server.stop();
});

const readPage = async (address) => (await clerk.get(address)).bytes.toString();
const upload = async (lines) =>
  (await clerk.postFile('statements', lines.join('\n'))).headers.location;
const readReport = () => server.core.statements.reports.read(1);
const sendReceipt = async (values) =>
  ana.create(receipt([await ana.upload(testJpeg(randomUUID()))], { last4: '1111', ...values }));

/** Card 1111 is Ana's and 2222 is Bo's. Returns the address of each charge's page. */
async function importStatement(lines) {
  await clerk.post(await upload([HEADINGS, ...lines]), {});
  await clerk.post('statements/1/holder', { card: '1111', holder: users.ana.id });
  await clerk.post('statements/1/holder', { card: '2222', holder: users.bo.id });
  return (await readReport()).charges.map(({ id }) => `statements/1/charges/${id}`);
}

test('a file is asked about and shown before it is kept, and is kept once', async () => {
  const preview = await upload(['Date,Description,Amount', '01/02/2027,<b>DEPOT,42.50']);
  expect(await readPage(preview)).toContain('Does the month or the day come first?');
  expect((await clerk.post(preview, {})).status).toBe(400);
  const answered = `${preview}&dateOrder=month-first&chargeSign=positive`;
  expect(await readPage(answered)).toContain('Whose card is this?');
  const complete = `${answered}&holder=${users.ana.id}`;
  expect(await readPage(complete)).toMatch(/1 charge for 42.50[^]*2027-01-02[^]*&lt;b&gt;DEPOT/);
  expect(await readPage('statements')).toContain('No statement yet');

  expect((await clerk.post(complete, {})).headers.location).toBe('1?added=1');
  expect((await clerk.post(complete, {})).headers.location).toBe('1?added=0');
  expect((await readReport()).charges).toMatchObject([
    { cents: 4250, holder: { username: 'ana' } },
  ]);
  expect(await readPage('statements/1')).not.toMatch(/<b>|<i>/);

  await clerk.post('statements/1/remove', {});
  expect((await clerk.post('statements/1/remove', {})).status).toBe(303);
  expect((await clerk.get('statements/1')).status).toBe(404);
});

test('a file that is unreadable, too large, forged or no longer held is refused with the reason', async () => {
  const unreadable = await clerk.get(
    await upload([HEADINGS, '2027-01-02,1111,A,1.00,', '2027-01-02,1111,B,ten,']),
  );
  expect([unreadable.status, unreadable.bytes.toString()]).toEqual([
    400,
    expect.stringContaining('line 3'),
  ]);
  expect(await readPage('statements/preview?upload=gone')).toContain('Choose it again');
  expect((await clerk.postFile('statements', HEADINGS, { formToken: 'other' })).status).toBe(403);

  // The length alone is sent, so the refusal cannot have waited for the file.
  const headers = {
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': 2 * MAX_STATEMENT_BYTES,
  };
  const large = await clerk.post('statements', {}, headers);
  expect([large.status, large.bytes.toString()]).toEqual([
    413,
    expect.stringContaining('larger than 20 MB'),
  ]);
});

test('a statement says what it shares with an overlapping one, since both totals count that', async () => {
  const [first, shared] = ['2026-12-30,1111,A,1.00,', '2027-01-02,1111,B,2.50,'];
  await importStatement([first, shared]);
  expect(await readPage('statements/1')).not.toContain('another statement, and');
  await clerk.post(await upload([HEADINGS, shared, '2027-01-04,1111,C,4.00,']), {});
  for (const number of [1, 2]) {
    expect(await readPage(`statements/${number}`)).toContain('1 charge for 2.50 with another');
  }
});

test('a tip is accepted with its fix once, a stale page changes nothing, and both are undone', async () => {
  const documentId = await sendReceipt({
    merchant: 'Casa Verano',
    total: '40.00',
    date: '2027-01-02',
  });
  const [dinner, other] = await importStatement([
    '2027-01-02,1111,TST* CASA VERANO,48.00,',
    '2027-01-03,1111,SHELL OIL,62.16,',
  ]);
  expect(await readPage(dinner)).toMatch(/A tip of 8.00 \(20%\)[^]*name="total"[^>]* checked/);
  const accept = () => clerk.post(`${dinner}/tie`, { documentId, total: 'on' });
  await Promise.all([accept(), accept()]);
  await accept();
  expect(await clerk.list()).toMatchObject({ count: 1, sum: '48.00' });
  expect(await server.documents()).toHaveLength(2);

  expect(await readPage(dinner)).not.toMatch(/The server[^\n]*tied it/);
  expect((await clerk.post(`${dinner}/refuse`, { documentId })).status).toBe(409);
  const stale = await clerk.post(`${other}/tie`, { documentId, total: 'on' });
  expect(stale.status).toBe(409);
  expect(await clerk.list()).toMatchObject({ sum: '48.00' });
  expect((await readReport()).charges.map(({ state }) => state)).toEqual(['tied', 'open']);
  await clerk.post(`${dinner}/untie`, { documentId });
  expect((await readReport()).totals.tied.count).toBe(0);
  expect(await clerk.list()).toMatchObject({ count: 1, sum: '40.00' });
});

test('a refused receipt is no longer proposed, and can still be chosen', async () => {
  const documentId = await sendReceipt({
    merchant: 'Casa Verano',
    total: '40.00',
    date: '2027-01-02',
  });
  const [dinner] = await importStatement(['2027-01-02,1111,TST* CASA VERANO,48.00,']);
  await clerk.post(`${dinner}/refuse`, { documentId });
  expect(await readPage(dinner)).toMatch(
    new RegExp(`No receipt is proposed[^]*receipt=${documentId}`),
  );
  expect(await readPage(`${dinner}?receipt=${documentId}`)).toContain(`${documentId}/pages/1`);
  await clerk.post(`${dinner}/tie`, { documentId });
  expect((await readReport()).totals.tied.count).toBe(1);
  expect(await clerk.list()).toMatchObject({ sum: '40.00' });

  // This fix is the clerk's own, so it outlasts the tie.
  const { reviews } = server.core;
  const seen = { documentId, revision: reviews.read(documentId).revision, clerk: users.bo };
  await reviews.edit(seen, { values: { total: '41.00' } });
  await clerk.post(`${dinner}/untie`, { documentId });
  expect(await clerk.list()).toMatchObject({ sum: '41.00' });
});

test('a fee is explained, the rest is chased once, and the page names who cannot be reached', async () => {
  const [fee] = await importStatement([
    '2027-01-01,1111,=ANNUAL FEE,95.00,',
    '2027-01-02,1111,SHELL OIL,62.16,',
    '2027-01-03,2222,LOWES,10.00,',
  ]);
  const blank = await clerk.post(`${fee}/explain`, { reason: ' ', job: 'kept-job' });
  expect([blank.status, blank.bytes.toString()]).toEqual([
    409,
    expect.stringContaining('kept-job'),
  ]);
  await clerk.post(`${fee}/explain`, { reason: 'Bank fee', job: '' });
  expect(await readPage('statements/1')).toMatch(
    /Ask for 1 receipt<[^]*Cannot be reached[^]*Bo<.*no license/,
  );
  expect((await clerk.post('statements/1/chase', {})).headers.location).toBe('../1?asked=1');
  expect((await clerk.post('statements/1/chase', {})).headers.location).toBe('../1?asked=0');
  expect((await readReport()).charges.map(({ asked }) => asked)).toEqual([false, true, false]);

  const rows = parse((await clerk.get('statements/1/csv')).bytes, { bom: true });
  expect(rows).toHaveLength(4);
  expect(rows[1]).toContain("'=ANNUAL FEE");
});

test('a long statement is paged, and the way back leads to the page with the charge', async () => {
  const lines = Array.from({ length: 120 }, (_, at) => `2027-01-02,1111,SHOP ${at},${at + 1}.25,`);
  const addresses = await importStatement(lines);
  const listShown = async (query) =>
    (await readPage(`statements/1${query}`)).match(/statements\/1\/charges\/[\w-]+/g);
  expect(await listShown('')).toEqual(addresses.slice(0, 50));
  expect(await listShown('?page=9')).toEqual(addresses.slice(100));
  expect(await listShown(`?at=${addresses[50].split('/').at(-1)}`)).toEqual(
    addresses.slice(50, 100),
  );
  expect(
    (await clerk.post(`${addresses[0]}/explain?search=117.25`, { reason: 'Fee' })).headers.location,
  ).toContain(addresses[116].split('/').at(-1));
  expect(await readPage(`${addresses[119]}?show=explained`)).toContain(
    `${addresses[0]}?show=explained">Previous`,
  );
  expect((await clerk.get(addresses[0].replace('/1/', '/2/'))).status).toBe(404);
  expect(await listShown('?search=shop+117.25')).toHaveLength(1);
});
