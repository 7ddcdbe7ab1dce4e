import { readFileSync } from 'node:fs';
import { HISTORY_KEPT_MS } from '../../src/common/model/limits';
import { documentPicker } from '../phone/fakes/documentPicker';
import { onHost } from '../host';
import { arrived, captures, eventually, fill, pickToday, save, see, signIn, tap } from './user';
import { launch, quit, world } from './world';

const { numberedPages, testPdf } = onHost<typeof import('../../server/testing/pdfs')>(
  '../server/testing/pdfs.ts',
);

test('a phone refuses a locked PDF by name, sends and corrects another, and later drops it', async () => {
  await signIn();
  await tap('Invoice');
  documentPicker.files = [
    { name: 'bank.pdf', bytes: await testPdf([['x']], { userPassword: 'x' }) },
  ];
  await tap('Import PDF');
  await see(/^bank.pdf is locked with a password/);
  await tap('OK');
  expect(captures()).toEqual([]);

  const bytes = await testPdf(numberedPages(2), { ownerPassword: 'x' });
  documentPicker.files = [{ name: 'June 5%.pdf', bytes }];
  await tap('Import PDF');
  await see('Invoice details');
  await tap(/June 5%.pdf/);
  await see(/the phone app cannot show its pages/);
  await tap('Close');
  await fill({ Vendor: 'Depot', 'Invoice number': '7', Amount: '1.00' });
  await pickToday('Date');
  await save();
  await arrived(1);
  const [{ index, pdfPath }] = await world.server.delivered();
  expect(index).toMatchObject({ pageCount: 2, uncheckedPages: [1, 2] });
  expect(readFileSync(pdfPath).equals(bytes)).toBe(true);

  await tap(/^History/);
  await tap('Fix this document');
  await see('June 5%.pdf');
  await fill({ Amount: '2.00' });
  await tap('Save to outbox');
  await arrived(2);
  const [, correction] = await world.server.delivered();
  expect(correction.index).toMatchObject({ corrects: index.serverDocId, pageCount: 2 });
  expect(readFileSync(correction.pdfPath).equals(bytes)).toBe(true);

  await quit();
  world.clock.jump(HISTORY_KEPT_MS + 1);
  await launch();
  await eventually(async () => expect(await world.services.platform.files.list()).toEqual([]));
});

test('several PDFs are a document each, walked through with the job carried over', async () => {
  await signIn();
  await tap('Receipt');
  const bytes = await testPdf(numberedPages(1));
  documentPicker.files = [
    { name: 'notes.pdf', bytes: Buffer.from('no PDF') },
    { name: 'a.pdf', bytes },
    { name: 'b.pdf', bytes },
  ];
  await tap('Import PDF');
  await see('notes.pdf is not a PDF.');
  await tap('Go on with 2 PDFs');
  await see('Receipt 1 of 2');
  await fill({ Merchant: 'Depot', Total: '1.00', 'Job number': '7' });
  await pickToday('Date');
  await tap('Save to outbox');
  await see('Receipt 2 of 2');
  await see('b.pdf');
  await fill({ Merchant: 'Yard', Total: '2.00' });
  await pickToday('Date');
  await save();
  await arrived(2);
  const sent = await world.server.documents();
  expect(sent.map(({ fieldValues }) => fieldValues.jobNumber)).toEqual(['7', '7']);
});
