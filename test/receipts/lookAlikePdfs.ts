// One invented invoice, written into PDFs in the many ways that look the same in a viewer.
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

type Print = [text: string, x: number, y: number, size: number];
type Pdf = PDFKit.PDFDocument;

const NAME: Print = ['Harbor Steel Supply Inc', 50, 730, 20];
const VALUES: Print[] = [
  ['HS-20417', 470, 680, 11],
  ['12/21/2026', 470, 662, 11],
  ['26-0417/JOB11', 470, 644, 11],
  ['$1,234.50', 470, 480, 11],
];
const FORM: Print[] = [
  ['100 Dock Road, Tacoma, WA 98402', 50, 710, 11],
  ['INVOICE', 450, 730, 20],
  ['Invoice Number:', 360, 680, 11],
  ['Invoice Date:', 360, 662, 11],
  ['PO Number:', 360, 644, 11],
  ['Bill To: Example Builders', 50, 620, 11],
  ['Reinforcing bar, fifty lengths', 50, 540, 11],
  ['Total Due', 360, 480, 11],
  ['Payment is due within thirty days.', 50, 420, 11],
];
const WHOLE = [NAME, ...FORM, ...VALUES];
const STAMP: Print[] = [
  ['Signed envelope ID: 51C0A7E2-90D3-4B6F-8E11-27F4B9D06A35', 20, 775, 8],
  ['Received in the accounts mailbox on 01/04/2027 at 08:30. Scanned copy.', 20, 15, 8],
];

export const INVOICE_FIELDS = {
  vendor: 'Harbor Steel Supply Inc',
  invoiceNumber: 'HS-20417',
  date: '2026-12-21',
  amount: '1234.50',
  poNumber: '26-0417/JOB11',
};

const toOperators = (prints: Print[]): string =>
  prints.map(([text, x, y, size]) => `BT /G ${size} Tf ${x} ${y} Td (${text}) Tj ET`).join('\n');

/** PDFKit counts from the top of the page, and these operators from its foot. */
function write(pdf: Pdf, prints: Print[], state = ''): void {
  pdf.addContent(`q 1 0 0 -1 0 792 cm ${state}\n${toOperators(prints)}\nQ`);
}

function addObject(pdf: Pdf, dictionary: object, stream?: string): PDFKit.PDFKitReference {
  const object = pdf.ref(dictionary);
  object.end(stream);
  return object;
}

/** `ranges` is the font's table from its codes to characters. */
function drawPdf(draw: (pdf: Pdf) => unknown, ranges = ['<20> <7E> <0020>']): Promise<Buffer> {
  const pdf = new PDFDocument();
  const table = `begincmap 1 begincodespacerange <00> <FF> endcodespacerange
    ${ranges.length} beginbfrange ${ranges.join(' ')} endbfrange endcmap`;
  const font = { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' };
  pdf.page.fonts.G = addObject(pdf, { ...font, ToUnicode: addObject(pdf, {}, table) });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

function setOnPage(pdf: Pdf, entries: object): void {
  Object.assign(pdf.page.dictionary.data, entries);
}

/** The invoice as a picture of a letter page, on paper of this shade. */
export function drawInvoice(paper = 'white', prints = WHOLE): sharp.Sharp {
  const texts = prints.map(
    ([text, x, y, size]) => `<text x="${x}" y="${792 - y}" font-size="${size}">${text}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1224" height="1584" viewBox="0 0 612 792">
    <rect width="612" height="792" fill="${paper}"/>
    <g font-family="Liberation Sans, DejaVu Sans, sans-serif" fill="#222">${texts.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg));
}

function overprint(pdf: Pdf, [text, x, y, size]: Print): void {
  pdf.fontSize(size);
  Array.from(text).forEach((letter, at) => {
    const left = x + pdf.widthOfString(text.slice(0, at));
    write(
      pdf,
      [left, left + 0.3].map((place): Print => [letter, place, y, size]),
    );
  });
}

function typeOn(pdf: Pdf, [text, x, y, size]: Print, entries: object): PDFKit.PDFKitReference {
  const Resources = { Font: pdf.page.fonts };
  const form = { Subtype: 'Form', BBox: [0, 0, 100, 15], Resources };
  const AP = { N: addObject(pdf, form, toOperators([[text, 0, 4, size]])) };
  return addObject(pdf, { Type: 'Annot', Rect: [x, y - 4, x + 100, y + 11], AP, ...entries });
}

const drawTyped = (describe: (text: string) => object): Promise<Buffer> =>
  drawPdf((pdf) => {
    write(pdf, [NAME, ...FORM]);
    setOnPage(pdf, { Annots: VALUES.map((print) => typeOn(pdf, print, describe(print[0]))) });
  });

async function drawScan(prints: Print[], state = '', turns = 0): Promise<Buffer> {
  const scan = await drawInvoice()
    .rotate(90 * turns)
    .jpeg()
    .toBuffer();
  return drawPdf((pdf) => write(pdf.image(scan, 0, 0, { fit: [612, 792] }), prints, state));
}

async function drawWithLogo(): Promise<Buffer> {
  const area = { left: 80, top: 80, width: 520, height: 60 };
  const logo = await drawInvoice('white', [NAME]).extract(area).jpeg().toBuffer();
  return drawPdf((pdf) => write(pdf.image(logo, 40, 40, { width: 260 }), [...FORM, ...VALUES]));
}

const misprint = (from: string, to: string): Print[] =>
  WHOLE.map(([text, ...place]) => [text.replace(from, to), ...place]);
const INVISIBLE = '3 Tr';

export const LOOK_ALIKE_PDFS: Record<string, () => Promise<Buffer>> = {
  plain: () => drawPdf((pdf) => write(pdf, WHOLE)),
  'unnamed hyphen': () =>
    drawPdf(
      (pdf) => write(pdf, WHOLE),
      ['<20> <2C> <0020>', '<2D> <2D> <0000>', '<2E> <7E> <002E>'],
    ),
  'shifted characters': () => drawPdf((pdf) => write(pdf, WHOLE), ['<20> <7D> <0021>']),
  'shifted digits': () =>
    drawPdf(
      (pdf) => write(pdf, WHOLE),
      ['<20> <2F> <0020>', '<30> <38> <0031>', '<39> <39> <0030>', '<3A> <7E> <003A>'],
    ),
  'overprinted letters': () => drawPdf((pdf) => WHOLE.forEach((print) => overprint(pdf, print))),
  'overprinted page': () =>
    drawPdf((pdf) => ['', '1 0 0 1 0.3 0 cm'].forEach((state) => write(pdf, WHOLE, state))),
  'typed on': () => drawTyped((text) => ({ Subtype: 'FreeText', Contents: new String(text) })),
  'form fields': () =>
    drawTyped((text) => ({
      Subtype: 'Widget',
      FT: 'Tx',
      T: new String(text),
      V: new String(text),
    })),
  'scan under a stamp': () => drawScan(STAMP),
  'sideways scan under a stamp': () => drawScan(STAMP, '', 1),
  'scan with right hidden text': () => drawScan(WHOLE, INVISIBLE),
  'scan with wrong hidden text': () => drawScan(misprint('234.5', '284.5'), INVISIBLE),
  'name in a logo': drawWithLogo,
  'white text': () =>
    drawPdf((pdf) => {
      write(pdf, [['Amount Due $9,999.00', 360, 450, 11]], '1 g');
      write(pdf, WHOLE);
    }),
  'covered value': () =>
    drawPdf((pdf) => {
      write(pdf, [['$1,284.50', 470, 480, 11]]);
      write(pdf.save().rect(465, 298, 80, 20).fill('white').restore(), WHOLE);
    }),
  'turned and cropped': () =>
    drawPdf((pdf) => {
      write(pdf, [...WHOLE, ['Amount Due $9,999.00', 360, 100, 11]]);
      setOnPage(pdf, { Rotate: 90, CropBox: [30, 200, 590, 780] });
    }),
};

/** An XFA form, whose one page is a notice for viewers that cannot lay it out. */
export function drawDynamicForm(): Promise<Buffer> {
  return drawPdf((pdf) => {
    write(pdf, [['Please wait. Your viewer may not be able to show this form.', 50, 730, 12]]);
    const XFA = addObject(pdf, {}, '<xdp:xdp xmlns:xdp="http://ns.adobe.com/xdp/"/>');
    pdf.font('Helvetica').initForm();
    const { data } = (pdf as unknown as { _root: { data: { AcroForm: { data: object } } } })._root;
    Object.assign(data, { NeedsRendering: true });
    Object.assign(data.AcroForm.data, { XFA });
  });
}
