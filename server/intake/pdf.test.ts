import { randomUUID } from 'node:crypto';
import { readdir, readFile, truncate } from 'node:fs/promises';
import path from 'node:path';
import { MAX_PDF_BYTES } from '../../src/common/model/limits';
import { serverForEachTest } from '../../test/server/serverForEachTest';
import { invoice, testJpeg } from '../testing';
import { endlessTreePdf, oddButGoodPdfs, twiceBrokenPdf } from '../testing/oddPdfs';
import { numberedPages, testPdf } from '../testing/pdfs';
import { checkPdf } from './pdf';

const t = serverForEachTest();
const storedPdfs = async () =>
  (await readdir(t.server.data.pages, { recursive: true }))
    .filter((name) => /\.(pdf|part)$/.test(name))
    .map((name) => path.join(t.server.data.pages, name));

test('a PDF resumes, arrives unchanged, survives a restore and is repaired', async () => {
  const pdf = await testPdf(numberedPages(3), { paddingBytes: 6_000_000, ownerPassword: 'x' });
  const id = randomUUID();
  await t.phone.begin(id, pdf.subarray(0, 2), pdf.length);
  const ref = (await t.phone.append(id, 2, pdf.subarray(2))).headers['uploaded-ref'];
  const mixed = invoice([ref, await t.phone.upload(testJpeg('photo'))]);
  expect((await t.phone.call('POST', '/documents', mixed)).json.reason).toBe('invalid_fields');

  const submission = invoice([ref], { uncheckedPages: [1] });
  await t.phone.create(submission);
  const [{ index, pdfPath }] = await t.server.delivered();
  expect(index).toMatchObject({ pageCount: 3, uncheckedPages: [1, 2, 3] });
  expect((await readFile(pdfPath)).equals(pdf)).toBe(true);

  const restore = await t.server.backUp();
  await restore();
  const phone = t.stranger();
  await phone.signIn('driver1');
  const body = { clientRequestIds: [submission.clientRequestId] };
  const state = async () =>
    (await phone.call('POST', '/documents/status', body)).json.documents[0].state;
  expect(await state()).toBe('stored');
  await truncate((await storedPdfs())[0], 2000);
  expect(await state()).toBe('damaged');
  await phone.begin(id, pdf);
  expect(await state()).toBe('stored');
});

test('a PDF that cannot be taken is refused with the cause, and nothing is kept', async () => {
  const whole = await testPdf(numberedPages(2));
  const reasonFor = async (bytes, length?) =>
    (await t.phone.begin(randomUUID(), bytes, length)).json.reason;
  expect(await reasonFor(await testPdf([['x']], { userPassword: 'x' }))).toBe('pdf_locked');
  expect(await reasonFor(await testPdf(numberedPages(21)))).toBe('pdf_too_long');
  expect(await reasonFor(whole.subarray(0, -40))).toBe('pdf_damaged');
  expect(await reasonFor(whole, MAX_PDF_BYTES + 1)).toBe('too_large');
  expect(await storedPdfs()).toEqual([]);
});

test('a PDF that viewers open is taken, however its index is numbered or its end is padded', async () => {
  for (const pdf of await oddButGoodPdfs()) {
    await t.phone.create(invoice([await t.phone.upload(pdf)]));
  }
  const delivered = await t.server.delivered();
  expect(delivered.map(({ index }) => index.pageCount)).toEqual([1, 1, 1, 1, 1]);
});

test('a PDF whose page tree has no end is damaged', async () => {
  expect((await t.phone.begin(randomUUID(), endlessTreePdf())).json.reason).toBe('pdf_damaged');
});

test('a damaged PDF does not cost the next in line its check', async () => {
  const pdfs = [twiceBrokenPdf(), await testPdf(numberedPages(20))];
  const checks = pdfs.map((pdf) => checkPdf(async () => pdf).catch(({ reason }) => reason));
  expect(await Promise.all(checks)).toEqual(['pdf_damaged', 20]);
});
