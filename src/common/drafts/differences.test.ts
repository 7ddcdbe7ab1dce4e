import { newRig } from '../../../test/faults/rig';

const receipt = (head, total) => [...head, `Deck screws ${total}`, `TOTAL ${total}`];
const HILLTOP = ['HILLTOP HARDWARE', '120 Main Street', '(614) 555-0141'];
const DELI = ['CORNER DELI', '9 Mill Road', '(614) 555-0199'];

/** A receipt whose suggestions are confirmed, and the steps that a user takes with it. */
async function confirmedReceipt(texts = receipt(HILLTOP, '42.50')) {
  const rig = await newRig();
  const { drafts, pages, recognition } = rig.app;
  rig.device.setConnection('offline');
  async function read(id, lines) {
    rig.device.platform.ocr.read = async () => ({
      lines: lines.map((text, row) => ({ text, box: [0, row * 40, 400, 30] })),
      width: 800,
      height: 1000,
    });
    await recognition.run(id);
    return rig.item(id);
  }
  const id = await rig.draft('cc_receipt');
  await read(id, texts);
  await drafts.confirmSuggestions(id);
  const retake = () => pages.retake(rig.item(id), rig.item(id).pages[0].id, rig.picture);
  return {
    rig,
    id,
    drafts,
    read,
    retake,
    replaceBy: (lines) => retake().then(() => read(id, lines)),
    save: async () => (await drafts.save(id, { date: rig.today(), jobNumber: '7' })).outcome,
  };
}

test('Save asks about another paper, whose values can be taken and keep the job', async () => {
  const { rig, id, drafts, replaceBy, save } = await confirmedReceipt([
    ...receipt(HILLTOP, '42.50'),
    'VISA ending in 4821',
  ]);
  await replaceBy(receipt(DELI, '9.00'));
  expect(await save()).toBe('readsDifferently');
  expect(rig.item(id).fieldValues).toMatchObject({ total: '42.50', last4: '4821' });
  await drafts.takeNewReading(id);
  expect(await save()).toBe('saved');
  const { fieldValues, suggestedKeys } = rig.item(id);
  const merchant = expect.stringMatching(/corner deli/i);
  expect(fieldValues).toEqual({ date: rig.today(), jobNumber: '7', merchant, total: '9.00' });
  expect(suggestedKeys).toEqual(['merchant', 'total']);
});

test.each([
  ['kept against it', receipt(DELI, '9.00')],
  ['not read on it', receipt(['(614) 555-0199'], '42.50')],
])('another paper is not taught a name that was %s', async (_, texts) => {
  const { rig, id, drafts, read, replaceBy, save } = await confirmedReceipt();
  await replaceBy(texts);
  await drafts.keepOwnValues(id);
  expect(await save()).toBe('saved');
  expect(rig.item(id).fieldValues.total).toBe('42.50');
  const next = await read(await rig.draft('cc_receipt'), receipt(DELI, '5.00'));
  expect(next.fieldValues.merchant).toMatch(/corner deli/i);
});

test('a retake that reads the same asks nothing, and still teaches the corrected name', async () => {
  const { rig, id, drafts, read, replaceBy, save } = await confirmedReceipt();
  await drafts.typeField(id, rig.field('cc_receipt', 'merchant'), 'Hilltop Supply');
  await drafts.typeField(id, rig.field('cc_receipt', 'total'), '47.5');
  await replaceBy(receipt(HILLTOP, '42.50'));
  expect(await save()).toBe('saved');
  const next = await read(await rig.draft('cc_receipt'), receipt(HILLTOP, '5.00'));
  expect(next.fieldValues.merchant).toBe('Hilltop Supply');
});

test('a difference outlasts a kill and a second retake, and ends when the field is typed in', async () => {
  const { rig, id, replaceBy, save } = await confirmedReceipt();
  await replaceBy(receipt(HILLTOP, '9.00'));
  await replaceBy(receipt(HILLTOP, '9.00'));
  expect(await save()).toBe('readsDifferently');
  await rig.relaunch();
  expect((await rig.app.drafts.save(id, {})).outcome).toBe('readsDifferently');
  expect((await rig.app.drafts.save(id, { total: '9.10' })).outcome).toBe('saved');
});

test('a charge in place of its refund differs', async () => {
  const returned = [...HILLTOP, 'REFUND', 'Deck screws -42.50', 'TOTAL -42.50'];
  const { rig, id, drafts, replaceBy, save } = await confirmedReceipt(returned);
  expect(rig.item(id).refund).toBe(true);
  await replaceBy(receipt(HILLTOP, '42.50'));
  expect(await save()).toBe('readsDifferently');
  await drafts.takeNewReading(id);
  expect([await save(), rig.item(id).refund]).toEqual(['saved', undefined]);
});

test('Save asks, and does not wait, while the new paper is unread', async () => {
  const { id, drafts, retake, save } = await confirmedReceipt();
  await retake();
  expect(await save()).toBe('newPaperUnread');
  await drafts.keepOwnValues(id);
  expect(await save()).toBe('saved');
});
