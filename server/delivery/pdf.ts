import PDFDocument from 'pdfkit';
import { withoutFillBytes } from '../intake/jpeg';
import type { DocumentRecord } from '../intake/record';

/** Eleven inches, in points: a page prints at about the size of the paper that was photographed. */
const LONG_EDGE = 792;

interface OpenedImage {
  width: number;
  height: number;
  orientation: number;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- pdfkit's typings lack this call
  namespace PDFKit.Mixins {
    interface PDFImage {
      openImage(jpeg: Buffer): OpenedImage;
    }
  }
}

function pageSizeFor({ width, height, orientation }: OpenedImage): [number, number] {
  const scale = LONG_EDGE / Math.max(width, height);
  const sideways = orientation > 4;
  return sideways ? [height * scale, width * scale] : [width * scale, height * scale];
}

/** One page for each photo, with its JPEG bytes unchanged. Only one photo is in memory at a time. */
export async function* pdfOf(
  record: DocumentRecord,
  photos: AsyncIterable<Buffer>,
): AsyncIterable<Buffer> {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    font: '',
    info: {
      Title: record.serverDocId,
      Creator: 'Field Document Capture',
      CreationDate: new Date(record.receivedAt),
    },
  });
  for await (const photo of photos) {
    // pdfkit cannot read past them, and they are no part of the picture.
    const jpeg = withoutFillBytes(photo);
    const size = pageSizeFor(pdf.openImage(jpeg));
    pdf.addPage({ size, margin: 0 }).image(jpeg, 0, 0, { width: size[0], height: size[1] });
    yield pdf.read(pdf.readableLength) as Buffer;
  }
  pdf.end();
  yield* pdf as AsyncIterable<Buffer>;
}
