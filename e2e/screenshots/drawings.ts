import sharp from 'sharp';

const WIDTH = 900;
const HEIGHT = 1200;

function jpegOf(shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"
    font-family="Liberation Sans, Arial, sans-serif">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

const repeat = (count: number, draw: (at: number) => string): string =>
  Array.from({ length: count }, (_, at) => draw(at)).join('');

/** A printed form on a dashboard. It is only ever seen as a thumbnail. */
export function drawForm(title: string, paper: string): Promise<Buffer> {
  const line = (at: number): string =>
    `<path d="M140 ${420 + at * 80}h${300 + ((at * 70) % 160)}M660 ${420 + at * 80}h100"/>`;
  return jpegOf(`
    <rect width="100%" height="100%" fill="#3a3f45"/>
    <rect x="70" y="70" width="760" height="1060" fill="${paper}"/>
    <text x="140" y="240" font-size="110" font-weight="bold" fill="#1f3a5f">${title}</text>
    <rect x="140" y="300" width="620" height="50" fill="#1f3a5f"/>
    <g stroke="#777" stroke-width="20">${repeat(8, line)}</g>`);
}

/** A brick wall, half built. */
export function drawWall(): Promise<Buffer> {
  const course = (row: number): string =>
    repeat(2 + Math.min(row, 4), (at) => {
      const [x, y] = [at * 170 - (row % 2) * 85, 420 + row * 80];
      return `<rect x="${x}" y="${y}" width="170" height="80"/>`;
    });
  return jpegOf(`
    <rect width="100%" height="100%" fill="#9cc7ea"/>
    <rect y="900" width="100%" height="300" fill="#8a7355"/>
    <g fill="#b5553c" stroke="#e4dccd" stroke-width="10">${repeat(7, course)}</g>`);
}
