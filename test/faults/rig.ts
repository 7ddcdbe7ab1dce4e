import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { startTestServer, TEST_PASSWORD } from '../../server/testing';
import { toDay } from '../../src/common/utils/days';
import { createServices } from '../../src/common/services/index';
import { startFaultProxy } from '../node/faultProxy';
import { createManualClock } from '../node/manualClock';
import { createNodeDevice } from '../node/nodePlatform';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;
export const INFO = /^GET .*\/info$/;
export const SIGN_IN = /^POST .*\/sessions$/;
export const PROFILE = /^GET .*\/profile$/;
export const PAGE = /^(POST|PATCH) .*\/uploads/;
export const OFFSET = /^HEAD .*\/uploads/;
export const CREATE = /^POST .*\/documents$/;
export const ANY = /./;

/** Retries an assertion until real I/O has caught up with it. */
export async function eventually(assertion, meanwhile = () => {}) {
  for (let tries = 0; ; tries++) {
    try {
      return await assertion();
    } catch (error) {
      if (tries > 1500) throw error;
      await sleep(10);
      meanwhile();
    }
  }
}

/** The app's services on a Node device, a fault proxy, and the real server behind it over TLS. */
async function startRig({ prefix = '', signedIn = true }) {
  const server = await startTestServer();
  await server.addUser('driver1');
  const proxy = await startFaultProxy({ target: server.url, ca: server.ca, ...server.tls, prefix });
  const scratch = await mkdtemp(join(tmpdir(), 'rig-'));
  const clock = createManualClock();
  let shots = 0;

  const rig = {
    server,
    proxy,
    clock,
    scratch,
    folder: join(scratch, 'app'),
    device: undefined,
    app: undefined,

    /** `prepare` gets the new device before the services do. */
    async launch(prepare = (_device) => {}) {
      rig.device = createNodeDevice({ folder: rig.folder, ca: server.ca, clock });
      await prepare(rig.device);
      rig.app = createServices(rig.device.platform);
      await rig.app.start();
      await rig.app.captures.whenLoaded();
    },
    async quit() {
      await rig.app.stop();
      rig.device.close();
    },
    async relaunch(prepare = undefined) {
      await rig.quit();
      await rig.launch(prepare);
    },
    signIn: (username = 'driver1') => rig.app.session.signIn(username, TEST_PASSWORD),

    /** A photo unlike any other that this rig has made. */
    async picture(width = 90, height = 120) {
      const uri = join(scratch, `${++shots}.png`);
      const background = { r: (shots * 40) % 256, g: 128 + ((shots * 7) % 128), b: 90 };
      await sharp({ create: { width, height, channels: 3, background } }).toFile(uri);
      return { uri, release: jest.fn() };
    },
    async draft(kind = 'job_photo', pageCount = 1) {
      const id = randomUUID();
      const pictures = await Promise.all(Array.from({ length: pageCount }, () => rig.picture()));
      expect(await rig.app.pages.add({ id, kind }, pictures)).toEqual([]);
      return id;
    },
    /** Saves a job photo. */
    async save(pageCount = 1, jobNumber = '1042') {
      const id = await rig.draft('job_photo', pageCount);
      expect(await rig.app.drafts.save(id, { jobNumber })).toEqual({ outcome: 'saved' });
      return id;
    },
    async saveOffline(pageCount = 1) {
      rig.device.setConnection('offline');
      return rig.save(pageCount);
    },

    item: (id) => rig.app.captures.get(id),
    today: () => toDay(clock.now()),
    pause: () => rig.app.outbox.state.getState().pause,
    field: (kind, key) =>
      rig.app.session.state
        .getState()
        .account.docTypes.find((type) => type.kind === kind)
        .fields.find((field) => field.key === key),
    files: () => readdir(rig.device.pagesFolder),
    pageBytes: (id) =>
      Promise.all(
        rig.item(id).pages.map((page) => readFile(join(rig.device.pagesFolder, page.fileName))),
      ),
    async storedText() {
      const { records } = rig.device.platform;
      return JSON.stringify(await records.getMany(await records.getAllKeys()));
    },

    /** Waits for a condition, letting only the outbox's sub-second pacing timers run. */
    until: (assertion) =>
      eventually(assertion, () => clock.untilNext() <= SECOND && clock.advance(clock.untilNext())),
    async reaches(id, state) {
      await rig.until(() => expect(rig.item(id)?.state).toBe(state));
      return rig.item(id);
    },
    pauses: (pause) => rig.until(() => expect(rig.pause()).toBe(pause)),

    async stop() {
      await rig.quit();
      await proxy.stop();
      await server.stop();
      await rm(scratch, { recursive: true });
    },
  };

  await rig.launch();
  if (signedIn) {
    expect(await rig.app.session.connect(proxy.url)).toBeNull();
    expect(await rig.signIn()).toBeNull();
  }
  return rig;
}

const running = [];
afterEach(() => Promise.all(running.splice(0).map((rig) => rig.stop())));

/** It is stopped when the test ends. */
export async function newRig(options = {}) {
  const rig = await startRig(options);
  running.push(rig);
  return rig;
}
