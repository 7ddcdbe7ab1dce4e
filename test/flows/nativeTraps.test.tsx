import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { buildAppLink } from '../../src/common/session/invitationLink';
import { activity, getInitialURL } from '../phone/fakes/activity';
import { phone, setNetwork } from '../phone/phone';
import { noisyPhoto } from '../phone/pictures';
import { slowLink } from './slowLink';
import * as user from './user';
import { launch, quit, world } from './world';

test('five uploads on a slow link leave room for their progress checks', async () => {
  phone.photos = Array(5).fill(await noisyPhoto(420, 420));
  await user.signIn();
  setNetwork('none');
  await user.saveJobPhoto('J-100', 5);
  const runUntil = slowLink(64_000);
  setNetwork('wifi');
  await runUntil(() => /sent|failed/.test(user.captures()[0].state));
  await user.arrived(1);
  expect(world.proxy.count(/^(POST|PATCH) .*\/uploads/)).toBe(5);
});

test('a certificate error is named on a phone in Spanish', async () => {
  Object.assign(phone, { language: 'es', authorities: [] });
  await user.connect();
  await user.see('Server not reachable');
  expect(screen.getByText(/security certificate/)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('a server whose first address is dead is reached at its second', async () => {
    const tried = new Promise<number>((started) => {
      phone.waitForDeadAddress = (timeoutMs) =>
        new Promise((resolve) => {
          world.clock.after(timeoutMs, resolve);
          started(timeoutMs);
        });
    });
    await user.connect();
    world.clock.advance(await tried);
    await user.see(/^(Username|Server not reachable)$/);
    expect(screen.queryByText('Server not reachable')).toBeNull();
  });

  describe('the link that opens a window', () => {
    const createLink = (username: string) =>
      buildAppLink({ baseUrl: world.proxy.url, username, code: 'code' });

    async function openWindow() {
      await quit();
      await launch();
    }

    beforeEach(() => void jest.mocked(Linking.getInitialURL).mockImplementation(getInitialURL));
    afterEach(() => activity.beginTask(null));

    test('is shown though the process, or only the task, was there before', async () => {
      activity.beginTask(createLink('lee'));
      await openWindow();
      await user.see('lee');

      activity.recreate(createLink('kim'));
      await openWindow();
      await user.see('kim');
    });

    test('does not return when the activity is made again', async () => {
      activity.beginTask(createLink('lee'));
      activity.recreate();
      await openWindow();
      await user.see('Server setup');
      expect(await Linking.getInitialURL()).toBeNull();
    });
  });
}
