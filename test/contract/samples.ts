import sharp from 'sharp';

// Runs in plain Node for both twins: it makes their input and judges their output.

const COLOURS = { R: '#f00', G: '#0f0', B: '#00f', Y: '#ff0', W: '#fff', K: '#000' };

function drawing(content: string, width = 400, height = 300) {
  const size = `width="${width}" height="${height}"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`));
}

/** Red and green above blue and yellow. */
function quarters(colours = [COLOURS.R, COLOURS.G, COLOURS.B, COLOURS.Y]) {
  const rects = colours.map(
    (fill, at) =>
      `<rect x="${(at % 2) * 200}" y="${at < 2 ? 0 : 150}" width="200" height="150" fill="${fill}"/>`,
  );
  return drawing(rects.join(''));
}

const oriented = (orientation: number) => () => quarters().withMetadata({ orientation }).jpeg();

const SAMPLES = {
  'orientation-1.jpg': oriented(1),
  'orientation-2.jpg': oriented(2),
  'orientation-3.jpg': oriented(3),
  'orientation-4.jpg': oriented(4),
  'orientation-5.jpg': oriented(5),
  'orientation-6.jpg': oriented(6),
  'orientation-7.jpg': oriented(7),
  'orientation-8.jpg': oriented(8),
  'gps.jpg': () =>
    quarters()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg(),
  'transparent.png': () => quarters([COLOURS.R, 'none', 'none', COLOURS.K]).png(),
  'photo.webp': () => quarters().webp(),
  'sideways-total.jpg': () =>
    drawing(
      `<rect width="800" height="300" fill="#fff"/>
      <text x="80" y="110" font-size="56" font-family="DejaVu Sans, Arial, sans-serif">42.50</text>`,
      800,
    )
      .rotate(270)
      .jpeg(),
  'notes.jpg': () => ({ toBuffer: async () => Buffer.from('Only the name says picture.') }),
};

export type SampleName = keyof typeof SAMPLES;

export function sampleBytes(name: SampleName): Promise<Buffer> {
  return SAMPLES[name]().toBuffer();
}

export async function inspectBytes(bytes: Uint8Array) {
  const { format, width, height, exif, xmp } = await sharp(bytes).metadata();
  const pixels = await sharp(bytes)
    .resize(2, 2, { fit: 'fill', kernel: 'nearest' })
    .removeAlpha()
    .raw()
    .toBuffer();
  const rounded = [...pixels].map((value) => (value > 127 ? 'f' : '0')).join('');
  const corners = rounded
    .match(/.../g)!
    .map((hex) => Object.entries(COLOURS).find(([, colour]) => colour === `#${hex}`)?.[0])
    .join('');
  return { format, width, height, corners, hasMetadata: Boolean(exif ?? xmp), bytes: bytes.length };
}

export type Inspection = Awaited<ReturnType<typeof inspectBytes>>;
