import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { PageText } from '../../../src/common/api/protocol';
import type { PaperSize } from '../../config/schema';
import { withoutFillBytes } from '../../intake/jpeg';
import type { Caption } from './caption';
import { drawLine, widthOfLine } from './textLine';
import { wrapItems } from './wrapLines';

/** In points, like every length here. */
const SHEETS: Record<PaperSize, [number, number]> = { letter: [612, 792], a4: [595.28, 841.89] };
const MARGIN = 36;
const CAPTION_SIZE = 8;
const CAPTION_LEADING = 11;
const CAPTION_GAP = 8;
const MOST_HEADING_LINES = 2;
const MOST_FIELD_LINES = 5;
/** The text rendering mode that draws nothing, and leaves the words to search and copy. */
const INVISIBLE_TEXT = '3 Tr';
/** The share of a recognized line's height that lies above its baseline. */
const ASCENT = 0.8;

export interface PdfContents {
  caption: Caption;
  paperSize: PaperSize;
  pageTexts: PageText[];
  /** The pages, from 1, that continue the one before. */
  continuedPages: number[];
}

interface OpenedImage {
  width: number;
  height: number;
  orientation: number;
}

interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- pdfkit's typings lack this call
  namespace PDFKit.Mixins {
    interface PDFImage {
      openImage(jpeg: Buffer): OpenedImage;
    }
  }
}

function uprightSize({ width, height, orientation }: OpenedImage): [number, number] {
  return orientation > 4 ? [height, width] : [width, height];
}

/** One captioned sheet for each photo, with its JPEG bytes unchanged. Each call returns the next bytes. */
export class PdfWriter {
  private readonly pdf: PDFKit.PDFDocument;
  /** The lines that every page's caption has, by the width that they were wrapped to. */
  private readonly wrapped = new Map<number, string[]>();
  private pageNumber = 0;
  private lastWidth = Infinity;

  constructor(private readonly contents: PdfContents) {
    const { title, author, keywords, createdAt } = contents.caption;
    this.pdf = new PDFDocument({
      autoFirstPage: false,
      font: '',
      displayTitle: true,
      info: {
        Title: title,
        Author: author,
        Keywords: keywords,
        Creator: 'Field Document Capture',
        CreationDate: new Date(createdAt),
      },
    });
  }

  addPage(photo: Buffer): Buffer {
    const { pdf, contents } = this;
    const number = ++this.pageNumber;
    // pdfkit cannot read past them, and they are no part of the picture.
    const jpeg = withoutFillBytes(photo);
    const [across, down] = uprightSize(pdf.openImage(jpeg));
    const continues = contents.continuedPages.includes(number);
    const isPiece = continues || contents.continuedPages.includes(number + 1);
    const layout = across > down && !isPiece ? 'landscape' : 'portrait';
    pdf.addPage({ size: SHEETS[contents.paperSize], layout, margin: 0 });

    const y = this.drawCaption();
    const width = Math.min(
      pdf.page.width - 2 * MARGIN,
      ((pdf.page.height - MARGIN - y) * across) / down,
      // The pieces of long paper keep one width, so that a short last one is not enlarged.
      continues ? this.lastWidth : Infinity,
    );
    this.lastWidth = width;
    const frame = { x: (pdf.page.width - width) / 2, y, width, height: (width * down) / across };
    pdf.image(jpeg, frame.x, y, { width, height: frame.height });
    this.drawInvisibleWords(frame);
    return (pdf.read(pdf.readableLength) as Buffer | null) ?? Buffer.alloc(0);
  }

  end(): Promise<Buffer> {
    this.pdf.end();
    return buffer(this.pdf);
  }

  private wrappedCaption(width: number): string[] {
    const { heading, fields } = this.contents.caption;
    const measure = (text: string): number => widthOfLine(this.pdf, text, CAPTION_SIZE);
    const lines = this.wrapped.get(width) ?? [
      ...wrapItems(heading, { width, measure, mostLines: MOST_HEADING_LINES }),
      ...wrapItems(fields, { width, measure, mostLines: MOST_FIELD_LINES }),
    ];
    this.wrapped.set(width, lines);
    return lines;
  }

  /** Returns where the picture may start. */
  private drawCaption(): number {
    const { pdf } = this;
    const width = pdf.page.width - 2 * MARGIN;
    const pageNote = this.contents.caption.pageNotes[this.pageNumber - 1] ?? '';
    const lines = [...this.wrappedCaption(width), pageNote];
    lines.forEach((line, at) => {
      const baseline = MARGIN + CAPTION_SIZE + at * CAPTION_LEADING;
      drawLine(pdf, line, { x: MARGIN, baseline, size: CAPTION_SIZE });
    });
    const bottom = MARGIN + lines.length * CAPTION_LEADING + CAPTION_GAP / 2;
    pdf.moveTo(MARGIN, bottom).lineTo(MARGIN + width, bottom);
    pdf.lineWidth(0.5).stroke('#999999');
    return bottom + CAPTION_GAP;
  }

  private drawInvisibleWords(frame: Frame): void {
    const { pdf } = this;
    const within = (fraction: number): number => Math.min(Math.max(fraction, 0), 1);
    pdf.save().addContent(INVISIBLE_TEXT);
    for (const { text, box } of this.contents.pageTexts[this.pageNumber - 1]?.lines ?? []) {
      const size = Math.max(within(box[3]) * frame.height, 1);
      drawLine(pdf, text, {
        x: frame.x + within(box[0]) * frame.width,
        baseline: frame.y + within(box[1]) * frame.height + size * ASCENT,
        size,
        width: Math.max(within(box[2]) * frame.width, 1),
      });
    }
    pdf.restore();
  }
}
