import { randomUUID } from 'node:crypto';
import type { Submission } from '../../../../src/common/api/protocol';
import { toDay } from '../../../../src/common/utils/days';
import { markPagesRemoved } from '../../../store/removedPages';
import { startTestServer, TestClient, testJpeg, type TestServer } from '../../../testing';
import { OfficeClient, receipt } from '../../../testing/officeClient';

const CARD = '4111 1111 1111 1111';
const ENTITIES: Record<string, string> = { lt: '<', gt: '>', quot: '"', amp: '&', '#39': "'" };
const unescape = (html: string) => html.replace(/&(#?\w+);/g, (all, name) => ENTITIES[name] ?? all);

let server: TestServer;
let ana: TestClient, pat: OfficeClient, sam: OfficeClient;

beforeAll(async () => {
  server = await startTestServer();
  await server.addUser('ana', { displayName: 'Ana' });
  await server.addUser('pat', { office: true, licensed: false, displayName: 'Pat' });
  await server.addUser('sam', { office: true, licensed: false, displayName: 'Sam' });
  await server.setList('jobs', 'Job Number,Job Name\n01040,Quarry Road\n02200,Riverside School\n');
  await server.configure((yaml) => {
    const choice = { key: 'use', label: 'Use', type: 'text', choices: ['Fuel', 'Tools'] };
    yaml.addIn(['documentTypes', 'cc_receipt', 'fields'], choice);
  });
  [ana, pat, sam] = [new TestClient(server), new OfficeClient(server), new OfficeClient(server)];
  await Promise.all([ana.signIn('ana'), pat.enter('pat'), sam.enter('sam')]);
});

afterAll(async () => {
  [ana, pat, sam].forEach((client) => client.close());
  await server.stop();
});

async function send(values: Record<string, string>, changes: Partial<Submission> = {}) {
  const refs = changes.uploadedRefs ?? [await ana.upload(testJpeg(randomUUID()))];
  const date = toDay(Date.now());
  return ana.create(receipt(refs, { date, ...values }, { suggestedKeys: ['total'], ...changes }));
}

/** A page as a browser has it. `post` sends one of its forms, and follows a redirect. */
async function open(
  clerk: OfficeClient,
  address: string,
  reply = clerk.get(`documents/${address}`),
) {
  const { status, headers, bytes } = await reply;
  if (status === 303) return open(clerk, String(headers.location).replace('../', ''));
  const html = bytes.toString();
  const inputs = html.matchAll(/<input name="value\.(\w+)"[^>]* value="([^"]*)"/g);
  const values = Object.fromEntries([...inputs].map(([, key, value]) => [key, unescape(value!)]));
  return {
    status,
    address,
    html,
    values,
    text: unescape(html.replace(/<[^>]+>/g, '').replace(/\s+/g, ' ')),
    post(name: string, typed: Record<string, string> = {}): ReturnType<typeof open> {
      const form = new RegExp(
        `documents/([\\w-]+/${name}\\b[^"]*)".*?"revision" value="(\\w*)`,
        's',
      );
      const [, action = '', revision = ''] = form.exec(html)!;
      const shown = Object.entries(values).map(([key, value]) => [`value.${key}`, value]);
      const fields = { ...Object.fromEntries(shown), revision, ...typed };
      return open(clerk, action, clerk.post(`documents/${unescape(action)}`, fields));
    },
  };
}

test('a check leads to the next, and the end of the list to what is left', async () => {
  const [last, first] = [await send({ merchant: 'Walk A' }), await send({ merchant: 'Walk B' })];
  const skipped = await send({ merchant: 'Walk C' });
  let page = await (await open(pat, `${first}?search=walk&look=any`)).post('check');
  expect(page.address).toBe(`${last}?done=${first}&search=walk&look=any`);
  expect(page.text).toContain('Checked Walk B 42.50');

  page = await page.post('check');
  expect(page.text).toContain('1 document still needs a look.');
  expect(page.html).toContain(`documents/${skipped}?search=walk`);
  page = await (await open(pat, `${skipped}?look=any`)).post('check');
  expect(page.text).toContain('Nothing needs a look');
});

test('a typed total that the page does not show is pointed at, with the printed one', async () => {
  const lines = [{ text: 'TOTAL 83.49', box: [0.1, 0.5, 0.8, 0.05] }];
  const id = await send({ merchant: 'Typo', total: '88.49' }, { pageTexts: [{ lines }] } as never);
  const page = await open(pat, id);
  expect(page.text).toContain('not found on the page. Use 83.49, as read there');
  expect(unescape(page.html)).toContain('data-place="{"page":1,"box":[0.1,0.5,0.8,0.05]}"');

  const next = await page.post('check', {
    'value.total': '$83,49',
    'value.jobNumber': 'riverside',
  });
  expect(next.text).toContain('Fixed Typo: Total 88.49 → 83.49, Job number Quarry Road (01040) →');
  const [fixed = ''] = (await pat.list({ search: 'typo' })).ids;
  const { text, values } = await open(pat, fixed);
  expect(values).toMatchObject({ total: '83.49', jobNumber: '02200' });
  expect(text).toMatch(/Pat checked it.*Pat fixed it Total: 88.49 → 83.49.*Ana sent it/);
  expect(text).not.toContain('not found');
  expect((await open(pat, id)).html).not.toContain('id="check"');
});

test('a refused edit keeps all that was typed, as text, with each error', async () => {
  const typed = { merchant: '"><script>x</script>', total: '-5', last4: '48a', date: '2999-01-01' };
  const fields = Object.entries({ ...typed, use: 'Beer' }).map(([key, it]) => [`value.${key}`, it]);
  const shown = await open(pat, await send({ merchant: 'Errors' }));
  const page = await shown.post('check', { ...Object.fromEntries(fields), refund: 'on' });
  expect(page).toMatchObject({ status: 422, values: typed });
  expect(page.text).toMatch(/in the future.*tick Refund.*exactly 4 digits.*Choose one of these/);
  expect(page.html).toMatch(/name="refund"[^>]* checked/);
  expect(page.html).not.toContain('<script>x');
  expect((await pat.list({ search: 'errors', look: 'any' })).count).toBe(1);
});

test('a card number is stored only if the clerk says that it is none', async () => {
  for (const [answer, kept] of [
    ['mask', '****1111'],
    ['none', CARD],
  ] as const) {
    const shown = await open(pat, await send({ merchant: answer }));
    const typed = { 'value.merchant': `${answer} ${CARD}`, 'value.last4': CARD };
    const asked = await shown.post('check', typed);
    expect([asked.status, asked.values.last4]).toEqual([400, '1111']);
    await asked.post('check', { 'card.merchant': answer });
    expect((await server.documents()).at(-1)?.fieldValues.merchant).toBe(`${answer} ${kept}`);
  }
});

test('a stale form overwrites nothing, shows the other change and keeps its own', async () => {
  const id = await send({ merchant: 'Race' });
  const [mine, theirs] = [await open(pat, id), await open(sam, id)];
  await theirs.post('check', { 'value.total': '50.00' });
  const asked = await mine.post('check', { 'value.merchant': CARD });
  const page = await mine.post('check', { 'value.tax': '1.25' });
  for (const { text } of [asked, page]) {
    expect(text).toMatch(/Nothing was saved.*Sam fixed it.*Total: 42.50 → 50.00/);
  }
  expect(page).toMatchObject({ status: 409, values: { total: '50.00', tax: '1.25' } });
  await page.post('check');
  expect((await server.documents()).at(-1)?.fieldValues).toMatchObject({
    total: '50.00',
    tax: '1.25',
  });
});

test('crossed changes show both sets of values, and one step settles them', async () => {
  const id = await send({ merchant: 'Crossed' });
  await (await open(pat, id)).post('check', { 'value.total': '10.00', 'value.tax': '1.00' });
  const phones = await send({ merchant: 'Crossed', total: '20.00' }, { corrects: id });
  const [present = ''] = (await pat.list({ look: 'crossed' })).ids;
  const page = await open(pat, present);
  expect(page.text).toMatch(/both changed.*Total(10.0020.00|20.0010.00)/);
  expect(page.html).not.toContain('aria-keyshortcuts="Enter"');
  const office = (await server.documents()).find(
    ({ correctedBy, corrects }) => correctedBy && corrects === id,
  );
  const [version, sum] = present === phones ? [office!.serverDocId, '10.00'] : [phones, '20.00'];
  await page.post('keep', { version });
  expect(await pat.list({ search: 'crossed' })).toMatchObject({ count: 1, sum });
  expect((await pat.list({ search: 'crossed', look: 'any' })).count).toBe(0);
});

test('a check leaves a duplicate listed, and a void needs a reason and can be undone', async () => {
  const [one, other] = [await send({ merchant: 'Twin' }), await send({ merchant: 'Twin' })];
  const shown = await open(pat, other);
  expect(shown.html).toContain(`documents/${one}/pages/1`);
  expect((await shown.post('check')).text).toContain('Still a likely duplicate');
  expect((await pat.list({ look: 'duplicate' })).ids).toEqual([other, one]);

  expect((await shown.post('void', { reason: ' ' })).status).toBe(400);
  const next = await shown.post('void', { reason: `<b>Twice ${CARD}` });
  expect((await pat.list({ search: 'twin' })).ids).toEqual([one]);
  expect((await open(pat, other)).text).toMatch(/Void: “<b>Twice \*{4}1111”.*is not recalled/);

  const back = await next.post('unvoid');
  expect(back.address).toBe(other);
  await back.post('not-duplicate');
  expect((await pat.list({ look: 'duplicate' })).ids).toEqual([]);
  expect((await pat.list({ search: 'twin' })).count).toBe(2);
});

test('two clerks do not void both of two duplicates', async () => {
  const [one, other] = [await send({ merchant: 'Pair' }), await send({ merchant: 'Pair' })];
  const [mine, theirs] = [await open(pat, one), await open(sam, other)];
  await theirs.post('void', { reason: 'Twice', twin: one });
  const page = await mine.post('void', { reason: 'Twice', twin: other });
  expect(page.text).toContain('Its likely duplicate has been voided meanwhile');
  expect((await pat.list({ search: 'pair' })).ids).toEqual([one]);
});

test('the history has the batch, and the page says what becomes of a fix', async () => {
  const id = await send({ merchant: 'Posted' });
  await pat.post('batches', { number: '1' });
  expect((await open(pat, id)).text).toMatch(/goes into the next batch.*Pat posted it in batch 1/);

  markPagesRemoved(server.core.context.db, server.core.catalog.findById(id)!.sequence, '');
  expect((await open(pat, id)).text).toContain('cannot be delivered, since the pages were removed');
});

test('a retake names its page, and is not promised to a sender who cannot answer', async () => {
  const uploadedRefs = await Promise.all(['1', '2'].map((page) => ana.upload(testJpeg(page))));
  const id = await send({ merchant: 'Retake' }, { uploadedRefs });
  const asked = await (await open(pat, id)).post('retake', { note: 'Blurred', page: '2' });
  expect(asked.text).toMatch(/retake of page 2 “Blurred” Ana sees this on Home/);

  server.unlicense('ana');
  expect((await open(pat, id)).text).toMatch(/“Blurred” Ana has no license/);
  server.license('ana');

  const { requests, catalog } = server.core;
  const request = requests.findForDocument(catalog.findById(id)!)!;
  await ana.call('PUT', `/requests/${request.id}/decline`, { reason: 'lost' });
  expect((await open(pat, id)).text).toMatch(/Ana cannot retake it: Lost it.*Ask for a retake/);
});

test('a tied receipt links to its charge, and has the tie in its history', async () => {
  const id = await send({ merchant: 'Shell', total: '62.16', last4: '1111' });
  const file = `Date,Card No.,Description,Debit\n${toDay(Date.now())},1111,SHELL <OIL>,62.16`;
  await pat.post(String((await pat.postFile('statements', file)).headers.location), {});
  const { charges } = (await server.core.statements.reports.read(1))!;
  await server.core.statements.decisions.tie(
    { chargeId: charges[0]!.id, documentId: id },
    { username: 'pat', displayName: 'Pat' },
  );
  const { text, html } = await open(pat, id);
  expect(text).toMatch(/Tied to the card charge SHELL <OIL>, 62.16.*History.*tied it to the card/);
  expect(html).toContain(`href="../statements/1/charges/${charges[0]!.id}"`);
});

test('a fix that moves a document just ahead in a sorted list does not lead back to it', async () => {
  const id = await send({ merchant: 'Sorted', total: '1' });
  const next = await send({ merchant: 'Sorted', total: '3' });
  const shown = await open(pat, `${id}?search=sorted&sort=amount`);
  expect((await shown.post('check', { 'value.total': '2' })).address).toContain(next);
});
