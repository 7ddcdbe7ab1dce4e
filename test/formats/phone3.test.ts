// phone-3 is what release 1.2 stored on a phone. Never regenerate it.
import { loadDeviceId } from '../../src/common/storage/deviceId';
import { TEST_PASSWORD } from '../../server/testing';
import { expectSessionAndFilesKept, openPhoneSample } from './phoneSample';

const open = () => openPhoneSample('phone-3', ({ server }) => server.value.verifiedAt);

test('what a phone stored in format 3 opens whole', async () => {
  const sample = await open();
  await expectSessionAndFilesKept(sample);

  const { rig, records, opened } = sample;
  expect(rig.app.settings.state.getState()).toEqual({
    wifiOnly: true,
    imageQuality: 'high',
    language: 'es',
  });
  expect(await loadDeviceId(rig.device.platform)).toBe(records.deviceId.value);
  const count = (state) => opened.filter((capture) => capture.state === state).length;
  expect(['draft', 'queued', 'failed', 'sent', 'deleted'].map(count)).toEqual([10, 2, 3, 6, 1]);
  for (const capture of opened) expect(capture).toEqual(records[`capture/${capture.id}`].value);
  const { serverId, userId } = records.account.value;
  const requests = records[`requests/${serverId}/${userId}`].value;
  await rig.until(() => expect(rig.app.requests.state.getState()).toEqual(requests));
});

test('the password hash of format 3 lets its user back in with no signal', async () => {
  const { rig, records } = await open();
  const { session } = rig.app;
  const { username } = records.account.value;
  await session.switchUser();
  expect(await session.signIn(username, 'another password')).not.toBeNull();
  expect(await session.signIn(username, TEST_PASSWORD)).toBeNull();
  expect(session.state.getState().account.username).toBe(username);
});
