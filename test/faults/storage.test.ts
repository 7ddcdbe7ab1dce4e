import { rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pageProblemText } from '../../src/common/format/pageProblem';
import { sendProblemText } from '../../src/common/format/sendProblem';
import { strings } from '../../src/common/strings';
import { history, outboxGroups } from '../../src/common/queries/captures';
import { DAY, newRig, SECOND } from './rig';

const allOf = (rig) => [...rig.app.captures.state.getState().all.values()];

/** From the nth write or request on, the device does nothing more, as if the app had been killed. */
function killAt(platform, n) {
  const kill = { done: false };
  let steps = 0;
  const mortal =
    (act) =>
    async (...args) => {
      kill.done ||= ++steps >= n;
      if (kill.done) throw new Error('killed');
      const result = await act(...args);
      kill.done ||= ++steps >= n;
      if (kill.done) throw new Error('killed');
      return result;
    };
  platform.records.setMany = mortal(platform.records.setMany);
  platform.http = mortal(platform.http);
  return kill;
}

test('killed before or after any write or request, then restarted: one document each', async () => {
  const rig = await newRig();
  const expected = [];
  for (let step = 1, survived = false; !survived; step++) {
    const id = await rig.saveOffline(2);
    expected.push({ pages: await rig.pageBytes(id) });
    let kill;
    await rig.relaunch(({ platform }) => void (kill = killAt(platform, step)));
    await rig.until(() => expect(kill.done || rig.item(id).state === 'sent').toBe(true));
    survived = !kill.done;
    const quitting = rig.quit();
    await rig.until(() => expect(rig.clock.untilNext()).toBeGreaterThan(SECOND));
    await quitting;
    await rig.launch();
    expect((await rig.reaches(id, 'sent')).attemptCount).toBe(0);
  }
  expect(expected.length).toBeGreaterThan(12);
  expect(await rig.server.documents()).toMatchObject(expected);
});

test('with the cache wiped and the data folder moved, everything still shows and sends', async () => {
  const rig = await newRig();
  const id = await rig.saveOffline(2);
  const pages = await rig.pageBytes(id);
  await rig.quit();
  await rm(rig.device.cacheFolder, { recursive: true });
  await rename(rig.folder, (rig.folder = join(rig.scratch, 'moved')));
  await rig.launch();
  const {
    pages: [first],
  } = await rig.reaches(id, 'sent');
  expect(await rig.device.platform.files.open(first.thumbnailName)).not.toBeNull();
  expect(await rig.server.documents()).toMatchObject([{ pages }]);
});

test('a page file that is gone is a visible failure, and no document', async () => {
  const rig = await newRig();
  const id = await rig.saveOffline(2);
  await rm(join(rig.device.pagesFolder, rig.item(id).pages[1].fileName));
  rig.device.setConnection('wifi');
  expect(sendProblemText((await rig.reaches(id, 'failed')).lastError)).toMatch(
    /^Page 2 is missing/,
  );
  expect(await rig.server.documents()).toEqual([]);
});

test('pages go 7 days after sending and history after 30; nothing unsent ever goes', async () => {
  const rig = await newRig();
  const sent = await rig.save();
  await rig.reaches(sent, 'sent');
  await rig.app.settings.update({ wifiOnly: true });
  const unsent = [await rig.saveOffline(), await rig.draft()].map(rig.item);
  const groups = () => outboxGroups(allOf(rig), rig.today()).map(({ name }) => name);
  const after = async (days, files) => {
    rig.clock.jump(days * DAY);
    await rig.relaunch((device) => device.setConnection('other'));
    await rig.pauses('wifiOnly');
    await rig.app.outbox.checkWithServer();
    expect(await rig.files()).toHaveLength(files);
    return history(allOf(rig), rig.clock.now()).map(({ pages }) => pages.length);
  };
  expect(groups()).toEqual(['queued', 'draft', 'sent']);
  expect(await after(6.9, 6)).toEqual([1]);
  expect(groups()).toEqual(['queued', 'draft']);
  expect(await after(0.2, 4)).toEqual([0]);
  expect(await after(22.8, 4)).toEqual([0]);
  expect(await after(0.2, 4)).toEqual([]);
  expect(rig.item(sent)).toBeUndefined();
  await after(400, 4);
  expect(unsent.map(({ id }) => rig.item(id))).toEqual(unsent);
});

test('thousands of captures load, and unreadable ones are counted, kept and spare the rest', async () => {
  const rig = await newRig();
  const id = await rig.draft();
  const { records } = rig.device.platform;
  const key = `capture/${id}`;
  const text = (await records.getMany([key]))[key];
  const copies = Array.from({ length: 3000 }, (_, n) => [`capture/${n}`, text.replace(id, `${n}`)]);
  const unreadable = {
    [key]: text.slice(0, 40),
    'capture/later': JSON.stringify({ ...JSON.parse(text), format: 99 }),
  };
  await records.setMany({ ...Object.fromEntries(copies), ...unreadable });
  await writeFile(join(rig.device.pagesFolder, 'of-the-damaged-one.jpg'), 'x');
  await rig.relaunch();
  await rig.relaunch();

  expect([allOf(rig).length, rig.app.captures.state.getState().unreadable]).toEqual([3000, 2]);
  expect(await rig.device.platform.records.getMany(Object.keys(unreadable))).toEqual(unreadable);
  expect(await rig.files()).toContain('of-the-damaged-one.jpg');
});

test('a file that a crash left behind is swept at launch', async () => {
  const rig = await newRig();
  await rig.draft();
  const kept = await rig.files();
  await writeFile(join(rig.device.pagesFolder, 'orphan.jpg'), 'x');
  await rig.relaunch();
  await rig.until(async () => expect(await rig.files()).toEqual(kept));
});

test('words that a crash left without their page are swept at launch', async () => {
  const rig = await newRig();
  const kept = `text/${rig.item(await rig.draft()).pages[0].fileName}`;
  await rig.device.platform.records.setMany({ [kept]: 'kept', 'text/removed.jpg': 'orphan' });
  await rig.relaunch();
  await rig.until(async () => expect(await rig.storedText()).not.toContain('orphan'));
  expect(await rig.storedText()).toContain(kept);
});

test('a full disk is explained, damages nothing, and sending resumes after it', async () => {
  const rig = await newRig();
  const queued = await rig.saveOffline();
  const id = await rig.draft();
  const before = [rig.item(id), await rig.files()];
  const full = jest
    .spyOn(rig.device.platform.records, 'setMany')
    .mockRejectedValue(new Error('ENOSPC'));

  const problems = await rig.app.pages.add({ id, kind: 'job_photo' }, [await rig.picture()]);
  expect(problems.map(pageProblemText)).toEqual([expect.stringMatching(/storage may be full/)]);
  const refusal = rig.app.drafts.save(id, { jobNumber: '7' });
  await expect(refusal.catch(({ code }) => strings().storageProblems[code])).resolves.toMatch(
    /storage may be full/,
  );
  rig.device.setConnection('wifi');
  await rig.pauses('storage');
  expect([rig.item(id), await rig.files()]).toEqual(before);

  full.mockRestore();
  rig.clock.advance(30 * SECOND);
  expect((await rig.reaches(queued, 'sent')).attemptCount).toBe(0);
});

test('space is low under 200 MB, and not when the system will not say', async () => {
  const rig = await newRig({ signedIn: false });
  const lowAt = (bytes) => {
    rig.device.platform.device.freeBytes = async () => bytes;
    return rig.app.space.check();
  };
  expect([await lowAt(199e6), await lowAt(210e6), await lowAt(null)]).toEqual([true, false, false]);
});
