// For more: STEPS=2000 SEED=2 npx jest recovery/officeWork
import { randomUUID } from 'node:crypto';
import { copyFile, rm } from 'node:fs/promises';
import path from 'node:path';
import fc from 'fast-check';
import { serverForEachTest } from '../../test/server/serverForEachTest';
import { formatCents } from '../../src/common/model/money';
import { searchWithoutWriting } from '../office/catalog/searchWithoutWriting';
import { testJpeg } from '../testing';
import { writeBankFile } from '../testing/bankFiles';
import { findFaults } from '../testing/faults';
import { receipt } from '../testing/officeClient';
import { DAY_MS } from '../utils/time';
import { recover } from './recover';

const STEPS = Number(process.env.STEPS ?? 400);
const SEED = Number(process.env.SEED ?? 26);
const PAT = { username: 'pat', displayName: 'Pat' };
const OFFICE_TABLES = [
  ...['history', 'batches', 'postings', 'requests', 'retakes', 'statements', 'statementLines'],
  ...['charges', 'refusals', 'cardHolders', 'catalog', 'documents', 'deliveries'],
];

let now = new Date(2027, 0, 6, 12).getTime();
const the = serverForEachTest({ clock: { now: () => ++now } });
const core = () => the.server.core;
const db = () => core().context.db;

async function settle() {
  await core().catalog.catchUp();
  await core().statements.matcher.catchUp();
  await core().statements.matcher.catchUp();
  await the.server.delivered();
}

function readTables() {
  const tables = OFFICE_TABLES.map((name) => [name, db().all(`SELECT * FROM ${name} ORDER BY 1`)]);
  return {
    ...Object.fromEntries(tables),
    pages: db().all('SELECT ref, file, sha256 FROM pages WHERE claimed ORDER BY ref'),
  };
}

test(
  'whatever the office has done, recover gives each of its tables as it was',
  async () => {
    const older = path.join(the.server.data.root, 'older.db');
    const pickFrom = (sql, at) => db().column(sql)[at % db().count(`(${sql})`)];
    const pickSent = (at) =>
      pickFrom(`SELECT id FROM documents WHERE record ->> 'correctedBy' IS NULL`, at);
    const pickCharge = (at) => pickFrom('SELECT id FROM charges', at) ?? '';
    const pickRequest = (at) => pickFrom(`SELECT id FROM requests WHERE state = 'open'`, at);
    const review = (at) => core().reviews.read(pickSent(at));
    const see = (at) => ({ documentId: pickSent(at), revision: review(at).revision, clerk: PAT });
    const present = (at) => core().catalog.findById(review(at).present.record.serverDocId);
    const pair = (at, other) => ({
      chargeId: pickCharge(other),
      documentId: present(at).record.serverDocId,
    });
    const decisions = () => core().statements.decisions;
    const driver = () => core().users.find('driver1');
    // Few amounts, so that there are duplicates and charges that match.
    const toCents = (at) => 1000 + (at % 30) * 700;

    /** The phone's clock is up to three days wrong. */
    async function send(at, changes = {}) {
      const capturedAt = new Date(core().context.clock.now() + ((at % 7) - 3) * DAY_MS);
      const facts = { capturedAt: capturedAt.toISOString(), suggestedKeys: ['total'], ...changes };
      const refs = [await the.phone.upload(testJpeg(randomUUID()))];
      await the.phone.create(receipt(refs, { total: formatCents(toCents(at)) }, facts));
    }

    const actions = {
      send: (at) => send(at),
      correct: (at, other) => send(other, { corrects: pickSent(at) }),
      edit: (at, other) =>
        core().reviews.edit(see(at), { values: { total: formatCents(toCents(other)) } }),
      check: (at) => core().reviews.check(see(at)),
      markNotDuplicate: (at) => core().reviews.markNotDuplicate(see(at)),
      void: (at) => core().reviews.void(see(at % 5), 'Private'),
      unvoid: (at) => core().reviews.unvoid(see(at % 5)),
      askForRetake: (at) => core().requests.askForRetake(present(at), { note: 'Dark' }, PAT),
      withdrawRetake: (at) => core().requests.withdrawRetake(present(at), PAT),
      decline: (at) => core().requests.decline(driver(), pickRequest(at) ?? '', { reason: 'lost' }),
      async answer(at, other) {
        const requestId = pickRequest(at);
        if (requestId) await send(other, { answers: { requestId, copiedKeys: ['merchant'] } });
      },
      async importStatement(at, other) {
        const { imports } = core().statements;
        const line = { day: '2027-01-05', description: 'DEPOT', last4: '0412' };
        const lines = [at, at + 1, other].map((one) => ({ ...line, cents: toCents(one) }));
        const file = Buffer.from(writeBankFile('chase', lines));
        await imports.keep(imports.hold(file, 'card.csv'), { dateOrder: 'month-first' }, PAT);
        await decisions().nameHolder(pickFrom('SELECT card FROM charges', 0), driver().id, PAT);
      },
      removeStatement: (at) => core().statements.imports.remove(at % 20, PAT),
      chase: (at) => decisions().chase([pickCharge(at), pickCharge(at + 1)], PAT),
      tie: (at, other) => decisions().tie({ ...pair(at, other), fix: ['total'] }, PAT),
      refuse: (at, other) => decisions().refuse(pair(at, other), PAT),
      untie(at) {
        const sql = 'SELECT id AS chargeId, documentId FROM charges WHERE documentId IS NOT NULL';
        const ties = db().all(sql);
        return ties.length > 0 && decisions().untie(ties[at % ties.length], PAT);
      },
      explain: (at) => decisions().explain(pickCharge(at), { reason: 'A fee', job: '' }, PAT),
      exportNew: () => core().batches.make(core().batches.readNextNumber(), {}, PAT),
      async waitForRetention() {
        await the.server.advanceClock(DAY_MS / 2);
        await the.phone.signIn('driver1');
      },
      async copyDatabase() {
        await rm(older, { force: true });
        db().run('VACUUM INTO ?', older);
      },
      async recover(at) {
        const { data } = the.server;
        const { docTypes } = core().context.settings.current;
        const [before, listed] = [readTables(), await core().catalog.findForExport({})];
        const isLost = at % 2 === 0;
        await the.server.restart(async () => {
          for (const end of ['', '-wal', '-shm']) await rm(data.database + end, { force: true });
          if (!isLost) await copyFile(older, data.database);
          await recover(data);
          expect(await searchWithoutWriting(data.database, docTypes, {})).toEqual(listed);
        });
        if (isLost) await the.server.addUser('driver1');
        await the.phone.signIn('driver1');
        await settle();
        expect(readTables()).toEqual(before);
        expect(await findFaults(data, false)).toEqual([]);
        await actions.copyDatabase();
      },
    };
    const names = [...Object.keys(actions), 'send', 'send', 'correct', 'edit', 'chase'];
    const step = fc.tuple(fc.constantFrom(...names), fc.nat(1000), fc.nat(1000));
    const steps = fc.sample(fc.noBias(step), { seed: SEED, numRuns: STEPS });

    await the.server.configure((yaml) => yaml.set('keepPagesDays', 2));
    await actions.copyDatabase();
    for (const [name, at, other] of [['send', 0], ...steps, ['recover', 0]]) {
      await Promise.resolve(actions[name](at, other)).catch((error) => {
        if (error.constructor.name !== 'AdminError' || name === 'recover') throw error;
      });
      await settle();
    }
    const done = db().column(`SELECT DISTINCT entry ->> 'type' FROM history`);
    expect(done).toEqual(
      expect.arrayContaining(['unvoid', 'batch', 'tie', 'untie', 'askReceipt', 'declineRequest']),
    );
  },
  120_000 + STEPS * 500,
);
