import { screen } from '@testing-library/react-native';
import { SERVER_ERROR } from '../node/faultProxy';
import {
  arrived,
  capture,
  captures,
  eventually,
  field,
  openOutbox,
  saveJobPhoto,
  see,
  signIn,
  tap,
} from './user';
import { launch, quit, world } from './world';
import { phone, setAppState } from '../phone/phone';

test('low storage is warned of before the camera opens', async () => {
  await signIn();
  phone.freeBytes = 150e6;
  await tap('Receipt');
  await screen.findAllByText('Storage is low');
  expect(screen.queryByLabelText('Take photo')).toBeNull();
  await tap('Capture anyway');
  await see(/^Fill the frame/);
});

test('storage that cannot be read at launch is explained, and can be tried again', async () => {
  await signIn();
  await quit();
  phone.recordsUnreadable = true;
  await launch();
  await see('The app could not start');
  phone.recordsUnreadable = false;
  await tap('Try again');
  await see('New document');
});

test('a failed item is counted, offers its actions, and after Send all is in History', async () => {
  await signIn();
  await see('Nothing sent in the last 30 days');
  world.proxy.inject(/^POST .*documents$/, SERVER_ERROR, { times: 1 });
  await saveJobPhoto('2401');
  await see('1 failed');
  await see('1 unsent');

  await openOutbox();
  await see('Failed (1)');
  await see('Job 2401');
  await see(/error 500.*Tries again/);
  for (const name of ['Retry', 'Edit', 'Delete']) screen.getByRole('button', { name });
  await tap('Send all');
  const [{ serverDocId }] = await arrived(1);
  await see('Sent today (1)');
  expect(screen.queryByRole('button', { name: /Retry|Edit|Delete/ })).toBeNull();

  await tap('Back');
  await see(/^Last sync today at/);
  await tap(/^History/);
  await see(serverDocId);
  await see(/^Sent \d/);
});

test('a session that ends closes an open question before it asks for the password', async () => {
  await signIn();
  await capture('Job photo');
  await tap('Back');
  await tap('Back');
  await openOutbox();
  await tap('Delete');
  await see('Delete this job photo?');
  world.server.endSessions();
  setAppState('active');
  await see('Sign in again to keep sending');
  const question = () => screen.queryByText(/^Delete this/, { includeHiddenElements: true });
  await eventually(() => expect(question()).toBeNull());
});

test('Settings shows the server and user, and signing out deletes only after asking', async () => {
  await signIn();
  await capture('Job photo');
  await tap('Back');
  await tap('Back');
  await tap('Settings');
  await see(world.proxy.url);
  await see('driver1');
  await tap('Sign out');
  await see('Delete 1 unsent item and sign out?');
  await tap('Delete and sign out');
  expect(await field('Password')).toHaveProp('secureTextEntry', true);
  expect(await field('Password')).toHaveProp('autoComplete', 'current-password');
  expect(captures()).toEqual([]);
});
