// For more kills: KILLS=100 SEED=2 npx jest recovery/kills
import { spawn } from 'node:child_process';
import { hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { appendFile, cp, mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { toDay } from '../../src/common/utils/days';
import { dataFolderAt } from '../store/dataFolder';
import { DeliveredLog } from '../delivery/deliveredLog';
import { storeDocument } from '../store/documentRows';
import { backUp } from '../maintenance/backup';
import { Database } from '../store/database';
import { JOURNAL_FILE } from '../store/journal';
import { invoice, startTestServer, TestClient, testJpeg } from '../testing';
import { buildCommandLine } from '../testing/commandLine';
import { findFaults } from '../testing/faults';
import { DAY_MS } from '../utils/time';
import { recover } from './recover';

const KILLS = Number(process.env.KILLS ?? 2);
const SEED = Number(process.env.SEED ?? 1);
const TIMEOUT_MS = 60_000 + KILLS * 15_000;
/** More than one write of retention takes, and with the young ones more than one of `recover`. */
const [OLD, YOUNG] = [110, 900];
const WAITING = [3, OLD + YOUNG - 1];
/** The young documents all use this one's page. */
const CORRECTED = 5;
const idAt = (at) => `20270105-${String(at).padStart(10, '0')}`;

let scratch, commandLine, sample;
beforeAll(async () => {
  scratch = await mkdtemp(path.join(tmpdir(), 'capture-'));
  commandLine = await buildCommandLine();
  sample = dataFolderAt(path.join(scratch, 'sample'));
  const server = await startTestServer({ dataDir: sample.root });
  await server.addUser('driver1');
  const phone = new TestClient(server);
  await phone.signIn('driver1');
  await phone.create(invoice([await phone.upload(testJpeg('model'))]));
  const [{ pages: _, ...model }] = await server.documents();
  await server.delivered();
  phone.close();
  await server.stop();
  await rm(sample.queues, { recursive: true });
  await addDocuments(model);
}, 60_000);
afterAll(() => Promise.all([commandLine.remove(), rm(scratch, { recursive: true })]));

/** Also keeps the database as it was when the old documents had arrived and none was delivered. */
async function addDocuments(model) {
  const day = toDay(Date.now());
  const jpeg = testJpeg('x');
  const entries = Array.from({ length: OLD + YOUNG }, (_, at) => {
    const ref = `page${at < OLD ? at : CORRECTED}`;
    const receivedAt = new Date(Date.now() - (at < OLD ? 30 : 0) * DAY_MS).toISOString();
    return {
      record: { ...model, serverDocId: idAt(at), clientRequestId: randomUUID(), receivedAt },
      contentHash: '',
      pages: [
        { ref, file: `${day}/${ref}.a.jpg`, sha256: hash('sha256', jpeg), bytes: jpeg.length },
      ],
    };
  });
  const db = new Database(sample.database);
  db.transaction(() => entries.slice(0, OLD).forEach((entry) => storeDocument(db, entry)));
  db.run('VACUUM INTO ?', path.join(scratch, 'older.db'));
  db.transaction(() => entries.slice(OLD).forEach((entry) => storeDocument(db, entry)));
  db.run(
    `DELETE FROM deliveries WHERE sequence NOT IN (SELECT sequence FROM documents WHERE id IN (?, ?))`,
    ...WAITING.map(idAt),
  );
  db.run('VACUUM INTO ?', path.join(scratch, 'current.db'));
  db.close();

  await mkdir(path.join(sample.pages, day), { recursive: true });
  const lines = entries.map((entry) => `\n${JSON.stringify(entry)}`);
  await appendFile(path.join(sample.pages, day, JOURNAL_FILE), lines.join(''));
  for (const [at, { record, pages }] of entries.entries()) {
    if (at < OLD) await writeFile(path.join(sample.pages, pages[0].file), jpeg);
    if (!WAITING.includes(at)) await new DeliveredLog(sample).add(record);
  }
}

async function copySample(database) {
  const data = dataFolderAt(path.join(await mkdtemp(path.join(scratch, 'run-')), 'data'));
  await cp(sample.root, data.root, {
    recursive: true,
    filter: (file) => !file.includes('server.db'),
  });
  if (database) await cp(path.join(scratch, database), data.database);
  return data;
}

/** A server is stopped once it has removed pages. Returns what the command printed. */
async function run(data, args, killAt) {
  const preload = ['--require', path.join(__dirname, '../testing/killAtStep.cjs')];
  const child = spawn(
    process.execPath,
    [...preload, commandLine.file, ...args, '--data', data.root],
    {
      env: { ...process.env, KILL_AT: killAt },
    },
  );
  let output = '';
  child.stdout.on('data', (chunk) => {
    output += chunk;
    if (!child.killed && output.includes('Removed the pages')) child.kill();
  });
  await once(child, 'close');
  return output;
}

/** Runs the command to its end to count its steps, then kills it at some of them, each on a new folder. */
async function killAtSeededSteps({ prepare, args, verify }) {
  const whole = await prepare();
  const steps = JSON.parse(/^steps (.*)/m.exec(await run(whole, args(whole)))[1]);
  const draws = fc.sample(fc.noBias(fc.nat(1e6)), { seed: SEED, numRuns: KILLS });
  const moments = draws.map((draw, at) => {
    const kind = at % 2 ? 'file' : 'commit';
    return `${kind}:${1 + (draw % steps[kind])}`;
  });
  for (const killAt of new Set(moments)) {
    const data = await prepare();
    await run(data, args(data), killAt);
    await verify(data).catch((error) => {
      throw new Error(`Killed at ${killAt}: ${error.message}`);
    });
    await rm(path.dirname(data.root), { recursive: true });
  }
  if (process.env.KILLS)
    console.log({ command: args(whole)[0], steps, kills: new Set(moments).size });
}

/** Serves the folder: it must have every document and needed page, and deliver only what waited. */
async function expectServedOnce(data) {
  const server = await startTestServer({ dataDir: data.root });
  const db = new Database(data.database);
  try {
    expect(db.count('documents')).toBe(1 + OLD + YOUNG);
    expect(db.count('deliveries')).toBeLessThanOrEqual(WAITING.length);
    const delivered = (await server.delivered()).map(({ index }) => index.serverDocId);
    expect(delivered.sort()).toEqual(WAITING.map(idAt));
    await server.advanceClock(0);
  } finally {
    db.close();
    await server.stop();
  }
  expect(await findFaults(data, false)).toEqual([]);
}

test.each([
  ['a lost', undefined],
  ['an older', 'older.db'],
])(
  'recover, killed over %s database, lets the server start only when nothing would be lost or repeated',
  (_, database) =>
    killAtSeededSteps({
      prepare: () => copySample(database),
      args: () => ['recover'],
      verify: (data) =>
        expectServedOnce(data).catch(async (error) => {
          if (!error.message.includes('run the recover command')) throw error;
          const { users } = await recover(data);
          expect(users).toMatchObject(database ? [] : [{ username: 'driver1' }]);
          await expectServedOnce(data);
        }),
    }),
  TIMEOUT_MS,
);

test(
  'backup, killed, leaves a whole backup or none, and spoils neither the server nor the next',
  () =>
    killAtSeededSteps({
      prepare: () => copySample('current.db'),
      args: (data) => ['backup', `${data.root}-backup`],
      async verify(data) {
        const copy = dataFolderAt(`${data.root}-backup`);
        if (!existsSync(copy.root)) {
          const db = new Database(data.database);
          expect(await backUp(db, data, copy.root, () => undefined)).toMatchObject({ leftOut: 0 });
          db.close();
        }
        await expectServedOnce(copy);
        expect(await findFaults(data, false)).toEqual([]);
      },
    }),
  TIMEOUT_MS,
);

test(
  'retention, killed, misses no page meanwhile, and then removes all that is due and no more',
  () =>
    killAtSeededSteps({
      async prepare() {
        const data = await copySample('current.db');
        await appendFile(data.config, '\nkeepPagesDays: 10\n');
        return data;
      },
      args: () => ['serve', '--port', '0'],
      async verify(data) {
        expect(await findFaults(data, false)).toEqual([]);
        await expectServedOnce(data);
        const files = await readdir(data.pages, { recursive: true });
        const kept = files.flatMap((file) => /page\d+/.exec(file) ?? []);
        expect(kept).toEqual([`page${CORRECTED}`]);
      },
    }),
  TIMEOUT_MS,
);
