import { editedTooLate } from '../../../test/faults/doubt';
import { startRetake } from '../../../test/faults/office';
import { CREATE, newRig } from '../../../test/faults/rig';

const startFix = (rig, serverDocId) => rig.app.outbox.startCorrection(serverDocId);

async function fixSent(rig, start = startFix) {
  const { serverDocId } = await rig.reaches(await rig.save(), 'sent');
  const { id } = await start(rig, serverDocId);
  return { id, leave: rig.app.outbox.keepDraftOpen(id) };
}

describe('a correction that changes nothing', () => {
  test.each([
    ['a fix', startFix],
    ['a retake', startRetake],
  ])('goes with the last screen of %s, and the original keeps its page', async (_, start) => {
    const rig = await newRig();
    const { id, leave } = await fixSent(rig, start);
    rig.app.outbox.keepDraftOpen(id)();
    await rig.app.drafts.typeField(id, rig.field('job_photo', 'note'), 'x');
    await rig.app.drafts.typeField(id, rig.field('job_photo', 'note'), '');
    expect(rig.item(id)).toBeDefined();
    leave();
    await rig.until(() => expect(rig.item(id)).toBeUndefined());
    expect(await rig.files()).toHaveLength(2);
  });

  test('is not sent', async () => {
    const rig = await newRig();
    const { id } = await fixSent(rig);
    expect(await rig.app.drafts.save(id, { jobNumber: '1042 ' })).toEqual({ outcome: 'unchanged' });
    expect(rig.item(id).state).toBe('draft');
  });

  test('is dropped after a kill', async () => {
    const rig = await newRig();
    const { id } = await fixSent(rig);
    await rig.relaunch();
    await rig.app.outbox.dropUnchangedCorrections();
    expect(rig.item(id)).toBeUndefined();
  });
});

test.each([
  ['a value', (rig, id) => rig.app.drafts.typeField(id, rig.field('job_photo', 'note'), 'x')],
  ['a page', (rig, id) => rig.app.pages.rotate(rig.item(id), rig.item(id).pages[0].id)],
  ['the sign', (rig, id) => rig.app.drafts.setRefund(id, true)],
])('a correction of %s outlasts Back, even while that is being stored', async (_, change) => {
  const rig = await newRig();
  const { id, leave } = await fixSent(rig);
  const changing = change(rig, id);
  leave();
  await Promise.all([changing, rig.app.outbox.dropUnchangedCorrections()]);
  expect(await rig.app.drafts.save(id, {})).toEqual({ outcome: 'saved' });
});

describe('edits that came too late, once a later version has reached the office', () => {
  async function savedAgainWith(typed) {
    const rig = await newRig();
    const restore = await rig.server.backUp();
    const id = await editedTooLate(rig);
    await restore();
    const lift = rig.proxy.inject(CREATE, { status: 500 });
    await rig.relaunch();
    await rig.reaches(id, 'failed');
    lift();
    await rig.app.outbox.edit(id);
    await rig.app.drafts.save(id, typed);
    return rig.reaches(id, 'sent');
  }

  test('are not offered against it', async () => {
    const sent = await savedAgainWith({ jobNumber: '3000' });
    expect([sent.fieldValues, sent.lateEdits]).toEqual([{ jobNumber: '3000' }, undefined]);
  });

  test('stay where it left the field alone, and undo none of it', async () => {
    const sent = await savedAgainWith({ note: 'north wall' });
    expect(sent.lateEdits.fieldValues).toEqual({ jobNumber: '2000', note: 'north wall' });
  });
});
