import { existsSync } from 'node:fs';
import { chmod, readdir } from 'node:fs/promises';
import path from 'node:path';
import { DEFAULT_CONFIG, EMPTY_LISTS } from '../config/template';
import {
  hasDatabase,
  makeDataFolders,
  PASS_THROUGH_FOLDER,
  type DataFolder,
} from '../store/dataFolder';
import { lostDatabase } from '../recovery/openDatabase';
import { Database } from '../store/database';
import { listDayFolders } from '../store/dayFolders';
import { makeFolder, replaceFile } from '../store/durable';
import { renewCertificate } from '../tls/renew';

/** Writes whatever a data folder lacks, and overwrites nothing. `lists` is CSV text by file name. */
export async function initialize(
  data: DataFolder,
  lists: Record<string, string> = EMPTY_LISTS,
): Promise<void> {
  // A new database would know nothing of the pages that are here.
  if (!hasDatabase(data) && (await listDayFolders(data.pages)).length > 0) throw lostDatabase(data);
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
  if (!hasDatabase(data)) new Database(data.database).close();
}
