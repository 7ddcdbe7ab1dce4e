import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Database } from '../../store/database';
import { Catalog } from './catalog';
import { SearchThread } from './searchThread';
import { searchWithoutWriting } from './searchWithoutWriting';

let folder, db, catalog;
beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'capture-'));
  db = new Database(path.join(folder, 'server.db'));
  db.run(
    `INSERT INTO users (id, username, displayName, licensed, kinds) VALUES ('u', 'u', 'U', 1, '[]')`,
  );
  catalog = new Catalog(db, () => []);
});
afterEach(() => {
  db.close();
  rmSync(folder, { recursive: true });
});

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
  expect(await catalog.search({}).totals()).toMatchObject({ kinds: [{ count: 1, cents: 300 }] });
});

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, at) => first + at);
const storeAll = (sequences, values) =>
  db.transaction(() => sequences.forEach((sequence) => store(sequence, values)));

test('an export has one version of each document that is corrected while it runs', async () => {
  storeAll(range(1, 60), { total: '1.00' });
  const exported = [];
  for await (const group of catalog.readInGroups(await catalog.findForExport({}))) {
    if (exported.length === 0) {
      store(61, { total: '2.00' }, { corrects: 'id1' });
      store(62, { total: '2.00' }, { corrects: 'id50' });
      await catalog.catchUp();
    }
    exported.push(...group.map(({ sequence }) => sequence));
  }
  expect(exported).toEqual(range(1, 60));
});

test('totals and pages agree with the documents, under words, filters and sorts together', async () => {
  const stored = range(1, 300).map((sequence) => ({
    sequence,
    merchant: `${sequence % 2 ? 'odd' : 'even'} ${['hard', 'hardware', 'soft'][sequence % 3]}`,
    date: `2026-0${1 + (sequence % 9)}-15`,
    refund: sequence % 7 === 0,
    waits: sequence % 5 === 0,
  }));
  db.transaction(() => {
    for (const { sequence, merchant, date, refund, waits } of stored) {
      store(sequence, { merchant, date, total: `${sequence}.00` }, { refund });
      if (waits) db.run(`INSERT INTO deliveries (sequence, queueId) VALUES (?, 'q')`, sequence);
    }
  });
  await catalog.catchUp();

  for (const search of ['', 'hard', 'hardw od', 'odd even']) {
    for (const more of [{}, { look: 'undelivered' }, { from: '2026-02-15', to: '2026-06-14' }]) {
      const { look, from = '', to = '9' } = more;
      const matches = stored
        .filter(({ merchant }) => search.split(' ').every((word) => merchant.includes(word)))
        .filter(({ date, waits }) => from <= date && date <= to && (waits || !look));
      const cents = matches.reduce((sum, one) => sum + one.sequence * (one.refund ? -100 : 100), 0);
      const sequences = matches.map(({ sequence }) => sequence);
      const found = catalog.search({ search, ...more });
      const { count, kinds } = await found.totals();
      expect([count, kinds[0]?.cents ?? 0]).toEqual([matches.length, cents]);
      expect(await found.all()).toEqual(sequences);

      // Document 100 is passed over, or is a starting point, whether it matches or not.
      const keys = { received: 'sequence', name: 'merchant', date: 'date' };
      for (const [sort, key] of Object.entries(keys)) {
        const ordered = [...new Set([...matches, stored[99]])]
          .sort((a, b) => (a[key] > b[key]) - (a[key] < b[key]) || a.sequence - b.sequence)
          .map(({ sequence }) => sequence);
        const at = ordered.indexOf(100);
        const sides = [ordered.slice(at + 1, at + 41), ordered.slice(0, at).reverse().slice(0, 40)];
        const listSides = (order, names) =>
          Promise.all(
            names.map((side) =>
              catalog.search({ search, ...more, sort: order }).list(side, 100, 40),
            ),
          );
        expect(await listSides(sort, ['next', 'previous'])).toEqual(sides);
        expect(await listSides(`-${sort}`, ['previous', 'next'])).toEqual(sides);
      }
    }
  }
});

test('a command finds what is not yet indexed, even while the server holds the write lock', async () => {
  storeAll([1, 2], { merchant: 'Depot' });
  await catalog.catchUp();
  store(3, { merchant: 'Depot' }, { corrects: 'id1' });
  store(4, { merchant: 'Other' });
  db.run('BEGIN IMMEDIATE');
  expect(await searchWithoutWriting(db.file, [], { search: 'dep' })).toEqual([2, 3]);
  db.run('COMMIT');
  expect(catalog.behindBy()).toBe(2);
});

test('on a full disk an export has the documents that cannot be indexed', async () => {
  storeAll(range(1, 2000), { merchant: 'Depot' });
  db.get('PRAGMA max_page_count = 1');
  expect(await catalog.findForExport({ search: 'dep' })).toEqual(range(1, 2000));
  expect(catalog.behindBy()).toBeGreaterThan(0);
});

test('a search on the other thread sees new documents, and outlasts a query that failed', async () => {
  const thread = new SearchThread(db.file);
  const threaded = new Catalog(db, () => [], thread);
  await expect(thread.all('SELECT nothing FROM nowhere')).rejects.toBeDefined();
  expect(await threaded.findForExport({})).toEqual([]);
  store(1, {});
  expect(await threaded.findForExport({})).toEqual([1]);
  await thread.stop();
});
