import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { invoice, startTestServer, TestClient, testJpeg } from '../../testing';
import { OfficeClient, receipt } from '../../testing/officeClient';

const TYPES = {
  ticket: { serverTypeId: 'receiver-ticket', routeQueueId: 'receiver-tickets' },
  photo: { serverTypeId: 'job-photo', routeQueueId: 'job-photos' },
  invoice: {},
};
let server, ana, clerk;

beforeEach(async () => {
  server = await startTestServer();
  await server.addUser('ana');
  await server.addUser('clerk', { office: true, licensed: false });
  [ana, clerk] = [new TestClient(server), new OfficeClient(server)];
  await Promise.all([ana.signIn('ana'), clerk.enter('clerk')]);
});
afterEach(async () => {
  [ana, clerk].forEach((client) => client.close());
  await server.stop();
});

const upload = async () => [await ana.upload(testJpeg(randomUUID()))];
const sendReceipt = async (values, changes) => ana.create(receipt(await upload(), values, changes));
const send = async (type, fieldValues) =>
  ana.create(invoice(await upload(), { ...TYPES[type], fieldValues }));
const sendInvoice = (values) =>
  send('invoice', {
    vendor: 'V106',
    invoiceNumber: randomUUID(),
    date: '2027-01-04',
    amount: '900',
    ...values,
  });
const readPage = async (address) => (await clerk.get(address)).bytes.toString();

async function writeLists() {
  await server.setList('vendors', 'Vendor Number,Vendor Name\nV106,Ridge Steel\n');
  await server.setList(
    'jobs',
    'Job Number,Job Name\n01040,Río Clinic\n104,Depot <b>\n10401,Rio Dam',
  );
}

test('vendors show by name, also if they had none on arrival, and each kind has its sum', async () => {
  await sendInvoice();
  await writeLists();
  await sendInvoice();
  await sendReceipt();
  const page = await readPage('');
  expect(page.match(/<bdi>Ridge Steel</g)).toHaveLength(2);
  expect(page).toContain('01040 Río Clinic');
  expect(await clerk.list()).toMatchObject({ count: 3, sum: '42.50 + 1,800.00' });
});

test('the Job box takes a number, whole, or words of a name, and offers the list', async () => {
  await writeLists();
  const clinic = await sendReceipt({ jobNumber: '01040' });
  const depot = await sendReceipt({ jobNumber: '104', merchant: 'Rio Fuel' });
  const dam = await sendReceipt({ jobNumber: '10401' });
  const expected = {
    '01040': [clinic],
    1040: [clinic],
    'job 1040': [clinic],
    104: [depot],
    10: [],
    rio: [dam, clinic],
    'clin RÍO': [clinic],
    depot: [depot],
    '"*': [],
  };
  for (const [job, ids] of Object.entries(expected)) {
    expect([job, (await clerk.list({ job })).ids]).toEqual([job, ids]);
  }
  expect(JSON.parse(await readPage('suggestions?list=jobs&typed=rio+cl')).entries).toEqual([
    { value: '01040', label: 'Río Clinic' },
  ]);
  expect(await readPage('')).not.toContain('<b>');
});

test('an invoice has the tickets of its vendor and PO, until they are void', async () => {
  const received = { vendor: 'V106', receivedDate: '2027-01-04' };
  const ticket = await send('ticket', { ...received, poNumber: 'PO-0042' });
  await send('ticket', { ...received, vendor: 'V107', poNumber: '43' });
  const [matched, unmatched] = [
    await sendInvoice({ poNumber: '42' }),
    await sendInvoice({ poNumber: '43' }),
  ];
  const withoutOrder = await sendInvoice();
  expect((await clerk.list({ look: 'noTicket' })).ids).toEqual([withoutOrder, unmatched]);
  const { catalog, reviews } = server.core;
  expect(catalog.findTickets(catalog.findById(matched))).toEqual([catalog.findById(ticket)]);

  const { revision } = await reviews.read(ticket);
  await reviews.void({ documentId: ticket, revision, clerk: null }, 'Wrong yard');
  expect((await clerk.list({ look: 'noTicket', search: 'v106', sort: 'date' })).count).toBe(3);
  expect((await clerk.list({ look: 'void' })).ids).toEqual([ticket]);
});

test('pages follow the sort, and the way back leads to the page with the document', async () => {
  const amounts = Array.from({ length: 55 }, (_, at) => 1 + ((at * 7) % 55));
  const sent = await Promise.all(amounts.map((total) => sendReceipt({ total: String(total) })));
  const ordered = amounts.map((_, at) => sent[amounts.indexOf(55 - at)]);
  const { catalog } = server.core;
  const sort = '-amount';
  const findSequence = (place) => catalog.findById(ordered[place]).sequence;
  expect((await clerk.list({ sort })).ids).toEqual(ordered.slice(0, 50));
  const after = findSequence(49);
  expect(await readPage(`?sort=${sort}`)).toContain(`after=${after}">Next page`);
  expect((await clerk.list({ sort, after })).ids).toEqual(ordered.slice(50));
  expect(await readPage(`?sort=${sort}&after=${after}`)).toContain(`sort=${sort}">Previous page`);

  expect((await clerk.list({ sort, at: findSequence(30) })).ids).toEqual(ordered.slice(0, 50));
  expect((await clerk.list({ sort, at: findSequence(52) })).ids).toEqual(ordered.slice(52));
  expect(await catalog.findNeighbours(catalog.findById(ordered[50]), { sort })).toEqual({
    previous: ordered[49],
    next: ordered[51],
  });
});

test('reviewing starts at the first document that needs a look, and ends in a word of it', async () => {
  expect((await clerk.get('review')).headers.location).toBe('./?look=any');
  expect(await readPage('?look=any')).toContain('Nothing needs a look');
  const id = await sendReceipt({ date: '2026-12-31' }, { suggestedKeys: ['total'] });
  await sendReceipt({}, { unreadablePages: [1] });
  expect(await readPage('')).toMatch(/2 +need a look[^]*Unconfirmed 1<[^]*Unreadable 1</);
  expect((await clerk.get('review?month=2026-12&from=2027-01-01')).headers.location).toBe(
    `documents/${id}?from=2026-12-01&to=2026-12-31&look=any`,
  );
});

test('job photos show with their notes, and a missing page is marked', async () => {
  const id = await send('photo', { jobNumber: '1040', note: 'Crack <i>' });
  const grid = await readPage('?kind=job_photo&job=1040');
  expect(grid).toContain(`documents/${id}/thumbnail/1`);
  expect(grid).toContain('Crack &lt;i&gt;');
  expect(await readPage('')).not.toContain('Page missing');
  await server.delivered();
  await rm(server.data.pages, { recursive: true });
  expect(await readPage('')).toContain('Page missing');
});
