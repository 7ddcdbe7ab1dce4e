import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** A page is its lines of text, with a tab before a second column, or a picture that fills it. */
export function testPdf(
  pages: (string[] | Buffer)[],
  options: PDFKit.PDFDocumentOptions & { paddingBytes?: number } = {},
): Promise<Buffer> {
  const pdf = new PDFDocument({ autoFirstPage: false, compress: false, ...options });
  for (const page of pages) {
    pdf.addPage();
    if (Buffer.isBuffer(page)) pdf.image(page, 0, 0, { fit: [612, 792] });
    else {
      page.forEach((line, row) =>
        line.split('\t').forEach((text, column) => {
          pdf.fontSize(row === 0 ? 20 : 12).text(text, 60 + 300 * column, 60 + 28 * row);
        }),
      );
    }
  }
  if (options.paddingBytes) pdf.ref({}).end(Buffer.alloc(options.paddingBytes, 'x'));
  pdf.end();
  return buffer(pdf);
}

export const numberedPages = (count: number): string[][] =>
  Array.from({ length: count }, (_, at) => [`Page ${at + 1}`]);
