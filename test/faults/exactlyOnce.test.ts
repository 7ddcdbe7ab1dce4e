import { SERVER_ERROR } from '../node/faultProxy';
import { editedTooLate, unanswered } from './doubt';
import { CREATE, DAY, MINUTE, newRig, PAGE, SECOND } from './rig';

test('three pages arrive as one document, in the order in which the user left them', async () => {
  const rig = await newRig();
  const id = await rig.draft('ap_invoice', 3);
  const [first, second, third] = await rig.pageBytes(id);
  await rig.app.pages.move(id, rig.item(id).pages[2].id, 0);
  expect(rig.proxy.count(PAGE)).toBe(0);

  const typed = { vendor: 'Depot', invoiceNumber: '007', date: rig.today(), amount: '42,5' };
  await rig.app.drafts.save(id, typed);
  const sent = await rig.reaches(id, 'sent');

  const [document, ...others] = await rig.server.delivered();
  expect(others).toEqual([]);
  expect(document.pages).toEqual([third, first, second]);
  expect(document.index).toMatchObject({
    serverDocId: sent.serverDocId,
    fieldValues: { ...typed, amount: '42.50' },
  });
});

test('a lost reply ends as sent, with the id of the first document and no page sent twice', async () => {
  const rig = await newRig();
  const id = await unanswered(rig);
  rig.clock.advance(MINUTE);
  const { serverDocId } = await rig.reaches(id, 'sent');
  expect(await rig.server.documents()).toMatchObject([{ serverDocId }]);
  expect(rig.proxy.count(PAGE)).toBe(2);
});

test('a reply later than 30 s is given up, and the repeat makes no second document', async () => {
  const rig = await newRig();
  rig.proxy.inject(CREATE, 'holdReply', { times: 1 });
  const id = await rig.save();
  await rig.until(async () => expect(await rig.server.documents()).toHaveLength(1));
  rig.clock.advance(30 * SECOND);
  await rig.reaches(id, 'sent');
  expect(rig.proxy.count(CREATE)).toBe(2);
  expect(await rig.server.documents()).toHaveLength(1);
});

test('Save twice, then Retry, Send all and the timer at once, make one document', async () => {
  const rig = await newRig();
  rig.proxy.inject(CREATE, SERVER_ERROR, { times: 1 });
  const id = await rig.draft();
  const save = () => rig.app.drafts.save(id, { jobNumber: '7' });
  expect(await Promise.all([save(), save()])).toEqual([{ outcome: 'saved' }, { outcome: 'saved' }]);
  await rig.reaches(id, 'failed');

  const { outbox } = rig.app;
  await Promise.all([outbox.retry(id), outbox.sendAll(), rig.clock.advance(MINUTE)]);
  await rig.reaches(id, 'sent');
  expect(rig.proxy.count(CREATE)).toBe(2);
  expect(await rig.server.documents()).toHaveLength(1);
});

test('no action changes a sent item', async () => {
  const rig = await newRig();
  const id = await rig.save(2);
  const sent = await rig.reaches(id, 'sent');
  const { outbox, drafts, pages } = rig.app;
  const draft = { id, kind: sent.kind };

  expect([await outbox.edit(id), await outbox.delete(id)]).toEqual(['alreadySent', 'alreadySent']);
  await outbox.retry(id);
  await outbox.sendAll();
  await outbox.draftCorrection(id);
  await drafts.typeField(id, rig.field('job_photo', 'note'), 'late');
  await drafts.save(id, { jobNumber: '9' });
  await pages.add(draft, [await rig.picture()]);
  await pages.rotate(draft, sent.pages[0].id);
  await pages.remove(id, sent.pages[0].id);
  await pages.move(id, sent.pages[0].id, 1);
  await rig.app.signOut();
  expect(rig.item(id)).toEqual(sent);
  expect(await rig.files()).toHaveLength(4);
});

test('Edit finds out that an unanswered item arrived', async () => {
  const rig = await newRig();
  const id = await unanswered(rig);
  expect(await rig.app.outbox.edit(id)).toBe('alreadySent');
  expect([rig.item(id).state, rig.item(id).lateEdits]).toEqual(['sent', undefined]);
});

test('Delete cancels an upload', async () => {
  const rig = await newRig();
  rig.proxy.inject(PAGE, 'stall');
  const id = await rig.save();
  await rig.until(() => expect(rig.proxy.count(PAGE)).toBe(1));
  expect(await rig.app.outbox.delete(id)).toBe('done');
  await rig.until(() => expect(rig.item(id)).toBeUndefined());
  expect(await rig.server.documents()).toEqual([]);
});

test('an edit that came too late is flagged, kept, and can be sent as a correction', async () => {
  const rig = await newRig();
  const id = await editedTooLate(rig);
  const { serverDocId } = rig.item(id);

  rig.clock.jump(40 * DAY);
  await rig.relaunch();
  const pages = await rig.pageBytes(id);
  const correction = await rig.app.outbox.draftCorrection(id);
  await rig.app.drafts.save(correction, {});
  await rig.reaches(correction, 'sent');
  expect(await rig.server.documents()).toMatchObject([
    { serverDocId, fieldValues: { jobNumber: '1042' } },
    { corrects: serverDocId, fieldValues: { jobNumber: '2000' }, pages },
  ]);
});

test('after a partial failure, only the page without a ref goes again', async () => {
  const rig = await newRig();
  rig.proxy.inject(PAGE, SERVER_ERROR, { skip: 2, times: 1 });
  const id = await rig.save(3);
  const failed = await rig.reaches(id, 'failed');
  expect(failed.pages.filter((page) => page.uploadedRef)).toHaveLength(2);
  expect(await rig.server.documents()).toEqual([]);
  await rig.app.outbox.retry(id);
  await rig.reaches(id, 'sent');
  expect(rig.proxy.count(PAGE)).toBe(4);
});

test('pages that expired on the server while the item waited go again by themselves', async () => {
  const rig = await newRig();
  rig.proxy.inject(CREATE, SERVER_ERROR, { times: 1 });
  const id = await rig.save(2);
  await rig.reaches(id, 'failed');
  await rig.server.advanceClock(100 * DAY);
  await rig.signIn();
  await rig.app.outbox.retry(id);
  expect((await rig.reaches(id, 'sent')).attemptCount).toBe(1);
  expect(await rig.server.documents()).toMatchObject([{ pages: await rig.pageBytes(id) }]);
});
