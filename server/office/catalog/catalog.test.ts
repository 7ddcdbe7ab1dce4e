import { Database, IN_MEMORY } from '../../store/database';
import { Catalog } from './catalog';

let db, catalog;
beforeEach(() => {
  db = new Database(IN_MEMORY);
  db.run(
    `INSERT INTO users (id, username, displayName, licensed, kinds) VALUES ('u', 'u', 'U', 1, '[]')`,
  );
  catalog = new Catalog(db, () => []);
});
afterEach(() => db.close());

function store(sequence, fieldValues, changes = {}) {
  const record = {
    serverDocId: `id${sequence}`,
    kind: 'cc_receipt',
    userId: 'u',
    username: 'u',
    displayName: 'U',
    receivedAt: '2027-01-05T12:00:00.000Z',
    suggestedKeys: [],
    fieldValues,
    ...changes,
  };
  db.run(
    `INSERT INTO documents (sequence, id, userId, requestId, contentHash, receivedAt, record, pageFiles)
     VALUES (?1, ?2, 'u', ?2, '', 0, ?3, '[]')`,
    sequence,
    record.serverDocId,
    JSON.stringify(record),
  );
}

test('of two corrections the later captured counts, even if it arrived first', async () => {
  store(1, { total: '1.00' });
  store(2, { total: '3.00' }, { corrects: 'id1', capturedAt: '2027-01-04T10:00:00.000Z' });
  store(3, { total: '2.00' }, { corrects: 'id1', capturedAt: '2027-01-03T10:00:00.000Z' });
  await catalog.catchUp();
  expect(await catalog.search({}).totals()).toEqual({ count: 1, cents: 300 });
});

test('an export has one version of each document that is corrected while it runs', async () => {
  for (let sequence = 1; sequence <= 60; sequence++) store(sequence, { total: '1.00' });
  await catalog.catchUp();
  const exported = [];
  for await (const batch of catalog.matching({})) {
    if (exported.length === 0) {
      store(61, { total: '2.00' }, { corrects: 'id1' });
      store(62, { total: '2.00' }, { corrects: 'id50' });
      await catalog.catchUp();
    }
    exported.push(...batch.map(({ sequence }) => sequence));
  }
  expect(exported).toEqual(Array.from({ length: 60 }, (_, at) => at + 1));
});

const lettersOf = (number) => String(number).replace(/\d/g, (digit) => 'bcdfghjklm'[digit]);

test('totals and pages are exact across full blocks, with refunds and later corrections', async () => {
  const listed = new Map();
  // Every 32nd sequence but for a few, so that four blocks fill and their edges are used.
  const sequences = Array.from({ length: 2100 }, (_, at) => (at + 1) * 32 - (at % 3 ? 0 : at % 32));
  for (const [at, sequence] of [...sequences, 16_383, 16_385].sort((a, b) => a - b).entries()) {
    if (listed.has(sequence)) continue;
    const words = [at % 2 ? 'odd' : 'even', at % 3 ? 'most' : 'third', at % 50 ? '' : 'rare'];
    // Two words with one start, and one of very many with another.
    words.push(at % 4 ? 'hardware' : 'hardwood', at % 9 ? '' : 'hardly', `item${lettersOf(at)}`);
    // Common in some blocks, and rare in the one between them.
    if (at < 600 || at > 1100) words.push('patchy');
    const [date, refund] = [`2026-0${1 + Math.floor(at / 300)}-1${at % 10}`, at % 7 === 0];
    const kind = at % 5 ? 'cc_receipt' : 'ap_invoice';
    store(sequence, { merchant: words.join(' '), date, total: `${at}.01` }, { refund, kind });
    listed.set(sequence, { words, date, kind, cents: (refund ? -1 : 1) * (at * 100 + 1) });
  }
  await catalog.catchUp();
  for (const [at, sequence] of sequences.filter((_, index) => index % 97 === 0).entries()) {
    store(
      70_000 + at,
      { merchant: 'odd most', date: '2026-02-11', total: '5.00' },
      { corrects: `id${sequence}` },
    );
    listed.set(sequence, {
      words: ['odd', 'most'],
      date: '2026-02-11',
      kind: 'cc_receipt',
      cents: 500,
    });
  }
  await catalog.catchUp();
  expect(db.count('catalogBlocks')).toBe(4);

  const whole = ['odd most', 'even rare', 'patchy odd', 'odd even', 'most'];
  for (const search of [
    ...whole,
    'even thi',
    'patc',
    'hard',
    'hardw odd',
    'ite',
    'ite rare',
    'zz',
  ]) {
    for (const more of [{}, { kind: 'ap_invoice' }, { from: '2026-02-15', to: '2026-06-12' }]) {
      const { kind, from = '', to = '9' } = more;
      const matches = [...listed.values()].filter(
        (one) =>
          search.split(' ').every((typed) => one.words.some((word) => word.startsWith(typed))) &&
          (!kind || one.kind === kind) &&
          from <= one.date &&
          one.date <= to,
      );
      const cents = matches.reduce((sum, one) => sum + one.cents, 0);
      const totals = await catalog.search({ search, ...more }).totals();
      expect([search, more, totals]).toEqual([search, more, { count: matches.length, cents }]);

      const found = catalog.search({ search, ...more });
      const all = found.before(undefined, 9999);
      expect(all).toHaveLength(matches.length);
      for (const before of [undefined, 70_001, 65_536, 16_385, 16_384]) {
        const expected = all.filter((sequence) => sequence < (before ?? Infinity)).slice(0, 51);
        expect((await found.page(before, 51)).sequences).toEqual(expected);
      }
    }
  }
});

test("the number of queries for a word's start does not grow with its matches", async () => {
  for (let sequence = 1; sequence <= 2001; sequence++) {
    store(sequence, { merchant: `supply item${lettersOf(sequence)}` });
    db.run(`INSERT INTO deliveries (sequence, queueId) VALUES (?, 'q')`, sequence);
  }
  await catalog.catchUp();
  const get = jest.spyOn(db, 'get');
  for (const filters of [
    { search: 'suppl' },
    { search: 'ite' },
    { search: 'ite', look: 'undelivered' },
  ]) {
    get.mockClear();
    expect((await catalog.search(filters).totals()).count).toBe(2001);
    // FTS5 reads all matches of a wildcard for each query that has it.
    const wildcards = get.mock.calls.filter(([, value]) => String(value).includes('*'));
    expect(wildcards.length).toBeLessThanOrEqual(1);
  }
});
