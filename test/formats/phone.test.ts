import { sendProblemText } from '../../src/common/format/sendProblem';
import { lastSent } from '../../src/common/queries/captures';
import { newRig } from '../faults/rig';
import {
  dropLeftovers,
  expectSessionAndFilesKept,
  openPhoneSample,
  toOlderNames,
} from './phoneSample';

// A sample is never edited. A new format adds a folder, and every older one must still open.
test('what a phone stored in format 1 opens whole', async () => {
  const sample = await openPhoneSample('phone-1', ({ settings }) => settings.value.lastSyncAt);
  await expectSessionAndFilesKept(sample);

  const { rig, records, opened } = sample;
  const { settings, captures } = rig.app;
  const { lastSyncAt, ...preferences } = records.settings.value;
  expect(settings.state.getState()).toEqual({ ...preferences, language: 'device' });
  expect(lastSent(captures.state.getState().all, records.account.value).sentAt).toBe(lastSyncAt);

  expect(opened.map(({ state }) => state).sort()).toEqual(['draft', 'failed', 'queued', 'sent']);
  for (const { lastError, ...capture } of opened) {
    const shown = { ...capture, lastError: lastError && sendProblemText(lastError) };
    expect(toOlderNames(shown)).toEqual(dropLeftovers(records[`capture/${capture.id}`].value));
  }
});

test('an edit that format 1 flagged is kept, and History learns the values of the office', async () => {
  const rig = await newRig();
  const id = await rig.save();
  const sent = { ...(await rig.reaches(id, 'sent')), receivedAt: undefined };
  const value = { ...toOlderNames(sent), fieldValues: { jobNumber: '2000' }, contentDiffers: true };
  await rig.relaunch(({ platform }) =>
    platform.records.setMany({ [`capture/${id}`]: JSON.stringify({ format: 1, value }) }),
  );
  await rig.until(() => expect(rig.item(id).fieldValues).toEqual({ jobNumber: '1042' }));
  expect(rig.item(id)).toMatchObject({
    receivedAt: expect.any(String),
    pages: sent.pages,
    lateEdits: { fieldValues: { jobNumber: '2000' }, pages: sent.pages },
  });
});
