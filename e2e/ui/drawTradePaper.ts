import sharp from 'sharp';

type Cell = [text: string, x: number];

/** A JPEG of a supplier's one-page invoice or delivery ticket. `day` is printed month first. */
export function drawTradePaper(kind: 'invoice' | 'ticket', day: string): Promise<Buffer> {
  const [year, month, date] = day.split('-');
  const isInvoice = kind === 'invoice';
  const priced = (amount: string): Cell[] => (isInvoice ? [[amount, 720]] : []);
  const rows: Cell[][] = [
    [
      ['90 Foundry Road', 90],
      [isInvoice ? 'Invoice No: 58213' : 'Ticket No: 77410', 530],
    ],
    [
      ['Dayton, OH 45402', 90],
      [`Date: ${month}/${date}/${year}`, 530],
    ],
    [
      ['(937) 555-0142', 90],
      ['PO Number: 26-0417', 530],
    ],
    [],
    [[isInvoice ? 'Bill To:' : 'Ship To:', 90]],
    [['Northside Builders', 90]],
    [],
    [['Description', 90], ['Quantity', 500], ...priced('Amount')],
    [['Copper pipe', 90], ['40', 500], ...priced('800.00')],
    [['Ball valve', 90], ['10', 500], ...priced('400.00')],
    [],
    ...(isInvoice
      ? ([
          [
            ['Subtotal', 500],
            ['1,200.00', 720],
          ],
          [
            ['Sales tax', 500],
            ['84.00', 720],
          ],
          [
            ['Total due', 500],
            ['1,284.00', 720],
          ],
        ] as Cell[][])
      : [[['Received by', 90] as Cell]]),
  ];
  const body = rows.flatMap((cells, at) =>
    cells.map(([text, x]) => `<text x="${x}" y="${230 + at * 56}">${text}</text>`),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
    <rect width="100%" height="100%" fill="#6b5a48"/>
    <rect x="40" y="50" width="830" height="1100" fill="#fbfaf6"/>
    <g font-family="DejaVu Sans, Liberation Sans, Arial, sans-serif" font-size="26" fill="#1c1c1c">
      <g font-weight="bold" font-size="30">
        <text x="90" y="160">Valley Pipe Supply</text>
        <text x="530" y="160">${isInvoice ? 'INVOICE' : 'DELIVERY TICKET'}</text>
      </g>${body.join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
