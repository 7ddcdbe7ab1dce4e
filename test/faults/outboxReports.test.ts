import { Database } from '../../server/store/database';
import { eventually, MINUTE, newRig } from './rig';

const REPORT = /^PUT .*\/outbox-report$/;

test('a stuck document is reported, also after a lost report, and cleared as soon as it goes', async () => {
  const rig = await newRig();
  const db = new Database(rig.server.data.database);
  const reported = () => db.get('SELECT unsent FROM users').unsent;
  try {
    await rig.app.settings.update({ wifiOnly: true });
    rig.device.setConnection('other');
    rig.proxy.inject(REPORT, { status: 502 }, { times: 1 });
    const id = await rig.save();
    await eventually(
      () => expect(reported()).toBe(1),
      () => rig.clock.advance(MINUTE / 20),
    );
    rig.device.setConnection('wifi');
    await rig.reaches(id, 'sent');
    await eventually(() => expect(reported()).toBe(0));
  } finally {
    db.close();
  }
});

/** Lets the reports' timers run until `user list` would show these counts. */
async function listShows(rig, counts) {
  const db = new Database(rig.server.data.database);
  const listed = () => db.all('SELECT username, unsent FROM users');
  await eventually(
    () => expect(Object.fromEntries(listed().map((u) => [u.username, u.unsent]))).toEqual(counts),
    () => rig.clock.advance(MINUTE / 20),
  ).finally(() => db.close());
}

test('work is reported though its owner hands the phone over at once', async () => {
  const rig = await newRig();
  await listShows(rig, { driver1: 0 });
  await rig.draft();
  await rig.app.session.switchUser();
  await listShows(rig, { driver1: 1 });
});

test("the next user's phone reports what waits for others, whatever their own phones say", async () => {
  const rig = await newRig();
  await rig.server.addUser('buyer1');
  rig.server.endSessions();
  await rig.app.session.refresh();
  await rig.draft();
  await rig.app.session.switchUser();
  await rig.signIn('buyer1');
  await listShows(rig, { driver1: 1, buyer1: 0 });

  const sharedPhone = rig.folder;
  rig.folder = `${sharedPhone}2`;
  await rig.relaunch();
  await rig.app.session.connect(rig.proxy.url);
  await rig.signIn();
  await rig.draft();
  await rig.draft();
  await listShows(rig, { driver1: 3, buyer1: 0 });
  await rig.app.signOut();
  await listShows(rig, { driver1: 1, buyer1: 0 });
});
