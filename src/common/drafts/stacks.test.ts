import { newRig } from '../../../test/faults/rig';
import { printedPage } from '../../../test/receipts/printedPage';
import { printReceipt, STACK } from '../../../test/receipts/stackPapers';
import { sendProblemText } from '../format/sendProblem';
import { countSeparatePapers } from '../model/stack';

const PRINTS = STACK.slice(0, 3).map((receipt) => printReceipt(receipt));

/** The engine reads the prints in turn, and gives the same for a file that it has seen. */
function showPrints(rig, prints) {
  const seen = [];
  rig.device.platform.ocr.read = jest.fn(async ({ uri }) => {
    if (!seen.includes(uri)) seen.push(uri);
    return { ...printedPage(prints[seen.indexOf(uri)]), width: 3000, height: 4000 };
  });
}

async function readStack(prints = PRINTS) {
  const rig = await newRig();
  showPrints(rig, prints);
  const id = await rig.draft('cc_receipt', prints.length);
  await rig.app.recognition.run(id);
  return { rig, id };
}

const listDrafts = (rig) => Array.from(rig.app.captures.state.getState().all.values());
const listTotals = (documents) => documents.map(({ fieldValues }) => fieldValues.total);
const save = (rig, id, typed = {}) => rig.app.drafts.save(id, { date: rig.today(), ...typed });
const TOTALS = STACK.slice(0, 3).map(({ total }) => total);

test('a stack is asked about, split once, and saved with the job carried over', async () => {
  const { rig, id } = await readStack();
  expect(rig.item(id).fieldValues).toEqual({});
  expect(await rig.app.drafts.save(id, {})).toEqual({ outcome: 'separatePapers' });

  const readings = rig.device.platform.ocr.read.mock.calls.length;
  await Promise.all([rig.app.stacks.split(id), rig.app.stacks.split(id)]);
  await rig.until(() => expect(listTotals(listDrafts(rig))).toEqual(TOTALS));
  expect(rig.device.platform.ocr.read).toHaveBeenCalledTimes(readings);

  const [, second, third] = rig.item(id).stack;
  await rig.app.drafts.settleField(third, rig.field('cc_receipt', 'jobNumber'), '9');
  await save(rig, id, { jobNumber: '7' });
  for (const next of [second, third]) await save(rig, next);
  for (const sent of [id, second, third]) await rig.reaches(sent, 'sent');
  const jobs = (await rig.server.documents()).map(({ fieldValues: it }) => [
    it.total,
    it.jobNumber,
  ]);
  expect(Object.fromEntries(jobs)).toEqual({
    [TOTALS[0]]: '7',
    [TOTALS[1]]: '7',
    [TOTALS[2]]: '9',
  });
});

test('a split is stored whole or not at all, with each page’s file, words and card finding', async () => {
  const withCard = `${PRINTS[1]}\nVISA ACCOUNT 4111 1111 1111 1111`;
  const { rig, id } = await readStack([PRINTS[0], withCard, PRINTS[2]]);
  const [{ pages }, files] = [rig.item(id), await rig.files()];
  jest.spyOn(rig.device.platform.records, 'setMany').mockRejectedValueOnce(new Error('killed'));
  await expect(rig.app.stacks.split(id)).rejects.toThrow();
  await rig.relaunch();
  expect(listDrafts(rig).map(countSeparatePapers)).toEqual([3]);

  rig.device.platform.ocr.read = () => new Promise(() => {});
  await rig.app.stacks.split(id);
  await rig.relaunch();
  const moved = rig.item(id).stack.map((part) => rig.item(part).pages);
  expect(moved).toMatchObject(pages.map(({ id, cardCheck }) => [{ id, cardCheck }]));
  expect(moved[1][0].cardCheck.result).toBe('found');
  expect(await rig.files()).toEqual(files);
  expect(await rig.storedText()).toContain(STACK[2].merchant);
});

test('“one document” is remembered, and brings the suggestions', async () => {
  const { rig, id } = await readStack();
  await rig.app.stacks.keepAsOne(id);
  await rig.until(() => expect(rig.item(id).fieldValues.merchant).toBeDefined());
  await rig.relaunch();
  await save(rig, id, { total: '9.00', tax: '', jobNumber: '7' });
  expect((await rig.reaches(id, 'sent')).pages).toHaveLength(3);
});

test('a stack that is saved before it is read is held back, and Edit offers to split it', async () => {
  const rig = await newRig();
  showPrints(rig, PRINTS);
  const id = await rig.draft('cc_receipt', 3);
  const typed = { merchant: 'Harbor', total: '522.63', jobNumber: '7' };
  rig.device.setConnection('offline');
  expect(await save(rig, id, typed)).toEqual({ outcome: 'saved' });
  // A browser's background sending has no readers, so the count must not wait for a signal.
  await rig.app.recognition.run(id);
  expect(countSeparatePapers(rig.item(id))).toBe(3);
  rig.device.setConnection('wifi');
  const { lastError } = await rig.reaches(id, 'failed');
  expect(sendProblemText(lastError)).toMatch(/3 separate documents/);
  expect(await rig.server.documents()).toEqual([]);

  await rig.app.outbox.edit(id);
  const { ocr } = rig.device.platform;
  const { read } = ocr;
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  ocr.read = (picture) => resumed.then(() => read(picture));
  await rig.app.stacks.split(id);
  expect(await rig.app.drafts.save(id, {}).finally(resume)).toEqual({ outcome: 'newPaperUnread' });
  await rig.until(() =>
    expect(listTotals(listDrafts(rig))).toEqual(['522.63', ...TOTALS.slice(1)]),
  );
  // What was typed for the whole stack is not the first receipt's.
  expect(rig.item(id).earlierReading.differences).toMatchObject({ total: TOTALS[0] });
  expect(listDrafts(rig).map(({ fieldValues }) => fieldValues.jobNumber)).toEqual(['7', '7', '7']);
});

test('the phone’s next user cannot split a stack, and nobody a correction', async () => {
  const { rig, id } = await readStack();
  await rig.server.addUser('driver2');
  await rig.app.session.switchUser();
  await rig.signIn('driver2');
  await rig.app.stacks.split(id);
  expect(listDrafts(rig)).toHaveLength(1);
  expect(countSeparatePapers(rig.item(id))).toBe(3);
  expect(countSeparatePapers({ ...rig.item(id), corrects: 'DOC-1' })).toBe(0);
  expect(countSeparatePapers({ ...rig.item(id), request: { id: 'charge' } })).toBe(0);
  expect(countSeparatePapers({ ...rig.item(id), mayHaveArrived: 'earlierVersion' })).toBe(0);
});
