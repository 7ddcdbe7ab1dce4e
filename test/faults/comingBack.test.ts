import { TEST_PASSWORD } from '../../server/testing';
import { offlineAccount } from '../../src/common/session/sessionState';
import { problem } from '../node/faultProxy';
import { ANY, eventually, MINUTE, newRig, SIGN_IN } from './rig';

const stateOf = (rig) => rig.app.session.state.getState();
const userOf = (rig) => stateOf(rig).account?.username;
const signIn = (rig, password, name = 'driver1') => rig.app.session.signIn(name, password);
const asTimePasses = (rig, assertion) =>
  eventually(assertion, () => rig.clock.advance(MINUTE / 20));

/** Leaves the account, and restarts in a dead zone. Resolves with a way to end that. */
async function leaveWithoutSignal(rig) {
  const reconnect = rig.proxy.inject(ANY, 'dropRequest');
  await rig.app.session.switchUser();
  await rig.relaunch();
  return reconnect;
}

test('who has left comes back by their password alone, and their work then goes by itself', async () => {
  const rig = await newRig();
  const first = await rig.saveOffline();
  const reconnect = await leaveWithoutSignal(rig);
  const refusal = await signIn(rig, 'wrong');
  await rig.app.session.continueOffline();
  expect([userOf(rig), offlineAccount(stateOf(rig))]).toEqual([undefined, null]);
  expect(refusal).toEqual({ code: 'wrongOffline', triesLeft: 9 });
  expect(await rig.app.outbox.delete(first)).toBe('unavailable');

  expect(await rig.signIn(' Driver1')).toBeNull();
  const second = await rig.save();
  expect(rig.pause()).toBe('unreachable');
  expect((await rig.storedText()) + (await rig.device.platform.secrets.get())).not.toContain(
    TEST_PASSWORD,
  );
  expect(await rig.storedText()).not.toContain('"salt');
  reconnect();
  await asTimePasses(rig, () => expect(stateOf(rig).access).toBe('granted'));
  await Promise.all([first, second].map((id) => rig.reaches(id, 'sent')));
});

test('anyone who has signed in here comes back, with their own kinds and lists', async () => {
  const rig = await newRig();
  await rig.server.setList('vendors', 'code,name\nV1,Valley Concrete\n');
  await rig.app.session.refresh();
  const [{ enabledKinds }, lists] = [stateOf(rig).account, await rig.app.session.lists()];
  await rig.app.signOut();
  await rig.server.addUser('buyer1', { kinds: ['job_photo'] });
  await rig.server.addUser('stranger1');
  await rig.signIn('buyer1');
  await leaveWithoutSignal(rig);

  expect(await rig.signIn('stranger1')).toEqual({ code: 'unreachable' });
  expect(await rig.signIn()).toBeNull();
  expect(stateOf(rig).account).toMatchObject({ username: 'driver1', enabledKinds });
  expect(lists.vendors).toHaveLength(1);
  expect(await rig.app.session.lists()).toEqual(lists);
  expect(await rig.signIn('buyer1')).toBeNull();
  expect(stateOf(rig).account.enabledKinds).toEqual(['job_photo']);
});

test('ten wrong tries leave it to the server, whatever is restarted or the clock says', async () => {
  const rig = await newRig();
  const reconnect = await leaveWithoutSignal(rig);
  for (let tries = 0; tries < 10; tries++) {
    await signIn(rig, 'wrong');
    rig.clock.jump(600 * MINUTE);
    await rig.relaunch();
  }
  expect(await rig.signIn()).toEqual({ code: 'noTriesLeft' });
  reconnect();
  expect(await rig.signIn()).toBeNull();
  await leaveWithoutSignal(rig);
  expect(await rig.signIn()).toBeNull();
});

test('a try that cannot be counted is not judged', async () => {
  const rig = await newRig();
  await leaveWithoutSignal(rig);
  rig.device.platform.secrets.set = () => Promise.reject(new Error('ENOSPC'));
  expect([await signIn(rig, 'wrong'), await rig.signIn()]).toEqual([
    { code: 'storage' },
    { code: 'storage' },
  ]);
});

test('a keychain that fails to answer as someone leaves does not shut them out', async () => {
  const rig = await newRig();
  rig.device.platform.secrets.get = () => Promise.reject(new Error('Keystore is busy'));
  await leaveWithoutSignal(rig);
  expect(await rig.signIn()).toBeNull();
});

test('a session that ends in the middle of a sign-in does not cost the device its hash', async () => {
  const rig = await newRig();
  const lift = rig.proxy.inject(/profile/, problem(401, 'session_expired'));
  expect(await rig.signIn()).toEqual({ code: 'serverError' });
  lift();
  await leaveWithoutSignal(rig);
  expect(await rig.signIn()).toBeNull();
});

test('leaving holds though nothing can be written', async () => {
  const rig = await newRig();
  const { secrets, records } = rig.device.platform;
  secrets.set = records.setMany = () => Promise.reject(new Error('ENOSPC'));
  await leaveWithoutSignal(rig);
  expect(userOf(rig)).toBeUndefined();
});

test('a typo costs an expired user nothing, before or after they leave', async () => {
  const rig = await newRig();
  rig.server.endSessions();
  await rig.app.session.refresh();
  expect(await signIn(rig, 'typo')).toEqual({ code: 'invalidCredentials' });
  await rig.relaunch();
  expect(offlineAccount(stateOf(rig))?.username).toBe('driver1');
  await rig.save();
  await leaveWithoutSignal(rig);
  expect(await rig.signIn()).toBeNull();
});

test('a changed password replaces the old one on the device', async () => {
  const rig = await newRig();
  await rig.app.session.changePassword({
    currentPassword: TEST_PASSWORD,
    newPassword: 'mi contraseña',
  });
  await leaveWithoutSignal(rig);
  expect(await rig.signIn()).toMatchObject({ code: 'wrongOffline' });
  expect(await signIn(rig, 'mi contraseña'.normalize('NFD'))).toBeNull();
});

test.each([
  ['their own token', (rig) => rig.app.session.refresh()],
  ['their try to sign in', (rig) => rig.app.session.switchUser().then(() => rig.signIn())],
  [
    "the next user's report",
    async (rig) => {
      const removed = stateOf(rig).account;
      await rig.signIn('buyer1');
      await asTimePasses(rig, async () =>
        expect(await rig.app.session.hashes.has(removed)).toBe(false),
      );
    },
  ],
])('a removed user stays out once the device has heard of it by %s', async (_, hear) => {
  const rig = await newRig();
  await rig.server.addUser('buyer1');
  rig.server.removeUser('driver1');
  await hear(rig);
  await leaveWithoutSignal(rig);
  expect(await rig.signIn()).toEqual({ code: 'unreachable' });
  expect([userOf(rig), offlineAccount(stateOf(rig))]).toEqual([undefined, null]);
});

test('the server overrules the device as soon as it answers, and the work is kept', async () => {
  const rig = await newRig();
  const reconnect = await leaveWithoutSignal(rig);
  rig.server.removeUser('driver1');
  expect(await rig.signIn()).toBeNull();
  const id = await rig.save();
  reconnect();
  await asTimePasses(rig, () => expect(stateOf(rig).account.refused).toBe(true));
  await rig.relaunch();
  expect([userOf(rig), rig.item(id).state]).toEqual([undefined, 'queued']);
});

test('a pending sign-in does not bring back a user who has left meanwhile', async () => {
  const rig = await newRig();
  const reconnect = await leaveWithoutSignal(rig);
  await rig.signIn();
  const [answer, before] = [rig.proxy.inject(SIGN_IN, 'holdReply'), rig.proxy.count(SIGN_IN)];
  reconnect();
  const finishing = rig.app.session.refresh();
  await asTimePasses(rig, () => expect(rig.proxy.count(SIGN_IN)).toBeGreaterThan(before));
  await rig.app.session.switchUser();
  answer();
  await finishing;
  await rig.app.session.refresh();
  expect(userOf(rig)).toBeUndefined();
});

test('a pending password goes to no other address', async () => {
  const rig = await newRig();
  await leaveWithoutSignal(rig);
  await rig.signIn();
  await rig.app.session.connect(rig.server.url);
  await rig.app.session.refresh();
  expect([stateOf(rig).access, rig.pause()]).toEqual(['signInNeeded', 'signIn']);
});
