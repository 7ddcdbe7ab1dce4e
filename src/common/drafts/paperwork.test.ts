import { editedTooLate, unanswered } from '../../../test/faults/doubt';
import { startRetake } from '../../../test/faults/office';
import { CREATE, DAY, newRig } from '../../../test/faults/rig';
import { rebuild } from '../../../test/server/rebuild';

const SALE = ['Deck screws 39.35', 'SUBTOTAL 39.35', 'TAX 3.15', 'TOTAL 42.50'];
const HILLTOP = ['HILLT0P HDWE', '120 Main Street', '(614) 555-0141', ...SALE];
const RETURNED = ['HILLTOP HARDWARE', 'REFUND', 'SUBTOTAL -39.35', 'TAX -3.15', 'TOTAL -42.50'];

async function readDraft(rig, texts) {
  rig.device.platform.ocr.read = async () => ({
    lines: texts.map((text, row) => ({ text, box: [0, row * 40, 400, 30] })),
    width: 800,
    height: 1000,
  });
  const id = await rig.draft('cc_receipt');
  await rig.app.recognition.run(id);
  return id;
}

async function send(rig, id, typed = {}) {
  const all = { date: rig.today(), jobNumber: '7', ...typed };
  expect(await rig.app.drafts.save(id, all)).toEqual({ outcome: 'saved' });
  return rig.reaches(id, 'sent');
}

async function daysLater(rig, days, id) {
  await rig.quit();
  rig.clock.advance(days * DAY);
  await rig.launch();
  await rig.until(() => expect(rig.item(id)?.pages ?? []).toEqual([]));
}

test('a corrected merchant is suggested to that user alone, after History has forgotten it', async () => {
  const rig = await newRig();
  const first = await readDraft(rig, HILLTOP);
  await send(rig, first, { merchant: 'Hilltop Hardware' });
  await daysLater(rig, 31, first);
  expect(rig.item(first)).toBeUndefined();

  const again = rig.item(await readDraft(rig, ['WELCOME FRIEND', ...HILLTOP.slice(1)]));
  expect(again.fieldValues.merchant).toBe('Hilltop Hardware');
  expect(again.suggestedKeys).toContain('merchant');
  const other = await readDraft(rig, ['CORNER DELI', '(614) 555-0199', ...SALE]);
  expect(rig.item(other).fieldValues.merchant).toMatch(/corner deli/i);

  await rig.server.addUser('driver2');
  await rig.app.signOut();
  await rig.signIn('driver2');
  expect(rig.item(await readDraft(rig, HILLTOP)).fieldValues.merchant).not.toBe('Hilltop Hardware');
});

test.each([
  ['restored', (rig) => rig.server.backUp()],
  ['rebuilt', (rig) => () => rebuild(rig.server)],
])('a corrected merchant follows its user to a new id on a %s server', async (_, prepare) => {
  const rig = await newRig();
  const forgetUser = await prepare(rig);
  const addAndSignIn = async () => {
    await rig.server.addUser('lee');
    await rig.signIn('lee');
  };
  await addAndSignIn();
  const first = await send(rig, await readDraft(rig, HILLTOP), { merchant: 'Hilltop Hardware' });
  await forgetUser();
  await addAndSignIn();
  await rig.app.earlierWork.accept();
  await rig.until(() => expect(rig.item(first.id).userId).not.toBe(first.userId));

  expect(rig.item(await readDraft(rig, HILLTOP)).fieldValues.merchant).toBe('Hilltop Hardware');
  expect((await rig.storedText()).match(/"learned\//g)).toHaveLength(1);
});

test('a page’s words reach the office with no card number, and leave the phone with the page', async () => {
  const rig = await newRig();
  const id = await readDraft(rig, [...HILLTOP, 'VISA ACCOUNT 4111 1111 1111 1111']);
  const [[topLeft, , bottomRight]] = rig.item(id).pages[0].cardCheck.boxes;
  expect([...topLeft, ...bottomRight]).toEqual(
    [0, 0.275, 0.51, 0.315].map((it) => expect.closeTo(it)),
  );
  await rig.app.drafts.acceptPage(id, rig.item(id).pages[0].id);
  expect(await rig.storedText()).not.toContain('4111');
  const created = jest.spyOn(rig.app.session.api(), 'createDocument');
  await send(rig, id);

  const { lines } = created.mock.calls[0][0].pageTexts[0];
  expect(lines).toContainEqual({ text: 'Deck screws 39.35', box: [0, 0.12, 0.5, 0.03] });
  expect(JSON.stringify(lines)).not.toContain('4111');
  await daysLater(rig, 8, id);
  await rig.until(async () => expect(await rig.storedText()).not.toContain('Deck screws'));
});

test('a refund is suggested, and the user’s own answer outlasts another reading', async () => {
  const rig = await newRig();
  const id = await readDraft(rig, RETURNED);
  expect(rig.item(id)).toMatchObject({
    refund: true,
    refundSuggested: true,
    fieldValues: { total: '42.50' },
  });
  await rig.app.drafts.setRefund(id, false);
  await rig.app.pages.retake(rig.item(id), rig.item(id).pages[0].id, rig.picture);
  await rig.app.recognition.run(id);
  expect(rig.item(id)).toMatchObject({ refund: false, fieldValues: { total: '42.50' } });
});

test('a correction starts once, from the latest version, with whatever the phone still has', async () => {
  const rig = await newRig();
  const id = await readDraft(rig, HILLTOP);
  await rig.app.drafts.setRefund(id, true);
  const { serverDocId, fieldValues } = await send(rig, id);
  const start = () => rig.app.outbox.startCorrection(serverDocId);

  const [draft, secondTap] = await Promise.all([start(), start()]);
  expect(secondTap.id).toBe(draft.id);
  expect(draft).toMatchObject({ fieldValues, refund: true, corrects: serverDocId, pages: [{}] });
  const corrected = await send(rig, draft.id, { total: '40' });
  expect(await rig.server.documents()).toMatchObject([
    { refund: true, fieldValues },
    { refund: true, corrects: serverDocId, fieldValues: { total: '40.00' } },
  ]);

  const retake = await startRetake(rig, serverDocId);
  expect(retake).toMatchObject({
    corrects: corrected.serverDocId,
    fieldValues: { total: '40.00' },
    pages: [],
  });
  await rig.app.outbox.delete(retake.id);
  expect(await rig.pageBytes(id)).toHaveLength(1);
});

test('the office is told of a refund that nobody confirmed', async () => {
  const rig = await newRig();
  await send(rig, await readDraft(rig, RETURNED));
  const confirmed = await readDraft(rig, RETURNED);
  await rig.app.drafts.setRefund(confirmed, true);
  await send(rig, confirmed);
  const marks = (await rig.server.documents()).map((it) => it.suggestedKeys.includes('refund'));
  expect(marks).toEqual([true, false]);
});

test('a refund that the user turned off stays off in a retake', async () => {
  const rig = await newRig();
  const id = await readDraft(rig, RETURNED);
  await rig.app.drafts.setRefund(id, false);
  const { serverDocId } = await send(rig, id);
  const retake = await startRetake(rig, serverDocId);
  await rig.app.pages.add(retake, [await rig.picture()]);
  await rig.app.recognition.run(retake.id);
  expect(rig.item(retake.id)).toMatchObject({ refund: false, fieldValues: { total: '42.50' } });
});

test('a draft that is being read at Switch user gets its suggestions when its owner is back', async () => {
  const rig = await newRig();
  const { ocr } = rig.device.platform;
  await readDraft(rig, HILLTOP);
  const { read } = ocr;
  ocr.read = () => rig.app.session.switchUser().then(read);
  const id = await rig.draft('cc_receipt');
  await rig.app.recognition.run(id);
  ocr.read = read;
  await rig.signIn();
  await rig.app.recognition.run(id);
  expect(rig.item(id).fieldValues.total).toBe('42.50');
});

test('late edits make one correction, whether it starts in History or in the Outbox', async () => {
  const rig = await newRig();
  const id = await editedTooLate(rig);
  const { serverDocId } = rig.item(id);
  const correction = await rig.app.outbox.startCorrection(serverDocId);
  await rig.app.outbox.draftCorrection(id);
  const all = Array.from(rig.app.captures.state.getState().all.values());
  expect(all.filter(({ corrects }) => corrects)).toEqual([correction]);
  expect(correction).toMatchObject({ fieldValues: { jobNumber: '2000' }, pages: [{}, {}] });
  expect(rig.item(id).lateEdits).toBeUndefined();
});

test('a retake keeps the pages that were added too late, with those that they were added to', async () => {
  const rig = await newRig();
  const id = await unanswered(rig);
  rig.device.setConnection('offline');
  await rig.app.outbox.edit(id);
  await rig.app.pages.add(rig.item(id), [await rig.picture()]);
  const pages = rig.item(id).pages.map(({ fileName }) => ({ fileName }));
  await rig.app.drafts.save(id, {});
  rig.device.setConnection('wifi');
  const { serverDocId } = await rig.reaches(id, 'sent');
  const retake = await startRetake(rig, serverDocId);
  expect(retake.pages).toMatchObject(pages);
});

test('a page that was added too late does not keep the whole photo that it was cut from', async () => {
  const rig = await newRig();
  const lift = rig.proxy.inject(CREATE, 'dropReply');
  const id = await readDraft(rig, HILLTOP);
  await rig.app.drafts.save(id, { date: rig.today(), jobNumber: '7' });
  await rig.reaches(id, 'failed');
  lift();
  rig.device.setConnection('offline');
  await rig.app.outbox.edit(id);
  await rig.app.pages.add(rig.item(id), [await rig.picture()]);
  await rig.app.pages.crop(rig.item(id), rig.item(id).pages[1].id, 'original');
  const { fileName, original } = rig.item(id).pages[1];

  rig.device.setConnection('wifi');
  expect((await rig.reaches(id, 'sent')).lateEdits.pages).toMatchObject([{}, { fileName }]);
  await rig.until(async () => expect(await rig.files()).not.toContain(original.fileName));
  expect(await rig.files()).toContain(fileName);
});

test('a card number in the name of a PDF is not stored', async () => {
  const rig = await newRig();
  await rig.relaunch(({ platform }) => {
    platform.pdfs = { inspect: async () => ({ pageCount: 1 }) };
  });
  const file = { ...(await rig.picture()), name: 'Visa 4111111111111111.pdf', bytes: 100 };
  expect(await rig.app.pages.importPdf({ id: 'pdf', kind: 'ap_invoice' }, file)).toBe('added');
  expect(rig.item('pdf').pages[0].pdf.name).toBe('Visa ****1111.pdf');
});

test('a shot that is taken while the camera screen opens is scanned once', async () => {
  const rig = await newRig();
  const draft = { id: 'ticket', kind: 'ap_receiver' };
  const [first, second] = [await rig.picture(), await rig.picture()];
  const { pages } = rig.app;
  const { pixels } = rig.device.platform;
  const { open } = pixels;
  let later;
  const opened = [];
  pixels.open = (picture) => {
    opened.push(picture.uri);
    later ??= Promise.all([pages.resume(draft), pages.add(draft, [second])]);
    return open(picture);
  };
  await pages.add(draft, [first]);
  await later;
  await rig.app.recognition.findText(draft.id);
  const isPhoto = (uri) => !uri.startsWith(rig.device.cacheFolder);
  expect(opened.filter(isPhoto)).toEqual([first.uri, second.uri]);
});
