import { readdir, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { sendProblemText } from '../../src/common/format/sendProblem';
import { lastSent } from '../../src/common/queries/captures';
import { CANCEL, editedTooLate, STATUS, unanswered } from './doubt';
import { ANY, CREATE, DAY, MINUTE, newRig } from './rig';

const settled = (rig, id) => rig.until(() => expect(rig.item(id)).toBeUndefined());

/** Its pages are on the server, and its create call is stuck on the way there. */
async function withDelayedCreate(rig) {
  const lift = rig.proxy.inject(CREATE, 'stall');
  const id = await rig.save(2);
  await rig.until(() => expect(rig.proxy.count(CREATE)).toBe(1));
  lift();
  return id;
}

async function serverPageFiles(rig) {
  const names = await readdir(rig.server.data.pages, { recursive: true });
  return names.filter((name) => name.endsWith('.jpg'));
}

describe('a delete', () => {
  test.each([
    ['Delete', (rig, id) => rig.app.outbox.delete(id)],
    ['Delete and sign out', (rig) => rig.app.signOut()],
  ])('by %s is stored while the server hangs, and outlives the app', async (_, remove) => {
    const rig = await newRig();
    const id = await withDelayedCreate(rig);
    expect(await serverPageFiles(rig)).toHaveLength(2);
    const answer = rig.proxy.inject(ANY, 'stall');
    await remove(rig, id);
    expect(await rig.files()).toEqual([]);
    expect(await rig.storedText()).not.toContain('1042"');

    await rig.quit();
    answer();
    await rig.launch();
    await settled(rig, id);
    expect(await rig.server.documents()).toEqual([]);
    // A repeat of the cancel can be answered while the first is still removing the files.
    await rig.until(async () => expect(await serverPageFiles(rig)).toEqual([]));
  });

  test('makes the server refuse the create call that arrives after it', async () => {
    const rig = await newRig();
    const id = await withDelayedCreate(rig);
    const { routing, fieldValues, pages, clientRequestId } = rig.item(id);
    expect(await rig.app.outbox.delete(id)).toBe('done');
    await settled(rig, id);

    const uploadedRefs = pages.map((page) => page.uploadedRef);
    const late = { ...routing, fieldValues, uploadedRefs, clientRequestId };
    await expect(rig.app.session.api().createDocument(late)).rejects.toMatchObject({
      failure: { status: 409 },
    });
  });

  test('that came too late ends in History, with the values that the office has', async () => {
    const rig = await newRig();
    const id = await unanswered(rig);
    rig.device.setConnection('offline');
    expect(await rig.app.outbox.delete(id)).toBe('done');
    rig.device.setConnection('wifi');
    const [{ serverDocId, receivedAt, fieldValues }] = await rig.server.documents();
    const sent = await rig.reaches(id, 'sent');
    expect(sent).toMatchObject({ deletedTooLate: true, serverDocId, receivedAt, fieldValues });
  });

  test.each([
    ['an error', { status: 500 }],
    ["a portal's empty object", { status: 200, body: {} }],
  ])('whose cancel call gets %s is tried again a minute later', async (_, reply) => {
    const rig = await newRig();
    const id = await withDelayedCreate(rig);
    rig.proxy.inject(CANCEL, reply, { times: 1 });
    await rig.app.outbox.delete(id);
    await rig.until(() => expect(rig.proxy.count(CANCEL)).toBe(1));
    expect(rig.item(id).state).toBe('deleted');
    rig.clock.advance(MINUTE);
    await settled(rig, id);
    expect(await serverPageFiles(rig)).toEqual([]);
  });
});

describe('a draft that was reopened in doubt', () => {
  async function reopened(rig) {
    const id = await unanswered(rig);
    rig.device.setConnection('offline');
    await rig.app.outbox.edit(id);
    return id;
  }

  test('learns by itself that it arrived, but not while its form is open', async () => {
    const rig = await newRig();
    const id = await reopened(rig);
    const close = rig.app.outbox.keepDraftOpen(id);
    rig.device.setConnection('wifi');
    await rig.pauses(null);
    await rig.app.outbox.checkWithServer();
    expect(rig.item(id).state).toBe('draft');
    close();
    expect((await rig.reaches(id, 'sent')).lateEdits).toBeUndefined();
  });

  test('keeps a page that was added, and shows the pages that the office has', async () => {
    const rig = await newRig();
    const id = await reopened(rig);
    await rig.app.pages.add({ id, kind: 'job_photo' }, [await rig.picture()]);
    rig.device.setConnection('wifi');
    const { pages, lateEdits } = await rig.reaches(id, 'sent');
    expect([pages.length, lateEdits.pages.length]).toEqual([2, 3]);
    await rig.app.outbox.dismissDifference(id);
    expect(await rig.files()).toHaveLength(4);
  });
});

test('Edit waits only briefly for a server that hangs', async () => {
  const rig = await newRig();
  const id = await unanswered(rig);
  rig.proxy.inject(STATUS, 'stall');
  const editing = rig.app.outbox.edit(id);
  await rig.until(() => expect(rig.proxy.count(STATUS)).toBe(1));
  rig.clock.advance(3000);
  expect(await editing).toBe('done');
});

test('after Dismiss the item has the values of the office', async () => {
  const rig = await newRig();
  const id = await editedTooLate(rig);
  await rig.app.outbox.dismissDifference(id);
  expect(rig.item(id).fieldValues).toEqual({ jobNumber: '1042' });
});

test('the last sync is by the server’s clock, for each account, and counts what Edit finds', async () => {
  const rig = await newRig();
  const last = () =>
    lastSent(rig.app.captures.state.getState().all, rig.app.session.state.getState().account);
  rig.clock.jump(-DAY);
  await rig.app.outbox.edit(await unanswered(rig));
  const [{ receivedAt }] = await rig.server.documents();
  expect(last().receivedAt).toBe(receivedAt);

  await rig.server.addUser('driver2');
  await rig.signIn('driver2');
  expect(last()).toBeUndefined();
});

describe('a document whose kind was turned off', () => {
  async function refused(rig) {
    const id = await rig.saveOffline();
    rig.server.setKinds('driver1', ['cc_receipt']);
    rig.device.setConnection('wifi');
    await rig.reaches(id, 'failed');
    await rig.app.session.refresh();
    rig.server.setKinds('driver1', ['job_photo']);
    return id;
  }

  test.each([
    ['with Send all', (app) => app.outbox.sendAll()],
    ['by itself once the phone hears that it is on again', (app) => app.session.refresh()],
  ])('goes %s', async (_, act) => {
    const rig = await newRig();
    const id = await refused(rig);
    await act(rig.app);
    await rig.reaches(id, 'sent');
  });
});

test('a page cut short by a power loss is reported at launch, with no signal, and never sent', async () => {
  const rig = await newRig();
  const [saved, draft] = [await rig.saveOffline(2), await rig.draft()];
  const cut = [rig.item(saved).pages[1], rig.item(draft).pages[0]];
  await rig.relaunch(async ({ pagesFolder, setConnection }) => {
    setConnection('offline');
    for (const page of cut) await truncate(join(pagesFolder, page.fileName), 100);
  });
  expect(sendProblemText((await rig.reaches(saved, 'failed')).lastError)).toMatch(
    /^Page 2 is missing or damaged/,
  );
  await rig.until(() => expect(rig.item(draft).pages[0].damaged).toBe(true));
  await rig.app.drafts.save(draft, { jobNumber: '7' });
  expect(rig.item(draft).state).toBe('failed');

  rig.device.setConnection('wifi');
  await rig.app.outbox.retry(saved);
  expect(sendProblemText((await rig.reaches(saved, 'failed')).lastError)).toMatch(
    /^Page 2 is missing or damaged/,
  );
  expect(await serverPageFiles(rig)).toEqual([]);
  expect(await rig.app.outbox.sendAll()).toBe(2);
});
