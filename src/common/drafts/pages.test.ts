import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { newRig } from '../../../test/faults/rig';
import { pageProblemText } from '../format/pageProblem';

const draft = { id: 'draft-1', kind: 'job_photo' };
const widths = (rig) => rig.item(draft.id).pages.map((page) => page.widthPx);
const picturesOf = (rig, count) =>
  Promise.all(Array.from({ length: count }, (_, at) => rig.picture(10 + at, 50)));

test('rapid shots keep their order and stop at 20, whichever the camera finishes first', async () => {
  const rig = await newRig();
  const pictures = await picturesOf(rig, 22);
  const finish = [];
  const results = pictures.map((picture) =>
    rig.app.pages.shoot(draft, () => new Promise((done) => finish.unshift(() => done(picture)))),
  );
  finish.forEach((done) => done());
  expect((await Promise.all(results)).flat().map(pageProblemText)).toEqual([
    'Maximum 20 pages',
    'Maximum 20 pages',
  ]);
  expect(widths(rig)).toEqual(Array.from({ length: 20 }, (_, at) => 10 + at));
  expect(rig.app.pages.pending.getState()).toEqual({});
});

test('an import refuses a non-picture by name, fills up to 20, and says what it left out', async () => {
  const rig = await newRig();
  const notes = { uri: join(rig.scratch, 'notes.jpg'), name: 'notes.jpg', release: jest.fn() };
  await writeFile(notes.uri, 'not a picture');
  const pictures = [notes, ...(await picturesOf(rig, 23))];
  expect((await rig.app.pages.add(draft, pictures)).map(pageProblemText)).toEqual([
    'notes.jpg is not a picture that can be opened.',
    'Maximum 20 pages. 3 pictures were left out.',
  ]);
  expect(widths(rig)).toHaveLength(20);
  pictures.forEach(({ release }) => expect(release).toHaveBeenCalledTimes(1));
});

test('the long edge is 2000 px, or 3000 px on high, and never enlarged', async () => {
  const rig = await newRig();
  const encode = jest.spyOn(rig.device.platform.images, 'encode');
  await rig.app.pages.add(draft, [await rig.picture(4000, 300), await rig.picture(500, 300)]);
  await rig.app.settings.update({ imageQuality: 'high' });
  await rig.app.pages.add(draft, [await rig.picture(4000, 300)]);
  expect(widths(rig)).toEqual([2000, 500, 3000]);
  expect(encode.mock.calls.map(([, { page }]) => page.quality)).toEqual([0.6, 0.6, 0.8]);
});

test('a page over 5 MB must be retaken', async () => {
  const rig = await newRig();
  const huge = { uri: '', widthPx: 1, heightPx: 1, bytes: 5 * 1024 * 1024 + 1, release() {} };
  rig.device.platform.images.encode = async () => ({ page: huge, thumbnail: huge });
  const problems = await rig.app.pages.shoot(draft, rig.picture);
  expect(problems.map(pageProblemText)).toEqual([expect.stringMatching(/retake/)]);
  expect(rig.item(draft.id)).toBeUndefined();
});

test('rotating and retaking put a new page in the same place, and remove the old files', async () => {
  const rig = await newRig();
  await rig.app.pages.add(draft, await picturesOf(rig, 2));
  const before = rig.item(draft.id).pages.map((page) => page.id);
  await rig.app.pages.rotate(draft, before[0]);
  await rig.app.pages.retake(draft, before[1], () => rig.picture(33, 50));
  expect(widths(rig)).toEqual([50, 33]);
  expect(rig.item(draft.id).pages.filter((page) => before.includes(page.id))).toEqual([]);
  expect(await rig.files()).toHaveLength(4);
});

test('a failed retake keeps the old page', async () => {
  const rig = await newRig();
  await rig.app.pages.add(draft, await picturesOf(rig, 1));
  const { pages } = rig.item(draft.id);
  const problems = await rig.app.pages.retake(draft, pages[0].id, () =>
    Promise.reject(new Error()),
  );
  expect([problems.map(pageProblemText), rig.item(draft.id).pages]).toEqual([
    [expect.stringMatching(/camera/)],
    pages,
  ]);
});

test('without its last page a draft goes away, unless something was typed in it', async () => {
  const rig = await newRig();
  const [blank, typedIn] = [await rig.draft(), await rig.draft()];
  await rig.app.drafts.typeField(typedIn, rig.field('job_photo', 'note'), 'north wall');
  for (const id of [blank, typedIn]) await rig.app.pages.remove(id, rig.item(id).pages[0].id);
  expect(rig.item(blank)).toBeUndefined();
  expect(await rig.app.drafts.save(typedIn, { jobNumber: '7' })).toEqual({ outcome: 'noPages' });
});
