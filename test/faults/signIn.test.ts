import { startTestServer, TEST_PASSWORD } from '../../server/testing';
import { connectProblemText } from '../../src/common/format/connectProblem';
import { countCaptures } from '../../src/common/queries/captures';
import { startFaultProxy } from '../node/faultProxy';
import { ANY, DAY, INFO, newRig, PAGE, PROFILE, SECOND, SIGN_IN } from './rig';

const stateOf = (rig) => rig.app.session.state.getState();
const countsOf = (rig) =>
  countCaptures(rig.app.captures.state.getState().all, stateOf(rig).account);

test('the whole flow works under a sub-path, from an address typed carelessly', async () => {
  const rig = await newRig({ prefix: '/a/b', signedIn: false });
  const typed = ` ${rig.proxy.url.replace('https://localhost', 'LocalHost')}/ `;
  expect(await rig.app.session.connect(typed)).toBeNull();
  expect(await rig.signIn(' Driver1 ')).toBeNull();
  await rig.reaches(await rig.save(), 'sent');
  expect(stateOf(rig).server.baseUrl).toBe(rig.proxy.url);
});

test('whatever is not a document server is named, and is not saved', async () => {
  const rig = await newRig({ signedIn: false });
  const incompatible = { title: 'Not a compatible document server' };
  const unreachable = { title: 'Server not reachable' };
  for (const [fault, connectProblem] of [
    [{ status: 200 }, incompatible],
    [{ status: 404 }, incompatible],
    [{ status: 401 }, incompatible],
    [{ status: 200, body: { serverName: 'A', apiVersion: '2.0', serverId: 'a' } }, incompatible],
    ['dropRequest', unreachable],
    [
      { status: 302, headers: { location: '/login' } },
      { advice: expect.stringMatching(/redirect/) },
    ],
  ]) {
    const lift = rig.proxy.inject(INFO, fault);
    expect(connectProblemText(await rig.app.session.connect(rig.proxy.url))).toMatchObject(
      connectProblem,
    );
    lift();
  }
  expect(stateOf(rig).server).toBeNull();
});

test('an untrusted certificate is named, and gets no request', async () => {
  const rig = await newRig({ signedIn: false });
  const stranger = await startTestServer();
  const impostor = await startFaultProxy({
    target: stranger.url,
    ca: stranger.ca,
    ...stranger.tls,
  });
  const connectProblem = await rig.app.session.connect(impostor.url);
  await Promise.all([impostor.stop(), stranger.stop()]);
  expect(connectProblemText(connectProblem)).toEqual({
    title: 'Server not reachable',
    advice: expect.stringMatching(/certificate/),
  });
  expect(impostor.seen).toEqual([]);
});

test('a wrong password and a missing license each have their message', async () => {
  const rig = await newRig({ signedIn: false });
  await rig.server.addUser('visitor1', { licensed: false });
  await rig.app.session.connect(rig.proxy.url);
  expect(connectProblemText(await rig.app.session.signIn('driver1', 'wrong')).title).toBe(
    'Invalid credentials',
  );
  expect(connectProblemText(await rig.signIn('visitor1')).title).toBe(
    'User not licensed for mobile capture',
  );
  expect(stateOf(rig).account).toBeNull();
});

test('a Wi-Fi login page gets no password and signs nobody out', async () => {
  const rig = await newRig();
  const before = rig.proxy.count(SIGN_IN);
  rig.proxy.inject(ANY, { status: 200 });
  expect(connectProblemText(await rig.signIn()).advice).toMatch(/signing in to this Wi-Fi/);
  await rig.app.session.refresh();
  expect(rig.proxy.count(SIGN_IN)).toBe(before);
  expect(stateOf(rig)).toMatchObject({ access: 'granted', account: { username: 'driver1' } });
});

test('offline, the last user goes on with the cached setup, and nobody else can', async () => {
  const rig = await newRig();
  await rig.server.setList('jobs', 'number,name\n0042,Depot roof\n');
  await rig.app.session.refresh();
  rig.proxy.inject(ANY, 'dropRequest');
  rig.clock.jump(400 * DAY);
  await rig.relaunch((device) => device.setConnection('offline'));

  expect(connectProblemText(await rig.signIn('buyer1')).title).toBe('Server not reachable');
  expect(stateOf(rig).account.username).toBe('driver1');
  expect((await rig.app.session.lists()).jobs).toEqual([{ value: '0042', label: 'Depot roof' }]);
  expect(rig.item(await rig.save()).state).toBe('queued');
});

test('a long pick list is stored whole, downloaded once, and can shrink', async () => {
  const rig = await newRig();
  const jobs = Array.from({ length: 20_000 }, (_, at) => ({
    value: `J${at}`,
    label: `Site ${at}`,
  }));
  const publish = async (list) => {
    await rig.server.setList(
      'jobs',
      `number,name\n${list.map((j) => `${j.value},${j.label}\n`).join('')}`,
    );
    await rig.app.session.refresh();
    await rig.relaunch();
    expect((await rig.app.session.lists()).jobs).toEqual(list);
  };
  await publish(jobs);
  await rig.app.session.refresh();
  expect(rig.proxy.seen.findLast(({ line }) => PROFILE.test(line)).status).toBe(304);
  await publish(jobs.slice(0, 2));
});

test('no password is stored, and the token only among the secrets', async () => {
  const rig = await newRig();
  const secret = await rig.device.platform.secrets.get();
  const { token } = JSON.parse(secret).value;
  expect((await rig.storedText()) + secret).not.toContain(TEST_PASSWORD);
  expect(await rig.storedText()).not.toContain(token);
});

test('a token that outlived a reinstall is cleared', async () => {
  const rig = await newRig();
  await rig.relaunch(async ({ platform: { records } }) =>
    records.removeMany(await records.getAllKeys()),
  );
  expect(await rig.device.platform.secrets.get()).toBeNull();
});

test('another user sees only that captures exist, and neither sends nor deletes them', async () => {
  const rig = await newRig();
  await rig.server.addUser('buyer1');
  const id = await rig.saveOffline();
  await rig.app.session.switchUser();
  rig.device.setConnection('wifi');
  await rig.signIn('buyer1');
  expect(countsOf(rig)).toMatchObject({ unsent: 0, othersUnsent: 1 });
  await rig.reaches(await rig.save(), 'sent');
  expect(await rig.app.outbox.delete(id)).toBe('unavailable');
  await rig.app.signOut();
  expect(rig.item(id).state).toBe('queued');

  rig.server.removeUser('driver1');
  await rig.server.addUser('driver1');
  await rig.signIn();
  await rig.reaches(id, 'sent');
  expect(await rig.server.documents()).toMatchObject([
    { username: 'buyer1' },
    { username: 'driver1' },
  ]);
});

test('signing out counts drafts as unsent, deletes them, and ends the session', async () => {
  const rig = await newRig();
  rig.proxy.inject(PAGE, { status: 500 });
  await rig.reaches(await rig.save(), 'failed');
  await rig.draft();
  expect(countsOf(rig)).toMatchObject({ unsent: 2, failed: 1, draft: 1 });
  await rig.app.signOut();
  await rig.until(async () =>
    expect(await rig.device.platform.secrets.get()).not.toContain('token'),
  );
  expect(rig.proxy.seen.at(-2)).toMatchObject({
    line: 'DELETE /api/v1/sessions/current',
    status: 204,
  });
  await rig.relaunch();
  expect([stateOf(rig).account, rig.app.captures.state.getState().all.size]).toEqual([null, 0]);
  expect(await rig.files()).toEqual([]);
});

test('a server that moved keeps its queue, and its new address needs the password', async () => {
  const rig = await newRig();
  await rig.app.settings.update({ wifiOnly: true });
  rig.device.setConnection('other');
  const id = await rig.save();
  expect(await rig.app.session.connect(rig.server.url)).toBeNull();
  await rig.relaunch((device) => device.setConnection('wifi'));
  await rig.pauses('signIn');
  expect(rig.app.session.api()).toBeNull();
  await rig.signIn();
  await rig.reaches(id, 'sent');
  expect(rig.proxy.count(PAGE)).toBe(0);
});

test('a sign-in waits its turn at a busy server, unless the server is changed', async () => {
  const rig = await newRig();
  const busy = {
    status: 503,
    body: { status: 503, reason: 'busy' },
    headers: { 'retry-after': '1' },
  };
  rig.proxy.inject(SIGN_IN, busy, { times: 3 });
  const patient = rig.signIn();
  await rig.until(() => expect(stateOf(rig).signingIn).toBe('waitingTurn'));
  await rig.until(() => expect(stateOf(rig).signingIn).toBeNull());
  expect(await patient).toBeNull();

  rig.proxy.inject(SIGN_IN, busy);
  const overtaken = rig.signIn();
  await rig.app.session.connect(rig.server.url);
  expect(connectProblemText(await overtaken).title).toBe('Sign-in was stopped');
  expect(stateOf(rig).server.baseUrl).toBe(rig.server.url);
});

test('a lockout names its wait', async () => {
  const rig = await newRig();
  for (let guess = 0; guess < 10; guess++) await rig.app.session.signIn('driver1', 'wrong');
  expect(connectProblemText(await rig.signIn()).advice).toMatch(/^Try again in 15 minutes/);
});

test("a portal's empty success is not taken for a changed password", async () => {
  const rig = await newRig();
  const change = { currentPassword: TEST_PASSWORD, newPassword: 'my new password' };
  const lift = rig.proxy.inject(/password/, { status: 204 });
  expect(await rig.app.session.changePassword(change)).toEqual({
    code: 'changeUnconfirmed',
  });
  lift();
  expect(await rig.app.session.changePassword(change)).toBe('changed');
});

test("a proxy's 401 or 403 signs nobody out and blames no password", async () => {
  const rig = await newRig();
  for (const status of [401, 403]) {
    const lift = rig.proxy.inject(/profile|sessions/, { status });
    await rig.app.session.refresh();
    expect(connectProblemText(await rig.signIn()).title).not.toMatch(/credentials|licensed/);
    expect(stateOf(rig).access).toBe('granted');
    lift();
  }
});

test('with an older server the app asks for an upgrade, and goes on by itself after it', async () => {
  const rig = await newRig();
  const { serverId, serverName } = stateOf(rig).server;
  const olderInfo = { status: 200, body: { serverId, serverName, apiVersion: '1.0' } };
  let upgrade = rig.proxy.inject(INFO, olderInfo);
  expect(connectProblemText(await rig.app.session.connect(rig.proxy.url)).title).toBe(
    'The server needs upgrading',
  );
  expect(connectProblemText(await rig.signIn()).title).toBe('The server needs upgrading');
  // The app is upgraded in a dead zone, where it cannot know whether the server was too.
  const value = { ...stateOf(rig).server, apiVersion: '1.0' };
  const endDeadZone = rig.proxy.inject(INFO, { status: 502 });
  upgrade();
  await rig.relaunch(({ platform }) =>
    platform.records.setMany({ server: JSON.stringify({ format: 2, value }) }),
  );
  await rig.app.outbox.whenIdle();
  expect(rig.pause()).toBe('unreachable');

  endDeadZone();
  upgrade = rig.proxy.inject(INFO, olderInfo);
  rig.clock.advance(30 * SECOND);
  await rig.pauses('upgradeNeeded');
  const id = await rig.save();
  expect(rig.item(id).state).toBe('queued');

  upgrade();
  rig.clock.advance(30 * SECOND);
  expect((await rig.reaches(id, 'sent')).attemptCount).toBe(0);
});

test("a later server's new kind is skipped, and its new field type is text", async () => {
  const rig = await newRig();
  const { displayName, setupVersion, docTypes } = stateOf(rig).account;
  const field = { key: 'tag', label: 'Tag', type: 'barcode', required: true };
  const body = {
    displayName,
    setupVersion,
    lists: {},
    enabledKinds: ['timesheet', 'job_photo'],
    docTypes: [{ kind: 'timesheet' }, { ...docTypes[0], fields: [field] }],
  };
  rig.proxy.inject(PROFILE, { status: 200, body });
  await rig.app.session.refresh();
  expect(stateOf(rig).account).toMatchObject({
    enabledKinds: ['job_photo'],
    docTypes: [{ fields: [{ ...field, type: 'text' }] }],
  });
});
