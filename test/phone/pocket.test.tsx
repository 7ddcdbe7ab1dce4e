import { registerRootComponent } from 'expo';
import { act, render } from '@testing-library/react-native';
import { existsSync } from 'node:fs';
import { onBackgroundRun } from '../../src/common/platform/system/background';
import { startBackgroundSending } from '../../src/common/services/backgroundSending';
import { arrived, captures, eventually, saveJobPhoto, see, signIn } from '../flows/user';
import { quit, world } from '../flows/world';
import { runBackgroundTask } from './fakes/backgroundTask';
import { writeShot } from './fakes/cache';
import { phone, setAppState, setNetwork } from './phone';

jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));

const states = () => captures().map(({ state }) => state);
const requested = () => eventually(() => expect(phone.backgroundTask).not.toBeNull());
let sending;

beforeEach(async () => {
  sending = startBackgroundSending(world.services, { readsPages: true });
  onBackgroundRun(sending.run);
  await signIn();
});
afterEach(() => sending.stop());

test('a send that is under way finishes in the pocket, where no timer fires', async () => {
  let crossed;
  const link = new Promise((resolve) => (crossed = resolve));
  phone.cross = () => link;
  await saveJobPhoto('1040', 3);
  setAppState('background');
  crossed();
  await eventually(() => expect(states()).toEqual(['sent']));
});

test('a background run keeps to "Wi-Fi only", and sends once the link allows', async () => {
  await world.services.settings.update({ wifiOnly: true });
  expect(phone.backgroundTask).toBeNull();
  setNetwork('none');
  await saveJobPhoto('1040');
  await requested();
  expect(phone.backgroundTask.minimumInterval).toBeLessThan(15);
  setAppState('background');

  // A suspended app hears of neither change.
  phone.network = 'cellular';
  await runBackgroundTask();
  expect(states()).toEqual(['queued']);
  phone.network = 'wifi';
  await runBackgroundTask();
  expect(states()).toEqual(['sent']);

  await act(() => setAppState('active'));
  await eventually(() => expect(phone.backgroundTask).toBeNull());
});

test('started by the system with no screen, the app sends, and a screen joins it', async () => {
  setNetwork('none');
  await saveJobPhoto('1040');
  await requested();
  sending.stop();
  await quit();
  const original = writeShot(Buffer.from('left by the killed app'));
  setNetwork('wifi');
  setAppState('background');

  require('../../index');
  const [[Root]] = registerRootComponent.mock.calls;
  world.services = Root().props.services;
  await runBackgroundTask();

  expect(await world.server.documents()).toHaveLength(1);
  expect(existsSync(original)).toBe(false);
  setAppState('active');
  await render(<Root />);
  await see('Nothing waiting to be sent');
  await arrived(1);
});
