import sharp from 'sharp';
import { formatCents } from '../../src/common/model/money';

export interface DrawnReceipt {
  /** As `2027-01-05`. It is printed month first. */
  day: string;
  merchant?: string;
  total?: string;
  tax?: string;
  last4?: string;
  /** Printed after the payment. */
  extraRows?: string[];
}

const WIDTH = 900;
const HEIGHT = 1200;

function text(content: string, x: number, y: number, anchor: string, size = 32) {
  const escaped = content.replace(/&/g, '&amp;').replace(/</g, '&lt;');
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" font-size="${size}">${escaped}</text>`;
}

/** A JPEG of a hardware store's receipt lying on a bench. It needs any one system font. */
export function drawReceipt({
  day,
  merchant = 'Harbor Hardware',
  total = '42.50',
  tax = '3.15',
  last4 = '4821',
  extraRows = [],
}: DrawnReceipt): Promise<Buffer> {
  const [year, month, date] = day.split('-');
  const subtotal = Math.round(Number(total) * 100) - Math.round(Number(tax) * 100);
  const screws = Math.round(subtotal * 0.4);
  const rows = [
    ['418 Quarry Road'],
    ['Dayton, OH 45402'],
    [`${month}/${date}/${year}`, '10:42 AM'],
    ['Deck screws', formatCents(screws)],
    ['Pine board', formatCents(subtotal - screws)],
    ['Subtotal', formatCents(subtotal)],
    ['Sales tax', tax],
    ['TOTAL', `$${total}`],
    [`VISA ending in ${last4}`, total],
    ...extraRows.map((row) => [row]),
    ['Thank you'],
  ];
  const body = rows.map(([left = '', right], at) => {
    const y = 250 + at * 66;
    return right
      ? text(left, 160, y, 'start') + text(right, WIDTH - 160, y, 'end')
      : text(left, WIDTH / 2, y, 'middle');
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="#6b5a48"/>
    <rect x="110" y="50" width="${WIDTH - 220}" height="${HEIGHT - 100}" fill="#fbfaf6"/>
    <g font-family="DejaVu Sans, Liberation Sans, Arial, sans-serif" fill="#1c1c1c">
      <g font-weight="bold">${text(merchant, WIDTH / 2, 160, 'middle', 46)}</g>${body.join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
