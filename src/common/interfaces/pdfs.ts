import type { PdfFinding, PdfForm } from '../utils/pdfFile';
import type { Jpeg, JpegSize, Picture } from './pictures';
import type { RecognizedPage } from './recognizedText';

export interface PickedPdf extends Picture {
  name: string;
  /** Before `fetch`, what the file's provider claims, or 0. */
  bytes: number;
  /** Where there is one, `uri` holds the file only after this. Resolves with its true size. */
  fetch?(): Promise<number>;
}

/** In a PDF's text, a character that is drawn but that the file does not name. */
export const UNNAMED_GLYPH = '\ufffd';

/** A page's text layer. `turns` brings the page as it is drawn to where that text is upright. */
export interface PdfPageContent extends Required<RecognizedPage> {
  /** It has a picture or an intricate shape, which may show words that its text lacks. */
  hasArtwork: boolean;
  /** Much of the page is a picture, whose text only recognition can read. */
  hasLargePicture: boolean;
}

/** Pages count from 1. Its holder calls `close` when done with it. */
export interface OpenPdf extends PdfForm {
  pageCount: number;
  draw(page: number, size: JpegSize): Promise<Jpeg>;
  content(page: number): Promise<PdfPageContent>;
  close(): void;
}

export interface Pdfs {
  /** None if the user backs out. Call from a tap. */
  pick(options: { multiple: boolean }): Promise<PickedPdf[]>;
  /** The caller releases the thumbnail, which only a viewer can draw. */
  inspect(file: Picture, thumbnail: JpegSize): Promise<PdfFinding & { thumbnail?: Jpeg }>;
  /** Absent on a phone. Resolves null if the viewer could not be fetched. */
  open?(file: Picture): Promise<OpenPdf | null>;
}
