import { countForEarlierServer, countUnderOtherName } from '../../src/common/session/earlierWork';
import { rebuild } from '../server/rebuild';
import { ANY, CREATE, MINUTE, newRig } from './rig';

const SIGN_OUT = /^DELETE .*\/sessions\/current$/;
const stateOf = (rig) => rig.app.session.state.getState();
const secretOf = (rig) => rig.device.platform.secrets.get();
const earlierOf = (rig) =>
  countForEarlierServer(rig.app.captures.state.getState().all, stateOf(rig));
const underOtherName = (rig) =>
  countUnderOtherName(rig.app.captures.state.getState().all, stateOf(rig));

/** Leaves one unsent item of the signed-in user, and Sign-in showing. */
async function leaveWork(rig) {
  const id = await rig.saveOffline();
  await rig.app.session.switchUser();
  rig.device.setConnection('wifi');
  return id;
}

test('after signing out offline, the deleted request is cancelled and then the token revoked', async () => {
  const rig = await newRig();
  rig.proxy.inject(CREATE, 'stall');
  const { clientRequestId } = rig.item(await rig.save());
  await rig.until(() => expect(rig.proxy.count(CREATE)).toBe(1));
  const reconnect = rig.proxy.inject(ANY, 'dropRequest');
  await rig.app.signOut();
  await rig.relaunch();
  await rig.until(() => expect(rig.clock.untilNext()).toBeLessThanOrEqual(MINUTE));
  expect(await secretOf(rig)).toContain('token');

  reconnect();
  await rig.until(async () => {
    rig.clock.advance(MINUTE / 10);
    expect(await secretOf(rig)).not.toContain('token');
  });
  expect(rig.proxy.seen.filter(({ status }) => status).slice(-4, -1)).toMatchObject([
    { line: expect.stringContaining(clientRequestId) },
    { line: expect.stringContaining('outbox-report') },
    { line: expect.stringMatching(SIGN_OUT), status: 204 },
  ]);
});

test('a revocation that fails as the link comes back is tried again within seconds', async () => {
  const rig = await newRig();
  rig.proxy.inject(SIGN_OUT, 'dropRequest', { times: 1 });
  await rig.app.session.switchUser();
  await rig.until(() => expect(rig.clock.untilNext()).toBeLessThanOrEqual(2000));
  await rig.until(async () => {
    rig.clock.advance(100);
    expect(await secretOf(rig)).not.toContain('token');
  });
});

test("a login page's 204 does not count as a revocation", async () => {
  const rig = await newRig();
  rig.proxy.inject(SIGN_OUT, { status: 204 }, { times: 2 });
  await rig.app.session.switchUser();
  await rig.until(async () => {
    await rig.app.session.refresh();
    expect(await secretOf(rig)).not.toContain('token');
  });
  expect(rig.proxy.seen.at(-1)).toMatchObject({
    line: expect.stringMatching(SIGN_OUT),
    status: 401,
  });
});

test.each(['Ann Lee', 'Bo Lee'])(
  "a new person, %s, does not get Ann Lee's work",
  async (displayName) => {
    const rig = await newRig();
    const ann = await rig.server.addUser('lee', { displayName: 'Ann Lee' });
    await rig.signIn('lee');
    const id = await leaveWork(rig);
    rig.server.removeUser('lee');
    await rig.server.addUser('lee', { displayName, person: 'new' });
    await rig.signIn('lee');
    await rig.reaches(await rig.save(), 'sent');
    expect(rig.item(id)).toMatchObject({ state: 'queued', userId: ann.id });
    expect(underOtherName(rig)).toBe(0);
  },
);

test('after a restore, unsent work goes to the user who is added again and to nobody else', async () => {
  const rig = await newRig();
  const restore = await rig.server.backUp();
  await rig.server.addUser('lee', { displayName: 'Ann Lee' });
  await rig.signIn('lee');
  const id = await leaveWork(rig);
  await restore();

  await rig.server.addUser('lee', { displayName: 'Bo Lee' });
  await rig.signIn('lee');
  await rig.reaches(await rig.save(), 'sent');
  expect([rig.item(id).state, underOtherName(rig)]).toEqual(['queued', 1]);

  rig.server.removeUser('lee');
  await rig.server.addUser('lee', { displayName: 'Ann Lee', person: 'new' });
  await rig.signIn('lee');
  await rig.reaches(id, 'sent');
  expect(await rig.server.documents()).toMatchObject([
    { displayName: 'Bo Lee' },
    { displayName: 'Ann Lee' },
  ]);
});

test.each(['accept', 'discard'])(
  'work for a rebuilt server waits for its owner to %s it',
  async (choice) => {
    const rig = await newRig();
    const id = await leaveWork(rig);
    await rebuild(rig.server);
    await Promise.all(['driver1', 'buyer1'].map((name) => rig.server.addUser(name)));
    await rig.signIn('buyer1');
    await rig.app.earlierWork[choice]();
    await rig.signIn();
    await rig.relaunch();
    await rig.reaches(await rig.save(), 'sent');
    expect(earlierOf(rig)).toEqual({ unsent: 1, sent: 0 });

    await rig.app.earlierWork[choice]();
    await rig.reaches(id, choice === 'accept' ? 'sent' : undefined);
    expect(await rig.server.documents()).toHaveLength(choice === 'accept' ? 2 : 1);
  },
);
