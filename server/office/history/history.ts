import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import { copyHistoryToJournal, refuseIfHistoryBehind } from '../../store/historyJournal';
import { warnOfLateJournal } from '../../store/journalWriter';
import type { Person } from '../../store/record';
import { applyEntry } from './applyEntry';
import type { OfficeEvent } from './events';

export type AddEvent = (event: OfficeEvent) => void;

/** What the office has done, in order. The server and a command may both add to it. */
export class History {
  private comparison: Promise<void> | undefined;

  constructor(
    private readonly context: Pick<ServerContext, 'db' | 'pageFiles' | 'clock' | 'log'>,
  ) {}

  /** Settles once all entries would survive the loss of the database. */
  async updateJournal(): Promise<void> {
    const { db, pageFiles } = this.context;
    await (this.comparison ??= refuseIfHistoryBehind(db, pageFiles.history));
    await pageFiles.history.create();
    copyHistoryToJournal(db, pageFiles.history);
  }

  /**
   * Runs `work` as one write, and throws only if nothing was changed. If the journal then has no
   * room for its events, they hold all the same, and all further work is refused until it has.
   */
  async record<Result>(by: Person | null, work: (add: AddEvent) => Result): Promise<Result> {
    const { db, clock, log } = this.context;
    await this.updateJournal();
    const stamp = {
      at: new Date(clock.now()).toISOString(),
      by: by && { username: by.username, displayName: by.displayName },
    };
    const result = await db.write(() =>
      work((event) => applyEntry(db, { ...event, ...stamp, id: randomUUID() })),
    );
    await this.updateJournal().catch(warnOfLateJournal(log));
    return result;
  }
}
