import type { AxiosAdapter } from 'axios';
import { startBackgroundSending } from '../../src/common/services/backgroundSending';
import type { Connection, Platform } from '../../src/common/interfaces/platform';
import { createServices, type Services } from '../../src/common/services';
import { StorageError } from '../../src/common/storage/format';
import { Disk, type Scheduler } from './disk';
import { Launch } from './launch';
import { sizeOf } from './pictures';
import { EPOCH, SECOND, type Timeline } from './timeline';
import { screenlessParts } from '../node/screenlessParts';

/** The real services on a simulated device, started again whenever they are killed. */
export class Phone {
  readonly disk = new Disk();
  launch!: Launch;
  /** Undefined while the app is starting. */
  app?: Services;
  clockOffset = 0;
  clockJumpedBack = false;
  diskFull = false;
  /** The user is signing in or out, or switching. */
  changingUser = false;
  /** Whose right password the app has just been given. */
  enteringAs?: string;
  /** Goes up whenever the app leaves the foreground. */
  suspensions = 0;
  onLaunch = (_app: Services): void => undefined;
  connection: Connection = 'wifi';
  /** The system's reports lag behind the network. */
  reportedConnection: Connection = 'wifi';
  /** Goes up whenever open sockets die. */
  socketGeneration = 0;
  /** Each is spent on the write that comes after `skip` others. */
  traps: { skip: number; effect: 'fail' | 'killBefore' | 'killAfter' }[] = [];
  inBackground = false;
  /** Whether the app has asked the system for background runs. */
  runsWanted = false;
  runInBackground!: () => Promise<Services>;
  private ids = 0;

  constructor(
    private readonly time: Timeline,
    private readonly httpFor: (launch: Launch) => AxiosAdapter,
  ) {}

  get inUse(): boolean {
    return this.app !== undefined && !this.inBackground;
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
    const sending = startBackgroundSending(app, { readsPages: true });
    this.runInBackground = () => sending.run().then(() => app);
    this.onLaunch(app);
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
    if (!this.inBackground) this.time.after(this.time.upTo(2 * SECOND), () => this.start());
  }

  setConnection(connection: Connection): void {
    if (connection === this.connection) return;
    this.time.log(`network ${connection}`);
    this.connection = connection;
    this.socketGeneration++;
    this.report(this.launch, connection, 0.8 * SECOND);
  }

  leave(): void {
    this.time.log('out of view');
    this.inBackground = true;
    this.suspensions++;
    this.launch.tell('foreground', false);
  }

  /** Lets the app run again, in a new process if the last one was ended. */
  resume(): void {
    if (this.launch.alive) this.launch.thaw();
    else this.start();
  }

  comeBack(): void {
    this.resume();
    this.time.after(this.time.upTo(300), () => {
      this.time.log('in view');
      this.inBackground = false;
      if (this.launch.alive) this.launch.tell('foreground', true);
      else this.start();
    });
  }

  private report(launch: Launch, connection: Connection, lagMs: number): void {
    launch.after(lagMs, () => launch.tell('connection', (this.reportedConnection = connection)));
  }

  private write(operation: () => void, needsSpace: boolean): void {
    const effect = this.traps.find((trap) => trap.skip === 0)?.effect;
    this.traps = this.traps.filter((trap) => trap.skip-- > 0);
    if (effect === 'fail' || (this.diskFull && needsSpace)) {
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
        launch.later(time.upTo(60), () => this.write(operation, options?.needsSpace ?? false)),
    };
    return {
      ...this.disk.mount(scheduler),
      clock: { now: () => this.now(), after: (delayMs, run) => launch.after(delayMs, run) },
      log: { info: () => undefined, error: () => undefined, read: async () => '' },
      newId: () => this.newId(),
      http: this.httpFor(launch),
      images: {
        encode: ({ uri }, { turns }) => {
          const bytes = sizeOf(uri);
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
      background: { requestRuns: async (wanted) => void (this.runsWanted = wanted) },
    };
  }
}
