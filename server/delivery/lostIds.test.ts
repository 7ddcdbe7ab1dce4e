import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { serverForEachTest } from '../../test/server/serverForEachTest';
import { Database } from '../store/database';
import { invoice, testJpeg } from '../testing';
import { PendingDeliveries } from './pendingDeliveries';

const t = serverForEachTest();

test.each(['json', 'xml', 'none'])(
  "naming a lost id of release 1.0 does not replace its document's delivered files (index: %s)",
  async (index) => {
    const serverDocId = '20200105-49NK1EM8FF';
    const file = (end) => path.join(t.server.data.queues, 'invoices', `${serverDocId}.${end}`);
    await t.server.configure((yaml) => yaml.setIn(['queues', 'invoices', 'index'], index));
    await t.server.delivered();
    await writeFile(file('pdf'), 'the first');
    await writeFile(
      file('json'),
      JSON.stringify({ file: `${serverDocId}.pdf`, clientRequestId: randomUUID() }),
    );

    await t.phone.create(invoice([await t.phone.upload(testJpeg('x'))], { serverDocId }));
    await t.server.delivered();
    expect(await readFile(file('pdf'), 'utf8')).toBe('the first');
    expect(t.server.logged.join()).toContain('belongs to another document');

    const db = new Database(t.server.data.database);
    new PendingDeliveries(db).redeliver([serverDocId]);
    db.close();
    await t.server.delivered();
    expect(await readFile(file('pdf'), 'utf8')).toBe('the first');
  },
);
