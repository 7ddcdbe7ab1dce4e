import { PdfWriter } from '../delivery/pdf/pdfWriter';

/** A PDF of one photo with an empty caption, made on this thread. */
export async function writeBarePdf(jpeg: Buffer): Promise<Buffer> {
  const names = { title: '', author: '', keywords: '', createdAt: '2027-01-05' };
  const caption = { ...names, heading: [], fields: [], pageNotes: [] };
  const writer = new PdfWriter({ caption, paperSize: 'a4', pageTexts: [], continuedPages: [] });
  return Buffer.concat([writer.addPage(jpeg), await writer.end()]);
}
