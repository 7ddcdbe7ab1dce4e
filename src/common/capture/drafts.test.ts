import { newRig } from '../../../test/faults/rig';

const CARD = '4111 1111 1111 1111';

test('a draft saves itself as the user types, and stays a draft while it is invalid', async () => {
  const rig = await newRig();
  const id = await rig.draft('cc_receipt');
  await rig.app.drafts.typeField(id, rig.field('cc_receipt', 'total'), '5');
  await rig.relaunch();
  const { outcome, errors } = await rig.app.drafts.save(id, { tax: '10' });
  expect([outcome, Object.keys(errors)]).toEqual([
    'invalid',
    ['date', 'merchant', 'tax', 'jobNumber'],
  ]);
  expect(rig.item(id)).toMatchObject({ state: 'draft', fieldValues: { total: '5', tax: '10' } });
});

test('a card number typed into a note never reaches storage, and is masked', async () => {
  const rig = await newRig();
  const id = await rig.draft();
  const note = rig.field('job_photo', 'note');
  const writes = jest.spyOn(rig.device.platform.records, 'setMany');
  const text = `paid by ${CARD}`;
  for (let end = 1; end <= text.length; end++) {
    await rig.app.drafts.typeField(id, note, text.slice(0, end));
  }
  expect(await rig.app.drafts.settleField(id, note, text)).toBe('paid by ****1111');
  await rig.app.drafts.save(id, { jobNumber: '7', note: text });
  await rig.reaches(id, 'sent');
  expect(JSON.stringify(writes.mock.calls)).not.toContain('4111 1111 1111');
  expect(await rig.server.documents()).toMatchObject([
    { fieldValues: { note: 'paid by ****1111' } },
  ]);
});

test('pasted into last 4, a card number leaves its last four', async () => {
  const rig = await newRig();
  const id = await rig.draft('cc_receipt');
  const last4 = rig.field('cc_receipt', 'last4');
  expect(await rig.app.drafts.settleField(id, last4, '5555 5555 5555 4444')).toBe('4444');
  expect(rig.item(id).fieldValues).toEqual({ last4: '4444' });
});

test('a job number that looks like a card is stored only once the user says that it is none', async () => {
  const rig = await newRig();
  const id = await rig.draft();
  const field = rig.field('job_photo', 'jobNumber');
  const { drafts } = rig.app;
  expect(await drafts.settleField(id, field, CARD)).toBeNull();
  expect(await drafts.save(id, { jobNumber: CARD })).toEqual({ outcome: 'cardInField', field });
  expect(await rig.storedText()).not.toContain(CARD);

  await drafts.settleField(id, field, CARD, { notACard: true });
  expect(await drafts.save(id, { jobNumber: CARD })).toEqual({ outcome: 'saved' });
  await rig.reaches(id, 'sent');
  expect(await rig.server.documents()).toMatchObject([{ fieldValues: { jobNumber: CARD } }]);
});

test('a long number that is no card is kept as typed', async () => {
  const rig = await newRig();
  const id = await rig.draft();
  await rig.app.drafts.save(id, { jobNumber: '202701050000123' });
  expect(rig.item(id).fieldValues).toEqual({ jobNumber: '202701050000123' });
});
