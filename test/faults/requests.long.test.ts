import { readChargeEntries } from '../../server/office/history/readEntries';
import { findChargeDifferences } from '../../src/common/model/chargeReceipt';
import { asAtOffice, ownCaptures } from '../../src/common/queries/captures';
import { listOpenRequests } from '../../src/common/requests/openRequests';
import { STATUS } from './doubt';
import { clerkAt } from './office';
import { CREATE, DAY, MINUTE, newRig, PAGE } from './rig';

const DECLINE = /^PUT .*\/decline$/;
const paper = (merchant, total) => [merchant, `SUBTOTAL ${total}`, `TOTAL ${total}`];

let rig, clerk;
beforeEach(async () => {
  rig = await newRig();
  clerk = clerkAt(rig.server);
});

function listShown() {
  const { captures, session, requests } = rig.app;
  const own = ownCaptures(captures.state.getState().all, session.state.getState().account);
  return listOpenRequests(requests.state.getState(), own).map(({ request }) => request);
}

async function refresh() {
  await rig.app.requests.refresh();
  await rig.app.outbox.checkWithServer([]);
  return listShown();
}

/** Adds a photo that reads as these lines. */
async function photograph(draft, texts) {
  const lines = texts.map((text, row) => ({ text, box: [0, row * 40, 400, 30] }));
  rig.device.platform.ocr.read = async () => ({ lines, width: 800, height: 1000 });
  await rig.app.pages.add(draft, [await rig.picture()]);
  await rig.app.recognition.run(draft.id);
  return rig.item(draft.id);
}

async function send(id, typed = {}) {
  expect(await rig.app.drafts.save(id, typed)).toEqual({ outcome: 'saved' });
  return rig.reaches(id, 'sent');
}

/** Its merchant and total are unconfirmed. */
async function sendReceipt(...earlierPages) {
  const draft = { id: crypto.randomUUID(), kind: 'cc_receipt' };
  for (const texts of earlierPages) await photograph(draft, texts);
  await photograph(draft, paper('CORNER DELI', '88.49'));
  return send(draft.id, { date: rig.today(), jobNumber: '7' });
}

const sendPhotos = async (count) => rig.reaches(await rig.save(count), 'sent');

async function daysLater(days) {
  await rig.quit();
  rig.clock.advance(days * DAY);
  await rig.launch();
  await rig.app.outbox.checkWithServer();
}

async function fix(serverDocId, typed) {
  return send((await rig.app.outbox.startCorrection(serverDocId)).id, typed);
}

const findLast = async () => (await rig.server.documents()).at(-1);

describe('a retake', () => {
  test.each([0, 31])('of page 2 leaves the others, %i days on', async (days) => {
    const { serverDocId } = await sendPhotos(3);
    const [first, , third] = (await findLast()).pages;
    await daysLater(days);
    await clerk.askForRetake(serverDocId, 'Dark', 2);
    const [request] = await refresh();
    const { startAnswer } = rig.app.requests;
    const [draft, secondTap] = await Promise.all([startAnswer(request), startAnswer(request)]);
    expect(secondTap.id).toBe(draft.id);
    expect(await rig.app.drafts.save(draft.id, { note: 'x' })).toEqual({ outcome: 'noPages' });
    await photograph(draft, []);
    const sent = await send(draft.id);
    expect(listShown()).toEqual([]);
    expect((await findLast()).pages).toEqual([first, ...(await rig.pageBytes(sent.id)), third]);
    expect(await refresh()).toEqual([]);

    await fix(sent.serverDocId, { jobNumber: '8' });
    expect(await findLast()).toMatchObject({ pageCount: 3, fieldValues: { jobNumber: '8' } });
  });

  test('without the original takes the new reading, and confirms nothing by itself', async () => {
    const { serverDocId, fieldValues } = await sendReceipt();
    await daysLater(31);
    await clerk.askForRetake(serverDocId, 'Blurred');
    const draft = await rig.app.requests.startAnswer((await refresh())[0]);
    await photograph(draft, paper('', '83.49'));
    await send(draft.id);
    expect(await findLast()).toMatchObject({
      corrects: serverDocId,
      fieldValues: { ...fieldValues, total: '83.49' },
      suggestedKeys: ['merchant', 'total'],
    });
  });

  test('asks before a new reading replaces what a clerk has checked', async () => {
    const { serverDocId } = await sendReceipt();
    await clerk.check(serverDocId);
    await clerk.askForRetake(serverDocId, 'Blurred');
    const draft = await rig.app.requests.startAnswer((await refresh())[0]);
    expect((await photograph(draft, paper('CORNER DELI', '83.49'))).fieldValues.total).toBe(
      '88.49',
    );
    expect(await rig.app.drafts.save(draft.id, {})).toEqual({ outcome: 'readsDifferently' });
  });

  test('of one page asks before it changes a value that was read from all of them', async () => {
    const { serverDocId, fieldValues } = await sendReceipt(['CORNER DELI']);
    await clerk.askForRetake(serverDocId, 'Blurred', 1);
    const draft = await rig.app.requests.startAnswer((await refresh())[0]);
    const firstPage = paper('CORNER DELI', '12.00');
    expect((await photograph(draft, firstPage)).fieldValues).toEqual(fieldValues);
    expect(await rig.app.drafts.save(draft.id, {})).toEqual({ outcome: 'readsDifferently' });

    await rig.app.drafts.takeNewReading(draft.id);
    await photograph(draft, []);
    expect(await send(draft.id)).toMatchObject({
      fieldValues: { ...fieldValues, total: '12.00' },
      suggestedKeys: ['merchant', 'total'],
    });
  });

  test('does not put a photo that was taken of another page in the place of its own', async () => {
    const { serverDocId } = await sendPhotos(3);
    const [first, , third] = (await findLast()).pages;
    await clerk.askForRetake(serverDocId, 'Dark', 2);
    await photograph(await rig.app.requests.startAnswer((await refresh())[0]), []);
    await clerk.askForRetake(serverDocId, 'I meant this one', 3);
    const { id } = await rig.app.requests.startAnswer((await refresh())[0]);
    await send(id);
    expect((await findLast()).pages).toEqual([first, ...(await rig.pageBytes(id)), third]);
    expect(await refresh()).toMatchObject([{ page: { number: 3 } }]);
  });

  test('that took over a fix, and was declined, lets the fix go without a photo', async () => {
    const { serverDocId } = await sendPhotos(2);
    const { pages } = await findLast();
    const { id } = await rig.app.outbox.startCorrection(serverDocId);
    await rig.app.drafts.settleField(id, rig.field('job_photo', 'jobNumber'), '8');
    await clerk.askForRetake(serverDocId, 'Dark', 2);
    const [request] = await refresh();
    await rig.app.requests.startAnswer(request);
    await rig.app.requests.decline(request.id, { reason: 'lost' });
    await fix(serverDocId, {});
    expect(await findLast()).toMatchObject({ pages, fieldValues: { jobNumber: '8' } });
  });

  test('outlasts a fix of its values, and leaves the phone with a void', async () => {
    const { serverDocId } = await sendPhotos(1);
    await clerk.askForRetake(serverDocId, 'Dark');
    await fix(serverDocId, { jobNumber: '8' });
    expect(await refresh()).toMatchObject([{ document: { fieldValues: { jobNumber: '8' } } }]);
    await clerk.void(serverDocId);
    expect(await refresh()).toEqual([]);
  });

  test('goes again after its original, when a restore has lost both and a fix between them', async () => {
    const restore = await rig.server.backUp();
    const original = await sendPhotos(2);
    await clerk.askForRetake(await clerk.fix(original.serverDocId, { note: 'Gate' }), 'Dark', 1);
    const draft = await rig.app.requests.startAnswer((await refresh())[0]);
    await photograph(draft, []);
    await send(draft.id);
    const { pages } = await findLast();

    await restore();
    const lift = rig.proxy.inject(CREATE, { status: 500 });
    await rig.app.outbox.checkWithServer();
    expect(await rig.reaches(draft.id, 'failed')).toMatchObject({
      lastError: { code: 'originalUnsent' },
      needsUser: false,
    });
    lift();
    await rig.app.outbox.sendAll();
    await rig.reaches(draft.id, 'sent');
    expect(await rig.server.documents()).toMatchObject([
      { fieldValues: original.fieldValues },
      { corrects: original.serverDocId, fieldValues: { note: 'Gate' }, pages },
    ]);
    expect((await rig.server.documents())[0].fieldValues.note).toBeUndefined();
  });
});

describe('a fix from History', () => {
  test("on day 8 starts from a clerk's fix, and uploads nothing", async () => {
    const { id, serverDocId } = await sendReceipt();
    await daysLater(8);
    await refresh();
    const fixed = await clerk.fix(serverDocId, { total: '83.49' });
    await refresh();
    expect([rig.item(id), asAtOffice(rig.item(id))]).toMatchObject([
      { fieldValues: { total: '88.49' }, present: { fixedByOffice: true } },
      { fieldValues: { total: '83.49' } },
    ]);

    const uploads = rig.proxy.count(PAGE);
    await fix(serverDocId, { jobNumber: '8' });
    const [original, , last] = await rig.server.documents();
    expect(last).toMatchObject({ corrects: fixed, pages: original.pages, suggestedKeys: [] });
    expect(last.fieldValues).toMatchObject({ total: '83.49', jobNumber: '8' });
    expect([rig.proxy.count(PAGE), (await clerk.read(fixed)).crossed]).toEqual([uploads, []]);
  });

  test('takes no total from a page that it adds to those of the office', async () => {
    const { serverDocId, fieldValues } = await sendReceipt();
    await daysLater(8);
    const draft = await rig.app.outbox.startCorrection(serverDocId);
    const read = await photograph(draft, paper('', '5.00'));
    expect([read.fieldValues, read.earlierReading.differences]).toEqual([
      fieldValues,
      { total: '5.00' },
    ]);
  });

  test("that was begun before a clerk's fix is listed as crossed", async () => {
    const { serverDocId } = await sendPhotos(1);
    const draft = await rig.app.outbox.startCorrection(serverDocId);
    await clerk.fix(serverDocId, { note: 'Gate' });
    await refresh();
    await send(draft.id, { jobNumber: '8' });
    expect((await clerk.read(serverDocId)).crossed).toHaveLength(1);
  });

  test('needs paper after all once the office has removed its pages', async () => {
    const { serverDocId } = await sendPhotos(1);
    await daysLater(8);
    const { id } = await rig.app.outbox.startCorrection(serverDocId);
    await rig.server.delivered();
    await rig.server.advanceClock(3 * DAY);
    await rig.server.configure((yaml) => yaml.set('keepPagesDays', 1));
    await rig.until(async () => expect(rig.server.logged.join()).toContain('Removed the pages'));
    await rig.signIn();

    await rig.app.drafts.save(id, { jobNumber: '8' });
    const { lastError } = await rig.reaches(id, 'failed');
    expect(lastError.faults).toMatchObject([{ error: { code: 'pagesGone' } }]);
    await rig.app.outbox.edit(id);
    expect(await rig.app.drafts.save(id, {})).toEqual({ outcome: 'noPages' });

    await rig.app.outbox.delete(id);
    await rig.server.core.catalog.catchUp();
    await rig.app.outbox.checkWithServer();
    expect((await rig.app.outbox.startCorrection(serverDocId)).keptPages).toBeUndefined();
  });

  test('a poll asks only about the documents that the office has touched', async () => {
    const [touched, other] = [await sendPhotos(1), await sendPhotos(1)];
    await refresh();
    const asked = rig.proxy.count(STATUS);
    await refresh();
    expect(rig.proxy.count(STATUS)).toBe(asked);
    const readStatus = jest.spyOn(rig.server.core.documents, 'readStatus');
    await clerk.void(touched.serverDocId);
    await refresh();
    expect(readStatus.mock.calls.map(([, ids]) => ids)).toEqual([[touched.clientRequestId]]);
    expect([touched, other].map(({ id }) => rig.item(id).present?.voided)).toEqual([
      true,
      undefined,
    ]);
  });
});

describe('a charge with no receipt', () => {
  async function chaseShell(more = {}) {
    await clerk.chase({
      merchant: 'Shell',
      date: rig.today(),
      cents: 6216,
      last4: '4242',
      ...more,
    });
    return (await refresh())[0];
  }

  test('is photographed with no signal, and says what only the bank has given', async () => {
    await chaseShell();
    await rig.relaunch((device) => device.setConnection('offline'));
    await rig.until(() => expect(listShown()).toHaveLength(1));
    const draft = await rig.app.requests.startAnswer(listShown()[0]);
    const read = await photograph(draft, paper('', '52.16'));
    expect(read.fieldValues).toMatchObject({ merchant: 'Shell', total: '52.16', last4: '4242' });
    expect(findChargeDifferences(read)).toEqual({ total: '62.16' });
    await rig.app.drafts.save(draft.id, { total: '62.16', jobNumber: '7' });
    expect(listShown()).toEqual([]);

    await rig.relaunch();
    const { serverDocId } = await rig.reaches(draft.id, 'sent');
    expect(await clerk.findRequest('Shell')).toMatchObject({ answeredBy: serverDocId });
    const { copiedKeys } = rig.server.core.requests.findAnsweredCharge([serverDocId]);
    expect(copiedKeys.toSorted()).toEqual(['date', 'last4', 'merchant']);
  });

  test('keeps its values through a deleted page, and comes back with a discarded draft', async () => {
    const request = await chaseShell({ cents: -500 });
    const draft = await rig.app.requests.startAnswer(request);
    const { pages } = await photograph(draft, paper('CORNER DELI', '52.16'));
    await rig.app.pages.remove(draft.id, pages[0].id);
    expect(rig.item(draft.id)).toMatchObject({ fieldValues: draft.fieldValues, refund: true });
    await rig.app.outbox.dropUnchangedCorrections();
    expect([rig.item(draft.id), listShown()]).toEqual([undefined, [request]]);
  });

  test('still takes its receipt after it was withdrawn', async () => {
    const draft = await rig.app.requests.startAnswer(await chaseShell());
    await clerk.withdraw('Shell');
    expect(await refresh()).toEqual([]);
    await photograph(draft, paper('SHELL', '62.16'));
    const { serverDocId } = await send(draft.id, { jobNumber: '7' });
    expect(await clerk.findRequest('Shell')).toMatchObject({ answeredBy: serverDocId });
  });

  test('is declined once, through a kill, a lost reply, a second tap and a restore', async () => {
    const { id } = await chaseShell();
    const restore = await rig.server.backUp();
    const listEntries = () =>
      readChargeEntries(rig.server.core.context.db, 'Shell').map(({ type, job }) => [type, job]);
    const once = [
      ['askReceipt', undefined],
      ['declineRequest', '7'],
    ];
    rig.device.setConnection('offline');
    await rig.app.requests.decline(id, { reason: 'lost', job: '7' });
    await rig.app.requests.decline(id, { reason: 'notMine' });
    expect(listShown()).toEqual([]);

    const lift = rig.proxy.inject(DECLINE, 'dropReply');
    await rig.relaunch();
    await rig.until(() => expect(listEntries()).toEqual(once));
    lift();
    rig.clock.advance(MINUTE / 2);
    await rig.until(() => expect(rig.app.requests.state.getState().requests).toEqual([]));
    expect(listEntries()).toEqual(once);

    await restore();
    expect([await refresh(), listEntries()]).toEqual([[], once]);
  });

  test("is not the next user's, and its decline goes under its owner's name", async () => {
    await clerk.chase({ merchant: 'Arco', date: rig.today(), cents: 100 });
    const { id } = await chaseShell();
    await rig.server.addUser('driver2');
    const lift = rig.proxy.inject(DECLINE, { status: 500 });
    await rig.app.requests.decline(id, { reason: 'personal' });
    await rig.app.session.switchUser();
    await rig.signIn('driver2');
    expect([listShown(), await refresh()]).toEqual([[], []]);

    lift();
    await rig.app.session.switchUser();
    await rig.signIn();
    expect(await refresh()).toMatchObject([{ charge: { merchant: 'Shell' } }]);
    expect(await clerk.findRequest('Arco')).toMatchObject({ state: 'declined' });
  });
});

test("a later server's request of a new type is skipped, and the others are kept", async () => {
  await clerk.chase({ merchant: 'Shell', date: rig.today(), cents: 6216 });
  const [known] = await refresh();
  const body = { requests: [{ ...known, type: 'timesheet' }, known], cursor: 'start' };
  rig.proxy.inject(/^GET .*\/updates/, { status: 200, body });
  expect((await rig.app.session.api().updates()).requests).toEqual([known]);
});
