import { existsSync } from 'node:fs';
import { copyFile, link, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { dataFolderAt, type DataFolder } from '../store/dataFolder';
import type { Database } from '../store/database';
import { inFolder, makeFolder, PRIVATE_FILE, replaceFile, syncFile } from '../store/durable';
import { readServerId } from '../store/serverId';

/** The mark is written last, so its time is the backup's. */
export function markAsBackup(root: string, db: Database): Promise<void> {
  return replaceFile(dataFolderAt(root).backupMark, readServerId(db));
}

/** A backup that has been served from is a live folder, whose pages a backup must not depend on. */
export async function findNewestBackup(
  parent: string,
  db: Database,
  data: DataFolder,
): Promise<string | undefined> {
  let newest: { root: string; takenAt: number } | undefined;
  for (const name of await readdir(parent)) {
    const { root, lock, backupMark: mark } = dataFolderAt(path.join(parent, name));
    if (root === data.root || existsSync(lock) || !existsSync(mark)) continue;
    if ((await readFile(mark, 'utf8').catch(() => undefined)) !== readServerId(db)) continue;
    const takenAt = (await stat(mark)).mtimeMs;
    if (takenAt > (newest?.takenAt ?? 0)) newest = { root, takenAt };
  }
  return newest?.root;
}

/** Puts files of the data folder at the same place in a backup. Each is named by its own path. */
export class BackupFiles {
  constructor(
    private readonly dataRoot: string,
    private readonly backupRoot: string,
    private readonly earlierRoot: string | undefined,
  ) {}

  /**
   * Links to the earlier backup's file if it has this size or, given none, that of the source.
   * Says whether it did: the file may be new, and some file systems have no hard links.
   */
  async share(source: string, bytes: number | null): Promise<boolean> {
    if (!this.earlierRoot) return false;
    const [kept, target] = [
      this.locateCopy(this.earlierRoot, source),
      this.locateCopy(this.backupRoot, source),
    ];
    try {
      if ((await stat(kept)).size !== (bytes ?? (await stat(source)).size)) return false;
      await inFolder(path.dirname(target), () => link(kept, target));
      return true;
    } catch {
      return false;
    }
  }

  has(source: string): boolean {
    return existsSync(this.locateCopy(this.backupRoot, source));
  }

  copy(source: string): Promise<void> {
    return this.create(source, (target) => copyFile(source, target));
  }

  write(source: string, bytes: Buffer): Promise<void> {
    return this.create(source, (target) => writeFile(target, bytes, { mode: PRIVATE_FILE }));
  }

  private async create(source: string, fill: (target: string) => Promise<void>): Promise<void> {
    const target = this.locateCopy(this.backupRoot, source);
    await makeFolder(path.dirname(target));
    await fill(target);
    await syncFile(target);
  }

  private locateCopy(root: string, source: string): string {
    return path.join(root, path.relative(this.dataRoot, source));
  }
}
