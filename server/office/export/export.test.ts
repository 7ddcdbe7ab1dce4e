import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { plainText } from '../../utils/plainText';
import { invoice, startTestServer, testJpeg } from '../../testing';
import { OfficeClient, receipt } from '../../testing/officeClient';
import { readZip } from '../../testing/readZip';

let server, client;
beforeEach(async () => {
  server = await startTestServer();
  await server.addUser('pat', { office: true });
  client = new OfficeClient(server);
  await Promise.all([client.signIn('pat'), client.enter('pat')]);
});
afterEach(async () => {
  client.close();
  await server.stop();
});

const upload = async () => [await client.upload(testJpeg(randomUUID()))];
const exportRows = async (query = '') =>
  parse((await client.get(`export.csv${query}`)).bytes, { bom: true, columns: true });

/** What a spreadsheet shows, but for the apostrophe before a formula. */
function readCell(cell) {
  if (!cell.startsWith('="')) return cell;
  return [...cell.matchAll(/"((?:[^"]|"")*)"/g)]
    .map(([, part]) => part.replaceAll('""', '"'))
    .join('');
}

test('a zip can be read from its start, as Java reads it', async () => {
  const id = await client.create(receipt(await upload()));
  const [zip, csv] = [await client.get('export.zip'), await client.get('export.csv')];
  const files = readZip(zip.bytes);
  const name = `2027-01-05 Depot 01040 42.50 ${id}.pdf`;
  expect([...files.keys()]).toEqual([name, 'documents.csv']);
  expect(files.get('documents.csv').equals(csv.bytes)).toBe(true);
  expect(files.get(name).toString('latin1')).toMatch(/^%PDF.*%%EOF\s*$/s);
});

test('nginx is told not to buffer an export, since it stops reading after 1 GB', async () => {
  for (const address of ['export.zip', 'export.csv']) {
    expect((await client.get(address)).headers['x-accel-buffering']).toBe('no');
  }
});

test('typed text is bare in the CSV only if no spreadsheet could take it for something else', async () => {
  const guarded = [
    '0042.1',
    '1E-5',
    'MAR-26',
    'ene 5',
    '1,234',
    '50%',
    '$5',
    '(5)',
    '5 PM',
    'TRUE',
  ];
  const bare = ['20431', 'Pending', "O'Neil & Sons"];
  for (const invoiceNumber of [...guarded, ...bare, '3/4" x 2']) {
    const submission = invoice(await upload());
    submission.fieldValues.invoiceNumber = invoiceNumber;
    await client.create(submission);
  }
  expect((await exportRows()).map((row) => row['Invoice number'])).toEqual([
    ...guarded.map((text) => `="${text}"`),
    ...bare,
    '="3/4"" x 2"',
  ]);
});

test('the sum follows the CSV when a money field is removed, and when it comes back', async () => {
  const fields = ['documentTypes', 'cc_receipt', 'fields'];
  const cost = { key: 'cost', label: 'Cost', type: 'money' };
  await server.configure((yaml) => yaml.setIn([...fields, 2], cost));
  const submission = receipt(await upload(), { cost: '12.00' });
  delete submission.fieldValues.total;
  await client.create(submission);
  expect(await client.list()).toMatchObject({ count: 1, sum: '12.00' });

  await server.configure((yaml) => yaml.deleteIn([...fields, 2]));
  expect(await exportRows()).toMatchObject([{ Amount: '' }]);
  expect(await client.list()).toMatchObject({ count: 1, sum: '0.00' });
  await server.configure((yaml) => yaml.addIn(fields, cost));
  expect(await client.list({ search: 'depot' })).toMatchObject({ count: 1, sum: '12.00' });
});

test('any text that intake takes is found, exported and delivered as it was stored', async () => {
  const awkward = [
    ...'\u{1E922}\u{20BB7}😀\0\t\n\u202e\u0301ßİﷺ東ก٣"\'\\,;=*^:-.$@_#<& 07',
    '\ud83a',
    '\udd22',
  ];
  const piece = fc.oneof(
    fc.constantFrom(...awkward, 'NOT', '\\ud83a'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 2 }),
  );
  const run = fc.tuple(piece, fc.constantFrom(1, 1, 1, 20)).map(([text, n]) => text.repeat(n));
  // It is cut wherever the limit falls, even within a character.
  const texts = fc.array(run, { maxLength: 8 }).map((runs) => `dep${runs.join('')}`.slice(0, 100));
  const examples = [[`dep${'\u{1E922}'.repeat(20)}`]];

  const stored = new Map();
  const property = fc.asyncProperty(texts, async (merchant) => {
    const pageTexts = [{ lines: [{ text: merchant, box: [0, 0, 1, 0.1] }] }];
    const corrects = await client.create(receipt(await upload(), { merchant }, { pageTexts }));
    expect((await client.list({ search: 'de' })).ids).toContain(corrects);
    const id = await client.create(receipt(await upload(), { merchant }, { corrects, pageTexts }));
    const text = (await server.documents()).at(-1).fieldValues.merchant;
    expect(text.replace(/\s/g, '')).toBe(plainText(merchant).replace(/\s/g, ''));
    stored.set(id, text);

    const { ids } = await client.list({ search: text });
    expect([ids.includes(id), ids.includes(corrects)]).toEqual([true, false]);
    expect((await exportRows(`?search=${id}`)).map((row) => readCell(row.Merchant))).toEqual([
      text,
    ]);
  });
  await fc.assert(property, { seed: 22, numRuns: 25, examples });

  const delivered = (await server.delivered()).filter(({ index }) => index.corrects);
  const merchants = delivered.map(({ index }) => [index.serverDocId, index.fieldValues.merchant]);
  expect(new Map(merchants)).toEqual(stored);
});
