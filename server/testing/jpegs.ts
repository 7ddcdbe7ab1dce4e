/** A grey picture of 48 × 64 pixels. */
const GREY = Buffer.from(
  '/9j/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/' +
    '2wBDARweHigjKE4rK06kbl1upKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKT/wAAR' +
    'CABAADADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAA' +
    'AAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/ALgAAAAAAAAAAAAAAAAAAAAAAAP/2Q==',
  'base64',
);
const SEGMENT_HEAD = 4;
const LONGEST_COMMENT = 60_000;

function comment(content: Buffer): Buffer {
  const head = Buffer.from([0xff, 0xfe, 0, 0]);
  head.writeUInt16BE(content.length + 2, 2);
  return Buffer.concat([head, content]);
}

/** A real JPEG that differs for each `mark`. Comments pad it to `bytes`, where that is larger. */
export function testJpeg(mark: string, bytes = 0): Buffer {
  const parts = [GREY.subarray(0, 2), comment(Buffer.from(mark)), GREY.subarray(2)];
  let missing = bytes - Buffer.concat(parts).length;
  while (missing >= SEGMENT_HEAD) {
    const size = missing > LONGEST_COMMENT + SEGMENT_HEAD ? LONGEST_COMMENT : missing;
    parts.splice(-1, 0, comment(Buffer.alloc(size - SEGMENT_HEAD, mark)));
    missing -= size;
  }
  return Buffer.concat(parts);
}

/** The photos in a delivered PDF, in page order, byte for byte. */
export function extractJpegs(pdf: Buffer): Buffer[] {
  const images = pdf.toString('latin1').matchAll(/\/DCTDecode[^>]*?\/Length (\d+)\n>>\nstream\n/g);
  return Array.from(images, ({ 0: head, 1: length, index }) =>
    pdf.subarray(index + head.length, index + head.length + Number(length)),
  );
}
