import { pageProblemText } from '../../src/common/format/pageProblem';
import { createServices } from '../../src/common/services/index';
import { STATUS, unanswered } from './doubt';
import { eventually, newRig, PAGE } from './rig';

test('a draft that changes while the server is being asked is flagged, not lost', async () => {
  const rig = await newRig();
  const id = await unanswered(rig);
  rig.device.setConnection('offline');
  await rig.app.outbox.edit(id);

  const answer = rig.proxy.inject(STATUS, 'holdReply');
  rig.device.setConnection('wifi');
  await rig.until(() => expect(rig.proxy.count(STATUS)).toBe(1));
  await rig.app.drafts.typeField(id, rig.field('job_photo', 'note'), 'second thoughts');
  answer();
  expect((await rig.reaches(id, 'sent')).lateEdits.fieldValues.note).toBe('second thoughts');
});

test.each([
  ['joins its stored draft', 2, 3, []],
  ['is refused by a full stored draft', 20, 20, ['Maximum 20 pages']],
])('a page added while the records are still loading %s', async (_, before, after, problems) => {
  const rig = await newRig();
  const id = await rig.draft('job_photo', before);
  await rig.app.stop();

  const { platform } = rig.device;
  let finishLoading;
  const loading = new Promise((resolve) => (finishLoading = resolve));
  const getMany = async (keys) => {
    if (keys.includes(`capture/${id}`)) await loading;
    return platform.records.getMany(keys);
  };
  rig.app = createServices({ ...platform, records: { ...platform.records, getMany } });
  await rig.app.start();
  // A new capture does not wait for the stored ones.
  await rig.draft();
  const adding = rig.app.pages.add({ id, kind: 'job_photo' }, [await rig.picture()]);
  await eventually(async () => expect(await rig.files()).toHaveLength(2 * (before + 2)));
  finishLoading();
  expect((await adding).map(pageProblemText)).toEqual(problems);
  expect(rig.item(id).pages).toHaveLength(after);
});

test('a draft that is deleted while its pictures are being imported does not come back', async () => {
  const rig = await newRig();
  const id = await rig.draft();
  const { images } = rig.device.platform;
  const { encode } = images;
  images.encode = (...given) => rig.app.outbox.delete(id).then(() => encode(...given));
  await rig.app.pages.add({ id, kind: 'job_photo' }, [await rig.picture()]);
  expect([rig.item(id), await rig.files()]).toEqual([undefined, []]);
});

test('closing the app just after a lost connection neither hangs nor costs an attempt', async () => {
  const rig = await newRig();
  rig.proxy.inject(/./, 'dropRequest');
  const id = await rig.save();
  await eventually(() => expect([rig.proxy.count(PAGE), rig.pause()]).toEqual([1, 'unreachable']));
  await rig.app.stop();
  expect(rig.item(id)).toMatchObject({ state: 'queued', attemptCount: 0 });
});
