import { readdir, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { editedTooLate, unanswered } from './doubt';
import { DAY, MINUTE, newRig } from './rig';

const contentOf = ({ serverDocId, corrects, fieldValues, pages }) => ({
  serverDocId,
  corrects,
  fieldValues,
  pages,
});
const held = async (rig) => (await rig.server.documents()).map(contentOf);
const holdsAgain = (rig, documents) =>
  rig.until(async () => expect(await held(rig)).toEqual(documents));

test.each([
  ['at launch', (rig) => rig.relaunch()],
  ['on return to the app', (rig) => [false, true].forEach(rig.device.setForeground)],
  ['within 15 minutes', (rig) => rig.clock.advance(15 * MINUTE)],
])('a document that a restore lost goes again under its id, %s', async (_, trigger) => {
  const rig = await newRig();
  await rig.reaches(await rig.save(), 'sent');
  const restore = await rig.server.backUp();
  const id = await rig.save(2);
  await rig.reaches(id, 'sent');
  const before = await held(rig);
  await restore();
  expect(await held(rig)).toHaveLength(1);

  await trigger(rig);
  await holdsAgain(rig, before);
  await rig.reaches(id, 'sent');
});

test('one in doubt gets the id that it had before the restore', async () => {
  const rig = await newRig();
  const restore = await rig.server.backUp();
  const id = await unanswered(rig);
  const before = await held(rig);
  await restore();
  await rig.app.outbox.retry(id);
  await holdsAgain(rig, before);
});

test('a lost original goes again as the office had it, before its correction', async () => {
  const rig = await newRig();
  const restore = await rig.server.backUp();
  const correction = await rig.app.outbox.draftCorrection(await editedTooLate(rig));
  await rig.app.drafts.save(correction, {});
  await rig.reaches(correction, 'sent');
  const before = await held(rig);
  expect(before).toMatchObject([{ corrects: null }, { corrects: before[0].serverDocId }]);
  await restore();
  await rig.relaunch();
  await holdsAgain(rig, before);
});

test('edits that await review outlast the second sending', async () => {
  const rig = await newRig();
  const restore = await rig.server.backUp();
  const id = await editedTooLate(rig);
  const before = await held(rig);
  await restore();
  await rig.relaunch();
  await holdsAgain(rig, before);
  expect((await rig.reaches(id, 'sent')).lateEdits.fieldValues).toEqual({ jobNumber: '2000' });
});

test('a page that is cut short on the server is replaced by the phone’s copy', async () => {
  const rig = await newRig();
  const id = await rig.save(2);
  await rig.reaches(id, 'sent');
  await rig.server.delivered();
  const before = await held(rig);
  const names = await readdir(rig.server.data.pages, { recursive: true });
  await truncate(
    join(
      rig.server.data.pages,
      names.find((name) => name.endsWith('.jpg')),
    ),
    50,
  );
  await rig.relaunch();
  await holdsAgain(rig, before);
});

test('a lost document whose pages have left the phone is kept as lost until the user has seen that', async () => {
  const rig = await newRig();
  const restore = await rig.server.backUp();
  const id = await rig.save();
  await rig.reaches(id, 'sent');
  rig.clock.jump(8 * DAY);
  await rig.relaunch();
  await rig.until(() => expect(rig.item(id).pages).toEqual([]));
  await restore();
  rig.clock.jump(40 * DAY);
  await rig.relaunch();
  await rig.app.outbox.checkWithServer();
  expect(rig.item(id)).toMatchObject({ state: 'sent', lost: 'unseen' });

  await rig.app.outbox.dismissLoss([id]);
  await rig.app.outbox.checkWithServer();
  expect(rig.item(id)).toBeUndefined();
});

test.each([8, 40])(
  'a phone first opened %i days after a restore still sends what was lost',
  async (days) => {
    const rig = await newRig();
    const restore = await rig.server.backUp();
    const id = await rig.save(2);
    await rig.reaches(id, 'sent');
    const before = await held(rig);
    await restore();
    rig.clock.jump(days * DAY);
    await rig.relaunch((device) => device.setConnection('offline'));
    await rig.relaunch();
    await holdsAgain(rig, before);
  },
);
