import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Database } from '../../server/store/database';
import { MIGRATIONS } from '../../server/store/migrations';
import { startTestServer } from '../../server/testing';
import { OfficeClient } from '../../server/testing/officeClient';

const MERCHANT = `dep${'\u{1E922}'.repeat(20)}`;

/** Leaves what release 1.1 did: a word cut within its last letter, and a correction yet to be indexed. */
function storeHalfACharacter(file) {
  const db = new Database(file, { migrations: MIGRATIONS.slice(0, 2) });
  const cut = `('${JSON.stringify(MERCHANT.slice(0, 40))}' ->> '$')`;
  for (const [id, corrects] of [
    ['20270105-AAAAAAAAAA', null],
    ['20270105-BBBBBBBBBB', '20270105-AAAAAAAAAA'],
  ]) {
    db.run(
      `INSERT INTO documents (id, userId, requestId, contentHash, receivedAt, pageFiles, record)
       SELECT ?1, userId, ?1, '', receivedAt, pageFiles,
         json_set(record, '$.serverDocId', ?1, '$.corrects', ?2, '$.fieldValues.merchant', ?3)
       FROM documents WHERE sequence = 1`,
      id,
      corrects,
      MERCHANT,
    );
  }
  db.run(
    `INSERT OR IGNORE INTO catalog (sequence, kind, cents) SELECT sequence, 'cc_receipt', 0 FROM documents WHERE sequence <= 4`,
  );
  db.run(`INSERT INTO catalogTerms (rowid, terms) VALUES (4, ${cut})`);
  db.run(`INSERT INTO catalogTotals VALUES (${cut}, 'cc_receipt', 1, 0)`);
  db.close();
}

test('a folder of release 1.1 whose index holds half a character opens and is searchable', async () => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'capture-'));
  await cp(path.join(__dirname, 'server-2/data'), dataDir, { recursive: true });
  storeHalfACharacter(path.join(dataDir, 'server.db'));
  const server = await startTestServer({ dataDir });
  const clerk = new OfficeClient(server);
  try {
    await server.addUser('searcher', { office: true, licensed: false });
    await clerk.enter('searcher');
    expect((await clerk.list({ search: 'de' })).ids).toContain('20270105-BBBBBBBBBB');
    expect((await clerk.list({ search: MERCHANT })).ids).toEqual(['20270105-BBBBBBBBBB']);
    expect((await clerk.list()).count).toBe(3);
  } finally {
    clerk.close();
    await server.stop();
    await rm(dataDir, { recursive: true });
  }
});
