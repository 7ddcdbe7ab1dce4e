import { endlessTreePdf, inflatingPdf, oddButGoodPdfs } from '../../../server/testing/oddPdfs';
import { numberedPages, testPdf } from '../../../server/testing/pdfs';
import { drawDynamicForm } from '../../../test/receipts/lookAlikePdfs';
import { countPdfPages } from './countPdfPages';

const count = (pdf) => countPdfPages(pdf.toString('base64'));

test('a PDF that viewers open is counted', async () => {
  for (const pdf of await oddButGoodPdfs(3000)) expect(await count(pdf)).toEqual({ pageCount: 1 });
  const options = { paddingBytes: 600_000, ownerPassword: 'x', pdfVersion: '1.7ext3' };
  expect(await count(await testPdf(numberedPages(3), options))).toEqual({ pageCount: 3 });
});

test('a dynamic form is known for a placeholder', async () => {
  expect(await count(await drawDynamicForm())).toEqual({ pageCount: 1, isPlaceholder: true });
});

test('a locked, long or cut-off PDF is refused with the cause', async () => {
  const whole = await testPdf(numberedPages(2));
  expect(await count(await testPdf([['x']], { userPassword: 'x' }))).toEqual({ fault: 'locked' });
  expect(await count(await testPdf(numberedPages(21)))).toEqual({ fault: 'tooManyPages' });
  expect(await count(whole.subarray(0, -40))).toEqual({ fault: 'damaged' });
  const cutUpdate = Buffer.concat([whole, Buffer.from('20 0 obj\n<</Type/Pa')]);
  expect(await count(cutUpdate)).toEqual({ fault: 'damaged' });
});

test('a file that unpacks or branches without end is left for the server to judge', async () => {
  expect(await count(inflatingPdf())).toEqual({});
  expect(await count(endlessTreePdf())).toEqual({});
});
