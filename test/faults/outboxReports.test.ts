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
