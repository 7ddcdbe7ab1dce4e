import { writeFile } from 'node:fs/promises';
import { testJpeg } from '../../server/testing';
import { problem } from '../node/faultProxy';
import { ANY, CREATE, eventually, INFO, newRig, OFFSET, PAGE, SECOND } from './rig';

/** Saves a job photo offline, with pages of these sizes. */
async function saveSized(rig, sizes) {
  const { images } = rig.device.platform;
  const { encode } = images;
  const left = [...sizes];
  images.encode = async (...args) => {
    const { page, thumbnail } = await encode(...args);
    const jpeg = testJpeg(page.uri, left.shift());
    await writeFile(page.uri, jpeg);
    return { page: { ...page, bytes: jpeg.length }, thumbnail };
  };
  const id = await rig.saveOffline(sizes.length);
  images.encode = encode;
  return id;
}

/** Starts a page of 1 MB, of which the first 300 kB get through. */
async function stallMidPage(rig) {
  const id = await saveSized(rig, [1_000_000]);
  // The outbox's report has a body too, which would take from the page's exact allowance.
  rig.proxy.inject(/outbox-report$/, { status: 204, body: '' });
  const before = rig.proxy.bodies.carried();
  rig.proxy.bodies.allow(300_000);
  rig.device.setConnection('wifi');
  await eventually(async () => expect(await offsetOf(rig, id)).toBe(300_000));
  return { id, carried: () => rig.proxy.bodies.carried() - before };
}

async function offsetOf(rig, id) {
  const { signal } = new AbortController();
  return (await rig.app.session.api().uploadStatus(rig.item(id).pages[0].id, signal)).offset;
}

/** Lets five seconds pass, in which the phone asks how far its pages have got. */
async function letPhoneAsk(rig) {
  const asking = jest.spyOn(rig.app.session.api(), 'uploadStatus');
  rig.clock.advance(5 * SECOND);
  await Promise.all(asking.mock.results.map(({ value }) => value));
  asking.mockRestore();
}

async function expectArrivedFree(rig, id) {
  const pages = await rig.pageBytes(id);
  expect((await rig.reaches(id, 'sent')).attemptCount).toBe(0);
  const [document] = await rig.server.documents();
  expect(document.pages.map((page, at) => page.equals(pages[at]))).toEqual(pages.map(() => true));
}

test('on a good link a page of any size is one request', async () => {
  const rig = await newRig();
  const id = await saveSized(rig, [50_000, 3_000_000]);
  rig.device.setConnection('wifi');
  await expectArrivedFree(rig, id);
  expect([rig.proxy.count(PAGE), rig.proxy.count(OFFSET)]).toEqual([2, 0]);
});

test.each([[[200_000, 200_000, 200_000]], [[5_000_000]]])(
  'pages of %j bytes cross a link that is cut every 300 kB, unattended and uncharged',
  async (sizes) => {
    const rig = await newRig();
    const id = await saveSized(rig, sizes);
    rig.proxy.bodies.cutEvery(300_000);
    rig.device.setConnection('wifi');
    await expectArrivedFree(rig, id);
    expect(rig.proxy.bodies.carried()).toBeLessThan(1.1 * sizes.reduce((a, b) => a + b));
    const pieces = rig.proxy.seen.filter(({ line }) => line.startsWith('PATCH'));
    const largest = Math.max(...pieces.map(({ headers }) => Number(headers['content-length'])));
    expect(largest).toBeLessThan(400_000);
  },
);

test('a cut is free even if the link stays down before the server can confirm anything', async () => {
  const rig = await newRig();
  const id = await saveSized(rig, [500_000]);
  const lift = rig.proxy.inject(/^(HEAD|GET)/, 'dropRequest');
  rig.proxy.bodies.cutEvery(300_000);
  rig.device.setConnection('wifi');
  await rig.app.outbox.whenIdle();
  expect([rig.item(id).state, rig.pause()]).toEqual(['queued', 'unreachable']);
  lift();
  rig.clock.advance(2 * SECOND);
  await expectArrivedFree(rig, id);
});

test('a page that the app was closed in the middle of goes on from there', async () => {
  const rig = await newRig();
  const { id, carried } = await stallMidPage(rig);
  await rig.relaunch(async () => {
    await eventually(() => expect(rig.proxy.bodies.open()).toBe(0));
    rig.proxy.bodies.allow(Infinity);
  });
  await expectArrivedFree(rig, id);
  expect(carried()).toBeLessThan(1_010_000);
});

test('a stall is noticed 30 s after the last confirmed progress, and the page goes on', async () => {
  const rig = await newRig();
  const { id } = await stallMidPage(rig);
  await letPhoneAsk(rig);
  rig.clock.advance(28 * SECOND);
  expect([rig.item(id).state, rig.proxy.count(PAGE)]).toEqual(['sending', 1]);
  rig.clock.advance(2 * SECOND);
  await eventually(() => expect(rig.proxy.count(/^PATCH/)).toBe(1));
  rig.proxy.bodies.allow(Infinity);
  await expectArrivedFree(rig, id);
});

test('Retry starts a stalled page again at once', async () => {
  const rig = await newRig();
  const { id } = await stallMidPage(rig);
  rig.clock.advance(3 * SECOND);
  await rig.app.outbox.sendAll();
  await eventually(() => expect(rig.proxy.count(/^PATCH/)).toBe(1));
  rig.proxy.bodies.allow(Infinity);
  await expectArrivedFree(rig, id);
});

test('a page that moves at 64 kbit/s is never taken for stalled', async () => {
  const rig = await newRig();
  const { id } = await stallMidPage(rig);
  for (let sent = 340_000; sent < 1_000_000; sent += 40_000) {
    rig.proxy.bodies.allow(40_000);
    await eventually(async () => expect(await offsetOf(rig, id)).toBe(sent));
    await letPhoneAsk(rig);
  }
  rig.proxy.bodies.allow(Infinity);
  await expectArrivedFree(rig, id);
  expect(rig.proxy.count(PAGE)).toBe(1);
});

test('behind a proxy that hides progress, a timeout is free and smaller pieces follow', async () => {
  const rig = await newRig();
  const id = await saveSized(rig, [1_000_000]);
  rig.proxy.inject(PAGE, 'stall', { times: 1 });
  rig.device.setConnection('wifi');
  await eventually(() => expect(rig.proxy.count(PAGE)).toBe(1));
  rig.clock.advance(30 * SECOND);
  await expectArrivedFree(rig, id);
  const [, second] = rig.proxy.seen.filter(({ line }) => PAGE.test(line));
  expect(Number(second.headers['content-length'])).toBe(64 * 1024);
});

test.each([401, 403, 404, 500, 511])(
  "a portal's %i costs one attempt, and then all go by themselves",
  async (status) => {
    const rig = await newRig();
    const ids = [];
    while (ids.length < 8) ids.push(await rig.saveOffline());
    const attempts = () => ids.reduce((sum, id) => sum + rig.item(id).attemptCount, 0);
    const lift = rig.proxy.inject(ANY, { status });
    rig.device.setConnection('wifi');
    await rig.app.outbox.whenIdle();
    expect([rig.pause(), attempts()]).toEqual(['unreachable', 1]);
    expect(ids.filter((id) => rig.item(id).needsUser)).toEqual([]);
    lift();
    rig.clock.advance(60 * SECOND);
    for (const id of ids) await rig.reaches(id, 'sent');
    expect(attempts()).toBe(1);
    expect(await rig.device.platform.log.read()).toMatch(/sending failed.*"charged":true/);
  },
);

test.each([PAGE, CREATE])('a server that cannot store (%s) pauses at no cost', async (match) => {
  const rig = await newRig();
  const lift = rig.proxy.inject(match, problem(507, 'storage_full'));
  const id = await rig.save();
  for (let tries = 1; tries <= 6; tries++) {
    await rig.until(() => expect(rig.proxy.count(match)).toBe(tries));
    await rig.reaches(id, 'queued');
    expect(rig.pause()).toBe('serverFull');
    if (tries === 6) lift();
    rig.clock.advance(30 * SECOND);
  }
  expect((await rig.reaches(id, 'sent')).attemptCount).toBe(0);
});

test.each([
  ['a return to the app', (rig) => rig.device.setForeground(true)],
  ['Send all', (rig) => rig.app.outbox.sendAll()],
])('after a missed network report, %s finds the server', async (_, act) => {
  const rig = await newRig();
  const id = await rig.saveOffline();
  await act(rig);
  await rig.app.outbox.whenIdle();
  expect(rig.pause()).toBe('offline');
  rig.device.setConnectionUnreported('wifi');
  await act(rig);
  expect((await rig.reaches(id, 'sent')).attemptCount).toBe(0);
});

test('a run in the background ends when all that can go has gone', async () => {
  const rig = await newRig();
  const ids = [await rig.saveOffline(), await rig.save(2), await rig.save()];
  rig.proxy.inject(CREATE, problem(500, 'server_error'), { times: 1 });
  await rig.relaunch();
  rig.device.setForeground(false);
  await rig.app.outbox.whenIdle();
  expect(ids.map((id) => rig.item(id).state).sort()).toEqual(['failed', 'sent', 'sent']);
});

test('an answer that the server gave before a portal began does not end the pause', async () => {
  const rig = await newRig();
  const asked = rig.proxy.count(INFO);
  const release = rig.proxy.inject(INFO, 'holdReply', { times: 1 });
  const asking = rig.app.outbox.isServerReachable();
  await eventually(() => expect(rig.proxy.count(INFO)).toBe(asked + 1));
  const lift = rig.proxy.inject(ANY, { status: 403 });
  await rig.reaches(await rig.save(), 'failed');
  const waiting = await rig.save();
  release();
  expect([await asking, rig.pause()]).toEqual([false, 'unreachable']);
  lift();
  rig.clock.advance(30 * SECOND);
  expect((await rig.reaches(waiting, 'sent')).attemptCount).toBe(0);
});
