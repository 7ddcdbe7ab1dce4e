import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import { copyHistoryToJournal, refuseIfHistoryBehind } from '../../store/historyJournal';
import type { Person } from '../../store/record';
import { applyEntry } from './applyEntry';
import type { OfficeEvent } from './events';

export type AddEvent = (event: OfficeEvent) => void;

/** What the office has done, in order. The server and a command may both add to it. */
export class History {
  private comparison: Promise<void> | undefined;

  constructor(private readonly context: Pick<ServerContext, 'db' | 'pageFiles' | 'clock'>) {}

  /** Runs `work` as one write, and settles once its events would survive the loss of the database. */
  async record<Result>(by: Person | null, work: (add: AddEvent) => Result): Promise<Result> {
    const { db, pageFiles, clock } = this.context;
    await (this.comparison ??= refuseIfHistoryBehind(db, pageFiles.history));
    await pageFiles.history.create();
    const stamp = {
      at: new Date(clock.now()).toISOString(),
      by: by && { username: by.username, displayName: by.displayName },
    };
    const result = await db.write(() =>
      work((event) => applyEntry(db, { ...event, ...stamp, id: randomUUID() })),
    );
    copyHistoryToJournal(db, pageFiles.history);
    return result;
  }
}
