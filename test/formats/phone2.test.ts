// phone-2 is what release 1.1 stored on a phone. Never regenerate it.
import { readPageTexts } from '../../src/common/storage/pageTexts';
import {
  dropLeftovers,
  expectSessionAndFilesKept,
  openPhoneSample,
  toOlderNames,
} from './phoneSample';

const open = () => openPhoneSample('phone-2', ({ server }) => server.value.verifiedAt);

test('what a phone stored in format 2 opens whole', async () => {
  const sample = await open();
  await expectSessionAndFilesKept(sample);

  const { rig, records, opened } = sample;
  expect(rig.app.settings.state.getState()).toEqual({ ...records.settings.value, language: 'es' });
  expect(opened).toHaveLength(6);
  // A card number's box opens as its corners.
  const corners = [
    [0, 0.08],
    [0.5, 0.08],
    [0.5, 0.11],
    [0, 0.11],
  ];
  for (const capture of opened) {
    expect(toOlderNames(capture)).toEqual(dropLeftovers(records[`capture/${capture.id}`].value));
  }

  const find = (state, kind) => opened.find((item) => item.state === state && item.kind === kind);
  const [refund, draft] = [find('sent', 'cc_receipt'), find('draft', 'cc_receipt')];
  expect(find('failed', 'job_photo').lastError).toEqual({ code: 'kindDisabled' });
  expect(find('deleted', 'job_photo').deletedPageIds).toHaveLength(1);
  expect(find('queued', 'cc_receipt')).toMatchObject({
    refund: true,
    corrects: refund.serverDocId,
  });
  expect(find('queued', 'ap_invoice').pages).toMatchObject([{ pdf: { pageCount: 2 } }]);
  expect(draft.pages).toMatchObject([
    { unreadable: { flaw: 'blurred' }, cardCheck: { boxes: [corners] } },
    { original: {} },
  ]);

  const pages = [...refund.pages, ...draft.pages];
  expect(await readPageTexts(rig.device.platform.records, pages)).toEqual(
    pages.map(({ fileName }) => records[`text/${fileName}`].value),
  );
});

test('a merchant’s name that format 2 had learned is still suggested', async () => {
  const { rig } = await open();
  const texts = ['HILLTOP HDWE', '(614) 555-0141', 'TOTAL 9.00'];
  rig.device.platform.ocr.read = async () => ({
    lines: texts.map((text, row) => ({ text, box: [0, row * 40, 400, 30] })),
  });
  const id = await rig.draft('cc_receipt');
  await rig.app.recognition.run(id);
  expect(rig.item(id).fieldValues.merchant).toBe('Hilltop Hardware');
});
