import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildAppLink } from '../../src/common/session/invitationLink';
import { onHost } from '../host';
import * as user from './user';
import { launch, quit, world } from './world';

const { Database } = onHost<typeof import('../../server/store/database')>(
  '../server/store/database.ts',
);
const { Invitations, newInvitationCode } = onHost<
  typeof import('../../server/accounts/invitations')
>('../server/accounts/invitations.ts');

function linkTo(invitee, baseUrl) {
  const db = new Database(world.server.data.database);
  const code = newInvitationCode();
  new Invitations(db).add(code, invitee, Date.now() + 600_000);
  db.close();
  return buildAppLink({ baseUrl, username: invitee.username, code });
}

const linkFor = async (username, baseUrl) => linkTo(await world.server.addUser(username), baseUrl);

/** Starts the app afresh, and resolves with a way to open a link in it. */
async function launchForLinks() {
  const listen = jest.spyOn(Linking, 'addEventListener');
  await quit();
  listen.mockClear();
  await launch();
  await user.see('Server setup');
  return (url) => act(() => listen.mock.calls.forEach(([, listener]) => listener({ url })));
}

async function choosePassword() {
  await user.fill({ 'New password': 'my password', 'Repeat new password': 'my password' });
  await user.tap('Save password and sign in');
}

test('a link sets up a new phone, and one to another address asks while there is unsent work', async () => {
  const open = await launchForLinks();
  const place = () => {
    const { server, account } = world.services.session.state.getState();
    return [server?.baseUrl, account?.username];
  };

  await open(await linkFor('lee', world.proxy.url));
  await user.see(world.proxy.url);
  await choosePassword();
  await user.capture('Job photo');
  await user.fill({ 'Job number': 'J-100' });

  const elsewhere = await linkFor('kim', world.server.url);
  await open(elsewhere);
  await user.tap('Cancel');
  expect(await user.field('Job number')).toHaveDisplayValue('J-100');

  await open(elsewhere);
  await choosePassword();
  await user.see('Change to another server?');
  expect(place()).toEqual([world.proxy.url, 'lee']);
  await user.tap('Change server');
  await user.see('New document');
  expect(place()).toEqual([world.server.url, 'kim']);
  expect(user.captures()).toMatchObject([{ state: 'draft' }]);
});

test('a link for the same username asks about unsent work only if it is for a new person', async () => {
  const open = await launchForLinks();
  const lastUser = () => {
    const { account, lastAccount } = world.services.session.state.getState();
    return (account ?? lastAccount).displayName;
  };
  const ann = await world.server.addUser('lee', { displayName: 'Ann Lee' });
  await open(linkTo(ann, world.proxy.url));
  await choosePassword();
  await user.capture('Job photo');
  await user.fill({ 'Job number': 'J-100' });

  await open(linkTo(ann, world.proxy.url));
  await choosePassword();
  expect(await user.field('Job number')).toHaveDisplayValue('J-100');

  world.server.removeUser('lee');
  const bo = await world.server.addUser('lee', { displayName: 'Bo Lee', person: 'new' });
  await open(linkTo(bo, world.proxy.url));
  await choosePassword();
  await user.see('Switch to Bo Lee?');
  expect(lastUser()).toBe('Ann Lee');
  await user.tap('Switch user');
  await user.see('New document');
  expect(lastUser()).toBe('Bo Lee');
});
