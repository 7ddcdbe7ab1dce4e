import { newRig } from '../../../test/faults/rig';
import { fieldErrorText } from '../format/fieldError';
import { summarize } from '../format/summary';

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

test('a draft is listed under the name of its job', async () => {
  const rig = await newRig();
  await rig.server.setList('jobs', 'Job Number,Job Name\n2401,North Yard');
  await rig.signIn();
  const id = await rig.draft();
  await rig.app.drafts.settleField(id, rig.field('job_photo', 'jobNumber'), '2401');
  expect(summarize(rig.item(id)).title).toBe('North Yard (Job 2401)');
});

/** Types key by key, as the form does. `after` is the text beyond the caret. */
async function type(rig, id, field, text, after = '') {
  for (let end = 1; end <= text.length; end++) {
    await rig.app.drafts.typeField(id, field, text.slice(0, end) + after, end);
  }
}

test('a draft comes back as typed, although no field was left', async () => {
  const rig = await newRig();
  const id = await rig.draft();
  const typed = { jobNumber: '2027-0105-0042', note: 'Pump 440012345678 replaced, 9400111899223' };
  await type(rig, id, rig.field('job_photo', 'jobNumber'), typed.jobNumber);
  await type(rig, id, rig.field('job_photo', 'note'), typed.note);
  await rig.relaunch();
  expect(rig.item(id).fieldValues).toEqual(typed);
});

test('a card number never reaches storage as it is typed, and its gap cannot be sent', async () => {
  const rig = await newRig();
  const id = await rig.draft();
  const note = rig.field('job_photo', 'note');
  const writes = jest.spyOn(rig.device.platform.records, 'setMany');
  await type(rig, id, note, 'or 4111/1111/1111/1111 ');
  await type(rig, id, note, `job 77 ${CARD}`, ' paid');
  await rig.app.drafts.settleField(id, note, `job 77 ${CARD} paid`);
  expect(JSON.stringify(writes.mock.calls)).not.toMatch(/4111.1111.1111/);
  expect(rig.item(id).fieldValues.note).toBe('job 77 4111 1111[number not kept] paid');
  const result = await rig.app.drafts.save(id, { jobNumber: '7' });
  expect(result).toEqual({ outcome: 'invalid', errors: { note: { code: 'numberNotKept' } } });
  expect(fieldErrorText(result.errors.note)).toBe('Type the digits that were not kept');
});

test.each([
  ['4500012345678', '45000123456[number not kept]'],
  ['PO ٤٥٠٠٠١٢٣٤٥٦٧٨', 'PO ٤٥٠٠٠١٢٣٤٥٦[number not kept]'],
  ['rooms 4102 4103 4104 4105 done', 'rooms 4102 4103[number not kept] done'],
])('a kill while %j is typed costs only its last digits', async (text, kept) => {
  const rig = await newRig();
  const id = await rig.draft();
  await type(rig, id, rig.field('job_photo', 'note'), text);
  await rig.relaunch();
  expect(rig.item(id).fieldValues.note).toBe(kept);
});

test('a note is asked about once, and never masked unasked', async () => {
  const rig = await newRig();
  const id = await rig.draft();
  const field = rig.field('job_photo', 'note');
  const { drafts } = rig.app;
  const note = 'rooms 4102 4103 4104 4105';
  expect(await drafts.save(id, { note })).toEqual({ outcome: 'cardInField', field });
  await drafts.settleField(id, field, note, { notACard: true });
  await drafts.typeField(id, field, `${note} `);
  await drafts.save(id, { jobNumber: '7', note: `${note} done` });
  expect((await rig.reaches(id, 'sent')).fieldValues.note).toBe(`${note} done`);
});

test('pasted into last 4, a card number leaves its last four', async () => {
  const rig = await newRig();
  const id = await rig.draft('cc_receipt');
  const last4 = rig.field('cc_receipt', 'last4');
  await rig.app.drafts.settleField(id, last4, '5555 5555 5555 4444');
  expect(rig.item(id).fieldValues).toEqual({ last4: '4444' });
});

test('a job number that looks like a card is stored only once the user says that it is none', async () => {
  const rig = await newRig();
  const id = await rig.draft();
  const field = rig.field('job_photo', 'jobNumber');
  const { drafts } = rig.app;
  await drafts.settleField(id, field, CARD);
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
