import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sendProblemText } from '../../src/common/format/sendProblem';
import { fileNamesOf } from '../../src/common/model/capture';
import { lastSent } from '../../src/common/queries/captures';
import { captureFormat1 } from '../../src/common/storage/captureFormat1';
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
  const { server, account, access } = session.state.getState();
  expect({ server, account, access }).toEqual({
    server: records.server.value,
    account: records.account.value,
    access: 'granted',
  });
  expect(await session.lists()).toEqual({ jobs: [{ value: '0042', label: 'Depot roof' }] });
  const { lastSyncAt, ...preferences } = records.settings.value;
  expect(settings.state.getState()).toEqual({ ...preferences, language: 'device' });
  expect(lastSent(captures.state.getState().all, account).sentAt).toBe(lastSyncAt);

  const opened = [...captures.state.getState().all.values()];
  expect(opened.map(({ state }) => state).sort()).toEqual(['draft', 'failed', 'queued', 'sent']);
  for (const { lastError, ...capture } of opened) {
    const shown = { ...capture, lastError: lastError && sendProblemText(lastError) };
    expect(shown).toEqual(records[`capture/${capture.id}`].value);
  }
  expect((await rig.files()).sort()).toEqual(opened.flatMap(fileNamesOf).sort());
});

test('the message of format 1 for a kind that is turned off becomes its code', async () => {
  const { records } = JSON.parse(await readFile(join(__dirname, 'phone-1/stored.json'), 'utf8'));
  const { value } = Object.values(records).find((record) => record.value.state === 'failed');
  const lastError =
    'This kind of document is turned off for your account. Ask your administrator, then retry.';
  expect(captureFormat1.parse({ ...value, lastError }).lastError).toEqual({ code: 'kindDisabled' });
});

test('an edit that format 1 flagged is kept, and History learns the values of the office', async () => {
  const rig = await newRig();
  const id = await rig.save();
  const sent = { ...(await rig.reaches(id, 'sent')), receivedAt: undefined };
  const value = { ...sent, fieldValues: { jobNumber: '2000' }, contentDiffers: true };
  await rig.relaunch(({ platform }) =>
    platform.records.setMany({ [`capture/${id}`]: JSON.stringify({ format: 1, value }) }),
  );
  await rig.until(() => expect(rig.item(id).fieldValues).toEqual({ jobNumber: '1042' }));
  expect(rig.item(id)).toMatchObject({
    receivedAt: expect.any(String),
    pages: sent.pages,
    unsentVersion: { fieldValues: { jobNumber: '2000' }, pages: sent.pages },
  });
});
