import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileNamesOf } from '../../src/common/capture/model';
import { newRig } from '../faults/rig';

// A sample is never edited. A new format adds a folder, and every older one must still open.
test('what a phone stored in format 1 opens whole', async () => {
  const sample = join(__dirname, 'phone-1');
  const { records, secret } = JSON.parse(await readFile(join(sample, 'stored.json'), 'utf8'));
  const rig = await newRig({ signedIn: false });
  rig.clock.jump(Date.parse(records.settings.value.lastSyncAt) + 10_000 - rig.clock.now());
  await rig.relaunch(async ({ platform, pagesFolder, setConnection }) => {
    setConnection('offline');
    const texts = Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]);
    await platform.records.setMany(Object.fromEntries(texts));
    await platform.secrets.set(JSON.stringify(secret));
    await cp(join(sample, 'pages'), pagesFolder, { recursive: true });
  });

  const { session, settings, captures } = rig.app;
  expect(session.state.getState()).toEqual({
    server: records.server.value,
    account: records.account.value,
    access: 'granted',
  });
  expect(await session.lists()).toEqual({ jobs: [{ value: '0042', label: 'Depot roof' }] });
  expect(settings.state.getState()).toEqual(records.settings.value);

  const opened = [...captures.state.getState().all.values()];
  expect(opened.map(({ state }) => state).sort()).toEqual(['draft', 'failed', 'queued', 'sent']);
  opened.forEach((capture) => expect(capture).toEqual(records[`capture/${capture.id}`].value));
  expect((await rig.files()).sort()).toEqual(opened.flatMap(fileNamesOf).sort());
});
