import { appendFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dayOf } from '../../src/common/utils/days';
import { JOURNAL_FILE, journalIn } from './journal';

test('neither a line that was cut short nor a failed write costs another entry', async () => {
  const root = await mkdtemp(path.join(tmpdir(), 'capture-'));
  const folder = path.join(root, dayOf(0));
  const journal = journalIn(root, { now: () => 0 });
  const add = (serverDocId) => journal.append({ record: { serverDocId }, pages: [] });

  await writeFile(folder, 'a file where the folder should be');
  await expect(add('a')).rejects.toMatchObject({ code: 'ENOTDIR' });
  await rm(folder);
  await Promise.all([add('b'), add('c')]);
  await appendFile(path.join(folder, JOURNAL_FILE), '\n{"record":{"serverD');
  await add('d');

  const ids = [];
  for await (const { record } of journal.entries()) ids.push(record.serverDocId);
  await rm(root, { recursive: true });
  expect(ids).toEqual(['a', 'b', 'c', 'd']);
});
