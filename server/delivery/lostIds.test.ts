import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { serverForEachTest } from '../../test/server/serverForEachTest';
import { invoice, testJpeg } from '../testing';

const t = serverForEachTest();

test("naming a lost id of release 1.0 does not replace its document's delivered files", async () => {
  const serverDocId = '20200105-49NK1EM8FF';
  const file = (end) => path.join(t.server.data.queues, 'invoices', `${serverDocId}.${end}`);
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
});
