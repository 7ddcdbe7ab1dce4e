import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dataFolderAt } from '../store/dataFolder';
import { initialize } from './initialize';

test("an empty folder becomes one that the server's group can only pass through", async () => {
  const data = dataFolderAt(await mkdtemp(path.join(tmpdir(), 'capture-')));
  await initialize(data);
  const files = [data.root, data.tls, data.authorityKey, data.certificateKey, data.authority];
  const modes = await Promise.all(files.map(async (file) => (await stat(file)).mode & 0o777));
  await rm(data.root, { recursive: true, force: true, maxRetries: 8 });
  expect(modes).toEqual([0o710, 0o700, 0o600, 0o600, 0o644]);
});
