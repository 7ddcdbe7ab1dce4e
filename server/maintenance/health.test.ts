import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { serverForEachTest } from '../../test/server/serverForEachTest';

const t = serverForEachTest();

test('/health tells anyone whether the server can store and deliver, and nothing else', async () => {
  const { root, pages } = t.server.data;
  const health = async () => {
    await t.server.advanceClock(5000);
    const { status, json } = await t.stranger().fetch('GET', '/health');
    return [status, json];
  };
  expect(await health()).toEqual([200, { canStore: true, canDeliver: true }]);
  await t.server.configure((yaml) => yaml.setIn(['queues', 'invoices', 'folder'], 'share'));
  expect(await health()).toEqual([503, { canStore: true, canDeliver: false }]);
  await mkdir(path.join(root, 'share'));
  await rename(pages, `${pages}-away`);
  expect(await health()).toEqual([503, { canStore: false, canDeliver: true }]);
});
