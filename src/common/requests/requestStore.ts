import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Records } from '../interfaces/platform';
import { belongsTo, type Owner } from '../model/capture';
import type { Session } from '../session/session';
import {
  NO_REQUESTS,
  readRequestRecord,
  writeRequestRecord,
  type RequestRecord,
} from '../storage/requestRecords';
import type { Observable } from '../utils/observable';

export interface RequestStore {
  /** The signed-in user's record. */
  state: Observable<RequestRecord>;
  /** Drops the last user's record at once, and reads the present one's. */
  load(): Promise<void>;
  read(owner: Owner): Promise<RequestRecord>;
  /** Runs on the latest record, one at a time. It rejects with a `StorageError`. */
  update(owner: Owner, change: (record: RequestRecord) => RequestRecord): Promise<void>;
  idle(): Promise<void>;
}

export function createRequestStore(records: Records, session: Session): RequestStore {
  const state = createStore<RequestRecord>(() => NO_REQUESTS);
  const mutex = new Mutex();

  const update: RequestStore['update'] = (owner, change) =>
    mutex.runExclusive(async () => {
      const before = await readRequestRecord(records, owner);
      const after = change(before);
      if (JSON.stringify(after) !== JSON.stringify(before)) {
        await writeRequestRecord(records, owner, after);
      }
      if (belongsTo(owner, session.state.getState().account)) state.setState(after, true);
    });

  return {
    state,
    update,
    read: (owner) => mutex.runExclusive(() => readRequestRecord(records, owner)),
    idle: () => mutex.waitForUnlock(),
    async load() {
      const { account } = session.state.getState();
      state.setState(NO_REQUESTS, true);
      if (account) await update(account, (record) => record);
    },
  };
}
