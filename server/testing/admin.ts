import type { DocKind } from '../../src/common/model/docTypes';
import type { User } from '../accounts/user';
import type { Core } from '../core';
import type { ServerContext } from '../context';
import { readDeliveryGroups } from '../delivery/deliveries';
import type { DocumentRecord } from '../store/record';

/** What `addUser` gives a user unless told otherwise. */
export const TEST_PASSWORD = 'a test password';
export const CHEAP_PASSWORD_COST = 1;

export interface StoredDocument extends DocumentRecord {
  /** The JPEGs, in order. */
  pages: Buffer[];
}

export interface TestUser {
  password?: string;
  displayName?: string;
  kinds?: DocKind[];
  licensed?: boolean;
  office?: boolean;
}

/** What a test does as the administrator. Each takes effect at once. */
export interface TestAdmin {
  addUser(username: string, user?: TestUser): Promise<User>;
  license(username: string): void;
  unlicense(username: string): void;
  setKinds(username: string, kinds: DocKind[]): void;
  setPassword(username: string, password: string): Promise<void>;
  removeUser(username: string): void;
  /** Every token gets a 401 from now on. */
  endSessions(): void;
  /** Drops the sessions and unclaimed pages whose time is up by the server's clock. */
  removeExpired(): Promise<void>;
  /** Every accepted document, delivered or not, oldest first. */
  documents(): Promise<StoredDocument[]>;
}

/** Takes a function, so that it keeps working when the server is restarted. */
export function testAdmin(server: () => { core: Core; context: ServerContext }): TestAdmin {
  const seats = (): number => server().context.settings.current.config.seats;
  return {
    addUser: (username, { password = TEST_PASSWORD, licensed = true, ...rest } = {}) =>
      server().core.users.add(username, { password, ...rest }, licensed ? seats() : 0),
    license: (username) => server().core.users.license(username, seats()),
    unlicense: (username) => server().core.users.unlicense(username),
    setKinds: (username, kinds) => server().core.users.setKinds(username, kinds),
    setPassword: (username, password) => server().core.users.setPassword(username, password),
    removeUser: (username) => server().core.users.remove(username),
    endSessions: () => void server().context.db.run('DELETE FROM sessions'),
    removeExpired: () => server().core.removeExpired(),
    documents() {
      const { db, pageFiles } = server().context;
      const stored = [...readDeliveryGroups(db)]
        .flat()
        .map(async ({ record, pageFiles: files }) => {
          return { ...record, pages: await Promise.all(files.map(pageFiles.read)) };
        });
      return Promise.all(stored);
    },
  };
}
