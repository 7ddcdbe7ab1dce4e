import { sendProblemText } from '../../src/common/format/sendProblem';
import { CREATE, DAY, newRig, PAGE, SECOND } from './rig';

test('offline, an item waits, and goes by itself on reconnect', async () => {
  const rig = await newRig();
  const id = await rig.saveOffline();
  rig.clock.advance(DAY);
  expect([rig.item(id).state, rig.pause()]).toEqual(['queued', 'offline']);
  rig.device.setConnection('other');
  expect((await rig.reaches(id, 'sent')).attemptCount).toBe(0);
});

test('"Wi-Fi only" is off at first, and when on stops every link but Wi-Fi and wired', async () => {
  const rig = await newRig();
  const pauses = () =>
    ['wifi', 'wired', 'other', 'offline'].map((connection) => {
      rig.device.setConnection(connection);
      return rig.pause();
    });
  expect(pauses()).toEqual([null, null, null, 'offline']);
  await rig.app.settings.update({ wifiOnly: true });
  await rig.relaunch();
  expect(pauses()).toEqual([null, null, 'wifiOnly', 'offline']);
});

test.each(['other', 'offline'])('a switch to %s stops an upload and keeps its refs', async (to) => {
  const rig = await newRig();
  await rig.app.settings.update({ wifiOnly: true });
  const lift = rig.proxy.inject(PAGE, 'stall', { skip: 2 });
  const id = await rig.save(3);
  const refs = () => rig.item(id).pages.filter((page) => page.uploadedRef).length;
  await rig.until(() => expect([refs(), rig.proxy.count(PAGE)]).toEqual([2, 3]));

  rig.device.setConnection(to);
  await rig.reaches(id, 'queued');
  expect([refs(), rig.proxy.count(CREATE)]).toEqual([2, 0]);

  lift();
  rig.device.setConnection('wifi');
  expect((await rig.reaches(id, 'sent')).attemptCount).toBe(0);
  expect(rig.proxy.count(PAGE)).toBe(4);
});

test('a 401 keeps the queue, which goes after the next sign-in', async () => {
  const rig = await newRig();
  const ids = [await rig.saveOffline(), await rig.save()];
  rig.server.endSessions();
  rig.device.setConnection('wifi');
  await rig.pauses('signIn');
  for (const id of ids) await rig.reaches(id, 'queued');
  await rig.signIn();
  for (const id of ids) expect((await rig.reaches(id, 'sent')).attemptCount).toBe(0);
});

test('a removed license blocks sending, deletes nothing, and its return is noticed', async () => {
  const rig = await newRig();
  rig.server.unlicense('driver1');
  const id = await rig.save();
  await rig.pauses('unlicensed');
  await rig.reaches(id, 'queued');
  rig.server.license('driver1');
  rig.clock.advance(30 * SECOND);
  expect((await rig.reaches(id, 'sent')).attemptCount).toBe(0);
});

test('a kind that was turned off is explained, and leaves the profile', async () => {
  const rig = await newRig();
  rig.server.setKinds('driver1', ['cc_receipt']);
  expect(sendProblemText((await rig.reaches(await rig.save(), 'failed')).lastError)).toMatch(
    /turned off/,
  );
  await rig.until(() =>
    expect(rig.app.session.state.getState().account.enabledKinds).toEqual(['cc_receipt']),
  );
});

test('an item that waited past the date window is still accepted', async () => {
  const rig = await newRig();
  rig.device.setConnection('offline');
  const id = await rig.draft('ap_receiver');
  const typed = { vendor: 'Depot', poNumber: '88', receivedDate: rig.today() };
  await rig.app.drafts.save(id, typed);
  rig.clock.jump(400 * DAY);
  await rig.server.advanceClock(400 * DAY);
  rig.device.setConnection('wifi');
  await rig.pauses('signIn');
  await rig.signIn();
  await rig.reaches(id, 'sent');
  expect(await rig.server.documents()).toMatchObject([{ fieldValues: typed }]);
});

test('Wi-Fi only stays with the person who chose it', async () => {
  const rig = await newRig();
  await rig.server.addUser('buyer1');
  await rig.app.settings.update({ wifiOnly: true });
  rig.device.setConnection('other');
  await rig.app.session.switchUser();
  await rig.signIn('buyer1');
  expect(rig.pause()).toBeNull();
  await rig.reaches(await rig.save(), 'sent');
  await rig.app.settings.update({ imageQuality: 'high' });
  await rig.relaunch((device) => device.setConnection('other'));
  await rig.signIn();
  await rig.pauses('wifiOnly');
});
