// For more: STEPS=1000 SEED=2 npx jest batches/books
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { copyFile, cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { dataFolderAt } from '../../store/dataFolder';
import { Database } from '../../store/database';
import { TEST_PASSWORD } from '../../testing/admin';
import { buildCommandLine, spawnServer } from '../../testing/commandLine';
import { testJpeg } from '../../testing/jpegs';
import { OfficeClient, receipt } from '../../testing/officeClient';

const STEPS = Number(process.env.STEPS ?? 70);
const SEED = Number(process.env.SEED ?? 26);
const KILLER = path.join(__dirname, '../../testing/killAtStep.cjs');
const toCents = (amount) => Math.round(Number(amount.replace('−', '-').replaceAll(',', '')) * 100);
const toAmount = (cents) => (cents / 100).toFixed(2);

let commandLine, scratch, data, server, client, target, lostCalls;
beforeAll(async () => (commandLine = await buildCommandLine()));
afterAll(() => commandLine.remove());
beforeEach(async () => {
  scratch = await mkdtemp(path.join(tmpdir(), 'capture-'));
  data = dataFolderAt(path.join(scratch, 'data'));
  lostCalls = 0;
  await succeed(['init']);
  await addUser();
  target = { ca: await readFile(data.authority, 'utf8') };
  client = new OfficeClient(target);
  await serve();
  await signIn();
});
afterEach(async () => {
  client.close();
  await server.stop('SIGKILL');
  await rm(scratch, { recursive: true, maxRetries: 8 });
});

const run = (args, input?) => commandLine.runAsync([...args, '--data', data.root], input);

async function succeed(args, input?) {
  const result = await run(args, input);
  expect(result).toMatchObject({ status: 0 });
  return result.stdout;
}

const addUser = () =>
  succeed(['user', 'add', 'pat', '--office', '--password-stdin'], TEST_PASSWORD);
const signIn = () => persist(() => Promise.all([client.signIn('pat'), client.enter('pat')]));

/** With `killAt`, the server dies just before or after one of its commits. */
async function serve(killAt?) {
  await server?.stop('SIGKILL');
  const args = ['--require', KILLER, commandLine.file, 'serve', '--data', data.root, '--port', '0'];
  const started = spawnServer(args, killAt ? ['env', `KILL_AT=commit:${killAt}`] : []);
  server = await (killAt ? started.catch(() => spawnServer(args)) : started);
  target.url = server.url;
}

/** As a person does: after a lost connection, the same again. */
async function persist(call) {
  try {
    return await call();
  } catch (error) {
    if (!error.code) throw error;
    lostCalls += 1;
    await serve();
    return call();
  }
}

async function send(cents, more = {}) {
  const total = toAmount(Math.abs(cents));
  const changes = { refund: cents < 0, capturedAt: new Date().toISOString(), ...more };
  const ref = await persist(() => client.upload(testJpeg(randomUUID())));
  const submission = receipt([ref], { total }, changes);
  return { id: await persist(() => client.create(submission)), submission };
}

/** Opens the present version of a document, and sends one of its forms. */
const decide = (id, name, fields = {}) =>
  persist(async () => {
    const [listed, voided] = [
      await client.list({ search: id }),
      await client.list({ search: id, look: 'void' }),
    ];
    const present = listed.ids[0] ?? voided.ids[0];
    const page = (await client.get(`documents/${present}`)).bytes.toString();
    const revision = /"revision" value="(\w+)"/.exec(page)[1];
    const { status } = await client.post(`documents/${present}/${name}`, { revision, ...fields });
    expect(status).toBe(303);
  });

/** The files of all batches, as they download now. */
async function downloadAll() {
  const files = [];
  for (;;) {
    const { status, bytes } = await persist(() => client.get(`batches/${files.length + 1}/csv`));
    if (status !== 200) return files;
    files.push(bytes.toString());
  }
}

/** The sum of the books, in which no document stands twice or is reversed by another amount. */
function addUpBooks(files) {
  const standing = new Map();
  for (const row of files.flatMap((file) => parse(file, { bom: true, columns: true }))) {
    const isReversal = row['Other fields'].startsWith('Reverses');
    expect(standing.get(row.Document)).toBe(isReversal ? -toCents(row.Amount) : undefined);
    if (isReversal) standing.delete(row.Document);
    else standing.set(row.Document, toCents(row.Amount));
  }
  return { count: standing.size, cents: [...standing.values()].reduce((a, b) => a + b, 0) };
}

async function removeDatabase() {
  await server.stop('SIGKILL');
  for (const end of ['', '-wal', '-shm']) await rm(data.database + end, { force: true });
}

test(
  'whatever happens, the batches add up to the present sum, and post nothing twice',
  async () => {
    const papers = [];
    let books = [];
    const older = path.join(scratch, 'older.db');
    const pick = (at) => papers[at % papers.length];
    const actions = {
      async arrive(at, cents) {
        const signed = at % 7 === 0 ? -cents : cents;
        papers.push({ id: (await send(signed)).id, cents: signed, isVoid: false });
      },
      // The phone corrects what it sent, and knows nothing of the clerk's fixes.
      async correct(at, cents) {
        Object.assign(pick(at), { id: (await send(cents, { corrects: pick(at).id })).id, cents });
      },
      async edit(at, cents) {
        await decide(pick(at).id, 'check', { 'value.total': toAmount(cents) });
        pick(at).cents = cents;
      },
      async toggleVoid(at) {
        await decide(pick(at).id, pick(at).isVoid ? 'unvoid' : 'void', { reason: 'Private' });
        pick(at).isVoid = !pick(at).isVoid;
      },
      // At times a clerk and a script export at the same moment.
      async exportNew(at) {
        const number = String(books.length + 1);
        const script = at % 4 === 0 && run(['documents', 'export', '--new']);
        await Promise.all([persist(() => client.post('batches', { number })), script]);
        const files = await downloadAll();
        expect(files.slice(0, books.length)).toEqual(books);
        books = files;
        const counting = papers.filter(({ isVoid }) => !isVoid);
        const cents = counting.reduce((sum, paper) => sum + paper.cents, 0);
        expect(addUpBooks(books)).toEqual({ count: counting.length, cents });
        expect(toCents((await persist(() => client.list())).sum ?? '0')).toBe(cents);
      },
      killSoon: (at) => serve(3 + (at % 24)),
      async copyDatabase() {
        await rm(older, { force: true });
        const db = new Database(data.database);
        db.run('VACUUM INTO ?', older);
        db.close();
      },
      async recover(at) {
        await removeDatabase();
        const isLost = at % 3 === 0;
        if (!isLost) await copyFile(older, data.database);
        await succeed(['recover']);
        if (isLost) await addUser();
        await serve();
        await signIn();
        await actions.copyDatabase();
      },
    };
    const weights = {
      arrive: 6,
      correct: 3,
      edit: 4,
      toggleVoid: 3,
      exportNew: 4,
      killSoon: 3,
      copyDatabase: 1,
      recover: 1,
    };
    const names = Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));
    const step = fc.tuple(
      fc.constantFrom(...names),
      fc.nat(1000),
      fc.integer({ min: 1, max: 99_999 }),
    );
    const steps = fc.sample(fc.noBias(step), { seed: SEED, numRuns: STEPS });

    await actions.copyDatabase();
    await actions.arrive(1, 100);
    for (const [name, at, cents] of steps) await actions[name](at, cents);
    await actions.recover(1);
    await actions.exportNew(1);
    expect(Math.min(books.length, lostCalls)).toBeGreaterThan(2);
  },
  120_000 + STEPS * 3000,
);

test('the list marks what no longer counts, and a batch has the server’s days', async () => {
  const [fixed, voided] = [await send(1000), await send(2000)];
  await decide(fixed.id, 'check', { 'value.total': '11.00' });
  await decide(voided.id, 'void', { reason: 'Private' });
  expect(await succeed(['documents', 'list'])).toMatch(/, replaced\n.*, void\n.*, fixed by pat\n$/);
  const usual = await succeed(['documents', 'export']);
  const elsewhere = { env: { ...process.env, TZ: 'Pacific/Chatham' } };
  const args = [commandLine.file, 'documents', 'export', '--new', '--data', data.root];
  expect((await promisify(execFile)(process.execPath, args, elsewhere)).stdout).toBe(usual);

  await removeDatabase();
  await succeed(['recover']);
  expect((await run(['documents', 'list'])).stderr).toContain('may be unmarked');
}, 120_000);

test('after a restore, the later batches are given back, and nothing is posted again', async () => {
  const [kept, fixed] = [await send(1000), await send(2000)];
  await succeed(['documents', 'export', '--new']);
  const backup = path.join(scratch, 'backup');
  await succeed(['backup', backup]);
  const late = await send(3000);
  await decide(fixed.id, 'check', { 'value.total': '21.00' });
  const second = path.join(scratch, 'Batch 2 (1).csv');
  await writeFile(second, await succeed(['documents', 'export', '--new']));

  await server.stop('SIGKILL');
  await rm(data.root, { recursive: true, maxRetries: 8 });
  await cp(backup, data.root, { recursive: true });
  await serve();
  expect((await run(['documents', 'export', '--new'])).stderr).toContain('documents resume');
  expect((await run(['documents', 'resume', '--last', '2'])).stderr).toContain('file of batch 2');
  const said = await succeed(['documents', 'resume', second, '--last', '3', '--taken-out']);
  expect(said).toMatch(new RegExp(`${late.id}.*\n.*void.*${fixed.id}\n.*number 4`));

  const uploadedRefs = [await client.upload(testJpeg('again'))];
  expect(await client.create({ ...late.submission, uploadedRefs })).toBe(late.id);
  await decide(kept.id, 'void', { reason: 'Private' });
  const next = parse(await succeed(['documents', 'export', '--new']), { bom: true, columns: true });
  expect(next).toMatchObject([{ Document: kept.id, Amount: '-10.00' }]);
  expect(await succeed(['documents', 'export', '--batch', '2'])).toBe(
    await readFile(second, 'utf8'),
  );
}, 120_000);
