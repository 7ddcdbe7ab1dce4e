import { serverForEachTest } from '../../test/server/serverForEachTest';
import { Database } from '../store/database';
import { TEST_PASSWORD } from '../testing';
import { CHEAP_PASSWORD_COST } from '../testing/admin';
import { DAY_MS } from '../utils/time';
import { Invitations, newInvitationCode } from './invitations';
import { Users } from './users';

const t = serverForEachTest();
const signIn = async (username, password, invitation?) =>
  (await t.phone.call('POST', '/sessions', { username, password, invitation })).status;
const profileStatus = async (phone) => (await phone.call('GET', '/profile')).status;

async function asAdmin(work) {
  const db = new Database(t.server.data.database);
  try {
    return await work(new Users(db, CHEAP_PASSWORD_COST), db);
  } finally {
    db.close();
  }
}
const invite = (name) =>
  asAdmin(async (users, db) => {
    const code = newInvitationCode();
    const user = users.find(name) ?? (await users.add(name, {}, 10));
    new Invitations(db).add(code, user, Date.now() + DAY_MS);
    expect(JSON.stringify(db.all('SELECT * FROM invitations'))).not.toContain(code);
    return code;
  });

test('a code sets one password for its own user, however often it is sent', async () => {
  const [code, earlier] = [await invite('lee'), await invite('lee')];
  expect(await signIn('lee', 'none')).toBe(401);
  expect(await signIn('driver1', 'not my account', code)).toBe(401);
  expect(await signIn('lee', 'short', code)).toBe(422);
  const tap = () => signIn('lee', 'my password', code);
  expect([...(await Promise.all([tap(), tap()])), await tap()]).toEqual([200, 200, 200]);
  expect(await signIn('lee', 'another password', code)).toBe(401);
  expect(await signIn('lee', 'another password', earlier)).toBe(401);
  expect(await signIn('lee', 'my password')).toBe(200);
  expect(t.server.logged.join()).not.toContain(code);
});

test('a code ends at its time, on sign-out, and does not pass to the next holder of the name', async () => {
  const [late, lost, left] = [await invite('a'), await invite('b'), await invite('c')];
  await asAdmin(async (users) => {
    users.signOut('b');
    users.remove('c');
    await users.add('c', { person: 'new' }, 10);
  });
  expect(await signIn('b', 'my password', lost)).toBe(401);
  expect(await signIn('c', 'my password', left)).toBe(401);
  await t.server.advanceClock(DAY_MS + 1000);
  expect(await signIn('a', 'my password', late)).toBe(401);
});

test('wrong codes are limited, and a code helps someone who is locked out', async () => {
  const [code, guessed] = [await invite('driver1'), await invite('lee')];
  for (let tries = 0; tries < 10; tries++) {
    await signIn('driver1', 'forgotten');
    await signIn('lee', 'my password', 'wrong');
  }
  expect(await signIn('lee', 'my password', guessed)).toBe(429);
  expect(await signIn('driver1', TEST_PASSWORD)).toBe(429);
  expect(await signIn('driver1', 'my password', code)).toBe(200);
  expect(await profileStatus(t.phone)).toBe(401);
});

test('a change of password keeps this session, ends the others, and can be repeated', async () => {
  const { json } = await t.phone.call('POST', '/sessions', {
    username: 'driver1',
    password: TEST_PASSWORD,
  });
  const other = { authorization: `Bearer ${json.token}` };
  const otherStatus = async () => (await t.phone.call('GET', '/profile', undefined, other)).status;
  const change = async (currentPassword) =>
    (await t.phone.call('PUT', '/password', { currentPassword, newPassword: 'my password' }))
      .status;
  expect([await change('wrong'), await otherStatus()]).toEqual([422, 200]);
  expect([await change(TEST_PASSWORD), await change(TEST_PASSWORD)]).toEqual([200, 200]);
  // The new password is now the real one, and only the same request counts as a repeat.
  expect(await change('wrong')).toBe(422);
  expect([await profileStatus(t.phone), await otherStatus()]).toEqual([200, 401]);
  expect([await signIn('driver1', TEST_PASSWORD), await signIn('driver1', 'my password')]).toEqual([
    401, 200,
  ]);
});

test('the last contact and the unsent count outlast a sign-out', async () => {
  await t.server.advanceClock(2 * DAY_MS);
  await t.phone.call('PUT', '/outbox-report', { unsent: 3 });
  await asAdmin((users) => users.signOut('driver1'));
  expect(await profileStatus(t.phone)).toBe(401);
  const { unsent, lastContactAt } = await asAdmin((users) => users.named('driver1'));
  expect(unsent).toBe(3);
  expect(lastContactAt).toBeGreaterThan(Date.now() + DAY_MS);
});
