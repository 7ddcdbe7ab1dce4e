import { offlineAccount } from '../../src/common/session/sessionState';
import { openPhoneSample } from './phoneSample';

test('who left under 1.1 has no hash, and goes on once more while the server is silent', async () => {
  const { rig, records } = await openPhoneSample(
    'phone-2',
    ({ server }) => server.value.verifiedAt,
  );
  const { username } = records.account.value;
  const account = JSON.stringify({
    format: 2,
    value: { ...records.account.value, setAside: true },
  });
  await rig.relaunch(({ platform }) => {
    platform.http = () => Promise.reject(new Error('No signal'));
    return platform.records.setMany({ account });
  });
  const { session } = rig.app;
  expect(offlineAccount(session.state.getState())).toBeNull();

  expect(await session.signIn(username, 'any password')).toEqual({ code: 'unreachable' });
  await session.continueOffline();
  expect(session.state.getState().account.username).toBe(username);

  await session.switchUser();
  await session.signIn(username, 'any password');
  expect(offlineAccount(session.state.getState())).toBeNull();
});
