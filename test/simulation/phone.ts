import type { AxiosAdapter } from 'axios';
import type { Connection, Picture, Platform } from '../../src/common/platform/types';
import { createServices, type Services } from '../../src/common/services';
import { StorageError } from '../../src/common/storage/format';
import { Disk, type Scheduler } from './disk';
import { Launch } from './launch';
import { EPOCH, SECOND, type Timeline } from './timeline';
import { screenlessParts } from '../node/screenlessParts';

/** A picture's mark ends in its size in kB, and gains a `>` for each turn. */
export function pictureOf(name: string, kb: number): Picture {
  return { uri: `${name}@${kb}`, release() {} };
}

/** The real services on a simulated device, started again whenever they are killed. */
export class Phone {
  readonly disk = new Disk();
  launch!: Launch;
  /** Undefined while the app is starting. */
  app?: Services;
  clockOffset = 0;
  clockJumpedBack = false;
  diskFull = false;
  connection: Connection = 'wifi';
  /** The system's reports lag behind the network. */
  reportedConnection: Connection = 'wifi';
  /** Goes up whenever open sockets die. */
  socketGeneration = 0;
  /** Each is spent on the write that comes after `skip` others. */
  traps: { skip: number; effect: 'fail' | 'killBefore' | 'killAfter' }[] = [];
  private suspended = false;
  private ids = 0;

  constructor(
    private readonly time: Timeline,
    private readonly httpFor: (launch: Launch) => AxiosAdapter,
  ) {}

  get inUse(): boolean {
    return this.app !== undefined && !this.suspended;
  }

  now(): number {
    return EPOCH + this.time.now + this.clockOffset;
  }

  newId(): string {
    return `00000000-0000-4000-8000-${String(++this.ids).padStart(12, '0')}`;
  }

  start(): void {
    const launch = (this.launch = new Launch(this.time));
    const app = createServices(this.platformFor(launch));
    app.start().then(
      async () => {
        await app.captures.whenLoaded();
        if (launch.alive) this.app = app;
      },
      (error: unknown) => {
        this.time.require(error instanceof StorageError, `the app starts (${error})`);
        this.kill();
      },
    );
  }

  kill(): void {
    if (!this.launch.alive) return;
    this.time.log('killed');
    const states = [...this.disk.captures.values()].map(({ state }) => state);
    this.time.reach('killed while sending', states.includes('sending'));
    this.launch.alive = false;
    this.app = undefined;
    this.suspended = false;
    this.time.after(this.time.upTo(2 * SECOND), () => this.start());
  }

  setConnection(connection: Connection): void {
    if (connection === this.connection) return;
    this.time.log(`network ${connection}`);
    this.connection = connection;
    this.socketGeneration++;
    this.report(this.launch, connection, 0.8 * SECOND);
  }

  /** The app runs on for a moment in the background, and hears late that it is back. */
  suspend(forMs: number): void {
    if (!this.inUse) return;
    const { launch, time } = this;
    const graceMs = time.upTo(3 * SECOND);
    this.suspended = true;
    launch.tell('foreground', false);
    launch.after(graceMs, () => {
      this.socketGeneration++;
      launch.freeze();
    });
    time.after(graceMs + forMs, () => {
      launch.thaw();
      launch.after(time.upTo(300), () => {
        this.suspended = false;
        launch.tell('foreground', true);
      });
    });
  }

  private report(launch: Launch, connection: Connection, lagMs: number): void {
    launch.after(lagMs, () => launch.tell('connection', (this.reportedConnection = connection)));
  }

  private write(operation: () => void, needsRoom: boolean): void {
    const effect = this.traps.find((trap) => trap.skip === 0)?.effect;
    this.traps = this.traps.filter((trap) => trap.skip-- > 0);
    if (effect === 'fail' || (this.diskFull && needsRoom)) {
      this.time.log('write fails');
      throw new Error('ENOSPC');
    }
    if (effect !== 'killBefore') operation();
    if (effect) this.kill();
  }

  private platformFor(launch: Launch): Platform {
    const { time } = this;
    const scheduler: Scheduler = {
      read: (operation) => launch.later(time.upTo(20), operation),
      write: (operation, options) =>
        launch.later(time.upTo(60), () => this.write(operation, options?.needsRoom ?? false)),
    };
    return {
      ...this.disk.mount(scheduler),
      clock: { now: () => this.now(), after: (delayMs, run) => launch.after(delayMs, run) },
      log: { info: () => undefined, error: () => undefined, read: async () => '' },
      newId: () => this.newId(),
      http: this.httpFor(launch),
      images: {
        encode: ({ uri }, { turns }) => {
          const bytes = parseInt(uri.split('@')[1] ?? '') * 1000;
          const jpeg = { uri: uri + '>'.repeat(turns), widthPx: 1, heightPx: 1, release() {} };
          const encoded = { page: { ...jpeg, bytes }, thumbnail: { ...jpeg, bytes: 1 } };
          return launch.later(time.upTo(200), () => encoded);
        },
      },
      ocr: { read: () => launch.later(time.upTo(4 * SECOND), () => ({ lines: [] })) },
      network: {
        tellsLinksApart: true,
        watch: (listener) => {
          this.report(launch, this.connection, 0);
          return launch.watch('connection', listener);
        },
      },
      lifecycle: { watch: (listener) => launch.watch('foreground', listener) },
      ...screenlessParts(),
    };
  }
}
