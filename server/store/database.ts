import { realpathSync, statSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import Sqlite from 'libsql';
import { AdminError } from '../errors';
import { checkpoint } from './checkpoint';
import { createPrivateFile } from './durable';
import { MIGRATIONS } from './migrations';

export const IN_MEMORY = ':memory:';

/** How long to wait for the other process, when the server and a command write at once. */
const BUSY_TIMEOUT_MS = 10_000;
const CACHE_KB = 32_000;
/** In a large database a checkpoint writes all over its indexes, so it pays to have few of them. */
const CHECKPOINT_BYTES = 40 * 1024 * 1024;

type Value = string | number | null;
type Statement = Sqlite.Statement<[Value[]]>;

interface DatabaseOptions {
  /** Only temporary tables can be written. The database must be of this version already. */
  readOnly?: boolean;
  migrations?: readonly string[];
}

interface Write {
  /** Does the work, and returns what tells the caller of its outcome once that is on disk. */
  attempt(): () => void;
  fail(error: unknown): void;
}

/** A whole pair, half of one, or any other escape, which must be passed over as one. */
const JSON_ESCAPE = /\\ud[89ab]..\\ud[c-f]..|(\\ud[89a-f]..)|\\./gi;

/**
 * SQLite turns half of a surrogate pair in JSON into invalid UTF-8, and libsql aborts the process
 * on reading that. Outside JSON, libsql makes it U+FFFD by itself.
 */
function mendJson(value: Value): Value {
  if (typeof value !== 'string' || !/^[[{"]/.test(value) || !/\\ud/i.test(value)) return value;
  return value.replace(JSON_ESCAPE, (escape, half?: string) => (half ? '\uFFFD' : escape));
}

export class Database {
  private readonly sqlite: Sqlite.Database;
  private readonly statements = new Map<string, Statement>();
  private group: Write[] = [];
  /** The write-ahead log, if this connection writes one. */
  private readonly logFile: string | undefined;
  private hasWritten = false;

  constructor(
    readonly file: string,
    { readOnly = false, migrations = MIGRATIONS }: DatabaseOptions = {},
  ) {
    if (!readOnly && file !== IN_MEMORY) {
      // SQLite gives its -wal and -shm files the mode of the database.
      createPrivateFile(file);
      this.logFile = `${realpathSync(file)}-wal`;
    }
    this.sqlite = new Sqlite(readOnly ? `${pathToFileURL(file).href}?mode=ro` : file);
    this.sqlite.exec(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}; PRAGMA cache_size = -${CACHE_KB}`);
    if (readOnly) return;
    // The log is cut back to its limit when it starts again, so a larger file means a longer log.
    this.sqlite.exec(`
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
      PRAGMA wal_autocheckpoint = 0;
      PRAGMA journal_size_limit = ${CHECKPOINT_BYTES};
      PRAGMA foreign_keys = ON;`);
    if (this.readVersion() !== migrations.length) this.transaction(() => this.migrate(migrations));
  }

  get<Row>(sql: string, ...values: Value[]): Row | undefined {
    return this.use(sql, (statement) => statement.get(values.map(mendJson))) as Row | undefined;
  }

  all<Row>(sql: string, ...values: Value[]): Row[] {
    return this.use(sql, (statement) => statement.all(values.map(mendJson))) as Row[];
  }

  /** The first column of the first row. */
  value<Cell>(sql: string, ...values: Value[]): Cell | undefined {
    return Object.values(this.get<Record<string, Cell>>(sql, ...values) ?? {})[0];
  }

  /** The first column of every row. */
  column<Cell>(sql: string, ...values: Value[]): Cell[] {
    return this.all<Record<string, Cell>>(sql, ...values).map((row) => Object.values(row)[0]!);
  }

  /** Counts the rows of `source`, which is what follows FROM. */
  count(source: string, ...values: Value[]): number {
    return this.value<number>(`SELECT count(*) FROM ${source}`, ...values) ?? 0;
  }

  /** Returns how many rows changed. */
  run(sql: string, ...values: Value[]): number {
    const { changes } = this.use(sql, (statement) => statement.run(values.map(mendJson)));
    if (!this.sqlite.inTransaction) this.noteCommit();
    return changes;
  }

  transaction<Result>(work: () => Result): Result {
    this.sqlite.exec('BEGIN IMMEDIATE');
    try {
      const result = work();
      this.sqlite.exec('COMMIT');
      this.noteCommit();
      return result;
    } catch (error) {
      // After some errors, a full disk among them, SQLite has rolled back already.
      if (this.sqlite.inTransaction) this.sqlite.exec('ROLLBACK');
      throw error;
    }
  }

  /**
   * Runs `work` atomically and settles once it is on disk. Writes that arrive in the same turn of
   * the event loop share one sync, and one that throws does not undo the others.
   */
  write<Result>(work: () => Result): Promise<Result> {
    return new Promise((resolve, reject) => {
      const attempt = (): (() => void) => {
        this.sqlite.exec('SAVEPOINT one');
        try {
          const result = work();
          this.sqlite.exec('RELEASE one');
          return () => resolve(result);
        } catch (error) {
          if (!this.sqlite.inTransaction) throw error;
          this.sqlite.exec('ROLLBACK TO one; RELEASE one');
          return () => reject(error);
        }
      };
      if (this.group.push({ attempt, fail: reject }) === 1) setImmediate(() => this.commitGroup());
    });
  }

  /** A `write` of one statement. */
  async commit(sql: string, ...values: Value[]): Promise<void> {
    await this.write(() => this.run(sql, ...values));
  }

  close(): void {
    this.commitGroup();
    // libsql keeps the connection until its statements are garbage-collected, and only then would
    // checkpoint. So the -wal and -shm files outlast this call, and vanish at some later moment.
    if (this.hasWritten) checkpoint(this.sqlite, this.file);
    this.statements.clear();
    this.sqlite.close();
  }

  private noteCommit(): void {
    if (!this.logFile) return;
    this.hasWritten = true;
    const logBytes = statSync(this.logFile, { throwIfNoEntry: false })?.size ?? 0;
    if (logBytes > CHECKPOINT_BYTES) checkpoint(this.sqlite, this.file);
  }

  private commitGroup(): void {
    const writes = this.group;
    this.group = [];
    if (writes.length === 0) return;
    try {
      const outcomes = this.transaction(() => writes.map((write) => write.attempt()));
      outcomes.forEach((settle) => settle());
    } catch (error) {
      writes.forEach((write) => write.fail(error));
    }
  }

  /** libsql leaves a statement that failed bound to its old values, so that one is not reused. */
  private use<Result>(sql: string, execute: (statement: Statement) => Result): Result {
    const statement = this.statements.get(sql) ?? this.sqlite.prepare<[Value[]]>(sql);
    this.statements.delete(sql);
    const result = execute(statement);
    this.statements.set(sql, statement);
    return result;
  }

  private readVersion(): number {
    return this.value<number>('PRAGMA user_version') ?? 0;
  }

  private migrate(migrations: readonly string[]): void {
    const version = this.readVersion();
    if (version > migrations.length) {
      throw new AdminError('This data folder was written by a newer version. Upgrade the server.');
    }
    migrations.slice(version).forEach((migration, at) => {
      this.sqlite.exec(`${migration}; PRAGMA user_version = ${version + at + 1}`);
    });
  }
}
