import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Database } from './database';

const FIRST = 'CREATE TABLE notes (text TEXT UNIQUE)';
const SECOND = `ALTER TABLE notes ADD COLUMN kind TEXT DEFAULT 'plain'`;
let file;
beforeEach(() => (file = path.join(mkdtempSync(path.join(tmpdir(), 'capture-')), 'test.db')));
afterEach(() => rmSync(path.dirname(file), { recursive: true }));

const open = () => new Database(file, { migrations: [FIRST] });
const add = (db, text) => db.run('INSERT INTO notes (text) VALUES (?)', text);

test('migrations run once each, a failed one changes nothing, and a newer file is refused', () => {
  add(open(), 'kept');
  expect(() => new Database(file, { migrations: [FIRST, `${SECOND}; NONSENSE`] })).toThrow(
    'syntax error',
  );
  expect(new Database(file, { migrations: [FIRST, SECOND] }).all('SELECT * FROM notes')).toEqual([
    { text: 'kept', kind: 'plain' },
  ]);
  expect(() => open()).toThrow('newer version');
});

test('a write settles only once it is committed, and one that throws spares the others', async () => {
  const [db, reader] = [open(), open()];
  const outcomes = await Promise.allSettled([
    db.write(() => add(db, 'a')).then(() => reader.count('notes')),
    db.write(() => [add(db, 'undone'), add(db, 'a')]),
    db.write(() => add(db, 'b')),
  ]);
  expect(outcomes).toMatchObject([{ value: 2 }, { status: 'rejected' }, { status: 'fulfilled' }]);
  expect(reader.all('SELECT text FROM notes')).toEqual([{ text: 'a' }, { text: 'b' }]);
});

test('on a full disk, no write is acknowledged that is not kept', async () => {
  const db = open();
  db.get('PRAGMA max_page_count = 5');
  const texts = ['before', 'x'.repeat(100_000), 'after'];
  const outcomes = await Promise.allSettled(texts.map((text) => db.write(() => add(db, text))));
  expect(outcomes[1].reason.message).toContain('full');
  const acknowledged = texts.filter((_, at) => outcomes[at].status === 'fulfilled');
  expect(db.all('SELECT text FROM notes ORDER BY rowid').map(({ text }) => text)).toEqual(
    acknowledged,
  );
  expect(await db.write(() => add(db, 'later'))).toBe(1);
});

test('a statement that failed takes new values the next time', () => {
  const db = open();
  const insert = (text) => db.get('INSERT INTO notes (text) VALUES (?) RETURNING text', text);
  insert('a');
  expect(() => insert('a')).toThrow('UNIQUE');
  expect(insert('b')).toMatchObject({ text: 'b' });
});

test('half of a surrogate pair never reaches SQLite, as text or inside JSON', () => {
  const db = open();
  const texts = ['a\ud83a', '\udd22b', '\u{1e922}', '\\ud83a', '\\\ud83a'];
  const mended = ['a\uFFFD', '\uFFFDb', '\u{1e922}', '\\ud83a', '\\\uFFFD'];
  db.run('INSERT INTO notes SELECT value FROM json_each(?)', JSON.stringify(texts));
  expect(db.all('SELECT text FROM notes ORDER BY rowid').map(({ text }) => text)).toEqual(mended);
  expect(texts.map((text) => db.get('SELECT ? AS text', text).text)).toEqual(mended);
  expect(db.get(`SELECT ? ->> 0 AS text`, '["\\ud83a\\udd22"]').text).toBe('\u{1e922}');
});

test('no checkpoint runs while another connection may commit, which SQLite 3.45 cannot bear', () => {
  const [server, command] = [open(), open()];
  add(command, 'x'.repeat(100_000));
  const before = statSync(file).size;
  server.transaction(() => command.close());
  expect(statSync(file).size).toBe(before);
  server.close();
  expect(statSync(file).size).toBeGreaterThan(200_000);
});

test('the log starts again once it is long, and a reader writes only its temporary tables', () => {
  const db = open();
  const reader = new Database(file, { readOnly: true });
  for (let at = 0; at < 5; at++) db.run('INSERT INTO notes VALUES (hex(randomblob(3000000)))');
  expect(statSync(`${file}-wal`).size).toBeLessThanOrEqual(40 * 1024 * 1024);
  reader.run('CREATE TEMP TABLE lengths AS SELECT length(text) FROM notes');
  expect(reader.count('lengths')).toBe(5);
  expect(() => add(reader, 'a')).toThrow('readonly');
});
