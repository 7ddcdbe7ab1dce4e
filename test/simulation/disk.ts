import type { Capture } from '../../src/common/model/capture';
import type { Platform } from '../../src/common/interfaces/platform';
import type { Account } from '../../src/common/storage/sessionRecords';
import { sizeOf } from './pictures';

/** Runs an operation when the device gets round to it, which may be never. */
export interface Scheduler {
  read<T>(operation: () => T): Promise<T>;
  write(operation: () => void, options?: { needsSpace: boolean }): Promise<void>;
}

export interface Content {
  values: Record<string, string>;
  pages: string[];
}

/** What outlives the app. A page file holds a mark that names its picture. */
export class Disk {
  readonly files = new Map<string, string>();
  /** The capture records, read without the app's help. */
  readonly captures = new Map<string, Capture>();
  onChange = (_before?: Capture, _after?: Capture): void => undefined;
  private readonly records = new Map<string, string>();
  private secret: string | null = null;

  /** The last user's choice. */
  get wifiOnly(): boolean {
    const { username = '' } = this.valueAt<Account>('account') ?? {};
    return (
      this.valueAt<{ wifiOnlyUsers: string[] }>('settings')?.wifiOnlyUsers.includes(username) ??
      false
    );
  }

  /** The token in use, and then those that wait to be revoked. */
  get tokens(): string[] {
    return Array.from(this.secret?.matchAll(/"token":"([^"]+)"/g) ?? [], ([, token = '']) => token);
  }

  readPageContent({ fieldValues, pages }: Pick<Capture, 'fieldValues' | 'pages'>): Content {
    const marks = pages.map(({ fileName }) => this.files.get(fileName) ?? 'missing');
    return { values: fieldValues, pages: marks };
  }

  mount({ read, write }: Scheduler): Pick<Platform, 'records' | 'files' | 'secrets'> {
    const grow = (operation: () => void) => write(operation, { needsSpace: true });
    const textsAt = (keys: string[]) => keys.map((key) => [key, this.records.get(key) ?? null]);
    return {
      records: {
        getAllKeys: () => read(() => [...this.records.keys()]),
        getMany: (keys) => read(() => Object.fromEntries(textsAt(keys))),
        setMany: (entries) => grow(() => Object.entries(entries).forEach((e) => this.put(...e))),
        removeMany: (keys) => write(() => keys.forEach((key) => this.put(key))),
      },
      files: {
        keep: ({ uri }, name) => grow(() => this.files.set(name, uri)),
        size: (name) =>
          read(() => {
            const mark = this.files.get(name);
            return mark ? sizeOf(mark) : null;
          }),
        list: () => read(() => [...this.files.keys()]),
        remove: (name) => write(() => this.files.delete(name)),
        open: (name) =>
          read(() => {
            const uri = this.files.get(name);
            return uri ? { uri, release() {} } : null;
          }),
      },
      secrets: {
        get: () => read(() => this.secret),
        set: (secret) => grow(() => (this.secret = secret)),
        clear: () => write(() => (this.secret = null)),
      },
    };
  }

  private valueAt<T>(key: string): T | undefined {
    return JSON.parse(this.records.get(key) ?? '{}').value;
  }

  private put(key: string, text?: string): void {
    if (text === undefined) this.records.delete(key);
    else this.records.set(key, text);
    const [folder, id] = key.split('/');
    if (folder !== 'capture' || !id) return;
    const before = this.captures.get(id);
    const after = this.valueAt<Capture>(key);
    if (after) this.captures.set(id, after);
    else this.captures.delete(id);
    this.onChange(before, after);
  }
}
