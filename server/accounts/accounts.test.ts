import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { TEST_PASSWORD } from '../testing';
import { serverForEachTest } from '../../test/server/serverForEachTest';
import { Database } from '../store/database';
import { CHEAP_PASSWORD_COST } from '../testing/admin';
import { DAY_MS } from '../utils/time';
import { Users } from './users';

const t = serverForEachTest();
const signIn = (username, password, from?) =>
  t.phone.call('POST', '/sessions', { username, password }, from && { 'x-forwarded-for': from });
const profileStatus = async (phone = t.phone) => (await phone.call('GET', '/profile')).status;
const trustLoopback = () => t.server.configure((yaml) => yaml.set('trustedProxies', ['127.0.0.1']));

test('a wrong password, an unknown name and a removed user get the same answer', async () => {
  await t.server.addUser('unseated', { licensed: false });
  await t.server.addUser('gone');
  t.server.removeUser('gone');
  const { json } = await signIn('driver1', 'wrong');
  expect(json).toMatchObject({ status: 401, reason: 'invalid_credentials' });
  expect((await signIn('nobody', 'wrong')).json).toEqual(json);
  expect((await signIn('unseated', 'wrong')).json).toEqual(json);
  expect((await signIn('gone', TEST_PASSWORD)).json).toEqual(json);
  expect((await signIn('unseated', TEST_PASSWORD)).json).toMatchObject({
    status: 403,
    reason: 'unlicensed',
  });
});

test('a name may have capitals and spaces around it, and accents typed either way', async () => {
  await t.server.addUser('Chófer1', { password: 'contraseña 1' });
  expect((await signIn(' CHÓFER1 '.normalize('NFD'), 'contraseña 1'.normalize('NFD'))).status).toBe(
    200,
  );
});

test('a session ends at its time, at sign-out, with a new password and on removal', async () => {
  const [leaver, changer, removed] = await Promise.all(['a', 'b', 'c'].map(t.phoneOf));
  expect((await leaver.call('DELETE', '/sessions/current')).status).toBe(204);
  await t.server.setPassword('b', 'another password');
  t.server.removeUser('c');
  expect(await Promise.all([leaver, changer, removed].map(profileStatus))).toEqual([401, 401, 401]);

  await t.server.advanceClock(29 * DAY_MS);
  expect(await profileStatus()).toBe(200);
  await t.server.advanceClock(DAY_MS);
  expect((await t.phone.call('GET', '/profile')).json.reason).toBe('session_expired');
});

test('a removed license blocks a session without ending it', async () => {
  t.server.unlicense('driver1');
  expect((await t.phone.call('GET', '/profile')).json.reason).toBe('unlicensed');
  t.server.license('driver1');
  expect(await profileStatus()).toBe(200);
  t.server.unlicense('driver1');
  expect((await t.phone.call('DELETE', '/sessions/current')).status).toBe(204);
});

test('a name that is removed and added again gets its id back, but not its sessions', async () => {
  const { userId } = (await signIn('driver1', TEST_PASSWORD)).json;
  t.server.removeUser('driver1');
  expect((await t.server.addUser('driver1')).id).toBe(userId);
  expect(await profileStatus()).toBe(401);
});

test('licenses are limited to the seats', async () => {
  await t.server.configure((yaml) => yaml.set('seats', 1));
  expect((await t.server.addUser('driver2')).licensed).toBe(false);
  expect(() => t.server.license('driver2')).toThrow('No seat is free');
  t.server.removeUser('driver1');
  t.server.license('driver2');
  expect((await signIn('driver2', TEST_PASSWORD)).status).toBe(200);
});

test.each(['driver1', 'nobody'])(
  'guessing at %s is stopped, and the crew can still sign in',
  async (name) => {
    await t.server.addUser('driver2');
    for (let guess = 0; guess < 10; guess++) expect((await signIn(name, 'wrong')).status).toBe(401);
    // The header is not believed, since no proxy is trusted.
    const refused = await signIn(name, TEST_PASSWORD, '192.0.2.1');
    expect(refused.json.reason).toBe('rate_limited');
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(800);
    expect((await signIn('driver2', TEST_PASSWORD)).status).toBe(200);
  },
);

test('guesses sent all at once are counted too', async () => {
  const replies = await Promise.all(Array.from({ length: 30 }, () => signIn('driver1', 'wrong')));
  expect(replies.filter(({ status }) => status === 401).length).toBeLessThanOrEqual(11);
});

test('trying many names stops an address, except for those who have signed in from it', async () => {
  for (let guess = 0; guess < 100; guess++) await signIn(`name${guess}`, 'wrong');
  expect((await signIn('another', 'wrong')).status).toBe(429);
  expect((await signIn('driver1', 'wrong')).status).toBe(429);
  expect((await signIn('driver1', TEST_PASSWORD)).status).toBe(200);
});

test('behind a trusted proxy, each network has its own count', async () => {
  await trustLoopback();
  for (let guess = 1; guess <= 10; guess++) await signIn('driver1', 'wrong', `2001:db8::${guess}`);
  expect((await signIn('driver1', TEST_PASSWORD, '2001:db8::99')).status).toBe(429);
  expect((await signIn('driver1', TEST_PASSWORD, '192.0.2.1')).status).toBe(200);
});

test('neither the data folder nor the log holds a password or a token', async () => {
  await signIn('typed in the wrong field', 'wrong');
  const names = (await readdir(t.server.data.root)).filter((name) => name.startsWith('server.db'));
  // Closing a file drops this process's locks on it, which is harmless with one connection.
  const files = await Promise.all(
    names.map((name) => readFile(path.join(t.server.data.root, name))),
  );
  const everything = Buffer.concat(files).toString('latin1') + t.server.logged.join();
  expect(everything.includes('driver1')).toBe(true);
  for (const secret of [TEST_PASSWORD, t.phone.token, 'wrong field']) {
    expect(everything.includes(secret)).toBe(false);
  }
});

test('a name may be typed with any apostrophe, and without its accents if only one fits', async () => {
  const nameOf = async (typed) => (await signIn(typed, TEST_PASSWORD)).json.username;
  for (const name of ["o'neil", 'søndergaard', 'josé', 'jose', 'd’arcy', 'علی7', 'राम']) {
    await t.server.addUser(name);
  }
  const typed = ['O’Neil', 'Sondergaard', 'josé', 'JOSE', "d'arcy", '\u200fعلی٧', 'राम', 'josè'];
  expect(await Promise.all(typed.map(nameOf))).toEqual([
    ...["o'neil", 'søndergaard', 'josé', 'jose', "d'arcy", 'علی7', 'राम'],
    undefined,
  ]);
  t.server.removeUser('jose');
  expect(await nameOf('jose')).toBeUndefined();
});

test("only the same person gets a removed user's id back", async () => {
  const readd = (user) => {
    t.server.removeUser('lee');
    return t.server.addUser('lee', user);
  };
  const ann = await t.server.addUser('lee', { displayName: 'Ann Lee' });
  await expect(readd({ displayName: 'Bo Lee' })).rejects.toThrow(/Ann Lee.*--new-person/);
  const bo = await t.server.addUser('lee', { displayName: 'Bo Lee', person: 'new' });
  expect(bo.id).not.toBe(ann.id);
  expect((await signIn('lee', TEST_PASSWORD)).json.otherUserIds).toEqual([ann.id]);
  expect((await readd({ displayName: 'ann  lee' })).id).toBe(ann.id);
  expect((await readd({ displayName: 'Ann Park', person: 'same' })).id).toBe(ann.id);
  expect(await readd({ person: 'same' })).toMatchObject({ id: ann.id, displayName: 'Ann Park' });
  expect((await readd({ displayName: 'Ann Park', person: 'new' })).id).not.toBe(ann.id);
});

test('a password that another process sets ends a lockout, also that of the address', async () => {
  await t.server.addUser('driver2');
  for (let guess = 0; guess < 100; guess++) {
    await signIn(guess < 10 ? 'driver2' : `name${guess}`, 'wrong');
  }
  expect((await signIn('driver2', TEST_PASSWORD)).json.detail).toMatch(/in 15 min/);
  const db = new Database(t.server.data.database);
  await new Users(db, CHEAP_PASSWORD_COST).setPassword('driver2', 'a new password');
  db.close();
  expect((await signIn('driver2', 'a new password')).status).toBe(200);
});
