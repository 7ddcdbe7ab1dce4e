import { TEST_PASSWORD } from '../../server/testing';
import type { Capture } from '../../src/common/model/capture';
import type { Services } from '../../src/common/services';
import { StorageError } from '../../src/common/storage/format';
import { sameContent, type Intention, type Look } from './intentions';
import type { Passwords } from './passwords';
import type { Phone } from './phone';
import { MINUTE, type Timeline } from './timeline';

export type Outcome<T> = { result: T } | 'writeFailed' | 'killed';

/** Someone who does one thing at a time with the phone, and checks what came of it. */
export class User {
  constructor(
    readonly time: Timeline,
    readonly phone: Phone,
    readonly intentions: Map<string, Intention>,
    private readonly passwords: Passwords,
  ) {}

  async app(): Promise<Services> {
    const ready = await this.time.runUntil(() => this.phone.inUse, 60 * MINUTE);
    if (!ready || !this.phone.app) throw new Error('The app did not start');
    return this.phone.app;
  }

  async username(): Promise<string | undefined> {
    return (await this.app()).session.state.getState().account?.username;
  }

  async act<T>(what: string, action: (app: Services) => Promise<T>): Promise<Outcome<T>> {
    const { time, phone } = this;
    const app = await this.app();
    const { launch } = phone;
    let outcome: Outcome<T> | undefined;
    time.log(`user: ${what}`);
    action(app).then(
      (result) => (outcome = { result }),
      (error: unknown) => {
        time.require(error instanceof StorageError, `${what} throws nothing else (${error})`);
        outcome = 'writeFailed';
      },
    );
    const ended = await time.runUntil(() => outcome !== undefined || !launch.alive, 60 * MINUTE);
    time.require(ended, `${what} ends`);
    time.reach('killed during an action', !outcome);
    time.reach('an action met a full disk', outcome === 'writeFailed');
    return outcome ?? 'killed';
  }

  /**
   * An action that should leave the capture looking as `wanted`. It must if the app says that it
   * `worked`, it must change nothing if the app says otherwise, and after a kill it may do either.
   */
  async change<T>(
    intention: Intention,
    wanted: Look | undefined,
    what: string,
    action: (app: Services) => Promise<T>,
    worked: (result: T) => boolean,
  ): Promise<T | undefined> {
    const outcome = await this.act(`${what} ${intention.label}`, action);
    const result = typeof outcome === 'object' ? outcome.result : undefined;
    const done = typeof outcome === 'object' && worked(outcome.result);
    if (done || (outcome === 'killed' && this.sees(intention, wanted))) intention.look = wanted;
    this.checkKept(intention);
    return result;
  }

  checkKept(intention: Intention): void {
    const { look, original } = intention;
    // A correction that is left the same as the office's version is removed.
    const changesNothing = original && !look?.saved && sameContent(look, original);
    const kept =
      intention.sent ||
      this.sees(intention, look) ||
      (changesNothing && this.sees(intention, undefined));
    this.time.require(kept, `${intention.label} is on the phone as its user left it`);
  }

  sees(intention: Intention, look: Look | undefined): boolean {
    const seen = this.lookOf(intention.id);
    return seen?.saved === look?.saved && sameContent(seen, look);
  }

  lookOf(id: string): Look | undefined {
    const { disk } = this.phone;
    const capture = disk.captures.get(id);
    if (!capture || capture.state === 'deleted') return undefined;
    return { ...disk.readPageContent(capture), saved: capture.state !== 'draft' };
  }

  /** One of the signed-in user's captures, from the first test that any of them meets. */
  async choose(
    pick: number,
    ...tests: ((capture: Capture) => unknown)[]
  ): Promise<Intention | undefined> {
    const username = await this.username();
    const own = [...this.intentions.values()].filter((it) => it.username === username);
    const meeting = tests.map((test) =>
      own.filter(({ id }) => [this.phone.disk.captures.get(id)].some((it) => it && test(it))),
    );
    const choices = meeting.find((found) => found.length > 0) ?? [];
    return choices[pick % choices.length];
  }

  async changeUser<T>(what: string, action: (app: Services) => Promise<T>): Promise<Outcome<T>> {
    this.phone.changingUser = true;
    const outcome = await this.act(what, action);
    this.phone.changingUser = false;
    return outcome;
  }

  /** Checks what comes of it. */
  async givePassword(username: string, password: string): Promise<void> {
    const isRight = password === TEST_PASSWORD;
    const wasIn = (await this.username()) === username;
    this.phone.enteringAs = isRight ? username : undefined;
    const outcome = await this.changeUser(
      `sign in as ${username}${isRight ? '' : ', wrongly'}`,
      async ({ session }) =>
        (await session.signIn(username, password))?.code ??
        (session.state.getState().signInPending ? 'inOffline' : 'in'),
    );
    this.phone.enteringAs = undefined;
    const code = typeof outcome === 'object' ? outcome.result : outcome;
    this.passwords.note(username, isRight, code, wasIn);
  }

  async signIn(username: string): Promise<void> {
    const before = await this.username();
    await this.givePassword(username, TEST_PASSWORD);
    const leftBehind = [...this.intentions.values()].some(
      (it) => it.username === before && it.look?.saved && !it.sent,
    );
    this.time.reach(
      'changed user with work unsent',
      leftBehind && (await this.username()) !== before,
    );
  }
}
