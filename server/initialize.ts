import { existsSync } from 'node:fs';
import { chmod, readdir } from 'node:fs/promises';
import path from 'node:path';
import { DEFAULT_CONFIG, EMPTY_LISTS } from './config/template';
import { makeDataFolders, PASS_THROUGH_FOLDER, type DataFolder } from './dataFolder';
import { Database } from './store/database';
import { makeFolder, replaceFile } from './store/durable';
import { renewCertificate } from './tls/renew';

/** Writes whatever a data folder lacks, and overwrites nothing. `lists` is CSV text by file name. */
export async function initialize(
  data: DataFolder,
  lists: Record<string, string> = EMPTY_LISTS,
): Promise<void> {
  const isEmpty = existsSync(data.root) && (await readdir(data.root)).length === 0;
  if (isEmpty) await chmod(data.root, PASS_THROUGH_FOLDER);
  await makeDataFolders(data);

  if (!existsSync(data.config)) {
    await makeFolder(data.lists);
    for (const [name, csv] of Object.entries(lists)) {
      const file = path.join(data.lists, name);
      if (!existsSync(file)) await replaceFile(file, csv);
    }
    await replaceFile(data.config, DEFAULT_CONFIG);
  }
  if (!existsSync(data.certificate)) await renewCertificate(data, [], Date.now());
  // Last, since the database is what marks a folder as ready.
  new Database(data.database).close();
}
