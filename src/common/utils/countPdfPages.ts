import {
  decodePDFRawStream,
  ParseSpeeds,
  PDFContext,
  PDFDocument,
  PDFPageLeaf,
  PDFRawStream,
  toUint8Array,
} from '@cantoo/pdf-lib';
import { faultAtEnds, MAX_PDF_PAGES, type PdfCount } from './pdfFile';

/** Only a file's index is unpacked, never its pictures, so a real one stays far below this. */
const MOST_UNPACKED_BYTES = 64 * 1024 * 1024;
/** A page tree that names its own branches many times over would take hours to walk. */
const MOST_TREE_NODES = 50 * MAX_PDF_PAGES;

interface Decoder {
  buffer: Uint8Array;
  ensureBuffer(this: Decoder, bytes: number): Uint8Array;
}

let unpackedBytes = 0;

// pdf-lib unpacks without limit and does not export its decoders' base class, so it is found here.
const context = PDFContext.create();
const sample = PDFRawStream.of(context.obj({ Filter: 'ASCIIHexDecode' }), new Uint8Array(1));
const decoders = Object.getPrototypeOf(
  Object.getPrototypeOf(decodePDFRawStream(sample)),
) as Decoder;
const { ensureBuffer } = decoders;
decoders.ensureBuffer = function (bytes) {
  const before = this.buffer.length;
  if (unpackedBytes + bytes - before > MOST_UNPACKED_BYTES) {
    unpackedBytes = Infinity;
    throw new Error('The PDF unpacks to too much.');
  }
  const buffer = ensureBuffer.call(this, bytes);
  unpackedBytes += buffer.length - before;
  return buffer;
};

/** For one file at a time. A file with only an owner's password opens with the empty one. */
export async function countPdfPages(bytesOrBase64: Uint8Array | string): Promise<PdfCount> {
  const bytes = toUint8Array(bytesOrBase64);
  const fault = faultAtEnds(bytes);
  if (fault) return { fault };
  unpackedBytes = 0;
  let pageCount = 0;
  let nodes = 0;
  try {
    const pdf = await PDFDocument.load(bytes, {
      password: '',
      updateMetadata: false,
      parseSpeed: ParseSpeeds.Fast,
    });
    pdf.catalog.Pages().traverse((node) => {
      if (node instanceof PDFPageLeaf) pageCount++;
      if (!node || ++nodes > MOST_TREE_NODES) throw new Error('The page tree is broken.');
    });
  } catch (error) {
    if (/NEEDS PASSWORD|Password incorrect/.test(String(error))) return { fault: 'locked' };
    if (pageCount <= MAX_PDF_PAGES) return { fault: 'damaged' };
  }
  if (pageCount > MAX_PDF_PAGES) return { fault: 'tooManyPages' };
  return pageCount > 0 && unpackedBytes < Infinity ? { pageCount } : { fault: 'damaged' };
}
