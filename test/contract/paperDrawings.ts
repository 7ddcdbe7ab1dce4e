// SVG, which each kind of test turns into a picture with its own copy of sharp.

function printedRows(count: number, left: number, top: number, size: number): string {
  const rows = Array.from({ length: count }, (_, at) => {
    const text = `ITEM ${1040 + at * 7} REBAR TIE ${at + 3}.50`;
    return `<text x="${left}" y="${top + at * size * 1.6}">${text}</text>`;
  });
  return `<g font-family="DejaVu Sans Mono, monospace" font-size="${size}">${rows.join('')}</g>`;
}

const svg = (width: number, height: number, content: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;

/** A receipt that lies askew on a dark table, three by four. */
export function paperOnTable(width = 600): string {
  const paper = `<rect x="140" y="110" width="320" height="580" fill="#ddd8cc"/>`;
  const print = printedRows(17, 162, 155, 19);
  const laid = `<g transform="scale(${width / 600}) rotate(5 300 400)">${paper}${print}</g>`;
  return svg(width, (width * 4) / 3, `<rect width="100%" height="100%" fill="#43352a"/>${laid}`);
}

/** A scrolling screenshot, 500 by 5000. */
export function longScreenshot(): string {
  const ground = '<rect width="100%" height="100%" fill="#fff"/>';
  return svg(500, 5000, ground + printedRows(109, 24, 60, 28));
}

/** A till roll down the middle of a 12-megapixel photo. */
export function longPaperOnTable(): string {
  const paper = '<rect x="1170" y="40" width="660" height="3920" fill="#ddd8cc"/>';
  const table = '<rect width="100%" height="100%" fill="#43352a"/>';
  return svg(3000, 4000, table + paper + printedRows(64, 1220, 130, 37));
}
