import { deflateSync } from 'node:zlib';
import { testPdf } from './pdfs';

const CATALOG = '<</Type/Catalog/Pages 2 0 R>>';
const ONE_PAGE = { 1: CATALOG, 2: '<</Type/Pages/Count 1/Kids[3 0 R]>>', 3: '<</Type/Page>>' };

/** A PDF of these objects, by number, with a true index. */
function writePdf(objects: Record<number, string>, trailer = ''): Buffer {
  let body = '%PDF-1.5\n';
  let index = 'xref\n0 1\n0000000000 65535 f \n';
  for (const [number, object] of Object.entries(objects)) {
    index += `${number} 1\n${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${number} 0 obj\n${object}\nendobj\n`;
  }
  const end = `trailer\n<</Root 1 0 R${trailer}>>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + index + end, 'latin1');
}

/** Each has one page. */
export async function oddButGoodPdfs(tagCount = 300_000): Promise<Buffer[]> {
  const plain = await testPdf([['Invoice']]);
  const tags = Array.from({ length: tagCount }, (_, at) => [at + 4, '<</S/TD>>']);
  return [
    writePdf({ ...ONE_PAGE, 8_000_000: '(last)' }, '/Size 8000001'),
    writePdf(ONE_PAGE, '/Size 80000000'),
    writePdf({ ...ONE_PAGE, ...Object.fromEntries(tags) }, `/Size ${tagCount + 4}`),
    Buffer.concat([plain, Buffer.from('<li><a href="/34">Invoice 34</a></li>\n'.repeat(100))]),
    plain.subarray(0, plain.lastIndexOf('%%EOF')),
  ];
}

/** Each branch names the next one twice, and none holds a page. */
export function endlessTreePdf(): Buffer {
  const branches = Array.from({ length: 60 }, (_, at) => [
    at + 2,
    `<</Type/Pages/Count 1/Kids[${at < 59 ? `${at + 3} 0 R `.repeat(2) : ''}]>>`,
  ]);
  return writePdf({ 1: CATALOG, ...Object.fromEntries(branches) });
}

/** Its first page is a string, and the index misses its second, which PDF.js reads ahead. */
export function twiceBrokenPdf(): Buffer {
  const pages = '<</Type/Pages/Count 2/Kids[3 0 R 4 0 R]>>';
  const pdf = writePdf({ 1: CATALOG, 2: pages, 3: '(no page)', 4: '<</Type/Page>>' });
  return Buffer.from(pdf.toString().replace('4 0 obj', '5 0 obj'));
}

/** A few kilobytes, whose index unpacks to a gigabyte. */
export function inflatingPdf(): Buffer {
  const block = deflateSync(Buffer.alloc(10_000_000), { finishFlush: 3 }).subarray(2);
  const gigabyte = Buffer.concat([Buffer.from([0x78, 0x9c]), ...Array(100).fill(block)]);
  const packed = deflateSync(gigabyte).toString('latin1');
  const entries = '/Size 250000000/W[1 2 1]/Filter[/FlateDecode/FlateDecode]';
  const index = `<</Type/XRef/Root 1 0 R${entries}/Length ${packed.length}>>`;
  const text = `%PDF-1.5\n9 0 obj\n${index}\nstream\n${packed}\nendstream\nendobj\nstartxref\n9\n%%EOF\n`;
  return Buffer.from(text, 'latin1');
}
