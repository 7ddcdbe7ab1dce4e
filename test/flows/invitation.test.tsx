import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { appLinkOf } from '../../src/common/session/invitationLink';
import { onHost } from '../phone/host';
import * as user from './user';
import { launch, quit, world } from './world';

const { Database } = onHost<typeof import('../../server/store/database')>(
  '../../server/store/database.ts',
);
const { Invitations, newInvitationCode } = onHost<
  typeof import('../../server/accounts/invitations')
>('../../server/accounts/invitations.ts');

async function linkFor(username, baseUrl) {
  const invitee = await world.server.addUser(username);
  const db = new Database(world.server.data.database);
  const code = newInvitationCode();
  new Invitations(db).add(code, invitee, Date.now() + 600_000);
  db.close();
  return appLinkOf({ baseUrl, username, code });
}

async function choosePassword() {
  await user.fill({ 'New password': 'my password', 'Repeat new password': 'my password' });
  await user.tap('Save password and sign in');
}

test('a link sets up a new phone, and one to another address asks while there is unsent work', async () => {
  const listen = jest.spyOn(Linking, 'addEventListener');
  await quit();
  listen.mockClear();
  await launch();
  await user.see('Server setup');
  const open = (url) => act(() => listen.mock.calls.forEach(([, listener]) => listener({ url })));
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
