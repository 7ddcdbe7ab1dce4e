import type { InternalAxiosRequestConfig } from 'axios';
import { createMemoryServer, TEST_PASSWORD } from '../../server/testing';
import { DOC_KINDS } from '../../src/common/model/docTypes';
import { backUp } from './backup';
import type { Content } from './disk';
import { Jpegs } from './pictures';
import { DAY, EPOCH, type Timeline } from './timeline';

export const USERS = ['driver1', 'driver2'] as const;

export interface Reply {
  status: number;
  data: string;
  headers?: Record<string, unknown>;
}

export interface Received extends Content {
  serverDocId: string;
  receivedAt: string;
  username: string;
  corrects: string | null;
}

/** The real server behind its real routes. It is slow to build, so runs share it and wipe it. */
export class Office {
  /** What the server holds now. */
  received: Received[] = [];
  /** Also what a restore has taken from it. */
  everReceived: Received[] = [];
  /** Tokens that their users have given up. A restore may bring them back, so it clears these. */
  toRevoke: string[] = [];
  jpegs = new Jpegs();
  /** Goes up at each restart, which ends the requests on their way. */
  restarts = 0;
  restores = 0;
  /** Users whom the server has turned away, whatever their password. */
  turnedAway = new Set<string>();
  /** Hears of each request id that the server says it has. */
  onConfirmed = (_clientRequestId: string): void => undefined;
  private time?: Timeline;
  private ahead = 0;
  private readonly clock = { now: () => EPOCH + (this.time?.now ?? 0) + this.ahead };
  readonly server = createMemoryServer({ clock: this.clock });
  /** The first is from before the second user was added. */
  private backups!: Record<'first' | 'clean' | 'latest', () => void>;

  static async open(): Promise<Office> {
    const office = new Office();
    await office.server.addUser(USERS[0]);
    const first = backUp(office.server);
    await office.server.addUser(USERS[1]);
    const clean = backUp(office.server);
    office.backups = { first, clean, latest: clean };
    return office;
  }

  reset(time: Timeline): void {
    this.backups.latest = this.backups.clean;
    this.backups.clean();
    this.server.restart();
    this.jpegs = new Jpegs();
    this.received = [];
    this.everReceived = [];
    this.toRevoke = [];
    this.turnedAway = new Set();
    this.time = time;
    this.ahead = this.restarts = this.restores = 0;
  }

  accepts(token: string): boolean {
    try {
      return Boolean(this.server.core.sessions.authenticate(token));
    } catch {
      return false;
    }
  }

  restart(): void {
    this.restarts++;
    this.server.restart();
  }

  backUp(): void {
    this.backups.latest = backUp(this.server);
  }

  /** The administrator then adds whoever is missing, and gives everybody their rights back. */
  async restore(which: 'first' | 'latest'): Promise<void> {
    this.backups[which]();
    this.restores++;
    this.toRevoke = [];
    this.restart();
    for (const user of USERS) {
      if (!this.server.core.users.find(user)) await this.server.addUser(user);
      this.server.license(user);
      this.server.setKinds(user, [...DOC_KINDS]);
    }
    this.backUp();
    await this.readDocuments();
  }

  expirePages(): Promise<void> {
    this.ahead += 8 * DAY;
    return this.server.removeExpired();
  }

  async handle(request: InternalAxiosRequestConfig, bytes?: Buffer): Promise<Reply> {
    // The library behind the sign-in limits takes no clock, and a lockout must end in virtual time.
    const realNow = Date.now;
    if (request.url?.endsWith('/sessions')) Date.now = this.clock.now;
    const reply = this.server.app().inject({
      method: request.method?.toUpperCase() as 'GET',
      url: request.url,
      headers: request.headers.toJSON() as Record<string, string>,
      payload: bytes ?? request.data,
    });
    const { statusCode, body, headers } = await reply.finally(() => (Date.now = realNow));
    if (request.url?.endsWith('/documents') && statusCode < 300) await this.readDocuments();
    if (request.url?.endsWith('/sessions') && (statusCode === 401 || statusCode === 403)) {
      const { username, password } = JSON.parse(request.data);
      if (password === TEST_PASSWORD) this.turnedAway.add(username);
    }
    if (request.url?.endsWith('/status') && statusCode === 200) {
      for (const { clientRequestId, state } of JSON.parse(body).documents) {
        if (state === 'stored') this.onConfirmed(clientRequestId);
      }
    }
    return { status: statusCode, data: body, headers };
  }

  private async readDocuments(): Promise<void> {
    const before = new Set(this.received.map(({ serverDocId }) => serverDocId));
    this.received = (await this.server.documents()).map((document) => ({
      ...document,
      values: document.fieldValues,
      pages: document.pages.map((jpeg) => this.jpegs.markOf(jpeg)),
    }));
    this.everReceived.push(...this.received.filter(({ serverDocId }) => !before.has(serverDocId)));
  }
}
