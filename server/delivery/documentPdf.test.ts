import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { serverForEachTest } from '../../test/server/serverForEachTest';
import { invoice, testJpeg } from '../testing';
import { writeBarePdf } from '../testing/barePdf';

const t = serverForEachTest();

/** In a process of its own, since Jest cannot load pdf.js. */
const READ_PDF = `
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ url: process.argv[1], verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    pages.push({ size: page.view.slice(2), text: items.map(({ str }) => str).join(' ') });
  }
  console.log(JSON.stringify({ pages, info: (await pdf.getMetadata()).info }));`;

function readPdf(file) {
  const output = execFileSync(process.execPath, ['--input-type=module', '-e', READ_PDF, file]);
  return JSON.parse(output.toString().trim().split('\n').at(-1));
}

test('a PDF has its caption, the words on each page and its photos, and the index its marks', async () => {
  await t.server.configure((yaml) => yaml.set('paperSize', 'A4'));
  await t.server.setList('vendors', 'Code,Name\nFERG01,Ferguson\n');
  const photos = [testJpeg('top'), testJpeg('bottom')];
  const submission = invoice(await Promise.all(photos.map((photo) => t.phone.upload(photo))), {
    refund: true,
    continuedPages: [1, 2, 3],
    unreadablePages: [2],
    pageTexts: ['GALVANIZED', 'Gasket'].map((text) => ({
      lines: [{ text, box: [0.1, 0.2, 0.5, 0.03] }],
    })),
  });
  Object.assign(submission.fieldValues, { vendor: 'FERG01', poNumber: '東京 Привет שלום شركة' });
  const reply = (await t.phone.call('POST', '/documents', submission)).json;
  expect(reply.refund).toBe(true);
  const asCharge = await t.phone.call('POST', '/documents', { ...submission, refund: false });
  expect(asCharge.json).toMatchObject({ refund: true, contentDiffers: true });

  const [{ index, pages, pdfPath }] = await t.server.delivered();
  expect(pages).toEqual(photos);
  expect(index).toMatchObject({
    refund: true,
    continuedPages: [2],
    unreadablePages: [2],
    listLabels: { vendor: 'Ferguson' },
  });
  const pdf = readPdf(pdfPath);
  const [first, second] = pdf.pages;
  expect(first.size).toEqual([595.28, 841.89]);
  const caption = ['REFUND', reply.serverDocId, 'driver1', 'FERG01 Ferguson', '42.50'];
  for (const text of [...caption, '東京', 'Привет', 'שלום', 'شركة', 'GALVANIZED']) {
    expect(first.text).toContain(text);
  }
  expect(second.text).toMatch(/Page 2 of 2, continued from page 1.*Gasket/);
  expect(pdf.info.Title).toContain('Invoice (REFUND), FERG01 Ferguson');
  expect(pdf.info.Keywords).toContain('42.50');
});

test('an imported PDF is delivered byte for byte, and only by itself', async () => {
  const imported = await writeBarePdf(testJpeg('scan'));
  const pageId = randomUUID();
  const ref = (await t.phone.begin(pageId, imported)).headers['uploaded-ref'];
  const mixed = invoice([ref, await t.phone.upload(testJpeg('photo'))]);
  expect((await t.phone.call('POST', '/documents', mixed)).status).toBe(422);

  await t.phone.create(invoice([ref]));
  const [{ pdfPath }] = await t.server.delivered();
  expect(await readFile(pdfPath)).toEqual(imported);
});
