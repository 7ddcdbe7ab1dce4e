import { appendFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { toDay } from '../../src/common/utils/days';
import { JOURNAL_FILE, openJournal } from './journal';

test('a line that was cut short costs no other entry', async () => {
  const root = await mkdtemp(path.join(tmpdir(), 'capture-'));
  const folder = path.join(root, toDay(0));
  const journal = openJournal(root, { now: () => 0 });
  const add = (...ids) =>
    journal.append(ids.map((serverDocId) => ({ record: { serverDocId }, pages: [] })));

  await add('a', 'b', 'c');
  await appendFile(path.join(folder, JOURNAL_FILE), '\n{"record":{"serverD');
  await add('d');

  const ids = [];
  for await (const { record } of journal.entries()) ids.push(record.serverDocId);
  await rm(root, { recursive: true });
  expect(ids).toEqual(['a', 'b', 'c', 'd']);
});
