// phone-2 is what release 1.1 stored on a phone. Never regenerate it; add a phone-3.
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileNamesOf } from '../../src/common/model/capture';
import { readPageTexts } from '../../src/common/storage/pageTexts';
import { newRig } from '../faults/rig';

const SAMPLE = join(__dirname, 'phone-2');

let rig, records;
beforeEach(async () => {
  const stored = JSON.parse(await readFile(join(SAMPLE, 'stored.json'), 'utf8'));
  records = stored.records;
  rig = await newRig({ signedIn: false });
  rig.clock.jump(Date.parse(records.server.value.verifiedAt) + 10_000 - rig.clock.now());
  await rig.relaunch(async ({ platform, pagesFolder, setConnection }) => {
    setConnection('offline');
    const texts = Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]);
    await platform.records.setMany(Object.fromEntries(texts));
    await platform.secrets.set(JSON.stringify(stored.secret));
    await cp(join(SAMPLE, 'pages'), pagesFolder, { recursive: true });
  });
});

test('what a phone stored in format 2 opens whole', async () => {
  const { session, settings, captures } = rig.app;
  const { server, account, access } = session.state.getState();
  expect({ server, account, access }).toEqual({
    server: records.server.value,
    account: records.account.value,
    access: 'granted',
  });
  expect(await session.lists()).toEqual({ jobs: [{ value: '0042', label: 'Depot roof' }] });
  expect(settings.state.getState()).toEqual({ ...records.settings.value, language: 'es' });

  const opened = [...captures.state.getState().all.values()];
  expect(opened).toHaveLength(6);
  for (const capture of opened) expect(capture).toEqual(records[`capture/${capture.id}`].value);
  expect(new Set(await rig.files())).toEqual(new Set(opened.flatMap(fileNamesOf)));

  const find = (state, kind) => opened.find((item) => item.state === state && item.kind === kind);
  const [refund, draft] = [find('sent', 'cc_receipt'), find('draft', 'cc_receipt')];
  expect(find('failed', 'job_photo').lastError).toEqual({ code: 'kindDisabled' });
  expect(find('deleted', 'job_photo').deletedPageIds).toHaveLength(1);
  expect(find('queued', 'cc_receipt')).toMatchObject({
    refund: true,
    corrects: refund.serverDocId,
  });
  expect(find('queued', 'ap_invoice').pages).toMatchObject([{ pdf: { pageCount: 2 } }]);
  expect(draft.pages).toMatchObject([{ unreadable: 'blurred' }, { original: {} }]);

  const pages = [...refund.pages, ...draft.pages];
  expect(await readPageTexts(rig.device.platform.records, pages)).toEqual(
    pages.map(({ localUri }) => records[`text/${localUri}`].value),
  );
});

test('a merchant’s name that format 2 had learned is still suggested', async () => {
  const texts = ['HILLTOP HDWE', '(614) 555-0141', 'TOTAL 9.00'];
  rig.device.platform.ocr.read = async () => ({
    lines: texts.map((text, row) => ({ text, box: [0, row * 40, 400, 30] })),
  });
  const id = await rig.draft('cc_receipt');
  await rig.app.recognition.run(id);
  expect(rig.item(id).fieldValues.merchant).toBe('Hilltop Hardware');
});
