import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { parseStaffList } from '../../accounts/staffList';
import { recover } from '../../recovery/recover';
import { startTestServer, testJpeg } from '../../testing';
import { writeBankFile } from '../../testing/bankFiles';
import { createMemoryServer } from '../../testing/memoryServer';
import { OfficeClient, receipt } from '../../testing/officeClient';
import { streamChargeCsv } from './chargeCsv';
import { listChaseable } from './chase';
import { recordStaffCards } from './staffCards';

const PAT = { username: 'pat', displayName: 'Pat' };
const SHELL = { day: '2026-12-14', cents: 6216, description: 'SHELL OIL 57442255' };
const GRILL = { day: '2026-12-15', cents: 4800, description: 'TST* RIVER GRILL' };
const FEE = { day: '2026-12-20', cents: 9500, description: 'ANNUAL FEE' };
const GRILL_RECEIPT = { date: GRILL.day, merchant: 'River Grill', total: '40.00' };

let server, phone, jose, ann;
const statements = () => server.core.statements;
const decisions = () => statements().decisions;

function listCards(csv) {
  const { members } = parseStaffList(`Username,Cards\n${csv}`);
  return recordStaffCards({ ...server.core, db: server.core.context.db }, members);
}

async function addPeople() {
  jose = await server.addUser('jose', { displayName: 'José Peña' });
  ann = await server.addUser('ann', { displayName: 'Ann Lee' });
  await listCards('jose,0412');
}

function keep(lines, bank = 'chase', answers = {}, spelling = {}) {
  const { imports } = statements();
  const uploadId = imports.hold(Buffer.from(writeBankFile(bank, lines, spelling)), 'card.csv');
  return imports.keep(uploadId, answers, PAT);
}

const readAll = async () => (await statements().reports.readAll()).charges;
const readFirst = async () => (await readAll())[0];
const listHolders = async () => (await readAll()).map(({ holder }) => holder?.username);
const listNumbers = async () => (await statements().reports.list()).map(({ number }) => number);

describe('imports', () => {
  beforeEach(() => {
    server = createMemoryServer();
    return addPeople();
  });
  afterEach(() => server.close());

  test('overlapping downloads, in any order and however saved, give each line once', async () => {
    const line = fc.record({
      day: fc.constantFrom('2026-12-13', '2026-12-14', '2026-12-15'),
      postedDay: fc.constantFrom('2026-12-15', '2026-12-16', '2026-12-17'),
      cents: fc.constantFrom(1200, 475),
      description: fc.constant('CITY  PARKING'),
      last4: fc.constantFrom('0412', '0007'),
    });
    const resaved = { delimiter: ';', day: (day) => day, digits: (digits) => String(+digits) };
    const banks = fc.constantFrom('chase', 'capitalOne', 'bankOfAmericaBusiness');
    const days = fc.shuffledSubarray(['15', '16', '17', '15|16', '16|17'], { minLength: 5 });
    await fc.assert(
      fc.asyncProperty(
        fc.array(line, { minLength: 1 }),
        banks,
        days,
        async (lines, bank, downloads) => {
          for (const [at, posted] of downloads.entries()) {
            const some = lines.filter(({ postedDay }) => posted.includes(postedDay.slice(8)));
            if (some.length > 0) await keep(some, bank, {}, at % 2 ? resaved : {});
          }
          const name = ({ day, cents, last4 }) => `${day} ${cents} ${last4}`;
          expect((await readAll()).map(name).sort()).toEqual(lines.map(name).sort());
          const sql = 'SELECT number FROM statements WHERE NOT removed';
          for (const number of server.core.context.db.column(sql))
            await statements().imports.remove(number, PAT);
          expect(await readAll()).toEqual([]);
        },
      ),
      { seed: 27, numRuns: 10 },
    );
  });

  test.each(['chase', 'wellsFargo'])(
    '%s: the whole month takes the place of its first half, until it is removed',
    async (bank) => {
      await keep([SHELL, SHELL], bank);
      expect(await keep([SHELL, SHELL, GRILL], bank)).toEqual({ number: 2, newCount: 1 });
      expect(await keep([GRILL, SHELL, SHELL], bank)).toEqual({ number: 2, newCount: 0 });
      expect(await statements().reports.list()).toMatchObject([
        { number: 2, totals: { all: { count: 3, cents: 17232 } } },
      ]);
      await statements().imports.remove(2, PAT);
      expect([await listNumbers(), (await readAll()).length]).toEqual([[1], 2]);
    },
  );

  test('a download with other columns adds nothing, and one of a whole year replaces none', async () => {
    await keep([SHELL, GRILL]);
    const year = [{ ...FEE, day: '2026-01-20' }, SHELL, GRILL];
    expect(await keep(year, 'citi')).toEqual({ number: 2, newCount: 1 });
    expect(await listNumbers()).toEqual([2, 1]);
  });

  test.each([
    ['chase', 'bankOfAmerica'],
    ['bankOfAmerica', 'chase'],
    ['discover', 'citi'],
  ])('the same month from %s and then %s adds nothing', async (...banks) => {
    const daily = ['14', '15', '16'].map((day) => ({
      ...SHELL,
      day: `2026-12-${day}`,
      postedDay: `2026-12-${+day + 1}`,
    }));
    for (const bank of banks) await keep(daily, bank, { holderId: jose.id });
    expect(await readAll()).toHaveLength(3);
  });

  test("files that name nobody keep two people's equal charges apart, and one person's together", async () => {
    await keep([SHELL, GRILL, FEE], 'wellsFargo', { holderId: ann.id });
    await keep([{ ...SHELL, cents: 100 }, SHELL, { ...FEE, cents: 200 }], 'wellsFargo');
    await keep([SHELL, GRILL, FEE, { ...FEE, day: '2026-12-22' }], 'wellsFargo');
    expect((await listHolders()).sort()).toEqual([
      ...Array(4).fill('ann'),
      ...Array(3).fill(undefined),
    ]);
  });

  test('a holder is found by card, by name or by both, or is named once', async () => {
    const stranger = { last4: '9999', name: 'TRUCK 7' };
    await listCards('ann,"0412, 7788"');
    await keep(
      [SHELL, { ...GRILL, last4: '1111', name: 'LEE,ANN' }, { ...FEE, ...stranger }],
      'americanExpress',
    );
    expect(await listHolders()).toEqual(['jose', 'ann', undefined]);
    const { unknownCards } = await statements().reports.read(1);
    expect(unknownCards).toMatchObject([{ last4: '9999', count: 1, cents: 9500 }]);
    await decisions().nameHolder(unknownCards[0].card, ann.id, PAT);
    await keep([{ ...FEE, ...stranger, day: '2026-12-30' }], 'americanExpress');
    expect(await listHolders()).toEqual(['jose', 'ann', 'ann', 'ann']);
  });

  test('a replaced card keeps its holder until it is listed for someone else', async () => {
    await keep([SHELL]);
    await listCards('jose,5555');
    expect(await listHolders()).toEqual(['jose']);
    await listCards('jose,5555\nann,0412');
    expect(await listHolders()).toEqual(['ann']);
  });
});

describe('with receipts', () => {
  beforeEach(async () => {
    let now = Date.parse('2027-01-06T12:00:00Z');
    server = await startTestServer({ clock: { now: () => ++now } });
    await addPeople();
    phone = new OfficeClient(server);
    await phone.signIn('jose');
  });
  afterEach(async () => {
    phone.close();
    await server.stop();
  });

  async function send(values = {}, changes = {}) {
    const refs = [await phone.upload(testJpeg(randomUUID()))];
    const all = { date: SHELL.day, merchant: 'Shell', total: '62.16', ...values };
    return phone.create(receipt(refs, all, changes));
  }
  const see = (documentId) => ({
    documentId,
    revision: server.core.reviews.read(documentId).revision,
    clerk: PAT,
  });
  const readFlags = (id) => server.core.catalog.findById(id).flags;

  test('a later receipt ties itself and needs no look, until a clerk undoes that for good', async () => {
    await keep([SHELL, SHELL]);
    const documentId = await send({}, { suggestedKeys: ['date', 'merchant', 'total'] });
    const { id: chargeId, tie } = await readFirst();
    expect([tie.documentId, readFlags(documentId)]).toEqual([documentId, []]);

    await decisions().untie({ chargeId, documentId }, PAT);
    expect(readFlags(documentId)).toEqual(['suggested']);
    const fixed = await server.core.reviews.edit(see(documentId), { values: { jobNumber: '7' } });
    const [undone, equal] = await readAll();
    expect([undone.state, undone.proposal, equal.state]).toEqual(['open', undefined, 'open']);
    await decisions().tie({ chargeId, documentId: fixed }, PAT);
    await expect(decisions().tie({ chargeId: equal.id, documentId: fixed }, PAT)).rejects.toThrow(
      'tied to another charge',
    );
  });

  test("two people's equal receipts are no duplicates if their cards or charges differ", async () => {
    const own = await send({ last4: '0412' });
    await phone.signIn('ann');
    const anns = await send({ last4: '7788' });
    await server.core.catalog.catchUp();
    expect([own, anns].map(readFlags)).toEqual([[], []]);
    const copy = await send({ last4: '0412' });
    await server.core.catalog.catchUp();
    expect([own, copy].map(readFlags)).toEqual([['duplicate'], ['duplicate']]);

    await keep([SHELL, SHELL, { ...SHELL, last4: '7788' }]);
    const proposed = (await readAll()).filter(({ proposal }) => proposal);
    const pairs = proposed.map(({ id, proposal }) => ({
      chargeId: id,
      documentId: proposal.documentId,
    }));
    expect(readFlags(own)).toEqual(['duplicate']);
    for (const pair of pairs) await decisions().tie(pair, PAT);
    expect([own, anns, copy].flatMap(readFlags)).toEqual([]);
    await decisions().untie(
      pairs.find(({ documentId }) => documentId !== anns),
      PAT,
    );
    expect(readFlags(own)).toEqual(['duplicate']);
  });

  test('a tip is accepted with the total fixed, also at a second tap', async () => {
    const lines = ['Subtotal 37.00', 'Tax 3.00', 'Total 40.00'].map((text, at) => ({
      text,
      box: [0.1, 0.1 + at / 10, 0.8, 0.05],
    }));
    const documentId = await send(
      { ...GRILL_RECEIPT, tax: '3.00' },
      { suggestedKeys: ['merchant', 'total', 'tax'], pageTexts: [{ lines }] },
    );
    await keep([GRILL]);
    const { id: chargeId, proposal } = await readFirst();
    expect(proposal).toMatchObject({ documentId, differences: ['tip'] });
    const accept = () => decisions().tie({ chargeId, documentId, fix: ['total'] }, PAT);
    await Promise.all([accept(), accept()]);
    const { tie } = await readFirst();
    expect(tie).toMatchObject({ cents: 4800, differences: [], byClerk: true });
    expect([
      server.core.reviews.read(documentId).versions.length,
      readFlags(tie.documentId),
    ]).toEqual([2, []]);
    expect(statements().reports.findTiedCharge(documentId)).toMatchObject({
      id: chargeId,
      statement: 1,
    });
  });

  test('a refused receipt has no charge, and can still be tied by hand', async () => {
    const documentId = await send(GRILL_RECEIPT);
    await keep([GRILL]);
    const { id: chargeId } = await readFirst();
    await decisions().refuse({ chargeId, documentId }, PAT);
    const { charges, receiptsWithoutCharge } = await statements().reports.read(1);
    expect([charges[0].proposal, receiptsWithoutCharge.length]).toEqual([undefined, 1]);
    expect(await statements().reports.listCandidates(chargeId)).toMatchObject([{ documentId }]);
  });

  test('corrections and voids are followed', async () => {
    const { reviews } = server.core;
    await keep([SHELL]);
    const corrects = await send();
    await readAll();
    const corrected = await send({ jobNumber: '7' }, { corrects });
    expect((await readFirst()).tie).toMatchObject({ documentId: corrected, job: '7' });
    await reviews.void(see(corrected), 'Private');
    expect((await readFirst()).state).toBe('open');
    await reviews.unvoid(see(corrected));
    expect((await readFirst()).state).toBe('tied');
    await reviews.edit(see(corrected), { values: { total: '52.16' } });
    expect(await readFirst()).toMatchObject({ state: 'open', proposal: { cents: 5216 } });
  });

  test('a receipt whose day and month were swapped is found by its arrival', async () => {
    await send({ date: '2026-10-12' });
    await keep([{ ...SHELL, day: '2026-12-10' }], 'chase', { dateOrder: 'month-first' });
    expect((await readFirst()).proposal.differences).toEqual(['date']);
  });

  test('a chase ends in a receipt that ties itself, an explanation or a dispute', async () => {
    const { requests } = server.core;
    await keep([SHELL, SHELL, GRILL, FEE, { ...FEE, cents: 100 }]);
    const first = await send();
    const ids = listChaseable(await statements().reports.read(1)).map(({ id }) => id);
    expect(await decisions().chase(ids, PAT)).toEqual({ asked: 4, unreachable: [] });
    const asked = ids.map((id) => requests.findForCharge(id));
    expect(asked[0].ask.charge).toEqual({
      merchant: 'Shell Oil',
      date: SHELL.day,
      cents: 6216,
      last4: '0412',
    });

    const answer = await send({}, { answers: { requestId: asked[0].id, copiedKeys: ['total'] } });
    const unasked = await send({ ...GRILL_RECEIPT, total: '48.00' });
    await requests.decline(jose, asked[2].id, { reason: 'lost', job: '1040' });
    await requests.decline(jose, asked[3].id, { reason: 'notMine' });
    const report = await statements().reports.read(1);
    expect(report.charges).toMatchObject([
      ...[first, answer, unasked].map((documentId) => ({ tie: { documentId } })),
      { state: 'explained', explanation: { by: 'holder', reason: 'Lost it', job: '1040' } },
      { state: 'open', dispute: 'Not my charge' },
    ]);
    expect(requests.findForCharge(ids[1]).state).toBe('withdrawn');
    expect(server.core.reviews.read(answer).isConfirmed('total')).toBe(false);
    expect(listChaseable(report)).toEqual([]);
    await decisions().nameHolder('0412', ann.id, PAT);
    expect(listChaseable(await statements().reports.read(1))).toMatchObject([{ id: ids[3] }]);
  });

  test('removing a statement takes back its ties and requests', async () => {
    const documentId = await send({}, { suggestedKeys: ['total'] });
    await keep([SHELL, GRILL]);
    const [, { id }] = await readAll();
    await decisions().chase([id], PAT);
    await statements().imports.remove(1, PAT);
    expect([readFlags(documentId), server.core.requests.findForCharge(id).state]).toEqual([
      ['suggested'],
      'withdrawn',
    ]);
  });

  async function closeMonth() {
    await send();
    const tipped = await send(GRILL_RECEIPT);
    await send({ date: '2026-12-16', merchant: '=Depot', total: '9.99' });
    await listCards('ann,7788');
    await keep([SHELL, GRILL, FEE, { ...FEE, cents: -500, description: 'DEPOT', last4: '7788' }]);
    const [, grill, fee] = await readAll();
    await decisions().tie({ chargeId: grill.id, documentId: tipped, fix: ['total'] }, PAT);
    await decisions().explain(fee.id, { reason: 'Bank fee', job: '' }, PAT);
    return statements().reports.read(1);
  }

  test('the totals and the CSV add up to the file', async () => {
    const report = await closeMonth();
    const sums = (totals) => Object.values(totals).map(({ cents }) => cents);
    expect(sums(report.totals)).toEqual([20016, 11016, 9500, -500]);
    expect(report.people.map(({ holder, totals }) => [holder.username, totals.open.cents])).toEqual(
      [
        ['ann', -500],
        ['jose', 0],
      ],
    );
    const rows = parse([...streamChargeCsv(report)].join(''), { columns: true, bom: true });
    expect(rows.map((row) => [row.Amount, row.State, row['Receipt merchant']].join())).toEqual([
      ...['62.16,tied,Shell', '48.00,tied,River Grill', '95.00,explained,', '-5.00,open,'],
      ",no charge,'=Depot",
    ]);
  });

  test('all of it survives the loss of the database, and is in a backup', async () => {
    const report = await closeMonth();
    const restore = await server.backUp();
    await server.restart(async () => {
      for (const end of ['', '-wal', '-shm']) await rm(server.data.database + end, { force: true });
      await recover(server.data);
    });
    expect(await statements().reports.read(1)).toEqual(report);
    await statements().imports.remove(1, PAT);
    await restore();
    expect(await statements().reports.read(1)).toEqual(report);
  });
});
